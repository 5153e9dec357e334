package resident

import (
	"regexp"

	"mohar/server/api"
	"mohar/server/internal/apierror"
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

var (
	identityNumberPattern = regexp.MustCompile(`^[2-9][0-9]{11}$`)
	virtualIDPattern      = regexp.MustCompile(`^[0-9]{16}$`)
	enrolmentIDPattern    = regexp.MustCompile(`^[0-9]{28}$`)

	errInvalidNumber = apierror.New(api.ErrorCodeInvalidNumber, "residentIdentifier is malformed or of a kind that this route does not accept")
)

func (kinds IdentifierKinds) accepts(identifier string) bool {
	switch {
	case identityNumberPattern.MatchString(identifier):
		return verhoeff.IsValid(identifier)
	case virtualIDPattern.MatchString(identifier):
		return kinds >= NumberOrVirtualID && verhoeff.IsValid(identifier)
	default:
		return kinds == AnyIdentifier && enrolmentIDPattern.MatchString(identifier)
	}
}
