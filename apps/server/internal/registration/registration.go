// Package registration stores the link between a resident and one phone: its device secret,
// identity tokens and TOTP seeds.
package registration

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"time"

	"github.com/jonboulle/clockwork"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"mohar/server/api"
	"mohar/server/internal/apierror"
	"mohar/server/internal/database"
	"mohar/server/internal/secret"
)

const (
	idleLifetime = 365 * 24 * time.Hour
	// A device secret has 128 random bits, so a higher cost would add latency and no protection.
	deviceSecretCost = bcrypt.MinCost
)

var (
	errRevoked            = apierror.New(api.ErrorCodeRegistrationRevoked, "registration is revoked or expired")
	errWrongDeviceSecret  = apierror.New(api.ErrorCodeInvalidToken, "deviceSecret does not match the registration")
	errReissueUnavailable = apierror.New(api.ErrorCodeOtpExpired, "the registration of challengeId was used or revoked")
)

// Registration is a row of the registrations table. A resident has at most one.
type Registration struct {
	ID                    string
	ResidentHMAC          []byte
	ChallengeID           string
	DeviceSecretHash      []byte
	EncryptedSeed         []byte
	SeedVersion           int
	PreviousEncryptedSeed []byte
	PreviousSeedVersion   int
	IsUsed                bool
	ExpiresAt             int64
}

// Credentials holds the secrets that a newly registered phone stores.
type Credentials struct {
	RegistrationID string
	DeviceSecret   string
	Seed           Seed
}

// Service manages registrations.
type Service struct {
	db    *database.Database
	keys  *secret.Keys
	clock clockwork.Clock
}

// NewService returns a Service.
func NewService(db *database.Database, keys *secret.Keys, clock clockwork.Clock) *Service {
	return &Service{db: db, keys: keys, clock: clock}
}

// Register creates the resident's registration and revokes the previous one. If challengeID already
// created it and the phone has not used it, the registration gets a new device secret instead.
// isReplay states that challengeID is consumed, so it cannot create a registration again.
func (s *Service) Register(residentHMAC []byte, challengeID string, isReplay bool) (Credentials, error) {
	deviceSecret := rand.Text()
	deviceSecretHash, err := bcrypt.GenerateFromPassword([]byte(deviceSecret), deviceSecretCost)
	if err != nil {
		return Credentials{}, fmt.Errorf("hash device secret: %w", err)
	}

	var stored *Registration
	err = s.db.WriteDurably(func(tx *gorm.DB) (err error) {
		if stored, err = s.findActive(tx, "resident_hmac", residentHMAC); err != nil && !errors.Is(err, errRevoked) {
			return err
		}
		isFromSameChallenge := stored != nil && stored.ChallengeID == challengeID
		switch {
		case isFromSameChallenge && !stored.IsUsed:
			return tx.Model(stored).Update("device_secret_hash", deviceSecretHash).Error
		case isFromSameChallenge || isReplay:
			return errReissueUnavailable
		}
		stored = &Registration{ResidentHMAC: residentHMAC, ChallengeID: challengeID, DeviceSecretHash: deviceSecretHash}
		return s.replace(tx, stored)
	})
	if err != nil {
		return Credentials{}, err
	}
	seed, err := s.decryptCurrentSeed(stored)
	return Credentials{RegistrationID: stored.ID, DeviceSecret: deviceSecret, Seed: seed}, err
}

// Revoke deletes a registration with its seeds. Its tokens stop working at once.
func (s *Service) Revoke(registrationID string) error {
	return s.db.WriteDurably(func(tx *gorm.DB) error {
		return tx.Where("id = ?", registrationID).Delete(&Registration{}).Error
	})
}

// DeleteExpired deletes idle registrations, and TOTP steps that can no longer be replayed.
func (s *Service) DeleteExpired(ctx context.Context) error {
	return errors.Join(
		database.DeleteExpired[string](ctx, s.db, &Registration{}, "id", s.clock.Now()),
		database.DeleteExpired[[]byte](ctx, s.db, &consumedTOTPStep{}, "key_hmac", s.clock.Now()),
	)
}

// replace gives created an ID and a seed, and stores it in place of the resident's previous registration.
func (s *Service) replace(tx *gorm.DB, created *Registration) error {
	created.ID = secret.GenerateID()
	created.ExpiresAt = s.clock.Now().Add(idleLifetime).UnixMilli()
	if err := s.assignNewSeed(created); err != nil {
		return err
	}
	if err := tx.Where("resident_hmac = ?", created.ResidentHMAC).Delete(&Registration{}).Error; err != nil {
		return err
	}
	return tx.Create(created).Error
}

// findActive returns the unexpired registration with the given value in a unique column, or errRevoked.
func (s *Service) findActive(session *gorm.DB, column string, value any) (*Registration, error) {
	var stored Registration
	err := session.Take(&stored, column+" = ? AND expires_at > ?", value, s.clock.Now().UnixMilli()).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, errRevoked
	}
	if err != nil {
		return nil, fmt.Errorf("find registration by %s: %w", column, err)
	}
	return &stored, nil
}

func (r *Registration) checkDeviceSecret(deviceSecret string) error {
	if bcrypt.CompareHashAndPassword(r.DeviceSecretHash, []byte(deviceSecret)) != nil {
		return errWrongDeviceSecret
	}
	return nil
}
