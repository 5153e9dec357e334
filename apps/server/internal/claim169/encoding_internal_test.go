package claim169

import (
	"strings"
	"testing"

	"github.com/boombuler/barcode/qr"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestEncodeBase45MatchesTheExamplesOfRFC9285(t *testing.T) {
	for input, expected := range map[string]string{"AB": "BB8", "Hello!!": "%69 VD92EX0", "base-45": "UJCLQE7W581", "ietf!": "QED8WEX0"} {
		assert.Equal(t, expected, encodeBase45([]byte(input)))
	}
}

func TestMaxPayloadLengthIsTheCapacityOfVersion25(t *testing.T) {
	for length, expectedVersion := range map[int]int{maxPayloadLength: 25, maxPayloadLength + 1: 26} {
		symbol, err := qr.Encode(strings.Repeat("A", length), qr.L, qr.AlphaNumeric)

		require.NoError(t, err)
		assert.Equal(t, 17+4*expectedVersion, symbol.Bounds().Dx())
	}
}
