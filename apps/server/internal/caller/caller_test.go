package caller_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"mohar/server/internal/caller"
)

func TestAddressIsTheUnitThatOneSubscriberControls(t *testing.T) {
	expectedAddressByIP := map[string]string{
		"198.51.100.7":         "198.51.100.7",
		"::ffff:198.51.100.7":  "198.51.100.7",
		"2001:db8:1:2:3:4:5:6": "2001:db8:1:2::/64",
	}
	for clientIP, expectedAddress := range expectedAddressByIP {
		assert.Equal(t, expectedAddress, caller.FromContext(caller.NewContext(t.Context(), clientIP, "")).Address)
	}
}
