package protectedfile_test

import (
	"encoding/base64"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"rsc.io/qr"

	"mohar/server/api"
	"mohar/server/internal/claim169"
	"mohar/server/internal/protectedfile"
)

func extractEntry(t *testing.T, archive []byte) string {
	t.Helper()
	return runTool(t, "7z", "x", "-so", "-p"+shareCode, writeTemporaryFile(t, "archive.zip", archive))
}

func extractEkycXML(t *testing.T, builder testBuilder, request protectedfile.Request) string {
	t.Helper()
	archive, err := builder.BuildEkycZIP(request)
	require.NoError(t, err)
	return extractEntry(t, archive)
}

func writeArchives(t *testing.T) map[string]string {
	t.Helper()
	builder, request := newBuilder(t), newRequest(t)
	ekycArchive, err := builder.BuildEkycZIP(request)
	require.NoError(t, err)
	qrArchive, err := builder.BuildQRZIP(request, api.DisclosurePresetFull)
	require.NoError(t, err)
	return map[string]string{
		"offline-ekyc.xml": writeTemporaryFile(t, "ekyc.zip", ekycArchive),
		"identity-qr.png":  writeTemporaryFile(t, "qr.zip", qrArchive),
	}
}

func getVerifyArguments(t *testing.T, builder testBuilder, signedXML string) []string {
	t.Helper()
	certificatePath := writeTemporaryFile(t, "signer.der", builder.keyRing.EkycKey.Certificate.Raw)
	return []string{"--verify", "--trusted-der", certificatePath, writeTemporaryFile(t, "ekyc.xml", []byte(signedXML))}
}

func TestArchivesHoldOneDatedAES256Entry(t *testing.T) {
	for entryName, path := range writeArchives(t) {
		listing := runTool(t, "7z", "l", "-slt", path)

		assert.Contains(t, listing, "Path = "+entryName)
		assert.Contains(t, listing, "Modified = 2027-01-11 01:30:00")
		assert.Equal(t, 1, strings.Count(listing, "Method = AES-256 Deflate"))
	}
}

func TestArchivesRejectAnotherShareCode(t *testing.T) {
	for _, path := range writeArchives(t) {
		assert.Contains(t, runFailingTool(t, "7z", "t", "-p"+wrongShareCode, path), "Wrong password")
	}
}

func TestEkycXMLHoldsTheRecordInTheOfflineLayout(t *testing.T) {
	request := newRequest(t)

	signedXML := extractEkycXML(t, newBuilder(t), request)

	// m is sha256sum applied three times to 9876543210K7m2, because the number ends in 3.
	assert.Contains(t, signedXML, `<OfflinePaperlessKyc referenceId="482320270111013000123"><UidData>`+
		`<Poi dob="14-03-1991" e="" gender="F" m="1e80089a3545d5d44b0790dfcc476d809ade0deb100ebdb969e86b713980d0b4" name="Meera Krishnan"/>`+
		`<Poa careof="D/O R. Krishnan" country="India" dist="Urban" house="12" landmark="Near Metro" loc="Indiranagar" `+
		`pc="560038" po="HAL" state="Karnataka" street="4th Cross" subdist="East" vtc="Bengaluru"/>`+
		`<Pht>`+base64.StdEncoding.EncodeToString(request.Resident.Photo)+`</Pht></UidData><Signature `)
}

func TestEkycXMLHoldsNoFullNumberOrMobile(t *testing.T) {
	request := newRequest(t)

	signedXML := extractEkycXML(t, newBuilder(t), request)

	assert.NotContains(t, signedXML, request.Resident.IdentityNumber)
	assert.NotContains(t, signedXML, request.Resident.Mobile)
}

func TestEkycSignatureVerifiesForAnyName(t *testing.T) {
	builder, request := newBuilder(t), newRequest(t)
	for _, name := range []string{"Meera Krishnan", markupText, "Line\r\nbreak\tand \x00 control"} {
		request.Resident.Name = name

		signedXML := extractEkycXML(t, builder, request)

		assert.Contains(t, signedXML, "xmldsig-more#rsa-sha256")
		runTool(t, "xmlsec1", getVerifyArguments(t, builder, signedXML)...)
	}
}

func TestEkycSignatureFailsAfterAChange(t *testing.T) {
	builder := newBuilder(t)
	modifiedXML := strings.Replace(extractEkycXML(t, builder, newRequest(t)), "14-03-1991", "14-03-1981", 1)

	assert.Contains(t, runFailingTool(t, "xmlsec1", getVerifyArguments(t, builder, modifiedXML)...), "FAIL")
}

func TestSharedImageIsTheSymbolOfTheRequestedPreset(t *testing.T) {
	builder, request := newBuilder(t), newRequest(t)
	payload, err := builder.qrIssuer.IssueCode(request.Resident, api.DisclosurePresetAgeOver18, issuedAt)
	require.NoError(t, err)
	expectedSymbol, err := qr.Encode(payload, qr.L)
	require.NoError(t, err)

	archive, err := builder.BuildQRZIP(request, api.DisclosurePresetAgeOver18)

	require.NoError(t, err)
	assert.Equal(t, expectedSymbol.PNG(), []byte(extractEntry(t, archive)))
}

func TestSharedImageRejectsAgeOver18ForAChild(t *testing.T) {
	request := newRequest(t)
	request.Resident.Dob = "2019-06-18"

	_, err := newBuilder(t).BuildQRZIP(request, api.DisclosurePresetAgeOver18)

	assert.ErrorIs(t, err, claim169.ErrPresetUnavailable)
}
