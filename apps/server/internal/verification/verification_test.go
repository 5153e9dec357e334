package verification_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"mohar/server/api"
	"mohar/server/test/servertest"
)

var resident = servertest.Resident

func identify(identifier string) servertest.Body {
	return servertest.Body{"residentIdentifier": identifier}
}

func TestVerificationRevealsOnlyWhatTheStatusAllows(t *testing.T) {
	guest := servertest.Start(t).NewGuest()
	expectedBodyByNumber := map[string]string{
		resident.IdentityNumber:                         `{"status": "active", "ageBand": "30-40", "state": "Karnataka", "mobileMasked": "XXXXXX3210"}`,
		servertest.ResidentWithoutMobile.IdentityNumber: `{"status": "active", "ageBand": "50-60", "state": "Bihar"}`,
		servertest.DeactivatedResident.IdentityNumber:   `{"status": "deactivated"}`,
		servertest.UnknownNumber:                        `{"status": "notFound"}`,
	}
	for number, expectedBody := range expectedBodyByNumber {
		assert.JSONEq(t, expectedBody, string(guest.PostWithCaptcha("/verify", identify(number)).Body))
	}
}

func TestContactMatchesOnlyTheWholeMobileOrEmail(t *testing.T) {
	holder := servertest.Start(t).Register(resident)
	expectedMatchByContact := map[string]bool{
		resident.Mobile:                     true,
		strings.ToUpper(resident.Email):     true,
		servertest.SameMaskResident.Mobile:  false,
		servertest.SameMobileResident.Email: false,
	}
	for contact, expectedMatch := range expectedMatchByContact {
		result := servertest.Decode[api.Verification](holder.Post("/verify", holder.Identify().With("contact", contact)))

		assert.Equal(t, &expectedMatch, result.ContactMatches, contact)
	}
}

func TestGuestNeedsACaptcha(t *testing.T) {
	servertest.Start(t).NewGuest().Post("/verify", identify(resident.IdentityNumber)).RequireError(api.ErrorCodeInvalidCaptcha)
}

func TestGuestsShareOneLimitForAResident(t *testing.T) {
	server := servertest.Start(t)
	holder := server.Register(resident)
	for range 20 {
		server.NewGuest().PostWithCaptcha("/verify", identify(resident.IdentityNumber)).RequireOK()
	}

	response := server.NewGuest().PostWithCaptcha("/verify", identify(server.GetVirtualID(resident)))

	response.RequireRetryAfter(api.ErrorCodeRateLimited, 3*time.Minute)
	holder.Post("/verify", holder.Identify()).RequireOK()
}

func TestOneAddressIsLimitedAcrossResidents(t *testing.T) {
	guest := servertest.Start(t).NewGuest()
	for range 300 {
		guest.Post("/verify", identify(servertest.UnknownNumber)).RequireError(api.ErrorCodeInvalidCaptcha)
	}

	guest.PostWithCaptcha("/verify", identify(resident.IdentityNumber)).RequireError(api.ErrorCodeRateLimited)
}
