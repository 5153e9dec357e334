// Package faults_test runs the whole server while one of its dependencies fails. Every request
// fails its test unless a response that conforms to openapi.yaml arrives within the app's 20 s.
package faults_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"go.uber.org/goleak"

	"mohar/server/api"
	"mohar/server/test/servertest"
)

var resident = servertest.Resident

// verifyNoNewGoroutines returns a function that fails the test if goroutines started since remain.
// The server and its failed dependency are still running at that point.
func verifyNoNewGoroutines(t *testing.T, server *servertest.Server) func() {
	initialGoroutines := goleak.IgnoreCurrent()
	return func() {
		server.CloseIdleConnections()
		goleak.VerifyNone(t, initialGoroutines)
	}
}

func newFixedResponse(status int, body string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(status)
		_, _ = io.WriteString(writer, body)
	}
}

func TestOrderWithAFaultyResponseIsRefusedAndAppliedOnce(t *testing.T) {
	for name, respond := range map[string]http.HandlerFunc{
		"slow":               func(_ http.ResponseWriter, request *http.Request) { <-request.Context().Done() },
		"HTML":               newFixedResponse(http.StatusOK, "<html>Maintenance</html>"),
		"wrong JSON":         newFixedResponse(http.StatusOK, `{"requestNumber": 7}`),
		"unknown error code": newFixedResponse(http.StatusBadRequest, `{"code": "other"}`),
		"oversized":          newFixedResponse(http.StatusOK, strings.Repeat(" ", 3<<20)),
		"truncated": func(writer http.ResponseWriter, request *http.Request) {
			writer.Header().Set("Content-Length", "100")
			newFixedResponse(http.StatusOK, "{")(writer, request)
		},
	} {
		t.Run(name, func(t *testing.T) {
			server := servertest.Start(t)
			defer verifyNoNewGoroutines(t, server)()
			guest := server.NewGuest()
			credentials := guest.GetCredentials(api.PurposeReprint, resident)
			server.Authority.InjectFault("/requests/submit", func(writer http.ResponseWriter, request *http.Request) {
				server.Authority.ServeHTTP(httptest.NewRecorder(), request)
				respond(writer, request)
			})

			guest.Post("/service/reprint", credentials).RequireError(api.ErrorCodeAuthorityUnavailable)
			guest.Post("/service/reprint", credentials).RequireOK()

			assert.Equal(t, 1, server.Authority.CountRequests())
		})
	}
}

func TestRelayedRoutesAreRefusedWhileTheAuthorityIsDown(t *testing.T) {
	server := servertest.Start(t)
	defer verifyNoNewGoroutines(t, server)()
	holder, guest := server.Register(resident), server.NewGuest()
	credentials := guest.GetCredentials(api.PurposeReprint, resident)

	server.Authority.Stop()

	for _, response := range []servertest.Response{
		guest.StartChallenge(api.PurposeEkyc, resident.IdentityNumber),
		guest.Post("/service/reprint", credentials),
		guest.PostWithCaptcha("/verify", holder.Identify()),
		guest.Get("/status/AAAAAAAAAAAAAAAA"),
		holder.Refresh(),
		holder.Post("/virtual-id", holder.Identify()),
		holder.Post("/authentication-history", holder.Identify()),
		holder.Post("/share", holder.Identify().With("kind", api.ShareKindQr).With("shareCode", "K7m2")),
	} {
		response.RequireError(api.ErrorCodeAuthorityUnavailable)
	}
}

func TestProfileCanBeDeletedWhileTheAuthorityIsDown(t *testing.T) {
	server := servertest.Start(t)
	holder := server.Register(resident)
	server.Authority.Stop()

	assert.Equal(t, http.StatusNoContent, holder.Send(http.MethodDelete, "/profile", nil).Status)

	server.StartSession(holder.Registration).RequireError(api.ErrorCodeRegistrationRevoked)
}
