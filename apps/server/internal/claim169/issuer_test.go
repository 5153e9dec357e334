package claim169_test

import (
	"bytes"
	"crypto/ed25519"
	"encoding/base64"
	"image"
	"image/color"
	"image/jpeg"
	"math/rand/v2"
	"testing"

	"github.com/fxamacker/cbor/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mohar/server/api"
	"mohar/server/dev/fixture"
	"mohar/server/internal/apierror"
	"mohar/server/internal/authority"
	"mohar/server/internal/claim169"
)

func createNoise(byteCount int) []byte {
	noise := make([]byte, byteCount)
	_, _ = rand.NewChaCha8([32]byte{}).Read(noise)
	return noise
}

func createIncompressibleText(length int) string {
	return base64.StdEncoding.EncodeToString(createNoise(length))[:length]
}

func createNoisePhoto(t *testing.T, width, height int) []byte {
	t.Helper()
	var photo bytes.Buffer
	noise := &image.Gray{Pix: createNoise(width * height), Stride: width, Rect: image.Rect(0, 0, width, height)}
	require.NoError(t, jpeg.Encode(&photo, noise, nil))
	return photo.Bytes()
}

func TestSignatureVerifiesUnderThePublicKey(t *testing.T) {
	message := decodeMessage(t, issueCodes(t, createMeera(t)).Full)

	signedBytes, err := cbor.Marshal([]any{"Signature1", message.Protected, []byte{}, message.Payload})

	require.NoError(t, err)
	assert.True(t, ed25519.Verify(ed25519.PublicKey(qrKey.PrivateKey[ed25519.SeedSize:]), signedBytes, message.Signature))
}

func TestProtectedHeaderNamesAlgorithmAndKeyID(t *testing.T) {
	message := decodeMessage(t, issueCodes(t, createMeera(t)).Full)

	assert.Equal(t, map[int]any{1: int64(-8), 4: []byte("0a1b2c3d")}, decodeCBOR[map[int]any](t, message.Protected))
}

func TestTokenIsValidForOneYear(t *testing.T) {
	token := decodeCBOR[map[int]any](t, decodeMessage(t, issueCodes(t, createMeera(t)).Full).Payload)

	delete(token, 169)
	assert.Equal(t, map[int]any{1: "Mohar", 4: uint64(1831107600), 6: uint64(1799571600)}, token)
}

func TestEachPresetDisclosesOnlyItsFields(t *testing.T) {
	codes := issueCodes(t, createMeera(t))
	require.NotNil(t, codes.AgeOver18)

	for payload, expected := range map[string]map[int]any{
		codes.Full: {
			1: "XXXXXXXX4821", 4: "Meera Krishnan", 8: "19910314", 9: uint64(2),
			10: "12, 4th Cross, Indiranagar, Bengaluru, Karnataka 560038",
		},
		codes.NameAndPhoto: {1: "XXXXXXXX4821", 4: "Meera Krishnan"},
		*codes.AgeOver18:   {75: true},
	} {
		fields, faces := decodeIdentity(t, payload)

		assert.Equal(t, expected, fields)
		assert.Len(t, faces, 1)
	}
}

func TestGenderCodes(t *testing.T) {
	resident := createMeera(t)
	for gender, expected := range map[authority.Gender]uint64{authority.GenderM: 1, authority.GenderF: 2, authority.GenderT: 3} {
		resident.Gender = gender

		fields, _ := decodeIdentity(t, issueCodes(t, resident).Full)

		assert.Equal(t, expected, fields[9])
	}
}

func TestYearOnlyBirthDateUsesKey76InPlaceOfKey8(t *testing.T) {
	resident := createMeera(t)
	resident.Dob = "1952"

	fields, _ := decodeIdentity(t, issueCodes(t, resident).Full)

	assert.Equal(t, uint64(1952), fields[76])
	assert.NotContains(t, fields, 8)
}

func TestFaceIsA48By64GreyscaleJPEGForAnyPhotoShape(t *testing.T) {
	resident := createMeera(t)
	for _, photo := range [][]byte{resident.Photo, createNoisePhoto(t, 900, 100), createNoisePhoto(t, 1, 1), createNoisePhoto(t, 1, 50)} {
		resident.Photo = photo

		_, faces := decodeIdentity(t, issueCodes(t, resident).Full)

		data, _ := faces[0][0].([]byte)
		assert.Equal(t, []map[int]any{{0: data, 1: uint64(0), 2: uint64(1)}}, faces)
		config, err := jpeg.DecodeConfig(bytes.NewReader(data))
		require.NoError(t, err)
		assert.Equal(t, image.Config{ColorModel: color.GrayModel, Width: 48, Height: 64}, config)
	}
}

func TestAgeOver18IsAbsentUnlessTheResidentIsCertainly18(t *testing.T) {
	resident := createMeera(t)
	for dob, isExpected := range map[string]bool{"2009-01-10": true, "2009-01-11": false, "2008": true, "2009": false} {
		resident.Dob = dob

		assert.Equal(t, isExpected, issueCodes(t, resident).AgeOver18 != nil, dob)
	}
}

func TestIssueCodeRejectsAgeOver18ForAChild(t *testing.T) {
	resident := createMeera(t)
	resident.Dob = "2019-06-18"

	_, err := newIssuer(t).IssueCode(resident, api.DisclosurePresetAgeOver18, issuedAt)

	assert.True(t, apierror.HasCode(err, api.ErrorCodePresetUnavailable))
}

func TestNoPayloadHoldsTheFullNumber(t *testing.T) {
	resident := createMeera(t)

	codes := issueCodes(t, resident)

	for _, payload := range []string{codes.Full, codes.NameAndPhoto, *codes.AgeOver18} {
		assert.NotContains(t, string(inflatePayload(t, payload)), resident.IdentityNumber[:8])
	}
}

func TestEveryFictionalResidentFitsVersion25WithWholeAddress(t *testing.T) {
	for _, source := range (fixture.Population{}).ListResidents() {
		payload := issueCodes(t, createResident(t, source)).Full

		fields, _ := decodeIdentity(t, payload)
		version := getQRVersion(t, payload)
		t.Logf("version %d: %s", version, source.Trait)
		assert.LessOrEqual(t, version, 25, source.Name)
		assert.Equal(t, source.Address.FormatLine(), fields[10])
	}
}

func TestLowerPhotoQualityMakesRoomForTheLongestInputs(t *testing.T) {
	resident := createMeera(t)
	resident.Name, resident.Address.Street = createIncompressibleText(100), createIncompressibleText(340)[100:]
	resident.Photo = createNoisePhoto(t, 48, 64)

	payload := issueCodes(t, resident).Full

	fields, _ := decodeIdentity(t, payload)
	assert.LessOrEqual(t, getQRVersion(t, payload), 25)
	assert.Equal(t, resident.Name, fields[4])
	assert.Equal(t, resident.Address.FormatLine(), fields[10])
}

func TestAddressThatCannotFitIsOmittedWhole(t *testing.T) {
	resident := createMeera(t)
	resident.Address.Street = createIncompressibleText(2000)

	fields, _ := decodeIdentity(t, issueCodes(t, resident).Full)

	assert.Equal(t, resident.Name, fields[4])
	assert.NotContains(t, fields, 10)
}

func TestNameThatCannotFitIsAnError(t *testing.T) {
	resident := createMeera(t)
	resident.Name = createIncompressibleText(2000)

	_, err := newIssuer(t).IssueCodes(resident, issuedAt)

	assert.ErrorIs(t, err, claim169.ErrPayloadTooLarge)
}

func BenchmarkIssueCodes(b *testing.B) {
	issuer, resident := newIssuer(b), createMeera(b)
	b.ReportAllocs()
	for b.Loop() {
		_, err := issuer.IssueCodes(resident, issuedAt)
		require.NoError(b, err)
	}
}
