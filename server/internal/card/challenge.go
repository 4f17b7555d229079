package card

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"florin/server/internal/database"
	"florin/server/internal/notification"
)

// TaskReportChallenge is the task type of ReportChallenge.
const TaskReportChallenge = "card:report-challenge"

const (
	challengeDuration       = 5 * time.Minute
	maxListedChallengeCount = 20
)

// ChallengeResult is the state of a Challenge. Every value but ResultPending is final.
type ChallengeResult string

// The values of ChallengeResult.
const (
	ResultPending  ChallengeResult = "pending"
	ResultApproved ChallengeResult = "approved"
	ResultDeclined ChallengeResult = "declined"
	ResultExpired  ChallengeResult = "expired"
)

// Challenge is a 3-D Secure request for the member's approval. No money is held while it is pending.
type Challenge struct {
	ID              uuid.UUID
	AccountID       uuid.UUID
	AuthorizationID uuid.UUID
	Authorization   *Authorization
	Result          ChallengeResult
	// IsReported is true once the Issuer has the final result.
	IsReported bool
	CreatedAt  time.Time
	ExpiresAt  time.Time
}

// TableName implements GORM's schema.Tabler.
func (Challenge) TableName() string { return "card_challenges" }

func (c *Challenge) isOverdue(now time.Time) bool {
	return c.Result == ResultPending && !now.Before(c.ExpiresAt)
}

// ChallengePayment asks the member to approve payment. A payment that would be declined anyway
// is declined without asking.
func (s *Service) ChallengePayment(ctx context.Context, payment Payment) (Decision, error) {
	return s.decidePayment(ctx, payment, (*paymentUpdate).openChallenge)
}

func (u *paymentUpdate) openChallenge() error {
	if reason := findDeclineReason(u.account, u.card, u.payment, 0); reason != "" {
		return u.declinePayment(reason)
	}
	u.authorization.Status = AuthorizationChallenged
	if err := u.saveAuthorization(); err != nil {
		return err
	}
	challenge := &Challenge{
		ID: database.NewID(), AccountID: u.account.ID, AuthorizationID: u.authorization.ID,
		Result: ResultPending, CreatedAt: u.now, ExpiresAt: u.now.Add(challengeDuration),
	}
	if err := u.tx.Create(challenge).Error; err != nil {
		return fmt.Errorf("store challenge id=%s: %w", challenge.ID, err)
	}
	u.changedChallenge = challenge
	u.pushMessage = &notification.Message{Topic: notification.TopicThreeDSecure, TargetID: challenge.ID, Counterparty: u.payment.Merchant}
	return nil
}

// GetChallenge returns a challenge with its Authorization. It first expires one that is overdue,
// so that a result which a client has seen never changes.
func (s *Service) GetChallenge(ctx context.Context, accountID, id uuid.UUID) (*Challenge, error) {
	challenge, err := getChallenge(s.DB.WithContext(ctx), accountID, id)
	if err != nil || !challenge.isOverdue(s.Clock.Now()) {
		return challenge, err
	}
	return s.DecideChallenge(ctx, accountID, id, ResultExpired)
}

// DecideChallenge gives a pending challenge its result; ResultApproved also authorizes the payment.
// A challenge that is overdue or already decided returns with that result instead.
func (s *Service) DecideChallenge(ctx context.Context, accountID, id uuid.UUID, result ChallengeResult) (*Challenge, error) {
	challenge, err := getChallenge(s.DB.WithContext(ctx), accountID, id)
	if err != nil {
		return nil, err
	}
	err = s.updatePayment(ctx, challenge.Authorization.Payment, func(update *paymentUpdate) (err error) {
		if challenge, err = update.getCurrentChallenge(); err != nil || challenge.Result != ResultPending {
			return err
		}
		return update.finishChallenge(challenge, result)
	})
	return challenge, err
}

// ListPendingChallenges returns the challenges that can still be decided, oldest first.
func (s *Service) ListPendingChallenges(ctx context.Context, accountID uuid.UUID) ([]*Challenge, error) {
	var challenges []*Challenge
	err := s.DB.WithContext(ctx).Joins("Authorization").
		Where("card_challenges.account_id = ? AND result = ? AND expires_at > ?", accountID, ResultPending, s.Clock.Now()).
		Order("expires_at").Limit(maxListedChallengeCount).Find(&challenges).Error
	if err != nil {
		return nil, fmt.Errorf("list challenges account_id=%s: %w", accountID, err)
	}
	return challenges, nil
}

// ReportChallenge sends the final result of a challenge to the Issuer. It is idempotent.
func (s *Service) ReportChallenge(ctx context.Context, id uuid.UUID) error {
	db := s.DB.WithContext(ctx)
	var challenge Challenge
	if err := db.Joins("Authorization").Take(&challenge, "card_challenges.id = ?", id).Error; err != nil {
		return database.WrapLookupError(err, "challenge", id)
	}
	if challenge.IsReported {
		return nil
	}
	if err := s.Issuer.ReportChallengeResult(ctx, &challenge); err != nil {
		return fmt.Errorf("report challenge id=%s: %w", id, err)
	}
	if err := db.Model(&Challenge{ID: id}).Update("is_reported", true).Error; err != nil {
		return fmt.Errorf("mark challenge id=%s reported: %w", id, err)
	}
	return nil
}

func getChallenge(db *gorm.DB, accountID, id uuid.UUID) (*Challenge, error) {
	var challenge Challenge
	err := db.Joins("Authorization").Take(&challenge, "card_challenges.id = ? AND card_challenges.account_id = ?", id, accountID).Error
	if err != nil {
		return nil, database.WrapLookupError(err, "challenge", id)
	}
	return &challenge, nil
}

// getCurrentChallenge returns the payment's challenge, after expiring it if it is overdue.
func (u *paymentUpdate) getCurrentChallenge() (*Challenge, error) {
	challenge, err := u.loadChallenge()
	if err != nil || !challenge.isOverdue(u.now) {
		return challenge, err
	}
	return challenge, u.finishChallenge(challenge, ResultExpired)
}

func (u *paymentUpdate) loadChallenge() (*Challenge, error) {
	var challenge Challenge
	if err := u.tx.Take(&challenge, "authorization_id = ?", u.authorization.ID).Error; err != nil {
		return nil, fmt.Errorf("get challenge authorization_id=%s: %w", u.authorization.ID, err)
	}
	challenge.Authorization = u.authorization
	return &challenge, nil
}

func (u *paymentUpdate) finishChallenge(challenge *Challenge, result ChallengeResult) error {
	if err := u.saveChallengeResult(challenge, result); err != nil {
		return err
	}
	switch result {
	case ResultApproved:
		return u.authorizePayment()
	case ResultDeclined:
		return u.declinePayment(ReasonChallengeDeclined)
	default:
		return u.declinePayment(ReasonChallengeExpired)
	}
}

// abandonChallenge ends the pending challenge, if any, of a payment that was reversed or cleared without an answer.
func (u *paymentUpdate) abandonChallenge() error {
	if u.authorization.Status != AuthorizationChallenged {
		return nil
	}
	challenge, err := u.loadChallenge()
	if err != nil {
		return err
	}
	return u.saveChallengeResult(challenge, ResultExpired)
}

func (u *paymentUpdate) saveChallengeResult(challenge *Challenge, result ChallengeResult) error {
	if err := u.tx.Model(challenge).Omit(clause.Associations).Update("result", result).Error; err != nil {
		return fmt.Errorf("set challenge id=%s result=%s: %w", challenge.ID, result, err)
	}
	u.changedChallenge = challenge
	return nil
}
