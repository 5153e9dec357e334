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

const leafSQL = `
	SELECT id, name, lat, lon, pin, services,
		(x - ?) * (x - ?) + (y - ?) * (y - ?) + (z - ?) * (z - ?) AS squared_distance
	FROM centres
	WHERE generation = ? AND hilbert_key BETWEEN ? AND ? AND instr(search_name, ?) AND squared_distance <= ?
	ORDER BY squared_distance, id
	LIMIT ?`

// The subqueries name only columns of centres_by_pin, so a row that the name rejects costs no table lookup.
const pinNeighboursSQL = `
	WITH lower_pins AS (
		SELECT hilbert_key, id FROM centres
		WHERE generation = @generation AND pin >= @first AND pin < @pin AND instr(search_name, @name)
		ORDER BY pin DESC, search_name LIMIT @limit
	), upper_pins AS (
		SELECT hilbert_key, id FROM centres
		WHERE generation = @generation AND pin >= @pin AND pin <= @last AND instr(search_name, @name)
		ORDER BY pin, search_name LIMIT @limit
	)
	SELECT id, name, lat, lon, pin, services
	FROM (SELECT * FROM lower_pins UNION ALL SELECT * FROM upper_pins) CROSS JOIN centres USING (hilbert_key, id)
	WHERE generation = @generation
	ORDER BY search_name, id`

const deleteBatchSQL = `
	DELETE FROM centres WHERE generation = @generation AND id IN (
		SELECT id FROM centres WHERE generation = @generation ORDER BY hilbert_key LIMIT @limit)`

type store struct{ db *database.Database }

type leafQuery struct {
	generation         int64
	origin             unitVector
	searchName         string
	maxSquaredDistance float64
}

func (s store) findInLeaf(ctx context.Context, keyRange leaf, query leafQuery) ([]record, error) {
	x, y, z := query.origin[0], query.origin[1], query.origin[2]
	var records []record
	err := s.db.Reader(ctx).Raw(leafSQL, x, x, y, y, z, z, query.generation, keyRange.firstKey, keyRange.lastKey,
		query.searchName, query.maxSquaredDistance, maxResultCount).Scan(&records).Error
	if err != nil {
		return nil, fmt.Errorf("search centres by position: %w", err)
	}
	return records, nil
}

// findPinNeighbours returns up to maxResultCount centres on each side of pinCode that share its first digit.
func (s store) findPinNeighbours(ctx context.Context, generation int64, pinCode, searchName string) ([]record, error) {
	var records []record
	err := s.db.Reader(ctx).Raw(pinNeighboursSQL, map[string]any{
		"generation": generation, "name": searchName, "limit": maxResultCount,
		"first": pinCode[:1] + "00000", "pin": pinCode, "last": pinCode[:1] + "99999",
	}).Scan(&records).Error
	if err != nil {
		return nil, fmt.Errorf("search centres by PIN code: %w", err)
	}
	return records, nil
}

// scanEntries streams the indexed columns of generation in key order.
func (s store) scanEntries(
	ctx context.Context, generation int64, visit func(key int64, position unitVector, searchName string),
) error {
	rows, err := s.db.Reader(ctx).Model(&record{}).Select("hilbert_key, x, y, z, search_name").
		Where("generation = ?", generation).Order("hilbert_key").Rows()
	if err != nil {
		return fmt.Errorf("scan centres: %w", err)
	}
	defer func() { _ = rows.Close() }()

	var key int64
	var position unitVector
	var searchName string
	for rows.Next() {
		if err := rows.Scan(&key, &position[0], &position[1], &position[2], &searchName); err != nil {
			return fmt.Errorf("scan centre: %w", err)
		}
		visit(key, position, searchName)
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
