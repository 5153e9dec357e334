package process_test

import (
	"bufio"
	"errors"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mohar/server/api"
	"mohar/server/dev/deployment"
	"mohar/server/internal/authority"
)

// buildProductionBinary builds cmd/server from a copy of the module without dev/ and test/.
func buildProductionBinary(t *testing.T) string {
	t.Helper()
	sourceDirectory := t.TempDir()
	for _, directory := range []string{"api", "cmd", "internal", "migrations"} {
		require.NoError(t, os.CopyFS(filepath.Join(sourceDirectory, directory), os.DirFS(filepath.Join(moduleDirectory, directory))))
	}
	for _, fileName := range []string{"go.mod", "go.sum"} {
		content, err := os.ReadFile(filepath.Join(moduleDirectory, fileName))
		require.NoError(t, errors.Join(err, os.WriteFile(filepath.Join(sourceDirectory, fileName), content, 0o600)))
	}
	return buildBinary(t, sourceDirectory, "./cmd/server")
}

// startAuthorityProcess runs dev/authority, points surroundings at it and returns a client of it.
func startAuthorityProcess(t *testing.T, surroundings *deployment.Deployment) *authority.Client {
	t.Helper()
	credential := surroundings.Environment["AUTHORITY_CREDENTIAL"]
	command := exec.CommandContext(t.Context(), buildBinary(t, moduleDirectory, "./dev/authority"))
	command.Env = []string{"SIMULATOR_PORT=0", "DATA_DIRECTORY=" + t.TempDir(), "AUTHORITY_CREDENTIAL=" + credential}
	output, err := command.StdoutPipe()
	require.NoError(t, errors.Join(err, command.Start()))
	t.Cleanup(func() { _ = command.Wait() })

	firstLine, err := bufio.NewReader(output).ReadString('\n')
	require.NoError(t, err)
	_, url, _ := strings.Cut(strings.TrimSpace(firstLine), ": ")
	surroundings.Environment["AUTHORITY_URL"] = url
	client, err := authority.NewClient(authority.Config{URL: url, Credential: credential})
	require.NoError(t, err)
	return client
}

func TestProductionBinary(t *testing.T) {
	binaryPath := buildProductionBinary(t)

	t.Run("refuses to start without its settings", func(t *testing.T) {
		surroundings := createDeployment(t, 0)
		clear(surroundings.Environment)

		_, err := surroundings.Start(t.Context(), binaryPath)

		for _, expectedText := range []string{
			"exit status 1", "DATA_DIRECTORY", "KEY_DIRECTORY", "MASTER_KEY", "AUTHORITY_URL", "AUTHORITY_CREDENTIAL", "SMTP_HOST", "SMTP_FROM",
		} {
			assert.ErrorContains(t, err, expectedText)
		}
	})

	t.Run("refuses to start without a key ring", func(t *testing.T) {
		surroundings := createDeployment(t, 0)
		surroundings.Environment["KEY_DIRECTORY"] = t.TempDir()

		_, err := surroundings.Start(t.Context(), binaryPath)

		assert.ErrorContains(t, err, "load the key ring in KEY_DIRECTORY")
	})

	t.Run("relays to a separate authority", func(t *testing.T) {
		surroundings := createDeployment(t, 0)
		submission := authority.Submission{Type: authority.ServiceTypeEkyc, Identifier: surroundings.Simulator.Residents()[0].IdentityNumber}
		submitted, err := startAuthorityProcess(t, surroundings).SubmitRequest(t.Context(), "key", submission)
		require.NoError(t, err)
		_, client := startProcess(t, surroundings, binaryPath)

		var report api.StatusReport
		require.NoError(t, client.Send(t.Context(), http.MethodGet, "/status/"+submitted.RequestNumber, nil, &report))

		assert.Equal(t, api.RequestStatusCompleted, report.Status)
	})

	t.Run("rejects the development captcha answer", func(t *testing.T) {
		surroundings := createDeployment(t, 0)
		_, client := startProcess(t, surroundings, binaryPath)

		_, err := client.GetCredentials(t.Context(), api.PurposeReprint, surroundings.Simulator.Residents()[0])

		requireErrorCode(t, api.ErrorCodeInvalidCaptcha, err)
	})

	t.Run("serves metrics on the private port only", func(t *testing.T) {
		process, client := startProcess(t, createDeployment(t, 0), binaryPath)

		requireErrorCode(t, api.ErrorCodeNotFound, client.Send(t.Context(), http.MethodGet, "/metrics", nil, nil))

		assert.Contains(t, fetchText(t, process.MetricsURL+"/metrics"), `mohar_http_request_duration_seconds_count{code="not_found",route="unmatched",status="404"} 1`)
	})
}
