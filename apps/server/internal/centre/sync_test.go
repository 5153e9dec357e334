package centre_test

import (
	"errors"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"mohar/server/dev/fixture"
	"mohar/server/internal/authority"
	"mohar/server/internal/database"
)

var (
	previousCentre = authority.Centre{ID: "previous", Name: "Previous", Lat: 12, Lon: 77, Pin: "560001"}
	currentCentre  = authority.Centre{ID: "current", Name: "Current", Lat: 13, Lon: 78, Pin: "560002"}
	cityQuery      = newPositionQuery(12.97, 77.59, "")
)

func countRows(t *testing.T, db *database.Database) int64 {
	t.Helper()
	var rowCount int64
	require.NoError(t, db.Reader(t.Context()).Table("centres").Count(&rowCount).Error)
	return rowCount
}

func newTwoPageSource(onSecondPage func(page *authority.CentrePage) error) fakeSource {
	return fakeSource{centreCount: pageSize + 1, getCentre: fixture.GetCentre, onPage: func(start int, page *authority.CentrePage) error {
		if start == 0 {
			return nil
		}
		return onSecondPage(page)
	}}
}

func failPage(*authority.CentrePage) error {
	return errors.New("authority is unavailable")
}

func TestSyncStoresEveryPage(t *testing.T) {
	db := openDatabase(t)

	syncDirectory(t, db, &fakeSource{centreCount: 2*pageSize + 1, getCentre: fixture.GetCentre})

	assert.EqualValues(t, 2*pageSize+1, countRows(t, db))
}

func TestSyncDeletesCentresThatAreNoLongerListed(t *testing.T) {
	db, source := openDatabase(t), &fakeSource{centreCount: 500, getCentre: fixture.GetCentre}
	directory := syncDirectory(t, db, source)
	*source = *newListSource(currentCentre)

	require.NoError(t, directory.SyncCentres(t.Context()))

	assert.Equal(t, []string{"current"}, searchIDs(t, directory, cityQuery))
	assert.EqualValues(t, 1, countRows(t, db))
}

func TestCentresSurviveRestartWithoutTheAuthority(t *testing.T) {
	db := openDatabase(t)
	syncDirectory(t, db, newListSource(previousCentre))

	directory := openDirectory(t, db, newListSource())

	assert.Equal(t, []string{"previous"}, searchIDs(t, directory, cityQuery))
}

func TestFailedSyncKeepsThePreviousCentres(t *testing.T) {
	for name, failingSource := range map[string]fakeSource{
		"error on a later page": newTwoPageSource(failPage),
		"repeated cursor":       newTwoPageSource(func(page *authority.CentrePage) error { page.NextCursor = "1000"; return nil }),
		"empty list":            *newListSource(),
	} {
		t.Run(name, func(t *testing.T) {
			db, source := openDatabase(t), newListSource(previousCentre)
			directory := syncDirectory(t, db, source)
			*source = failingSource

			require.Error(t, directory.SyncCentres(t.Context()))

			assert.Equal(t, []string{"previous"}, searchIDs(t, directory, cityQuery))
			assert.Equal(t, []string{"previous"}, searchIDs(t, openDirectory(t, db, source), newPinQuery("560001", "")))
		})
	}
}

func TestRowsOfAFailedSyncDoNotEnterTheNext(t *testing.T) {
	source := newTwoPageSource(failPage)
	directory := openDirectory(t, openDatabase(t), &source)
	require.Error(t, directory.SyncCentres(t.Context()))
	source = *newListSource(currentCentre)

	require.NoError(t, directory.SyncCentres(t.Context()))

	assert.Equal(t, []string{"current"}, searchIDs(t, directory, cityQuery))
}

func TestCentreThatIsListedAtTwoPositionsAppearsOnce(t *testing.T) {
	movedCentre := currentCentre
	movedCentre.Lat = 20

	directory := syncDirectory(t, openDatabase(t), newListSource(currentCentre, movedCentre))

	assert.Equal(t, []string{"current"}, searchIDs(t, directory, cityQuery))
}

func TestSyncDoesNotBlockOtherWritesWhileItWaitsForAPage(t *testing.T) {
	db := openDatabase(t)
	hasWritten := false
	source := newTwoPageSource(func(*authority.CentrePage) error {
		return db.Write(func(*gorm.DB) error {
			hasWritten = true
			return nil
		})
	})

	syncDirectory(t, db, &source)

	assert.True(t, hasWritten)
}

func TestSearchesDuringSyncsSeeACompleteGeneration(t *testing.T) {
	directory := syncDirectory(t, openDatabase(t), &fakeSource{centreCount: 600, getCentre: fixture.GetCentre})
	expected := searchCentres(t, directory, cityQuery)
	var syncs sync.WaitGroup
	for range 4 {
		syncs.Go(func() { assert.NoError(t, directory.SyncCentres(t.Context())) })
	}
	done := make(chan struct{})
	go func() { syncs.Wait(); close(done) }()

	for isSyncing := true; isSyncing; {
		select {
		case <-done:
			isSyncing = false
		default:
			assert.Equal(t, expected, searchCentres(t, directory, cityQuery))
		}
	}
}
