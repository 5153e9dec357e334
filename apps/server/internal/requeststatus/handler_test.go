package requeststatus

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mohar/server/api"
	"mohar/server/dev/simulator"
)

func TestStatusHasItsDatedHistoryAndRejectionReason(t *testing.T) {
	h := startHarness(t)
	submittedAt := h.fakeClock.Now()
	requestNumber := h.submitAddressUpdate(simulator.RejectedPinCode)
	h.fakeClock.Advance(time.Minute)

	result := h.getPath("/status/"+requestNumber, clientAddress)

	assert.Equal(t, api.StatusReport{
		RequestNumber: requestNumber, Type: api.ServiceTypeAddressUpdate, Status: api.RequestStatusRejected,
		RejectionReason: new(api.RejectionReasonAddressNotVerified),
		History: []api.StatusChange{
			{Status: api.RequestStatusSubmitted, ChangedAt: submittedAt},
			{Status: api.RequestStatusInProcess, ChangedAt: submittedAt.Add(15 * time.Second)},
			{Status: api.RequestStatusRejected, ChangedAt: submittedAt.Add(30 * time.Second)},
		},
	}, result.StatusReport)
}

func TestUnknownRequestIsNotFound(t *testing.T) {
	result := startHarness(t).getPath("/status/"+unknownNumber, clientAddress)

	assert.Equal(t, api.ErrorCodeRequestNotFound, result.Code)
}

func TestStatusReportsAnAuthorityOutage(t *testing.T) {
	h := startHarness(t)
	h.isAuthorityDown.Store(true)

	result := h.getPath("/status/"+unknownNumber, clientAddress)

	assert.Equal(t, api.ErrorCodeAuthorityUnavailable, result.Code)
}

func TestStatusIsRateLimitedPerAddress(t *testing.T) {
	h := startHarness(t)
	path := "/status/" + h.submitAddressUpdate("560001")
	for range queriesPerAddress.Count {
		require.Equal(t, http.StatusOK, h.getPath(path, clientAddress).status)
	}

	result := h.getPath(path, clientAddress)

	assert.Equal(t, api.ErrorCodeRateLimited, result.Code)
	assert.Equal(t, "1", result.retryAfter)
	assert.Equal(t, http.StatusOK, h.getPath(path, otherAddress).status)
}
