package faults_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"mohar/server/api"
	"mohar/server/test/servertest"
)

func TestReadOnlyDatabaseRefusesAnOrderAndKeepsItsCode(t *testing.T) {
	server := servertest.Start(t)
	guest := server.NewGuest()
	credentials := guest.GetCredentials(api.PurposeReprint, resident)
	server.RestartWithReadOnlyDatabase(true)

	guest.Post("/service/reprint", credentials).RequireError(api.ErrorCodeServiceUnavailable)
	assert.Zero(t, server.Authority.CountRequests())

	server.RestartWithReadOnlyDatabase(false)
	guest.Post("/service/reprint", credentials).RequireOK()
	assert.Equal(t, 1, server.Authority.CountRequests())
}

func TestReadOnlyDatabaseGivesNoUncountedGuess(t *testing.T) {
	server := servertest.Start(t)
	guest := server.NewGuest()
	credentials := guest.GetCredentials(api.PurposeReprint, resident)

	server.RestartWithReadOnlyDatabase(true)

	guest.Post("/service/reprint", credentials.WithWrongCode()).RequireError(api.ErrorCodeServiceUnavailable)
}

func TestReadOnlyDatabaseSendsNoCode(t *testing.T) {
	server := servertest.Start(t)
	server.RestartWithReadOnlyDatabase(true)
	defer verifyNoNewGoroutines(t, server)()

	server.NewGuest().StartChallenge(api.PurposeReprint, resident.IdentityNumber).RequireError(api.ErrorCodeServiceUnavailable)

	assert.Empty(t, server.ListMessages(resident.Mobile))
}

func TestLockedDatabaseRefusesEveryWaitingRequest(t *testing.T) {
	const requestCount = 100
	server := servertest.Start(t)
	defer verifyNoNewGoroutines(t, server)()
	guest := server.NewGuest()
	credentials := guest.GetCredentials(api.PurposeReprint, resident)
	defer server.LockDatabase()()

	responses := guest.PostInParallel("/service/reprint", slices.Repeat([]servertest.Body{credentials}, requestCount))

	assert.Equal(t, map[api.ErrorCode]int{api.ErrorCodeServiceUnavailable: requestCount}, servertest.CountErrorCodes(responses))
	assert.Zero(t, server.Authority.CountRequests())
}
