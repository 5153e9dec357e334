package authority

import (
	"slices"
	"strings"
)

// FormatLine returns the address as one line, such as
// "12, 4th Cross, Indiranagar, Bengaluru, Karnataka 560038". It omits empty fields, and a post
// office, sub-district or district that has the name of an earlier field.
func (a Address) FormatLine() string {
	parts := []string{a.CareOf, a.House, a.Street, a.Landmark, a.Locality, a.Town}
	for _, area := range []string{a.PostOffice, a.SubDistrict, a.District} {
		if !slices.Contains(parts, area) {
			parts = append(parts, area)
		}
	}
	parts = append(parts, strings.TrimSpace(a.State+" "+a.PinCode))
	return strings.Join(slices.DeleteFunc(parts, func(part string) bool { return part == "" }), ", ")
}
