package signing

import (
	"crypto/rsa"
	"crypto/x509"
	"encoding/pem"
	"errors"
	"fmt"

	"github.com/go-jose/go-jose/v4"
)

// cardSignatureByteCount is the fixed length of the signature in the Secure QR of a printed card.
const cardSignatureByteCount = 256

// parseCardSigner returns the public JWK of one PEM or DER certificate. It ignores the validity period,
// because printed cards stay in use after the certificate of their signer expires.
func parseCardSigner(certificateFile []byte) (jose.JSONWebKey, error) {
	certificateDER := certificateFile
	if block, remainder := pem.Decode(certificateFile); block != nil {
		if nextBlock, _ := pem.Decode(remainder); nextBlock != nil {
			return jose.JSONWebKey{}, errors.New("certificate file has several PEM blocks, expected the signer alone")
		}
		certificateDER = block.Bytes
	}
	certificate, err := x509.ParseCertificate(certificateDER)
	if err != nil {
		return jose.JSONWebKey{}, fmt.Errorf("parse certificate: %w", err)
	}
	// The name identifies previous eKYC keys too, which the key ring no longer holds.
	if certificate.Subject.CommonName == ekycCertificateName {
		return jose.JSONWebKey{}, ErrEkycCertificate
	}
	publicKey, isRSA := certificate.PublicKey.(*rsa.PublicKey)
	if !isRSA || publicKey.Size() != cardSignatureByteCount {
		return jose.JSONWebKey{}, fmt.Errorf("certificate %q must hold a 2048-bit RSA key", certificate.Subject)
	}
	return newSignatureJWK(publicKey, jose.RS256)
}
