package apiclient

import (
	"context"
	"errors"
	"net/http"
	"strings"

	"mohar/server/api"
	"mohar/server/dev/fixture"
)

// SolveCaptcha fetches a captcha and returns its solution.
func (c Client) SolveCaptcha(ctx context.Context) (api.CaptchaSolution, error) {
	var captcha struct {
		ID string `json:"captchaId"`
	}
	err := c.Send(ctx, http.MethodGet, "/captcha", nil, &captcha)
	return api.CaptchaSolution{ID: captcha.ID, Answer: fixture.CaptchaAnswer}, err
}

// GetCredentials solves a captcha, starts an SMS challenge and reads its code from the simulator.
func (c Client) GetCredentials(ctx context.Context, purpose api.Purpose, resident fixture.Resident) (Body, error) {
	solution, err := c.SolveCaptcha(ctx)
	if err != nil {
		return nil, err
	}
	var challenge api.Challenge
	body := Body{"purpose": purpose, "residentIdentifier": resident.IdentityNumber, "captcha": solution}
	if err := c.Send(ctx, http.MethodPost, "/otp", body, &challenge); err != nil {
		return nil, err
	}
	code, err := c.ReadCode(resident)
	return Body{"residentIdentifier": resident.IdentityNumber, "challengeId": challenge.ChallengeID, "otp": code}, err
}

// ReadCode returns the code that starts the newest SMS to resident.
func (c Client) ReadCode(resident fixture.Resident) (string, error) {
	messages := c.authority.ListMessages(resident.Mobile)
	if len(messages) == 0 {
		return "", errors.New("simulator has no SMS for the resident")
	}
	code, _, _ := strings.Cut(messages[0].Text, " ")
	return code, nil
}

// Redeem gets credentials for purpose and posts them to path. It returns them for a later retry.
func (c Client) Redeem(ctx context.Context, purpose api.Purpose, resident fixture.Resident, path string, result any) (Body, error) {
	credentials, err := c.GetCredentials(ctx, purpose, resident)
	if err != nil {
		return nil, err
	}
	return credentials, c.Send(ctx, http.MethodPost, path, credentials, result)
}

// StartSession returns a copy of the client with a token of registration.
func (c Client) StartSession(ctx context.Context, registration api.Registration) (Client, error) {
	var session api.Session
	err := c.Send(ctx, http.MethodPost, "/session", Body{"registrationId": registration.RegistrationID, "deviceSecret": registration.DeviceSecret}, &session)
	c.Token = session.IdentityToken
	return c, err
}
