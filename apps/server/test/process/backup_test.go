package process_test

import (
	"net/http"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"mohar/server/api"
	"mohar/server/dev/apiclient"
	"mohar/server/dev/deployment"
	"mohar/server/internal/database"
)

// backUp runs the backup command, and returns a new data directory that holds only its output.
func backUp(t *testing.T, surroundings *deployment.Deployment) string {
	t.Helper()
	binaryPath, restoreDirectory := buildBinary(t, moduleDirectory, "./cmd/backup"), t.TempDir()
	command := exec.CommandContext(t.Context(), binaryPath, surroundings.Environment["DATA_DIRECTORY"], filepath.Join(restoreDirectory, database.FileName))
	output, err := command.CombinedOutput()
	require.NoError(t, err, string(output))
	return restoreDirectory
}

func restore(t *testing.T, surroundings *deployment.Deployment, running *deployment.Process, restoreDirectory string) apiclient.Client {
	t.Helper()
	require.NoError(t, running.Stop())
	surroundings.Environment["DATA_DIRECTORY"] = restoreDirectory
	_, client := startFixedCaptchaServer(t, surroundings)
	return client
}

func TestRegistrationWorksAfterRestoringALiveBackup(t *testing.T) {
	surroundings := createDeployment(t, 0)
	process, client := startFixedCaptchaServer(t, surroundings)
	resident := surroundings.Simulator.Residents()[0]
	var registration api.Registration
	_, err := client.Redeem(t.Context(), api.PurposeRegister, resident, "/profile/register", &registration)
	require.NoError(t, err)

	client = restore(t, surroundings, process, backUp(t, surroundings))

	holder, err := client.StartSession(t.Context(), registration)
	require.NoError(t, err)
	require.NoError(t, holder.Send(t.Context(), http.MethodPost, "/profile/refresh", apiclient.Body{
		"residentIdentifier": resident.IdentityNumber, "deviceSecret": registration.DeviceSecret, "seedVersion": registration.SeedVersion,
	}, nil))
}

func TestRestoreDoesNotReopenACodeConsumedAfterTheBackup(t *testing.T) {
	surroundings := createDeployment(t, 0)
	process, client := startFixedCaptchaServer(t, surroundings)
	credentials, err := client.GetCredentials(t.Context(), api.PurposeRegister, surroundings.Simulator.Residents()[0])
	require.NoError(t, err)
	restoreDirectory := backUp(t, surroundings)
	require.NoError(t, client.Send(t.Context(), http.MethodPost, "/profile/register", credentials, nil))

	client = restore(t, surroundings, process, restoreDirectory)

	requireErrorCode(t, api.ErrorCodeOtpExpired, client.Send(t.Context(), http.MethodPost, "/profile/register", credentials, nil))
}
