package otp

import (
	"context"
	"crypto/hmac"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"florin/server/internal/apperror"
	"florin/server/internal/clock"
	"florin/server/internal/message"
	"florin/server/internal/ratelimit"
	"florin/server/internal/secret"
	"florin/server/internal/user"
)

// Service sends and checks one-time codes.
type Service struct {
	DB      *gorm.DB
	Clock   clock.Clock
	Keyring *secret.Keyring
	Limiter *ratelimit.Limiter
	Sender  message.Sender
	Logger  *slog.Logger
}

// Result is the outcome of a correct code.
type Result struct {
	// NextStep is nil after the last step. The caller then acts on Completed and consumes it.
	NextStep  *Step
	Completed Verification
}

// Start sends the first code of a new verification.
func (s *Service) Start(ctx context.Context, request Request) (Step, error) {
	now := s.Clock.Now()
	// The ID is the only credential of a signed-out caller, so it is fully random.
	v, err := s.sendCode(ctx, Verification{ID: uuid.New(), Request: request, CreatedAt: now}, now)
	if err != nil {
		return Step{}, err
	}
	if err := s.DB.WithContext(ctx).Create(&v).Error; err != nil {
		return Step{}, fmt.Errorf("create verification purpose=%s: %w", v.Purpose, err)
	}
	return v.describeStep(), nil
}

// Verify checks the code of the current step and sends the code of the next one, if any.
func (s *Service) Verify(ctx context.Context, id uuid.UUID, code string) (Result, error) {
	now := s.Clock.Now()
	v, err := s.checkCode(ctx, id, code, now)
	if err != nil {
		return Result{}, err
	}
	// Only someone who receives the code learns that its destination belongs to an account.
	if v.hasNewContacts() {
		if err := user.CheckContactAvailable(s.DB.WithContext(ctx), v.getDestination()); err != nil {
			return Result{}, err
		}
	}
	if v.StepIndex == len(channelsByPurpose[v.Purpose])-1 {
		return Result{Completed: v}, nil
	}
	v.StepIndex, v.FailureCount = v.StepIndex+1, 0
	step, err := s.replaceCode(ctx, v, now, "step_index", "failure_count")
	return Result{NextStep: &step}, err
}

// Resend replaces the code of the current step. The failure count stays.
func (s *Service) Resend(ctx context.Context, id uuid.UUID) (Step, error) {
	now := s.Clock.Now()
	v, err := getOpenVerification(s.DB.WithContext(ctx), id, now)
	if err != nil {
		return Step{}, err
	}
	if resendAt := v.SentAt.Add(resendInterval); now.Before(resendAt) {
		return Step{}, apperror.TooManyRequests(CodeResendTooSoon, "resend_interval=%s has not elapsed", resendInterval).
			WithRetryAt(resendAt)
	}
	return s.replaceCode(ctx, v, now)
}

// ChangeDestination corrects the contact that a sign-up is verifying and sends a code to it.
// The failure count stays.
func (s *Service) ChangeDestination(ctx context.Context, id uuid.UUID, input string) (Step, error) {
	now := s.Clock.Now()
	v, err := getOpenVerification(s.DB.WithContext(ctx), id, now)
	if err != nil {
		return Step{}, err
	}
	if v.Purpose != PurposeSignUp {
		return Step{}, apperror.Invalid(apperror.CodeInvalidRequest, "only a sign-up can change its destination")
	}
	previousDestination := v.getDestination()
	if v.getChannel() == message.SMS {
		v.Phone, err = user.NormalizePhone(input, v.Payload.ResidenceCountry)
	} else {
		v.Email, err = user.NormalizeEmail(input)
	}
	if err != nil {
		return Step{}, err
	}
	if v.getDestination() == previousDestination {
		return s.Resend(ctx, id)
	}
	return s.replaceCode(ctx, v, now, "email", "phone")
}

// DeleteExpired removes abandoned verifications with the contacts that they hold.
func (s *Service) DeleteExpired(ctx context.Context) error {
	cutoff := s.Clock.Now().Add(-verificationLifetime)
	if err := s.DB.WithContext(ctx).Delete(&Verification{}, "created_at <= ?", cutoff).Error; err != nil {
		return fmt.Errorf("delete expired verifications: %w", err)
	}
	return nil
}

// checkCode compares under a row lock, so that concurrent guesses cannot exceed maxFailureCount.
func (s *Service) checkCode(ctx context.Context, id uuid.UUID, code string, now time.Time) (Verification, error) {
	var v Verification
	isCorrect := false
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if v, err = getOpenVerification(tx.Clauses(clause.Locking{Strength: "UPDATE"}), id, now); err != nil {
			return err
		}
		if !now.Before(v.SentAt.Add(codeLifetime)) {
			return apperror.Rejected(CodeExpired, "code is older than code_lifetime=%s", codeLifetime).WithField("code")
		}
		// An unknown address has no phone number for the next step, so even a guessed code must fail.
		if isCorrect = hmac.Equal(v.CodeHash, s.hashCode(v, code)) && !v.hasUnknownAddress(); isCorrect {
			return nil
		}
		v.FailureCount++
		return tx.Model(&v).Update("failure_count", v.FailureCount).Error
	})
	switch {
	case err != nil:
		return Verification{}, err
	case isCorrect:
		return v, nil
	case v.FailureCount >= maxFailureCount:
		return Verification{}, newAttemptsExceededError()
	default:
		return Verification{}, apperror.Rejected(CodeIncorrect, "code does not match").WithField("code")
	}
}

// replaceCode sends a new code and stores it with changedColumns, unless a concurrent request
// has replaced the code since v was read. A failed send leaves the previous code valid.
func (s *Service) replaceCode(ctx context.Context, v Verification, now time.Time, changedColumns ...string) (Step, error) {
	previousCodeHash := v.CodeHash
	v, err := s.sendCode(ctx, v, now)
	if err != nil {
		return Step{}, err
	}
	result := s.DB.WithContext(ctx).Where("code_hash = ?", previousCodeHash).
		Select(append(changedColumns, "code_hash", "sent_at")).Updates(&v)
	if result.Error != nil {
		return Step{}, fmt.Errorf("replace code purpose=%s: %w", v.Purpose, result.Error)
	}
	if result.RowsAffected == 0 {
		return Step{}, newVerificationExpiredError()
	}
	return v.describeStep(), nil
}

func getOpenVerification(db *gorm.DB, id uuid.UUID, now time.Time) (Verification, error) {
	var v Verification
	err := db.Take(&v, "id = ? AND created_at > ?", id, now.Add(-verificationLifetime)).Error
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound):
		return Verification{}, newVerificationExpiredError()
	case err != nil:
		return Verification{}, fmt.Errorf("get verification: %w", err)
	case v.FailureCount >= maxFailureCount:
		return Verification{}, newAttemptsExceededError()
	default:
		return v, nil
	}
}

func newAttemptsExceededError() error {
	return apperror.Rejected(CodeAttemptsExceeded, "max_failure_count=%d is reached", maxFailureCount).WithField("code")
}
