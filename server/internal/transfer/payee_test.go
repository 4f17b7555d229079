package transfer_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"florin/server/dev/devserver"
	"florin/server/dev/simulator"
	"florin/server/dev/testenv"
	"florin/server/internal/httpapi/apigen"
	"florin/server/internal/ledger"
)

func newPhoneRequest(offerID string) apigen.TransferDraftRequest {
	return apigen.TransferDraftRequest{Type: apigen.TransferTypePhone, PhoneNumber: new("+33698765432"), OfferID: &offerID}
}

func (f fixture) searchMember(contact string) testenv.Response {
	return f.Send(f.sender, http.MethodPost, "/members/search", apigen.MemberSearch{Contact: contact})
}

func (f fixture) searchOffers(phoneNumber string) testenv.Response {
	return f.Send(f.sender, http.MethodPost, "/phone-offers/search", apigen.PhoneOfferSearch{Country: new("FR"), PhoneNumber: phoneNumber})
}

func (f fixture) listRecentNames() []string {
	var names []string
	for _, payee := range testenv.Decode[apigen.PayeeList](f.Get(f.sender, "/payees/recent")).Items {
		names = append(names, payee.Name)
	}
	return names
}

func TestFindMember_MatchesNormalizedContactAndRevealsOnlyShortName(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 0)
	expected := apigen.Payee{Type: "member", Name: "Léa B.", ReceiveCurrency: "EUR", RecipientUserID: &f.recipient.UserID}

	for _, contact := range []string{" Lea@Example.com ", "+33 6 12 34 56 78", "06 12 34 56 78"} {
		assert.Equal(t, expected, testenv.Decode[apigen.Payee](f.searchMember(contact)), "contact=%q", contact)
	}
}

func TestFindMember_MatchesNoPartOfAContact(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 0)

	for contact, expectedCode := range map[string]string{"ea@example.com": "member_not_found", "%@example.com": "member_not_found", "lea": "invalid_contact", "06 12": "invalid_contact"} {
		assert.Equal(t, expectedCode, f.searchMember(contact).GetErrorCode(), "contact=%q", contact)
	}
}

func TestFindMember_HidesProspect(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 0)
	prospect := f.CreateProspect(devserver.MemberOptions{})

	f.searchMember(prospect.Email).RequireError(http.StatusNotFound, "member_not_found")
}

func TestFindMember_RefusesThirtyFirstSearch(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 0)
	for range 30 {
		f.searchMember("nobody@example.com").RequireError(http.StatusNotFound, "member_not_found")
	}

	f.searchMember("lea@example.com").RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestListPhoneOffers_ReadsNationalNumberInGivenCountry(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 0)

	offerList := testenv.Decode[apigen.PhoneOfferList](f.searchOffers("06 12 34 56 78"))

	assert.Equal(t, "+33612345678", offerList.PhoneNumber)
	assert.Equal(t, apigen.PhoneOffer{ID: "credit-500", PriceMinor: 5_00, ReceiveAmountMinor: 5_00, ReceiveCurrency: "EUR", ReceiveExponent: 2}, offerList.Offers[0])
}

func TestListPhoneOffers_NamesWhyANumberCannotBeToppedUp(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 0)

	for phoneNumber, expectedCode := range map[string]string{"06 12": "invalid_mobile_number", "01 42 68 53 00": "invalid_mobile_number", "06 12 34 00 00": "operator_not_supported"} {
		assert.Equal(t, expectedCode, f.searchOffers(phoneNumber).GetErrorCode(), "phoneNumber=%q", phoneNumber)
	}
}

func TestCreateDraft_TakesPhonePriceFromPartnerNotRequest(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)
	request := newPhoneRequest("credit-2000")
	request.AmountMinor = new(int64(1_00))

	assert.EqualValues(t, 20_00, f.CreateDraft(f.sender, request).AmountMinor)
}

func TestCreateDraft_RejectsUnknownPhoneOffer(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)

	f.requestDraft(newPhoneRequest("credit-1")).RequireError(http.StatusUnprocessableEntity, "offer_unavailable")
}

func TestListRecentPayees_ListsEachPaidPayeeOnceNewestFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 200_00)
	f.sendToRecipient(1_00)
	f.SendTransfer(f.sender, f.newBankRequest(2_00))
	f.Clock.Advance(time.Minute)
	f.sendToRecipient(3_00)
	f.CreateDraft(f.sender, f.newWorldRequest(100_00))

	assert.Equal(t, []string{"Léa B.", "Anna Weber"}, f.listRecentNames())
}

func TestListRecentPayees_OmitsPayeesThatCannotBePaidAgain(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)
	f.sendToRecipient(1_00)
	beneficiary := f.CreateBeneficiary(f.sender, simulator.AnnaWeberIBAN)
	f.SendTransfer(f.sender, testenv.NewBankRequest(beneficiary, 2_00))

	f.SetAccountStatus(f.recipient.UserID, ledger.AccountClosing)
	f.Send(f.sender, http.MethodDelete, "/beneficiaries/"+beneficiary.ID.String(), nil).RequireSuccess()

	assert.Empty(t, f.listRecentNames())
}
