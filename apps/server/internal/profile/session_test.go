package profile_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"mohar/server/api"
	"mohar/server/test/servertest"
)

// listTokenRequests returns a valid body for each route that accepts a token, by path.
func listTokenRequests(holder *servertest.Holder) map[string]servertest.Body {
	body := holder.Identify()
	credentials := body.With("challengeId", "unknown").With("otp", "000000")
	return map[string]servertest.Body{
		"/otp":             body.With("purpose", api.PurposeReprint),
		"/verify":          body,
		"/service/reprint": credentials,
		"/lock":            credentials.With("virtualId", strings.Repeat("2", 16)),
		"/unlock":          credentials,
		"/biometric-lock":  credentials.With("action", api.BiometricLockActionEnable),
		"/virtual-id":      body,
		"/share":           body.With("kind", api.ShareKindQr).With("shareCode", "AB12"),
		"/profile/refresh": body.With("deviceSecret", holder.DeviceSecret).With("seedVersion", holder.SeedVersion),
		historyPath:        body,
	}
}

func TestAnotherResidentsTokenIsRejectedOnEveryRoute(t *testing.T) {
	server := servertest.Start(t)
	holder, relative := server.Register(resident), server.Register(servertest.SameMobileResident)

	for path, body := range listTokenRequests(holder) {
		relative.Post(path, body).RequireError(api.ErrorCodeInvalidToken)
	}
}

func TestTokenCannotProbeForNumbers(t *testing.T) {
	server := servertest.Start(t)
	holder := server.Register(resident)

	for path, body := range listTokenRequests(holder) {
		holder.Post(path, body.With("residentIdentifier", servertest.UnknownNumber)).RequireError(api.ErrorCodeInvalidToken)
	}
}

func TestRevokedRegistrationIsRejectedOnEveryRoute(t *testing.T) {
	server := servertest.Start(t)
	holder := server.Register(resident)

	require.Equal(t, http.StatusNoContent, holder.Send(http.MethodDelete, "/profile", nil).Status)

	for path, body := range listTokenRequests(holder) {
		holder.Post(path, body).RequireError(api.ErrorCodeRegistrationRevoked)
	}
	server.StartSession(holder.Registration).RequireError(api.ErrorCodeRegistrationRevoked)
}

func TestHolderRoutesNeedAToken(t *testing.T) {
	server := servertest.Start(t)
	requests := listTokenRequests(server.Register(resident))
	guest := server.NewGuest()

	for _, path := range []string{"/virtual-id", "/share", "/profile/refresh", historyPath} {
		guest.Post(path, requests[path]).RequireError(api.ErrorCodeInvalidToken)
	}
	guest.Send(http.MethodDelete, "/profile", nil).RequireError(api.ErrorCodeInvalidToken)
}

func TestTokenExpiresAfter15Minutes(t *testing.T) {
	server := servertest.Start(t)
	holder := server.Register(resident)

	server.Clock.Advance(15*time.Minute - time.Second)
	holder.Post(historyPath, holder.Identify()).RequireOK()
	server.Clock.Advance(time.Second)
	holder.Post(historyPath, holder.Identify()).RequireError(api.ErrorCodeInvalidToken)
}

func TestTokenThatTheServerDidNotSignIsRejected(t *testing.T) {
	server := servertest.Start(t)
	holder := server.Register(resident)
	claims := jwt.RegisteredClaims{Subject: holder.RegistrationID, ExpiresAt: jwt.NewNumericDate(servertest.StartTime.Add(time.Hour))}
	unsignedToken, err := jwt.NewWithClaims(jwt.SigningMethodNone, claims).SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)
	foreignToken, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte("another key"))
	require.NoError(t, err)

	for _, token := range []string{"malformed", unsignedToken, foreignToken} {
		holder.Token = token
		holder.Post(historyPath, holder.Identify()).RequireError(api.ErrorCodeInvalidToken)
	}
}

func TestSessionNeedsTheDeviceSecret(t *testing.T) {
	server := servertest.Start(t)
	holder := server.Register(resident)

	response := server.StartSession(api.Registration{RegistrationID: holder.RegistrationID, DeviceSecret: "wrong"})

	response.RequireError(api.ErrorCodeInvalidToken)
}
