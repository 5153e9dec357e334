package simulator

import (
	"cmp"
	"strconv"

	"mohar/server/dev/fixture"
	"mohar/server/internal/authority"
)

const centrePageSize = 2000

// listCentres uses the index of a page's first centre as its cursor.
func (s *Simulator) listCentres(query authority.CentreQuery) (authority.CentrePage, error) {
	centreCount := fixture.CountNamedCentres() + s.config.CentreCount
	startIndex, err := strconv.Atoi(cmp.Or(query.Cursor, "0"))
	if err != nil || startIndex < 0 || startIndex > centreCount {
		return authority.CentrePage{}, errInvalidRequest
	}
	page := authority.CentrePage{Centres: make([]authority.Centre, min(centrePageSize, centreCount-startIndex))}
	for offset := range page.Centres {
		page.Centres[offset] = fixture.GetCentre(startIndex + offset)
	}
	if endIndex := startIndex + len(page.Centres); endIndex < centreCount {
		page.NextCursor = strconv.Itoa(endIndex)
	}
	return page, nil
}
