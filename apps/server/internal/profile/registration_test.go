package profile_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mohar/server/api"
	"mohar/server/test/servertest"
)

const (
	registerPath = "/profile/register"
	historyPath  = "/authentication-history"
	year         = 365 * 24 * time.Hour
)

var resident = servertest.Resident

func TestRegistrationReturnsTheMaskedProfile(t *testing.T) {
	server := servertest.Start(t)
	guest := server.NewGuest()

	response := guest.Post(registerPath, guest.GetCredentials(api.PurposeRegister, resident))

	registration := servertest.Decode[api.Registration](response)
	assert.Equal(t, "image/jpeg", http.DetectContentType(registration.Profile.Photo))
	registration.Profile.Photo = nil
	assert.Equal(t, api.Profile{
		MaskedNumber: "XXXXXXXX4821", Name: "Meera Krishnan", Dob: "1991-03-14", Gender: api.GenderF,
		Address: "12, 4th Cross, Indiranagar, Bengaluru, Karnataka 560038", MobileMasked: "XXXXXX3210",
		NumberLock: api.NumberLockUnlocked, BioLock: api.BioLockDisabled,
	}, registration.Profile)
	assert.Regexp(t, "^[A-Z2-7]{32}$", registration.TotpSeed)
	assert.Equal(t, 1, registration.SeedVersion)
	assert.NotEmpty(t, registration.QrCodes.Full)
	assert.NotContains(t, string(response.Body), resident.IdentityNumber)
}

func TestResidentWithTheSameMobileMatches(t *testing.T) {
	server := servertest.Start(t)
	first := server.Register(resident)
	guest := server.NewGuest()
	credentials := guest.GetCredentials(api.PurposeRegister, servertest.SameMobileResident)

	second := servertest.Decode[api.Registration](guest.Post(registerPath, credentials.With("expectedMobileHmac", first.MobileHmac)))

	assert.Equal(t, first.MobileHmac, second.MobileHmac)
}

func TestAnotherMobileWithTheSameLastFourDigitsIsAMismatch(t *testing.T) {
	server := servertest.Start(t)
	first := server.Register(resident)
	existing := server.Register(servertest.SameMaskResident)
	require.Equal(t, first.Profile.MobileMasked, existing.Profile.MobileMasked)
	server.Clock.Advance(servertest.SendCooldown)
	guest := server.NewGuest()
	credentials := guest.GetCredentials(api.PurposeRegister, servertest.SameMaskResident)

	guest.Post(registerPath, credentials.With("expectedMobileHmac", first.MobileHmac)).RequireError(api.ErrorCodeMobileMismatch)

	server.StartSession(existing.Registration).RequireOK()
}

func TestNewRegistrationRevokesTheLostPhone(t *testing.T) {
	server := servertest.Start(t)
	lostPhone := server.Register(resident)
	server.Clock.Advance(servertest.SendCooldown)

	newPhone := server.Register(resident)

	lostPhone.Post(historyPath, lostPhone.Identify()).RequireError(api.ErrorCodeRegistrationRevoked)
	server.StartSession(lostPhone.Registration).RequireError(api.ErrorCodeRegistrationRevoked)
	assert.NotEqual(t, lostPhone.TotpSeed, newPhone.TotpSeed)
	assert.Equal(t, 1, server.QueryInt("SELECT COUNT(*) FROM registrations"))
}

func TestFailedRegistrationRevokesNothing(t *testing.T) {
	server := servertest.Start(t)
	holder := server.Register(resident)
	server.Clock.Advance(servertest.SendCooldown)
	guest := server.NewGuest()
	credentials := guest.GetCredentials(api.PurposeRegister, resident)
	server.Authority.FailNextCall("/authentications/record")

	guest.Post(registerPath, credentials).RequireError(api.ErrorCodeAuthorityUnavailable)

	server.StartSession(holder.Registration).RequireOK()
}

func TestRetriedRegistrationIssuesANewDeviceSecret(t *testing.T) {
	server := servertest.Start(t)
	guest := server.NewGuest()
	credentials := guest.GetCredentials(api.PurposeRegister, resident)
	lost := servertest.Decode[api.Registration](guest.Post(registerPath, credentials))

	retried := servertest.Decode[api.Registration](guest.Post(registerPath, credentials))

	assert.Equal(t, lost.RegistrationID, retried.RegistrationID)
	server.StartSession(lost).RequireError(api.ErrorCodeInvalidToken)
	server.StartSession(retried).RequireOK()
}

func TestRetriedRegistrationIgnoresTheTokenThatItRevoked(t *testing.T) {
	server := servertest.Start(t)
	holder := server.Register(resident)
	server.Clock.Advance(servertest.SendCooldown)
	credentials := holder.GetCredentials(api.PurposeRegister, resident)
	holder.Post(registerPath, credentials).RequireOK()

	holder.Post(registerPath, credentials).RequireOK()
}

func TestUsedRegistrationCannotBeRetried(t *testing.T) {
	server := servertest.Start(t)
	guest := server.NewGuest()
	credentials := guest.GetCredentials(api.PurposeRegister, resident)
	registration := servertest.Decode[api.Registration](guest.Post(registerPath, credentials))
	server.StartSession(registration).RequireOK()

	guest.Post(registerPath, credentials).RequireError(api.ErrorCodeOtpExpired)

	server.StartSession(registration).RequireOK()
}

func TestRevokedRegistrationCannotBeRetried(t *testing.T) {
	server := servertest.Start(t)
	guest := server.NewGuest()
	credentials := guest.GetCredentials(api.PurposeRegister, resident)
	guest.Post(registerPath, credentials).RequireOK()
	server.Clock.Advance(servertest.SendCooldown)
	newPhone := server.Register(resident)

	guest.Post(registerPath, credentials).RequireError(api.ErrorCodeOtpExpired)

	server.StartSession(newPhone.Registration).RequireOK()
}

func TestRegistrationAndTokenSurviveARestart(t *testing.T) {
	server := servertest.Start(t)
	holder := server.Register(resident)

	server.Restart()

	holder.Post("/service/reprint", holder.GetCurrentTOTPCredentials(api.PurposeReprint)).RequireOK()
}

func TestRegistrationExpiresAYearAfterItsLastUse(t *testing.T) {
	server := servertest.Start(t)
	holder := server.Register(resident)

	for range 2 {
		server.Clock.Advance(year - time.Second)
		server.StartSession(holder.Registration).RequireOK()
	}
	server.Clock.Advance(year)

	server.StartSession(holder.Registration).RequireError(api.ErrorCodeRegistrationRevoked)
	server.StartSession(server.Register(resident).Registration).RequireOK()
}
