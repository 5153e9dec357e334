package centre

import (
	"context"
	"errors"
)

// leafSize balances the rows that a search reads against the memory of the index, about 10 bytes a centre.
const leafSize = 128

// keyRange is an inclusive range of Hilbert keys or PIN codes.
type keyRange struct{ first, last int64 }

// leaf summarises the centres in a key range.
type leaf struct {
	keys        keyRange
	centreCount int
	names       *nameFilter
}

// searchIndex covers one generation, and is immutable.
type searchIndex struct {
	generation int64
	// positionLeaves are in Hilbert key order, and bounds holds the box of each.
	positionLeaves []leaf
	bounds         []boundingBox
	pinLeaves      []leaf
}

func buildIndex(ctx context.Context, centres store, generation int64) (searchIndex, error) {
	index := searchIndex{generation: generation}
	positionErr := centres.scanPositions(ctx, generation, func(key int64, position unitVector, searchName string) {
		index.positionLeaves = appendEntry(index.positionLeaves, key, searchName)
		if len(index.bounds) < len(index.positionLeaves) {
			index.bounds = append(index.bounds, boundingBox{position, position})
		}
		index.bounds[len(index.bounds)-1].addPoint(position)
	})
	pinErr := centres.scanPinCodes(ctx, generation, func(pinCode int64, searchName string) {
		index.pinLeaves = appendEntry(index.pinLeaves, pinCode, searchName)
	})
	return index, errors.Join(positionErr, pinErr)
}

// appendEntry adds a centre to the last leaf or to a new one. Keys must arrive in ascending order.
func appendEntry(leaves []leaf, key int64, searchName string) []leaf {
	// Equal keys stay in one leaf, so that key ranges never overlap.
	if last := len(leaves) - 1; last < 0 || leaves[last].centreCount >= leafSize && key != leaves[last].keys.last {
		leaves = append(leaves, leaf{keys: keyRange{first: key}, names: new(nameFilter)})
	}
	lastLeaf := &leaves[len(leaves)-1]
	lastLeaf.keys.last = key
	lastLeaf.centreCount++
	lastLeaf.names.addName(searchName)
	return leaves
}
