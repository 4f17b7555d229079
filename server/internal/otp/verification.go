// Package otp proves control of a phone number and an e-mail address with one-time codes.
//
// A Verification is a sequence of steps with one code each. The code of a step is sent
// when the previous step is verified.
package otp

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"florin/server/internal/apperror"
	"florin/server/internal/message"
	"florin/server/internal/user"
)

// Error codes of this package.
const (
	CodeIncorrect           apperror.Code = "otp_incorrect"
	CodeExpired             apperror.Code = "otp_expired"
	CodeAttemptsExceeded    apperror.Code = "otp_attempts_exceeded"
	CodeResendTooSoon       apperror.Code = "otp_resend_too_soon"
	CodeLimitReached        apperror.Code = "otp_limit_reached"
	CodeVerificationExpired apperror.Code = "verification_expired"
)

const (
	codeLifetime         = 5 * time.Minute
	verificationLifetime = time.Hour
	resendInterval       = time.Minute
	maxFailureCount      = 5
	maxDailySendCount    = 10
)

// Purpose is what a completed Verification allows.
type Purpose string

// The purposes.
const (
	PurposeSignUp        Purpose = "sign_up"
	PurposeSignIn        Purpose = "sign_in"
	PurposeEnrollment    Purpose = "enrollment"
	PurposeEmailChange   Purpose = "email_change"
	PurposePhoneChange   Purpose = "phone_change"
	PurposePasswordReset Purpose = "password_reset"
	PurposeLostPhone     Purpose = "lost_phone"
)

// A password reset starts with e-mail, so that knowing an address is not enough to trigger an SMS.
var channelsByPurpose = map[Purpose][]message.Channel{
	PurposeSignUp:        {message.SMS, message.Email},
	PurposeSignIn:        {message.SMS, message.Email},
	PurposeEnrollment:    {message.SMS},
	PurposeEmailChange:   {message.Email},
	PurposePhoneChange:   {message.SMS},
	PurposePasswordReset: {message.Email, message.SMS},
	PurposeLostPhone:     {message.Email},
}

// Payload is the input that a sign-up or sign-in needs on completion.
type Payload struct {
	DeviceHash       []byte `json:"deviceHash,omitempty"`
	DeviceName       string `json:"deviceName,omitempty"`
	ResidenceCountry string `json:"residenceCountry,omitempty"`
	PasswordHash     []byte `json:"passwordHash,omitempty"`
	ReferralCode     string `json:"referralCode,omitempty"`
}

// Request describes a Verification to start.
type Request struct {
	Purpose Purpose
	// UserID is nil for a sign-up, and for a password reset of an unknown address.
	UserID *uuid.UUID
	// SessionID is set when the revocation of a session must cancel the verification.
	SessionID *uuid.UUID
	Email     string
	Phone     string
	Language  user.Language
	Payload   Payload `gorm:"serializer:json"`
}

// NewRequest returns a Request for the current contacts of u.
func NewRequest(purpose Purpose, u user.User) Request {
	return Request{Purpose: purpose, UserID: &u.ID, Email: u.Email, Phone: u.Phone, Language: u.Language}
}

// Verification is a Request and the state of its current step.
type Verification struct {
	ID           uuid.UUID
	Request      `gorm:"embedded"`
	StepIndex    int
	CodeHash     []byte
	FailureCount int
	SentAt       time.Time
	CreatedAt    time.Time
}

// Step is what the client sees of a Verification.
type Step struct {
	VerificationID uuid.UUID
	Channel        message.Channel
	Destination    string
	Number         int
	Count          int
	ExpiresAt      time.Time
	ResendAt       time.Time
	// SentAt is the server's time in the reply that carries the step.
	SentAt time.Time
}

func (v Verification) getChannel() message.Channel {
	return channelsByPurpose[v.Purpose][v.StepIndex]
}

func (v Verification) getDestination() string {
	if v.getChannel() == message.SMS {
		return v.Phone
	}
	return v.Email
}

// hasNewContacts reports whether the caller entered the contacts in order to claim them.
func (v Verification) hasNewContacts() bool {
	return v.Purpose == PurposeSignUp || v.Purpose == PurposeEmailChange || v.Purpose == PurposePhoneChange
}

// hasUnknownAddress reports whether v is the password reset of an address that no user has.
func (v Verification) hasUnknownAddress() bool {
	return v.Purpose == PurposePasswordReset && v.UserID == nil
}

func (v Verification) describeStep() Step {
	destination := v.getDestination()
	if v.getChannel() == message.SMS && !v.hasNewContacts() {
		destination = message.MaskPhone(destination)
	}
	return Step{
		VerificationID: v.ID,
		Channel:        v.getChannel(),
		Destination:    destination,
		Number:         v.StepIndex + 1,
		Count:          len(channelsByPurpose[v.Purpose]),
		ExpiresAt:      v.SentAt.Add(codeLifetime),
		ResendAt:       v.SentAt.Add(resendInterval),
		SentAt:         v.SentAt,
	}
}

// Consume deletes a completed verification, so that its last code works once.
func Consume(tx *gorm.DB, v Verification) error {
	result := tx.Delete(&Verification{}, "id = ? AND code_hash = ?", v.ID, v.CodeHash)
	if result.Error != nil {
		return fmt.Errorf("consume verification purpose=%s: %w", v.Purpose, result.Error)
	}
	if result.RowsAffected == 0 {
		return newVerificationExpiredError()
	}
	return nil
}

// ConsumeForUser locks and returns the user of a completed verification, and consumes it.
// The lock comes first, as it does in the transactions that call CancelAll.
func ConsumeForUser(tx *gorm.DB, v Verification) (user.User, error) {
	if v.UserID == nil {
		return user.User{}, newVerificationExpiredError()
	}
	u, err := user.Lock(tx, *v.UserID)
	if err != nil {
		return user.User{}, err
	}
	return u, Consume(tx, v)
}

// CancelAll deletes the open verifications of a user.
func CancelAll(tx *gorm.DB, userID uuid.UUID) error {
	if err := tx.Delete(&Verification{}, "user_id = ?", userID).Error; err != nil {
		return fmt.Errorf("cancel verifications user_id=%s: %w", userID, err)
	}
	return nil
}

func newVerificationExpiredError() error {
	return apperror.Rejected(CodeVerificationExpired, "verification is unknown, expired or complete")
}
