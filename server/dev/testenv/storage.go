package testenv

import (
	"context"
	"crypto/sha256"
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"florin/server/dev/devdb"
	"florin/server/internal/config"
	"florin/server/internal/database"
	"florin/server/migrations"
)

const (
	// Redis numbers below firstSlot belong to the development server and the end-to-end tests.
	firstSlot = 5
	// slotCount × maxConnectionCount stays below PostgreSQL's default of 100 connections.
	slotCount          = 8
	maxConnectionCount = 8
	templateLockID     = 0

	slotTimeout      = 8 * time.Minute
	slotPollInterval = 20 * time.Millisecond
)

// NewStorage returns an empty, migrated database and an empty Redis database that only this test uses.
// Call t.Parallel before it: a paused test would keep its slot.
func NewStorage(t testing.TB) config.Storage {
	t.Helper()
	ctx := context.Background()
	cluster, err := devdb.Connect(ctx)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, cluster.Connection.Close(ctx)) })

	slot := acquireSlot(t, cluster)
	databaseName := fmt.Sprintf("%s_test_%d", cluster.DatabaseName, slot)
	require.NoError(t, cluster.RecreateDatabase(ctx, databaseName, ensureTemplate(t, cluster)))

	storage := config.Storage{DatabaseURL: cluster.GetDatabaseURL(databaseName), MaxConnectionCount: maxConnectionCount, RedisURL: cluster.GetRedisURL(slot)}
	redisClient, err := database.OpenRedis(ctx, storage.RedisURL)
	require.NoError(t, err)
	require.NoError(t, redisClient.FlushDB(ctx).Err())
	require.NoError(t, redisClient.Close())
	return storage
}

// acquireSlot takes an advisory lock, which test processes share and which ends with the connection.
func acquireSlot(t testing.TB, cluster *devdb.Cluster) int {
	t.Helper()
	for deadline := time.Now().Add(slotTimeout); time.Now().Before(deadline); time.Sleep(slotPollInterval) {
		for slot := firstSlot; slot < firstSlot+slotCount; slot++ {
			var isAcquired bool
			row := cluster.Connection.QueryRow(t.Context(), "SELECT pg_try_advisory_lock(hashtext($1), $2)", cluster.DatabaseName, slot)
			require.NoError(t, row.Scan(&isAcquired))
			if isAcquired {
				return slot
			}
		}
	}
	t.Fatalf("no test database slot became free within %s", slotTimeout)
	return 0
}

// ensureTemplate returns the name of a database with the current migrations. Copying it is faster than migrating.
func ensureTemplate(t testing.TB, cluster *devdb.Cluster) string {
	t.Helper()
	name := fmt.Sprintf("%s_template_%x", cluster.DatabaseName, hashMigrations(t)[:4])
	_, err := cluster.Connection.Exec(t.Context(), "SELECT pg_advisory_lock(hashtext($1), $2)", cluster.DatabaseName, templateLockID)
	require.NoError(t, err)

	var exists bool
	require.NoError(t, cluster.Connection.QueryRow(t.Context(), "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists))
	if !exists {
		// The template gets its name only when complete, so an interrupted run leaves none behind.
		draftName := cluster.DatabaseName + "_template_draft"
		require.NoError(t, cluster.RecreateDatabase(t.Context(), draftName, "template0"))
		require.NoError(t, database.Migrate(cluster.GetDatabaseURL(draftName)))
		require.NoError(t, cluster.RecreateDatabase(t.Context(), name, draftName))
	}

	_, err = cluster.Connection.Exec(t.Context(), "SELECT pg_advisory_unlock(hashtext($1), $2)", cluster.DatabaseName, templateLockID)
	require.NoError(t, err)
	return name
}

func hashMigrations(t testing.TB) []byte {
	t.Helper()
	entries, err := migrations.Files.ReadDir(".")
	require.NoError(t, err)
	hash := sha256.New()
	for _, entry := range entries {
		content, err := migrations.Files.ReadFile(entry.Name())
		require.NoError(t, err)
		hash.Write(content)
	}
	return hash.Sum(nil)
}
