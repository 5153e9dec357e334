package httpserver_test

import (
	"bufio"
	"context"
	"fmt"
	"io"
	"log/slog"
	"net"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/jonboulle/clockwork"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mohar/server/api"
	"mohar/server/internal/httpserver"
	"mohar/server/test/servertest"
)

func TestMalformedBodyIsAnInvalidRequest(t *testing.T) {
	guest := servertest.Start(t).NewGuest()

	for _, body := range []string{"", "{", "null", "[]", `{"purpose": 1}`, `{"purpose": "other"}`, `{"purpose": "retrieve", "name": "மீரா"}`} {
		guest.Send(http.MethodPost, "/otp", strings.NewReader(body)).RequireError(api.ErrorCodeInvalidRequest)
	}
}

func TestFieldInAnotherCaseCannotBypassValidation(t *testing.T) {
	guest := servertest.Start(t).NewGuest()
	body := fmt.Sprintf(`{"purpose": "retrieve", "name": "A", "CONTACT": "not a contact", "captcha": {"id": %q, "answer": %q}}`,
		guest.SolveCaptcha().ID, servertest.CaptchaAnswer)

	guest.Send(http.MethodPost, "/otp", strings.NewReader(body)).RequireError(api.ErrorCodeInvalidRequest)
}

func TestMalformedParameterIsNotEchoed(t *testing.T) {
	response := servertest.Start(t).NewGuest().Get("/centres?lat=north&lon=77")

	response.RequireError(api.ErrorCodeInvalidRequest)
	assert.NotContains(t, string(response.Body), "north")
}

func TestOversizedBodyIsRejectedWithOrWithoutALength(t *testing.T) {
	guest := servertest.Start(t).NewGuest()
	body := strings.Repeat(" ", 16<<10+1)

	guest.Send(http.MethodPost, "/otp", strings.NewReader(body)).RequireError(api.ErrorCodeRequestTooLarge)
	guest.Send(http.MethodPost, "/otp", io.MultiReader(strings.NewReader(body))).RequireError(api.ErrorCodeRequestTooLarge)
}

func TestOversizedBodyIsRejectedBeforeItArrives(t *testing.T) {
	connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", strings.TrimPrefix(servertest.Start(t).URL(), "http://"))
	require.NoError(t, err)
	defer connection.Close()
	require.NoError(t, connection.SetDeadline(time.Now().Add(20*time.Second)))

	_, err = io.WriteString(connection, "POST /otp HTTP/1.1\r\nHost: localhost\r\nContent-Length: 20000\r\n\r\n")
	require.NoError(t, err)

	response, err := http.ReadResponse(bufio.NewReader(connection), nil)
	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusRequestEntityTooLarge, response.StatusCode)
}

func TestChunkedBodyReachesTheHandler(t *testing.T) {
	body := io.MultiReader(strings.NewReader(`{"registrationId": "unknown", "deviceSecret": "secret"}`))

	servertest.Start(t).NewGuest().Send(http.MethodPost, "/session", body).RequireError(api.ErrorCodeRegistrationRevoked)
}

func TestEveryResponseHasTheDateOfTheServersClock(t *testing.T) {
	guest := servertest.Start(t).NewGuest()

	for _, path := range []string{"/healthz", "/unknown", "/status/malformed"} {
		assert.Equal(t, "Mon, 01 Mar 2027 09:00:00 GMT", guest.Get(path).Header.Get("Date"))
	}
}

func TestPanicBecomesACodedErrorWithoutDetails(t *testing.T) {
	router, err := httpserver.NewRouter(nil, httpserver.Options{
		Middleware: []gin.HandlerFunc{func(*gin.Context) { panic("internal detail") }},
		Clock:      clockwork.NewFakeClock(),
		Logger:     slog.New(slog.DiscardHandler),
		Metrics:    prometheus.NewRegistry(),
	})
	require.NoError(t, err)
	recorder := httptest.NewRecorder()

	router.ServeHTTP(recorder, httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/healthz", nil))

	assert.Equal(t, http.StatusInternalServerError, recorder.Code)
	assert.JSONEq(t, `{"code": "internal_error", "message": "internal server error"}`, recorder.Body.String())
}

func TestShutdownLetsARequestInProgressFinish(t *testing.T) {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	address := listener.Addr().String()
	ctx, shutDown := context.WithCancel(t.Context())
	defer shutDown()
	handler := http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		shutDown()
		assert.Eventually(t, func() bool {
			connection, err := new(net.Dialer).DialContext(request.Context(), "tcp", address)
			return err != nil || connection.Close() != nil
		}, 10*time.Second, time.Millisecond, "the listener must close")
		writer.WriteHeader(http.StatusAccepted)
	})
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- httpserver.Serve(ctx, listener, handler, slog.New(slog.DiscardHandler)) }()
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, "http://"+address, nil)
	require.NoError(t, err)

	response, err := http.DefaultClient.Do(request)

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusAccepted, response.StatusCode)
	assert.NoError(t, <-serveErrors)
}
