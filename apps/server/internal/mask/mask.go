// Package mask hides all but the last digits of identity and mobile numbers.
package mask

import "strings"

const visibleDigitCount = 4

// HideDigits replaces all but the last four digits of number with X, as in XXXXXXXX4821.
func HideDigits(number string) string {
	hiddenCount := max(0, len(number)-visibleDigitCount)
	return strings.Repeat("X", hiddenCount) + number[hiddenCount:]
}
