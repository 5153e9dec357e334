// Package otp issues one-time-code challenges and redeems them, each for one action of one resident.
package otp

import (
	"context"
	"errors"
	"log/slog"
	"sync"
	"time"

	"github.com/jonboulle/clockwork"

	"mohar/server/internal/authority"
	"mohar/server/internal/captcha"
	"mohar/server/internal/database"
	"mohar/server/internal/notification"
	"mohar/server/internal/ratelimit"
	"mohar/server/internal/registration"
	"mohar/server/internal/resident"
	"mohar/server/internal/secret"
)

// Dependencies holds the collaborators and limits of a Service.
type Dependencies struct {
	Database      *database.Database
	Authority     *authority.Client
	Residents     *resident.Resolver
	Registrations *registration.Service
	Captchas      *captcha.Store
	Notifier      *notification.Notifier
	Keys          *secret.Keys
	Clock         clockwork.Clock
	Logger        *slog.Logger

	HourlySendsPerContact int
	HourlySendsPerAddress int
}

// Service issues and redeems challenges.
type Service struct {
	deps           Dependencies
	contactLimiter *ratelimit.Limiter
	addressLimiter *ratelimit.Limiter
	// deliveries tracks the retrieval codes that are being sent in the background.
	deliveries sync.WaitGroup
}

// NewService returns a Service. Call Close once it receives no more requests.
func NewService(deps Dependencies) *Service {
	return &Service{
		deps:           deps,
		contactLimiter: ratelimit.New(ratelimit.Policy{Count: deps.HourlySendsPerContact, Period: time.Hour}, deps.Clock),
		addressLimiter: ratelimit.New(ratelimit.Policy{Count: deps.HourlySendsPerAddress, Period: time.Hour}, deps.Clock),
	}
}

// DeleteExpired deletes the expired challenges and failure counters.
func (s *Service) DeleteExpired(ctx context.Context) error {
	return errors.Join(
		database.DeleteExpired[string](ctx, s.deps.Database, &challenge{}, "id", s.deps.Clock.Now()),
		database.DeleteExpired[[]byte](ctx, s.deps.Database, &failureCounter{}, "key_hmac", s.deps.Clock.Now()),
	)
}

// Close waits for the deliveries in progress.
func (s *Service) Close() {
	s.deliveries.Wait()
}
