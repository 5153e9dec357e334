package resident

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func FuzzAcceptIdentifier(f *testing.F) {
	for _, seed := range []string{"999901184821", "999901184822", "9999 0118 4821", "999901184821\n", "९९९९", "9000000000000005", strings.Repeat("1", 28), ""} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, identifier string) {
		for kinds, lengths := range map[IdentifierKinds][]int{NumberOnly: {12}, NumberOrVirtualID: {12, 16}, AnyIdentifier: {12, 16, 28}} {
			if kinds.accepts(identifier) {
				assert.Contains(t, lengths, len(identifier))
				assert.Empty(t, strings.Trim(identifier, "0123456789"))
			}
		}
	})
}
