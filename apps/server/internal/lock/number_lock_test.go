package lock_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mohar/server/api"
	"mohar/server/internal/authority"
	"mohar/server/test/servertest"
)

var resident = servertest.Resident

func getLockRequest(server *servertest.Server, client *servertest.Client) servertest.Body {
	return client.GetCredentials(api.PurposeLockNumber, resident).With("virtualId", server.GetVirtualID(resident))
}

func TestGuestLocksAnUnlockedNumber(t *testing.T) {
	server := servertest.Start(t)
	guest := server.NewGuest()

	result := servertest.Decode[api.NumberLockResult](guest.Post("/lock", getLockRequest(server, guest)))

	assert.Equal(t, api.NumberLockLocked, result.NumberLock)
	assert.Equal(t, authority.NumberLockLocked, server.GetLocks(resident).NumberLock)
}

func TestGuestUnlocksALockedNumber(t *testing.T) {
	server := servertest.Start(t)
	server.LockNumber(resident)
	guest := server.NewGuest()

	result := servertest.Decode[api.NumberLockResult](guest.Post("/unlock", guest.GetCredentials(api.PurposeUnlockNumber, resident)))

	assert.Equal(t, api.NumberLockUnlocked, result.NumberLock)
	assert.Equal(t, authority.NumberLockUnlocked, server.GetLocks(resident).NumberLock)
}

func TestLockedNumberCannotBeLockedAgain(t *testing.T) {
	server := servertest.Start(t)
	server.LockNumber(resident)
	guest := server.NewGuest()

	guest.Post("/lock", getLockRequest(server, guest)).RequireError(api.ErrorCodeInvalidLockTransition)
}

func TestUnlockedNumberCannotBeUnlocked(t *testing.T) {
	guest := servertest.Start(t).NewGuest()

	guest.Post("/unlock", guest.GetCredentials(api.PurposeUnlockNumber, resident)).RequireError(api.ErrorCodeInvalidLockTransition)
}

func TestWrongVirtualIDCanBeCorrectedWithTheSameCode(t *testing.T) {
	server := servertest.Start(t)
	guest := server.NewGuest()
	body := getLockRequest(server, guest)

	guest.Post("/lock", body.With("virtualId", server.GetVirtualID(servertest.OtherResident))).RequireError(api.ErrorCodeInvalidVirtualID)

	guest.Post("/lock", body).RequireOK()
}

func TestLockCodeDoesNotUnlock(t *testing.T) {
	server := servertest.Start(t)
	server.LockNumber(resident)
	guest := server.NewGuest()

	guest.Post("/unlock", guest.GetCredentials(api.PurposeLockNumber, resident)).RequireError(api.ErrorCodeInvalidOtp)

	assert.Equal(t, authority.NumberLockLocked, server.GetLocks(resident).NumberLock)
}

func TestReplayedUnlockReportsTheCurrentStateAndChangesNothing(t *testing.T) {
	server := servertest.Start(t)
	server.LockNumber(resident)
	guest := server.NewGuest()
	credentials := guest.GetCredentials(api.PurposeUnlockNumber, resident)
	guest.Post("/unlock", credentials).RequireOK()
	guest.Post("/lock", getLockRequest(server, guest)).RequireOK()

	result := servertest.Decode[api.NumberLockResult](guest.Post("/unlock", credentials))

	assert.Equal(t, api.NumberLockLocked, result.NumberLock)
	assert.Equal(t, authority.NumberLockLocked, server.GetLocks(resident).NumberLock)
}

func TestLockRetriedAfterALostResponseSucceeds(t *testing.T) {
	server := servertest.Start(t)
	guest := server.NewGuest()
	body := getLockRequest(server, guest)
	server.Authority.LoseNextResponse("/locks/number")
	guest.Post("/lock", body).RequireError(api.ErrorCodeAuthorityUnavailable)

	result := servertest.Decode[api.NumberLockResult](guest.Post("/lock", body))

	assert.Equal(t, api.NumberLockLocked, result.NumberLock)
}

func TestTokenAloneChangesNoLock(t *testing.T) {
	server := servertest.Start(t)
	holder := server.Register(resident)
	initialLocks := server.GetLocks(resident)
	body := holder.Identify().With("virtualId", server.GetVirtualID(resident)).With("action", api.BiometricLockActionEnable)

	for _, path := range []string{"/lock", "/unlock", "/biometric-lock"} {
		holder.Post(path, body).RequireError(api.ErrorCodeInvalidRequest)
		holder.Post(path, body.With("challengeId", "unknown").With("otp", "000000")).RequireError(api.ErrorCodeOtpExpired)
	}

	assert.Equal(t, initialLocks, server.GetLocks(resident))
}

func TestScenario1FastPhoneUnlocksByTOTPAfterReadingTheDateHeader(t *testing.T) {
	server := servertest.Start(t)
	holder := server.Register(resident)
	server.LockNumber(resident)
	const phoneClockError = 2 * time.Minute
	response := holder.StartTOTPChallenge(api.PurposeUnlockNumber, resident.IdentityNumber)
	body := holder.Identify().With("challengeId", servertest.Decode[api.Challenge](response).ChallengeID)
	holder.Post("/unlock", body.With("otp", server.GenerateTOTP(holder.TotpSeed, phoneClockError))).RequireError(api.ErrorCodeInvalidOtp)

	serverTime, err := http.ParseTime(response.Header.Get("Date"))
	require.NoError(t, err)
	correction := serverTime.Sub(server.Clock.Now().Add(phoneClockError))

	holder.Post("/unlock", body.With("otp", server.GenerateTOTP(holder.TotpSeed, phoneClockError+correction))).RequireOK()
}

func TestLockedNumberGetsNoServiceCode(t *testing.T) {
	server := servertest.Start(t)
	server.LockNumber(resident)

	for _, purpose := range []api.Purpose{api.PurposeDocument, api.PurposeEkyc, api.PurposeReprint, api.PurposeAddressLetter, api.PurposeAddressUpdate} {
		server.NewGuest().StartChallenge(purpose, resident.IdentityNumber).RequireError(api.ErrorCodeNumberLocked)
		server.NewGuest().StartChallenge(purpose, resident.EnrolmentID()).RequireError(api.ErrorCodeNumberLocked)
	}
	assert.Empty(t, server.ListMessages(resident.Mobile))
}

func TestLockStopsTheReplayOfAnEarlierDownload(t *testing.T) {
	server := servertest.Start(t)
	guest := server.NewGuest()
	body := guest.GetCredentials(api.PurposeEkyc, resident).With("shareCode", "AB12")
	guest.Post("/service/ekyc", body).RequireOK()

	server.LockNumber(resident)

	guest.Post("/service/ekyc", body).RequireError(api.ErrorCodeNumberLocked)
}

func TestVirtualIDServesALockedNumber(t *testing.T) {
	server := servertest.Start(t)
	server.LockNumber(resident)
	guest := server.NewGuest()

	guest.Post("/service/reprint", guest.GetCredentialsFor(api.PurposeReprint, resident, server.GetVirtualID(resident))).RequireOK()
}

func TestLockedNumberSharesOnlyByVirtualID(t *testing.T) {
	server := servertest.Start(t)
	holder := server.Register(resident)
	server.LockNumber(resident)
	body := holder.Identify().With("kind", api.ShareKindQr).With("shareCode", "AB12")

	holder.Post("/share", body).RequireError(api.ErrorCodeNumberLocked)
	holder.Post("/share", body.With("residentIdentifier", server.GetVirtualID(resident))).RequireOK()
}

func TestLockedNumberKeepsRegistrationRefreshHistoryAndLocks(t *testing.T) {
	server := servertest.Start(t)
	server.LockNumber(resident)

	holder := server.Register(resident)

	assert.Equal(t, api.NumberLockLocked, holder.Profile.NumberLock)
	holder.Refresh().RequireOK()
	holder.Post("/authentication-history", holder.Identify()).RequireOK()
	holder.Post("/virtual-id", holder.Identify()).RequireOK()
	changeBiometricLock(server, holder, api.BiometricLockActionEnable).RequireOK()
}
