package requeststatus

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mohar/server/api"
)

func TestInvalidMessageClosesTheSocket(t *testing.T) {
	cases := map[string]struct {
		message      string
		expectedCode int
	}{
		"not JSON":         {"hello", websocket.ClosePolicyViolation},
		"no array":         {"{}", websocket.ClosePolicyViolation},
		"malformed number": {`{"requestNumbers":["1"]}`, websocket.ClosePolicyViolation},
		"51 numbers":       {`{"requestNumbers":[` + strings.Repeat(`"AAAAAAAAAAAAAAAA",`, 50) + `"AAAAAAAAAAAAAAAA"]}`, websocket.ClosePolicyViolation},
		"oversized":        {strings.Repeat(" ", maxMessageBytes+1), websocket.CloseMessageTooBig},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			h := startHarness(t)
			socket := h.openSocket()

			require.NoError(t, socket.WriteMessage(websocket.TextMessage, []byte(testCase.message)))

			assert.Equal(t, testCase.expectedCode, h.readCloseCode(socket))
		})
	}
}

func TestSubscriptionOf50NumbersIsAccepted(t *testing.T) {
	h := startHarness(t)
	requestNumber := h.submitAddressUpdate("560001")
	socket := h.openSocket()

	h.subscribe(socket, append(slices.Repeat([]string{unknownNumber}, 49), requestNumber)...)

	assert.Equal(t, requestNumber, h.readReport(socket).RequestNumber)
}

func TestSubscriptionMessagesAreRateLimited(t *testing.T) {
	h := startHarness(t)
	socket := h.openSocket()

	for range queriesPerAddress.Count + 1 {
		h.subscribe(socket)
	}

	assert.Equal(t, websocket.CloseTryAgainLater, h.readCloseCode(socket))
}

func TestHandshakesAreRateLimitedPerAddress(t *testing.T) {
	h := startHarness(t)
	for range handshakesPerAddress.Count {
		require.NoError(t, h.openSocket().Close())
	}

	_, result := h.dialEvents(clientAddress)

	assert.Equal(t, api.ErrorCodeRateLimited, result.Code)
}

func TestOpenSocketsAreLimitedPerAddress(t *testing.T) {
	h := startHarness(t)
	h.registry.maxCountPerAddress = 1
	h.openSocket()

	_, sameAddressResult := h.dialEvents(clientAddress)
	_, otherAddressResult := h.dialEvents(otherAddress)

	assert.Equal(t, api.ErrorCodeRateLimited, sameAddressResult.Code)
	assert.Equal(t, http.StatusSwitchingProtocols, otherAddressResult.status)
}

func TestOpenSocketsAreLimitedInTotal(t *testing.T) {
	h := startHarness(t)
	h.registry.maxCount = 1
	h.openSocket()

	_, result := h.dialEvents(otherAddress)

	assert.Equal(t, api.ErrorCodeServiceUnavailable, result.Code)
	assert.Equal(t, "30", result.retryAfter)
}

func TestDisconnectFreesItsCapacity(t *testing.T) {
	h := startHarness(t)
	socket := h.openSocket()

	require.NoError(t, socket.Close())

	h.waitUntil(func() bool { return h.countReservations() == 0 })
	assert.Empty(t, h.registry.listConnections())
}

func TestPlainRequestToEventsIsInvalidAndHoldsNoCapacity(t *testing.T) {
	h := startHarness(t)

	result := h.getPath("/events", clientAddress)

	assert.Equal(t, http.StatusBadRequest, result.status)
	assert.Equal(t, api.ErrorCodeInvalidRequest, result.Code)
	assert.Zero(t, h.countReservations())
}

func TestSocketThatAnswersNoPingIsClosed(t *testing.T) {
	h := startHarness(t)
	socket := h.openSocket()
	socket.SetPingHandler(func(string) error { return nil })
	h.waitUntil(func() bool { return len(h.registry.listConnections()) == 1 })

	for range maxUnansweredPings + 1 {
		h.advanceAndPoll(pingInterval)
	}

	assert.Equal(t, websocket.CloseAbnormalClosure, h.readCloseCode(socket))
}

func TestSocketThatAnswersPingsStaysOpen(t *testing.T) {
	h := startHarness(t)
	requestNumber := h.submitAddressUpdate("560001")
	h.fakeClock.Advance(2 * stepInterval)
	socket := h.openSubscription(requestNumber)

	for range maxUnansweredPings + 2 {
		h.advanceAndPoll(pingInterval)

		// Reading the report also reads the ping before it, which sends the pong.
		h.subscribe(socket, requestNumber)
		assert.Equal(t, requestNumber, h.readReport(socket).RequestNumber)
	}
}

func TestCloseEndsOpenSocketsAndRejectsNewOnes(t *testing.T) {
	h := startHarness(t)
	socket := h.openSocket()

	h.Close()

	_, result := h.dialEvents(clientAddress)
	assert.Equal(t, websocket.CloseGoingAway, h.readCloseCode(socket))
	assert.Equal(t, api.ErrorCodeServiceUnavailable, result.Code)
}
