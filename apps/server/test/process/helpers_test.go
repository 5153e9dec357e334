// Package process_test builds the server's binaries and runs them as child processes.
package process_test

import (
	"errors"
	"io"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"mohar/server/api"
	"mohar/server/dev/apiclient"
	"mohar/server/dev/deployment"
	"mohar/server/dev/simulator"
	_ "mohar/server/internal/production" // A change to the binaries' source must invalidate cached test results.
)

const moduleDirectory = "../.."

// binaryDirectory holds the binaries of all tests. The Go tool does not link an unchanged one again.
var binaryDirectory string

func TestMain(m *testing.M) {
	var err error
	if binaryDirectory, err = os.MkdirTemp("", "mohar-binaries"); err != nil {
		panic(err)
	}
	defer os.RemoveAll(binaryDirectory)
	m.Run()
}

func buildBinary(t *testing.T, sourceDirectory, mainPackage string) string {
	t.Helper()
	binaryPath := filepath.Join(binaryDirectory, strings.ReplaceAll(mainPackage, "/", "-"))
	require.NoError(t, deployment.BuildBinary(t.Context(), sourceDirectory, mainPackage, binaryPath))
	return binaryPath
}

func createDeployment(t *testing.T, residentCount int) *deployment.Deployment {
	t.Helper()
	surroundings, err := deployment.Create(simulator.Config{ResidentCount: residentCount})
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, surroundings.Remove()) })
	return surroundings
}

func startProcess(t *testing.T, surroundings *deployment.Deployment, binaryPath string) (*deployment.Process, apiclient.Client) {
	t.Helper()
	process, err := surroundings.Start(t.Context(), binaryPath)
	require.NoError(t, err)
	t.Cleanup(process.Kill)
	return process, apiclient.New(process.URL, surroundings.Simulator)
}

func startFixedCaptchaServer(t *testing.T, surroundings *deployment.Deployment) (*deployment.Process, apiclient.Client) {
	t.Helper()
	return startProcess(t, surroundings, buildBinary(t, moduleDirectory, deployment.FixedCaptchaPackage))
}

func requireErrorCode(t *testing.T, expectedCode api.ErrorCode, err error) {
	t.Helper()
	responseError, _ := errors.AsType[apiclient.ResponseError](err)
	require.Equal(t, expectedCode, responseError.Code, err)
}

func fetchText(t *testing.T, url string) string {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, url, nil)
	require.NoError(t, err)
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return string(content)
}
