package otp

import (
	"context"
	"errors"
	"strings"

	"mohar/server/api"
	"mohar/server/internal/authority"
	"mohar/server/internal/resident"
)

// subject is what challenges and failure counters are bound to: a resident, or for a retrieval a
// name and contact, which may belong to nobody.
type subject struct {
	hmac []byte
	// registrationID is empty for a guest.
	registrationID string
}

func (s subject) hasToken() bool {
	return s.registrationID != ""
}

func newResidentSubject(target resident.Resident) subject {
	if target.Registration == nil {
		return subject{hmac: target.HMAC}
	}
	return subject{hmac: target.HMAC, registrationID: target.Registration.ID}
}

// newRetrievalSubject ignores what the authority ignores when it matches, so that another spelling
// gives no extra guesses.
func (s *Service) newRetrievalSubject(name, contact string) subject {
	return subject{hmac: s.deps.Keys.ComputeHMAC("retrieval", authority.NormalizeName(name), strings.ToLower(contact))}
}

// resolveForChallenge resolves the identifier that accompanies a challengeId. No captcha guards
// these requests, so an unknown identifier gives a resident who matches no challenge, not an error
// that would reveal which numbers exist.
func (s *Service) resolveForChallenge(ctx context.Context, identifier string, purpose api.Purpose) (resident.Resident, error) {
	resolve := s.deps.Residents.Resolve
	if purpose == api.PurposeRegister {
		// Registering revokes the caller's previous token, which must not make a retry fail.
		resolve = s.deps.Residents.ResolveAsGuest
	}
	target, err := resolve(ctx, identifier, purposeRules[purpose].kinds)
	if errors.Is(err, authority.ErrResidentNotFound) {
		return resident.Resident{}, nil
	}
	return target, err
}
