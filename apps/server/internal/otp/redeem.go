package otp

import (
	"context"
	"errors"
	"net/http"

	"mohar/server/api"
	"mohar/server/internal/apierror"
	"mohar/server/internal/authority"
	"mohar/server/internal/notification"
	"mohar/server/internal/resident"
	"mohar/server/internal/secret"
)

// Attempt is a request that offers a one-time code for an action.
type Attempt struct {
	Purpose     api.Purpose
	Identifier  string
	ChallengeID string
	Code        string
	// Parameters holds the request's other fields. A retry must repeat them.
	Parameters []string
	// RevealsNumber states that the result shows the full number, which TOTP allows only with the token.
	RevealsNumber bool
}

// Grant is the permission to run an action once.
type Grant struct {
	Resident resident.Resident
	// IdempotencyKey goes with every mutation that the action sends to the authority.
	IdempotencyKey string
	Method         authority.AuthenticationMethod
	// IsReplay states that an identical request completed before. The action must change nothing.
	IsReplay bool
	// RequestNumber is what the action of that identical request set it to.
	RequestNumber string
}

// Action runs once a code is accepted. It can run again for a retry, even in parallel, always with
// the same IdempotencyKey. An error with a 4xx status must mean that it changed nothing.
type Action func(grant *Grant) error

// Redeem checks the code of attempt and runs action. The code is consumed only if action succeeds.
func (s *Service) Redeem(ctx context.Context, attempt Attempt, action Action) error {
	target, err := s.resolveForChallenge(ctx, attempt.Identifier, attempt.Purpose)
	if err != nil {
		return err
	}
	rule := purposeRules[attempt.Purpose]
	request := s.newClaimRequest(attempt, newResidentSubject(target))
	result, err := s.claim(ctx, request)
	if err != nil {
		return err
	}
	if result.failure != nil {
		s.recordFailedAuthentication(ctx, target, result.challenge)
		return result.failure
	}

	return s.runAction(request, result.challenge, func(grant *Grant) error {
		grant.Resident = target
		if err := rule.checkResident(target); err != nil {
			return err
		}
		if err := s.sendTOTPNotice(ctx, grant, rule); err != nil {
			return err
		}
		return action(grant)
	})
}

// RedeemRetrieval is Redeem for a challenge that is bound to a name and contact. Its Grant has no Resident.
func (s *Service) RedeemRetrieval(ctx context.Context, body *api.RetrievalRequest, action Action) error {
	request := s.newClaimRequest(Attempt{
		Purpose:     api.PurposeRetrieve,
		ChallengeID: body.ChallengeID,
		Code:        body.Otp,
		Parameters:  []string{string(body.IdentifierType)},
	}, s.newRetrievalSubject(body.Name, body.Contact))
	result, err := s.claim(ctx, request)
	if err != nil {
		return err
	}
	if result.failure != nil {
		return result.failure
	}
	return s.runAction(request, result.challenge, action)
}

func (s *Service) newClaimRequest(attempt Attempt, target subject) claimRequest {
	requestFields := append([]string{"request", attempt.ChallengeID, attempt.Identifier}, attempt.Parameters...)
	return claimRequest{
		subject:       target,
		purpose:       attempt.Purpose,
		challengeID:   attempt.ChallengeID,
		code:          attempt.Code,
		requestHMAC:   s.deps.Keys.ComputeHMAC(requestFields...),
		isTOTPAllowed: purposeRules[attempt.Purpose].allowsTOTP(target.hasToken()) && (target.hasToken() || !attempt.RevealsNumber),
	}
}

func (s *Service) runAction(request claimRequest, claimed challenge, action Action) error {
	grant := Grant{
		IdempotencyKey: claimed.ID,
		Method:         claimed.getAuthenticationMethod(),
		IsReplay:       claimed.IsConsumed,
		RequestNumber:  claimed.RequestNumber,
	}
	err := action(&grant)
	switch {
	case grant.IsReplay:
		return err
	case err == nil:
		return s.consume(request, grant.RequestNumber)
	case apierror.From(err).Status() < http.StatusInternalServerError && claimed.RequestHMAC == nil:
		return errors.Join(err, s.release(request))
	default:
		// This attempt or an earlier one may have been applied, and the authority would answer a
		// different request under the same key with that result. Only this request can be retried.
		return err
	}
}

// sendTOTPNotice tells the holder that their TOTP was used without the token of their phone.
func (s *Service) sendTOTPNotice(ctx context.Context, grant *Grant, rule purposeRule) error {
	isGuestTOTP := grant.Method == authority.AuthenticationMethodTOTP && grant.Resident.Registration == nil
	if !isGuestTOTP || grant.IsReplay || grant.Resident.Mobile == "" {
		return nil
	}
	return s.deps.Notifier.Send(ctx, notification.Message{
		Contact:        grant.Resident.Mobile,
		Text:           rule.formatTOTPNotice(),
		IdempotencyKey: grant.IdempotencyKey + ":notice",
	})
}

// recordFailedAuthentication adds a wrong code to the resident's history. The failure is already
// counted, so an unavailable authority does not change the response.
func (s *Service) recordFailedAuthentication(ctx context.Context, target resident.Resident, attempted challenge) {
	err := s.deps.Authority.RecordAuthentication(ctx, secret.GenerateID(), authority.AuthenticationAttempt{
		ResidentID: target.ResidentID,
		Method:     attempted.getAuthenticationMethod(),
		Result:     authority.AuthenticationResultFailure,
	})
	if err != nil {
		s.deps.Logger.WarnContext(ctx, "failed authentication was not recorded", "error", err)
	}
}

// RecordSuccess adds the grant to a resident's history. It is for actions without a mutation at the
// authority, because a mutation records its own entry.
func (s *Service) RecordSuccess(ctx context.Context, grant *Grant, residentID string) error {
	if grant.IsReplay {
		return nil
	}
	return s.deps.Authority.RecordAuthentication(ctx, grant.IdempotencyKey, authority.AuthenticationAttempt{
		ResidentID: residentID,
		Method:     grant.Method,
		Result:     authority.AuthenticationResultSuccess,
	})
}

func (c challenge) getAuthenticationMethod() authority.AuthenticationMethod {
	if c.Channel == api.ChannelTotp {
		return authority.AuthenticationMethodTOTP
	}
	return authority.AuthenticationMethodOTP
}
