package otp_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"mohar/server/api"
	"mohar/server/internal/config"
	"mohar/server/test/servertest"
)

const blockDuration = 30 * time.Minute

// blockClient sends three wrong codes.
func blockClient(client *servertest.Client, credentials servertest.Body) {
	client.Post(reprintPath, credentials.WithWrongCode()).RequireError(api.ErrorCodeInvalidOtp)
	client.Post(reprintPath, credentials.WithWrongCode()).RequireError(api.ErrorCodeInvalidOtp)
	client.Post(reprintPath, credentials.WithWrongCode()).RequireError(api.ErrorCodeOtpBlocked)
}

// exhaustGuestCap sends 15 wrong codes from five addresses.
func exhaustGuestCap(server *servertest.Server) {
	credentials := server.NewGuest().GetCredentials(api.PurposeReprint, resident)
	for range 5 {
		blockClient(server.NewGuest(), credentials)
	}
}

func TestThirdWrongCodeBlocksEvenTheCorrectCode(t *testing.T) {
	server := servertest.Start(t)
	guest := server.NewGuest()
	credentials := guest.GetCredentials(api.PurposeReprint, resident)

	blockClient(guest, credentials)

	guest.Post(reprintPath, credentials).RequireRetryAfter(api.ErrorCodeOtpBlocked, blockDuration)
	assert.Zero(t, server.Authority.CountRequests())
}

func TestBlockEndsAfter30Minutes(t *testing.T) {
	server := servertest.Start(t)
	guest := server.NewGuest()
	blockClient(guest, guest.GetCredentials(api.PurposeReprint, resident))

	server.Clock.Advance(blockDuration - time.Second)
	guest.StartChallenge(api.PurposeEkyc, resident.IdentityNumber).RequireRetryAfter(api.ErrorCodeOtpBlocked, time.Second)
	server.Clock.Advance(time.Second)

	credentials := guest.GetCredentials(api.PurposeReprint, resident)
	guest.Post(reprintPath, credentials.WithWrongCode()).RequireError(api.ErrorCodeInvalidOtp)
	guest.Post(reprintPath, credentials).RequireOK()
}

func TestBlockSurvivesARestart(t *testing.T) {
	server := servertest.Start(t)
	guest := server.NewGuest()
	credentials := guest.GetCredentials(api.PurposeReprint, resident)
	blockClient(guest, credentials)

	server.Restart()

	guest.Post(reprintPath, credentials).RequireError(api.ErrorCodeOtpBlocked)
}

func TestFiftyParallelWrongCodesGetThreeComparisons(t *testing.T) {
	server := servertest.Start(t)
	guest := server.NewGuest()
	wrongCredentials := guest.GetCredentials(api.PurposeReprint, resident).WithWrongCode()

	responses := guest.PostInParallel(reprintPath, slices.Repeat([]servertest.Body{wrongCredentials}, 50))

	assert.Equal(t, map[api.ErrorCode]int{api.ErrorCodeInvalidOtp: 2, api.ErrorCodeOtpBlocked: 48}, servertest.CountErrorCodes(responses))
	assert.Equal(t, 3, server.QueryInt("SELECT MAX(failure_count) FROM failure_counters"), "each comparison is counted")
}

func TestStrangerCannotBlockAnotherAddress(t *testing.T) {
	server := servertest.Start(t)
	guest := server.NewGuest()
	credentials := guest.GetCredentials(api.PurposeReprint, resident)

	blockClient(server.NewGuest(), credentials)

	guest.Post(reprintPath, credentials).RequireOK()
}

func TestBlockDoesNotAffectAnotherResidentAtTheSameAddress(t *testing.T) {
	server := servertest.Start(t)
	guest := server.NewGuest()

	blockClient(guest, guest.GetCredentials(api.PurposeReprint, resident))

	guest.Post(reprintPath, guest.GetCredentials(api.PurposeReprint, servertest.OtherResident)).RequireOK()
}

func TestResendAndNewChallengeKeepTheCount(t *testing.T) {
	server := servertest.Start(t)
	guest := server.NewGuest()
	credentials := guest.GetCredentials(api.PurposeReprint, resident)
	guest.Post(reprintPath, credentials.WithWrongCode()).RequireError(api.ErrorCodeInvalidOtp)
	server.Clock.Advance(servertest.SendCooldown)
	guest.Post(getResendPath(credentials), credentials).RequireOK()
	guest.Post(reprintPath, credentials.WithWrongCode()).RequireError(api.ErrorCodeInvalidOtp)

	response := guest.Post("/service/addressLetter", guest.GetCredentials(api.PurposeAddressLetter, resident).WithWrongCode())

	response.RequireRetryAfter(api.ErrorCodeOtpBlocked, blockDuration)
}

func TestGuessesSpreadOverIdentifiersShareOneCount(t *testing.T) {
	server := servertest.Start(t)
	guest := server.NewGuest()
	wrongCredentials := guest.GetCredentials(api.PurposeReprint, resident).WithWrongCode()

	guest.Post(reprintPath, wrongCredentials).RequireError(api.ErrorCodeInvalidOtp)
	guest.Post(reprintPath, wrongCredentials.With("residentIdentifier", server.GetVirtualID(resident))).RequireError(api.ErrorCodeInvalidOtp)
	guest.Post(reprintPath, wrongCredentials.With("residentIdentifier", resident.EnrolmentID())).RequireError(api.ErrorCodeOtpBlocked)
}

func TestCorrectThirdCodeIsNotAFailure(t *testing.T) {
	server := servertest.Start(t)
	guest := server.NewGuest()
	credentials := guest.GetCredentials(api.PurposeReprint, resident)
	guest.Post(reprintPath, credentials.WithWrongCode()).RequireError(api.ErrorCodeInvalidOtp)
	guest.Post(reprintPath, credentials.WithWrongCode()).RequireError(api.ErrorCodeInvalidOtp)

	guest.Post(reprintPath, credentials).RequireOK()

	assert.Equal(t, 2, server.QueryInt("SELECT SUM(failure_count) FROM failure_counters"), "only the daily count remains")
}

func TestGuessesAtAConsumedChallengeAreCounted(t *testing.T) {
	server := servertest.Start(t)
	guest := server.NewGuest()
	credentials := guest.GetCredentials(api.PurposeReprint, resident)
	guest.Post(reprintPath, credentials).RequireOK()

	blockClient(guest, credentials)

	guest.Post(reprintPath, credentials).RequireError(api.ErrorCodeOtpBlocked)
}

func TestGuestsShareACapOf15FailuresADay(t *testing.T) {
	server := servertest.Start(t)

	exhaustGuestCap(server)

	server.NewGuest().StartChallenge(api.PurposeEkyc, resident.IdentityNumber).RequireRetryAfter(api.ErrorCodeOtpBlocked, 24*time.Hour)
	server.Clock.Advance(24 * time.Hour)
	server.NewGuest().StartChallenge(api.PurposeEkyc, resident.IdentityNumber).RequireOK()
}

func TestGuestFailuresDoNotBlockTheRegisteredPhone(t *testing.T) {
	server := servertest.Start(t)
	holder := server.Register(resident)

	exhaustGuestCap(server)

	holder.Post("/service/addressLetter", holder.GetCredentials(api.PurposeAddressLetter, resident)).RequireOK()
}

func TestRegisteredPhoneStaysBlockedAtANewAddress(t *testing.T) {
	server := servertest.Start(t)
	holder := server.Register(resident)
	credentials := holder.GetCredentials(api.PurposeReprint, resident)
	blockClient(holder.Client, credentials)

	holder.Address = server.NewGuest().Address

	holder.Post(reprintPath, credentials).RequireRetryAfter(api.ErrorCodeOtpBlocked, blockDuration)
}

func TestUntrustedForwardedAddressGivesNoExtraGuesses(t *testing.T) {
	server := servertest.Start(t, func(settings *config.Config) { settings.TrustedProxies = nil })
	credentials := server.NewGuest().GetCredentials(api.PurposeReprint, resident)

	blockClient(server.NewGuest(), credentials)

	server.NewGuest().Post(reprintPath, credentials).RequireError(api.ErrorCodeOtpBlocked)
}
