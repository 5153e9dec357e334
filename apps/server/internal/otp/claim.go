package otp

import (
	"context"
	"crypto/hmac"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"mohar/server/api"
	"mohar/server/internal/apierror"
)

var errWrongCode = apierror.New(api.ErrorCodeInvalidOtp, "otp is wrong")

// claimRequest asks for a challenge to be reserved for one request.
type claimRequest struct {
	subject       subject
	purpose       api.Purpose
	challengeID   string
	code          string
	requestHMAC   []byte
	isTOTPAllowed bool
}

// claimResult is the outcome of an attempt whose code was compared.
type claimResult struct {
	challenge challenge
	// failure is invalid_otp or otp_blocked for a wrong code, and nil for a correct one.
	failure error
}

// claim compares the code and reserves the challenge for the request.
//
// The limit check, the comparison and the count are one atomic write, and writes never
// interleave. So parallel attempts get no more comparisons than the limit allows, and no
// outcome is returned before it is committed. Every outcome writes, so a database that cannot be
// written answers the same to a wrong and a correct code.
func (s *Service) claim(ctx context.Context, request claimRequest) (claimResult, error) {
	var result claimResult
	err := s.deps.Database.Write(func(tx *gorm.DB) (err error) {
		if result.challenge, err = s.findBoundChallenge(tx, request); err != nil {
			return err
		}
		now := s.deps.Clock.Now()
		counters := s.selectCounters(ctx, request.subject, result.challenge.Channel)
		if err := counters.loadUnblocked(tx, now); err != nil {
			return err
		}

		isCorrect, err := s.compareCode(tx, result.challenge, request)
		if err != nil {
			return err
		}
		if isCorrect {
			return errors.Join(s.reserve(tx, result.challenge, request), counters.recordSuccess(tx))
		}
		if err := counters.recordFailure(tx, now); err != nil {
			return fmt.Errorf("count wrong code: %w", err)
		}
		if result.failure = counters.checkUnblocked(now); result.failure == nil {
			result.failure = errWrongCode
		}
		return nil
	})
	return result, err
}

func (s *Service) findBoundChallenge(tx *gorm.DB, request claimRequest) (challenge, error) {
	stored, err := s.findChallenge(tx, request.challengeID)
	switch {
	case err != nil:
		return challenge{}, err
	case stored.Purpose != request.purpose || !hmac.Equal(stored.SubjectHMAC, request.subject.hmac):
		return challenge{}, errChallengeMismatch
	case stored.Channel == api.ChannelTotp && !request.isTOTPAllowed:
		return challenge{}, errTOTPNotAllowed
	}
	return stored, nil
}

// compareCode accepts the challenge's stored code. For channel totp, that is the code that it
// accepted before, so a retry works after the time step has passed.
func (s *Service) compareCode(tx *gorm.DB, stored challenge, request claimRequest) (bool, error) {
	if hmac.Equal(stored.CodeHMAC, s.computeCodeHMAC(stored.ID, request.code)) {
		return true, nil
	}
	if stored.Channel != api.ChannelTotp {
		return false, nil
	}
	return s.deps.Registrations.ConsumeTOTP(tx, stored.SubjectHMAC, request.code, request.subject.hasToken())
}

func (s *Service) reserve(tx *gorm.DB, stored challenge, request claimRequest) error {
	if stored.RequestHMAC != nil && !hmac.Equal(stored.RequestHMAC, request.requestHMAC) {
		return errChallengeExpired
	}
	return tx.Exec("UPDATE challenges SET request_hmac = ?, code_hmac = ? WHERE id = ?",
		request.requestHMAC, s.computeCodeHMAC(stored.ID, request.code), stored.ID).Error
}

// consume records that the action of the claiming request is done.
func (s *Service) consume(request claimRequest, requestNumber string) error {
	return s.deps.Database.Write(func(tx *gorm.DB) error {
		return tx.Exec("UPDATE challenges SET request_hmac = ?, request_number = ?, is_consumed = TRUE WHERE id = ?",
			request.requestHMAC, requestNumber, request.challengeID).Error
	})
}

// release reopens a challenge whose action changed nothing, so that a corrected request can use its code.
func (s *Service) release(request claimRequest) error {
	return s.deps.Database.Write(func(tx *gorm.DB) error {
		return tx.Exec("UPDATE challenges SET request_hmac = NULL WHERE id = ? AND request_hmac = ? AND NOT is_consumed",
			request.challengeID, request.requestHMAC).Error
	})
}
