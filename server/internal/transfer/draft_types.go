package transfer

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"florin/server/internal/apperror"
	"florin/server/internal/ledger"
	"florin/server/internal/money"
)

// resolveRequest sets the payee and price of draft. It is the only step that differs by type.
func (s *Service) resolveRequest(ctx context.Context, draft *Transfer, sender *ledger.Account, request DraftRequest) error {
	db := s.DB.WithContext(ctx)
	switch request.Type {
	case TypeMember:
		return resolveMember(db, draft, sender, request)
	case TypeBank:
		return resolveBank(db, draft, sender, request)
	case TypeWorld:
		return resolveWorld(db, draft, sender, request)
	case TypePhone:
		return s.resolvePhone(ctx, draft, sender, request)
	default:
		return apperror.Invalid(apperror.CodeInvalidRequest, "type=%q is unknown", request.Type).WithField("type")
	}
}

func resolveMember(db *gorm.DB, draft *Transfer, sender *ledger.Account, request DraftRequest) error {
	if request.RecipientID == uuid.Nil {
		return newMissingFieldError("recipientUserId")
	}
	payee, receiveCurrency, err := getMemberPayee(db, sender.ID, request.RecipientID)
	if err != nil {
		return err
	}
	draft.Payee = payee
	if receiveCurrency != sender.Currency {
		return applyCurrentPrice(db, draft, request.AmountMinor, sender.Currency, receiveCurrency)
	}
	draft.Price = newPlainPrice(request.AmountMinor, sender.Currency)
	return nil
}

func resolveBank(db *gorm.DB, draft *Transfer, sender *ledger.Account, request DraftRequest) error {
	if request.BeneficiaryID == uuid.Nil {
		return newMissingFieldError("beneficiaryId")
	}
	beneficiary, err := getBeneficiary(db, sender.ID, request.BeneficiaryID)
	if err != nil {
		return err
	}
	if GetTransferType(beneficiary.BankAccount, sender.Currency) != TypeBank {
		return apperror.Rejected(CodeWorldTransferRequired, "the beneficiary is outside the zone of currency=%s", sender.Currency).WithField("beneficiaryId")
	}
	draft.Price = newPlainPrice(request.AmountMinor, sender.Currency)
	draft.Payee, err = getBankPayee(db, beneficiary, sender.Currency)
	return err
}

func resolveWorld(db *gorm.DB, draft *Transfer, sender *ledger.Account, request DraftRequest) error {
	if request.BeneficiaryID == uuid.Nil {
		return newMissingFieldError("beneficiaryId")
	}
	beneficiary, err := getBeneficiary(db, sender.ID, request.BeneficiaryID)
	if err != nil {
		return err
	}
	switch {
	case request.QuoteID != uuid.Nil:
		err = applyQuote(db, draft, request, beneficiary.BankAccount.Country)
	case request.ReceiveCurrency != "":
		err = applyCurrentPrice(db, draft, request.AmountMinor, sender.Currency, request.ReceiveCurrency)
	default:
		err = newMissingFieldError("quoteId")
	}
	if err != nil {
		return err
	}
	if draft.ReceiveCurrency == sender.Currency && GetTransferType(beneficiary.BankAccount, sender.Currency) == TypeBank {
		return apperror.Rejected(CodeBankTransferRequired, "a bank transfer reaches the beneficiary without a fee")
	}
	draft.Payee, err = getBankPayee(db, beneficiary, draft.ReceiveCurrency)
	return err
}

func applyQuote(db *gorm.DB, draft *Transfer, request DraftRequest, country string) error {
	quote, err := getValidQuote(db, draft.AccountID, request.QuoteID, draft.CreatedAt)
	if err != nil {
		return err
	}
	isOtherAmount := request.AmountMinor != 0 && request.AmountMinor != quote.AmountMinor
	isOtherCurrency := request.ReceiveCurrency != "" && request.ReceiveCurrency != quote.ReceiveCurrency
	if isOtherAmount || isOtherCurrency || quote.Country != country {
		return apperror.Invalid(apperror.CodeInvalidRequest, "the quote is for amountMinor=%d receiveCurrency=%s country=%s",
			quote.AmountMinor, quote.ReceiveCurrency, quote.Country).WithField("quoteId")
	}
	draft.Price, draft.ExpiresAt = quote.Price, quote.ExpiresAt
	return nil
}

// applyCurrentPrice makes the draft its own quote, with a quote's lifetime.
func applyCurrentPrice(db *gorm.DB, draft *Transfer, amountMinor int64, sendCurrency, receiveCurrency money.Currency) error {
	price, err := getCurrentPrice(db, amountMinor, sendCurrency, receiveCurrency, draft.CreatedAt)
	if err != nil {
		return err
	}
	draft.Price, draft.ExpiresAt = price, draft.CreatedAt.Add(quoteLifetime)
	return nil
}

// resolvePhone asks the partner for the offer again, so that the price never comes from the client.
func (s *Service) resolvePhone(ctx context.Context, draft *Transfer, sender *ledger.Account, request DraftRequest) error {
	offerList, err := s.fetchOffers(ctx, sender, request.PhoneNumber, "")
	if err != nil {
		return err
	}
	index := slices.IndexFunc(offerList.Offers, func(offer Offer) bool { return offer.ID == request.OfferID })
	if index < 0 {
		return apperror.Rejected(CodeOfferUnavailable, "the operator has no offer with this offerId").WithField("offerId")
	}
	offer := offerList.Offers[index]
	draft.OfferID = offer.ID
	draft.Payee = Payee{Key: offerList.PhoneNumber, Name: offerList.OperatorName, PhoneNumber: offerList.PhoneNumber}
	draft.Price = Price{
		AmountMinor: offer.PriceMinor, SendCurrency: sender.Currency,
		ReceiveAmountMinor: offer.ReceiveAmountMinor, ReceiveCurrency: offer.ReceiveCurrency,
	}
	return nil
}
