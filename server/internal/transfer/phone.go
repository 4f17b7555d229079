package transfer

import (
	"context"
	"time"

	"github.com/google/uuid"

	"florin/server/internal/apperror"
	"florin/server/internal/ledger"
	"florin/server/internal/money"
	"florin/server/internal/user"
)

const (
	offerLookupLimit  = 60
	offerLookupWindow = 10 * time.Minute
)

// Offer is an amount of phone credit at a price in the account currency.
type Offer struct {
	ID                 string
	PriceMinor         int64
	ReceiveAmountMinor int64
	ReceiveCurrency    money.Currency
}

// OfferList is what the operator of PhoneNumber sells, priced in Currency.
type OfferList struct {
	PhoneNumber  string
	OperatorName string
	Currency     money.Currency
	Offers       []Offer
}

// ListPhoneOffers returns the offers for a mobile number. country is needed only for a national number.
func (s *Service) ListPhoneOffers(ctx context.Context, accountID uuid.UUID, phoneText, country string) (OfferList, error) {
	account, err := ledger.GetAccount(s.DB.WithContext(ctx), accountID)
	if err != nil {
		return OfferList{}, err
	}
	return s.fetchOffers(ctx, account, phoneText, country)
}

func (s *Service) fetchOffers(ctx context.Context, account *ledger.Account, phoneText, country string) (OfferList, error) {
	phoneNumber, err := user.NormalizePhone(phoneText, country)
	if err != nil {
		return OfferList{}, apperror.Invalid(CodeInvalidMobileNumber, "phoneNumber is not a valid mobile number").WithField("phoneNumber")
	}
	if err := s.Limiter.Allow(ctx, "phone-offers:"+account.ID.String(), offerLookupLimit, offerLookupWindow); err != nil {
		return OfferList{}, err
	}
	offerList, err := s.Partner.ListPhoneOffers(ctx, phoneNumber, account.Currency)
	if err != nil {
		s.Logger.WarnContext(ctx, "list phone offers", "account_id", account.ID, "error", err)
		return OfferList{}, apperror.Unavailable(apperror.CodeServiceUnavailable, "the partner did not return the offers")
	}
	if len(offerList.Offers) == 0 {
		return OfferList{}, apperror.Rejected(CodeOperatorNotSupported, "the partner has no offers for phoneNumber").WithField("phoneNumber")
	}
	return offerList, nil
}
