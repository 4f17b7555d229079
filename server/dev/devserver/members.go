package devserver

import (
	"cmp"
	"context"
	"crypto/rand"
	"fmt"
	mathrand "math/rand/v2"
	"net/http"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"
	"gorm.io/gorm"

	"florin/server/dev/fakestore"
	"florin/server/internal/apperror"
	"florin/server/internal/auth"
	"florin/server/internal/database"
	"florin/server/internal/user"
)

const codeKeySizeBytes = 32

// Generated contacts count up from a random start, so that they differ from those of earlier runs.
var (
	firstMemberNumber = mathrand.IntN(50_000_000)
	memberCount       atomic.Int64
)

// MemberOptions describes a member to create. Every field is optional; the default is an empty French account on the Free plan.
type MemberOptions struct {
	ResidenceCountry string        `json:"residenceCountry"`
	BalanceMinor     int64         `json:"balanceMinor"`
	Plan             string        `json:"plan"`
	FirstName        string        `json:"firstName"`
	LastName         string        `json:"lastName"`
	Email            string        `json:"email"`
	Phone            string        `json:"phone"`
	Address          user.Address  `json:"-"`
	Password         string        `json:"password"`
	Language         user.Language `json:"language"`
	DeviceID         string        `json:"deviceId"`
	DeviceName       string        `json:"deviceName"`
	CodeKey          []byte        `json:"codeKey"`
}

// Member is a signed-in user. A prospect has no CodeKey.
type Member struct {
	UserID          uuid.UUID `json:"userId"`
	Email           string    `json:"email"`
	Phone           string    `json:"phone"`
	Password        string    `json:"password"`
	ReferralCode    string    `json:"referralCode"`
	SessionID       uuid.UUID `json:"sessionId"`
	AccessToken     string    `json:"accessToken"`
	RefreshToken    string    `json:"refreshToken"`
	EnrollmentToken string    `json:"enrollmentToken"`
	CodeKey         []byte    `json:"codeKey,omitempty"`
}

// CreateProspect creates a signed-in user who has not started the identity check.
// It ignores the options that concern an account.
func (s *Server) CreateProspect(ctx context.Context, options MemberOptions) (*Member, error) {
	return s.createProspect(ctx, applyMemberDefaults(options))
}

// CreateMember creates an approved, signed-in member through the production approval.
func (s *Server) CreateMember(ctx context.Context, options MemberOptions) (*Member, error) {
	if options.BalanceMinor < 0 || (options.Plan != "" && options.Plan != "free" && options.Plan != "premium") {
		return nil, apperror.Invalid(apperror.CodeInvalidRequest, "balanceMinor must not be negative, and plan must be free or premium")
	}
	options = applyMemberDefaults(options)
	member, err := s.createProspect(ctx, options)
	if err != nil {
		return nil, err
	}
	services, db := s.App.Services, s.DB.WithContext(ctx)

	member.CodeKey = options.CodeKey
	principal := auth.Principal{UserID: member.UserID, SessionID: member.SessionID}
	if err := services.Auth.RegisterKeys(ctx, principal, auth.KeyRegistration{EnrollmentToken: member.EnrollmentToken, CodeKey: member.CodeKey}); err != nil {
		return nil, err
	}
	// The user ID as identity hash keeps members with the same name from counting as duplicates.
	if err := user.MarkKYCPending(db, member.UserID, buildDetails(options), member.UserID[:]); err != nil {
		return nil, err
	}
	if err := services.Onboarding.Approve(ctx, member.UserID, simulatedOperator); err != nil {
		return nil, err
	}
	if options.Plan == "premium" {
		if err := fakestore.GrantPremium(db, member.UserID, s.Clock.Now()); err != nil {
			return nil, err
		}
	}
	if options.BalanceMinor > 0 {
		credit := BankCredit{UserID: member.UserID, AmountMinor: options.BalanceMinor, SenderName: "Savings account"}
		if _, err := s.SendBankCredit(ctx, credit); err != nil {
			return nil, err
		}
	}
	// The set-up's events must not reach a connection or push token that the caller adds next.
	services.Notifications.Flush(ctx)
	return member, nil
}

func (s *Server) createProspect(ctx context.Context, options MemberOptions) (*Member, error) {
	authService, now := s.App.Services.Auth, s.Clock.Now()
	passwordHash, err := authService.HashPassword(options.Password, "password")
	if err != nil {
		return nil, err
	}
	device := authService.NewDevice(options.DeviceID, options.DeviceName)
	var grant auth.Grant
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		u, err := user.Create(tx, user.User{
			ID: database.NewID(), Email: options.Email, Phone: options.Phone, PasswordHash: passwordHash,
			ResidenceCountry: options.ResidenceCountry, Language: options.Language, DeviceHash: device.Hash, CreatedAt: now,
		})
		if err != nil {
			return err
		}
		grant, err = authService.OpenSession(tx, u, device, now)
		return err
	})
	if err != nil {
		return nil, err
	}
	return &Member{
		UserID: grant.User.ID, Email: options.Email, Phone: options.Phone, Password: options.Password, ReferralCode: grant.User.ReferralCode,
		SessionID: grant.SessionID, AccessToken: grant.AccessToken, RefreshToken: grant.RefreshToken, EnrollmentToken: grant.EnrollmentToken,
	}, nil
}

func applyMemberDefaults(options MemberOptions) MemberOptions {
	memberNumber := firstMemberNumber + int(memberCount.Add(1))
	phone := fmt.Sprintf("+33%d", 730_000_000+memberNumber)
	if options.ResidenceCountry == "GB" {
		phone = fmt.Sprintf("+44%d", 7_100_000_000+memberNumber)
	}
	options.ResidenceCountry = cmp.Or(options.ResidenceCountry, "FR")
	options.FirstName = cmp.Or(options.FirstName, "Camille")
	options.LastName = cmp.Or(options.LastName, "Martin")
	options.Email = cmp.Or(options.Email, fmt.Sprintf("member%d@example.com", memberNumber))
	options.Phone = cmp.Or(options.Phone, phone)
	options.Password = cmp.Or(options.Password, "florin-test-password")
	options.Language = cmp.Or(options.Language, user.English)
	options.DeviceID = cmp.Or(options.DeviceID, uuid.NewString())
	options.DeviceName = cmp.Or(options.DeviceName, "Pixel 9")
	if options.CodeKey == nil {
		options.CodeKey = make([]byte, codeKeySizeBytes)
		rand.Read(options.CodeKey)
	}
	return options
}

func buildDetails(options MemberOptions) user.Details {
	address := user.Address{Line1: "12 rue des Lilas", City: "Lyon", PostalCode: "69003"}
	switch options.ResidenceCountry {
	case "GB":
		address = user.Address{Line1: "48 Albion Street", City: "Leeds", PostalCode: "LS1 6AB"}
	case "BE":
		address = user.Address{Line1: "7 rue du Marché", City: "Namur", PostalCode: "5000"}
	}
	return user.Details{
		FirstName:   options.FirstName,
		LastName:    options.LastName,
		DateOfBirth: new(time.Date(1990, time.May, 17, 0, 0, 0, 0, time.UTC)),
		Address:     cmp.Or(options.Address, address),
	}
}

func createUserHandler(create func(context.Context, MemberOptions) (*Member, error)) echo.HandlerFunc {
	return func(c echo.Context) error {
		var options MemberOptions
		if err := c.Bind(&options); err != nil {
			return err
		}
		member, err := create(c.Request().Context(), options)
		if err != nil {
			return err
		}
		return c.JSON(http.StatusOK, member)
	}
}
