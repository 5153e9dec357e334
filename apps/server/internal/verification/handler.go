// Package verification tells anyone whether a number exists and whether a contact belongs to it.
package verification

import (
	"context"
	"errors"
	"strings"
	"time"

	"github.com/jonboulle/clockwork"

	"mohar/server/api"
	"mohar/server/internal/authority"
	"mohar/server/internal/caller"
	"mohar/server/internal/mask"
	"mohar/server/internal/ratelimit"
	"mohar/server/internal/resident"
)

var (
	checksPerAddress = ratelimit.Policy{Count: 300, Period: time.Hour}
	// checksPerResident keeps the six hidden digits of a mobile from being found by trying them.
	checksPerResident = ratelimit.Policy{Count: 20, Period: time.Hour}
)

// Handler serves /verify.
type Handler struct {
	residents       *resident.Resolver
	addressLimiter  *ratelimit.Limiter
	residentLimiter *ratelimit.Limiter
}

// NewHandler returns a Handler.
func NewHandler(residents *resident.Resolver, clock clockwork.Clock) *Handler {
	return &Handler{
		residents:       residents,
		addressLimiter:  ratelimit.New(checksPerAddress, clock),
		residentLimiter: ratelimit.New(checksPerResident, clock),
	}
}

// VerifyResident implements POST /verify.
func (h *Handler) VerifyResident(ctx context.Context, request api.VerifyResidentRequestObject) (api.VerifyResidentResponseObject, error) {
	if err := h.addressLimiter.Allow(caller.FromContext(ctx).Address); err != nil {
		return nil, err
	}
	body := request.Body
	target, err := h.residents.ResolveWithCaptcha(ctx, body.ResidentIdentifier, resident.NumberOrVirtualID, body.Captcha)
	if errors.Is(err, authority.ErrResidentNotFound) {
		return api.VerifyResident200JSONResponse{Status: api.VerificationStatusNotFound}, nil
	}
	if err != nil {
		return nil, err
	}

	// A registered phone has its own allowance, which guests cannot exhaust.
	limitKey := string(target.HMAC)
	if target.Registration != nil {
		limitKey = target.Registration.ID
	}
	if err := h.residentLimiter.Allow(limitKey); err != nil {
		return nil, err
	}
	return api.VerifyResident200JSONResponse(describeResident(target, body.Contact)), nil
}

func describeResident(target resident.Resident, contact *string) api.Verification {
	if target.Status == authority.ResidentStatusDeactivated {
		return api.Verification{Status: api.VerificationStatusDeactivated}
	}
	result := api.Verification{Status: api.VerificationStatusActive, AgeBand: &target.AgeBand, State: &target.State}
	if target.Mobile != "" {
		result.MobileMasked = new(mask.HideDigits(target.Mobile))
	}
	if contact != nil {
		result.ContactMatches = new(*contact == target.Mobile || strings.EqualFold(*contact, target.Email))
	}
	return result
}
