package simulator_test

import (
	"context"
	"errors"
	"maps"
	"net/http"
	"net/http/httptest"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mohar/server/dev/simulator"
	"mohar/server/dev/simulator/simulatortest"
	"mohar/server/internal/authority"
)

// contractChecker fails the test when a request or response violates authority.openapi.yaml.
type contractChecker struct {
	mutex         sync.Mutex
	uncalledPaths map[string]*openapi3.PathItem
}

// installContractChecker replaces h.Client with one whose calls pass through a contractChecker.
func installContractChecker(t *testing.T, h *harness) *contractChecker {
	t.Helper()
	specification, err := openapi3.NewLoader().LoadFromFile("../../api/authority.openapi.yaml")
	require.NoError(t, err)
	require.NoError(t, specification.Validate(t.Context()))
	router, err := gorillamux.NewRouter(specification)
	require.NoError(t, err)
	checker := &contractChecker{uncalledPaths: specification.Paths.Map()}
	validator := openapi3filter.NewValidator(router,
		openapi3filter.Strict(true),
		openapi3filter.ValidationOptions(openapi3filter.Options{
			AuthenticationFunc:    openapi3filter.NoopAuthenticationFunc,
			IncludeResponseStatus: true,
		}),
		openapi3filter.OnLog(func(_ context.Context, message string, err error) { t.Errorf("%s: %v", message, err) }),
	)
	server := httptest.NewServer(validator.Middleware(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		checker.mutex.Lock()
		delete(checker.uncalledPaths, request.URL.Path)
		checker.mutex.Unlock()
		h.ServeHTTP(writer, request)
	})))
	t.Cleanup(server.Close)
	h.Client, err = authority.NewClient(authority.Config{URL: server.URL, Credential: simulatortest.Credential})
	require.NoError(t, err)
	return checker
}

func TestEveryOperationConformsToTheContract(t *testing.T) {
	h := startHarness(t, simulator.Config{CentreCount: 10})
	checker := installContractChecker(t, h)
	ctx := t.Context()

	receipt := h.submitRequest(newAddressUpdate(simulator.RejectedPinCode, "1 Unknown Road"))
	h.clock.Advance(requestDuration)
	h.getReport(receipt.RequestNumber)
	h.lockNumber()
	h.applyBiometricActions(enable, temporaryUnlock)
	h.getRecord()
	h.sendSMS("key", meera.Mobile, "text")
	h.listAuthentications()
	_, resolveErr := h.Client.ResolveResident(ctx, meera.IdentityNumber)
	_, matchErr := h.Client.MatchResident(ctx, meera.Name, meera.Mobile)
	_, regenerateErr := h.Client.RegenerateVirtualID(ctx, "key", authority.VirtualIDChange{ResidentID: meera.ID()})
	_, centresErr := h.Client.ListCentres(ctx, "")
	recordErr := h.Client.RecordAuthentication(ctx, "key", authority.AuthenticationAttempt{
		ResidentID: meera.ID(), Method: authority.AuthenticationMethodOTP, Result: authority.AuthenticationResultFailure,
	})

	require.NoError(t, errors.Join(resolveErr, matchErr, regenerateErr, centresErr, recordErr))
	checker.mutex.Lock()
	defer checker.mutex.Unlock()
	assert.Empty(t, slices.Collect(maps.Keys(checker.uncalledPaths)))
}

func TestEveryResidentConformsToTheContract(t *testing.T) {
	h := startHarness(t, simulator.Config{ResidentCount: 2})
	installContractChecker(t, h)

	for _, resident := range h.Residents() {
		_, resolveErr := h.Client.ResolveResident(t.Context(), resident.EnrolmentID())
		_, recordErr := h.Client.GetResident(t.Context(), resident.ID())

		require.NoError(t, resolveErr, resident.Name)
		if resident.IsDeactivated {
			require.ErrorIs(t, recordErr, authority.ErrResidentDeactivated)
		} else {
			require.NoError(t, recordErr, resident.Name)
		}
	}
}

func TestRelayRouteRejectsABadRequest(t *testing.T) {
	const validBody = `{"mobile":"9876543210","text":"text"}`
	cases := map[string]struct{ credential, key, body, expectedCode string }{
		"wrong credential":   {"wrong", "key", validBody, "invalid_credential"},
		"no idempotency key": {simulatortest.Credential, "", validBody, "invalid_request"},
		"truncated body":     {simulatortest.Credential, "key", "{", "invalid_request"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			h := startHarness(t, simulator.Config{})
			request := httptest.NewRequestWithContext(t.Context(), http.MethodPost, "/messages/send", strings.NewReader(testCase.body))
			request.Header.Set("Authorization", "Bearer "+testCase.credential)
			request.Header.Set("Idempotency-Key", testCase.key)
			recorder := httptest.NewRecorder()

			h.ServeHTTP(recorder, request)

			assert.JSONEq(t, `{"code":"`+testCase.expectedCode+`"}`, recorder.Body.String())
			assert.Empty(t, h.ListMessages(meera.Mobile))
		})
	}
}
