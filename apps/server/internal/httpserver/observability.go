package httpserver

import (
	"log/slog"
	"net/http"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"

	"mohar/server/internal/apierror"
)

// observeRequests logs and measures each request. It records the route's template and never the
// URL, which can hold a coordinate, a challenge ID or a request number.
func observeRequests(logger *slog.Logger, metrics prometheus.Registerer) gin.HandlerFunc {
	durations := promauto.With(metrics).NewHistogramVec(prometheus.HistogramOpts{
		Name: "mohar_http_request_duration_seconds",
		Help: "Duration of API requests by route, HTTP status and error code.",
	}, []string{"route", "status", "code"})

	return func(c *gin.Context) {
		startTime := time.Now()
		c.Next()
		duration := time.Since(startTime)

		route := "unmatched"
		if c.FullPath() != "" {
			route = c.Request.Method + " " + c.FullPath()
		}
		level, code := slog.LevelInfo, ""
		attributes := []slog.Attr{slog.String("route", route), slog.Int("status", c.Writer.Status()), slog.Duration("duration", duration)}
		if lastError := c.Errors.Last(); lastError != nil {
			apiError := apierror.From(lastError.Err)
			code = string(apiError.Code)
			attributes = append(attributes, slog.String("code", code))
			if c.Writer.Status() >= http.StatusInternalServerError {
				level = slog.LevelError
				attributes = append(attributes, slog.String("error", apiError.Error()))
			}
		}
		durations.WithLabelValues(route, strconv.Itoa(c.Writer.Status()), code).Observe(duration.Seconds())
		logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}
