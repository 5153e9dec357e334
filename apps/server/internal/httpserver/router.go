// Package httpserver turns the API's handlers into an HTTP server: validation, limits, errors, logs and metrics.
package httpserver

import (
	"fmt"
	"log/slog"
	"net/http"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"
	"github.com/jonboulle/clockwork"
	ginmiddleware "github.com/oapi-codegen/gin-middleware"
	"github.com/prometheus/client_golang/prometheus"

	"mohar/server/api"
)

// Options configures NewRouter.
type Options struct {
	TrustedProxies []string
	// Middleware runs before routing and validation.
	Middleware []gin.HandlerFunc
	Clock      clockwork.Clock
	Logger     *slog.Logger
	Metrics    prometheus.Registerer
}

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter returns the HTTP handler of the API.
func NewRouter(handlers api.StrictServerInterface, options Options) (http.Handler, error) {
	specification, err := openapi3.NewLoader().LoadFromData(api.Specification)
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}

	engine := gin.New()
	engine.ContextWithFallback = true
	engine.RedirectTrailingSlash = false
	engine.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := engine.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	engine.Use(observeRequests(options.Logger, options.Metrics), recoverPanics(), setResponseHeaders(options.Clock))
	engine.Use(options.Middleware...)
	engine.NoRoute(func(c *gin.Context) { writeError(c, errRouteNotFound) })

	routes := engine.Group("", identifyCaller, limitRequestRate(options.Clock), limitDuration, limitBodySize,
		ginmiddleware.OapiRequestValidatorWithOptions(specification, &ginmiddleware.Options{
			// The validator's message can quote the request, so it is neither sent nor logged.
			ErrorHandler: func(c *gin.Context, _ string, _ int) { writeError(c, errInvalidRequest) },
			// Handlers check the token, because it must belong to the resident named in the body.
			Options: openapi3filter.Options{AuthenticationFunc: openapi3filter.NoopAuthenticationFunc},
		}))
	strictHandler := api.NewStrictHandlerWithOptions(handlers, []api.StrictMiddlewareFunc{detachContext}, api.StrictGinServerOptions{
		RequestErrorHandlerFunc:  func(c *gin.Context, _ error) { writeError(c, errInvalidRequest) },
		HandlerErrorFunc:         writeError,
		ResponseErrorHandlerFunc: writeError,
	})
	api.RegisterHandlersWithOptions(routes, strictHandler, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, _ error, _ int) { writeError(c, errInvalidRequest) },
	})
	return engine, nil
}

// detachContext gives handlers a copy of the Gin context, which delegates to the request's context.
// Gin reuses the original for another request while goroutines of net/http may still read it.
func detachContext(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}
