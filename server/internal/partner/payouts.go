package partner

import (
	"context"
	"fmt"
	"net/http"

	"github.com/google/uuid"

	"florin/server/internal/bankaccount"
	"florin/server/internal/money"
	"florin/server/internal/partner/partnergen"
	"florin/server/internal/transfer"
)

// CreatePayout implements transfer.Partner.
func (c *Client) CreatePayout(ctx context.Context, payout transfer.Transfer) (transfer.PayoutStatus, error) {
	request := partnergen.PayoutRequest{
		Type:               partnergen.PayoutRequestType(payout.Type),
		SenderID:           payout.AccountID,
		AmountMinor:        payout.NetMinor(),
		Currency:           string(payout.SendCurrency),
		ReceiveAmountMinor: payout.ReceiveAmountMinor,
		ReceiveCurrency:    string(payout.ReceiveCurrency),
		Reference:          payout.Note,
		PhoneNumber:        payout.Payee.PhoneNumber,
		OfferID:            payout.OfferID,
	}
	if payout.Type != transfer.TypePhone {
		request.Account = new(toPayeeAccount(payout.Payee.Name, payout.Payee.BankAccount))
	}
	response, err := c.api.CreatePayoutWithResponse(ctx, payout.ID, request)
	if err != nil {
		return "", err
	}
	return toPayoutStatus(response.JSON200, response.HTTPResponse)
}

// GetPayoutStatus implements transfer.Partner.
func (c *Client) GetPayoutStatus(ctx context.Context, transferID uuid.UUID) (transfer.PayoutStatus, error) {
	response, err := c.api.GetPayoutWithResponse(ctx, transferID)
	if err != nil {
		return "", err
	}
	if response.StatusCode() == http.StatusNotFound {
		return transfer.PayoutNotFound, nil
	}
	return toPayoutStatus(response.JSON200, response.HTTPResponse)
}

// CheckPayeeName implements transfer.Partner.
func (c *Client) CheckPayeeName(ctx context.Context, name string, account bankaccount.Details) (transfer.NameCheck, error) {
	response, err := c.api.CheckPayeeNameWithResponse(ctx, toPayeeAccount(name, account))
	if err != nil {
		return transfer.NameCheck{}, fmt.Errorf("check payee name: %w", err)
	}
	if response.JSON200 == nil || !response.JSON200.Outcome.Valid() {
		return transfer.NameCheck{}, newStatusError(response.HTTPResponse)
	}
	check := transfer.NameCheck{Outcome: transfer.NameOutcome(response.JSON200.Outcome)}
	if check.Outcome == transfer.NameCloseMatch {
		check.HolderName = response.JSON200.HolderName
	}
	return check, nil
}

// ListPhoneOffers implements transfer.Partner.
func (c *Client) ListPhoneOffers(ctx context.Context, phoneNumber string, currency money.Currency) (transfer.OfferList, error) {
	response, err := c.api.ListAirtimeOffersWithResponse(ctx, partnergen.AirtimeOfferRequest{PhoneNumber: phoneNumber, Currency: string(currency)})
	if err != nil {
		return transfer.OfferList{}, fmt.Errorf("list airtime offers: %w", err)
	}
	if response.JSON200 == nil {
		return transfer.OfferList{}, newStatusError(response.HTTPResponse)
	}
	offerList := transfer.OfferList{PhoneNumber: phoneNumber, OperatorName: response.JSON200.OperatorName, Currency: currency}
	for _, offer := range response.JSON200.Offers {
		offerList.Offers = append(offerList.Offers, transfer.Offer{
			ID: offer.ID, PriceMinor: offer.PriceMinor, ReceiveAmountMinor: offer.ReceiveAmountMinor, ReceiveCurrency: money.Currency(offer.ReceiveCurrency),
		})
	}
	return offerList, nil
}

func toPayeeAccount(name string, account bankaccount.Details) partnergen.PayeeAccount {
	return partnergen.PayeeAccount{
		Name: name, Country: account.Country, IBAN: account.IBAN, BIC: account.BIC,
		SortCode: account.SortCode, BankCode: account.BankCode, AccountNumber: account.AccountNumber,
	}
}

func toPayoutStatus(payout *partnergen.Payout, response *http.Response) (transfer.PayoutStatus, error) {
	if payout == nil || !payout.Status.Valid() {
		return "", newStatusError(response)
	}
	return transfer.PayoutStatus(payout.Status), nil
}
