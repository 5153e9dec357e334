package centre

import (
	"strings"

	"mohar/server/api"
	"mohar/server/internal/authority"
)

const serviceSeparator = ","

// record is a row of the centres table.
type record struct {
	Generation int64
	HilbertKey int64
	ID         string
	SearchName string
	X, Y, Z    float64
	Name       string
	Lat, Lon   float64
	Pin        string
	Services   string
	// Distance orders the results of a search, and is not stored.
	Distance float64 `gorm:"->"`
}

// TableName implements GORM's Tabler.
func (record) TableName() string {
	return "centres"
}

func newRecord(generation int64, centre authority.Centre) record {
	position := newUnitVector(centre.Lat, centre.Lon)
	services := make([]string, len(centre.Services))
	for index, service := range centre.Services {
		services[index] = string(service)
	}
	return record{
		Generation: generation,
		HilbertKey: getHilbertKey(centre.Lat, centre.Lon),
		ID:         centre.ID,
		SearchName: normalizeName(centre.Name),
		X:          position[0],
		Y:          position[1],
		Z:          position[2],
		Name:       centre.Name,
		Lat:        centre.Lat,
		Lon:        centre.Lon,
		Pin:        centre.Pin,
		Services:   strings.Join(services, serviceSeparator),
	}
}

func (r record) toCentre() api.Centre {
	services := []api.CentreService{}
	for service := range strings.SplitSeq(r.Services, serviceSeparator) {
		if service != "" {
			services = append(services, api.CentreService(service))
		}
	}
	return api.Centre{ID: r.ID, Name: r.Name, Lat: r.Lat, Lon: r.Lon, Pin: r.Pin, Services: services}
}
