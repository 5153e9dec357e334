// Package profile serves the routes that register a phone, keep its profile current and revoke it.
package profile

import (
	"context"
	"encoding/hex"

	"github.com/jonboulle/clockwork"

	"mohar/server/api"
	"mohar/server/internal/apierror"
	"mohar/server/internal/authority"
	"mohar/server/internal/claim169"
	"mohar/server/internal/mask"
	"mohar/server/internal/optional"
	"mohar/server/internal/otp"
	"mohar/server/internal/registration"
	"mohar/server/internal/resident"
	"mohar/server/internal/secret"
)

// Handler serves /profile and /session.
type Handler struct {
	Authority     *authority.Client
	Residents     *resident.Resolver
	Challenges    *otp.Service
	Registrations *registration.Service
	QRIssuer      *claim169.Issuer
	Keys          *secret.Keys
	Clock         clockwork.Clock
}

// identityCard is what a phone stores to show the resident's identity offline.
type identityCard struct {
	profile    api.Profile
	qrCodes    api.QrCodes
	mobileHMAC string
}

// RegisterProfile implements POST /profile/register.
func (h *Handler) RegisterProfile(ctx context.Context, request api.RegisterProfileRequestObject) (api.RegisterProfileResponseObject, error) {
	body := request.Body
	expectedMobileHMAC := optional.GetOrDefault(body.ExpectedMobileHmac, "")
	attempt := otp.Attempt{
		Purpose:     api.PurposeRegister,
		Identifier:  body.ResidentIdentifier,
		ChallengeID: body.ChallengeID,
		Code:        body.Otp,
		Parameters:  []string{expectedMobileHMAC},
	}
	var response api.Registration
	err := h.Challenges.Redeem(ctx, attempt, func(grant *otp.Grant) (err error) {
		response, err = h.register(ctx, grant, body.ChallengeID, expectedMobileHMAC)
		return err
	})
	if err != nil {
		return nil, err
	}
	return api.RegisterProfile200JSONResponse(response), nil
}

// register revokes the previous registration last, once nothing else can fail.
func (h *Handler) register(ctx context.Context, grant *otp.Grant, challengeID, expectedMobileHMAC string) (api.Registration, error) {
	card, err := h.buildCard(ctx, grant.Resident.ResidentID)
	if err != nil {
		return api.Registration{}, err
	}
	if expectedMobileHMAC != "" && expectedMobileHMAC != card.mobileHMAC {
		return api.Registration{}, apierror.New(api.ErrorCodeMobileMismatch, "registered mobile does not match expectedMobileHmac")
	}
	if err := h.Challenges.RecordSuccess(ctx, grant, grant.Resident.ResidentID); err != nil {
		return api.Registration{}, err
	}
	credentials, err := h.Registrations.Register(grant.Resident.HMAC, challengeID, grant.IsReplay)
	if err != nil {
		return api.Registration{}, err
	}
	return api.Registration{
		Profile:        card.profile,
		QrCodes:        card.qrCodes,
		MobileHmac:     card.mobileHMAC,
		RegistrationID: credentials.RegistrationID,
		DeviceSecret:   credentials.DeviceSecret,
		TotpSeed:       credentials.Seed.Secret,
		SeedVersion:    credentials.Seed.Version,
	}, nil
}

// CreateSession implements POST /session.
func (h *Handler) CreateSession(ctx context.Context, request api.CreateSessionRequestObject) (api.CreateSessionResponseObject, error) {
	token, err := h.Registrations.CreateToken(ctx, request.Body.RegistrationID, request.Body.DeviceSecret)
	if err != nil {
		return nil, err
	}
	return api.CreateSession200JSONResponse{IdentityToken: token}, nil
}

// RefreshProfile implements POST /profile/refresh.
func (h *Handler) RefreshProfile(ctx context.Context, request api.RefreshProfileRequestObject) (api.RefreshProfileResponseObject, error) {
	holder, err := h.Residents.ResolveHolder(ctx, request.Body.ResidentIdentifier)
	if err != nil {
		return nil, err
	}
	card, err := h.buildCard(ctx, holder.ResidentID)
	if err != nil {
		return nil, err
	}
	seed, err := h.Registrations.RotateSeed(holder.Registration, request.Body.DeviceSecret, request.Body.SeedVersion)
	if err != nil {
		return nil, err
	}
	return api.RefreshProfile200JSONResponse{Profile: card.profile, QrCodes: card.qrCodes, TotpSeed: seed.Secret, SeedVersion: seed.Version}, nil
}

// RevokeRegistration implements DELETE /profile.
func (h *Handler) RevokeRegistration(ctx context.Context, _ api.RevokeRegistrationRequestObject) (api.RevokeRegistrationResponseObject, error) {
	holder, err := h.Registrations.Authenticate(ctx)
	if err != nil {
		return nil, err
	}
	if err := h.Registrations.Revoke(holder.ID); err != nil {
		return nil, err
	}
	return api.RevokeRegistration204Response{}, nil
}

func (h *Handler) buildCard(ctx context.Context, residentID string) (identityCard, error) {
	record, err := h.Authority.GetResident(ctx, residentID)
	if err != nil {
		return identityCard{}, err
	}
	qrCodes, err := h.QRIssuer.IssueCodes(record, h.Clock.Now())
	if err != nil {
		return identityCard{}, err
	}
	return identityCard{
		qrCodes:    qrCodes,
		mobileHMAC: hex.EncodeToString(h.Keys.ComputeHMAC("mobile", record.Mobile)),
		profile: api.Profile{
			MaskedNumber: mask.HideDigits(record.IdentityNumber),
			Name:         record.Name,
			Dob:          record.Dob,
			Gender:       api.Gender(record.Gender),
			Address:      record.Address.FormatLine(),
			Photo:        record.Photo,
			MobileMasked: mask.HideDigits(record.Mobile),
			NumberLock:   api.NumberLock(record.Locks.NumberLock),
			BioLock:      api.BioLock(record.Locks.BioLock),
			BioTempUntil: record.Locks.BioTempUntil,
		},
	}, nil
}
