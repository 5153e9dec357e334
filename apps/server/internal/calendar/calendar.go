// Package calendar interprets the dates of resident records, which are civil dates in India.
package calendar

import (
	"fmt"
	"time"
)

// YearLayout is the time layout of a year-only birth date.
const YearLayout = "2006"

// India is Indian Standard Time, which has no daylight saving.
var India = time.FixedZone("IST", int((5*time.Hour + 30*time.Minute).Seconds()))

// BirthDate is a full date, or a year where the date is unknown.
type BirthDate struct {
	IsYearOnly bool
	// latestDate is the last day on which the resident can have been born.
	latestDate time.Time
}

// ParseBirthDate parses YYYY-MM-DD or YYYY. Its error omits dob, which is personal data.
func ParseBirthDate(dob string) (BirthDate, error) {
	if date, err := time.ParseInLocation(time.DateOnly, dob, India); err == nil {
		return BirthDate{latestDate: date}, nil
	}
	if yearStart, err := time.ParseInLocation(YearLayout, dob, India); err == nil {
		return BirthDate{IsYearOnly: true, latestDate: yearStart.AddDate(1, 0, -1)}, nil
	}
	return BirthDate{}, fmt.Errorf("dob of %d bytes is neither YYYY-MM-DD nor YYYY", len(dob))
}

// Year returns the year of birth.
func (b BirthDate) Year() int {
	return b.latestDate.Year()
}

// Format formats a full date with layout, and a year-only date as YYYY.
func (b BirthDate) Format(layout string) string {
	if b.IsYearOnly {
		layout = YearLayout
	}
	return b.latestDate.Format(layout)
}

// HasReachedAge reports whether the resident is certainly at least age years old at currentTime.
func (b BirthDate) HasReachedAge(age int, currentTime time.Time) bool {
	return !currentTime.Before(b.latestDate.AddDate(age, 0, 0))
}
