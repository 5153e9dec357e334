package centre

import "context"

// leafSize balances the rows that a search reads against the memory of the index, about 5 bytes a centre.
const leafSize = 128

// leaf summarises the centres whose Hilbert keys are from firstKey to lastKey.
type leaf struct {
	firstKey, lastKey int64
	bounds            boundingBox
	names             *nameFilter
}

// searchIndex covers one generation, and is immutable.
type searchIndex struct {
	generation int64
	leaves     []leaf
}

func buildIndex(ctx context.Context, centres store, generation int64) (searchIndex, error) {
	var leaves []leaf
	entryCount := 0
	err := centres.scanEntries(ctx, generation, func(key int64, position unitVector, searchName string) {
		// Equal keys stay in one leaf, so that key ranges never overlap.
		if len(leaves) == 0 || entryCount >= leafSize && key != leaves[len(leaves)-1].lastKey {
			leaves = append(leaves, leaf{firstKey: key, bounds: boundingBox{position, position}, names: new(nameFilter)})
			entryCount = 0
		}
		lastLeaf := &leaves[len(leaves)-1]
		lastLeaf.lastKey = key
		lastLeaf.bounds.addPoint(position)
		lastLeaf.names.addName(searchName)
		entryCount++
	})
	return searchIndex{generation: generation, leaves: leaves}, err
}
