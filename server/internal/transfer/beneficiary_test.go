package transfer_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"florin/server/dev/simulator"
	"florin/server/dev/testenv"
	"florin/server/internal/bankaccount"
	"florin/server/internal/httpapi/apigen"
	"florin/server/internal/transfer"
)

var ukBeneficiary = apigen.BeneficiaryRequest{Name: "James Smith", Country: new("GB"), SortCode: new("20-00-00"), AccountNumber: new("55779911")}

func (f fixture) listBeneficiaries() []apigen.Beneficiary {
	return testenv.Decode[apigen.BeneficiaryList](f.Get(f.sender, "/beneficiaries")).Items
}

func (f fixture) checkName(name, iban string) apigen.NameCheck {
	beneficiary := testenv.Decode[apigen.Beneficiary](f.saveBeneficiary(apigen.BeneficiaryRequest{Name: name, IBAN: &iban}))
	return testenv.Decode[apigen.NameCheck](f.Send(f.sender, http.MethodPost, "/beneficiaries/"+beneficiary.ID.String()+"/name-check", nil))
}

func TestSaveBeneficiary_StoresNormalizedDetails(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 0)

	f.saveBeneficiary(apigen.BeneficiaryRequest{Name: " Anna  Weber ", Country: new("DE"), IBAN: new("de89\u00a03704\u200b0044 0532 0130 00")}).RequireSuccess()

	saved := f.listBeneficiaries()[0]
	assert.Equal(t, "Anna Weber", saved.Name)
	assert.Equal(t, new("DE89370400440532013000"), saved.IBAN)
	assert.Equal(t, apigen.TransferTypeBank, saved.TransferType)
}

func TestSaveBeneficiary_RenamesAccountThatIsAlreadySaved(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 0)
	first := f.CreateBeneficiary(f.sender, simulator.AnnaWeberIBAN)

	second := testenv.Decode[apigen.Beneficiary](f.saveBeneficiary(apigen.BeneficiaryRequest{Name: "Anna Keller", IBAN: first.IBAN}))

	assert.Equal(t, first.ID, second.ID)
	assert.Equal(t, []apigen.Beneficiary{second}, f.listBeneficiaries())
}

func TestSaveBeneficiary_RejectsInvalidName(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 0)

	for _, name := range []string{" ", "12345", strings.Repeat("a", 71), "Anna\u202eWeber"} {
		response := f.saveBeneficiary(apigen.BeneficiaryRequest{Name: name, IBAN: new(simulator.AnnaWeberIBAN)})

		assert.Equal(t, "invalid_payee_name", response.GetErrorCode(), "name=%q", name)
	}
}

func TestSaveBeneficiary_RejectsOwnIBAN(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 0)

	f.saveBeneficiary(apigen.BeneficiaryRequest{Name: "Camille Martin", IBAN: f.GetAccount(f.sender.UserID).IBAN}).RequireError(http.StatusUnprocessableEntity, "self_transfer")
}

func TestSaveBeneficiary_RejectsMoreThan200(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 0)
	for index := range 200 {
		account := bankaccount.Details{Country: "GB", SortCode: "200000", AccountNumber: fmt.Sprintf("%08d", index)}
		_, err := f.App.Services.Transfers.SaveBeneficiary(t.Context(), f.sender.UserID, "James Smith", account)
		require.NoError(t, err)
	}

	f.saveBeneficiary(ukBeneficiary).RequireError(http.StatusUnprocessableEntity, "too_many_beneficiaries")
}

func TestDeleteBeneficiary_HidesAnotherMembersBeneficiary(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 0)
	beneficiary := f.CreateBeneficiary(f.sender, simulator.AnnaWeberIBAN)

	f.Send(f.recipient, http.MethodDelete, "/beneficiaries/"+beneficiary.ID.String(), nil).RequireError(http.StatusNotFound, "not_found")

	assert.Len(t, f.listBeneficiaries(), 1)
}

func TestCheckBeneficiaryName_RevealsHolderOnlyForCloseMatch(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 0)

	assert.Equal(t, apigen.NameCheck{Outcome: "match"}, f.checkName("Anna Weber", simulator.AnnaWeberIBAN))
	assert.Equal(t, apigen.NameCheck{Outcome: "close_match", HolderName: new("Anna Weber")}, f.checkName("Ana Weber", simulator.AnnaWeberIBAN))
	assert.Equal(t, apigen.NameCheck{Outcome: "no_match"}, f.checkName("Jonas Keller", simulator.AnnaWeberIBAN))
	assert.Equal(t, apigen.NameCheck{Outcome: "unavailable"}, f.checkName("Anna Weber", simulator.UncheckedIBAN))
}

func TestCheckBeneficiaryName_IsUnavailableWhenPartnerFails(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 0)
	f.setPayoutMode(simulator.PayoutsUnreachable)

	assert.EqualValues(t, "unavailable", f.checkName("Anna Weber", simulator.AnnaWeberIBAN).Outcome)
}

func TestCheckBeneficiaryName_ComparesFlorinAccountWithItsHolder(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 0)

	assert.EqualValues(t, "no_match", f.checkName("Anna Weber", *f.GetAccount(f.recipient.UserID).IBAN).Outcome)
}

func TestCompareNames_ToleratesFormButNotAnotherPerson(t *testing.T) {
	for enteredName, expectedOutcome := range map[string]transfer.NameOutcome{
		"LEA BERNARD":   transfer.NameMatch,
		"Bernard, Léa":  transfer.NameMatch,
		"Lea Bernhard":  transfer.NameCloseMatch,
		"L. Bernard":    transfer.NameCloseMatch,
		"Bernard":       transfer.NameNoMatch,
		"Hugo Bernard":  transfer.NameNoMatch,
		"Léa Fontaine":  transfer.NameNoMatch,
		"\u0301 \u0301": transfer.NameNoMatch,
	} {
		assert.Equal(t, expectedOutcome, transfer.CompareNames(enteredName, "Léa Bernard").Outcome, "enteredName=%q", enteredName)
	}
}
