// Package smtptest runs a real SMTP server on loopback for tests.
package smtptest

import (
	"io"
	"mime/quotedprintable"
	"net"
	"net/mail"
	"slices"
	"sync"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"mohar/server/internal/mailer"
)

// UnknownRecipient is rejected with a reply that quotes it, as real servers do.
const UnknownRecipient = "unknown@example.org"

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
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	server := &Server{
		Config:   mailer.SMTPConfig{Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, From: "Mohar <no-reply@example.org>"},
		listener: listener,
	}
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &session{server: server}, nil }))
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
	recipient string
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

func (s *session) Mail(string, *smtp.MailOptions) error { return nil }
func (s *session) Reset()                               {}
func (s *session) Logout() error                        { return nil }
