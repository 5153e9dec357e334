package main

import (
	"crypto/rand"
	"errors"
	"io/fs"
	"os"

	"mohar/server/internal/secret"
)

// loadOrGenerateMasterKey keeps the key in a file, so registrations survive a restart.
func loadOrGenerateMasterKey(path string) ([]byte, error) {
	masterKey, err := os.ReadFile(path) //nolint:gosec // The developer sets the directory.
	if !errors.Is(err, fs.ErrNotExist) {
		return masterKey, err
	}
	masterKey = make([]byte, secret.MasterKeyLength)
	if _, err := rand.Read(masterKey); err != nil {
		return nil, err
	}
	return masterKey, os.WriteFile(path, masterKey, 0o600)
}
