package transfer

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"florin/server/internal/apperror"
	"florin/server/internal/database"
	"florin/server/internal/ledger"
	"florin/server/internal/money"
	"florin/server/internal/user"
)

// The limit keeps a member from testing a list of contacts for Florin accounts.
const (
	memberSearchLimit  = 30
	memberSearchWindow = 10 * time.Minute
)

// member is an account with the user fields that a draft needs.
type member struct {
	ledger.Account  `gorm:"embedded"`
	FirstName       string
	LastName        string
	RestrictedUntil *time.Time
}

func getMember(db *gorm.DB, id uuid.UUID) (member, error) {
	var found member
	err := db.Raw("SELECT accounts.*, first_name, last_name, restricted_until FROM accounts JOIN users USING (id) WHERE id = ?", id).Take(&found).Error
	if err != nil {
		return member{}, database.WrapLookupError(err, "account", id)
	}
	return found, nil
}

func (m member) checkNotRestricted(now time.Time) error {
	return user.User{RestrictedUntil: m.RestrictedUntil}.CheckNotRestricted(now)
}

// FindMember returns the member with exactly this e-mail address or mobile number, and their currency.
func (s *Service) FindMember(ctx context.Context, senderID uuid.UUID, contactText string) (Payee, money.Currency, error) {
	db := s.DB.WithContext(ctx)
	sender, err := user.Get(db, senderID)
	if err != nil {
		return Payee{}, "", err
	}
	contact, err := user.NormalizeContact(contactText, sender.ResidenceCountry)
	if err != nil {
		return Payee{}, "", apperror.Invalid(CodeInvalidContact, "contact is neither an e-mail address nor a mobile number").WithField("contact")
	}
	if err := s.Limiter.Allow(ctx, "member-search:"+senderID.String(), memberSearchLimit, memberSearchWindow); err != nil {
		return Payee{}, "", err
	}

	recipient, err := user.FindByContact(db, contact)
	if apperror.GetCode(err) == apperror.CodeNotFound {
		return Payee{}, "", newMemberNotFoundError()
	}
	if err != nil {
		return Payee{}, "", err
	}
	return getMemberPayee(db, senderID, recipient.ID)
}

// getMemberPayee gives the same error for a prospect and a former member as for a stranger.
func getMemberPayee(db *gorm.DB, senderID, recipientID uuid.UUID) (Payee, money.Currency, error) {
	if recipientID == senderID {
		return Payee{}, "", newSelfTransferError()
	}
	recipient, err := getMember(db, recipientID)
	if apperror.GetCode(err) == apperror.CodeNotFound || (err == nil && recipient.CheckCanReceive() != nil) {
		return Payee{}, "", newMemberNotFoundError()
	}
	if err != nil {
		return Payee{}, "", err
	}
	name := user.Details{FirstName: recipient.FirstName, LastName: recipient.LastName}.FormatShortName()
	return Payee{Key: recipientID.String(), Name: name, RecipientID: &recipientID}, recipient.Currency, nil
}

func newMemberNotFoundError() error {
	return apperror.NotFound(CodeMemberNotFound, "no member with an open account matches")
}

func newSelfTransferError() error {
	return apperror.Rejected(CodeSelfTransfer, "the payee is the sender's own account")
}
