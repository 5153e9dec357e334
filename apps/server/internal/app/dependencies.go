package app

import (
	"log/slog"

	"github.com/gin-gonic/gin"
	"github.com/jonboulle/clockwork"

	"mohar/server/internal/authority"
	"mohar/server/internal/captcha"
	"mohar/server/internal/mailer"
	"mohar/server/internal/signing"
)

// Dependencies holds what differs between entry points. Only Middleware is optional.
//
// An entry point calls Run(ctx, settings, dependencies), which serves until ctx is done.
type Dependencies struct {
	Authority *authority.Client
	Mail      mailer.Sender
	KeyRing   *signing.KeyRing
	// MasterKey has at least secret.MasterKeyLength random bytes. Changing it revokes every registration.
	MasterKey []byte
	// CaptchaDigits returns the answer of each new captcha, such as captcha.GenerateDigits.
	CaptchaDigits captcha.DigitSource
	Clock         clockwork.Clock
	Logger        *slog.Logger
	// Middleware runs before routing and validation.
	Middleware []gin.HandlerFunc
}
