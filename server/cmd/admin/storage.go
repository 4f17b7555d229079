package main

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"florin/server/internal/audit"
	"florin/server/internal/auth"
	"florin/server/internal/database"
	"florin/server/internal/ledger"
	"florin/server/internal/onboarding"
)

func (t *tool) migrateSchema(context.Context, []string) error {
	if err := database.Migrate(t.DatabaseURL); err != nil {
		return err
	}
	return t.printLine("the schema is up to date")
}

func (t *tool) reconcileLedger(context.Context, []string) error {
	mismatches, err := ledger.Reconcile(t.db)
	if err != nil {
		return err
	}
	if len(mismatches) > 0 {
		return fmt.Errorf("mismatch_count=%d\n%s", len(mismatches), strings.Join(mismatches, "\n"))
	}
	return t.printLine("the ledger reconciles")
}

func (t *tool) reencryptData(context.Context, []string) error {
	keyring, err := loadKeyring()
	if err != nil {
		return err
	}
	codeKeyCount, codeKeyErr := auth.ReencryptCodeKeys(t.db, keyring)
	photoCount, photoErr := onboarding.ReencryptPhotos(t.db, keyring)
	// An interrupted run has changed rows too, so it is recorded as well.
	detail := fmt.Sprintf("code_key_count=%d photo_count=%d", codeKeyCount, photoCount)
	if err := errors.Join(codeKeyErr, photoErr, t.addAuditRecord(t.db, audit.ActionReencrypt, nil, detail)); err != nil {
		return err
	}
	return t.printLine("re-encrypted %s", detail)
}
