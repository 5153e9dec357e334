package authority

import (
	"regexp"
	"strings"
	"unicode"
)

var (
	identityNumberPattern = regexp.MustCompile(`^[2-9][0-9]{11}$`)
	virtualIDPattern      = regexp.MustCompile(`^[0-9]{16}$`)
	enrolmentIDPattern    = regexp.MustCompile(`^[0-9]{28}$`)
)

// ClassifyIdentifier returns the kind whose form identifier has, or "". It ignores the check digit.
func ClassifyIdentifier(identifier string) IdentifierKind {
	switch {
	case identityNumberPattern.MatchString(identifier):
		return IdentifierKindIdentityNumber
	case virtualIDPattern.MatchString(identifier):
		return IdentifierKindVirtualID
	case enrolmentIDPattern.MatchString(identifier):
		return IdentifierKindEnrolmentID
	default:
		return ""
	}
}

// NormalizeName drops what the contract ignores when it matches names: case, spaces and punctuation.
func NormalizeName(name string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return unicode.ToLower(character)
		}
		return -1
	}, name)
}
