package main

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"florin/server/internal/audit"
	"florin/server/internal/user"
)

func (t *tool) findUser(_ context.Context, args []string) error {
	// Without a country, a phone number needs its calling code.
	contact, err := user.NormalizeContact(args[0], "")
	if err != nil {
		return err
	}
	u, err := user.FindByContact(t.db, contact)
	if err != nil {
		return err
	}
	return writeTable(t.output, [][]any{
		{"USER ID", "NAME", "COUNTRY", "IDENTITY"},
		{u.ID, u.FormatFullName(), u.ResidenceCountry, u.KYCStatus},
	})
}

func (t *tool) listAuditRecords(_ context.Context, args []string) error {
	userID, err := parseUserID(args[0])
	if err != nil {
		return err
	}
	records, err := audit.ListRecords(t.db, userID)
	if err != nil {
		return err
	}
	rows := [][]any{{"TIME", "OPERATOR", "ACTION", "DETAIL"}}
	for _, record := range records {
		rows = append(rows, []any{record.CreatedAt.Format(time.RFC3339), record.Operator, record.Action, record.Detail})
	}
	return writeTable(t.output, rows)
}

func (t *tool) addAuditRecord(tx *gorm.DB, action audit.Action, userID *uuid.UUID, detail string) error {
	return audit.AddRecord(tx, audit.Record{Operator: t.Operator, Action: action, UserID: userID, Detail: detail, CreatedAt: t.clock.Now()})
}

func parseUserID(text string) (uuid.UUID, error) {
	userID, err := uuid.Parse(text)
	if err != nil {
		return uuid.Nil, fmt.Errorf("parse user-id=%q: %w", text, err)
	}
	return userID, nil
}
