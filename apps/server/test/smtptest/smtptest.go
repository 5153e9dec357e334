// Package smtptest runs a real SMTP server on loopback for tests.
package smtptest

import (
	"crypto/tls"
	"encoding/pem"
	"io"
	"mime/quotedprintable"
	"net"
	"net/http/httptest"
	"net/mail"
	"slices"
	"sync"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"mohar/server/internal/mailer"
)

// UnknownRecipient is rejected with a reply that quotes it, as real servers do.
const UnknownRecipient = "unknown@example.org"

const username, password = "mohar", "test password"

// Server records the mail that it receives.
type Server struct {
	// Config connects a mailer.SMTPSender to this server.
	Config mailer.SMTPConfig

	listener net.Listener
	mutex    sync.Mutex
	messages []mailer.Message
}

// Start starts a server, which stops when the test ends.
func Start(t testing.TB) *Server {
	t.Helper()
	return start(t, nil)
}

// StartWithTLS starts a server that accepts mail only after STARTTLS and authentication.
func StartWithTLS(t testing.TB) *Server {
	t.Helper()
	// httptest has a certificate for 127.0.0.1, which it exposes only through a started server.
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()

	server := start(t, &tls.Config{Certificates: certificateSource.TLS.Certificates})
	server.Config.RequiresTLS, server.Config.Username, server.Config.Password = true, username, password
	server.Config.RootCertificates = string(pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: certificateSource.Certificate().Raw}))
	return server
}

func start(t testing.TB, tlsConfig *tls.Config) *Server {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	server := &Server{
		Config:   mailer.SMTPConfig{Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, From: "Mohar <no-reply@example.org>"},
		listener: listener,
	}
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{server: server, maySend: tlsConfig == nil}, nil
	}))
	smtpServer.TLSConfig = tlsConfig
	go func() { _ = smtpServer.Serve(listener) }()
	t.Cleanup(func() {
		_ = smtpServer.Close()
		server.Stop()
	})
	return server
}

// Stop makes the server refuse new connections.
func (s *Server) Stop() {
	_ = s.listener.Close()
}

// ListMessages returns the mail to recipient, newest first.
func (s *Server) ListMessages(recipient string) []mailer.Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.DeleteFunc(slices.Clone(s.messages), func(message mailer.Message) bool { return message.To != recipient })
}

type session struct {
	server    *Server
	maySend   bool
	recipient string
}

// AuthMechanisms implements smtp.AuthSession. The library offers them only after STARTTLS.
func (s *session) AuthMechanisms() []string {
	return []string{sasl.Plain}
}

func (s *session) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, offeredUsername, offeredPassword string) error {
		if s.maySend = offeredUsername == username && offeredPassword == password; !s.maySend {
			return smtp.ErrAuthFailed
		}
		return nil
	}), nil
}

func (s *session) Mail(string, *smtp.MailOptions) error {
	if !s.maySend {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (s *session) Rcpt(to string, _ *smtp.RcptOptions) error {
	if to == UnknownRecipient {
		return &smtp.SMTPError{Code: 550, Message: to + " does not exist"}
	}
	s.recipient = to
	return nil
}

func (s *session) Data(reader io.Reader) error {
	parsed, err := mail.ReadMessage(reader)
	if err != nil {
		return err
	}
	text, err := io.ReadAll(quotedprintable.NewReader(parsed.Body))
	if err != nil {
		return err
	}
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	message := mailer.Message{To: s.recipient, Subject: parsed.Header.Get("Subject"), Text: string(text)}
	s.server.messages = slices.Insert(s.server.messages, 0, message)
	return nil
}

func (s *session) Reset()        {}
func (s *session) Logout() error { return nil }
