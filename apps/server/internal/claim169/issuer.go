// Package claim169 issues signed identity QR payloads in the MOSIP Claim 169 format, version 1.2.1.
package claim169

import (
	"errors"
	"fmt"
	"image"
	"time"

	"github.com/veraison/go-cose"

	"mohar/server/api"
	"mohar/server/internal/apierror"
	"mohar/server/internal/authority"
	"mohar/server/internal/signing"
)

const (
	issuerName = "Mohar"
	// maxPayloadLength is the alphanumeric capacity of QR version 25 at error correction level L.
	maxPayloadLength = 1853
)

// photoQualities are the JPEG qualities to try, in order, until the payload fits maxPayloadLength.
var photoQualities = []int{35, 30, 25, 20, 15, 10, 5, 1}

var (
	// ErrPresetUnavailable reports preset ageOver18 for a resident who is not certainly 18.
	ErrPresetUnavailable = apierror.New(api.ErrorCodePresetUnavailable, "preset ageOver18 needs a resident who is certainly 18")
	// ErrPayloadTooLarge reports a name that leaves no room for a photo.
	ErrPayloadTooLarge = errors.New("payload exceeds QR version 25 at the lowest photo quality")
)

// Issuer signs payloads with one key. It is safe for concurrent use.
type Issuer struct {
	keyID  []byte
	signer cose.Signer
}

// NewIssuer returns an Issuer that signs with key.
func NewIssuer(key signing.QRKey) (*Issuer, error) {
	signer, err := cose.NewSigner(cose.AlgorithmEdDSA, key.PrivateKey)
	if err != nil {
		return nil, fmt.Errorf("create COSE signer: %w", err)
	}
	return &Issuer{keyID: []byte(key.ID), signer: signer}, nil
}

// GetExpiry returns the end of the validity period of a code that is issued at issuedAt.
func GetExpiry(issuedAt time.Time) time.Time {
	return issuedAt.AddDate(1, 0, 0)
}

// IssueCodes returns a separately signed payload for each preset that is available to resident.
func (i *Issuer) IssueCodes(resident authority.Resident, issuedAt time.Time) (api.QrCodes, error) {
	thumbnail, err := createThumbnail(resident.Photo)
	if err != nil {
		return api.QrCodes{}, err
	}
	var codes api.QrCodes
	if codes.Full, err = i.issuePreset(resident, thumbnail, api.DisclosurePresetFull, issuedAt); err != nil {
		return api.QrCodes{}, err
	}
	if codes.NameAndPhoto, err = i.issuePreset(resident, thumbnail, api.DisclosurePresetNameAndPhoto, issuedAt); err != nil {
		return api.QrCodes{}, err
	}
	ageOver18, err := i.issuePreset(resident, thumbnail, api.DisclosurePresetAgeOver18, issuedAt)
	if errors.Is(err, ErrPresetUnavailable) {
		return codes, nil
	}
	if err != nil {
		return api.QrCodes{}, err
	}
	codes.AgeOver18 = &ageOver18
	return codes, nil
}

// IssueCode returns the Base45 payload of one preset, or ErrPresetUnavailable.
func (i *Issuer) IssueCode(resident authority.Resident, preset api.DisclosurePreset, issuedAt time.Time) (string, error) {
	thumbnail, err := createThumbnail(resident.Photo)
	if err != nil {
		return "", err
	}
	return i.issuePreset(resident, thumbnail, preset, issuedAt)
}

// issuePreset never truncates a field: an address that fits at no photo quality is omitted whole.
func (i *Issuer) issuePreset(
	resident authority.Resident, thumbnail *image.Gray, preset api.DisclosurePreset, issuedAt time.Time,
) (string, error) {
	identity, err := selectClaims(resident, preset, issuedAt)
	if err != nil {
		return "", err
	}
	claims := tokenClaims{
		Issuer:    issuerName,
		ExpiresAt: GetExpiry(issuedAt).Unix(),
		IssuedAt:  issuedAt.Unix(),
		Identity:  identity,
	}
	payload, err := i.encodeWithBestPhoto(claims, thumbnail)
	if errors.Is(err, ErrPayloadTooLarge) && claims.Identity.Address != "" {
		claims.Identity.Address = ""
		return i.encodeWithBestPhoto(claims, thumbnail)
	}
	return payload, err
}

func (i *Issuer) encodeWithBestPhoto(claims tokenClaims, thumbnail *image.Gray) (string, error) {
	for _, quality := range photoQualities {
		face, err := encodeFace(thumbnail, quality)
		if err != nil {
			return "", err
		}
		claims.Identity.Face = []biometric{face}
		payload, err := i.encodePayload(claims)
		if err != nil {
			return "", err
		}
		if len(payload) <= maxPayloadLength {
			return payload, nil
		}
	}
	return "", ErrPayloadTooLarge
}
