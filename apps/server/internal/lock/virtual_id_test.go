package lock_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"mohar/server/api"
	"mohar/server/test/servertest"
)

func requestVirtualID(client *servertest.Client, body servertest.Body) string {
	return servertest.Decode[api.VirtualIDResult](client.Post("/virtual-id", body)).VirtualID
}

func TestHolderViewsTheVirtualIDWithTheToken(t *testing.T) {
	server := servertest.Start(t)
	holder := server.Register(resident)
	expectedVirtualID := server.GetVirtualID(resident)

	assert.Equal(t, expectedVirtualID, requestVirtualID(holder.Client, holder.Identify()))
}

func TestGuestViewsTheVirtualIDWithACode(t *testing.T) {
	server := servertest.Start(t)
	guest := server.NewGuest()
	expectedVirtualID := server.GetVirtualID(resident)

	assert.Equal(t, expectedVirtualID, requestVirtualID(guest, guest.GetCredentials(api.PurposeVirtualID, resident)))
}

func TestRegenerationRetiresThePreviousVirtualID(t *testing.T) {
	server := servertest.Start(t)
	holder := server.Register(resident)
	previous := server.GetVirtualID(resident)

	regenerated := requestVirtualID(holder.Client, holder.Identify().With("regenerate", true))

	server.NewGuest().StartChallenge(api.PurposeReprint, previous).RequireError(api.ErrorCodeNumberNotFound)
	server.NewGuest().StartChallenge(api.PurposeReprint, regenerated).RequireOK()
}

func TestRetriedRegenerationChangesTheVirtualIDOnce(t *testing.T) {
	server := servertest.Start(t)
	guest := server.NewGuest()
	previous := server.GetVirtualID(resident)
	body := guest.GetCredentials(api.PurposeVirtualID, resident).With("regenerate", true)

	regenerated := requestVirtualID(guest, body)

	assert.NotEqual(t, previous, regenerated)
	assert.Equal(t, regenerated, requestVirtualID(guest, body))
}

func TestCodeWithoutItsChallengeIsInvalid(t *testing.T) {
	guest := servertest.Start(t).NewGuest()

	response := guest.Post("/virtual-id", servertest.Body{"residentIdentifier": resident.IdentityNumber, "otp": "000000"})

	response.RequireError(api.ErrorCodeInvalidRequest)
}
