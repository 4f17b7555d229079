package card

import (
	"context"
	"time"

	"github.com/google/uuid"

	"florin/server/internal/apperror"
)

// The range of Controls.LimitMonthlyMinor.
const (
	MinimumLimitMinor int64 = 100
	MaximumLimitMinor int64 = 1_500_000
	defaultLimitMinor int64 = 500_000
)

// Controls are the member's restrictions on a card.
type Controls struct {
	LimitMonthlyMinor  int64
	OnlineEnabled      bool
	ATMEnabled         bool `gorm:"column:atm_enabled"`
	ContactlessEnabled bool
}

// isLooserThan reports whether c allows any payment that previous declines.
func (c Controls) isLooserThan(previous Controls) bool {
	return c.LimitMonthlyMinor > previous.LimitMonthlyMinor ||
		(c.OnlineEnabled && !previous.OnlineEnabled) ||
		(c.ATMEnabled && !previous.ATMEnabled) ||
		(c.ContactlessEnabled && !previous.ContactlessEnabled)
}

// ControlsChange holds the Controls to change. A nil field stays as it is.
type ControlsChange struct {
	LimitMonthlyMinor  *int64
	OnlineEnabled      *bool
	ATMEnabled         *bool
	ContactlessEnabled *bool
}

func (c ControlsChange) applyTo(controls Controls) Controls {
	assignIfSet(&controls.LimitMonthlyMinor, c.LimitMonthlyMinor)
	assignIfSet(&controls.OnlineEnabled, c.OnlineEnabled)
	assignIfSet(&controls.ATMEnabled, c.ATMEnabled)
	assignIfSet(&controls.ContactlessEnabled, c.ContactlessEnabled)
	return controls
}

func assignIfSet[Value any](target, value *Value) {
	if value != nil {
		*target = *value
	}
}

// UpdateControls changes the limit or the switches. A change that loosens them needs isConfirmed.
func (s *Service) UpdateControls(ctx context.Context, accountID, id uuid.UUID, change ControlsChange, isConfirmed bool) (*Card, error) {
	return s.updateCard(ctx, accountID, id, func(card *Card, _ time.Time) error {
		if err := card.checkStatus(StatusActive, StatusFrozen); err != nil {
			return err
		}
		controls := change.applyTo(card.Controls)
		if controls.LimitMonthlyMinor < MinimumLimitMinor || controls.LimitMonthlyMinor > MaximumLimitMinor {
			return apperror.Rejected(CodeLimitOutOfRange, "limitMonthlyMinor=%d is outside %d to %d",
				controls.LimitMonthlyMinor, MinimumLimitMinor, MaximumLimitMinor).WithField("limitMonthlyMinor")
		}
		if controls.isLooserThan(card.Controls) && !isConfirmed {
			return apperror.Forbidden(apperror.CodeConfirmationRequired, "raising the limit or enabling a switch needs X-Confirmation")
		}
		card.Controls = controls
		return nil
	})
}
