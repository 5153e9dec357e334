// Package signing holds the keys that sign QR codes and eKYC files, and the public keys that the app trusts.
package signing

import (
	"crypto/ed25519"
	"crypto/rsa"
	"crypto/x509"
	"errors"
	"slices"

	"github.com/go-jose/go-jose/v4"
)

// QRKey signs Claim 169 codes. The COSE kid is the UTF-8 encoding of ID.
type QRKey struct {
	ID         string
	PrivateKey ed25519.PrivateKey
}

// EkycKey signs eKYC XML files. Certificate is self-signed and is embedded in each signature.
type EkycKey struct {
	PrivateKey  *rsa.PrivateKey
	Certificate *x509.Certificate
}

// KeyRing is an immutable snapshot of a key directory. It is safe for concurrent use.
type KeyRing struct {
	QRKey   QRKey
	EkycKey EkycKey
	// TrustedKeys is the public JWK Set: the active QR key, retired QR keys and printed-card signers.
	// It never holds the eKYC key, because the app accepts a printed card under any RSA key of the set.
	TrustedKeys jose.JSONWebKeySet
}

func newKeyRing(file *keyFile) (*KeyRing, error) {
	qrPrivateKey, isEd25519 := file.ActiveQRKey.Key.(ed25519.PrivateKey)
	if !isEd25519 || file.ActiveQRKey.KeyID == "" {
		return nil, errors.New("activeQrKey must be a private Ed25519 key with a kid")
	}
	ekycPrivateKey, isRSA := file.EkycKey.Key.(*rsa.PrivateKey)
	if !isRSA || len(file.EkycKey.Certificates) == 0 {
		return nil, errors.New("ekycKey must be a private RSA key with a certificate")
	}
	ekycPrivateKey.Precompute()

	trustedKeys := slices.Concat([]jose.JSONWebKey{file.ActiveQRKey}, file.RetiredQRKeys, file.CardSigners)
	for index := range trustedKeys {
		trustedKeys[index] = trustedKeys[index].Public()
	}
	return &KeyRing{
		QRKey:       QRKey{ID: file.ActiveQRKey.KeyID, PrivateKey: qrPrivateKey},
		EkycKey:     EkycKey{PrivateKey: ekycPrivateKey, Certificate: file.EkycKey.Certificates[0]},
		TrustedKeys: jose.JSONWebKeySet{Keys: trustedKeys},
	}, nil
}
