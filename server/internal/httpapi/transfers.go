package httpapi

import (
	"context"

	"florin/server/internal/fx"
	"florin/server/internal/httpapi/apigen"
	"florin/server/internal/money"
	"florin/server/internal/transfer"
)

// TransferServices are the services behind the transfers operations.
type TransferServices struct {
	Transfers *transfer.Service
	Rates     *fx.Fetcher
}

// CreateTransferDraft implements POST /transfers/drafts.
func (h *Handlers) CreateTransferDraft(ctx context.Context, request apigen.CreateTransferDraftRequestObject) (apigen.CreateTransferDraftResponseObject, error) {
	body := request.Body
	draft, review, err := h.Transfers.CreateDraft(ctx, getPrincipal(ctx).UserID, transfer.DraftRequest{
		Type:            transfer.Type(body.Type),
		AmountMinor:     valueOrZero(body.AmountMinor),
		Note:            valueOrZero(body.Note),
		RecipientID:     valueOrZero(body.RecipientUserID),
		BeneficiaryID:   valueOrZero(body.BeneficiaryID),
		QuoteID:         valueOrZero(body.QuoteID),
		ReceiveCurrency: money.Currency(valueOrZero(body.ReceiveCurrency)),
		PhoneNumber:     valueOrZero(body.PhoneNumber),
		OfferID:         valueOrZero(body.OfferID),
	})
	if err != nil {
		return nil, err
	}
	response := toTransfer(&draft)
	response.Review = &apigen.TransferReview{BalanceAfterMinor: review.BalanceAfterMinor, DuplicateSentAt: review.DuplicateSentAt}
	if review.Usage != nil {
		response.Review.Usage = new(toUsage(*review.Usage))
	}
	return apigen.CreateTransferDraft200JSONResponse(response), nil
}

// SubmitTransfer implements POST /transfers.
func (h *Handlers) SubmitTransfer(ctx context.Context, request apigen.SubmitTransferRequestObject) (apigen.SubmitTransferResponseObject, error) {
	body := request.Body
	submitted, err := h.Transfers.SubmitTransfer(ctx, getPrincipal(ctx).UserID, transfer.Submission{
		DraftID: body.DraftID, IdempotencyKey: body.IdempotencyKey, AmountMinor: body.AmountMinor, FeeMinor: body.FeeMinor,
	})
	if err != nil {
		return nil, err
	}
	return apigen.SubmitTransfer200JSONResponse(toTransfer(&submitted)), nil
}

// GetTransfer implements GET /transfers/{id}.
func (h *Handlers) GetTransfer(ctx context.Context, request apigen.GetTransferRequestObject) (apigen.GetTransferResponseObject, error) {
	found, err := h.Transfers.GetTransfer(ctx, getPrincipal(ctx).UserID, request.ID)
	if err != nil {
		return nil, err
	}
	return apigen.GetTransfer200JSONResponse(toTransfer(&found)), nil
}

// ReceivePayoutResult implements POST /webhooks/payouts.
func (h *Handlers) ReceivePayoutResult(ctx context.Context, request apigen.ReceivePayoutResultRequestObject) (apigen.ReceivePayoutResultResponseObject, error) {
	if err := h.Transfers.ApplyPayoutResult(ctx, request.Body.PayoutID, transfer.PayoutStatus(request.Body.Status)); err != nil {
		return nil, err
	}
	return apigen.ReceivePayoutResult204Response{}, nil
}

// GetDestination implements GET /fx/destination.
func (h *Handlers) GetDestination(ctx context.Context, request apigen.GetDestinationRequestObject) (apigen.GetDestinationResponseObject, error) {
	destination, err := h.Transfers.GetDestination(ctx, request.Params.Country)
	if err != nil {
		return nil, err
	}
	return apigen.GetDestination200JSONResponse{
		Country:         request.Params.Country,
		AccountFormat:   apigen.AccountFormat(destination.AccountFormat),
		DefaultCurrency: string(destination.DefaultCurrency),
		Currencies:      mapSlice(destination.Currencies, func(currency *money.Currency) string { return string(*currency) }),
	}, nil
}

// CreateQuote implements GET /fx/quote.
func (h *Handlers) CreateQuote(ctx context.Context, request apigen.CreateQuoteRequestObject) (apigen.CreateQuoteResponseObject, error) {
	params := request.Params
	quote, err := h.Transfers.CreateQuote(ctx, getPrincipal(ctx).UserID, params.AmountMinor, money.Currency(params.ReceiveCurrency), params.Country)
	if err != nil {
		return nil, err
	}
	return apigen.CreateQuote200JSONResponse{
		ID:                 quote.ID,
		AmountMinor:        quote.AmountMinor,
		SendCurrency:       apigen.Currency(quote.SendCurrency),
		FeeMinor:           quote.FeeMinor,
		Rate:               quote.Rate.String(),
		ReceiveAmountMinor: quote.ReceiveAmountMinor,
		ReceiveCurrency:    string(quote.ReceiveCurrency),
		ReceiveExponent:    int(quote.ReceiveCurrency.Exponent()),
		CreatedAt:          quote.CreatedAt,
		ExpiresAt:          quote.ExpiresAt,
	}, nil
}

func toTransfer(source *transfer.Transfer) apigen.Transfer {
	payee := toPayee(source)
	result := apigen.Transfer{
		ID:                 source.ID,
		Type:               apigen.TransferType(source.Type),
		Status:             apigen.TransferStatus(source.Status),
		FailureReason:      omitZero(apigen.TransferFailureReason(source.FailureReason)),
		IsInstant:          source.Payee.RecipientID != nil,
		Payee:              payee,
		PayeeAccount:       omitZero(source.Payee.BankAccount.Format()),
		RecipientUserID:    payee.RecipientUserID,
		BeneficiaryID:      source.Payee.BeneficiaryID,
		PhoneNumber:        payee.PhoneNumber,
		Note:               omitZero(source.Note),
		AmountMinor:        source.AmountMinor,
		FeeMinor:           source.FeeMinor,
		TotalMinor:         source.TotalMinor(),
		SendCurrency:       apigen.Currency(source.SendCurrency),
		ReceiveAmountMinor: source.ReceiveAmountMinor,
		ReceiveCurrency:    string(source.ReceiveCurrency),
		ReceiveExponent:    int(source.ReceiveCurrency.Exponent()),
		IdempotencyKey:     source.IdempotencyKey,
		TransactionID:      source.TransactionID,
		CreatedAt:          source.CreatedAt,
		ExpiresAt:          source.ExpiresAt,
		SubmittedAt:        source.SubmittedAt,
		CompletedAt:        source.CompletedAt,
		FailedAt:           source.FailedAt,
	}
	if source.IsConverted() {
		result.Rate, result.QuoteExpiresAt = new(source.Rate.String()), &source.ExpiresAt
	}
	return result
}
