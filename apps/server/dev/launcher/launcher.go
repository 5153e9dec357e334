// Package launcher runs the authority simulator on loopback, with settings from the environment.
package launcher

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"path/filepath"
	"time"

	"github.com/caarlos0/env/v11"

	"mohar/server/dev/simulator"
)

const readHeaderTimeout = 10 * time.Second

// Settings holds the environment variables of the simulator.
type Settings struct {
	Port          int    `env:"SIMULATOR_PORT" envDefault:"8090"`
	DataDirectory string `env:"DATA_DIRECTORY" envDefault:"data"`
	ResidentCount int    `env:"RESIDENT_COUNT"`
	CentreCount   int    `env:"CENTRE_COUNT"`
	// StepInterval is a duration such as 500ms. Zero selects simulator.DefaultStepInterval.
	StepInterval time.Duration `env:"REQUEST_STEP_INTERVAL"`
}

// Instance is a running simulator.
type Instance struct {
	Settings  Settings
	Simulator *simulator.Simulator
	// URL serves both the relay routes and the inbox.
	URL    string
	server *http.Server
}

// Start starts a simulator that accepts credential and prints messages to standard output.
func Start(ctx context.Context, credential string) (*Instance, error) {
	settings, err := env.ParseAs[Settings]()
	if err != nil {
		return nil, fmt.Errorf("read simulator settings: %w", err)
	}
	// Listening comes first, so a second process fails before it rewrites the journal of the first.
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", fmt.Sprintf("127.0.0.1:%d", settings.Port))
	if err != nil {
		return nil, fmt.Errorf("listen on SIMULATOR_PORT: %w", err)
	}
	authoritySimulator, err := simulator.Open(simulator.Config{
		Credential:    credential,
		DataDirectory: filepath.Join(settings.DataDirectory, "simulator"),
		ResidentCount: settings.ResidentCount,
		CentreCount:   settings.CentreCount,
		StepInterval:  settings.StepInterval,
		MessageLog:    os.Stdout,
	})
	if err != nil {
		return nil, errors.Join(err, listener.Close())
	}

	server := &http.Server{Handler: authoritySimulator, ReadHeaderTimeout: readHeaderTimeout}
	go func() {
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			slog.ErrorContext(ctx, "simulator stopped serving", "error", err)
		}
	}()
	return &Instance{Settings: settings, Simulator: authoritySimulator, URL: "http://" + listener.Addr().String(), server: server}, nil
}

// Stop closes the listener, its connections and the journal.
func (i *Instance) Stop() error {
	return errors.Join(i.server.Close(), i.Simulator.Close())
}
