package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"path/filepath"
	"strings"
	"time"

	"florin/server/internal/audit"
	"florin/server/internal/card"
	"florin/server/internal/config"
	"florin/server/internal/notification"
	"florin/server/internal/onboarding"
	"florin/server/internal/partner"
	"florin/server/internal/referral"
	"florin/server/internal/user"
)

const maxListedCount = 200

func (t *tool) listChecks(context.Context, []string) error {
	checks, err := onboarding.ListPendingChecks(t.db, maxListedCount)
	if err != nil {
		return err
	}
	rows := [][]any{{"USER ID", "SUBMITTED", "DOCUMENT", "COUNTRY", "NAME"}}
	for _, check := range checks {
		rows = append(rows, []any{
			check.UserID, check.SubmittedAt.Format(time.RFC3339), check.DocumentType, check.DocumentCountry, check.Details.FormatFullName(),
		})
	}
	return writeTable(t.output, rows)
}

func (t *tool) showCheck(_ context.Context, args []string) error {
	userID, err := parseUserID(args[0])
	if err != nil {
		return err
	}
	check, err := onboarding.GetLatestCheck(t.db, userID)
	if err != nil {
		return err
	}
	u, err := user.Get(t.db, userID)
	if err != nil {
		return err
	}
	isDuplicate, err := user.HasDuplicateIdentity(t.db, u)
	if err != nil {
		return err
	}
	if err := t.addAuditRecord(t.db, audit.ActionViewIdentity, &userID, "check_id="+check.ID.String()); err != nil {
		return err
	}
	photoRows, err := t.writePhotos(check, args[1])
	if err != nil {
		return err
	}
	address := check.Details.Address
	return writeTable(t.output, append([][]any{
		{"status", check.Status},
		{"attempt", u.KYCAttemptCount},
		{"name", check.Details.FormatFullName()},
		{"date of birth", check.Details.DateOfBirth.Format(time.DateOnly)},
		{"address", strings.TrimSpace(address.Line1 + " " + address.Line2)},
		{"city", address.PostalCode + " " + address.City + ", " + u.ResidenceCountry},
		{"document type", check.DocumentType + ", " + check.DocumentCountry},
		{"matches a member", isDuplicate},
	}, photoRows...))
}

// writePhotos writes the decrypted photos, readable by the current system user only, and returns a table row for each.
func (t *tool) writePhotos(check onboarding.IdentityCheck, outputDirectory string) ([][]any, error) {
	keyring, err := loadKeyring()
	if err != nil {
		return nil, err
	}
	photos, err := onboarding.DecryptPhotos(t.db, keyring, check.ID)
	if err != nil {
		return nil, err
	}
	if err := os.MkdirAll(outputDirectory, 0o700); err != nil {
		return nil, err
	}
	var rows [][]any
	for _, kind := range []onboarding.PhotoKind{onboarding.PhotoDocument, onboarding.PhotoSelfie} {
		extension := strings.TrimPrefix(photos[kind].ContentType, "image/")
		path := filepath.Join(outputDirectory, fmt.Sprintf("%s-%s.%s", check.UserID, kind, extension))
		if err := os.WriteFile(path, photos[kind].Data, 0o600); err != nil {
			return nil, err
		}
		rows = append(rows, []any{kind, path})
	}
	return rows, nil
}

func (t *tool) approveCheck(ctx context.Context, args []string) error {
	userID, err := parseUserID(args[0])
	if err != nil {
		return err
	}
	partnerSettings, err := config.Load[config.Partner]()
	if err != nil {
		return err
	}
	partnerClient, err := partner.NewClient(partnerSettings)
	if err := errors.Join(err, config.CheckSecureURL("PARTNER_URL", partnerSettings.URL)); err != nil {
		return err
	}
	return t.runWithNotifications(ctx, func(notifications *notification.Service) error {
		service := &onboarding.Service{
			DB: t.db, Clock: t.clock, Notifications: notifications, Issuer: partnerClient,
			Cards:     &card.Service{Clock: t.clock, Issuer: partnerClient},
			Referrals: &referral.Service{DB: t.db, Clock: t.clock, Notifications: notifications},
		}
		if err := service.Approve(ctx, userID, t.Operator); err != nil {
			return err
		}
		return t.printLine("approved user_id=%s", userID)
	})
}

func (t *tool) rejectCheck(ctx context.Context, args []string) error {
	userID, err := parseUserID(args[0])
	if err != nil {
		return err
	}
	return t.runWithNotifications(ctx, func(notifications *notification.Service) error {
		service := &onboarding.Service{DB: t.db, Clock: t.clock, Notifications: notifications}
		if err := service.Reject(ctx, userID, onboarding.RejectionReason(args[1]), t.Operator); err != nil {
			return err
		}
		return t.printLine("rejected user_id=%s", userID)
	})
}
