package faults_test

import (
	"encoding/json"
	"math/rand/v2"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mohar/server/api"
	"mohar/server/dev/apiclient"
	"mohar/server/test/servertest"
)

// tokenPlaceholder stands for the token in the corpus, because each fuzzing process has its own registration.
const tokenPlaceholder = "TOKEN"

var malformedValues = []any{
	nil, true, 0, -1, 1.5, 1e300, "", " ", ",", "0", "\x00", "மீரா", "a@b.c\r\nBcc: c@d.e", "'; DROP TABLE challenges; --",
	strings.Repeat("9", 12), strings.Repeat("9", 5000), []any{}, []any{nil}, []any{" "}, map[string]any{}, map[string]any{"id": nil},
}

// listValidBodies returns a body that succeeds for each POST route. Those that revoke holder or
// lock its number name another resident.
func listValidBodies(server *servertest.Server, holder *servertest.Holder) map[string]servertest.Body {
	guest, other := server.NewGuest(), servertest.OtherResident
	retrieval := servertest.Body{"name": other.Name, "contact": other.Email}
	retrievalID := servertest.Decode[api.Challenge](guest.PostWithCaptcha("/otp", retrieval.With("purpose", api.PurposeRetrieve))).ChallengeID
	resendID := holder.GetCredentials(api.PurposeAddressLetter, resident)["challengeId"].(string)
	return map[string]servertest.Body{
		"/otp":                         holder.Identify().With("purpose", api.PurposeReprint).With("channel", api.ChannelSms).With("captcha", guest.SolveCaptcha()),
		"/otp/" + resendID + "/resend": holder.Identify(),
		"/service/document":            holder.GetCredentials(api.PurposeDocument, resident).With("shareCode", "K7m2").With("isMasked", true),
		"/service/addressUpdate":       holder.GetCredentials(api.PurposeAddressUpdate, resident).With("addressLines", []string{"1 Road"}).With("pinCode", "560011"),
		"/verify":                      holder.Identify().With("contact", resident.Mobile),
		"/retrieve":                    retrieval.With("identifierType", api.IdentifierTypeEnrolmentID).With("challengeId", retrievalID).With("otp", server.ReadCode(other.Email)),
		"/profile/register":            guest.GetCredentials(api.PurposeRegister, other).With("expectedMobileHmac", ""),
		"/session":                     {"registrationId": holder.RegistrationID, "deviceSecret": holder.DeviceSecret},
		"/profile/refresh":             holder.Identify().With("deviceSecret", holder.DeviceSecret).With("seedVersion", holder.SeedVersion),
		"/virtual-id":                  holder.GetCredentials(api.PurposeVirtualID, resident).With("regenerate", false),
		"/lock":                        guest.GetCredentials(api.PurposeLockNumber, other).With("virtualId", server.GetVirtualID(other)),
		"/unlock":                      holder.GetCredentials(api.PurposeUnlockNumber, resident),
		"/biometric-lock":              holder.GetCredentials(api.PurposeEnableBiometricLock, resident).With("action", api.BiometricLockActionEnable),
		"/authentication-history":      holder.Identify(),
		"/share":                       holder.Identify().With("kind", api.ShareKindQr).With("shareCode", "K7m2").With("disclosurePreset", api.DisclosurePresetFull),
	}
}

func TestNoMalformedFieldCausesAServerError(t *testing.T) {
	server := servertest.Start(t)
	holder := server.Register(resident)

	for path, body := range listValidBodies(server, holder) {
		client := holder.Client
		if body["residentIdentifier"] != resident.IdentityNumber {
			client = server.NewGuest()
		}
		for field := range body {
			for _, value := range malformedValues {
				response := client.Post(path, body.With(field, value))

				assert.Less(t, response.Status, http.StatusInternalServerError, "%s with %s=%#.40v", path, field, value)
			}
		}
	}
}

func FuzzRequestCausesNoServerError(f *testing.F) {
	server := servertest.Start(f)
	holder := server.Register(resident)
	for path, body := range listValidBodies(server, holder) {
		encoded, err := json.Marshal(body)
		require.NoError(f, err)
		f.Add(http.MethodPost, path, "Bearer "+tokenPlaceholder, string(encoded))
		f.Add(http.MethodPost, path, "", string(encoded[:len(encoded)/2]))
	}
	for _, target := range []string{
		"/centres?lat=NaN&lon=Inf", "/centres?pin=560001&pin=1&name=%00", "/centres?pin=&lat=1e999", "/centres?%zz", "/status/%2F",
		"/captcha/%00/audio", "/events", "/keys/", "//healthz",
	} {
		f.Add(http.MethodGet, target, "", "")
	}
	f.Add(http.MethodDelete, "/profile", "Bearer e30.e30.", "{}")
	f.Add(http.MethodPost, "/profile/refresh", "", `{"residentIdentifier": "1", "deviceSecret": "a", "seedVersion": 1e30}`)
	f.Add(http.MethodPost, "/otp", "", strings.Repeat("[", 16_000))
	server.StartJobs()

	f.Fuzz(func(t *testing.T, method, target, authorization, body string) {
		request, err := http.NewRequestWithContext(t.Context(), method, "http://localhost/"+strings.TrimPrefix(target, "/"), strings.NewReader(body))
		if err != nil {
			return
		}
		// A new address keeps the rate limits from hiding the handlers.
		request.RemoteAddr = apiclient.FormatAddress(rand.IntN(1<<24)) + ":1"
		request.Header.Set("Content-Type", "application/json")
		request.Header.Set("Authorization", strings.ReplaceAll(authorization, tokenPlaceholder, holder.Token))
		recorder := httptest.NewRecorder()

		server.App.APIHandler.ServeHTTP(recorder, request)

		assert.Less(t, recorder.Code, http.StatusInternalServerError, recorder.Body.String())
	})
}
