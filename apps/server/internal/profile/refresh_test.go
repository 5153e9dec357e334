package profile_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mohar/server/api"
	"mohar/server/test/servertest"
)

func orderReprintByTOTP(server *servertest.Server, client *servertest.Client, seed string) servertest.Response {
	server.Clock.Advance(30 * time.Second)
	return client.Post("/service/reprint", client.GetTOTPCredentials(api.PurposeReprint, resident, server.GenerateTOTP(seed, 0)))
}

func TestRefreshShowsACompletedAddressUpdate(t *testing.T) {
	server := servertest.Start(t)
	holder := server.Register(resident)
	update := holder.GetCredentials(api.PurposeAddressUpdate, resident).
		With("addressLines", []string{"7 Lake Road", "Jayanagar", "Bengaluru"}).With("pinCode", "560011")
	holder.Post("/service/addressUpdate", update).RequireOK()
	server.Clock.Advance(time.Minute)

	refreshed := servertest.Decode[api.ProfileRefresh](holder.Refresh())

	assert.Regexp(t, "^7 Lake Road, .* 560011$", refreshed.Profile.Address)
	assert.NotEqual(t, holder.QrCodes.Full, refreshed.QrCodes.Full)
}

func TestUsingTheNewSeedRetiresTheOldOne(t *testing.T) {
	server := servertest.Start(t)
	holder := server.Register(resident)
	refreshed := servertest.Decode[api.ProfileRefresh](holder.Refresh())
	require.Equal(t, 2, refreshed.SeedVersion)

	orderReprintByTOTP(server, holder.Client, refreshed.TotpSeed).RequireOK()

	orderReprintByTOTP(server, holder.Client, holder.TotpSeed).RequireError(api.ErrorCodeInvalidOtp)
}

func TestLostRefreshResponsesKeepThePhonesSeedValid(t *testing.T) {
	server := servertest.Start(t)
	holder := server.Register(resident)

	for range 3 {
		holder.Refresh().RequireOK()

		orderReprintByTOTP(server, holder.Client, holder.TotpSeed).RequireOK()
	}
}

func TestRepeatedRefreshRetiresTheSeedOfTheLostResponse(t *testing.T) {
	server := servertest.Start(t)
	holder := server.Register(resident)
	lost := servertest.Decode[api.ProfileRefresh](holder.Refresh())

	received := servertest.Decode[api.ProfileRefresh](holder.Refresh())

	orderReprintByTOTP(server, holder.Client, lost.TotpSeed).RequireError(api.ErrorCodeInvalidOtp)
	orderReprintByTOTP(server, holder.Client, received.TotpSeed).RequireOK()
}

func TestOldSeedNeedsTheToken(t *testing.T) {
	server := servertest.Start(t)
	holder := server.Register(resident)

	holder.Refresh().RequireOK()

	orderReprintByTOTP(server, server.NewGuest(), holder.TotpSeed).RequireError(api.ErrorCodeInvalidOtp)
}

func TestRefreshCannotReviveARetiredSeed(t *testing.T) {
	server := servertest.Start(t)
	holder := server.Register(resident)
	refreshed := servertest.Decode[api.ProfileRefresh](holder.Refresh())
	orderReprintByTOTP(server, holder.Client, refreshed.TotpSeed).RequireOK()

	holder.Refresh().RequireOK()

	orderReprintByTOTP(server, holder.Client, holder.TotpSeed).RequireError(api.ErrorCodeInvalidOtp)
}

func TestTokenWithoutTheDeviceSecretGetsNoSeed(t *testing.T) {
	server := servertest.Start(t)
	holder := server.Register(resident)
	holder.DeviceSecret = "wrong"

	holder.Refresh().RequireError(api.ErrorCodeInvalidToken)

	assert.Equal(t, 1, server.QueryInt("SELECT seed_version FROM registrations"))
}
