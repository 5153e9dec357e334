package calendar_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mohar/server/internal/calendar"
)

func TestAgeIsReachedAtMidnightInIndiaOnTheLatestPossibleBirthday(t *testing.T) {
	for dob, expected := range map[string]string{
		"2009-03-14": "2027-03-14T00:00:00+05:30",
		"2008-02-29": "2026-03-01T00:00:00+05:30",
		"2009":       "2027-12-31T00:00:00+05:30",
	} {
		birthDate, err := calendar.ParseBirthDate(dob)
		require.NoError(t, err)
		birthday, err := time.Parse(time.RFC3339, expected)
		require.NoError(t, err)

		assert.False(t, birthDate.HasReachedAge(18, birthday.Add(-time.Second)), dob)
		assert.True(t, birthDate.HasReachedAge(18, birthday), dob)
	}
}

func TestFormatAddsNoDayToYearOnlyDate(t *testing.T) {
	for dob, expected := range map[string]string{"1980-01-01": "1 January 1980", "1952": "1952"} {
		birthDate, err := calendar.ParseBirthDate(dob)

		require.NoError(t, err)
		assert.Equal(t, expected, birthDate.Format("2 January 2006"))
	}
}

func TestParseBirthDateRejectsInvalidDateWithoutQuotingIt(t *testing.T) {
	_, err := calendar.ParseBirthDate("1991-02-30")

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "1991")
}

func FuzzParseBirthDate(f *testing.F) {
	for _, seed := range []string{"1991-03-14", "1952", "2000-02-29", "1900-02-29", "0000", "14-03-1991", "1991-03-14T00:00:00Z", "+952", ""} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, dob string) {
		if birthDate, err := calendar.ParseBirthDate(dob); err == nil {
			assert.Equal(t, dob, birthDate.Format(time.DateOnly))
		}
	})
}
