package database

import (
	"database/sql"
	"errors"
	"fmt"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source"
	"github.com/golang-migrate/migrate/v4/source/iofs"

	"florin/server/migrations"
)

// NewMigrator returns a migrator with its own connection, which its Close method closes.
func NewMigrator(databaseURL string) (*migrate.Migrate, error) {
	files, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return nil, fmt.Errorf("read migrations: %w", err)
	}
	pool, err := sql.Open("pgx/v5", databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	driver, err := migratepgx.WithInstance(pool, &migratepgx.Config{})
	if err != nil {
		return nil, errors.Join(fmt.Errorf("connect to PostgreSQL at DATABASE_URL: %w", err), pool.Close())
	}
	return migrate.NewWithInstance("iofs", files, "pgx5", driver)
}

// Migrate applies the pending migrations. Concurrent callers wait on an advisory lock.
func Migrate(databaseURL string) error {
	migrator, err := NewMigrator(databaseURL)
	if err != nil {
		return err
	}
	upErr := migrator.Up()
	sourceErr, databaseErr := migrator.Close()
	if upErr != nil && !errors.Is(upErr, migrate.ErrNoChange) {
		return fmt.Errorf("apply migrations: %w", upErr)
	}
	return errors.Join(sourceErr, databaseErr)
}

// CheckMigrated fails unless every embedded migration is applied. A newer schema passes, so that
// running instances can restart during an upgrade.
func CheckMigrated(databaseURL string) (err error) {
	migrator, err := NewMigrator(databaseURL)
	if err != nil {
		return err
	}
	defer func() {
		sourceErr, databaseErr := migrator.Close()
		err = errors.Join(err, sourceErr, databaseErr)
	}()

	version, isDirty, err := migrator.Version()
	if err != nil && !errors.Is(err, migrate.ErrNilVersion) {
		return fmt.Errorf("read schema version: %w", err)
	}
	entries, err := migrations.Files.ReadDir(".")
	if err != nil {
		return fmt.Errorf("read migrations: %w", err)
	}
	latest, err := source.Parse(entries[len(entries)-1].Name())
	if err != nil {
		return fmt.Errorf("read migrations: %w", err)
	}
	if isDirty || version < latest.Version {
		return fmt.Errorf("schema has version=%d dirty=%t, expected version=%d: run \"admin migrate\"", version, isDirty, latest.Version)
	}
	return nil
}
