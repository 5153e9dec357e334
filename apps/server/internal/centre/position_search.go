package centre

import (
	"context"
	"fmt"
	"sync"
)

const positionLeafSQL = `
	SELECT id, name, lat, lon, pin, services,
		(x - ?) * (x - ?) + (y - ?) * (y - ?) + (z - ?) * (z - ?) AS distance
	FROM centres
	WHERE generation = ? AND hilbert_key BETWEEN ? AND ? AND instr(search_name, ?) AND distance <= ?
	ORDER BY distance, id
	LIMIT ?`

// candidateBuffers keeps the garbage of a search from growing with the number of centres.
var candidateBuffers = sync.Pool{New: func() any { return new([]candidate) }}

// findByPosition orders centres by their squared straight distance from origin.
func (d *Directory) findByPosition(ctx context.Context, origin unitVector, searchName string) ([]record, error) {
	gramHashes := hashGrams(searchName)
	buffer := candidateBuffers.Get().(*[]candidate)
	defer candidateBuffers.Put(buffer)
	candidates := (*buffer)[:0]
	for index, positionLeaf := range d.index.positionLeaves {
		if positionLeaf.names.mayContain(gramHashes) {
			candidates = append(candidates, candidate{positionLeaf.keys, d.index.bounds[index].getSquaredDistance(origin)})
		}
	}
	*buffer = candidates

	x, y, z := origin[0], origin[1], origin[2]
	return findNearest(candidates, func(keys keyRange, maxDistance float64) (records []record, err error) {
		err = d.store.db.Reader(ctx).Raw(positionLeafSQL,
			x, x, y, y, z, z, d.index.generation, keys.first, keys.last, searchName, maxDistance, maxResultCount).Scan(&records).Error
		if err != nil {
			return nil, fmt.Errorf("search centres by position: %w", err)
		}
		return records, nil
	})
}
