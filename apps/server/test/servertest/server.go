// Package servertest runs the whole server for a test: real HTTP, a real SQLite file, the authority
// simulator, an SMTP listener and a fake clock.
package servertest

import (
	"bytes"
	"log/slog"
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

	t            *testing.T
	settings     config.Config
	dependencies app.Dependencies
	httpServer   *httptest.Server
	log          *os.File
	guestCount   atomic.Uint32
}

// Start starts a server with the default settings, which overrides can change. It stops when the test ends.
func Start(t *testing.T, overrides ...func(*config.Config)) *Server {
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

// Restart replaces the server with a new one on the same database.
func (s *Server) Restart() {
	s.close()
	s.open()
}

// URL returns the base URL of the API.
func (s *Server) URL() string {
	return s.httpServer.URL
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
}

func (s *Server) close() {
	s.httpServer.Close()
	require.NoError(s.t, s.App.Close())
}
