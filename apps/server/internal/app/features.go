package app

import (
	"context"

	"mohar/server/internal/captcha"
	"mohar/server/internal/centre"
	"mohar/server/internal/claim169"
	"mohar/server/internal/config"
	"mohar/server/internal/dashboard"
	"mohar/server/internal/database"
	"mohar/server/internal/health"
	"mohar/server/internal/history"
	"mohar/server/internal/lock"
	"mohar/server/internal/notification"
	"mohar/server/internal/otp"
	"mohar/server/internal/profile"
	"mohar/server/internal/protectedfile"
	"mohar/server/internal/registration"
	"mohar/server/internal/requeststatus"
	"mohar/server/internal/resident"
	"mohar/server/internal/retrieval"
	"mohar/server/internal/secret"
	"mohar/server/internal/trustedkeys"
	"mohar/server/internal/verification"
)

// The aliases give each embedded Handler its own field name.
type (
	captchaHandler      = captcha.Handler
	centreHandler       = centre.Directory
	dashboardHandler    = dashboard.Handler
	healthHandler       = health.Handler
	historyHandler      = history.Handler
	keysHandler         = trustedkeys.Handler
	lockHandler         = lock.Handler
	otpHandler          = otp.Handler
	profileHandler      = profile.Handler
	retrievalHandler    = retrieval.Handler
	statusHandler       = requeststatus.Handler
	verificationHandler = verification.Handler
)

// features implements api.StrictServerInterface, and holds the services that have scheduled jobs.
type features struct {
	*captchaHandler
	*centreHandler
	*dashboardHandler
	*healthHandler
	*historyHandler
	*keysHandler
	*lockHandler
	*otpHandler
	*profileHandler
	*retrievalHandler
	*statusHandler
	*verificationHandler

	challenges    *otp.Service
	registrations *registration.Service
}

func newFeatures(ctx context.Context, settings config.Config, deps Dependencies, db *database.Database) (*features, error) {
	keys, err := secret.DeriveKeys(deps.MasterKey)
	if err != nil {
		return nil, err
	}
	qrIssuer, err := claim169.NewIssuer(deps.KeyRing.QRKey)
	if err != nil {
		return nil, err
	}
	trustedKeys, err := trustedkeys.NewHandler(deps.KeyRing)
	if err != nil {
		return nil, err
	}
	centres, err := centre.OpenDirectory(ctx, db, deps.Authority)
	if err != nil {
		return nil, err
	}

	captchas := captcha.NewStore(deps.CaptchaDigits, deps.Clock)
	notifier := notification.NewNotifier(deps.Authority, deps.Mail)
	registrations := registration.NewService(db, keys, deps.Clock)
	residents := resident.NewResolver(deps.Authority, registrations, captchas, keys)
	challenges := otp.NewService(otp.Dependencies{
		Database: db, Authority: deps.Authority, Residents: residents, Registrations: registrations,
		Captchas: captchas, Notifier: notifier, Keys: keys, Clock: deps.Clock, Logger: deps.Logger,
		HourlySendsPerContact: settings.HourlySendsPerContact, HourlySendsPerAddress: settings.HourlySendsPerAddress,
	})

	return &features{
		challenges:     challenges,
		registrations:  registrations,
		captchaHandler: captcha.NewHandler(captchas, deps.Clock),
		centreHandler:  centres,
		dashboardHandler: &dashboard.Handler{
			Authority: deps.Authority, Residents: residents, Challenges: challenges,
			Files: protectedfile.NewBuilder(qrIssuer, deps.KeyRing.EkycKey), Clock: deps.Clock,
		},
		healthHandler:  &health.Handler{Database: db},
		historyHandler: &history.Handler{Authority: deps.Authority, Residents: residents},
		keysHandler:    trustedKeys,
		lockHandler:    &lock.Handler{Authority: deps.Authority, Residents: residents, Challenges: challenges},
		otpHandler:     otp.NewHandler(challenges),
		profileHandler: &profile.Handler{
			Authority: deps.Authority, Residents: residents, Challenges: challenges,
			Registrations: registrations, QRIssuer: qrIssuer, Keys: keys, Clock: deps.Clock,
		},
		retrievalHandler:    &retrieval.Handler{Authority: deps.Authority, Challenges: challenges, Notifier: notifier},
		statusHandler:       requeststatus.NewHandler(deps.Authority, deps.Clock),
		verificationHandler: verification.NewHandler(residents, deps.Clock),
	}, nil
}
