package lock

import (
	"context"
	"strconv"

	"mohar/server/api"
	"mohar/server/internal/apierror"
	"mohar/server/internal/authority"
	"mohar/server/internal/optional"
	"mohar/server/internal/otp"
	"mohar/server/internal/secret"
)

// GetVirtualID implements POST /virtual-id.
func (h *Handler) GetVirtualID(ctx context.Context, request api.GetVirtualIDRequestObject) (api.GetVirtualIDResponseObject, error) {
	body := request.Body
	if (body.ChallengeID == nil) != (body.Otp == nil) {
		return nil, apierror.New(api.ErrorCodeInvalidRequest, "challengeId and otp must be sent together")
	}
	getVirtualID := h.getVirtualIDWithToken
	if body.Otp != nil {
		getVirtualID = h.getVirtualIDWithCode
	}
	virtualID, err := getVirtualID(ctx, body, optional.GetOrDefault(body.Regenerate, false))
	if err != nil {
		return nil, err
	}
	return api.GetVirtualID200JSONResponse{VirtualID: virtualID}, nil
}

func (h *Handler) getVirtualIDWithToken(ctx context.Context, body *api.VirtualIDRequest, regenerate bool) (string, error) {
	holder, err := h.Residents.ResolveHolder(ctx, body.ResidentIdentifier)
	if err != nil {
		return "", err
	}
	if regenerate {
		return h.Authority.RegenerateVirtualID(ctx, secret.GenerateID(), authority.VirtualIDChange{ResidentID: holder.ResidentID})
	}
	return h.Authority.GetVirtualID(ctx, holder.ResidentID)
}

func (h *Handler) getVirtualIDWithCode(ctx context.Context, body *api.VirtualIDRequest, regenerate bool) (string, error) {
	attempt := otp.Attempt{
		Purpose:     api.PurposeVirtualID,
		Identifier:  body.ResidentIdentifier,
		ChallengeID: *body.ChallengeID,
		Code:        *body.Otp,
		Parameters:  []string{strconv.FormatBool(regenerate)},
	}
	var virtualID string
	err := h.Challenges.Redeem(ctx, attempt, func(grant *otp.Grant) (err error) {
		residentID := grant.Resident.ResidentID
		if regenerate && !grant.IsReplay {
			change := authority.VirtualIDChange{ResidentID: residentID, AuthenticationMethod: grant.Method}
			virtualID, err = h.Authority.RegenerateVirtualID(ctx, grant.IdempotencyKey, change)
			return err
		}
		if virtualID, err = h.Authority.GetVirtualID(ctx, residentID); err != nil {
			return err
		}
		return h.Challenges.RecordSuccess(ctx, grant, residentID)
	})
	return virtualID, err
}
