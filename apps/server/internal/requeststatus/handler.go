// Package requeststatus tracks service requests: GET /status/{requestNumber} on demand, and the
// GET /events WebSocket, which is fed by polling the authority.
package requeststatus

import (
	"context"
	"sync"
	"time"

	"github.com/jonboulle/clockwork"

	"mohar/server/api"
	"mohar/server/internal/apierror"
	"mohar/server/internal/authority"
	"mohar/server/internal/caller"
	"mohar/server/internal/ratelimit"
)

var (
	// queriesPerAddress counts status requests and subscription messages: each costs one relay call.
	queriesPerAddress    = ratelimit.Policy{Count: 600, Period: time.Minute}
	handshakesPerAddress = ratelimit.Policy{Count: 120, Period: time.Minute}
)

// Handler serves both routes. Call Poll every PollInterval, and Close at shutdown.
type Handler struct {
	authority        *authority.Client
	clock            clockwork.Clock
	queryLimiter     *ratelimit.Limiter
	handshakeLimiter *ratelimit.Limiter
	registry         *registry
	pollMutex        sync.Mutex
}

// NewHandler returns a Handler that reads statuses from authorityClient.
func NewHandler(authorityClient *authority.Client, clock clockwork.Clock) *Handler {
	return &Handler{
		authority:        authorityClient,
		clock:            clock,
		queryLimiter:     ratelimit.New(queriesPerAddress, clock),
		handshakeLimiter: ratelimit.New(handshakesPerAddress, clock),
		registry:         newRegistry(maxConnectionCount, maxConnectionsPerAddress),
	}
}

// GetRequestStatus implements GET /status/{requestNumber}.
func (h *Handler) GetRequestStatus(ctx context.Context, request api.GetRequestStatusRequestObject) (api.GetRequestStatusResponseObject, error) {
	if err := h.queryLimiter.Allow(caller.FromContext(ctx).Address); err != nil {
		return nil, err
	}
	reports, err := h.fetchReports(ctx, []string{request.RequestNumber})
	if err != nil {
		return nil, err
	}
	report := reports[request.RequestNumber]
	if report == nil {
		return nil, apierror.New(api.ErrorCodeRequestNotFound, "no request has this requestNumber")
	}
	return api.GetRequestStatus200JSONResponse(*report), nil
}

// Close closes every WebSocket, rejects new ones and waits for their goroutines.
// http.Server.Shutdown does none of this for a hijacked connection.
func (h *Handler) Close() {
	h.registry.close()
}
