package mailer

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"errors"
	"fmt"
	"net"
	"time"

	"github.com/wneessen/go-mail"
	"github.com/wneessen/go-mail/smtp"
)

// sessionTimeout limits a whole SMTP session.
const sessionTimeout = 8 * time.Second

// SMTPConfig holds the settings of an SMTPSender.
type SMTPConfig struct {
	Host string `env:"SMTP_HOST,notEmpty"`
	Port int    `env:"SMTP_PORT" envDefault:"587"`
	// Username is empty for a relay without authentication.
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"SMTP_FROM,notEmpty"`
	// RequiresTLS makes STARTTLS mandatory. Otherwise it is used when the server offers it.
	RequiresTLS bool `env:"SMTP_REQUIRE_TLS" envDefault:"true"`
	// RootCertificates is PEM text that replaces the system's trusted roots. The variable names its file.
	RootCertificates string `env:"SMTP_CA_FILE,file"`
}

// SMTPSender is the Sender for production. It opens one connection for each call.
type SMTPSender struct {
	config SMTPConfig
	// roots is nil for the system's trusted roots.
	roots *x509.CertPool
}

// NewSMTPSender returns a sender, or an error if config.From or config.RootCertificates is malformed.
func NewSMTPSender(config SMTPConfig) (*SMTPSender, error) {
	if err := mail.NewMsg().From(config.From); err != nil {
		return nil, fmt.Errorf("parse SMTP_FROM: %w", err)
	}
	if config.RootCertificates == "" {
		return &SMTPSender{config: config}, nil
	}
	roots := x509.NewCertPool()
	if !roots.AppendCertsFromPEM([]byte(config.RootCertificates)) {
		return nil, errors.New("SMTP_CA_FILE holds no PEM certificate")
	}
	return &SMTPSender{config: config, roots: roots}, nil
}

// Send implements Sender.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	composed := mail.NewMsg()
	if errors.Join(composed.From(s.config.From), composed.To(message.To)) != nil {
		return errors.New("recipient is not a valid mail address")
	}
	composed.Subject(message.Subject)
	composed.SetBodyString(mail.TypeTextPlain, message.Text)

	return s.runSession(ctx, func(client *mail.Client, session *smtp.Client) error {
		err := client.SendWithSMTPClient(session, composed)
		// The text of a SendError names the recipient.
		if sendError, ok := errors.AsType[*mail.SendError](err); ok {
			return fmt.Errorf("send mail: %s (SMTP status %d)", sendError.Reason, sendError.ErrorCode())
		}
		return err
	})
}

// Ping implements Sender.
func (s *SMTPSender) Ping(ctx context.Context) error {
	return s.runSession(ctx, func(_ *mail.Client, session *smtp.Client) error { return session.Noop() })
}

func (s *SMTPSender) runSession(ctx context.Context, use func(*mail.Client, *smtp.Client) error) error {
	ctx, cancel := context.WithTimeout(ctx, sessionTimeout)
	defer cancel()

	// go-mail watches ctx only while dialling, and leaves the connection open after a failed handshake.
	dial := func(dialContext context.Context, network, address string) (net.Conn, error) {
		connection, err := new(net.Dialer).DialContext(dialContext, network, address)
		if err == nil {
			context.AfterFunc(ctx, func() { _ = connection.Close() })
		}
		return connection, err
	}
	client, err := mail.NewClient(s.config.Host, append(s.listOptions(), mail.WithDialContextFunc(dial))...)
	if err != nil {
		return fmt.Errorf("configure SMTP client: %w", err)
	}
	session, err := client.DialToSMTPClientWithContext(ctx)
	if err != nil {
		return fmt.Errorf("connect to SMTP server: %w", err)
	}
	// A failed QUIT does not undo an accepted message.
	defer func() { _ = client.CloseWithSMTPClient(session) }()
	return use(client, session)
}

func (s *SMTPSender) listOptions() []mail.Option {
	tlsPolicy := mail.TLSOpportunistic
	if s.config.RequiresTLS {
		tlsPolicy = mail.TLSMandatory
	}
	tlsConfig := &tls.Config{ServerName: s.config.Host, RootCAs: s.roots}
	options := []mail.Option{mail.WithPort(s.config.Port), mail.WithTLSPolicy(tlsPolicy), mail.WithTLSConfig(tlsConfig)}
	if s.config.Username == "" {
		return options
	}
	return append(options,
		mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover), mail.WithUsername(s.config.Username), mail.WithPassword(s.config.Password))
}
