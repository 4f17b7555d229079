package offboarding

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"florin/server/internal/money"
)

// NotifyPayables e-mails each member whose closed account has received money since the last notice.
// An erased member has no address; the operator sees the amount in the list of payables.
func (s *Service) NotifyPayables(ctx context.Context) error {
	query := s.DB.Where("erased_at IS NULL AND notified_payable_minor <> (SELECT payable_minor FROM accounts WHERE id = user_id)")
	return forEachClosure(ctx, query, s.notifyPayable)
}

func (s *Service) notifyPayable(ctx context.Context, userID uuid.UUID) error {
	return s.updateState(ctx, userID, func(tx *gorm.DB, state *State) error {
		account := state.Account
		hasIncreased := account.PayableMinor > state.Closure.NotifiedPayableMinor
		state.Closure.NotifiedPayableMinor = account.PayableMinor
		if !hasIncreased {
			return nil
		}
		amount := money.Format(account.PayableMinor, account.Currency, string(state.User.Language))
		return addEmail(tx, state.User, payableEmail, amount, s.SupportEmail)
	})
}
