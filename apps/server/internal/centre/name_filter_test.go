package centre

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func FuzzNameFilterKeepsEverySubstring(f *testing.F) {
	f.Add("Central ", "Enrolment", " Centre")
	f.Add("", "", "")
	f.Add("\xff", "மை\x00", "யம்")
	f.Fuzz(func(t *testing.T, prefix, substring, suffix string) {
		var filter nameFilter

		filter.addName(prefix + substring + suffix)

		assert.True(t, filter.mayContain(hashGrams(substring)))
	})
}
