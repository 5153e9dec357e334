// Package app wires the features into one server. Every entry point calls it with its own Dependencies.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"os"
	"path/filepath"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"
	"golang.org/x/sync/errgroup"

	"mohar/server/internal/config"
	"mohar/server/internal/database"
	"mohar/server/internal/httpserver"
)

// App is a wired server that does not listen yet.
type App struct {
	// APIHandler serves the public API.
	APIHandler http.Handler
	// MetricsHandler serves GET /metrics, which belongs on a private address.
	MetricsHandler http.Handler

	db       *database.Database
	features *features
	logger   *slog.Logger
}

// Run serves the API and runs the scheduled jobs until ctx is done, then shuts down gracefully.
func Run(ctx context.Context, settings config.Config, deps Dependencies) (err error) {
	server, err := New(ctx, settings, deps)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, server.Close()) }()

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		server.RunJobs(ctx)
		return nil
	})
	group.Go(func() error {
		return httpserver.ListenAndServe(ctx, fmt.Sprintf(":%d", settings.Port), server.APIHandler, deps.Logger.With("listener", "api"))
	})
	if settings.MetricsAddress != "" {
		group.Go(func() error {
			return httpserver.ListenAndServe(ctx, settings.MetricsAddress, server.MetricsHandler, deps.Logger.With("listener", "metrics"))
		})
	}
	return group.Wait()
}

// New opens the database in settings.DataDirectory and wires the features. Call Close when done.
func New(ctx context.Context, settings config.Config, deps Dependencies) (*App, error) {
	if err := os.MkdirAll(settings.DataDirectory, 0o700); err != nil {
		return nil, fmt.Errorf("create DATA_DIRECTORY: %w", err)
	}
	db, err := database.Open(ctx, filepath.Join(settings.DataDirectory, database.FileName))
	if err != nil {
		return nil, err
	}
	wiredFeatures, err := newFeatures(ctx, settings, deps, db)
	if err != nil {
		return nil, errors.Join(err, db.Close())
	}

	metrics := prometheus.NewRegistry()
	metrics.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	metricsRouter := http.NewServeMux()
	metricsRouter.Handle("GET /metrics", promhttp.HandlerFor(metrics, promhttp.HandlerOpts{}))

	apiRouter, err := httpserver.NewRouter(wiredFeatures, httpserver.Options{
		TrustedProxies: settings.TrustedProxies,
		Middleware:     deps.Middleware,
		Clock:          deps.Clock,
		Logger:         deps.Logger,
		Metrics:        metrics,
	})
	if err != nil {
		return nil, errors.Join(err, db.Close())
	}
	return &App{APIHandler: apiRouter, MetricsHandler: metricsRouter, db: db, features: wiredFeatures, logger: deps.Logger}, nil
}

// Close closes the WebSockets, waits for background deliveries and closes the database.
func (a *App) Close() error {
	a.features.statusHandler.Close() //nolint:staticcheck // The selector says which feature closes.
	a.features.challenges.Close()
	return a.db.Close()
}
