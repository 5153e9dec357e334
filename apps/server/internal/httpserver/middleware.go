package httpserver

import (
	"bytes"
	"context"
	"io"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/jonboulle/clockwork"

	"mohar/server/internal/caller"
	"mohar/server/internal/ratelimit"
)

const (
	maxBodyBytes = 16 << 10
	// requestTimeout leaves time for a coded error to arrive before the app's 20 s timeout.
	requestTimeout  = 15 * time.Second
	eventStreamPath = "/events"
)

// requestsPerAddress is generous because many residents share one carrier address.
var requestsPerAddress = ratelimit.Policy{Count: 6000, Period: time.Minute}

func setResponseHeaders(clock clockwork.Clock) gin.HandlerFunc {
	return func(c *gin.Context) {
		// The app corrects its TOTP clock from Date, so it comes from the clock that checks the codes.
		c.Header("Date", clock.Now().UTC().Format(http.TimeFormat))
		c.Header("Cache-Control", "no-store")
		c.Header("X-Content-Type-Options", "nosniff")
	}
}

func identifyCaller(c *gin.Context) {
	c.Request = c.Request.WithContext(caller.NewContext(c.Request.Context(), c.ClientIP(), c.GetHeader("Authorization")))
}

func limitRequestRate(clock clockwork.Clock) gin.HandlerFunc {
	limiter := ratelimit.New(requestsPerAddress, clock)
	return func(c *gin.Context) {
		if err := limiter.Allow(caller.FromContext(c.Request.Context()).Address); err != nil {
			writeError(c, err)
		}
	}
}

func limitDuration(c *gin.Context) {
	if c.FullPath() == eventStreamPath {
		return
	}
	ctx, cancel := context.WithTimeout(c.Request.Context(), requestTimeout)
	defer cancel()
	c.Request = c.Request.WithContext(ctx)
	c.Next()
}

func limitBodySize(c *gin.Context) {
	if c.Request.ContentLength > maxBodyBytes {
		rejectOversizedBody(c)
		return
	}
	if c.Request.ContentLength >= 0 {
		return
	}
	// A chunked body declares no length.
	body, err := io.ReadAll(io.LimitReader(c.Request.Body, maxBodyBytes+1))
	switch {
	case err != nil:
		writeError(c, errInvalidRequest)
	case len(body) > maxBodyBytes:
		rejectOversizedBody(c)
	default:
		c.Request.Body = io.NopCloser(bytes.NewReader(body))
	}
}

// rejectOversizedBody closes the connection. To keep it, net/http would read the rest of the body before it responds.
func rejectOversizedBody(c *gin.Context) {
	c.Header("Connection", "close")
	writeError(c, errBodyTooLarge)
}
