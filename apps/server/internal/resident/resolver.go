// Package resident resolves the identifier in a request to a resident, and checks the caller's
// token or captcha on the way.
package resident

import (
	"context"
	"crypto/hmac"
	"errors"

	"mohar/server/api"
	"mohar/server/internal/apierror"
	"mohar/server/internal/authority"
	"mohar/server/internal/caller"
	"mohar/server/internal/captcha"
	"mohar/server/internal/registration"
	"mohar/server/internal/secret"
)

// ErrInvalidCaptcha reports a captcha that is missing, wrong, expired or consumed.
var ErrInvalidCaptcha = apierror.New(api.ErrorCodeInvalidCaptcha, "captcha is missing, wrong, expired or consumed")

// Resident is the resident that a request names.
type Resident struct {
	authority.ResidentSummary
	// HMAC is the same for every identifier of the resident, and is all that the database holds of them.
	HMAC []byte
	// Registration is the resident's registration if the request carries its token, and nil for a guest.
	Registration *registration.Registration
}

// CheckActive returns number_deactivated for a deactivated resident.
func (r Resident) CheckActive() error {
	if r.Status != authority.ResidentStatusActive {
		return authority.ErrResidentDeactivated
	}
	return nil
}

// CheckUnlocked returns number_locked while the number is locked, unless the request names the virtual ID.
func (r Resident) CheckUnlocked() error {
	if r.Locks.NumberLock == authority.NumberLockLocked && r.IdentifierKind != authority.IdentifierKindVirtualID {
		return authority.ErrNumberLocked
	}
	return nil
}

// Resolver resolves identifiers through the authority.
type Resolver struct {
	authority     *authority.Client
	registrations *registration.Service
	captchas      *captcha.Store
	keys          *secret.Keys
}

// NewResolver returns a Resolver.
func NewResolver(client *authority.Client, registrations *registration.Service, captchas *captcha.Store, keys *secret.Keys) *Resolver {
	return &Resolver{authority: client, registrations: registrations, captchas: captchas, keys: keys}
}

// ResolveHolder resolves an active resident for a caller who must have that resident's token.
func (r *Resolver) ResolveHolder(ctx context.Context, identifier string) (Resident, error) {
	if !hasToken(ctx) {
		return Resident{}, registration.ErrInvalidToken
	}
	holder, err := r.Resolve(ctx, identifier, NumberOrVirtualID)
	if err != nil {
		return Resident{}, err
	}
	return holder, holder.CheckActive()
}

// ResolveWithCaptcha resolves identifier for a caller who has that resident's token or solves the
// captcha. The captcha is consumed whatever the outcome.
func (r *Resolver) ResolveWithCaptcha(
	ctx context.Context, identifier string, kinds IdentifierKinds, solution *api.CaptchaSolution,
) (Resident, error) {
	isSolved := r.captchas.Consume(solution)
	if !kinds.accepts(identifier) {
		return Resident{}, errInvalidNumber
	}
	if !isSolved && !hasToken(ctx) {
		return Resident{}, ErrInvalidCaptcha
	}
	return r.Resolve(ctx, identifier, kinds)
}

// Resolve resolves identifier for any caller. A token is optional, but must be that resident's.
func (r *Resolver) Resolve(ctx context.Context, identifier string, kinds IdentifierKinds) (Resident, error) {
	if !hasToken(ctx) {
		return r.ResolveAsGuest(ctx, identifier, kinds)
	}
	tokenRegistration, err := r.registrations.Authenticate(ctx)
	if err != nil {
		return Resident{}, err
	}
	resolved, err := r.ResolveAsGuest(ctx, identifier, kinds)
	if err != nil && !errors.Is(err, authority.ErrResidentNotFound) {
		return Resident{}, err
	}
	// An unknown identifier fails like another resident's, so a token cannot probe for numbers.
	if !hmac.Equal(resolved.HMAC, tokenRegistration.ResidentHMAC) {
		return Resident{}, registration.ErrInvalidToken
	}
	resolved.Registration = tokenRegistration
	return resolved, nil
}

// ResolveAsGuest resolves identifier and ignores any token.
func (r *Resolver) ResolveAsGuest(ctx context.Context, identifier string, kinds IdentifierKinds) (Resident, error) {
	if !kinds.accepts(identifier) {
		return Resident{}, errInvalidNumber
	}
	summary, err := r.authority.ResolveResident(ctx, identifier)
	if err != nil {
		return Resident{}, err
	}
	return Resident{ResidentSummary: summary, HMAC: r.keys.ComputeHMAC("resident", summary.ResidentID)}, nil
}

func hasToken(ctx context.Context) bool {
	return caller.FromContext(ctx).Authorization != ""
}
