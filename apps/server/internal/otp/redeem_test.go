package otp_test

import (
	"fmt"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mohar/server/api"
	"mohar/server/test/servertest"
)

const (
	addressUpdatePath = "/service/addressUpdate"
	submitPath        = "/requests/submit"
)

func withAddress(credentials servertest.Body, line string) servertest.Body {
	return credentials.With("addressLines", []string{line, "Jayanagar", "Bengaluru"}).With("pinCode", "560011")
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	server := servertest.Start(t)
	guest := server.NewGuest()
	reprintCredentials := guest.GetCredentials(api.PurposeReprint, resident)
	letterCredentials := guest.GetCredentials(api.PurposeAddressLetter, resident)

	server.Clock.Advance(10*time.Minute - time.Second)
	guest.Post(reprintPath, reprintCredentials).RequireOK()
	server.Clock.Advance(time.Second)
	guest.Post("/service/addressLetter", letterCredentials).RequireError(api.ErrorCodeOtpExpired)
}

func TestCodeForOnePurposeFailsForAnother(t *testing.T) {
	server := servertest.Start(t)
	guest := server.NewGuest()
	credentials := guest.GetCredentials(api.PurposeReprint, resident)

	guest.Post("/service/addressLetter", credentials).RequireError(api.ErrorCodeInvalidOtp)
	guest.Post("/profile/register", credentials).RequireError(api.ErrorCodeInvalidOtp)

	assert.Zero(t, server.Authority.CountRequests())
}

func TestCodeForOneResidentFailsForAnotherWithTheSameMobile(t *testing.T) {
	server := servertest.Start(t)
	guest := server.NewGuest()
	credentials := guest.GetCredentials(api.PurposeReprint, resident)

	response := guest.Post(reprintPath, credentials.With("residentIdentifier", servertest.SameMobileResident.IdentityNumber))

	response.RequireError(api.ErrorCodeInvalidOtp)
}

func TestRedeemingDoesNotRevealWhetherANumberExists(t *testing.T) {
	server := servertest.Start(t)
	guest := server.NewGuest()
	credentials := guest.GetCredentials(api.PurposeReprint, resident)

	for _, body := range []servertest.Body{credentials, credentials.With("challengeId", "unknown")} {
		unknown := guest.Post(reprintPath, body.With("residentIdentifier", servertest.UnknownNumber))
		existing := guest.Post(reprintPath, body.With("residentIdentifier", servertest.OtherResident.IdentityNumber))
		deactivated := guest.Post(reprintPath, body.With("residentIdentifier", servertest.DeactivatedResident.IdentityNumber))

		assert.Equal(t, unknown.Body, existing.Body)
		assert.Equal(t, unknown.Body, deactivated.Body)
	}
}

func TestIdenticalRetryReturnsTheSameRequestNumberAndOneOrder(t *testing.T) {
	server := servertest.Start(t)
	guest := server.NewGuest()
	credentials := guest.GetCredentials(api.PurposeReprint, resident)
	first := servertest.Decode[api.ServiceReceipt](guest.Post(reprintPath, credentials))
	server.Restart()
	server.Authority.FailNextCall(submitPath)

	second := servertest.Decode[api.ServiceReceipt](guest.Post(reprintPath, credentials))

	assert.Equal(t, first.RequestNumber, second.RequestNumber)
	assert.Equal(t, 1, server.Authority.CountRequests())
}

func TestRetryAfterAnAuthorityTimeoutGivesOneOrder(t *testing.T) {
	server := servertest.Start(t)
	guest := server.NewGuest()
	credentials := guest.GetCredentials(api.PurposeReprint, resident)
	server.Authority.LoseNextResponse(submitPath)
	guest.Post(reprintPath, credentials).RequireError(api.ErrorCodeAuthorityUnavailable)
	require.Equal(t, 1, server.Authority.CountRequests())

	guest.Post(reprintPath, credentials).RequireOK()

	assert.Equal(t, 1, server.Authority.CountRequests())
}

func TestAuthorityFailureDoesNotConsumeTheCode(t *testing.T) {
	server := servertest.Start(t)
	guest := server.NewGuest()
	credentials := guest.GetCredentials(api.PurposeReprint, resident)
	for _, path := range []string{"/residents/resolve", submitPath, submitPath, submitPath} {
		server.Authority.FailNextCall(path)
		guest.Post(reprintPath, credentials).RequireError(api.ErrorCodeAuthorityUnavailable)
	}

	guest.Post(reprintPath, credentials).RequireOK()
}

func TestParallelIdenticalRequestsGiveOneOrder(t *testing.T) {
	server := servertest.Start(t)
	guest := server.NewGuest()
	credentials := guest.GetCredentials(api.PurposeReprint, resident)

	responses := guest.PostInParallel(reprintPath, slices.Repeat([]servertest.Body{credentials}, 20))

	for _, response := range responses {
		assert.Equal(t, servertest.Decode[api.ServiceReceipt](responses[0]), servertest.Decode[api.ServiceReceipt](response))
	}
	assert.Equal(t, 1, server.Authority.CountRequests())
}

func TestOneOfParallelDifferentRequestsGetsTheCode(t *testing.T) {
	server := servertest.Start(t)
	guest := server.NewGuest()
	credentials := guest.GetCredentials(api.PurposeAddressUpdate, resident)
	var bodies []servertest.Body
	for houseNumber := range 20 {
		bodies = append(bodies, withAddress(credentials, fmt.Sprintf("%d Main Road", houseNumber)))
	}

	responses := guest.PostInParallel(addressUpdatePath, bodies)

	assert.Equal(t, map[api.ErrorCode]int{"": 1, api.ErrorCodeOtpExpired: 19}, servertest.CountErrorCodes(responses))
}

func TestConsumedCodeIsRejectedForADifferentRequest(t *testing.T) {
	server := servertest.Start(t)
	guest := server.NewGuest()
	credentials := guest.GetCredentials(api.PurposeAddressUpdate, resident)
	guest.Post(addressUpdatePath, withAddress(credentials, "1 Main Road")).RequireOK()

	guest.Post(addressUpdatePath, withAddress(credentials, "2 Main Road")).RequireError(api.ErrorCodeOtpExpired)
}

func TestChangedRequestAfterAnUnknownOutcomeDoesNotGetTheFirstReceipt(t *testing.T) {
	server := servertest.Start(t)
	guest := server.NewGuest()
	credentials := guest.GetCredentials(api.PurposeAddressUpdate, resident)
	server.Authority.LoseNextResponse(submitPath)
	guest.Post(addressUpdatePath, withAddress(credentials, "1 Main Road")).RequireError(api.ErrorCodeAuthorityUnavailable)

	guest.Post(addressUpdatePath, withAddress(credentials, "2 Main Road")).RequireError(api.ErrorCodeOtpExpired)
}

func TestRetryAfterTheChallengeExpiresIsRejected(t *testing.T) {
	server := servertest.Start(t)
	guest := server.NewGuest()
	credentials := guest.GetCredentials(api.PurposeReprint, resident)
	guest.Post(reprintPath, credentials).RequireOK()

	server.Clock.Advance(10 * time.Minute)

	guest.Post(reprintPath, credentials).RequireError(api.ErrorCodeOtpExpired)
}
