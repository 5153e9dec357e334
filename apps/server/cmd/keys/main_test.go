package main

import (
	"bytes"
	"encoding/json"
	"os"
	"path/filepath"
	"testing"

	"github.com/go-jose/go-jose/v4"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mohar/server/internal/signing"
)

func captureOutput(t *testing.T, arguments ...string) []byte {
	t.Helper()
	var output bytes.Buffer
	require.NoError(t, runCommand(arguments, &output))
	return output.Bytes()
}

func captureKeys(t *testing.T, arguments ...string) []jose.JSONWebKey {
	t.Helper()
	var keySet jose.JSONWebKeySet
	require.NoError(t, json.Unmarshal(captureOutput(t, arguments...), &keySet))
	return keySet.Keys
}

func TestRotateThenRevokeLeavesOnlyTheNewKey(t *testing.T) {
	keyDirectory := t.TempDir()
	firstKey := captureKeys(t, keyDirectory, "generate")[0]
	secondKey := captureKeys(t, keyDirectory, "rotate")[0]

	captureOutput(t, keyDirectory, "revoke", firstKey.KeyID)

	assert.Equal(t, []jose.JSONWebKey{secondKey}, captureKeys(t, keyDirectory, "print-jwks"))
}

func TestRotateEkycPrintsTheStoredCertificate(t *testing.T) {
	keyDirectory := t.TempDir()
	captureOutput(t, keyDirectory, "generate")

	certificate := captureOutput(t, keyDirectory, "rotate-ekyc")

	assert.Contains(t, string(certificate), "BEGIN CERTIFICATE")
	assert.Equal(t, certificate, captureOutput(t, keyDirectory, "print-ekyc-certificate"))
}

func TestAddCertificateRejectsThePrintedEkycCertificate(t *testing.T) {
	keyDirectory := t.TempDir()
	captureOutput(t, keyDirectory, "generate")
	certificatePath := filepath.Join(t.TempDir(), "ekyc.pem")
	require.NoError(t, os.WriteFile(certificatePath, captureOutput(t, keyDirectory, "print-ekyc-certificate"), 0o600))

	err := runCommand([]string{keyDirectory, "add-certificate", certificatePath}, &bytes.Buffer{})

	assert.ErrorIs(t, err, signing.ErrEkycCertificate)
}

func TestMalformedArgumentsReturnUsage(t *testing.T) {
	for _, arguments := range [][]string{{}, {"keys"}, {"keys", "unknown"}, {"keys", "revoke"}, {"keys", "rotate", "extra"}} {
		assert.ErrorIs(t, runCommand(arguments, &bytes.Buffer{}), errUsage, arguments)
	}
}
