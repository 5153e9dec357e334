// Command server runs the Mohar API in production. .env.example lists its settings.
package main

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

func main() {
	if err := runServer(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	settings, production, err := config.LoadProduction()
	if err != nil {
		return err
	}
	keyRing, err := signing.LoadKeyRing(production.KeyDirectory)
	if err != nil {
		return fmt.Errorf("load the key ring in KEY_DIRECTORY: %w", err)
	}
	mailSender, err := mailer.NewSMTPSender(production.SMTP)
	if err != nil {
		return err
	}
	authorityClient, err := authority.NewClient(authority.Config{URL: production.AuthorityURL, Credential: production.AuthorityCredential})
	if err != nil {
		return err
	}
	defer authorityClient.Close()

	return app.Run(ctx, settings, app.Dependencies{
		Authority:     authorityClient,
		Mail:          mailSender,
		KeyRing:       keyRing,
		MasterKey:     production.MasterKey,
		CaptchaDigits: captcha.GenerateDigits,
		Clock:         clockwork.NewRealClock(),
		Logger:        slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel})),
	})
}
