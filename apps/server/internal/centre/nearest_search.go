package centre

import (
	"cmp"
	"context"
	"math"
	"slices"
	"strings"
)

// candidate is a leaf that may hold a result, with the lower bound of its squared distance.
type candidate struct {
	leafIndex       int
	squaredDistance float64
}

// findNearest reads leaves nearest first, until the next one is further away than the last result.
func (d *Directory) findNearest(ctx context.Context, origin unitVector, searchName string) ([]record, error) {
	candidates := d.index.findCandidates(origin, searchName)
	query := leafQuery{generation: d.index.generation, origin: origin, searchName: searchName, maxSquaredDistance: math.MaxFloat64}
	var nearest []record
	for len(candidates) > 0 {
		var next candidate
		next, candidates = removeNearestCandidate(candidates)
		if next.squaredDistance > query.maxSquaredDistance {
			break
		}
		records, err := d.store.findInLeaf(ctx, d.index.leaves[next.leafIndex], query)
		if err != nil {
			return nil, err
		}
		nearest = append(nearest, records...)
		slices.SortFunc(nearest, func(first, second record) int {
			return cmp.Or(cmp.Compare(first.SquaredDistance, second.SquaredDistance), strings.Compare(first.ID, second.ID))
		})
		if len(nearest) >= maxResultCount {
			nearest = nearest[:maxResultCount]
			query.maxSquaredDistance = nearest[maxResultCount-1].SquaredDistance
		}
	}
	return nearest, nil
}

func (s searchIndex) findCandidates(origin unitVector, searchName string) []candidate {
	gramHashes := hashGrams(searchName)
	candidates := make([]candidate, 0, len(s.leaves))
	for index := range s.leaves {
		if s.leaves[index].names.mayContain(gramHashes) {
			candidates = append(candidates, candidate{index, s.leaves[index].bounds.getSquaredDistance(origin)})
		}
	}
	return candidates
}

// removeNearestCandidate scans linearly, which is cheaper than sorting because a search reads few leaves.
func removeNearestCandidate(candidates []candidate) (candidate, []candidate) {
	nearestIndex, nearest := 0, candidates[0]
	for index, other := range candidates {
		if other.squaredDistance < nearest.squaredDistance {
			nearestIndex, nearest = index, other
		}
	}
	candidates[nearestIndex] = candidates[0]
	return nearest, candidates[1:]
}
