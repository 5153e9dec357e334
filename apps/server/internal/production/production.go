// Package production wires the server to the authority, SMTP server and keys that the environment names.
package production

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/jonboulle/clockwork"

	"mohar/server/internal/app"
	"mohar/server/internal/authority"
	"mohar/server/internal/captcha"
	"mohar/server/internal/config"
	"mohar/server/internal/mailer"
	"mohar/server/internal/signing"
)

// Run serves until the process receives SIGINT or SIGTERM.
func Run(captchaDigits captcha.DigitSource) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	settings, required, err := config.LoadProduction()
	if err != nil {
		return err
	}
	keyRing, err := signing.LoadKeyRing(required.KeyDirectory)
	if err != nil {
		return fmt.Errorf("load the key ring in KEY_DIRECTORY: %w", err)
	}
	mailSender, err := mailer.NewSMTPSender(required.SMTP)
	if err != nil {
		return err
	}
	authorityClient, err := authority.NewClient(authority.Config{URL: required.AuthorityURL, Credential: required.AuthorityCredential})
	if err != nil {
		return err
	}
	defer authorityClient.Close()

	return app.Run(ctx, settings, app.Dependencies{
		Authority:     authorityClient,
		Mail:          mailSender,
		KeyRing:       keyRing,
		MasterKey:     required.MasterKey,
		CaptchaDigits: captchaDigits,
		Clock:         clockwork.NewRealClock(),
		Logger:        slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel})),
	})
}
