package centre

import (
	"cmp"
	"math"
	"slices"
)

// candidate is a leaf that may hold a result, with the lower bound of its distance.
type candidate struct {
	keys     keyRange
	distance float64
}

// leafReader returns the nearest centres of a leaf, with their Distance. It may omit those beyond maxDistance.
type leafReader func(keys keyRange, maxDistance float64) ([]record, error)

// findNearest reads leaves nearest first, until the next one is further away than the last result.
func findNearest(candidates []candidate, readLeaf leafReader) ([]record, error) {
	maxDistance := math.MaxFloat64
	var nearest []record
	for len(candidates) > 0 {
		var next candidate
		next, candidates = removeNearestCandidate(candidates)
		if next.distance > maxDistance {
			break
		}
		records, err := readLeaf(next.keys, maxDistance)
		if err != nil {
			return nil, err
		}
		nearest = append(nearest, records...)
		slices.SortFunc(nearest, compareRecords)
		if len(nearest) >= maxResultCount {
			nearest = nearest[:maxResultCount]
			maxDistance = nearest[maxResultCount-1].Distance
		}
	}
	return nearest, nil
}

// compareRecords orders the centres of one PIN code by name. A search by position reads no SearchName.
func compareRecords(first, second record) int {
	return cmp.Or(cmp.Compare(first.Distance, second.Distance), cmp.Compare(first.SearchName, second.SearchName), cmp.Compare(first.ID, second.ID))
}

// removeNearestCandidate scans linearly, which is cheaper than sorting because a search reads few leaves.
func removeNearestCandidate(candidates []candidate) (candidate, []candidate) {
	nearestIndex, nearest := 0, candidates[0]
	for index, other := range candidates {
		if other.distance < nearest.distance {
			nearestIndex, nearest = index, other
		}
	}
	candidates[nearestIndex] = candidates[0]
	return nearest, candidates[1:]
}
