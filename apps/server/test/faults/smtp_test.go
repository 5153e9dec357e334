package faults_test

import (
	"testing"

	"mohar/server/api"
	"mohar/server/test/servertest"
)

func TestRetrievalIsRefusedWhenSMTPGoesDownAfterItsCode(t *testing.T) {
	server := servertest.Start(t)
	defer verifyNoNewGoroutines(t, server)()
	guest := server.NewGuest()
	identity := servertest.Body{"name": resident.Name, "contact": resident.Email}
	challenge := servertest.Decode[api.Challenge](guest.PostWithCaptcha("/otp", identity.With("purpose", api.PurposeRetrieve)))
	body := identity.With("identifierType", api.IdentifierTypeIdentityNumber).With("challengeId", challenge.ChallengeID).With("otp", server.ReadCode(resident.Email))

	server.SMTP.Stop()

	guest.Post("/retrieve", body).RequireError(api.ErrorCodeMailUnavailable)
}
