package database

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"florin/server/internal/secret"
)

// ReencryptColumn moves the ciphertexts of a column to the current key and returns how many it changed.
// Their associated data must be the id of their row. It commits row by row, so it is safe beside
// running servers and resumes after an interruption.
func ReencryptColumn(db *gorm.DB, keyring *secret.Keyring, table, column string) (int, error) {
	keyID := keyring.GetCurrentKeyID()
	var staleIDs []uuid.UUID
	err := db.Table(table).Where("substring(? FOR ?::int) <> ?", clause.Column{Name: column}, len(keyID), keyID).Pluck("id", &staleIDs).Error
	if err != nil {
		return 0, fmt.Errorf("list stale ciphertexts table=%s: %w", table, err)
	}
	for index, id := range staleIDs {
		err := db.Transaction(func(tx *gorm.DB) error { return reencryptRow(tx, keyring, table, column, id) })
		if err != nil {
			return index, fmt.Errorf("re-encrypt table=%s id=%s: %w", table, id, err)
		}
	}
	return len(staleIDs), nil
}

func reencryptRow(tx *gorm.DB, keyring *secret.Keyring, table, column string, id uuid.UUID) error {
	var ciphertexts [][]byte
	err := tx.Table(table).Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Where("id = ?", id).Pluck(column, &ciphertexts).Error
	if err != nil || len(ciphertexts) == 0 {
		return err
	}
	plaintext, err := keyring.Decrypt(ciphertexts[0], id[:])
	if err != nil {
		return err
	}
	return tx.Table(table).Where("id = ?", id).Update(column, keyring.Encrypt(plaintext, id[:])).Error
}
