// Package transfer sends money to members, bank accounts, phones and other countries.
// Every type is first a draft, which fixes payee, amount and fee, and is then submitted.
package transfer

import (
	"context"
	"log/slog"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"florin/server/internal/apperror"
	"florin/server/internal/bankaccount"
	"florin/server/internal/clock"
	"florin/server/internal/money"
	"florin/server/internal/notification"
	"florin/server/internal/queue"
	"florin/server/internal/ratelimit"
)

// Error codes of this package.
const (
	CodeInvalidContact        apperror.Code = "invalid_contact"
	CodeMemberNotFound        apperror.Code = "member_not_found"
	CodeSelfTransfer          apperror.Code = "self_transfer"
	CodeRecipientUnavailable  apperror.Code = "recipient_unavailable"
	CodeFeeChanged            apperror.Code = "fee_changed"
	CodeDraftExpired          apperror.Code = "draft_expired"
	CodeQuoteExpired          apperror.Code = "quote_expired"
	CodeAmountNotAboveFee     apperror.Code = "amount_not_above_fee"
	CodeWorldTransferRequired apperror.Code = "world_transfer_required"
	CodeBankTransferRequired  apperror.Code = "bank_transfer_required"
	CodeInvalidPayeeName      apperror.Code = "invalid_payee_name"
	CodeTooManyBeneficiaries  apperror.Code = "too_many_beneficiaries"
	CodeNoteTooLong           apperror.Code = "note_too_long"
	CodeNoteInvalidCharacters apperror.Code = "note_invalid_characters"
	CodeInvalidMobileNumber   apperror.Code = "invalid_mobile_number"
	CodeOperatorNotSupported  apperror.Code = "operator_not_supported"
	CodeOfferUnavailable      apperror.Code = "offer_unavailable"
)

// Partner makes the payments that leave Florin.
type Partner interface {
	// CreatePayout is idempotent on the transfer's ID. After an error the outcome is unknown.
	CreatePayout(ctx context.Context, transfer Transfer) (PayoutStatus, error)
	GetPayoutStatus(ctx context.Context, transferID uuid.UUID) (PayoutStatus, error)
	CheckPayeeName(ctx context.Context, name string, account bankaccount.Details) (NameCheck, error)
	ListPhoneOffers(ctx context.Context, phoneNumber string, currency money.Currency) (OfferList, error)
}

// Service holds the dependencies of the transfer use cases.
type Service struct {
	DB            *gorm.DB
	Clock         clock.Clock
	Partner       Partner
	Queue         *queue.Client
	Limiter       *ratelimit.Limiter
	Notifications *notification.Service
	Logger        *slog.Logger
}

func newMissingFieldError(field string) error {
	return apperror.Invalid(apperror.CodeInvalidRequest, "%s is required for this transfer type", field).WithField(field)
}
