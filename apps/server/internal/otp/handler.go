package otp

import (
	"context"
	"crypto/hmac"

	"mohar/server/api"
	"mohar/server/internal/apierror"
	"mohar/server/internal/optional"
	"mohar/server/internal/resident"
	"mohar/server/internal/secret"
)

var errRetrievalFieldsMissing = apierror.New(api.ErrorCodeInvalidRequest, "purpose retrieve needs name and contact")

// Handler serves /otp.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// CreateChallenge implements POST /otp.
func (h *Handler) CreateChallenge(ctx context.Context, request api.CreateChallengeRequestObject) (api.CreateChallengeResponseObject, error) {
	created, err := h.service.create(ctx, request.Body)
	if err != nil {
		return nil, err
	}
	return api.CreateChallenge200JSONResponse(created), nil
}

// ResendChallenge implements POST /otp/{challengeId}/resend.
func (h *Handler) ResendChallenge(ctx context.Context, request api.ResendChallengeRequestObject) (api.ResendChallengeResponseObject, error) {
	renewed, err := h.service.resend(ctx, request.ChallengeID, request.Body)
	if err != nil {
		return nil, err
	}
	return api.ResendChallenge200JSONResponse(renewed), nil
}

func (s *Service) create(ctx context.Context, body *api.ChallengeRequest) (api.Challenge, error) {
	created := challenge{ID: secret.GenerateID(), Purpose: body.Purpose, Channel: optional.GetOrDefault(body.Channel, api.ChannelSms)}
	if body.Purpose != api.PurposeRetrieve {
		identifier := optional.GetOrDefault(body.ResidentIdentifier, "")
		target, err := s.deps.Residents.ResolveWithCaptcha(ctx, identifier, purposeRules[body.Purpose].kinds, body.Captcha)
		if err != nil {
			return api.Challenge{}, err
		}
		return s.issueToResident(ctx, target, created)
	}

	// A retrieval names no resident that a token could belong to, so it always needs the captcha.
	isSolved := s.deps.Captchas.Consume(body.Captcha)
	switch {
	case body.Name == nil || body.Contact == nil:
		return api.Challenge{}, errRetrievalFieldsMissing
	case !isSolved:
		return api.Challenge{}, resident.ErrInvalidCaptcha
	case created.Channel == api.ChannelTotp:
		return api.Challenge{}, errTOTPNotAllowed
	}
	return s.issueForRetrieval(ctx, *body.Name, *body.Contact, created)
}

func (s *Service) resend(ctx context.Context, challengeID string, body *api.ResendRequest) (api.Challenge, error) {
	stored, err := s.findChallenge(s.deps.Database.Reader(ctx), challengeID)
	switch {
	case err != nil:
		return api.Challenge{}, err
	case stored.IsConsumed:
		return api.Challenge{}, errChallengeExpired
	case stored.Channel == api.ChannelTotp:
		return api.Challenge{}, apierror.New(api.ErrorCodeInvalidRequest, "a challenge with channel totp has no code to resend")
	case stored.Purpose == api.PurposeRetrieve:
		return s.resendForRetrieval(ctx, stored, body)
	}

	target, err := s.resolveForChallenge(ctx, optional.GetOrDefault(body.ResidentIdentifier, ""), stored.Purpose)
	if err != nil {
		return api.Challenge{}, err
	}
	if !hmac.Equal(stored.SubjectHMAC, target.HMAC) {
		return api.Challenge{}, errChallengeMismatch
	}
	return s.issueToResident(ctx, target, stored)
}

func (s *Service) resendForRetrieval(ctx context.Context, stored challenge, body *api.ResendRequest) (api.Challenge, error) {
	if body.Name == nil || body.Contact == nil {
		return api.Challenge{}, errRetrievalFieldsMissing
	}
	if !hmac.Equal(stored.SubjectHMAC, s.newRetrievalSubject(*body.Name, *body.Contact).hmac) {
		return api.Challenge{}, errChallengeMismatch
	}
	return s.issueForRetrieval(ctx, *body.Name, *body.Contact, stored)
}
