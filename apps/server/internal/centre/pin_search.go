package centre

import (
	"context"
	"fmt"
	"strconv"
)

// zoneSize is the number of PIN codes that share a first digit.
const zoneSize = 100_000

// pinLeafSQL reads outwards from the searched code. The subquery names only columns of
// centres_by_pin, so a row that the name rejects costs no table lookup.
const pinLeafSQL = `
	SELECT id, name, search_name, lat, lon, pin, services
	FROM (
		SELECT generation, hilbert_key, id FROM centres
		WHERE generation = ? AND pin BETWEEN ? AND ? AND instr(search_name, ?)
		ORDER BY pin %s, search_name LIMIT ?
	) CROSS JOIN centres USING (generation, hilbert_key, id)`

var (
	lowerPinLeafSQL = fmt.Sprintf(pinLeafSQL, "DESC")
	upperPinLeafSQL = fmt.Sprintf(pinLeafSQL, "ASC")
)

// findByPinCode returns centres that share at least the first digit of origin, by getPinDistance.
func (d *Directory) findByPinCode(ctx context.Context, origin int64, searchName string) ([]record, error) {
	return findNearest(d.index.findPinCandidates(origin, searchName), func(keys keyRange, _ float64) (records []record, err error) {
		statement := upperPinLeafSQL
		if keys.last < origin {
			statement = lowerPinLeafSQL
		}
		err = d.store.db.Reader(ctx).Raw(statement, d.index.generation, keys.first, keys.last, searchName, maxResultCount).Scan(&records).Error
		if err != nil {
			return nil, fmt.Errorf("search centres by PIN code: %w", err)
		}
		for index := range records {
			records[index].Distance = getPinDistance(parsePinCode(records[index].Pin), origin)
		}
		return records, nil
	})
}

// findPinCandidates clips each leaf to the zone of origin, and splits it at origin.
func (s searchIndex) findPinCandidates(origin int64, searchName string) []candidate {
	zoneStart, gramHashes := origin-origin%zoneSize, hashGrams(searchName)
	var candidates []candidate
	for _, pinLeaf := range s.pinLeaves {
		lower := keyRange{max(pinLeaf.keys.first, zoneStart), min(pinLeaf.keys.last, origin-1)}
		if lower.first <= lower.last && pinLeaf.names.mayContain(gramHashes) {
			candidates = append(candidates, candidate{lower, getPinDistance(lower.last, origin)})
		}
		upper := keyRange{max(pinLeaf.keys.first, origin), min(pinLeaf.keys.last, zoneStart+zoneSize-1)}
		if upper.first <= upper.last && pinLeaf.names.mayContain(gramHashes) {
			candidates = append(candidates, candidate{upper, getPinDistance(upper.first, origin)})
		}
	}
	return candidates
}

// getPinDistance orders the codes of a zone by the prefix that they share with origin, and then by
// their numeric difference. It grows with each step away from origin on either side.
func getPinDistance(pinCode, origin int64) float64 {
	distance := max(pinCode-origin, origin-pinCode)
	for ; pinCode != origin; pinCode, origin = pinCode/10, origin/10 {
		distance += zoneSize
	}
	return float64(distance)
}

// parsePinCode takes a code that the request validator or the authority client has checked to be digits.
func parsePinCode(pinCode string) int64 {
	number, _ := strconv.ParseInt(pinCode, 10, 64)
	return number
}
