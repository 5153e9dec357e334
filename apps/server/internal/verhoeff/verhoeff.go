// Package verhoeff computes the check digit of identity numbers and virtual IDs.
package verhoeff

// The multiplication table of the dihedral group D5, and Verhoeff's permutation and inverse tables.
var (
	products = [10][10]byte{
		{0, 1, 2, 3, 4, 5, 6, 7, 8, 9},
		{1, 2, 3, 4, 0, 6, 7, 8, 9, 5},
		{2, 3, 4, 0, 1, 7, 8, 9, 5, 6},
		{3, 4, 0, 1, 2, 8, 9, 5, 6, 7},
		{4, 0, 1, 2, 3, 9, 5, 6, 7, 8},
		{5, 9, 8, 7, 6, 0, 4, 3, 2, 1},
		{6, 5, 9, 8, 7, 1, 0, 4, 3, 2},
		{7, 6, 5, 9, 8, 2, 1, 0, 4, 3},
		{8, 7, 6, 5, 9, 3, 2, 1, 0, 4},
		{9, 8, 7, 6, 5, 4, 3, 2, 1, 0},
	}
	permutations = [8][10]byte{
		{0, 1, 2, 3, 4, 5, 6, 7, 8, 9},
		{1, 5, 7, 6, 2, 8, 3, 0, 9, 4},
		{5, 8, 0, 3, 7, 9, 6, 1, 4, 2},
		{8, 9, 1, 6, 0, 4, 3, 5, 2, 7},
		{9, 4, 5, 3, 1, 2, 6, 8, 7, 0},
		{4, 2, 8, 6, 5, 7, 3, 9, 0, 1},
		{2, 7, 9, 3, 8, 0, 6, 4, 1, 5},
		{7, 0, 4, 6, 9, 1, 3, 2, 5, 8},
	}
	inverses = [10]byte{0, 4, 3, 2, 1, 5, 6, 7, 8, 9}
)

// AppendCheckDigit returns digits followed by its check digit. digits must hold ASCII digits only.
func AppendCheckDigit(digits string) string {
	var checksum byte
	for position := 1; position <= len(digits); position++ {
		digit := digits[len(digits)-position] - '0'
		checksum = products[checksum][permutations[position%len(permutations)][digit]]
	}
	return digits + string('0'+inverses[checksum])
}

// IsValid reports whether number ends with its check digit. number must hold ASCII digits only.
func IsValid(number string) bool {
	return number != "" && AppendCheckDigit(number[:len(number)-1]) == number
}
