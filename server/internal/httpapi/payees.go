package httpapi

import (
	"context"

	"florin/server/internal/bankaccount"
	"florin/server/internal/httpapi/apigen"
	"florin/server/internal/ledger"
	"florin/server/internal/money"
	"florin/server/internal/transfer"
)

// FindMember implements POST /members/search.
func (h *Handlers) FindMember(ctx context.Context, request apigen.FindMemberRequestObject) (apigen.FindMemberResponseObject, error) {
	payee, currency, err := h.Transfers.FindMember(ctx, getPrincipal(ctx).UserID, request.Body.Contact)
	if err != nil {
		return nil, err
	}
	return apigen.FindMember200JSONResponse{
		Type: apigen.TransferTypeMember, Name: payee.Name, ReceiveCurrency: string(currency), RecipientUserID: payee.RecipientID,
	}, nil
}

// ListRecentPayees implements GET /payees/recent.
func (h *Handlers) ListRecentPayees(ctx context.Context, _ apigen.ListRecentPayeesRequestObject) (apigen.ListRecentPayeesResponseObject, error) {
	transfers, err := transfer.ListLatestPerPayee(h.DB.WithContext(ctx), getPrincipal(ctx).UserID)
	if err != nil {
		return nil, err
	}
	return apigen.ListRecentPayees200JSONResponse{Items: mapSlice(transfers, toPayee)}, nil
}

// ListBeneficiaries implements GET /beneficiaries.
func (h *Handlers) ListBeneficiaries(ctx context.Context, _ apigen.ListBeneficiariesRequestObject) (apigen.ListBeneficiariesResponseObject, error) {
	db := h.DB.WithContext(ctx)
	account, err := ledger.GetAccount(db, getPrincipal(ctx).UserID)
	if err != nil {
		return nil, err
	}
	beneficiaries, err := transfer.ListBeneficiaries(db, account.ID)
	if err != nil {
		return nil, err
	}
	items := mapSlice(beneficiaries, func(beneficiary *transfer.Beneficiary) apigen.Beneficiary {
		return toBeneficiary(*beneficiary, account.Currency)
	})
	return apigen.ListBeneficiaries200JSONResponse{Items: items}, nil
}

// CreateBeneficiary implements POST /beneficiaries.
func (h *Handlers) CreateBeneficiary(ctx context.Context, request apigen.CreateBeneficiaryRequestObject) (apigen.CreateBeneficiaryResponseObject, error) {
	account, err := ledger.GetAccount(h.DB.WithContext(ctx), getPrincipal(ctx).UserID)
	if err != nil {
		return nil, err
	}
	body := request.Body
	beneficiary, err := h.Transfers.SaveBeneficiary(ctx, account.ID, body.Name, bankaccount.Details{
		Country:       valueOrZero(body.Country),
		IBAN:          valueOrZero(body.IBAN),
		BIC:           valueOrZero(body.BIC),
		SortCode:      valueOrZero(body.SortCode),
		BankCode:      valueOrZero(body.BankCode),
		AccountNumber: valueOrZero(body.AccountNumber),
	})
	if err != nil {
		return nil, err
	}
	return apigen.CreateBeneficiary200JSONResponse(toBeneficiary(beneficiary, account.Currency)), nil
}

// DeleteBeneficiary implements DELETE /beneficiaries/{id}.
func (h *Handlers) DeleteBeneficiary(ctx context.Context, request apigen.DeleteBeneficiaryRequestObject) (apigen.DeleteBeneficiaryResponseObject, error) {
	if err := transfer.DeleteBeneficiary(h.DB.WithContext(ctx), getPrincipal(ctx).UserID, request.ID); err != nil {
		return nil, err
	}
	return apigen.DeleteBeneficiary204Response{}, nil
}

// CheckBeneficiaryName implements POST /beneficiaries/{id}/name-check.
func (h *Handlers) CheckBeneficiaryName(ctx context.Context, request apigen.CheckBeneficiaryNameRequestObject) (apigen.CheckBeneficiaryNameResponseObject, error) {
	check, err := h.Transfers.CheckBeneficiaryName(ctx, getPrincipal(ctx).UserID, request.ID)
	if err != nil {
		return nil, err
	}
	return apigen.CheckBeneficiaryName200JSONResponse{Outcome: apigen.NameCheckOutcome(check.Outcome), HolderName: omitZero(check.HolderName)}, nil
}

// ListPhoneOffers implements POST /phone-offers/search.
func (h *Handlers) ListPhoneOffers(ctx context.Context, request apigen.ListPhoneOffersRequestObject) (apigen.ListPhoneOffersResponseObject, error) {
	offerList, err := h.Transfers.ListPhoneOffers(ctx, getPrincipal(ctx).UserID, request.Body.PhoneNumber, valueOrZero(request.Body.Country))
	if err != nil {
		return nil, err
	}
	return apigen.ListPhoneOffers200JSONResponse{
		PhoneNumber:  offerList.PhoneNumber,
		OperatorName: offerList.OperatorName,
		Currency:     apigen.Currency(offerList.Currency),
		Offers:       mapSlice(offerList.Offers, toPhoneOffer),
	}, nil
}

func toPhoneOffer(offer *transfer.Offer) apigen.PhoneOffer {
	return apigen.PhoneOffer{
		ID:                 offer.ID,
		PriceMinor:         offer.PriceMinor,
		ReceiveAmountMinor: offer.ReceiveAmountMinor,
		ReceiveCurrency:    string(offer.ReceiveCurrency),
		ReceiveExponent:    int(offer.ReceiveCurrency.Exponent()),
	}
}

func toPayee(source *transfer.Transfer) apigen.Payee {
	payee := source.Payee
	result := apigen.Payee{
		Type:            apigen.TransferType(source.Type),
		Name:            payee.Name,
		ReceiveCurrency: string(source.ReceiveCurrency),
		PhoneNumber:     omitZero(payee.PhoneNumber),
	}
	// A bank transfer to a Florin account does not reveal the holder's user ID.
	if source.Type == transfer.TypeMember {
		result.RecipientUserID = payee.RecipientID
	}
	if payee.BeneficiaryID != nil {
		beneficiary := transfer.Beneficiary{ID: *payee.BeneficiaryID, AccountID: source.AccountID, Name: payee.Name, BankAccount: payee.BankAccount}
		result.Beneficiary = new(toBeneficiary(beneficiary, source.SendCurrency))
	}
	return result
}

func toBeneficiary(beneficiary transfer.Beneficiary, sendCurrency money.Currency) apigen.Beneficiary {
	account := beneficiary.BankAccount
	return apigen.Beneficiary{
		ID:                 beneficiary.ID,
		UserID:             beneficiary.AccountID,
		Name:               beneficiary.Name,
		Country:            account.Country,
		IBAN:               omitZero(account.IBAN),
		BIC:                omitZero(account.BIC),
		SortCode:           omitZero(account.SortCode),
		BankCode:           omitZero(account.BankCode),
		AccountNumber:      omitZero(account.AccountNumber),
		FormattedAccount:   account.Format(),
		TransferType:       apigen.TransferType(transfer.GetTransferType(account, sendCurrency)),
		ReferenceMaxLength: transfer.GetMaxReferenceLength(account),
	}
}
