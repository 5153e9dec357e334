package registration

import (
	"errors"
	"fmt"
	"strconv"
	"time"

	"github.com/pquerna/otp/hotp"
	"github.com/pquerna/otp/totp"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"mohar/server/api"
	"mohar/server/internal/apierror"
)

const (
	stepSeconds = 30
	// consumedStepLifetime outlasts the three steps during which a code is accepted.
	consumedStepLifetime = 4 * stepSeconds * time.Second
)

var errTOTPConsumed = apierror.New(api.ErrorCodeTotpConsumed, "the TOTP of this time step is consumed")

// Seed is a TOTP seed in Base32, with its version.
type Seed struct {
	Secret  string
	Version int
}

type consumedTOTPStep struct {
	KeyHMAC   []byte `gorm:"primaryKey"`
	ExpiresAt int64
}

// RotateSeed replaces the seed. The one with heldVersion, which the phone has now, stays valid with
// the token until the new one is used, so a lost response breaks nothing.
func (s *Service) RotateSeed(holder *Registration, deviceSecret string, heldVersion int) (Seed, error) {
	if err := holder.checkDeviceSecret(deviceSecret); err != nil {
		return Seed{}, err
	}
	var stored *Registration
	err := s.db.WriteDurably(func(tx *gorm.DB) (err error) {
		if stored, err = s.findActive(tx, "id", holder.ID); err != nil {
			return err
		}
		if heldVersion == stored.SeedVersion {
			stored.PreviousEncryptedSeed, stored.PreviousSeedVersion = stored.EncryptedSeed, stored.SeedVersion
		} else if heldVersion != stored.PreviousSeedVersion {
			stored.PreviousEncryptedSeed, stored.PreviousSeedVersion = nil, 0
		}
		if err := s.assignNewSeed(stored); err != nil {
			return err
		}
		return tx.Save(stored).Error
	})
	if err != nil {
		return Seed{}, err
	}
	return s.decryptCurrentSeed(stored)
}

// ConsumeTOTP reports whether code is the resident's TOTP for the current or an adjacent time step,
// and consumes that step within tx. A step that is already consumed gives totp_consumed. A resident
// without a registration has no correct code.
func (s *Service) ConsumeTOTP(tx *gorm.DB, residentHMAC []byte, code string, hasToken bool) (bool, error) {
	stored, err := s.findActive(tx, "resident_hmac", residentHMAC)
	if errors.Is(err, errRevoked) {
		return false, nil
	}
	if err != nil {
		return false, err
	}

	isCurrentSeed, err := s.consumeStep(tx, stored.ID, stored.EncryptedSeed, stored.SeedVersion, code)
	switch {
	case err != nil || stored.PreviousEncryptedSeed == nil:
		return isCurrentSeed, err
	case isCurrentSeed:
		return true, tx.Model(stored).Updates(map[string]any{"previous_encrypted_seed": nil, "previous_seed_version": 0}).Error
	case hasToken:
		return s.consumeStep(tx, stored.ID, stored.PreviousEncryptedSeed, stored.PreviousSeedVersion, code)
	default:
		return false, nil
	}
}

func (s *Service) consumeStep(tx *gorm.DB, registrationID string, encryptedSeed []byte, seedVersion int, code string) (bool, error) {
	seedSecret, err := s.keys.Decrypt(encryptedSeed, registrationID)
	if err != nil {
		return false, err
	}
	now := s.clock.Now()
	currentStep := uint64(max(now.Unix(), 0)) / stepSeconds
	// A TOTP is the HOTP of its time step. The totp package does not report which step matched.
	for _, step := range []uint64{currentStep, currentStep - 1, currentStep + 1} {
		if !hotp.Validate(code, step, seedSecret) {
			continue
		}
		insert := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&consumedTOTPStep{
			KeyHMAC:   s.keys.ComputeHMAC("totp step", registrationID, strconv.Itoa(seedVersion), strconv.FormatUint(step, 10)),
			ExpiresAt: now.Add(consumedStepLifetime).UnixMilli(),
		})
		if insert.Error == nil && insert.RowsAffected == 0 {
			return false, errTOTPConsumed
		}
		return true, insert.Error
	}
	return false, nil
}

func (s *Service) assignNewSeed(target *Registration) error {
	key, err := totp.Generate(totp.GenerateOpts{Issuer: "Mohar", AccountName: target.ID})
	if err != nil {
		return fmt.Errorf("generate TOTP seed: %w", err)
	}
	target.EncryptedSeed = s.keys.Encrypt(key.Secret(), target.ID)
	target.SeedVersion++
	return nil
}

func (s *Service) decryptCurrentSeed(stored *Registration) (Seed, error) {
	seedSecret, err := s.keys.Decrypt(stored.EncryptedSeed, stored.ID)
	return Seed{Secret: seedSecret, Version: stored.SeedVersion}, err
}
