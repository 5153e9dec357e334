package signing

import (
	"errors"
	"fmt"
	"io/fs"
	"os"
	"slices"
	"time"

	"github.com/go-jose/go-jose/v4"
)

var (
	// ErrUnknownKey reports a kid that is not in the trusted set.
	ErrUnknownKey = errors.New("no trusted key has this kid")
	// ErrEkycCertificate reports an attempt to trust an eKYC key as a signer of printed cards.
	ErrEkycCertificate = errors.New("an eKYC certificate cannot be a printed-card signer")
)

// LoadKeyRing reads the key ring in keyDirectory. The error matches fs.ErrNotExist if there is none.
func LoadKeyRing(keyDirectory string) (*KeyRing, error) {
	file, err := readKeyFile(keyDirectory)
	if err != nil {
		return nil, err
	}
	return newKeyRing(file)
}

// GenerateKeyRing creates a key ring in keyDirectory. The error matches fs.ErrExist if there already is one.
func GenerateKeyRing(keyDirectory string, currentTime time.Time) (*KeyRing, error) {
	qrKey, err := generateQRKey()
	if err != nil {
		return nil, err
	}
	ekycKey, err := generateEkycKey(currentTime)
	if err != nil {
		return nil, err
	}
	if err := os.MkdirAll(keyDirectory, keyDirectoryPermission); err != nil {
		return nil, fmt.Errorf("create key directory: %w", err)
	}
	file := &keyFile{ActiveQRKey: qrKey, EkycKey: ekycKey}
	if err := writeKeyFile(keyDirectory, file, os.Link); err != nil {
		return nil, err
	}
	return newKeyRing(file)
}

// LoadOrGenerateKeyRing reads the key ring in keyDirectory, and generates one only if there is none.
func LoadOrGenerateKeyRing(keyDirectory string, currentTime time.Time) (*KeyRing, error) {
	keyRing, err := LoadKeyRing(keyDirectory)
	if errors.Is(err, fs.ErrNotExist) {
		return GenerateKeyRing(keyDirectory, currentTime)
	}
	return keyRing, err
}

// RotateQRKey activates a new QR key. The previous public key stays trusted, and its private key is discarded.
func RotateQRKey(keyDirectory string) (*KeyRing, error) {
	return updateKeyFile(keyDirectory, func(file *keyFile) (err error) {
		file.RetiredQRKeys = slices.Insert(file.RetiredQRKeys, 0, file.ActiveQRKey.Public())
		file.ActiveQRKey, err = generateQRKey()
		return err
	})
}

// RotateEkycKey replaces the eKYC key and its certificate.
func RotateEkycKey(keyDirectory string, currentTime time.Time) (*KeyRing, error) {
	return updateKeyFile(keyDirectory, func(file *keyFile) (err error) {
		file.EkycKey, err = generateEkycKey(currentTime)
		return err
	})
}

// RevokeKey removes keyID from the trusted set. If it names the active QR key, a new key replaces it.
func RevokeKey(keyDirectory, keyID string) (*KeyRing, error) {
	return updateKeyFile(keyDirectory, func(file *keyFile) (err error) {
		isRevoked := hasKeyID(keyID)
		switch {
		case isRevoked(file.ActiveQRKey):
			file.ActiveQRKey, err = generateQRKey()
		case slices.ContainsFunc(file.RetiredQRKeys, isRevoked):
			file.RetiredQRKeys = slices.DeleteFunc(file.RetiredQRKeys, isRevoked)
		case slices.ContainsFunc(file.CardSigners, isRevoked):
			file.CardSigners = slices.DeleteFunc(file.CardSigners, isRevoked)
		default:
			err = fmt.Errorf("revoke %q: %w", keyID, ErrUnknownKey)
		}
		return err
	})
}

// AddCardCertificate trusts the RSA key of a PEM or DER certificate as a signer of printed cards. It is idempotent.
func AddCardCertificate(keyDirectory string, certificateFile []byte) (*KeyRing, error) {
	cardSigner, err := parseCardSigner(certificateFile)
	if err != nil {
		return nil, err
	}
	return updateKeyFile(keyDirectory, func(file *keyFile) error {
		if cardSigner.KeyID == file.EkycKey.KeyID {
			return ErrEkycCertificate
		}
		if !slices.ContainsFunc(file.CardSigners, hasKeyID(cardSigner.KeyID)) {
			file.CardSigners = append(file.CardSigners, cardSigner)
		}
		return nil
	})
}

func hasKeyID(keyID string) func(jose.JSONWebKey) bool {
	return func(key jose.JSONWebKey) bool { return key.KeyID == keyID }
}

func updateKeyFile(keyDirectory string, update func(*keyFile) error) (*KeyRing, error) {
	file, err := readKeyFile(keyDirectory)
	if err != nil {
		return nil, err
	}
	if err := update(file); err != nil {
		return nil, err
	}
	if err := writeKeyFile(keyDirectory, file, os.Rename); err != nil {
		return nil, err
	}
	return newKeyRing(file)
}
