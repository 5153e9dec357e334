package requeststatus

import (
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mohar/server/api"
	"mohar/server/dev/simulator"
	"mohar/server/internal/authority"
)

const stepInterval = simulator.DefaultStepInterval

func TestSubscriberReceivesEachStatusOnce(t *testing.T) {
	h := startHarness(t)
	socket := h.openSubscription(h.submitAddressUpdate("560001"))

	h.advanceAndPoll(0)
	h.advanceAndPoll(stepInterval)
	h.advanceAndPoll(0)
	h.advanceAndPoll(stepInterval)

	assert.Equal(t, api.RequestStatusInProcess, h.readReport(socket).Status)
	assert.Equal(t, api.RequestStatusCompleted, h.readReport(socket).Status)
}

func TestSubscriptionReplacesThePreviousOne(t *testing.T) {
	h := startHarness(t)
	socket := h.openSubscription(h.submitAddressUpdate("560001"))
	currentNumber := h.submitAddressUpdate("560002")
	h.subscribe(socket, currentNumber)
	h.readReport(socket)

	h.advanceAndPoll(stepInterval)
	h.Close()

	assert.Equal(t, currentNumber, h.readReport(socket).RequestNumber)
	assert.Equal(t, websocket.CloseGoingAway, h.readCloseCode(socket))
}

func TestPollMakesOneRelayCallForAllSockets(t *testing.T) {
	h := startHarness(t)
	for range 5 {
		h.openSubscription(h.submitAddressUpdate("560001"))
	}
	h.relayCallCount.Store(0)

	h.advanceAndPoll(stepInterval)

	assert.EqualValues(t, 1, h.relayCallCount.Load())
}

func TestFinishedAndUnknownRequestsAreNotPolled(t *testing.T) {
	h := startHarness(t)
	finishedNumber := h.submitAddressUpdate("560001")
	h.fakeClock.Advance(2 * stepInterval)
	socket := h.openSocket()
	h.subscribe(socket, unknownNumber, finishedNumber)
	require.Equal(t, finishedNumber, h.readReport(socket).RequestNumber)
	h.relayCallCount.Store(0)

	h.advanceAndPoll(stepInterval)

	assert.Zero(t, h.relayCallCount.Load())
}

func TestSubscriptionMadeDuringAnOutageIsServedAfterIt(t *testing.T) {
	h := startHarness(t)
	requestNumber := h.submitAddressUpdate("560001")
	h.isAuthorityDown.Store(true)
	socket := h.openSocket()
	h.subscribe(socket, requestNumber)
	h.waitUntil(func() bool { return h.relayCallCount.Load() == 1 })
	require.ErrorIs(t, h.Poll(t.Context()), authority.ErrUnavailable)

	h.isAuthorityDown.Store(false)
	h.advanceAndPoll(0)

	assert.Equal(t, requestNumber, h.readReport(socket).RequestNumber)
}

func TestLateResponseDoesNotMoveAStatusBackwards(t *testing.T) {
	c := &connection{}
	c.replaceSubscriptions([]string{unknownNumber})
	require.Len(t, c.takeChanges(reportsByNumber{unknownNumber: {History: make([]api.StatusChange, 2)}}), 1)

	changes := c.takeChanges(reportsByNumber{unknownNumber: {History: make([]api.StatusChange, 1)}})

	assert.Empty(t, changes)
}

func FuzzParseSubscription(f *testing.F) {
	f.Add([]byte(`{"requestNumbers":["AAAAAAAAAAAAAAAA","AAAAAAAAAAAAAAAA"]}`))
	f.Add([]byte(`{"requestNumbers":[null]}`))
	f.Fuzz(func(t *testing.T, message []byte) {
		requestNumbers, _ := parseSubscription(message)

		assert.LessOrEqual(t, len(requestNumbers), maxSubscriptionCount)
		assert.IsIncreasing(t, requestNumbers)
		for _, requestNumber := range requestNumbers {
			assert.Regexp(t, `^[A-Z2-7]{16}$`, requestNumber)
		}
	})
}
