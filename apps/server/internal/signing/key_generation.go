package signing

import (
	"crypto"
	"crypto/ed25519"
	"crypto/rand"
	"crypto/rsa"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/hex"
	"fmt"
	"time"

	"github.com/go-jose/go-jose/v4"
)

const (
	// keyIDByteCount is small because every QR code carries the kid, in hexadecimal.
	keyIDByteCount           = 4
	ekycKeyBitCount          = 2048
	ekycCertificateName      = "Mohar eKYC signer"
	ekycCertificateYearCount = 10
	// ekycCertificateBackdating lets a verifier with a slow clock accept a new certificate.
	ekycCertificateBackdating = 24 * time.Hour
)

// newSignatureJWK wraps key in a JWK whose kid is a prefix of its RFC 7638 thumbprint.
func newSignatureJWK(key any, algorithm jose.SignatureAlgorithm) (jose.JSONWebKey, error) {
	jwk := jose.JSONWebKey{Key: key, Algorithm: string(algorithm), Use: "sig"}
	thumbprint, err := jwk.Thumbprint(crypto.SHA256)
	if err != nil {
		return jose.JSONWebKey{}, fmt.Errorf("compute key thumbprint: %w", err)
	}
	jwk.KeyID = hex.EncodeToString(thumbprint[:keyIDByteCount])
	return jwk, nil
}

func generateQRKey() (jose.JSONWebKey, error) {
	_, privateKey, err := ed25519.GenerateKey(rand.Reader)
	if err != nil {
		return jose.JSONWebKey{}, fmt.Errorf("generate QR key: %w", err)
	}
	return newSignatureJWK(privateKey, jose.EdDSA)
}

func generateEkycKey(currentTime time.Time) (jose.JSONWebKey, error) {
	privateKey, err := rsa.GenerateKey(rand.Reader, ekycKeyBitCount)
	if err != nil {
		return jose.JSONWebKey{}, fmt.Errorf("generate eKYC key: %w", err)
	}
	template := &x509.Certificate{
		Subject:               pkix.Name{CommonName: ekycCertificateName},
		NotBefore:             currentTime.Add(-ekycCertificateBackdating),
		NotAfter:              currentTime.AddDate(ekycCertificateYearCount, 0, 0),
		KeyUsage:              x509.KeyUsageDigitalSignature | x509.KeyUsageContentCommitment,
		BasicConstraintsValid: true,
	}
	certificateDER, err := x509.CreateCertificate(rand.Reader, template, template, privateKey.Public(), privateKey)
	if err != nil {
		return jose.JSONWebKey{}, fmt.Errorf("create eKYC certificate: %w", err)
	}
	certificates, err := x509.ParseCertificates(certificateDER)
	if err != nil {
		return jose.JSONWebKey{}, fmt.Errorf("parse eKYC certificate: %w", err)
	}
	jwk, err := newSignatureJWK(privateKey, jose.RS256)
	jwk.Certificates = certificates
	return jwk, err
}
