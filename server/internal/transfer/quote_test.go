package transfer_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"florin/server/dev/testenv"
	"florin/server/internal/fx"
	"florin/server/internal/httpapi/apigen"
)

const usdQuotePath = "/fx/quote?amountMinor=10000&receiveCurrency=USD&country=US"

// newQuotedRequest returns a World request for €100 that names a new quote.
func (f fixture) newQuotedRequest() (apigen.TransferDraftRequest, apigen.Quote) {
	request := f.newWorldRequest(100_00)
	quote := testenv.Decode[apigen.Quote](f.Get(f.sender, usdQuotePath))
	request.QuoteID = &quote.ID
	return request, quote
}

func TestCreateQuote_HoldsPriceForSixtySeconds(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 0)

	quote := testenv.Decode[apigen.Quote](f.Get(f.sender, usdQuotePath))

	assert.Equal(t, "1.08", quote.Rate)
	assert.EqualValues(t, 2_00, quote.FeeMinor)
	assert.EqualValues(t, 105_84, quote.ReceiveAmountMinor)
	assert.Equal(t, 60*time.Second, quote.ExpiresAt.Sub(quote.CreatedAt))
}

func TestCreateQuote_RefusesWithoutValidRates(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 0)
	f.Clock.Advance(48 * time.Hour)

	f.Get(f.sender, usdQuotePath).RequireError(http.StatusServiceUnavailable, "rates_unavailable")
}

func TestGetDestination_OffersEveryCurrencyAndTheLocalOneFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 0)

	destination := testenv.Decode[apigen.Destination](f.Get(f.sender, "/fx/destination?country=IN"))

	assert.EqualValues(t, "ifsc", destination.AccountFormat)
	assert.Equal(t, "INR", destination.DefaultCurrency)
	assert.Len(t, destination.Currencies, 30)
}

func TestCreateDraft_KeepsQuotedPriceAndExpiryWhenRatesChange(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)
	request, quote := f.newQuotedRequest()
	require.NoError(t, fx.ReplaceRates(f.DB, nil))

	draft := f.CreateDraft(f.sender, request)

	assert.EqualValues(t, 105_84, draft.ReceiveAmountMinor)
	assert.Equal(t, quote.ExpiresAt, draft.ExpiresAt)
}

func TestCreateDraft_RejectsExpiredQuote(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)
	request, _ := f.newQuotedRequest()
	f.Clock.Advance(61 * time.Second)

	f.requestDraft(request).RequireError(http.StatusUnprocessableEntity, "quote_expired")
}

func TestCreateDraft_RejectsQuoteForAnotherAmount(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)
	request, _ := f.newQuotedRequest()
	request.AmountMinor = new(int64(50_00))

	f.requestDraft(request).RequireError(http.StatusBadRequest, "invalid_request")
}

func TestCreateDraft_DirectsWorldTransferWithinZoneToFreeBankTransfer(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)
	request := f.newBankRequest(100_00)
	request.Type, request.ReceiveCurrency = apigen.TransferTypeWorld, new("EUR")

	f.requestDraft(request).RequireError(http.StatusUnprocessableEntity, "bank_transfer_required")
}

func TestSubmitTransfer_RejectsWorldDraftAfterItsQuoteExpires(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 100_00)
	draft := f.CreateDraft(f.sender, f.newWorldRequest(100_00))
	f.Clock.Advance(61 * time.Second)

	f.submitDraft(draft).RequireError(http.StatusUnprocessableEntity, "quote_expired")
}
