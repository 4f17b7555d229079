package devserver

import (
	"context"
	"errors"

	"github.com/google/uuid"
)

// MemberOptions describes a member to create. Every field is optional; the default is an empty French account on the Free plan.
type MemberOptions struct {
	ResidenceCountry string `json:"residenceCountry"`
	BalanceMinor     int64  `json:"balanceMinor"`
	Plan             string `json:"plan"`
	FirstName        string `json:"firstName"`
	LastName         string `json:"lastName"`
	Email            string `json:"email"`
	Phone            string `json:"phone"`
	Password         string `json:"password"`
}

// Member is an approved, signed-in member.
type Member struct {
	UserID       uuid.UUID `json:"userId"`
	Email        string    `json:"email"`
	Phone        string    `json:"phone"`
	Password     string    `json:"password"`
	AccessToken  string    `json:"accessToken"`
	RefreshToken string    `json:"refreshToken"`
	CodeKey      []byte    `json:"codeKey"`
}

// CreateMember creates a Member.
func (s *Server) CreateMember(context.Context, MemberOptions) (*Member, error) {
	return nil, errors.ErrUnsupported
}
