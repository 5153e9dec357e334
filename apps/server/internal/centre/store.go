package centre

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"mohar/server/internal/database"
)

const (
	noGeneration = 0
	// writeBatchSize bounds the time for which a sync holds the only writer connection.
	writeBatchSize = 200
)

const deleteBatchSQL = `
	DELETE FROM centres WHERE generation = @generation AND id IN (
		SELECT id FROM centres WHERE generation = @generation ORDER BY hilbert_key LIMIT @limit)`

type store struct{ db *database.Database }

// scanPositions streams the centres of generation in Hilbert key order.
func (s store) scanPositions(ctx context.Context, generation int64, visit func(key int64, position unitVector, searchName string)) error {
	var (
		key        int64
		position   unitVector
		searchName string
	)
	query := s.db.Reader(ctx).Raw("SELECT hilbert_key, x, y, z, search_name FROM centres WHERE generation = ? ORDER BY hilbert_key", generation)
	return scanRows(query, []any{&key, &position[0], &position[1], &position[2], &searchName}, func() { visit(key, position, searchName) })
}

// scanPinCodes streams the centres of generation in PIN code order.
func (s store) scanPinCodes(ctx context.Context, generation int64, visit func(pinCode int64, searchName string)) error {
	var (
		pinCode    int64
		searchName string
	)
	query := s.db.Reader(ctx).Raw("SELECT pin, search_name FROM centres WHERE generation = ? ORDER BY pin", generation)
	return scanRows(query, []any{&pinCode, &searchName}, func() { visit(pinCode, searchName) })
}

// scanRows stores each row of query in destinations, and then calls visit.
func scanRows(query *gorm.DB, destinations []any, visit func()) error {
	rows, err := query.Rows()
	if err != nil {
		return fmt.Errorf("scan centres: %w", err)
	}
	defer func() { _ = rows.Close() }()
	for rows.Next() {
		if err := rows.Scan(destinations...); err != nil {
			return fmt.Errorf("scan centre: %w", err)
		}
		visit()
	}
	return rows.Err()
}

// insertRecords writes one transaction for each batch. A repeated ID replaces the stored row.
func (s store) insertRecords(records []record) error {
	// In key order, a batch changes fewer database pages.
	slices.SortFunc(records, func(first, second record) int { return cmp.Compare(first.HilbertKey, second.HilbertKey) })
	for batch := range slices.Chunk(records, writeBatchSize) {
		err := s.db.Write(func(tx *gorm.DB) error { return tx.Clauses(clause.Insert{Modifier: "OR REPLACE"}).Create(batch).Error })
		if err != nil {
			return fmt.Errorf("insert centres: %w", err)
		}
	}
	return nil
}

func (s store) deleteGeneration(ctx context.Context, generation int64) error {
	for hasRows := true; hasRows && ctx.Err() == nil; {
		err := s.db.Write(func(tx *gorm.DB) error {
			result := tx.Exec(deleteBatchSQL, map[string]any{"generation": generation, "limit": writeBatchSize})
			hasRows = result.RowsAffected > 0
			return result.Error
		})
		if err != nil {
			return fmt.Errorf("delete centre generation %d: %w", generation, err)
		}
	}
	return ctx.Err()
}

func (s store) getActiveGeneration(ctx context.Context) (int64, error) {
	var generation int64
	err := s.db.Reader(ctx).Raw("SELECT coalesce(max(generation), ?) FROM centre_generations", noGeneration).Scan(&generation).Error
	if err != nil {
		return 0, fmt.Errorf("read centre generation: %w", err)
	}
	return generation, nil
}

func (s store) setActiveGeneration(generation int64) error {
	err := s.db.Write(func(tx *gorm.DB) error {
		if err := tx.Exec("DELETE FROM centre_generations").Error; err != nil {
			return err
		}
		return tx.Exec("INSERT INTO centre_generations (generation) VALUES (?)", generation).Error
	})
	if err != nil {
		return fmt.Errorf("activate centre generation %d: %w", generation, err)
	}
	return nil
}
