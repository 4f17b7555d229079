package onboarding

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"florin/server/internal/apperror"
	"florin/server/internal/audit"
	"florin/server/internal/card"
	"florin/server/internal/ledger"
	"florin/server/internal/message"
	"florin/server/internal/notification"
	"florin/server/internal/referral"
	"florin/server/internal/user"
)

// RejectionReason is a value of KycRejectionReason in openapi.yaml.
type RejectionReason string

// RejectionReasons lists the reasons that the app can explain.
var RejectionReasons = []RejectionReason{
	"document_unreadable", "document_expired", "document_not_accepted", "selfie_mismatch", "details_mismatch",
}

// Approve opens the account of a user with a pending check, stores their virtual card and qualifies
// their referral. Repeating it, also concurrently, changes nothing.
func (s *Service) Approve(ctx context.Context, userID uuid.UUID, operator string) error {
	now := s.Clock.Now()
	u, err := user.Get(s.DB.WithContext(ctx), userID)
	if err != nil || u.KYCStatus == user.KYCApproved {
		return err
	}
	if err := checkPending(u); err != nil {
		return err
	}
	// Both partner calls are idempotent on the user ID, so a failure after them leaks nothing.
	bankDetails, err := s.Issuer.IssueAccountNumber(ctx, u)
	if err != nil {
		return err
	}
	virtualCard, err := s.Cards.RequestVirtualCard(ctx, u.ID, u.FormatFullName(), u.Currency)
	if err != nil {
		return err
	}

	var referralOutcome referral.Outcome
	isRepeated := false
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if u, err = user.Lock(tx, userID); err != nil {
			return err
		}
		if isRepeated = u.KYCStatus == user.KYCApproved; isRepeated {
			return nil
		}
		if err := recordDecision(tx, u, decision{status: user.KYCApproved, operator: operator, decidedAt: now}); err != nil {
			return err
		}
		if err := openAccount(tx, u, bankDetails, now); err != nil {
			return err
		}
		if err := card.StoreCard(tx, virtualCard); err != nil {
			return err
		}
		referralOutcome, err = referral.Qualify(tx, u, now)
		return err
	})
	if err != nil || isRepeated {
		return err
	}
	s.notifyDecision(ctx, userID, user.KYCApproved)
	s.Referrals.NotifyInviter(ctx, referralOutcome)
	return nil
}

// Reject ends the pending check of a user with one of RejectionReasons.
func (s *Service) Reject(ctx context.Context, userID uuid.UUID, reason RejectionReason, operator string) error {
	if !slices.Contains(RejectionReasons, reason) {
		return apperror.Invalid(apperror.CodeInvalidRequest, "reason=%q is not one of %v", reason, RejectionReasons)
	}
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		u, err := user.Lock(tx, userID)
		if err != nil {
			return err
		}
		return recordDecision(tx, u, decision{status: user.KYCRejected, reason: reason, operator: operator, decidedAt: s.Clock.Now()})
	})
	if err != nil {
		return err
	}
	s.notifyDecision(ctx, userID, user.KYCRejected)
	return nil
}

type decision struct {
	status    user.KYCStatus
	reason    RejectionReason
	operator  string
	decidedAt time.Time
}

func recordDecision(tx *gorm.DB, u user.User, d decision) error {
	if err := checkPending(u); err != nil {
		return err
	}
	err := tx.Where("user_id = ? AND status = 'pending'", u.ID).
		Updates(&IdentityCheck{Status: d.status, RejectionReason: d.reason, DecidedAt: &d.decidedAt}).Error
	if err != nil {
		return fmt.Errorf("decide identity check user_id=%s: %w", u.ID, err)
	}
	if err := user.SetKYCDecision(tx, u.ID, d.status, string(d.reason)); err != nil {
		return err
	}
	action, template := audit.ActionApproveIdentity, approvedTemplate
	if d.status == user.KYCRejected {
		action, template = audit.ActionRejectIdentity, rejectedTemplate
	}
	if err := message.AddToOutbox(tx, u.ID, template.Render(message.Email, u.Email, u.Language, u.FirstName)); err != nil {
		return err
	}
	return audit.AddRecord(tx, audit.Record{Operator: d.operator, Action: action, UserID: &u.ID, Detail: string(d.reason), CreatedAt: d.decidedAt})
}

func checkPending(u user.User) error {
	if u.DeletionRequestedAt != nil {
		return newDeletionRequestedError(u.ID)
	}
	if u.KYCStatus != user.KYCPending {
		return apperror.NotFound(apperror.CodeNotFound, "user_id=%s has no pending identity check: kyc_status=%s", u.ID, u.KYCStatus)
	}
	return nil
}

func openAccount(tx *gorm.DB, u user.User, bankDetails BankDetails, now time.Time) error {
	return ledger.OpenAccount(tx, &ledger.Account{
		ID:            u.ID,
		HolderName:    u.FormatFullName(),
		Currency:      u.Currency,
		IBAN:          bankDetails.IBAN,
		BIC:           bankDetails.BIC,
		SortCode:      bankDetails.SortCode,
		AccountNumber: bankDetails.AccountNumber,
		CreatedAt:     now,
	})
}

func (s *Service) notifyDecision(ctx context.Context, userID uuid.UUID, status user.KYCStatus) {
	s.Notifications.Publish(ctx, userID, notification.Event{Type: notification.EventUserChanged})
	s.Notifications.Push(ctx, userID, notification.Message{Topic: notification.TopicIdentityDecision, IsDeclined: status == user.KYCRejected})
}
