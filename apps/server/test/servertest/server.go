// Package servertest runs the whole server for a test: real HTTP, a real SQLite file, the authority
// simulator, an SMTP listener and a fake clock.
package servertest

import (
	"bytes"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"os"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"mohar/server/internal/app"
	"mohar/server/internal/config"
	"mohar/server/internal/mailer"
	"mohar/server/internal/secret"
	"mohar/server/internal/signing"
	"mohar/server/test/smtptest"
)

// CaptchaAnswer solves every captcha of a test server.
const CaptchaAnswer = "135790"

// appTimeout is how long the app waits. A request of any test fails if it takes longer.
const appTimeout = 20 * time.Second

// StartTime is the initial time of the clock, at the start of a TOTP step.
var StartTime = time.Date(2027, time.March, 1, 9, 0, 0, 0, time.UTC)

// getKeyRing generates one key ring for all tests, because RSA key generation is slow.
var getKeyRing = sync.OnceValues(func() (*signing.KeyRing, error) {
	keyDirectory, err := os.MkdirTemp("", "mohar-keys")
	if err != nil {
		return nil, err
	}
	defer os.RemoveAll(keyDirectory)
	return signing.GenerateKeyRing(keyDirectory, StartTime)
})

// Server is a running server with its surroundings.
type Server struct {
	App       *app.App
	Clock     *clockwork.FakeClock
	Authority *Authority
	SMTP      *smtptest.Server

	t            testing.TB
	settings     config.Config
	dependencies app.Dependencies
	httpServer   *httptest.Server
	log          *os.File
	guestCount   atomic.Uint32
}

// Start starts a server with the default settings, which overrides can change. It stops when the test ends.
func Start(t testing.TB, overrides ...func(*config.Config)) *Server {
	t.Helper()
	settings, err := env.ParseAsWithOptions[config.Config](env.Options{
		Environment: map[string]string{"DATA_DIRECTORY": t.TempDir(), "TRUSTED_PROXIES": "127.0.0.1"},
	})
	require.NoError(t, err)
	for _, override := range overrides {
		override(&settings)
	}

	clock := clockwork.NewFakeClockAt(StartTime)
	server := &Server{t: t, settings: settings, Clock: clock, Authority: startAuthority(t, clock), SMTP: smtptest.Start(t)}
	server.log, err = os.CreateTemp(t.TempDir(), "log")
	require.NoError(t, err)
	keyRing, err := getKeyRing()
	require.NoError(t, err)
	mailSender, err := mailer.NewSMTPSender(server.SMTP.Config)
	require.NoError(t, err)
	server.dependencies = app.Dependencies{
		Authority:     server.Authority.Client,
		Mail:          mailSender,
		KeyRing:       keyRing,
		MasterKey:     bytes.Repeat([]byte{1}, secret.MasterKeyLength),
		CaptchaDigits: func() string { return CaptchaAnswer },
		Clock:         clock,
		Logger:        slog.New(slog.NewJSONHandler(server.log, &slog.HandlerOptions{Level: slog.LevelDebug})),
	}

	server.open()
	t.Cleanup(func() {
		server.close()
		require.NoError(t, server.log.Close())
	})
	return server
}

// StartJobs runs the scheduled jobs until the test ends, and waits for the first centre sync.
func (s *Server) StartJobs() {
	var jobs sync.WaitGroup
	jobs.Go(func() { s.App.RunJobs(s.t.Context()) })
	s.t.Cleanup(jobs.Wait)
	guest := s.NewGuest()
	require.Eventually(s.t, func() bool { return guest.Get("/centres?pin=560001").Status == http.StatusOK }, appTimeout, 20*time.Millisecond)
}

// Restart replaces the server with a new one on the same database.
func (s *Server) Restart() {
	s.close()
	s.open()
}

// URL returns the base URL of the API.
func (s *Server) URL() string {
	return s.httpServer.URL
}

// CloseIdleConnections closes the pooled connections to the server and to the authority.
func (s *Server) CloseIdleConnections() {
	s.httpServer.Client().CloseIdleConnections()
	s.Authority.Client.Close()
}

// ReadLog returns everything that the server has logged.
func (s *Server) ReadLog() string {
	content, err := os.ReadFile(s.log.Name())
	require.NoError(s.t, err)
	return string(content)
}

func (s *Server) open() {
	var err error
	s.App, err = app.New(s.t.Context(), s.settings, s.dependencies)
	require.NoError(s.t, err)
	s.httpServer = httptest.NewServer(s.App.APIHandler)
	s.httpServer.Client().Timeout = appTimeout
}

func (s *Server) close() {
	s.httpServer.Close()
	require.NoError(s.t, s.App.Close())
}
