package verhoeff_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"mohar/server/internal/verhoeff"
)

func TestCheckDigitMatchesKnownValues(t *testing.T) {
	assert.Equal(t, "2363", verhoeff.AppendCheckDigit("236"))
	assert.Equal(t, "123451", verhoeff.AppendCheckDigit("12345"))
	assert.Equal(t, "1234567890120", verhoeff.AppendCheckDigit("123456789012"))
}

func TestEverySingleDigitErrorIsDetected(t *testing.T) {
	const number = "999901184821"
	for index := range len(number) {
		for _, digit := range "0123456789" {
			changed := number[:index] + string(digit) + number[index+1:]

			assert.Equal(t, changed == number, verhoeff.IsValid(changed), changed)
		}
	}
}
