package servertest

import (
	"regexp"
	"strings"
	"time"

	"github.com/pquerna/otp/totp"
	"github.com/stretchr/testify/require"

	"mohar/server/api"
	"mohar/server/dev/fixture"
)

// SendCooldown is the time between two codes for one resident and purpose.
const SendCooldown = 30 * time.Second

var codePattern = regexp.MustCompile(`\b[0-9]{6}\b`)

// Holder is a registered phone, which sends its token with every request.
type Holder struct {
	*Client
	api.Registration
	Resident fixture.Resident
}

// SolveCaptcha fetches a captcha and returns its solution.
func (c *Client) SolveCaptcha() api.CaptchaSolution {
	return api.CaptchaSolution{ID: Decode[api.Captcha](c.Get("/captcha")).CaptchaID, Answer: CaptchaAnswer}
}

// PostWithCaptcha adds a solved captcha to the body of a guest. A holder sends the token instead.
func (c *Client) PostWithCaptcha(path string, body Body) Response {
	if c.Token == "" {
		body = body.With("captcha", c.SolveCaptcha())
	}
	return c.Post(path, body)
}

// StartChallenge asks for a code by SMS.
func (c *Client) StartChallenge(purpose api.Purpose, identifier string) Response {
	return c.PostWithCaptcha("/otp", Body{"purpose": purpose, "residentIdentifier": identifier})
}

// StartTOTPChallenge asks for a challenge on channel totp.
func (c *Client) StartTOTPChallenge(purpose api.Purpose, identifier string) Response {
	return c.PostWithCaptcha("/otp", Body{"purpose": purpose, "residentIdentifier": identifier, "channel": api.ChannelTotp})
}

// GetCredentials returns the credentials of a new SMS challenge for the identity number of resident.
func (c *Client) GetCredentials(purpose api.Purpose, resident fixture.Resident) Body {
	c.server.t.Helper()
	return c.GetCredentialsFor(purpose, resident, resident.IdentityNumber)
}

// GetCredentialsFor is GetCredentials for another identifier of resident.
func (c *Client) GetCredentialsFor(purpose api.Purpose, resident fixture.Resident, identifier string) Body {
	c.server.t.Helper()
	challenge := Decode[api.Challenge](c.StartChallenge(purpose, identifier))
	return Body{"residentIdentifier": identifier, "challengeId": challenge.ChallengeID, "otp": c.server.ReadCode(resident.Mobile)}
}

// GetTOTPCredentials returns the credentials of a new TOTP challenge, with code as otp.
func (c *Client) GetTOTPCredentials(purpose api.Purpose, resident fixture.Resident, code string) Body {
	c.server.t.Helper()
	challenge := Decode[api.Challenge](c.StartTOTPChallenge(purpose, resident.IdentityNumber))
	return Body{"residentIdentifier": resident.IdentityNumber, "challengeId": challenge.ChallengeID, "otp": code}
}

// WithWrongCode returns a copy of the credentials with every digit of otp changed.
func (b Body) WithWrongCode() Body {
	return b.With("otp", strings.Map(func(digit rune) rune { return '0' + (digit-'0'+1)%10 }, b["otp"].(string)))
}

// ListMessages returns the texts of the SMS or mail to contact, newest first.
func (s *Server) ListMessages(contact string) []string {
	var texts []string
	for _, message := range s.Authority.ListMessages(contact) {
		texts = append(texts, message.Text)
	}
	for _, message := range s.SMTP.ListMessages(contact) {
		texts = append(texts, message.Text)
	}
	return texts
}

// ReadCode returns the code in the newest message to contact. It waits for a first message, because
// a retrieval code is delivered in the background.
func (s *Server) ReadCode(contact string) string {
	s.t.Helper()
	require.Eventually(s.t, func() bool { return len(s.ListMessages(contact)) > 0 }, 10*time.Second, time.Millisecond)
	return codePattern.FindString(s.ListMessages(contact)[0])
}

// Register registers resident on a new phone and starts its session.
func (s *Server) Register(resident fixture.Resident) *Holder {
	s.t.Helper()
	client := s.NewGuest()
	response := client.Post("/profile/register", client.GetCredentials(api.PurposeRegister, resident))
	holder := &Holder{Client: client, Registration: Decode[api.Registration](response), Resident: resident}
	holder.RenewToken()
	return holder
}

// StartSession presents the device secret of registration.
func (s *Server) StartSession(registration api.Registration) Response {
	return s.NewGuest().Post("/session", Body{"registrationId": registration.RegistrationID, "deviceSecret": registration.DeviceSecret})
}

// GenerateTOTP returns the code of seed for the server's time plus offset.
func (s *Server) GenerateTOTP(seed string, offset time.Duration) string {
	code, err := totp.GenerateCode(seed, s.Clock.Now().Add(offset))
	require.NoError(s.t, err)
	return code
}

// RenewToken starts a new session.
func (h *Holder) RenewToken() {
	h.server.t.Helper()
	h.Token = Decode[api.Session](h.server.StartSession(h.Registration)).IdentityToken
}

// Identify returns a body that names the holder's identity number.
func (h *Holder) Identify() Body {
	return Body{"residentIdentifier": h.Resident.IdentityNumber}
}

// GetCurrentTOTPCredentials returns the credentials of a new TOTP challenge with the current code.
func (h *Holder) GetCurrentTOTPCredentials(purpose api.Purpose) Body {
	h.server.t.Helper()
	return h.GetTOTPCredentials(purpose, h.Resident, h.server.GenerateTOTP(h.TotpSeed, 0))
}

// Refresh asks for a refresh with the seed version of the registration. It does not store the result.
func (h *Holder) Refresh() Response {
	return h.Post("/profile/refresh", h.Identify().With("deviceSecret", h.DeviceSecret).With("seedVersion", h.SeedVersion))
}
