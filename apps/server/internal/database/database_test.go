package database_test

import (
	"bytes"
	"errors"
	"fmt"
	"os"
	"path/filepath"
	"testing"
	"time"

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
)

var errWriteFailed = errors.New("write failed")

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

func insertCounter(tx *gorm.DB, key int) error {
	return tx.Exec("INSERT INTO failure_counters VALUES (CAST(? AS BLOB), 1, 1)", key).Error
}

func countCounters(t *testing.T, db *database.Database) int {
	t.Helper()
	return queryInt(t, db.Reader(t.Context()), "SELECT COUNT(*) FROM failure_counters")
}

func TestOnlyDurableWritesCommitWithSynchronousFull(t *testing.T) {
	db := openDatabase(t)
	var mode int
	readMode := func(tx *gorm.DB) error { return tx.Raw("PRAGMA synchronous").Scan(&mode).Error }

	// The second round runs the statements from the driver's cache.
	for range 2 {
		require.NoError(t, db.WriteDurably(readMode))
		assert.Equal(t, synchronousFull, mode)

		require.NoError(t, db.Write(readMode))
		assert.Equal(t, synchronousNormal, mode)
	}
}

func TestFailedDurableWriteIsRolledBack(t *testing.T) {
	db := openDatabase(t)

	err := db.WriteDurably(func(tx *gorm.DB) error { return errors.Join(insertCounter(tx, 1), errWriteFailed) })

	require.ErrorIs(t, err, errWriteFailed)
	assert.Zero(t, countCounters(t, db))
}

func TestPanicInAWriteIsAnErrorAndIsRolledBack(t *testing.T) {
	db := openDatabase(t)

	err := db.Write(func(tx *gorm.DB) error { panic(fmt.Sprint("defect after insert: ", insertCounter(tx, 1))) })

	require.ErrorContains(t, err, "defect after insert: <nil>")
	assert.Zero(t, countCounters(t, db))
}

func TestWriteAfterCloseIsServiceUnavailable(t *testing.T) {
	db := openDatabase(t)
	require.NoError(t, db.Close())

	err := db.Write(func(tx *gorm.DB) error { return insertCounter(tx, 1) })

	assert.True(t, apierror.HasCode(err, api.ErrorCodeServiceUnavailable), err)
}

func TestCommittedRowsReachTheDatabaseFileInTheBackground(t *testing.T) {
	path := filepath.Join(t.TempDir(), "checkpoint.db")
	db, err := database.Open(t.Context(), path)
	require.NoError(t, err)
	defer db.Close()

	require.NoError(t, db.Write(func(tx *gorm.DB) error { return insertCounter(tx, 918273645) }))

	assert.Eventually(t, func() bool {
		content, err := os.ReadFile(path)
		return err == nil && bytes.Contains(content, []byte("918273645"))
	}, 30*time.Second, 20*time.Millisecond)
}

func TestWriteToAReadOnlyConnectionIsServiceUnavailable(t *testing.T) {
	err := insertCounter(openDatabase(t).Reader(t.Context()), 1)

	assert.True(t, apierror.HasCode(err, api.ErrorCodeServiceUnavailable), err)
}
