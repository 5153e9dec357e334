package requeststatus

import (
	"context"
	"encoding/json"
	"errors"
	"net/http"
	"slices"
	"sync"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"mohar/server/api"
	"mohar/server/internal/apierror"
	"mohar/server/internal/authority"
	"mohar/server/internal/caller"
)

const (
	maxMessageBytes      = 4 << 10
	maxSubscriptionCount = 50
	// readBufferBytes is small because every idle connection holds one.
	readBufferBytes = 256
)

var upgrader = websocket.Upgrader{
	HandshakeTimeout: writeTimeout,
	ReadBufferSize:   readBufferBytes,
	WriteBufferPool:  &sync.Pool{},
	// React Native derives Origin from the URL. The stream uses no cookie, so any origin is safe.
	CheckOrigin: func(*http.Request) bool { return true },
	// The router writes the coded error response.
	Error: func(http.ResponseWriter, *http.Request, int, error) {},
}

// upgradeResponse defers the handshake until the generated router provides the response writer.
type upgradeResponse func(http.ResponseWriter) error

func (upgrade upgradeResponse) VisitOpenEventStreamResponse(writer http.ResponseWriter) error {
	return upgrade(writer)
}

// OpenEventStream implements GET /events.
func (h *Handler) OpenEventStream(ctx context.Context, _ api.OpenEventStreamRequestObject) (api.OpenEventStreamResponseObject, error) {
	address := caller.FromContext(ctx).Address
	if err := h.handshakeLimiter.Allow(address); err != nil {
		return nil, err
	}
	request, isPresent := ctx.Value(gin.ContextRequestKey).(*http.Request)
	if !isPresent {
		return nil, errors.New("context of OpenEventStream holds no *http.Request")
	}
	return upgradeResponse(func(writer http.ResponseWriter) error { return h.upgrade(writer, request, address) }), nil
}

// upgrade hands the connection to a new goroutine, so the HTTP server frees its buffers and stack.
func (h *Handler) upgrade(writer http.ResponseWriter, request *http.Request, address string) error {
	if err := h.registry.reserve(address); err != nil {
		return err
	}
	// Gin only records this status, for the request log. The upgrader writes the response itself.
	writer.WriteHeader(http.StatusSwitchingProtocols)
	socket, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		h.registry.release(address)
		return apierror.Wrap(api.ErrorCodeInvalidRequest, "request is not a WebSocket handshake", err)
	}
	c := newConnection(socket, h.clock.Now())
	go func() {
		defer h.registry.release(address)
		h.registry.serve(c, func(ctx context.Context) { h.readSubscriptions(ctx, c, address) })
	}()
	return nil
}

// readSubscriptions returns when the connection fails or the client violates the protocol.
func (h *Handler) readSubscriptions(ctx context.Context, c *connection, address string) {
	for {
		_, message, err := c.socket.ReadMessage()
		if err != nil {
			return
		}
		// Decoding and relaying need a deep stack, which this goroutine would keep while it is idle.
		isOpen := make(chan bool)
		go func() { isOpen <- h.applySubscription(ctx, c, address, message) }()
		if !<-isOpen {
			return
		}
	}
}

// applySubscription reports whether c is still open.
func (h *Handler) applySubscription(ctx context.Context, c *connection, address string, message []byte) bool {
	requestNumbers, isValid := parseSubscription(message)
	if !isValid {
		c.close(websocket.ClosePolicyViolation, api.ErrorCodeInvalidRequest)
		return false
	}
	if h.queryLimiter.Allow(address) != nil {
		c.close(websocket.CloseTryAgainLater, api.ErrorCodeRateLimited)
		return false
	}
	c.replaceSubscriptions(requestNumbers)
	// After a failure the subscriptions stay, and Poll sends the reports or returns the error.
	if reports, err := h.fetchReports(ctx, requestNumbers); err == nil {
		c.sendChanges(reports)
	}
	return true
}

func parseSubscription(message []byte) (requestNumbers []string, isValid bool) {
	var subscription api.EventSubscription
	if json.Unmarshal(message, &subscription) != nil {
		return nil, false
	}
	requestNumbers = subscription.RequestNumbers
	hasInvalidNumber := slices.ContainsFunc(requestNumbers, func(requestNumber string) bool {
		return !authority.IsValidRequestNumber(requestNumber)
	})
	if requestNumbers == nil || len(requestNumbers) > maxSubscriptionCount || hasInvalidNumber {
		return nil, false
	}
	slices.Sort(requestNumbers)
	return slices.Compact(requestNumbers), true
}
