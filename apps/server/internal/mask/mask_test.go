package mask_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"mohar/server/internal/mask"
)

func TestHideDigitsKeepsTheLastFour(t *testing.T) {
	for number, expected := range map[string]string{"999901184821": "XXXXXXXX4821", "9876543210": "XXXXXX3210", "": ""} {
		assert.Equal(t, expected, mask.HideDigits(number))
	}
}
