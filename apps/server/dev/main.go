// Command dev runs the server with stand-ins: the authority simulator, an inbox in place of SMTP,
// generated keys and a fixed captcha answer.
package main

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"log"
	"log/slog"
	"os"
	"os/signal"
	"path/filepath"
	"syscall"

	"github.com/gin-gonic/gin"
	"github.com/jonboulle/clockwork"

	"mohar/server/dev/fixture"
	"mohar/server/dev/launcher"
	"mohar/server/internal/app"
	"mohar/server/internal/authority"
	"mohar/server/internal/config"
	"mohar/server/internal/signing"
)

const banner = `
Mohar development server
  API             http://localhost:%d
  Inbox           %s  (fictional residents and their OTPs)
  Captcha answer  %s

`

func main() {
	if err := run(); err != nil {
		log.Fatal(err)
	}
}

func run() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	credential := rand.Text()
	instance, err := launcher.Start(ctx, credential)
	if err != nil {
		return err
	}
	// The simulator stops last, so requests in progress can finish their relay calls.
	serveErr := serveAPI(ctx, instance, credential)
	return errors.Join(serveErr, instance.Stop())
}

func serveAPI(ctx context.Context, instance *launcher.Instance, credential string) error {
	settings, err := config.Load()
	if err != nil {
		return err
	}
	settings.DataDirectory = instance.Settings.DataDirectory

	clock := clockwork.NewRealClock()
	keyRing, err := signing.LoadOrGenerateKeyRing(filepath.Join(settings.DataDirectory, "keys"), clock.Now())
	if err != nil {
		return err
	}
	masterKey, err := loadOrGenerateMasterKey(filepath.Join(settings.DataDirectory, "master.key"))
	if err != nil {
		return err
	}
	authorityClient, err := authority.NewClient(authority.Config{URL: instance.URL, Credential: credential})
	if err != nil {
		return err
	}
	defer authorityClient.Close()

	fmt.Printf(banner, settings.Port, instance.URL, fixture.CaptchaAnswer)
	return app.Run(ctx, settings, app.Dependencies{
		Authority:     authorityClient,
		Mail:          instance.Simulator.MailSender(),
		KeyRing:       keyRing,
		MasterKey:     masterKey,
		CaptchaDigits: fixture.GetCaptchaAnswer,
		Clock:         clock,
		Logger:        slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel})),
		Middleware:    []gin.HandlerFunc{allowPreviewOrigins()},
	})
}
