package otp_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mohar/server/api"
	"mohar/server/test/servertest"
)

const totpStep = 30 * time.Second

func TestTOTPReplacesTheSMS(t *testing.T) {
	server := servertest.Start(t)
	holder := server.Register(resident)
	messageCount := len(server.ListMessages(resident.Mobile))

	holder.Post(addressUpdatePath, withAddress(holder.GetCurrentTOTPCredentials(api.PurposeAddressUpdate), "1 Main Road")).RequireOK()

	assert.Len(t, server.ListMessages(resident.Mobile), messageCount)
}

func TestTOTPAcceptsOneStepOfDrift(t *testing.T) {
	server := servertest.Start(t)
	holder := server.Register(resident)
	orderReprint := func(offset time.Duration) servertest.Response {
		return holder.Post(reprintPath, holder.GetTOTPCredentials(api.PurposeReprint, resident, server.GenerateTOTP(holder.TotpSeed, offset)))
	}

	orderReprint(totpStep).RequireOK()
	orderReprint(-totpStep).RequireOK()
	orderReprint(2 * totpStep).RequireError(api.ErrorCodeInvalidOtp)
	orderReprint(-2 * totpStep).RequireError(api.ErrorCodeInvalidOtp)
}

func TestReplayedTOTPIsRejectedAndNotCounted(t *testing.T) {
	server := servertest.Start(t)
	holder := server.Register(resident)
	holder.Post(reprintPath, holder.GetCurrentTOTPCredentials(api.PurposeReprint)).RequireOK()

	for range 4 {
		holder.Post(reprintPath, holder.GetCurrentTOTPCredentials(api.PurposeReprint)).RequireError(api.ErrorCodeTotpConsumed)
	}

	server.Clock.Advance(totpStep)
	holder.Post(reprintPath, holder.GetCurrentTOTPCredentials(api.PurposeReprint)).RequireOK()
}

func TestConsumedStepOutlastsTheCleanup(t *testing.T) {
	server := servertest.Start(t)
	holder := server.Register(resident)
	nextCode := server.GenerateTOTP(holder.TotpSeed, totpStep)
	holder.Post(reprintPath, holder.GetTOTPCredentials(api.PurposeReprint, resident, nextCode)).RequireOK()

	server.Clock.Advance(3*totpStep - time.Second)
	require.NoError(t, server.App.DeleteExpiredRows(t.Context()))

	holder.Post(reprintPath, holder.GetTOTPCredentials(api.PurposeReprint, resident, nextCode)).RequireError(api.ErrorCodeTotpConsumed)
}

func TestParallelChallengesConsumeAStepOnce(t *testing.T) {
	server := servertest.Start(t)
	holder := server.Register(resident)
	var bodies []servertest.Body
	for range 10 {
		bodies = append(bodies, holder.GetCurrentTOTPCredentials(api.PurposeReprint))
	}

	responses := holder.PostInParallel(reprintPath, bodies)

	assert.Equal(t, map[api.ErrorCode]int{"": 1, api.ErrorCodeTotpConsumed: 9}, servertest.CountErrorCodes(responses))
}

func TestTOTPRequestCanBeRetriedAfterItsStep(t *testing.T) {
	server := servertest.Start(t)
	holder := server.Register(resident)
	credentials := holder.GetCurrentTOTPCredentials(api.PurposeReprint)
	server.Authority.LoseNextResponse(submitPath)
	holder.Post(reprintPath, credentials).RequireError(api.ErrorCodeAuthorityUnavailable)
	server.Clock.Advance(4 * totpStep)

	holder.Post(reprintPath, credentials).RequireOK()

	assert.Equal(t, 1, server.Authority.CountRequests())
}

func TestSMSIsAvailableAtOnceAfterATOTPChallenge(t *testing.T) {
	server := servertest.Start(t)
	holder := server.Register(resident)
	holder.GetCurrentTOTPCredentials(api.PurposeReprint)

	holder.StartChallenge(api.PurposeReprint, resident.IdentityNumber).RequireOK()
}

func TestRegistrationNeverAcceptsTOTP(t *testing.T) {
	server := servertest.Start(t)
	holder := server.Register(resident)
	server.Clock.Advance(servertest.SendCooldown)
	smsCredentials := holder.GetCredentials(api.PurposeRegister, resident)

	holder.StartTOTPChallenge(api.PurposeRegister, resident.IdentityNumber).RequireError(api.ErrorCodeTotpNotAllowed)
	holder.Post("/profile/register", smsCredentials.With("otp", server.GenerateTOTP(holder.TotpSeed, 0))).RequireError(api.ErrorCodeInvalidOtp)
}

func TestGuestTOTPServesTheLowRiskServicesAndSendsANotice(t *testing.T) {
	server := servertest.Start(t)
	holder := server.Register(resident)
	guest := server.NewGuest()

	for _, purpose := range []api.Purpose{api.PurposeEkyc, api.PurposeReprint, api.PurposeAddressLetter, api.PurposeDocument} {
		server.Clock.Advance(totpStep)
		messageCount := len(server.ListMessages(resident.Mobile))
		credentials := guest.GetTOTPCredentials(purpose, resident, server.GenerateTOTP(holder.TotpSeed, 0))

		guest.Post("/service/"+string(purpose), credentials.With("shareCode", "AB12")).RequireOK()

		messages := server.ListMessages(resident.Mobile)
		require.Len(t, messages, messageCount+1)
		assert.Contains(t, messages[0], "TOTP was used")
	}
}

func TestGuestTOTPChallengeIsRejectedForOtherPurposes(t *testing.T) {
	server := servertest.Start(t)
	server.Register(resident)

	for _, purpose := range []api.Purpose{
		api.PurposeAddressUpdate, api.PurposeRegister, api.PurposeVirtualID, api.PurposeLockNumber, api.PurposeUnlockNumber,
		api.PurposeEnableBiometricLock, api.PurposeUnlockBiometrics, api.PurposeDisableBiometricLock,
	} {
		server.NewGuest().StartTOTPChallenge(purpose, resident.IdentityNumber).RequireError(api.ErrorCodeTotpNotAllowed)
	}
}

func TestHoldersTOTPChallengeNeedsTheTokenAgain(t *testing.T) {
	server := servertest.Start(t)
	credentials := server.Register(resident).GetCurrentTOTPCredentials(api.PurposeAddressUpdate)

	server.NewGuest().Post(addressUpdatePath, withAddress(credentials, "1 Main Road")).RequireError(api.ErrorCodeTotpNotAllowed)
}

func TestUnmaskedDocumentByTOTPNeedsTheToken(t *testing.T) {
	server := servertest.Start(t)
	holder := server.Register(resident)
	body := holder.GetCurrentTOTPCredentials(api.PurposeDocument).With("shareCode", "AB12").With("isMasked", false)

	server.NewGuest().Post("/service/document", body).RequireError(api.ErrorCodeTotpNotAllowed)
	holder.Post("/service/document", body).RequireOK()
}

func TestGuestTOTPAllowsThreeFailuresADay(t *testing.T) {
	server := servertest.Start(t)
	holder := server.Register(resident)
	credentials := server.NewGuest().GetTOTPCredentials(api.PurposeReprint, resident, server.GenerateTOTP(holder.TotpSeed, 0))
	server.NewGuest().Post(reprintPath, credentials.WithWrongCode()).RequireError(api.ErrorCodeInvalidOtp)
	server.NewGuest().Post(reprintPath, credentials.WithWrongCode()).RequireError(api.ErrorCodeInvalidOtp)

	server.NewGuest().Post(reprintPath, credentials.WithWrongCode()).RequireRetryAfter(api.ErrorCodeOtpBlocked, 24*time.Hour)

	guest := server.NewGuest()
	guest.Post(reprintPath, credentials).RequireError(api.ErrorCodeOtpBlocked)
	guest.Post(reprintPath, guest.GetCredentials(api.PurposeReprint, resident)).RequireOK()
	holder.Post(reprintPath, holder.GetCurrentTOTPCredentials(api.PurposeReprint)).RequireOK()
}

func TestGuestTOTPChallengeHasACooldown(t *testing.T) {
	server := servertest.Start(t)
	server.NewGuest().StartTOTPChallenge(api.PurposeReprint, resident.IdentityNumber).RequireOK()

	server.NewGuest().StartTOTPChallenge(api.PurposeReprint, resident.IdentityNumber).RequireError(api.ErrorCodeRateLimited)
}

func TestTOTPOfARevokedRegistrationIsWrong(t *testing.T) {
	server := servertest.Start(t)
	holder := server.Register(resident)
	require.Equal(t, http.StatusNoContent, holder.Send(http.MethodDelete, "/profile", nil).Status)
	guest := server.NewGuest()

	response := guest.Post(reprintPath, guest.GetTOTPCredentials(api.PurposeReprint, resident, server.GenerateTOTP(holder.TotpSeed, 0)))

	response.RequireError(api.ErrorCodeInvalidOtp)
}
