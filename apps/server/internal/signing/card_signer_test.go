package signing

import (
	"crypto/rand"
	"crypto/rsa"
	"crypto/x509"
	"encoding/pem"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func FuzzParseCardSigner(f *testing.F) {
	key, err := rsa.GenerateKey(rand.Reader, 2048)
	require.NoError(f, err)
	certificateDER, err := x509.CreateCertificate(rand.Reader, &x509.Certificate{}, &x509.Certificate{}, key.Public(), key)
	require.NoError(f, err)
	f.Add(certificateDER)
	f.Add(certificateDER[:len(certificateDER)/2])
	f.Add(pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: certificateDER}))
	f.Fuzz(func(t *testing.T, certificateFile []byte) {
		if signer, err := parseCardSigner(certificateFile); err == nil {
			require.IsType(t, &rsa.PublicKey{}, signer.Key)
			assert.Equal(t, cardSignatureByteCount, signer.Key.(*rsa.PublicKey).Size())
		}
	})
}
