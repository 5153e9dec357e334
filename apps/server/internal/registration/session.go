package registration

import (
	"context"
	"strings"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"gorm.io/gorm"

	"mohar/server/api"
	"mohar/server/internal/apierror"
	"mohar/server/internal/caller"
)

const tokenLifetime = 15 * time.Minute

// ErrInvalidToken reports a token that is missing, malformed, expired or another resident's.
var ErrInvalidToken = apierror.New(api.ErrorCodeInvalidToken, "identity token is missing, invalid or for another resident")

// CreateToken exchanges a device secret for an identity token, and extends the registration by a year.
func (s *Service) CreateToken(ctx context.Context, registrationID, deviceSecret string) (string, error) {
	stored, err := s.findActive(s.db.Reader(ctx), "id", registrationID)
	if err != nil {
		return "", err
	}
	if err := stored.checkDeviceSecret(deviceSecret); err != nil {
		return "", err
	}

	now := s.clock.Now()
	err = s.db.Write(func(tx *gorm.DB) error {
		// The condition fails if the registration was revoked or its secret reissued since it was read.
		update := tx.Model(stored).Where("device_secret_hash = ?", stored.DeviceSecretHash).
			Updates(Registration{IsUsed: true, ExpiresAt: now.Add(idleLifetime).UnixMilli()})
		if update.Error == nil && update.RowsAffected == 0 {
			return errRevoked
		}
		return update.Error
	})
	if err != nil {
		return "", err
	}

	return jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		Subject:   stored.ID,
		IssuedAt:  jwt.NewNumericDate(now),
		ExpiresAt: jwt.NewNumericDate(now.Add(tokenLifetime)),
	}).SignedString(s.keys.TokenKey())
}

// Authenticate returns the active registration that the request's token names.
func (s *Service) Authenticate(ctx context.Context) (*Registration, error) {
	scheme, token, _ := strings.Cut(caller.FromContext(ctx).Authorization, " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return nil, ErrInvalidToken
	}
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.keys.TokenKey(), nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.clock.Now))
	if err != nil {
		return nil, ErrInvalidToken
	}
	return s.findActive(s.db.Reader(ctx), "id", claims.Subject)
}
