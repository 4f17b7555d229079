package onboarding

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"florin/server/internal/apperror"
	"florin/server/internal/database"
	"florin/server/internal/ledger"
	"florin/server/internal/photo"
	"florin/server/internal/user"
)

const (
	// MaxConcurrentUploadCount bounds the memory that uploads take in one server instance.
	MaxConcurrentUploadCount = 8

	maxHourlyUploadCount = 20
)

var documentTypes = []string{"passport", "id_card", "residence_permit"}

// Submission is the input of an identity check, as the prospect sent it.
type Submission struct {
	Details         user.Details
	DocumentType    string
	DocumentCountry string
	DocumentPhoto   []byte
	Selfie          []byte
}

// BeginUpload waits until the upload of a submission may start. Call release once it is processed.
func (s *Service) BeginUpload(ctx context.Context, userID uuid.UUID) (release func(), err error) {
	if err := s.Limiter.Allow(ctx, "identity-upload:"+userID.String(), maxHourlyUploadCount, time.Hour); err != nil {
		return nil, err
	}
	if err := s.Uploads.Acquire(ctx, 1); err != nil {
		return nil, apperror.Unavailable(apperror.CodeServiceUnavailable, "%d uploads are in progress", MaxConcurrentUploadCount)
	}
	return func() { s.Uploads.Release(1) }, nil
}

// SubmitCheck stores a pending identity check and returns the updated user.
// Invalid input uses no attempt.
func (s *Service) SubmitCheck(ctx context.Context, userID uuid.UUID, submission Submission) (user.User, error) {
	check, err := buildCheck(userID, submission, s.Clock.Now())
	if err != nil {
		return user.User{}, err
	}
	documentPhoto, err := s.encryptPhoto(check.ID, PhotoDocument, submission.DocumentPhoto, "documentPhoto")
	if err != nil {
		return user.User{}, err
	}
	selfie, err := s.encryptPhoto(check.ID, PhotoSelfie, submission.Selfie, "selfie")
	if err != nil {
		return user.User{}, err
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		u, err := user.Lock(tx, userID)
		if err != nil {
			return err
		}
		if err := checkCanSubmit(u, check); err != nil {
			return err
		}
		if err := tx.Create(&check).Error; err != nil {
			return fmt.Errorf("create identity check user_id=%s: %w", userID, err)
		}
		if err := tx.Create([]identityPhoto{documentPhoto, selfie}).Error; err != nil {
			return fmt.Errorf("store identity photos user_id=%s: %w", userID, err)
		}
		return user.MarkKYCPending(tx, userID, check.Details, s.HashIdentity(check.Details))
	})
	if err != nil {
		return user.User{}, err
	}
	return user.Get(s.DB.WithContext(ctx), userID)
}

// HashIdentity returns the value of user.User.IdentityHash for details.
func (s *Service) HashIdentity(details user.Details) []byte {
	return s.Keyring.Hash("identity", []byte(details.FormatIdentity()))
}

func buildCheck(userID uuid.UUID, submission Submission, now time.Time) (IdentityCheck, error) {
	details, err := user.NormalizeDetails(submission.Details, now)
	if err != nil {
		return IdentityCheck{}, err
	}
	if !slices.Contains(documentTypes, submission.DocumentType) {
		return IdentityCheck{}, apperror.Invalid(apperror.CodeInvalidRequest, "documentType must be one of %v", documentTypes).
			WithField("documentType")
	}
	return IdentityCheck{
		ID:              database.NewID(),
		UserID:          userID,
		Details:         details,
		DocumentType:    submission.DocumentType,
		DocumentCountry: strings.ToUpper(submission.DocumentCountry),
		Status:          user.KYCPending,
		SubmittedAt:     now,
	}, nil
}

func checkCanSubmit(u user.User, check IdentityCheck) error {
	switch {
	case u.DeletionRequestedAt != nil:
		return newDeletionRequestedError(u.ID)
	case u.KYCStatus == user.KYCPending || u.KYCStatus == user.KYCApproved:
		return apperror.Conflict(CodeAlreadySubmitted, "kyc_status=%s", u.KYCStatus)
	case u.CountKYCAttemptsLeft() <= 0:
		return apperror.Rejected(CodeAttemptsExceeded, "kyc_attempt_count=%d is the maximum", u.KYCAttemptCount)
	case user.GetSovereignCountry(check.DocumentCountry) != user.GetSovereignCountry(u.ResidenceCountry):
		return apperror.Rejected(CodeDocumentCountryMismatch, "documentCountry differs from residence_country=%s", u.ResidenceCountry).
			WithField("documentCountry")
	default:
		return nil
	}
}

func (s *Service) encryptPhoto(checkID uuid.UUID, kind PhotoKind, upload []byte, field string) (identityPhoto, error) {
	sanitized, err := photo.Sanitize(upload)
	if errors.Is(err, photo.ErrTooLarge) {
		return identityPhoto{}, apperror.TooLarge(CodeImageTooLarge, "%s: %v", field, err).WithField(field)
	}
	if err != nil {
		return identityPhoto{}, apperror.Invalid(CodeImageInvalid, "%s: %v", field, err).WithField(field)
	}
	id := database.NewID()
	return identityPhoto{
		ID:            id,
		CheckID:       checkID,
		Kind:          kind,
		ContentType:   sanitized.ContentType,
		EncryptedData: s.Keyring.Encrypt(sanitized.Data, id[:]),
	}, nil
}

func newDeletionRequestedError(userID uuid.UUID) error {
	return apperror.Rejected(ledger.CodeAccountClosed, "user_id=%s has requested deletion", userID)
}
