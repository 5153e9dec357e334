package centre

import "strings"

const (
	filterHashBitCount = 12
	filterWordCount    = 1 << filterHashBitCount / 64
	maxGramLength      = 4
	// fibonacciMultiplier is 2^32 divided by the golden ratio, for multiplicative hashing.
	fibonacciMultiplier = 2654435769
)

func normalizeName(name string) string {
	return strings.ToLower(strings.Join(strings.Fields(name), " "))
}

// nameFilter is a Bloom filter over the substrings of up to maxGramLength bytes of some names.
type nameFilter [filterWordCount]uint64

func (f *nameFilter) addName(searchName string) {
	for _, bit := range hashGrams(searchName) {
		f[bit/64] |= 1 << (bit % 64)
	}
}

// mayContain is false only if no added name contains the text that gramHashes came from.
func (f *nameFilter) mayContain(gramHashes []uint32) bool {
	for _, bit := range gramHashes {
		if f[bit/64]&(1<<(bit%64)) == 0 {
			return false
		}
	}
	return true
}

func hashGrams(text string) []uint32 {
	hashes := make([]uint32, 0, len(text)*maxGramLength)
	for start := range len(text) {
		var gram uint32
		for end := start; end < min(start+maxGramLength, len(text)); end++ {
			gram = gram<<8 | uint32(text[end])
			hashes = append(hashes, gram*fibonacciMultiplier>>(32-filterHashBitCount))
		}
	}
	return hashes
}
