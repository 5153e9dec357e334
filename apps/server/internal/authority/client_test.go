package authority_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"

	"mohar/server/internal/authority"
)

const (
	identityNumber = "999901184821"
	validSummary   = `{"residentId":"r1","identifierKind":"identityNumber","status":"active","mobile":"9876543210",
		"ageBand":"30-40","state":"Karnataka","locks":{"numberLock":"unlocked","bioLock":"disabled"}}`
)

func TestMain(m *testing.M) {
	goleak.VerifyTestMain(m)
}

func startClient(t *testing.T, timeout time.Duration, handler http.HandlerFunc) *authority.Client {
	t.Helper()
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	client, err := authority.NewClient(authority.Config{URL: server.URL, Credential: "credential", Timeout: timeout})
	require.NoError(t, err)
	t.Cleanup(client.Close)
	return client
}

func startFixedClient(t *testing.T, status int, body string) *authority.Client {
	t.Helper()
	return startClient(t, 0, func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(status)
		_, _ = io.WriteString(writer, body)
	})
}

func TestNewClientRejectsAURLThatIsNotHTTP(t *testing.T) {
	for _, url := range []string{"", "localhost:8090", "ftp://localhost", "http://"} {
		_, err := authority.NewClient(authority.Config{URL: url})

		assert.Error(t, err, url)
	}
}

func TestMutationSendsTheCredentialAndIdempotencyKey(t *testing.T) {
	headers := make(chan http.Header, 1)
	client := startClient(t, 0, func(writer http.ResponseWriter, request *http.Request) {
		headers <- request.Header
		writer.WriteHeader(http.StatusNoContent)
	})

	require.NoError(t, client.SendSMS(t.Context(), "key", authority.SMS{Mobile: "9876543210", Text: "text"}))

	header := <-headers
	assert.Equal(t, "Bearer credential", header.Get("Authorization"))
	assert.Equal(t, "key", header.Get("Idempotency-Key"))
}

func TestValidSummaryIsAccepted(t *testing.T) {
	summary, err := startFixedClient(t, http.StatusOK, validSummary).ResolveResident(t.Context(), identityNumber)

	require.NoError(t, err)
	assert.Equal(t, "r1", summary.ResidentID)
}

func TestResponseOutsideTheContractIsUnavailableAndNotQuoted(t *testing.T) {
	cases := map[string]struct {
		status int
		body   string
	}{
		"HTML":                        {http.StatusOK, "<p>" + identityNumber + "</p>"},
		"empty body":                  {http.StatusOK, ""},
		"null":                        {http.StatusOK, "null"},
		"empty object":                {http.StatusOK, "{}"},
		"wrong type":                  {http.StatusOK, `{"residentId":` + identityNumber + `}`},
		"unknown enum value":          {http.StatusOK, strings.Replace(validSummary, "active", "paused", 1)},
		"short mobile":                {http.StatusOK, strings.Replace(validSummary, "9876543210", "98", 1)},
		"temporary unlock has no end": {http.StatusOK, strings.Replace(validSummary, "disabled", "tempUnlocked", 1)},
		"oversized body":              {http.StatusOK, validSummary + strings.Repeat(" ", 3<<20)},
		"unknown error code":          {http.StatusBadRequest, `{"code":"` + identityNumber + `"}`},
		"rejected credential":         {http.StatusUnauthorized, `{"code":"invalid_credential"}`},
		"404 from a proxy":            {http.StatusNotFound, "Not Found"},
		"server error with a code":    {http.StatusInternalServerError, `{"code":"resident_not_found"}`},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			_, err := startFixedClient(t, testCase.status, testCase.body).ResolveResident(t.Context(), identityNumber)

			require.ErrorIs(t, err, authority.ErrUnavailable)
			assert.NotContains(t, err.Error(), identityNumber)
		})
	}
}

func TestEmptyObjectIsUnavailableForEveryOperation(t *testing.T) {
	client, ctx := startFixedClient(t, http.StatusOK, "{}"), t.Context()
	errorsByOperation := map[string]error{
		"SendSMS":              client.SendSMS(ctx, "key", authority.SMS{}),
		"RecordAuthentication": client.RecordAuthentication(ctx, "key", authority.AuthenticationAttempt{}),
	}
	_, errorsByOperation["MatchResident"] = client.MatchResident(ctx, "name", "contact")
	_, errorsByOperation["GetResident"] = client.GetResident(ctx, "r1")
	_, errorsByOperation["SubmitRequest"] = client.SubmitRequest(ctx, "key", authority.Submission{})
	_, errorsByOperation["GetRequestStatuses"] = client.GetRequestStatuses(ctx, []string{"AAAAAAAAAAAAAAAA"})
	_, errorsByOperation["GetVirtualID"] = client.GetVirtualID(ctx, "r1")
	_, errorsByOperation["RegenerateVirtualID"] = client.RegenerateVirtualID(ctx, "key", authority.VirtualIDChange{})
	_, errorsByOperation["ChangeNumberLock"] = client.ChangeNumberLock(ctx, "key", authority.NumberLockChange{})
	_, errorsByOperation["ChangeBiometricLock"] = client.ChangeBiometricLock(ctx, "key", authority.BiometricLockChange{})
	_, errorsByOperation["ListAuthentications"] = client.ListAuthentications(ctx, "r1")
	_, errorsByOperation["ListCentres"] = client.ListCentres(ctx, "")

	for operation, err := range errorsByOperation {
		assert.ErrorIs(t, err, authority.ErrUnavailable, operation)
	}
}

func TestStalledResponseBodyTimesOut(t *testing.T) {
	client := startClient(t, 50*time.Millisecond, func(writer http.ResponseWriter, request *http.Request) {
		_, _ = io.Copy(io.Discard, request.Body)
		_ = http.NewResponseController(writer).Flush()
		<-request.Context().Done()
	})

	_, err := client.ResolveResident(t.Context(), identityNumber)

	assert.ErrorIs(t, err, authority.ErrUnavailable)
}

func TestRedirectIsNotFollowed(t *testing.T) {
	var requestCount atomic.Int32
	client := startClient(t, 0, func(writer http.ResponseWriter, request *http.Request) {
		requestCount.Add(1)
		http.Redirect(writer, request, "/moved", http.StatusTemporaryRedirect)
	})

	_, err := client.ResolveResident(t.Context(), identityNumber)

	require.ErrorIs(t, err, authority.ErrUnavailable)
	assert.EqualValues(t, 1, requestCount.Load())
}

func TestQueryIsRetriedWhenAPooledConnectionDrops(t *testing.T) {
	var requestCount atomic.Int32
	client := startClient(t, 0, func(writer http.ResponseWriter, _ *http.Request) {
		if requestCount.Add(1) == 2 {
			panic(http.ErrAbortHandler)
		}
		_, _ = io.WriteString(writer, validSummary)
	})
	_, err := client.ResolveResident(t.Context(), identityNumber)
	require.NoError(t, err)

	_, err = client.ResolveResident(t.Context(), identityNumber)

	assert.NoError(t, err)
}
