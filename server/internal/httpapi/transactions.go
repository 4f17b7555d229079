package httpapi

import (
	"context"

	"florin/server/internal/httpapi/apigen"
	"florin/server/internal/ledger"
)

// GetTransaction implements GET /transactions/{id}.
func (h *Handlers) GetTransaction(ctx context.Context, request apigen.GetTransactionRequestObject) (apigen.GetTransactionResponseObject, error) {
	transaction, err := ledger.GetTransaction(h.DB.WithContext(ctx), getPrincipal(ctx).UserID, request.ID)
	if err != nil {
		return nil, err
	}
	return apigen.GetTransaction200JSONResponse(toTransaction(transaction)), nil
}

// UpdateTransactionCategory implements PATCH /transactions/{id}/category.
func (h *Handlers) UpdateTransactionCategory(ctx context.Context, request apigen.UpdateTransactionCategoryRequestObject) (apigen.UpdateTransactionCategoryResponseObject, error) {
	category, alwaysForMerchant := ledger.Category(request.Body.Category), valueOrZero(request.Body.AlwaysForMerchant)
	transaction, err := ledger.ChangeCategory(h.DB.WithContext(ctx), getPrincipal(ctx).UserID, request.ID, category, alwaysForMerchant)
	if err != nil {
		return nil, err
	}
	return apigen.UpdateTransactionCategory200JSONResponse(toTransaction(transaction)), nil
}

func toTransaction(transaction *ledger.Transaction) apigen.Transaction {
	result := apigen.Transaction{
		ID:                    transaction.ID,
		AccountID:             transaction.AccountID,
		Kind:                  apigen.TransactionKind(transaction.Kind),
		AmountMinor:           transaction.AmountMinor,
		FeeMinor:              transaction.FeeMinor,
		Currency:              apigen.Currency(transaction.Currency),
		Counterparty:          transaction.Counterparty,
		Note:                  omitZero(transaction.Note),
		Category:              apigen.Category(transaction.Category),
		Status:                apigen.TransactionStatus(transaction.Status),
		FailureReason:         omitZero(transaction.FailureReason),
		TransferID:            transaction.TransferID,
		CardID:                transaction.CardID,
		RefundedTransactionID: transaction.RefundedTransactionID,
		CreatedAt:             transaction.CreatedAt,
	}
	if transaction.OriginalAmountMinor != nil {
		result.OriginalAmountMinor = transaction.OriginalAmountMinor
		result.OriginalCurrency = new(string(transaction.OriginalCurrency))
		result.OriginalExponent = new(int(transaction.OriginalCurrency.Exponent()))
	}
	return result
}

func toAccount(account *ledger.Account) apigen.Account {
	return apigen.Account{
		ID:            account.ID,
		UserID:        account.ID,
		HolderName:    account.HolderName,
		IBAN:          account.IBAN,
		BIC:           account.BIC,
		SortCode:      account.SortCode,
		AccountNumber: account.AccountNumber,
		Currency:      apigen.Currency(account.Currency),
		BalanceMinor:  account.BalanceMinor,
		OwedMinor:     account.OwedMinor,
		Status:        apigen.AccountStatus(account.Status),
		CreatedAt:     account.CreatedAt,
	}
}
