package database

import (
	"context"
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"
)

const deletionBatchSize = 500

// DeleteExpired deletes the rows of model whose expires_at is not after now. Key is the Go type of
// the primary key column keyColumn. The scan runs on a reader and the deletions run in small
// batches, so requests never wait long for the writer.
func DeleteExpired[Key any](ctx context.Context, db *Database, model any, keyColumn string, now time.Time) error {
	const isExpired = "expires_at <= ?"
	var keys []Key
	if err := db.Reader(ctx).Model(model).Where(isExpired, now.UnixMilli()).Pluck(keyColumn, &keys).Error; err != nil {
		return fmt.Errorf("find expired rows of %T: %w", model, err)
	}
	for batch := range slices.Chunk(keys, deletionBatchSize) {
		if err := ctx.Err(); err != nil {
			return err
		}
		// The condition is repeated because a request may have extended a row since the scan.
		err := db.Write(func(tx *gorm.DB) error {
			return tx.Where(keyColumn+" IN ?", batch).Where(isExpired, now.UnixMilli()).Delete(model).Error
		})
		if err != nil {
			return fmt.Errorf("delete expired rows of %T: %w", model, err)
		}
	}
	return nil
}
