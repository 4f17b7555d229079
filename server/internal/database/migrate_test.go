package database_test

import (
	"testing"

	"github.com/golang-migrate/migrate/v4"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"florin/server/dev/testenv"
	"florin/server/internal/database"
)

func setUpMigrator(t *testing.T) (*migrate.Migrate, string) {
	t.Helper()
	databaseURL := testenv.NewStorage(t).DatabaseURL
	migrator, err := database.NewMigrator(databaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { _, _ = migrator.Close() })
	return migrator, databaseURL
}

func TestMigrate_AppliesAgainAfterFullRollback(t *testing.T) {
	migrator, databaseURL := setUpMigrator(t)
	require.NoError(t, migrator.Down())

	require.NoError(t, database.Migrate(databaseURL))

	assert.NoError(t, database.CheckMigrated(databaseURL))
}

func TestCheckMigrated_RejectsOutdatedSchema(t *testing.T) {
	migrator, databaseURL := setUpMigrator(t)

	require.NoError(t, migrator.Steps(-1))

	assert.ErrorContains(t, database.CheckMigrated(databaseURL), "admin migrate")
}
