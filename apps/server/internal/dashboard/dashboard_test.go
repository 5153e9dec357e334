package dashboard_test

import (
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mohar/server/api"
	"mohar/server/test/servertest"
)

const shareCode = "AB12"

var resident = servertest.Resident

// extractContent opens the file of response with the share code, through pdftotext or 7-Zip.
func extractContent(t *testing.T, response servertest.Response) string {
	t.Helper()
	response.RequireOK()
	path := filepath.Join(t.TempDir(), "file")
	require.NoError(t, os.WriteFile(path, response.Body, 0o600))
	command := exec.CommandContext(t.Context(), "7z", "x", "-so", "-p"+shareCode, path)
	if response.Header.Get("Content-Type") == "application/pdf" {
		command = exec.CommandContext(t.Context(), "pdftotext", "-upw", shareCode, path, "-")
	}
	content, err := command.Output()
	require.NoError(t, err)
	return string(content)
}

func hasFullNumber(text string) bool {
	return strings.Contains(strings.ReplaceAll(text, " ", ""), resident.IdentityNumber)
}

func TestEachOrderCanBeTrackedByItsRequestNumber(t *testing.T) {
	guest := servertest.Start(t).NewGuest()

	for _, serviceType := range []api.ServiceType{api.ServiceTypeReprint, api.ServiceTypeAddressLetter, api.ServiceTypeAddressUpdate} {
		body := guest.GetCredentials(api.Purpose(serviceType), resident).With("addressLines", []string{"7 Lake Road"}).With("pinCode", "560011")

		receipt := servertest.Decode[api.ServiceReceipt](guest.Post("/service/"+string(serviceType), body))

		assert.Equal(t, api.RequestStatusSubmitted, receipt.Status)
		assert.Equal(t, serviceType, servertest.Decode[api.StatusReport](guest.Get("/status/"+receipt.RequestNumber)).Type)
	}
}

func TestIncompleteRequestIsInvalidAndCostsNoAttempt(t *testing.T) {
	server := servertest.Start(t)
	guest := server.NewGuest()

	for _, purpose := range []api.Purpose{api.PurposeDocument, api.PurposeEkyc, api.PurposeAddressUpdate} {
		guest.Post("/service/"+string(purpose), guest.GetCredentials(purpose, resident).WithWrongCode()).RequireError(api.ErrorCodeInvalidRequest)
	}

	assert.Zero(t, server.QueryInt("SELECT COUNT(*) FROM failure_counters"))
}

func TestDocumentIsMaskedByDefault(t *testing.T) {
	guest := servertest.Start(t).NewGuest()

	text := extractContent(t, guest.Post("/service/document", guest.GetCredentials(api.PurposeDocument, resident).With("shareCode", shareCode)))

	assert.Contains(t, text, resident.Name)
	assert.False(t, hasFullNumber(text))
}

func TestEnrolmentIDYieldsAnUnmaskedDocument(t *testing.T) {
	guest := servertest.Start(t).NewGuest()
	credentials := guest.GetCredentialsFor(api.PurposeDocument, resident, resident.EnrolmentID())

	text := extractContent(t, guest.Post("/service/document", credentials.With("shareCode", shareCode).With("isMasked", false)))

	assert.True(t, hasFullNumber(text))
}

func TestVirtualIDNeverYieldsAnUnmaskedDocument(t *testing.T) {
	server := servertest.Start(t)
	guest := server.NewGuest()
	credentials := guest.GetCredentialsFor(api.PurposeDocument, resident, server.GetVirtualID(resident))

	text := extractContent(t, guest.Post("/service/document", credentials.With("shareCode", shareCode).With("isMasked", false)))

	assert.Contains(t, text, resident.Name)
	assert.False(t, hasFullNumber(text))
}

func TestRetriedDownloadRebuildsTheFileUnderTheSameRequestNumber(t *testing.T) {
	server := servertest.Start(t)
	guest := server.NewGuest()
	body := guest.GetCredentials(api.PurposeEkyc, resident).With("shareCode", shareCode)
	first := guest.Post("/service/ekyc", body)

	second := guest.Post("/service/ekyc", body)

	assert.Contains(t, extractContent(t, second), "<OfflinePaperlessKyc")
	assert.Equal(t, first.Header.Get("X-Request-Number"), second.Header.Get("X-Request-Number"))
	assert.Equal(t, 1, server.Authority.CountRequests())
}

func TestConsumedCodeGivesNoOtherFile(t *testing.T) {
	guest := servertest.Start(t).NewGuest()
	body := guest.GetCredentials(api.PurposeDocument, resident).With("shareCode", shareCode)
	guest.Post("/service/document", body).RequireOK()

	guest.Post("/service/document", body.With("shareCode", "ZZ99")).RequireError(api.ErrorCodeOtpExpired)
	guest.Post("/service/document", body.With("isMasked", false)).RequireError(api.ErrorCodeOtpExpired)
}

func TestHolderSharesEitherKind(t *testing.T) {
	holder := servertest.Start(t).Register(resident)
	body := holder.Identify().With("shareCode", shareCode)

	ekyc := extractContent(t, holder.Post("/share", body.With("kind", api.ShareKindEkyc)))
	qrImage := extractContent(t, holder.Post("/share", body.With("kind", api.ShareKindQr)))

	assert.Contains(t, ekyc, resident.Name)
	assert.Equal(t, "image/png", http.DetectContentType([]byte(qrImage)))
}

func TestChildCannotShareTheAgePreset(t *testing.T) {
	holder := servertest.Start(t).Register(servertest.ChildResident)
	body := holder.Identify().With("shareCode", shareCode).With("kind", api.ShareKindQr)

	holder.Post("/share", body.With("disclosurePreset", api.DisclosurePresetAgeOver18)).RequireError(api.ErrorCodePresetUnavailable)
}
