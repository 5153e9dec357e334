package retrieval_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mohar/server/api"
	"mohar/server/test/servertest"
)

const unknownName = "Nobody Known"

var resident = servertest.Resident

func startRetrieval(guest *servertest.Client, name, contact string) servertest.Response {
	return guest.PostWithCaptcha("/otp", servertest.Body{"purpose": api.PurposeRetrieve, "name": name, "contact": contact})
}

// getRetrievalRequest starts a retrieval and returns its request, with the latest code sent to contact.
func getRetrievalRequest(server *servertest.Server, guest *servertest.Client, name, contact string) servertest.Body {
	challenge := servertest.Decode[api.Challenge](startRetrieval(guest, name, contact))
	return servertest.Body{
		"name": name, "contact": contact, "identifierType": api.IdentifierTypeIdentityNumber,
		"challengeId": challenge.ChallengeID, "otp": server.ReadCode(contact),
	}
}

func TestNumberGoesToTheMobileAndNotToTheResponse(t *testing.T) {
	server := servertest.Start(t)
	guest := server.NewGuest()

	response := guest.Post("/retrieve", getRetrievalRequest(server, guest, resident.Name, resident.Mobile))

	assert.JSONEq(t, `{"destinationMasked": "XXXXXX3210"}`, string(response.Body))
	assert.Contains(t, server.ListMessages(resident.Mobile)[0], resident.IdentityNumber)
}

func TestEnrolmentIDGoesToTheEmailAddressBySMTP(t *testing.T) {
	server := servertest.Start(t)
	guest := server.NewGuest()
	body := getRetrievalRequest(server, guest, resident.Name, resident.Email)

	response := guest.Post("/retrieve", body.With("identifierType", api.IdentifierTypeEnrolmentID))

	assert.JSONEq(t, `{"destinationMasked": "mXXXX@example.org"}`, string(response.Body))
	assert.Contains(t, server.SMTP.ListMessages(resident.Email)[0].Text, resident.EnrolmentID())
}

func TestNameMatchesIgnoringCaseSpacesAndPunctuation(t *testing.T) {
	server := servertest.Start(t)
	guest := server.NewGuest()
	body := getRetrievalRequest(server, guest, "MEERA. krish-nan", resident.Mobile)

	guest.Post("/retrieve", body.With("name", resident.Name)).RequireOK()

	assert.Contains(t, server.ListMessages(resident.Mobile)[0], resident.IdentityNumber)
}

func TestUnknownNameGetsTheSameChallengeAndNoMessage(t *testing.T) {
	server := servertest.Start(t)

	unknown := servertest.Decode[api.Challenge](startRetrieval(server.NewGuest(), unknownName, resident.Mobile))
	assert.Empty(t, server.ListMessages(resident.Mobile))
	known := servertest.Decode[api.Challenge](startRetrieval(server.NewGuest(), resident.Name, resident.Mobile))

	unknown.ChallengeID = known.ChallengeID
	assert.Equal(t, known, unknown)
}

func TestUnknownNameGetsTheSameCooldownAndBlock(t *testing.T) {
	server := servertest.Start(t)

	for _, name := range []string{resident.Name, unknownName} {
		guest := server.NewGuest()
		body := getRetrievalRequest(server, guest, name, resident.Mobile).WithWrongCode()

		startRetrieval(guest, name, resident.Mobile).RequireRetryAfter(api.ErrorCodeRateLimited, servertest.SendCooldown)
		guest.Post("/retrieve", body).RequireError(api.ErrorCodeInvalidOtp)
		guest.Post("/retrieve", body).RequireError(api.ErrorCodeInvalidOtp)
		guest.Post("/retrieve", body).RequireError(api.ErrorCodeOtpBlocked)
	}
}

func TestResponseTimeDoesNotIncludeTheDelivery(t *testing.T) {
	server := servertest.Start(t)
	hasResponded := make(chan struct{})
	server.Authority.InjectFault("/messages/send", func(writer http.ResponseWriter, request *http.Request) {
		<-hasResponded
		server.Authority.ServeHTTP(writer, request)
	})

	response := startRetrieval(server.NewGuest(), resident.Name, resident.Mobile)
	close(hasResponded)

	response.RequireOK()
	assert.Len(t, server.ReadCode(resident.Mobile), 6)
}

func TestSMTPOutageIsReportedForAnyName(t *testing.T) {
	server := servertest.Start(t)
	server.SMTP.Stop()

	for _, name := range []string{resident.Name, unknownName} {
		startRetrieval(server.NewGuest(), name, resident.Email).RequireError(api.ErrorCodeMailUnavailable)
	}
}

func TestCodeIsBoundToTheNameAndContact(t *testing.T) {
	server := servertest.Start(t)
	guest := server.NewGuest()
	body := getRetrievalRequest(server, guest, resident.Name, resident.Mobile)

	guest.Post("/retrieve", body.With("name", servertest.SameMobileResident.Name)).RequireError(api.ErrorCodeInvalidOtp)
	guest.Post("/retrieve", body.With("contact", resident.Email)).RequireError(api.ErrorCodeInvalidOtp)
}

func TestRetrySendsNoSecondMail(t *testing.T) {
	server := servertest.Start(t)
	guest := server.NewGuest()
	body := getRetrievalRequest(server, guest, resident.Name, resident.Email)
	guest.Post("/retrieve", body).RequireOK()

	guest.Post("/retrieve", body).RequireOK()

	assert.Len(t, server.ListMessages(resident.Email), 2, "the code and the number")
}

func TestResendDeliversANewCode(t *testing.T) {
	server := servertest.Start(t)
	guest := server.NewGuest()
	body := getRetrievalRequest(server, guest, resident.Name, resident.Mobile)
	server.Clock.Advance(servertest.SendCooldown)

	guest.Post(fmt.Sprintf("/otp/%s/resend", body["challengeId"]), body).RequireOK()

	require.Eventually(t, func() bool { return len(server.ListMessages(resident.Mobile)) == 2 }, 10*time.Second, time.Millisecond)
	guest.Post("/retrieve", body.With("otp", server.ReadCode(resident.Mobile))).RequireOK()
}

func TestRetrievalNeedsACaptchaEvenWithAToken(t *testing.T) {
	holder := servertest.Start(t).Register(resident)

	startRetrieval(holder.Client, resident.Name, resident.Mobile).RequireError(api.ErrorCodeInvalidCaptcha)
}

func TestRetrievalNeverAcceptsTOTP(t *testing.T) {
	guest := servertest.Start(t).NewGuest()
	body := servertest.Body{"purpose": api.PurposeRetrieve, "name": resident.Name, "contact": resident.Mobile, "channel": api.ChannelTotp}

	guest.PostWithCaptcha("/otp", body).RequireError(api.ErrorCodeTotpNotAllowed)
}
