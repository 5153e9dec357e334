package signing

import (
	"encoding/json"
	"errors"
	"fmt"
	"os"
	"path/filepath"

	"github.com/go-jose/go-jose/v4"
)

const (
	keyFileName            = "keyring.json"
	keyDirectoryPermission = 0o700
)

// keyFile is the stored form of a KeyRing. All keys share one file, so that every change is one atomic rename.
type keyFile struct {
	ActiveQRKey   jose.JSONWebKey   `json:"activeQrKey"`
	RetiredQRKeys []jose.JSONWebKey `json:"retiredQrKeys,omitempty"`
	EkycKey       jose.JSONWebKey   `json:"ekycKey"`
	CardSigners   []jose.JSONWebKey `json:"cardSigners,omitempty"`
}

func readKeyFile(keyDirectory string) (*keyFile, error) {
	path := filepath.Join(keyDirectory, keyFileName)
	content, err := os.ReadFile(filepath.Clean(path))
	if err != nil {
		return nil, fmt.Errorf("read key ring: %w", err)
	}
	var file keyFile
	if err := json.Unmarshal(content, &file); err != nil {
		return nil, fmt.Errorf("parse key ring %s: %w", path, err)
	}
	return &file, nil
}

// writeKeyFile flushes file to a temporary path with mode 0600 and calls publish to give it its final name:
// os.Rename replaces an existing key ring, and os.Link fails on one.
func writeKeyFile(keyDirectory string, file *keyFile, publish func(temporaryPath, path string) error) error {
	content, err := json.MarshalIndent(file, "", "  ")
	if err != nil {
		return fmt.Errorf("encode key ring: %w", err)
	}
	temporaryFile, err := os.CreateTemp(keyDirectory, keyFileName+".*")
	if err != nil {
		return fmt.Errorf("create key ring: %w", err)
	}
	defer func() { _ = os.Remove(temporaryFile.Name()) }()

	_, err = temporaryFile.Write(content)
	if err := errors.Join(err, temporaryFile.Sync(), temporaryFile.Close()); err != nil {
		return fmt.Errorf("write key ring: %w", err)
	}
	if err := publish(temporaryFile.Name(), filepath.Join(keyDirectory, keyFileName)); err != nil {
		return fmt.Errorf("publish key ring: %w", err)
	}
	return syncDirectory(keyDirectory)
}

func syncDirectory(path string) error {
	directory, err := os.Open(filepath.Clean(path))
	if err != nil {
		return fmt.Errorf("open key directory: %w", err)
	}
	return errors.Join(directory.Sync(), directory.Close())
}
