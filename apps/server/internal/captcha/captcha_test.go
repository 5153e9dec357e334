package captcha_test

import (
	"encoding/base64"
	"image/png"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mohar/server/api"
	"mohar/server/test/servertest"
)

func startChallenge(guest *servertest.Client, purpose api.Purpose, solution api.CaptchaSolution) servertest.Response {
	return guest.Post("/otp", servertest.Body{"purpose": purpose, "residentIdentifier": servertest.Resident.IdentityNumber, "captcha": solution})
}

func TestImageIsANewOpaquePNGEachTime(t *testing.T) {
	guest := servertest.Start(t).NewGuest()

	first := servertest.Decode[api.Captcha](guest.Get("/captcha"))
	second := servertest.Decode[api.Captcha](guest.Get("/captcha"))

	assert.NotEqual(t, first.Image, second.Image)
	image, err := png.Decode(base64.NewDecoder(base64.StdEncoding, strings.NewReader(strings.TrimPrefix(first.Image, "data:image/png;base64,"))))
	require.NoError(t, err)
	assert.True(t, image.(interface{ Opaque() bool }).Opaque(), "dark digits must stay visible in a dark theme")
}

func TestAudioDoesNotConsumeTheCaptcha(t *testing.T) {
	guest := servertest.Start(t).NewGuest()
	solution := guest.SolveCaptcha()

	audio := guest.Get("/captcha/" + solution.ID + "/audio")

	assert.Equal(t, "audio/wave", http.DetectContentType(audio.Body))
	startChallenge(guest, api.PurposeReprint, solution).RequireOK()
}

func TestUnknownCaptchaHasNoAudio(t *testing.T) {
	servertest.Start(t).NewGuest().Get("/captcha/unknown/audio").RequireError(api.ErrorCodeNotFound)
}

func TestSolvedCaptchaIsConsumed(t *testing.T) {
	guest := servertest.Start(t).NewGuest()
	solution := guest.SolveCaptcha()
	startChallenge(guest, api.PurposeReprint, solution).RequireOK()

	startChallenge(guest, api.PurposeEkyc, solution).RequireError(api.ErrorCodeInvalidCaptcha)
}

func TestWrongAnswerConsumesTheCaptcha(t *testing.T) {
	guest := servertest.Start(t).NewGuest()
	solution := guest.SolveCaptcha()
	startChallenge(guest, api.PurposeReprint, api.CaptchaSolution{ID: solution.ID, Answer: "000000"}).RequireError(api.ErrorCodeInvalidCaptcha)

	startChallenge(guest, api.PurposeReprint, solution).RequireError(api.ErrorCodeInvalidCaptcha)
}

func TestInvalidNumberConsumesTheCaptcha(t *testing.T) {
	guest := servertest.Start(t).NewGuest()
	solution := guest.SolveCaptcha()
	guest.Post("/verify", servertest.Body{"residentIdentifier": "123", "captcha": solution}).RequireError(api.ErrorCodeInvalidNumber)

	startChallenge(guest, api.PurposeReprint, solution).RequireError(api.ErrorCodeInvalidCaptcha)
}

func TestEmptyAnswerDoesNotSolveAnUnknownCaptcha(t *testing.T) {
	guest := servertest.Start(t).NewGuest()

	startChallenge(guest, api.PurposeReprint, api.CaptchaSolution{ID: "unknown"}).RequireError(api.ErrorCodeInvalidCaptcha)
}

func TestParallelRequestsSolveACaptchaOnce(t *testing.T) {
	guest := servertest.Start(t).NewGuest()
	body := servertest.Body{"residentIdentifier": servertest.UnknownNumber, "captcha": guest.SolveCaptcha()}

	responses := guest.PostInParallel("/verify", slices.Repeat([]servertest.Body{body}, 20))

	assert.Equal(t, map[api.ErrorCode]int{"": 1, api.ErrorCodeInvalidCaptcha: 19}, servertest.CountErrorCodes(responses))
}

func TestCaptchaExpiresAfterTenMinutes(t *testing.T) {
	server := servertest.Start(t)
	guest := server.NewGuest()
	solution := guest.SolveCaptcha()

	server.Clock.Advance(10 * time.Minute)

	startChallenge(guest, api.PurposeReprint, solution).RequireError(api.ErrorCodeInvalidCaptcha)
}
