// Package secret derives the server's symmetric keys from one master key, and hashes and encrypts with them.
package secret

import (
	"crypto/aes"
	"crypto/cipher"
	"crypto/hkdf"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"encoding/base64"
	"encoding/binary"
	"fmt"
	"math/big"
)

const (
	// MasterKeyLength is the minimum length of the master key in bytes.
	MasterKeyLength = 32

	derivedKeyLength = 32
	idLength         = 16
)

// Keys holds the keys derived from the master key.
type Keys struct {
	hmacKey  []byte
	tokenKey []byte
	aead     cipher.AEAD
}

// DeriveKeys derives an independent key for each use with HKDF-SHA256.
func DeriveKeys(masterKey []byte) (*Keys, error) {
	if len(masterKey) < MasterKeyLength {
		return nil, fmt.Errorf("master key has %d bytes, expected at least %d", len(masterKey), MasterKeyLength)
	}
	keyMaterial, err := hkdf.Key(sha256.New, masterKey, nil, "mohar server keys", 3*derivedKeyLength)
	if err != nil {
		return nil, fmt.Errorf("derive keys: %w", err)
	}
	block, err := aes.NewCipher(keyMaterial[2*derivedKeyLength:])
	if err != nil {
		return nil, fmt.Errorf("create AES cipher: %w", err)
	}
	aead, err := cipher.NewGCMWithRandomNonce(block)
	if err != nil {
		return nil, fmt.Errorf("create GCM cipher: %w", err)
	}
	return &Keys{
		hmacKey:  keyMaterial[:derivedKeyLength],
		tokenKey: keyMaterial[derivedKeyLength : 2*derivedKeyLength],
		aead:     aead,
	}, nil
}

// ComputeHMAC returns the HMAC-SHA256 of a list of fields. The first field names the use, so that
// equal values have unrelated hashes in different columns.
func (k *Keys) ComputeHMAC(fields ...string) []byte {
	var message []byte
	for _, field := range fields {
		message = binary.AppendUvarint(message, uint64(len(field)))
		message = append(message, field...)
	}
	mac := hmac.New(sha256.New, k.hmacKey)
	mac.Write(message)
	return mac.Sum(nil)
}

// TokenKey returns the key that signs identity tokens.
func (k *Keys) TokenKey() []byte {
	return k.tokenKey
}

// Encrypt encrypts plaintext with AES-256-GCM and binds it to the row named by ownerID.
func (k *Keys) Encrypt(plaintext, ownerID string) []byte {
	return k.aead.Seal(nil, nil, []byte(plaintext), []byte(ownerID)) //nolint:gosec // This AEAD generates its own random nonce.
}

// Decrypt reverses Encrypt.
func (k *Keys) Decrypt(ciphertext []byte, ownerID string) (string, error) {
	plaintext, err := k.aead.Open(nil, nil, ciphertext, []byte(ownerID))
	if err != nil {
		return "", fmt.Errorf("decrypt stored secret: %w", err)
	}
	return string(plaintext), nil
}

// GenerateID returns 128 random bits in URL-safe Base64.
func GenerateID() string {
	randomBytes := make([]byte, idLength)
	rand.Read(randomBytes)
	return base64.RawURLEncoding.EncodeToString(randomBytes)
}

// GenerateDigits returns count uniformly random ASCII digits.
func GenerateDigits(count int) string {
	digits := make([]byte, count)
	for index := range digits {
		// Int fails only if its reader does, and rand.Reader never returns an error.
		digit, _ := rand.Int(rand.Reader, big.NewInt(10))
		digits[index] = digit.String()[0]
	}
	return string(digits)
}
