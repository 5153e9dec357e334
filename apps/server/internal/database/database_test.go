package database_test

import (
	"context"
	"errors"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"mohar/server/api"
	"mohar/server/internal/apierror"
	"mohar/server/internal/database"
)

const (
	synchronousNormal = 1
	synchronousFull   = 2
	insertCounter     = "INSERT INTO failure_counters VALUES (x'01', 1, 1)"
)

func openDatabase(t *testing.T) *database.Database {
	t.Helper()
	db, err := database.Open(t.Context(), filepath.Join(t.TempDir(), "name with ?#%.db"))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, db.Close()) })
	return db
}

func queryInt(t *testing.T, session *gorm.DB, query string) (result int) {
	t.Helper()
	require.NoError(t, session.Raw(query).Scan(&result).Error)
	return result
}

func TestOnlyDurableWritesCommitWithSynchronousFull(t *testing.T) {
	db := openDatabase(t)

	// The second round runs the statements from the driver's cache.
	for range 2 {
		require.NoError(t, db.WriteDurably(t.Context(), func(tx *gorm.DB) error {
			assert.Equal(t, synchronousFull, queryInt(t, tx, "PRAGMA synchronous"))
			return nil
		}))

		assert.Equal(t, synchronousNormal, queryInt(t, db.Writer(t.Context()), "PRAGMA synchronous"))
	}
}

func TestFailedDurableWriteIsRolledBack(t *testing.T) {
	db := openDatabase(t)
	expectedError := errors.New("write failed")

	err := db.WriteDurably(t.Context(), func(tx *gorm.DB) error { return errors.Join(tx.Exec(insertCounter).Error, expectedError) })

	require.ErrorIs(t, err, expectedError)
	assert.Zero(t, queryInt(t, db.Reader(t.Context()), "SELECT COUNT(*) FROM failure_counters"))
}

func TestCancelledRequestStillWrites(t *testing.T) {
	db := openDatabase(t)
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	require.NoError(t, db.Writer(ctx).Exec(insertCounter).Error)
}

func TestWriteToAReadOnlyConnectionIsServiceUnavailable(t *testing.T) {
	err := openDatabase(t).Reader(t.Context()).Exec(insertCounter).Error

	assert.True(t, apierror.HasCode(err, api.ErrorCodeServiceUnavailable), err)
}
