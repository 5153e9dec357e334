package centre_test

import (
	"context"
	"path/filepath"
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"

	"mohar/server/api"
	"mohar/server/internal/authority"
	"mohar/server/internal/centre"
	"mohar/server/internal/database"
)

const pageSize = 1000

// fakeSource pages through centreCount centres. onPage, if set, can change or fail each page.
type fakeSource struct {
	centreCount int
	getCentre   func(index int) authority.Centre
	onPage      func(start int, page *authority.CentrePage) error
}

func newListSource(centres ...authority.Centre) *fakeSource {
	return &fakeSource{centreCount: len(centres), getCentre: func(index int) authority.Centre { return centres[index] }}
}

func (s *fakeSource) ListCentres(_ context.Context, cursor string) (authority.CentrePage, error) {
	start, _ := strconv.Atoi(cursor)
	var page authority.CentrePage
	for index := start; index < min(start+pageSize, s.centreCount); index++ {
		page.Centres = append(page.Centres, s.getCentre(index))
	}
	if start+pageSize < s.centreCount {
		page.NextCursor = strconv.Itoa(start + pageSize)
	}
	var err error
	if s.onPage != nil {
		err = s.onPage(start, &page)
	}
	return page, err
}

func openDatabase(tb testing.TB) *database.Database {
	tb.Helper()
	db, err := database.Open(tb.Context(), filepath.Join(tb.TempDir(), "centres.db"))
	require.NoError(tb, err)
	tb.Cleanup(func() { require.NoError(tb, db.Close()) })
	return db
}

func openDirectory(tb testing.TB, db *database.Database, source centre.Source) *centre.Directory {
	tb.Helper()
	directory, err := centre.OpenDirectory(tb.Context(), db, source)
	require.NoError(tb, err)
	return directory
}

func syncDirectory(tb testing.TB, db *database.Database, source centre.Source) *centre.Directory {
	tb.Helper()
	directory := openDirectory(tb, db, source)
	require.NoError(tb, directory.SyncCentres(tb.Context()))
	return directory
}

func newPositionQuery(lat, lon float64, name string) api.SearchCentresParams {
	return api.SearchCentresParams{Lat: &lat, Lon: &lon, Name: &name}
}

func newPinQuery(pinCode, name string) api.SearchCentresParams {
	return api.SearchCentresParams{Pin: &pinCode, Name: &name}
}

func searchCentres(tb testing.TB, directory *centre.Directory, query api.SearchCentresParams) []api.Centre {
	tb.Helper()
	response, err := directory.SearchCentres(tb.Context(), api.SearchCentresRequestObject{Params: query})
	require.NoError(tb, err)
	centres, isList := response.(api.SearchCentres200JSONResponse)
	require.True(tb, isList)
	return centres
}

func searchIDs(tb testing.TB, directory *centre.Directory, query api.SearchCentresParams) []string {
	tb.Helper()
	var ids []string
	for _, result := range searchCentres(tb, directory, query) {
		ids = append(ids, result.ID)
	}
	return ids
}
