package signing_test

import (
	"crypto"
	"crypto/ed25519"
	"crypto/rand"
	"crypto/rsa"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/json"
	"encoding/pem"
	"io/fs"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mohar/server/internal/signing"
)

var currentTime = time.Date(2027, time.January, 10, 9, 0, 0, 0, time.UTC)

func generateKeyRing(t *testing.T) (string, *signing.KeyRing) {
	t.Helper()
	keyDirectory := filepath.Join(t.TempDir(), "keys")
	keyRing, err := signing.GenerateKeyRing(keyDirectory, currentTime)
	require.NoError(t, err)
	return keyDirectory, keyRing
}

func loadTrustedKeyIDs(t *testing.T, keyDirectory string) []string {
	t.Helper()
	keyRing, err := signing.LoadKeyRing(keyDirectory)
	require.NoError(t, err)
	var keyIDs []string
	for _, key := range keyRing.TrustedKeys.Keys {
		keyIDs = append(keyIDs, key.KeyID)
	}
	return keyIDs
}

func generateRSAKey(t *testing.T, bitCount int) *rsa.PrivateKey {
	t.Helper()
	key, err := rsa.GenerateKey(rand.Reader, bitCount)
	require.NoError(t, err)
	return key
}

func createExpiredCertificate(t *testing.T, key crypto.Signer) []byte {
	t.Helper()
	template := &x509.Certificate{Subject: pkix.Name{CommonName: "Card signer"}, NotAfter: currentTime.AddDate(-5, 0, 0)}
	certificateDER, err := x509.CreateCertificate(rand.Reader, template, template, key.Public(), key)
	require.NoError(t, err)
	return certificateDER
}

func encodePEM(certificateDER []byte) []byte {
	return pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: certificateDER})
}

func TestTrustedKeysOfNewKeyRingHoldOnlyThePublicQRKey(t *testing.T) {
	_, keyRing := generateKeyRing(t)

	content, err := json.Marshal(keyRing.TrustedKeys)

	require.NoError(t, err)
	assert.Regexp(t,
		`^{"keys":\[{"use":"sig","kty":"OKP","kid":"[0-9a-f]{8}","crv":"Ed25519","alg":"EdDSA","x":"[\w-]{43}"}]}$`,
		string(content))
}

func TestRotationLeavesOneFileWithOwnerOnlyPermissions(t *testing.T) {
	keyDirectory, _ := generateKeyRing(t)

	_, err := signing.RotateQRKey(keyDirectory)

	require.NoError(t, err)
	entries, err := os.ReadDir(keyDirectory)
	require.NoError(t, err)
	require.Len(t, entries, 1)
	fileInfo, err := entries[0].Info()
	require.NoError(t, err)
	assert.Equal(t, fs.FileMode(0o600), fileInfo.Mode().Perm())
}

func TestGenerateKeyRingNeverReplacesExistingKeys(t *testing.T) {
	keyDirectory, keyRing := generateKeyRing(t)

	_, err := signing.GenerateKeyRing(keyDirectory, currentTime)

	require.ErrorIs(t, err, fs.ErrExist)
	assert.Equal(t, []string{keyRing.QRKey.ID}, loadTrustedKeyIDs(t, keyDirectory))
}

func TestLoadOrGenerateKeyRingReturnsTheSameKeysAfterRestart(t *testing.T) {
	keyDirectory := t.TempDir()
	firstKeyRing, err := signing.LoadOrGenerateKeyRing(keyDirectory, currentTime)
	require.NoError(t, err)

	secondKeyRing, err := signing.LoadOrGenerateKeyRing(keyDirectory, currentTime)

	require.NoError(t, err)
	assert.Equal(t, firstKeyRing.QRKey, secondKeyRing.QRKey)
	assert.True(t, firstKeyRing.EkycKey.PrivateKey.Equal(secondKeyRing.EkycKey.PrivateKey))
}

func TestLoadOrGenerateKeyRingRejectsCorruptFile(t *testing.T) {
	for _, content := range []string{"{", "{}"} {
		keyDirectory := t.TempDir()
		require.NoError(t, os.WriteFile(filepath.Join(keyDirectory, "keyring.json"), []byte(content), 0o600))

		_, err := signing.LoadOrGenerateKeyRing(keyDirectory, currentTime)

		assert.Error(t, err, content)
	}
}

func TestRotateQRKeyKeepsThePreviousPublicKeyTrusted(t *testing.T) {
	keyDirectory, previous := generateKeyRing(t)

	current, err := signing.RotateQRKey(keyDirectory)

	require.NoError(t, err)
	assert.Equal(t, []string{current.QRKey.ID, previous.QRKey.ID}, loadTrustedKeyIDs(t, keyDirectory))
	assert.Equal(t, previous.QRKey.PrivateKey.Public(), current.TrustedKeys.Keys[1].Key)
}

func TestRotateEkycKeyReplacesTheCertificate(t *testing.T) {
	keyDirectory, previous := generateKeyRing(t)

	current, err := signing.RotateEkycKey(keyDirectory, currentTime)

	require.NoError(t, err)
	assert.False(t, current.EkycKey.PrivateKey.PublicKey.Equal(previous.EkycKey.Certificate.PublicKey))
	assert.True(t, current.EkycKey.PrivateKey.PublicKey.Equal(current.EkycKey.Certificate.PublicKey))
}

func TestRevokeKeyRemovesRetiredKey(t *testing.T) {
	keyDirectory, previous := generateKeyRing(t)
	current, err := signing.RotateQRKey(keyDirectory)
	require.NoError(t, err)

	_, err = signing.RevokeKey(keyDirectory, previous.QRKey.ID)

	require.NoError(t, err)
	assert.Equal(t, []string{current.QRKey.ID}, loadTrustedKeyIDs(t, keyDirectory))
}

func TestRevokeKeyReplacesActiveKey(t *testing.T) {
	keyDirectory, previous := generateKeyRing(t)

	current, err := signing.RevokeKey(keyDirectory, previous.QRKey.ID)

	require.NoError(t, err)
	assert.NotEqual(t, previous.QRKey.ID, current.QRKey.ID)
	assert.Equal(t, []string{current.QRKey.ID}, loadTrustedKeyIDs(t, keyDirectory))
}

func TestRevokeKeyRemovesCardSigner(t *testing.T) {
	keyDirectory, _ := generateKeyRing(t)
	keyRing, err := signing.AddCardCertificate(keyDirectory, createExpiredCertificate(t, generateRSAKey(t, 2048)))
	require.NoError(t, err)

	_, err = signing.RevokeKey(keyDirectory, keyRing.TrustedKeys.Keys[1].KeyID)

	require.NoError(t, err)
	assert.Equal(t, []string{keyRing.QRKey.ID}, loadTrustedKeyIDs(t, keyDirectory))
}

func TestRevokeKeyRejectsUnknownKeyID(t *testing.T) {
	keyDirectory, _ := generateKeyRing(t)

	_, err := signing.RevokeKey(keyDirectory, "00000000")

	assert.ErrorIs(t, err, signing.ErrUnknownKey)
}

func TestAddCardCertificateTrustsOneKeyForPEMAndDERForms(t *testing.T) {
	keyDirectory, _ := generateKeyRing(t)
	cardKey := generateRSAKey(t, 2048)
	certificateDER := createExpiredCertificate(t, cardKey)
	_, err := signing.AddCardCertificate(keyDirectory, certificateDER)
	require.NoError(t, err)

	keyRing, err := signing.AddCardCertificate(keyDirectory, encodePEM(certificateDER))

	require.NoError(t, err)
	require.Len(t, keyRing.TrustedKeys.Keys, 2)
	assert.True(t, cardKey.PublicKey.Equal(keyRing.TrustedKeys.Keys[1].Key))
}

func TestAddCardCertificateRejectsEkycKeys(t *testing.T) {
	keyDirectory, previous := generateKeyRing(t)
	current, err := signing.RotateEkycKey(keyDirectory, currentTime)
	require.NoError(t, err)

	for name, certificateFile := range map[string][]byte{
		"current certificate":            current.EkycKey.Certificate.Raw,
		"previous certificate":           previous.EkycKey.Certificate.Raw,
		"current key under another name": createExpiredCertificate(t, current.EkycKey.PrivateKey),
	} {
		_, err := signing.AddCardCertificate(keyDirectory, certificateFile)

		assert.ErrorIs(t, err, signing.ErrEkycCertificate, name)
	}
}

func TestAddCardCertificateRejectsUnusableFiles(t *testing.T) {
	keyDirectory, _ := generateKeyRing(t)
	validPEM := encodePEM(createExpiredCertificate(t, generateRSAKey(t, 2048)))

	for name, certificateFile := range map[string][]byte{
		"text":              []byte("not a certificate"),
		"1024-bit RSA key":  createExpiredCertificate(t, generateRSAKey(t, 1024)),
		"Ed25519 key":       createExpiredCertificate(t, ed25519.NewKeyFromSeed(make([]byte, ed25519.SeedSize))),
		"certificate chain": append(validPEM, validPEM...),
	} {
		_, err := signing.AddCardCertificate(keyDirectory, certificateFile)

		assert.Error(t, err, name)
	}
}
