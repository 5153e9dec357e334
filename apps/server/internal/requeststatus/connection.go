package requeststatus

import (
	"slices"
	"sync"
	"sync/atomic"
	"time"

	"github.com/gorilla/websocket"

	"mohar/server/api"
)

const (
	writeTimeout       = 2 * time.Second
	pingInterval       = 30 * time.Second
	maxUnansweredPings = 2
)

type subscription struct {
	requestNumber string
	// sentChangeCount is the history length of the last report sent. A history only grows, so a
	// response that arrives late never moves the client's status backwards.
	sentChangeCount int
}

// connection is one WebSocket. Closing its socket ends its reading goroutine, which deregisters it.
type connection struct {
	socket              *websocket.Conn
	unansweredPingCount atomic.Int32
	// nextPingTime is used by Poll only.
	nextPingTime time.Time

	// writeMutex keeps reports in order. It is separate from subscriptionMutex so that Poll can
	// read the subscriptions of a client whose socket is blocked.
	writeMutex        sync.Mutex
	subscriptionMutex sync.Mutex
	subscriptions     []subscription
}

func newConnection(socket *websocket.Conn, currentTime time.Time) *connection {
	c := &connection{socket: socket, nextPingTime: currentTime.Add(pingInterval)}
	socket.SetReadLimit(maxMessageBytes)
	socket.SetPongHandler(func(string) error {
		c.unansweredPingCount.Store(0)
		return nil
	})
	return c
}

func (c *connection) replaceSubscriptions(requestNumbers []string) {
	subscriptions := make([]subscription, len(requestNumbers))
	for index, requestNumber := range requestNumbers {
		subscriptions[index].requestNumber = requestNumber
	}
	c.subscriptionMutex.Lock()
	defer c.subscriptionMutex.Unlock()
	c.subscriptions = subscriptions
}

func (c *connection) appendRequestNumbers(requestNumbers []string) []string {
	c.subscriptionMutex.Lock()
	defer c.subscriptionMutex.Unlock()
	for _, subscribed := range c.subscriptions {
		requestNumbers = append(requestNumbers, subscribed.requestNumber)
	}
	return requestNumbers
}

// sendChanges sends each subscribed report that the client has not received. It closes a socket
// that does not accept them within writeTimeout.
func (c *connection) sendChanges(reports reportsByNumber) {
	c.writeMutex.Lock()
	defer c.writeMutex.Unlock()
	deadline := time.Now().Add(writeTimeout)
	for _, report := range c.takeChanges(reports) {
		if c.socket.SetWriteDeadline(deadline) != nil || c.socket.WriteJSON(report) != nil {
			_ = c.socket.Close()
			return
		}
	}
}

// takeChanges marks the unsent reports as sent and returns them. It ends the subscriptions to
// unknown and finished requests, which cannot change.
func (c *connection) takeChanges(reports reportsByNumber) []*api.StatusReport {
	c.subscriptionMutex.Lock()
	defer c.subscriptionMutex.Unlock()
	var changes []*api.StatusReport
	for index, subscribed := range c.subscriptions {
		if report := reports[subscribed.requestNumber]; report != nil && len(report.History) > subscribed.sentChangeCount {
			c.subscriptions[index].sentChangeCount = len(report.History)
			changes = append(changes, report)
		}
	}
	c.subscriptions = slices.DeleteFunc(c.subscriptions, func(subscribed subscription) bool {
		report, wasQueried := reports[subscribed.requestNumber]
		return wasQueried && (report == nil || isFinal(report))
	})
	return changes
}

// pingIfDue keeps the connection open through proxies, and closes it when the client has gone.
func (c *connection) pingIfDue(currentTime time.Time) {
	if currentTime.Before(c.nextPingTime) {
		return
	}
	c.nextPingTime = currentTime.Add(pingInterval)
	isUnresponsive := c.unansweredPingCount.Add(1) > maxUnansweredPings
	if isUnresponsive || c.socket.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout)) != nil {
		_ = c.socket.Close()
	}
}

// close sends a close frame whose reason is errorCode, if the socket still accepts one.
func (c *connection) close(closeCode int, errorCode api.ErrorCode) {
	frame := websocket.FormatCloseMessage(closeCode, string(errorCode))
	_ = c.socket.WriteControl(websocket.CloseMessage, frame, time.Now().Add(writeTimeout))
	_ = c.socket.Close()
}
