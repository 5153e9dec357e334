package resident

import (
	"mohar/server/api"
	"mohar/server/internal/apierror"
	"mohar/server/internal/authority"
	"mohar/server/internal/verhoeff"
)

// IdentifierKinds is the set of identifier kinds that a route accepts.
type IdentifierKinds int

// Each set includes the one before it.
const (
	NumberOnly IdentifierKinds = iota
	NumberOrVirtualID
	AnyIdentifier
)

var errInvalidNumber = apierror.New(api.ErrorCodeInvalidNumber, "residentIdentifier is malformed or of a kind that this route does not accept")

func (kinds IdentifierKinds) accepts(identifier string) bool {
	switch authority.ClassifyIdentifier(identifier) {
	case authority.IdentifierKindIdentityNumber:
		return verhoeff.IsValid(identifier)
	case authority.IdentifierKindVirtualID:
		return kinds >= NumberOrVirtualID && verhoeff.IsValid(identifier)
	case authority.IdentifierKindEnrolmentID:
		return kinds == AnyIdentifier
	default:
		return false
	}
}
