package otp

import (
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"mohar/server/api"
	"mohar/server/internal/apierror"
)

const (
	codeLength        = 6
	challengeLifetime = 10 * time.Minute
	sendCooldown      = 30 * time.Second
)

var (
	errChallengeExpired  = apierror.New(api.ErrorCodeOtpExpired, "challengeId is unknown, expired or consumed")
	errChallengeMismatch = apierror.New(api.ErrorCodeInvalidOtp, "challengeId is for another resident or purpose")
)

// challenge is a row of the challenges table. It is open while RequestHMAC is nil, claimed by one
// request while that request's action runs or has an unknown outcome, and then consumed.
type challenge struct {
	ID            string
	SubjectHMAC   []byte
	Purpose       api.Purpose
	Channel       api.Channel
	CodeHMAC      []byte
	ResendAt      int64
	ExpiresAt     int64
	RequestHMAC   []byte
	IsConsumed    bool
	RequestNumber string
}

// One statement checks the cooldown and stores the code, so parallel requests send one message.
const storeCodeStatement = `
	INSERT INTO challenges (id, subject_hmac, purpose, channel, code_hmac, resend_at, expires_at, is_consumed, request_number)
	SELECT ?, ?, ?, ?, ?, ?, ?, FALSE, ''
	WHERE NOT EXISTS (SELECT 1 FROM challenges WHERE subject_hmac = ? AND purpose = ? AND channel = ? AND resend_at > ?)
	ON CONFLICT (id) DO UPDATE
	SET code_hmac = excluded.code_hmac, resend_at = excluded.resend_at, expires_at = excluded.expires_at
	WHERE NOT is_consumed`

// storeAfterCooldown inserts issued, or gives its stored row the new code and times. It returns
// rate_limited during the cooldown of the subject, purpose and channel.
func (s *Service) storeAfterCooldown(tx *gorm.DB, issued challenge) error {
	now := s.deps.Clock.Now().UnixMilli()
	result := tx.Exec(storeCodeStatement,
		issued.ID, issued.SubjectHMAC, issued.Purpose, issued.Channel, issued.CodeHMAC, issued.ResendAt, issued.ExpiresAt,
		issued.SubjectHMAC, issued.Purpose, issued.Channel, now)
	if result.Error != nil {
		return fmt.Errorf("store challenge: %w", result.Error)
	}
	if result.RowsAffected > 0 {
		return nil
	}

	var resendAt int64
	err := tx.Model(&challenge{}).Select("COALESCE(MAX(resend_at), 0)").
		Where(challenge{SubjectHMAC: issued.SubjectHMAC, Purpose: issued.Purpose, Channel: issued.Channel}).Scan(&resendAt).Error
	if err != nil {
		return fmt.Errorf("read send cooldown: %w", err)
	}
	retryAfter := max(time.Duration(resendAt-now)*time.Millisecond, time.Second)
	return apierror.NewRetryable(api.ErrorCodeRateLimited, "a code for this purpose was sent less than 30 s ago", retryAfter)
}

// revertCode undoes storeAfterCooldown for a code that was not sent, so that it starts no cooldown.
// previous is the challenge before that call; its ExpiresAt is zero if it was new.
func (s *Service) revertCode(previous challenge) error {
	return s.deps.Database.Write(func(tx *gorm.DB) error {
		return tx.Model(&previous).Select("code_hmac", "resend_at", "expires_at").Updates(&previous).Error
	})
}

func (s *Service) findChallenge(session *gorm.DB, challengeID string) (challenge, error) {
	var stored challenge
	err := session.Take(&stored, "id = ? AND expires_at > ?", challengeID, s.deps.Clock.Now().UnixMilli()).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return challenge{}, errChallengeExpired
	}
	if err != nil {
		return challenge{}, fmt.Errorf("find challenge: %w", err)
	}
	return stored, nil
}

func (s *Service) computeCodeHMAC(challengeID, code string) []byte {
	return s.deps.Keys.ComputeHMAC("code", challengeID, code)
}
