package claim169

import (
	"fmt"
	"time"

	"mohar/server/api"
	"mohar/server/internal/authority"
	"mohar/server/internal/calendar"
	"mohar/server/internal/mask"
)

const (
	adultAge        = 18
	birthDateLayout = "20060102"
)

var genderCodes = map[authority.Gender]int{authority.GenderM: 1, authority.GenderF: 2, authority.GenderT: 3}

// tokenClaims is a CBOR Web Token (RFC 8392).
type tokenClaims struct {
	Issuer    string         `cbor:"1,keyasint"`
	ExpiresAt int64          `cbor:"4,keyasint"`
	IssuedAt  int64          `cbor:"6,keyasint"`
	Identity  identityClaims `cbor:"169,keyasint"`
}

// identityClaims is the value of claim 169. Keys 75 and 76 are extensions of this project.
type identityClaims struct {
	MaskedNumber string      `cbor:"1,keyasint,omitempty"`
	Name         string      `cbor:"4,keyasint,omitempty"`
	BirthDate    string      `cbor:"8,keyasint,omitempty"`
	Gender       int         `cbor:"9,keyasint,omitempty"`
	Address      string      `cbor:"10,keyasint,omitempty"`
	Face         []biometric `cbor:"62,keyasint"`
	IsAgeOver18  bool        `cbor:"75,keyasint,omitempty"`
	BirthYear    int         `cbor:"76,keyasint,omitempty"`
}

type biometric struct {
	Data      []byte `cbor:"0,keyasint"`
	Format    int    `cbor:"1,keyasint"`
	SubFormat int    `cbor:"2,keyasint"`
}

// selectClaims returns what preset discloses, except the face, which every preset has.
func selectClaims(resident authority.Resident, preset api.DisclosurePreset, issuedAt time.Time) (identityClaims, error) {
	birthDate, err := calendar.ParseBirthDate(resident.Dob)
	if err != nil {
		return identityClaims{}, err
	}
	claims := identityClaims{MaskedNumber: mask.HideDigits(resident.IdentityNumber), Name: resident.Name}

	switch preset {
	case api.DisclosurePresetAgeOver18:
		if !birthDate.HasReachedAge(adultAge, issuedAt) {
			return identityClaims{}, ErrPresetUnavailable
		}
		return identityClaims{IsAgeOver18: true}, nil
	case api.DisclosurePresetNameAndPhoto:
		return claims, nil
	case api.DisclosurePresetFull:
		claims.Gender = genderCodes[resident.Gender]
		claims.Address = resident.Address.FormatLine()
		if birthDate.IsYearOnly {
			claims.BirthYear = birthDate.Year()
		} else {
			claims.BirthDate = birthDate.Format(birthDateLayout)
		}
		return claims, nil
	default:
		return identityClaims{}, fmt.Errorf("unknown disclosure preset %q", preset)
	}
}
