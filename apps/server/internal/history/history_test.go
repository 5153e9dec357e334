package history_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"mohar/server/api"
	"mohar/server/test/servertest"
)

func TestHistoryListsEachUseNewestFirst(t *testing.T) {
	server := servertest.Start(t)
	holder := server.Register(servertest.Resident)
	credentials := holder.GetCurrentTOTPCredentials(api.PurposeReprint)
	server.Clock.Advance(time.Second)
	holder.Post("/service/reprint", credentials.WithWrongCode()).RequireError(api.ErrorCodeInvalidOtp)
	server.Clock.Advance(time.Second)
	holder.Post("/service/reprint", credentials).RequireOK()
	holder.Post("/service/reprint", credentials).RequireOK()

	authentications := servertest.Decode[api.AuthenticationList](holder.Post("/authentication-history", holder.Identify()))

	var uses []string
	for _, authentication := range authentications[:3] {
		uses = append(uses, fmt.Sprintf("%s %s %s", authentication.OccurredAt.Sub(servertest.StartTime), authentication.Method, authentication.Result))
	}
	assert.Equal(t, []string{"2s totp success", "1s totp failure", "0s otp success"}, uses)
}
