package app_test

import (
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mohar/server/api"
	"mohar/server/test/servertest"
)

var resident = servertest.Resident

// useEveryStore leaves a row in each table, and returns every personal or secret value that the server handled.
func useEveryStore(server *servertest.Server) []string {
	const addressLine = "77 Jacaranda Avenue"
	holder := server.Register(resident)
	holder.Post("/service/reprint", holder.GetCurrentTOTPCredentials(api.PurposeReprint)).RequireOK()
	refreshed := servertest.Decode[api.ProfileRefresh](holder.Refresh())

	guest := server.NewGuest()
	virtualID := server.GetVirtualID(resident)
	update := guest.GetCredentialsFor(api.PurposeAddressUpdate, resident, virtualID).With("addressLines", []string{addressLine}).With("pinCode", "560011")
	guest.Post("/service/addressUpdate", update.WithWrongCode()).RequireError(api.ErrorCodeInvalidOtp)
	guest.Post("/service/addressUpdate", update.With("pinCode", resident.Mobile)).RequireError(api.ErrorCodeInvalidRequest)
	server.Authority.FailNextCall("/requests/submit")
	guest.Post("/service/addressUpdate", update).RequireError(api.ErrorCodeAuthorityUnavailable)
	guest.Post("/service/addressUpdate", update).RequireOK()
	guest.GetCredentialsFor(api.PurposeDocument, resident, resident.EnrolmentID())
	guest.PostWithCaptcha("/otp", servertest.Body{"purpose": api.PurposeRetrieve, "name": resident.Name, "contact": resident.Email}).RequireOK()
	guest.Get("/centres?lat=12.9716&lon=77.5946")

	return []string{
		resident.IdentityNumber, resident.EnrolmentID(), virtualID, resident.ID(), "Meera", "meera", "Krishnan", resident.Mobile,
		resident.Dob, resident.Address.Locality, addressLine, guest.Address, "12.9716",
		holder.DeviceSecret, holder.TotpSeed, refreshed.TotpSeed, holder.Token,
	}
}

func TestDatabaseHoldsNothingPersonalOrSecret(t *testing.T) {
	server := servertest.Start(t)

	values := append(useEveryStore(server), server.ReadCode(resident.Mobile), server.ReadCode(resident.Email))

	content := server.ReadDatabaseFiles()
	require.Contains(t, content, string(api.PurposeAddressUpdate), "the files must hold the rows")
	for _, value := range values {
		assert.False(t, strings.Contains(content, value), "database holds %q", value) //nolint:testifylint // NotContains would print the file.
	}
}

func TestLogHoldsNothingPersonalOrSecret(t *testing.T) {
	server := servertest.Start(t)

	values := useEveryStore(server)

	log := server.ReadLog()
	require.Contains(t, log, `"route":"POST /service/:type","status":503`)
	for _, value := range values {
		assert.NotContains(t, log, value)
	}
	// A longer number in the log, such as a duration, can contain the six digits by chance.
	assert.NotRegexp(t, `\b(`+server.ReadCode(resident.Mobile)+`|`+server.ReadCode(resident.Email)+`)\b`, log)
}

func TestCleanupDeletesEachRowOnlyOnceItExpires(t *testing.T) {
	server := servertest.Start(t)
	useEveryStore(server)
	listTablesWithRows := func(elapsed time.Duration) []string {
		server.Clock.Advance(elapsed)
		require.NoError(t, server.App.DeleteExpiredRows(t.Context()))
		return slices.DeleteFunc([]string{"consumed_totp_steps", "challenges", "failure_counters", "registrations"}, func(table string) bool {
			return server.QueryInt("SELECT COUNT(*) FROM "+table) == 0
		})
	}

	assert.Equal(t, []string{"consumed_totp_steps", "challenges", "failure_counters", "registrations"}, listTablesWithRows(0))
	assert.Equal(t, []string{"failure_counters", "registrations"}, listTablesWithRows(10*time.Minute))
	assert.Equal(t, []string{"registrations"}, listTablesWithRows(24*time.Hour))
	assert.Empty(t, listTablesWithRows(365*24*time.Hour))
}

func TestCleanupKeepsTheDatabaseFileFromGrowing(t *testing.T) {
	server := servertest.Start(t)
	holder := server.Register(resident)
	fillAndCleanUp := func() (pageCount int) {
		for range 200 {
			holder.StartTOTPChallenge(api.PurposeReprint, resident.IdentityNumber).RequireOK()
		}
		server.Clock.Advance(10 * time.Minute)
		holder.RenewToken()
		require.NoError(t, server.App.DeleteExpiredRows(t.Context()))
		return server.QueryInt("PRAGMA page_count")
	}
	emptyPageCount := server.QueryInt("PRAGMA page_count")
	firstGrowth := fillAndCleanUp() - emptyPageCount

	fillAndCleanUp()
	totalGrowth := fillAndCleanUp() - emptyPageCount

	assert.Less(t, totalGrowth, 2*firstGrowth)
}

func TestJobsSyncTheCentresAtStart(t *testing.T) {
	server := servertest.Start(t)

	server.StartJobs()

	assert.NotEmpty(t, servertest.Decode[api.CentreList](server.NewGuest().Get("/centres?pin=560001")))
}

func TestKeysListsThePublicQRKey(t *testing.T) {
	keySet := servertest.Decode[api.JwkSet](servertest.Start(t).NewGuest().Get("/keys"))

	require.Len(t, keySet.Keys, 1)
	assert.Equal(t, new("Ed25519"), keySet.Keys[0].Crv)
	assert.NotEmpty(t, keySet.Keys[0].X)
	assert.NotEmpty(t, keySet.Keys[0].Kid)
}

func TestHealthReportsAClosedDatabase(t *testing.T) {
	server := servertest.Start(t)
	guest := server.NewGuest()
	guest.Get("/healthz").RequireOK()

	require.NoError(t, server.App.Close())

	guest.Get("/healthz").RequireError(api.ErrorCodeServiceUnavailable)
}
