package config_test

import (
	"bytes"
	"encoding/base64"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mohar/server/internal/config"
)

var requiredSettings = map[string]string{
	"DATA_DIRECTORY":       "data",
	"KEY_DIRECTORY":        "keys",
	"MASTER_KEY":           base64.StdEncoding.EncodeToString(bytes.Repeat([]byte{7}, 32)),
	"AUTHORITY_URL":        "https://authority.example.org",
	"AUTHORITY_CREDENTIAL": "credential",
	"SMTP_HOST":            "smtp.example.org",
	"SMTP_FROM":            "no-reply@example.org",
}

func setRequiredSettings(t *testing.T) {
	for name, value := range requiredSettings {
		t.Setenv(name, value)
	}
}

func TestProductionSettingsAreParsed(t *testing.T) {
	setRequiredSettings(t)
	t.Setenv("TRUSTED_PROXIES", "10.0.0.0/8,127.0.0.1")

	settings, production, err := config.LoadProduction()

	require.NoError(t, err)
	assert.Equal(t, []string{"10.0.0.0/8", "127.0.0.1"}, settings.TrustedProxies)
	assert.EqualValues(t, bytes.Repeat([]byte{7}, 32), production.MasterKey)
	assert.True(t, production.SMTP.RequiresTLS)
}

func TestErrorNamesTheMissingSetting(t *testing.T) {
	for name := range requiredSettings {
		setRequiredSettings(t)
		t.Setenv(name, "")

		_, _, err := config.LoadProduction()

		require.ErrorContains(t, err, name)
	}
}

func TestUnusableValueIsRejected(t *testing.T) {
	for name, value := range map[string]string{"MASTER_KEY": "c2hvcnQ=", "HOURLY_SENDS_PER_CONTACT": "0"} {
		t.Run(name, func(t *testing.T) {
			setRequiredSettings(t)
			t.Setenv(name, value)

			_, _, err := config.LoadProduction()

			require.ErrorContains(t, err, name)
		})
	}
}
