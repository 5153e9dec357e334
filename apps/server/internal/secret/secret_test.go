package secret_test

import (
	"bytes"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mohar/server/internal/secret"
)

func deriveKeys(t *testing.T, masterKeyByte byte) *secret.Keys {
	t.Helper()
	keys, err := secret.DeriveKeys(bytes.Repeat([]byte{masterKeyByte}, secret.MasterKeyLength))
	require.NoError(t, err)
	return keys
}

func TestHMACDependsOnTheKeyAndTheFieldBoundaries(t *testing.T) {
	hash := deriveKeys(t, 1).ComputeHMAC("ab", "c")

	assert.Equal(t, hash, deriveKeys(t, 1).ComputeHMAC("ab", "c"))
	assert.NotEqual(t, hash, deriveKeys(t, 2).ComputeHMAC("ab", "c"))
	assert.NotEqual(t, hash, deriveKeys(t, 1).ComputeHMAC("a", "bc"))
}

func TestCiphertextDecryptsOnlyForItsOwner(t *testing.T) {
	keys := deriveKeys(t, 1)
	ciphertext := keys.Encrypt("seed", "owner")

	plaintext, err := keys.Decrypt(ciphertext, "owner")
	require.NoError(t, err)
	assert.Equal(t, "seed", plaintext)
	_, err = keys.Decrypt(ciphertext, "another owner")
	assert.Error(t, err)
}

func TestShortMasterKeyIsRejected(t *testing.T) {
	_, err := secret.DeriveKeys(make([]byte, secret.MasterKeyLength-1))

	assert.Error(t, err)
}
