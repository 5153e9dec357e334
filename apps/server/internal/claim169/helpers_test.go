package claim169_test

import (
	"bytes"
	"compress/zlib"
	"crypto/ed25519"
	"io"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/boombuler/barcode/qr"
	"github.com/fxamacker/cbor/v2"
	"github.com/stretchr/testify/require"

	"mohar/server/api"
	"mohar/server/dev/fixture"
	"mohar/server/dev/portrait"
	"mohar/server/internal/authority"
	"mohar/server/internal/claim169"
	"mohar/server/internal/signing"
)

var (
	issuedAt = time.Date(2027, time.January, 10, 9, 0, 0, 0, time.UTC)
	qrKey    = signing.QRKey{ID: "0a1b2c3d", PrivateKey: ed25519.NewKeyFromSeed(make([]byte, ed25519.SeedSize))}
)

func newIssuer(tb testing.TB) *claim169.Issuer {
	tb.Helper()
	issuer, err := claim169.NewIssuer(qrKey)
	require.NoError(tb, err)
	return issuer
}

func issueCodes(t *testing.T, resident authority.Resident) api.QrCodes {
	t.Helper()
	codes, err := newIssuer(t).IssueCodes(resident, issuedAt)
	require.NoError(t, err)
	return codes
}

func createResident(tb testing.TB, source fixture.Resident) authority.Resident {
	tb.Helper()
	photo, err := portrait.GetJPEG(source.Portrait)
	require.NoError(tb, err)
	return authority.Resident{
		IdentityNumber: source.IdentityNumber, Name: source.Name, Dob: source.Dob,
		Gender: source.Gender, Address: source.Address, Photo: photo,
	}
}

func createMeera(tb testing.TB) authority.Resident {
	tb.Helper()
	return createResident(tb, fixture.Population{}.GetResident(0))
}

// signedMessage is COSE_Sign1, decoded without the library that encodes it.
type signedMessage struct {
	_           struct{} `cbor:",toarray"`
	Protected   []byte
	Unprotected map[int]any
	Payload     []byte
	Signature   []byte
}

func inflatePayload(t *testing.T, payload string) []byte {
	t.Helper()
	var compressed []byte
	for digits := range slices.Chunk([]byte(payload), 3) {
		value := 0
		for _, digit := range slices.Backward(digits) {
			value = value*45 + strings.IndexByte("0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ $%*+-./:", digit)
		}
		if len(digits) == 3 {
			compressed = append(compressed, byte(value>>8))
		}
		compressed = append(compressed, byte(value))
	}
	reader, err := zlib.NewReader(bytes.NewReader(compressed))
	require.NoError(t, err)
	message, err := io.ReadAll(reader)
	require.NoError(t, err)
	return message
}

func decodeCBOR[T any](t *testing.T, data []byte) T {
	t.Helper()
	var value T
	require.NoError(t, cbor.Unmarshal(data, &value))
	return value
}

func decodeMessage(t *testing.T, payload string) signedMessage {
	t.Helper()
	tagged := decodeCBOR[cbor.RawTag](t, inflatePayload(t, payload))
	require.EqualValues(t, 18, tagged.Number)
	return decodeCBOR[signedMessage](t, tagged.Content)
}

// decodeIdentity returns claim 169 without key 62, and the value of key 62.
func decodeIdentity(t *testing.T, payload string) (map[int]any, []map[int]any) {
	t.Helper()
	claim := decodeCBOR[map[int]cbor.RawMessage](t, decodeMessage(t, payload).Payload)[169]
	fields := decodeCBOR[map[int]any](t, claim)
	delete(fields, 62)
	return fields, decodeCBOR[[]map[int]any](t, decodeCBOR[map[int]cbor.RawMessage](t, claim)[62])
}

func getQRVersion(t *testing.T, payload string) int {
	t.Helper()
	symbol, err := qr.Encode(payload, qr.L, qr.AlphaNumeric)
	require.NoError(t, err)
	return (symbol.Bounds().Dx() - 17) / 4
}
