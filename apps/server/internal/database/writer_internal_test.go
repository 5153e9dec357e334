package database

import (
	"errors"
	"path/filepath"
	"testing"

	"github.com/mattn/go-sqlite3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
)

// newInsert returns a write that inserts generation and then returns result.
func newInsert(generation int, result error) *pendingWrite {
	return &pendingWrite{done: make(chan struct{}), run: func(tx *gorm.DB) error {
		return errors.Join(tx.Exec("INSERT INTO centre_generations VALUES (?)", generation).Error, result)
	}}
}

// runAsOneBatch returns the generations that the batch committed.
func runAsOneBatch(t *testing.T, batch ...*pendingWrite) (generations []int) {
	t.Helper()
	db, err := Open(t.Context(), filepath.Join(t.TempDir(), "batch.db"))
	require.NoError(t, err)
	defer db.Close()

	db.completeBatch(batch)

	require.NoError(t, db.Reader(t.Context()).Raw("SELECT generation FROM centre_generations ORDER BY 1").Scan(&generations).Error)
	return generations
}

func TestFailedWriteDoesNotAffectTheOthersOfItsBatch(t *testing.T) {
	expectedError := errors.New("write failed")
	before, failed, after := newInsert(1, nil), newInsert(2, expectedError), newInsert(3, nil)

	generations := runAsOneBatch(t, before, failed, after)

	assert.Equal(t, []int{1, 3}, generations)
	require.ErrorIs(t, failed.err, expectedError)
	assert.NoError(t, errors.Join(before.err, after.err))
}

func TestStorageFailureFailsEveryWriteOfItsBatch(t *testing.T) {
	batch := []*pendingWrite{newInsert(1, nil), newInsert(2, sqlite3.Error{Code: sqlite3.ErrFull}), newInsert(3, nil)}

	generations := runAsOneBatch(t, batch...)

	assert.Empty(t, generations)
	for _, write := range batch {
		assert.True(t, IsUnavailable(write.err), write.err)
	}
}

func TestOneDurableWriteMakesItsWholeBatchDurable(t *testing.T) {
	const synchronousFull = 2
	var mode int
	durable := &pendingWrite{isDurable: true, done: make(chan struct{}), run: func(tx *gorm.DB) error {
		return tx.Raw("PRAGMA synchronous").Scan(&mode).Error
	}}

	runAsOneBatch(t, newInsert(1, nil), durable)

	assert.Equal(t, synchronousFull, mode)
}
