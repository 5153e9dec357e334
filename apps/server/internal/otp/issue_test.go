package otp_test

import (
	"encoding/base64"
	"fmt"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mohar/server/api"
	"mohar/server/internal/config"
	"mohar/server/internal/verhoeff"
	"mohar/server/test/servertest"
)

const reprintPath = "/service/reprint"

var resident = servertest.Resident

func getResendPath(credentials servertest.Body) string {
	return fmt.Sprintf("/otp/%s/resend", credentials["challengeId"])
}

func TestChallengeDescribesItsDestinationAndTimes(t *testing.T) {
	server := servertest.Start(t)

	challenge := servertest.Decode[api.Challenge](server.NewGuest().StartChallenge(api.PurposeReprint, resident.IdentityNumber))

	assert.Equal(t, "XXXXXX3210", challenge.DestinationMasked)
	assert.Equal(t, servertest.StartTime.Add(10*time.Minute), challenge.ExpiresAt)
	assert.Equal(t, servertest.StartTime.Add(30*time.Second), challenge.ResendAt)
	challengeID, err := base64.RawURLEncoding.DecodeString(challenge.ChallengeID)
	require.NoError(t, err)
	assert.Len(t, challengeID, 128/8)
}

func TestSMSNamesThePurpose(t *testing.T) {
	server := servertest.Start(t)
	expectedTextByPurpose := map[api.Purpose]string{
		api.PurposeDocument:             "download your identity document",
		api.PurposeEkyc:                 "offline eKYC",
		api.PurposeReprint:              "reprint",
		api.PurposeAddressLetter:        "address validation letter",
		api.PurposeAddressUpdate:        "update your address",
		api.PurposeRegister:             "register your profile",
		api.PurposeVirtualID:            "virtual ID",
		api.PurposeLockNumber:           "to lock your identity number",
		api.PurposeUnlockNumber:         "to unlock your identity number",
		api.PurposeEnableBiometricLock:  "enable your biometric lock",
		api.PurposeUnlockBiometrics:     "unlock your biometrics",
		api.PurposeDisableBiometricLock: "disable your biometric lock",
	}
	for purpose, expectedText := range expectedTextByPurpose {
		server.NewGuest().StartChallenge(purpose, resident.IdentityNumber).RequireOK()

		assert.Contains(t, server.ListMessages(resident.Mobile)[0], expectedText)
	}
}

func TestIdentifierThatCannotGetACodeIsRejected(t *testing.T) {
	server := servertest.Start(t)
	virtualID := server.GetVirtualID(resident)
	testCases := []struct {
		purpose      api.Purpose
		identifier   string
		expectedCode api.ErrorCode
	}{
		{api.PurposeReprint, "", api.ErrorCodeInvalidNumber},
		{api.PurposeReprint, "999901184822", api.ErrorCodeInvalidNumber},
		{api.PurposeReprint, verhoeff.AppendCheckDigit("19990118482"), api.ErrorCodeInvalidNumber},
		{api.PurposeReprint, "9999 0118 4821", api.ErrorCodeInvalidNumber},
		{api.PurposeReprint, strings.Repeat("9", 29), api.ErrorCodeInvalidNumber},
		{api.PurposeRegister, virtualID, api.ErrorCodeInvalidNumber},
		{api.PurposeLockNumber, resident.EnrolmentID(), api.ErrorCodeInvalidNumber},
		{api.PurposeReprint, servertest.UnknownNumber, api.ErrorCodeNumberNotFound},
		{api.PurposeReprint, servertest.DeactivatedResident.IdentityNumber, api.ErrorCodeNumberDeactivated},
		{api.PurposeReprint, servertest.ResidentWithoutMobile.IdentityNumber, api.ErrorCodeNoRegisteredMobile},
	}
	for _, testCase := range testCases {
		server.NewGuest().StartChallenge(testCase.purpose, testCase.identifier).RequireError(testCase.expectedCode)
	}
	assert.Zero(t, server.QueryInt("SELECT COUNT(*) FROM challenges"))
}

func TestCooldownAppliesToEveryIdentifierAndAddress(t *testing.T) {
	server := servertest.Start(t)
	server.NewGuest().GetCredentials(api.PurposeReprint, resident)
	server.Clock.Advance(10 * time.Second)

	response := server.NewGuest().StartChallenge(api.PurposeReprint, server.GetVirtualID(resident))

	response.RequireRetryAfter(api.ErrorCodeRateLimited, 20*time.Second)
}

func TestParallelChallengesSendOneSMS(t *testing.T) {
	server := servertest.Start(t)
	holder := server.Register(resident)
	messageCount := len(server.ListMessages(resident.Mobile))

	responses := holder.PostInParallel("/otp", slices.Repeat([]servertest.Body{holder.Identify().With("purpose", api.PurposeReprint)}, 20))

	assert.Equal(t, map[api.ErrorCode]int{"": 1, api.ErrorCodeRateLimited: 19}, servertest.CountErrorCodes(responses))
	assert.Len(t, server.ListMessages(resident.Mobile), messageCount+1)
}

func TestFailedSMSStartsNoCooldown(t *testing.T) {
	server := servertest.Start(t)
	guest := server.NewGuest()
	server.Authority.FailNextCall("/messages/send")
	guest.StartChallenge(api.PurposeReprint, resident.IdentityNumber).RequireError(api.ErrorCodeAuthorityUnavailable)

	guest.StartChallenge(api.PurposeReprint, resident.IdentityNumber).RequireOK()
}

func TestContactCapIsSharedByResidentsOfOneMobile(t *testing.T) {
	server := servertest.Start(t, func(settings *config.Config) { settings.HourlySendsPerContact = 2 })
	server.NewGuest().GetCredentials(api.PurposeReprint, resident)
	server.NewGuest().GetCredentials(api.PurposeEkyc, resident)

	response := server.NewGuest().StartChallenge(api.PurposeReprint, servertest.SameMobileResident.IdentityNumber)

	response.RequireRetryAfter(api.ErrorCodeRateLimited, 30*time.Minute)
}

func TestGuestsCannotExhaustTheHoldersContactCap(t *testing.T) {
	server := servertest.Start(t, func(settings *config.Config) { settings.HourlySendsPerContact = 1 })
	holder := server.Register(resident)
	server.NewGuest().StartChallenge(api.PurposeReprint, resident.IdentityNumber).RequireError(api.ErrorCodeRateLimited)

	holder.StartChallenge(api.PurposeReprint, resident.IdentityNumber).RequireOK()
}

func TestAddressCapLimitsOneAddressOnly(t *testing.T) {
	server := servertest.Start(t, func(settings *config.Config) { settings.HourlySendsPerAddress = 1 })
	guest := server.NewGuest()
	guest.GetCredentials(api.PurposeReprint, resident)

	guest.StartChallenge(api.PurposeReprint, servertest.OtherResident.IdentityNumber).RequireRetryAfter(api.ErrorCodeRateLimited, time.Hour)
	server.NewGuest().StartChallenge(api.PurposeReprint, servertest.OtherResident.IdentityNumber).RequireOK()
}

func TestResendWaitsForTheCooldown(t *testing.T) {
	server := servertest.Start(t)
	guest := server.NewGuest()
	credentials := guest.GetCredentials(api.PurposeReprint, resident)

	guest.Post(getResendPath(credentials), credentials).RequireRetryAfter(api.ErrorCodeRateLimited, servertest.SendCooldown)
}

func TestResendReplacesTheCodeAndRestartsTheLifetime(t *testing.T) {
	server := servertest.Start(t)
	guest := server.NewGuest()
	credentials := guest.GetCredentials(api.PurposeReprint, resident)
	server.Clock.Advance(9 * time.Minute)

	guest.Post(getResendPath(credentials), credentials).RequireOK()
	server.Clock.Advance(9 * time.Minute)

	guest.Post(reprintPath, credentials).RequireError(api.ErrorCodeInvalidOtp)
	guest.Post(reprintPath, credentials.With("otp", server.ReadCode(resident.Mobile))).RequireOK()
}

func TestFailedResendKeepsThePreviousCode(t *testing.T) {
	server := servertest.Start(t)
	guest := server.NewGuest()
	credentials := guest.GetCredentials(api.PurposeReprint, resident)
	server.Clock.Advance(servertest.SendCooldown)
	server.Authority.FailNextCall("/messages/send")

	guest.Post(getResendPath(credentials), credentials).RequireError(api.ErrorCodeAuthorityUnavailable)

	guest.Post(reprintPath, credentials).RequireOK()
}

func TestResendCannotRedirectTheCodeToAnotherResident(t *testing.T) {
	server := servertest.Start(t)
	guest := server.NewGuest()
	credentials := guest.GetCredentials(api.PurposeReprint, resident)
	server.Clock.Advance(servertest.SendCooldown)

	response := guest.Post(getResendPath(credentials), servertest.Body{"residentIdentifier": servertest.OtherResident.IdentityNumber})

	response.RequireError(api.ErrorCodeInvalidOtp)
	assert.Empty(t, server.ListMessages(servertest.OtherResident.Mobile))
}

func TestConsumedChallengeCannotBeResent(t *testing.T) {
	server := servertest.Start(t)
	guest := server.NewGuest()
	credentials := guest.GetCredentials(api.PurposeReprint, resident)
	guest.Post(reprintPath, credentials).RequireOK()
	server.Clock.Advance(servertest.SendCooldown)

	guest.Post(getResendPath(credentials), credentials).RequireError(api.ErrorCodeOtpExpired)
}
