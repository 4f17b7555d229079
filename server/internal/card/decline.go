package card

import "florin/server/internal/ledger"

// DeclineReason is why a payment was declined. It is also the transaction's failure reason.
type DeclineReason string

// The values of DeclineReason.
const (
	ReasonAccountFrozen       DeclineReason = "account_frozen"
	ReasonAccountClosed       DeclineReason = "account_closed"
	ReasonCardInactive        DeclineReason = "card_inactive"
	ReasonCardFrozen          DeclineReason = "card_frozen"
	ReasonCardLost            DeclineReason = "card_lost"
	ReasonCardExpired         DeclineReason = "card_expired"
	ReasonCardCancelled       DeclineReason = "card_cancelled"
	ReasonOnlineDisabled      DeclineReason = "online_disabled"
	ReasonATMDisabled         DeclineReason = "atm_disabled"
	ReasonContactlessDisabled DeclineReason = "contactless_disabled"
	ReasonLimitExceeded       DeclineReason = "card_limit_exceeded"
	ReasonInsufficientFunds   DeclineReason = "insufficient_funds"
	ReasonChallengeDeclined   DeclineReason = "challenge_declined"
	ReasonChallengeExpired    DeclineReason = "challenge_expired"
	ReasonMerchantCancelled   DeclineReason = "merchant_cancelled"
)

// findDeclineReason returns the first rule that payment breaks, or "".
func findDeclineReason(account *ledger.Account, card *Card, payment Payment, feeMinor int64) DeclineReason {
	switch {
	case account.Status == ledger.AccountFrozen:
		return ReasonAccountFrozen
	case account.Status != ledger.AccountActive:
		return ReasonAccountClosed
	case card.Status == StatusFrozen:
		return ReasonCardFrozen
	case card.Status == StatusLost:
		return ReasonCardLost
	case card.Status == StatusExpired:
		return ReasonCardExpired
	case card.Status == StatusCancelled:
		return ReasonCardCancelled
	case card.Status != StatusActive:
		return ReasonCardInactive
	case payment.Channel == ChannelOnline && !card.OnlineEnabled:
		return ReasonOnlineDisabled
	case payment.Channel == ChannelATM && !card.ATMEnabled:
		return ReasonATMDisabled
	case payment.Channel == ChannelContactless && !card.ContactlessEnabled:
		return ReasonContactlessDisabled
	case card.SpentMinor+payment.AmountMinor > card.LimitMonthlyMinor:
		return ReasonLimitExceeded
	case payment.AmountMinor+feeMinor > account.BalanceMinor:
		return ReasonInsufficientFunds
	default:
		return ""
	}
}
