package centre_test

import (
	"cmp"
	"encoding/json"
	"fmt"
	"math"
	"math/rand/v2"
	"slices"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mohar/server/api"
	"mohar/server/dev/fixture"
	"mohar/server/internal/apierror"
	"mohar/server/internal/authority"
)

var nameFilters = []string{"", "a", "SERVICE", "post office", "guwahati", "point 12", "nagar", "no such centre"}

func listCentres(centreCount int, name string) []authority.Centre {
	var centres []authority.Centre
	for index := range centreCount {
		if candidate := fixture.GetCentre(index); strings.Contains(strings.ToLower(candidate.Name), strings.ToLower(name)) {
			centres = append(centres, candidate)
		}
	}
	return centres
}

func listFirstIDs(centres []authority.Centre) (ids []string) {
	for _, listed := range centres[:min(50, len(centres))] {
		ids = append(ids, listed.ID)
	}
	return ids
}

func getHaversine(lat, lon float64, target authority.Centre) float64 {
	const radians = math.Pi / 180
	latSine, lonSine := math.Sin((target.Lat-lat)*radians/2), math.Sin((target.Lon-lon)*radians/2)
	return latSine*latSine + math.Cos(lat*radians)*math.Cos(target.Lat*radians)*lonSine*lonSine
}

func TestSearchByPositionEqualsBruteForce(t *testing.T) {
	const centreCount = 4000
	directory := syncDirectory(t, openDatabase(t), &fakeSource{centreCount: centreCount, getCentre: fixture.GetCentre})
	origins := [][2]float64{{12.97, 77.59}, {27.5, 70.2}, {51.5, -0.12}, {-20, -102}, {89.9, 0}, {0, 180}, {0, -180}}
	random := rand.New(rand.NewPCG(1, 1))
	for range 15 {
		origins = append(origins, [2]float64{8 + 28*random.Float64(), 68 + 29*random.Float64()})
	}

	for _, name := range nameFilters {
		centres := listCentres(centreCount, name)
		for _, origin := range origins {
			slices.SortFunc(centres, func(first, second authority.Centre) int {
				return cmp.Or(
					cmp.Compare(getHaversine(origin[0], origin[1], first), getHaversine(origin[0], origin[1], second)),
					cmp.Compare(first.ID, second.ID))
			})

			require.Equal(t, listFirstIDs(centres), searchIDs(t, directory, newPositionQuery(origin[0], origin[1], name)), "%q at %v", name, origin)
		}
	}
}

func TestSearchByPinCodeEqualsBruteForce(t *testing.T) {
	const centreCount = 4000
	directory := syncDirectory(t, openDatabase(t), &fakeSource{centreCount: centreCount, getCentre: fixture.GetCentre})

	for _, name := range nameFilters {
		for _, pinCode := range []string{"560038", "560999", "110001", "100000", "799999", "999999"} {
			getPrefixLength := func(other authority.Centre) int {
				return slices.IndexFunc([]int{0, 1, 2, 3, 4, 5, 6}, func(index int) bool { return index == 6 || other.Pin[index] != pinCode[index] })
			}
			getDifference := func(other authority.Centre) float64 {
				origin, _ := strconv.Atoi(pinCode)
				target, _ := strconv.Atoi(other.Pin)
				return math.Abs(float64(target - origin))
			}
			centres := slices.DeleteFunc(listCentres(centreCount, name), func(other authority.Centre) bool { return getPrefixLength(other) == 0 })
			slices.SortFunc(centres, func(first, second authority.Centre) int {
				return cmp.Or(
					cmp.Compare(getPrefixLength(second), getPrefixLength(first)),
					cmp.Compare(getDifference(first), getDifference(second)),
					cmp.Compare(strings.ToLower(first.Name), strings.ToLower(second.Name)),
					cmp.Compare(first.ID, second.ID))
			})

			require.Equal(t, listFirstIDs(centres), searchIDs(t, directory, newPinQuery(pinCode, name)), "%q at %s", name, pinCode)
		}
	}
}

func TestSearchByPinCodePrefersSharedPrefixToNumericDistance(t *testing.T) {
	var centres []authority.Centre
	for _, pinCode := range []string{"110001", "560099", "560100", "560101", "560109", "560190", "570001"} {
		centres = append(centres, authority.Centre{ID: pinCode, Name: "Centre", Pin: pinCode})
	}
	directory := syncDirectory(t, openDatabase(t), newListSource(centres...))

	ids := searchIDs(t, directory, newPinQuery("560101", ""))

	assert.Equal(t, []string{"560101", "560100", "560109", "560190", "560099", "570001"}, ids)
}

func TestManyCentresAtOnePositionAppearOnceEach(t *testing.T) {
	directory := syncDirectory(t, openDatabase(t), &fakeSource{centreCount: 400, getCentre: func(index int) authority.Centre {
		return authority.Centre{ID: fmt.Sprintf("C%03d", index), Name: "Centre", Lat: 12, Lon: 77, Pin: "560001"}
	}})

	ids := searchIDs(t, directory, newPositionQuery(13, 77, ""))

	assert.Len(t, slices.Compact(ids), 50)
}

func TestNameFilterIsLiteralTextThatIgnoresCaseAndExtraSpaces(t *testing.T) {
	directory := syncDirectory(t, openDatabase(t), newListSource(
		authority.Centre{ID: "office", Name: "Head  Post Office", Pin: "560001"},
		authority.Centre{ID: "kiosk", Name: "100% 'Digital' Kiosk", Pin: "560001"},
	))

	for name, expected := range map[string][]string{" HEAD   post ": {"office"}, "%": {"kiosk"}, "'": {"kiosk"}, "_": nil, "? @pin": nil} {
		assert.Equal(t, expected, searchIDs(t, directory, newPositionQuery(0, 0, name)), name)
		assert.Equal(t, expected, searchIDs(t, directory, newPinQuery("560001", name)), name)
	}
}

func TestResponseHasTheDocumentedJSON(t *testing.T) {
	directory := syncDirectory(t, openDatabase(t), newListSource(
		fixture.GetCentre(0), authority.Centre{ID: "C2", Name: "Closed", Lat: 13, Lon: 77, Pin: "560002"}))

	for name, expected := range map[string]string{
		"central": `[{"id":"C101","name":"Central Enrolment Centre","lat":12.9716,"lon":77.5946,"pin":"560001","services":["enrol","update"]}]`,
		"closed":  `[{"id":"C2","name":"Closed","lat":13,"lon":77,"pin":"560002","services":[]}]`,
		"absent":  `[]`,
	} {
		body, err := json.Marshal(searchCentres(t, directory, newPositionQuery(13, 77, name)))

		require.NoError(t, err)
		assert.JSONEq(t, expected, string(body))
	}
}

func TestSearchNeedsBothCoordinatesOrAPinCode(t *testing.T) {
	directory := syncDirectory(t, openDatabase(t), newListSource(fixture.GetCentre(0)))

	for _, query := range []api.SearchCentresParams{{}, {Lat: new(12.0)}, {Lon: new(77.0)}, {Name: new("post")}, newPositionQuery(math.NaN(), 77, "")} {
		_, err := directory.SearchCentres(t.Context(), api.SearchCentresRequestObject{Params: query})

		assert.True(t, apierror.HasCode(err, api.ErrorCodeInvalidRequest), "%+v", query)
	}
}

func TestSearchBeforeTheFirstSyncIsUnavailable(t *testing.T) {
	directory := openDirectory(t, openDatabase(t), newListSource())

	_, err := directory.SearchCentres(t.Context(), api.SearchCentresRequestObject{Params: newPinQuery("560001", "")})

	assert.True(t, apierror.HasCode(err, api.ErrorCodeServiceUnavailable))
}
