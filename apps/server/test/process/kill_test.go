package process_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"mohar/server/api"
	"mohar/server/dev/apiclient"
	"mohar/server/dev/deployment"
	"mohar/server/dev/fixture"
)

const (
	loadResidentCount   = 400
	loadConnectionCount = 16
	killAfterCount      = 150
)

// acknowledgement is a request whose successful response reached the client.
type acknowledgement[Result any] struct {
	resident    fixture.Resident
	credentials apiclient.Body
	result      Result
}

// killUnderLoad redeems a code for each resident in parallel, and sends SIGKILL once killAfterCount
// requests are acknowledged, while others are in progress.
func killUnderLoad[Result any](t *testing.T, surroundings *deployment.Deployment, purpose api.Purpose, path string) []acknowledgement[Result] {
	t.Helper()
	process, client := startFixedCaptchaServer(t, surroundings)
	var (
		mutex        sync.Mutex
		acknowledged []acknowledgement[Result]
		load         errgroup.Group
	)
	load.SetLimit(loadConnectionCount)
	for index, resident := range surroundings.Simulator.Residents()[fixture.Population{}.Count():] {
		load.Go(func() (err error) {
			request := acknowledgement[Result]{resident: resident}
			if request.credentials, err = client.WithAddress(index).Redeem(t.Context(), purpose, resident, path, &request.result); err != nil {
				return err
			}
			mutex.Lock()
			defer mutex.Unlock()
			if acknowledged = append(acknowledged, request); len(acknowledged) == killAfterCount {
				process.Kill()
			}
			return nil
		})
	}

	err := load.Wait()
	require.Error(t, err, "the kill must interrupt the load")
	require.NotErrorAs(t, err, new(apiclient.ResponseError))
	require.GreaterOrEqual(t, len(acknowledged), killAfterCount)
	return acknowledged
}

func TestEveryAcknowledgedRegistrationSurvivesAKill(t *testing.T) {
	surroundings := createDeployment(t, loadResidentCount)
	registrations := killUnderLoad[api.Registration](t, surroundings, api.PurposeRegister, "/profile/register")

	_, client := startFixedCaptchaServer(t, surroundings)

	for _, registration := range registrations {
		holder, err := client.StartSession(t.Context(), registration.result)
		require.NoError(t, err)
		identity := apiclient.Body{"residentIdentifier": registration.resident.IdentityNumber}
		require.NoError(t, holder.Send(t.Context(), http.MethodPost, "/authentication-history", identity, nil))
	}
}

func TestNoConsumedCodeIsAcceptedAfterAKill(t *testing.T) {
	surroundings := createDeployment(t, loadResidentCount)
	orders := killUnderLoad[api.ServiceReceipt](t, surroundings, api.PurposeReprint, "/service/reprint")

	_, client := startFixedCaptchaServer(t, surroundings)

	for _, order := range orders {
		// Another identifier of the same resident makes it a different request with the same code.
		order.credentials["residentIdentifier"] = order.resident.EnrolmentID()
		requireErrorCode(t, api.ErrorCodeOtpExpired, client.Send(t.Context(), http.MethodPost, "/service/reprint", order.credentials, nil))
	}
}

func TestOrderRetriedAfterAKillKeepsItsRequestNumber(t *testing.T) {
	surroundings := createDeployment(t, loadResidentCount)
	orders := killUnderLoad[api.ServiceReceipt](t, surroundings, api.PurposeReprint, "/service/reprint")

	_, client := startFixedCaptchaServer(t, surroundings)

	for _, order := range orders {
		var receipt api.ServiceReceipt
		require.NoError(t, client.Send(t.Context(), http.MethodPost, "/service/reprint", order.credentials, &receipt))
		assert.Equal(t, order.result.RequestNumber, receipt.RequestNumber)
	}
}
