package mailer_test

import (
	"context"
	"net"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mohar/server/internal/mailer"
	"mohar/server/test/smtptest"
)

var message = mailer.Message{To: "meera@example.org", Subject: "Your code", Text: "123456 is your code."}

func newSender(t *testing.T, settings mailer.SMTPConfig) *mailer.SMTPSender {
	t.Helper()
	sender, err := mailer.NewSMTPSender(settings)
	require.NoError(t, err)
	return sender
}

func TestMessageReachesTheSMTPServer(t *testing.T) {
	server := smtptest.Start(t)

	require.NoError(t, newSender(t, server.Config).Send(t.Context(), message))

	received := server.ListMessages(message.To)
	require.Len(t, received, 1)
	assert.Equal(t, message.Subject, received[0].Subject)
	assert.Equal(t, message.Text, strings.TrimSpace(received[0].Text))
}

func TestNothingIsSentWithoutRequiredTLS(t *testing.T) {
	server := smtptest.Start(t)
	server.Config.RequiresTLS = true

	require.ErrorContains(t, newSender(t, server.Config).Send(t.Context(), message), "STARTTLS")

	assert.Empty(t, server.ListMessages(message.To))
}

func TestMessageIsSentAfterSTARTTLSAndAuthentication(t *testing.T) {
	server := smtptest.StartWithTLS(t)

	require.NoError(t, newSender(t, server.Config).Send(t.Context(), message))

	assert.Len(t, server.ListMessages(message.To), 1)
}

func TestNothingIsSentWithAWrongPassword(t *testing.T) {
	server := smtptest.StartWithTLS(t)
	server.Config.Password = "wrong password"

	require.ErrorContains(t, newSender(t, server.Config).Send(t.Context(), message), "535")

	assert.Empty(t, server.ListMessages(message.To))
}

func TestNothingIsSentToAServerWithAnUntrustedCertificate(t *testing.T) {
	server := smtptest.StartWithTLS(t)
	server.Config.RootCertificates = ""

	require.ErrorContains(t, newSender(t, server.Config).Send(t.Context(), message), "certificate")

	assert.Empty(t, server.ListMessages(message.To))
}

func TestErrorDoesNotNameTheRejectedRecipient(t *testing.T) {
	err := newSender(t, smtptest.Start(t).Config).Send(t.Context(), mailer.Message{To: smtptest.UnknownRecipient, Text: "text"})

	require.ErrorContains(t, err, "550")
	assert.NotContains(t, err.Error(), smtptest.UnknownRecipient)
}

func TestSilentServerDoesNotOutlastTheContext(t *testing.T) {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	sender := newSender(t, mailer.SMTPConfig{Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, From: message.To})
	ctx, cancel := context.WithTimeout(t.Context(), 500*time.Millisecond)
	defer cancel()

	require.ErrorIs(t, sender.Ping(ctx), net.ErrClosed)
}
