package config

import (
	"encoding/base64"
	"errors"
	"fmt"

	"github.com/caarlos0/env/v11"

	"mohar/server/internal/mailer"
	"mohar/server/internal/secret"
)

// Production holds the settings that only the production entry point reads.
type Production struct {
	AuthorityURL        string    `env:"AUTHORITY_URL,notEmpty"`
	AuthorityCredential string    `env:"AUTHORITY_CREDENTIAL,notEmpty"`
	MasterKey           MasterKey `env:"MASTER_KEY,notEmpty"`
	// KeyDirectory holds the key ring that cmd/keys generates.
	KeyDirectory string `env:"KEY_DIRECTORY,notEmpty"`
	SMTP         mailer.SMTPConfig
}

// LoadProduction reads every setting of the production server. Its error names each missing variable.
func LoadProduction() (Config, Production, error) {
	settings, settingsErr := Load()
	if settingsErr == nil && settings.DataDirectory == "" {
		settingsErr = env.EmptyVarError{Key: "DATA_DIRECTORY"}
	}
	production, productionErr := env.ParseAs[Production]()
	return settings, production, errors.Join(settingsErr, productionErr)
}

// MasterKey is the key from which package secret derives the others, written in standard Base64.
type MasterKey []byte

// UnmarshalText implements encoding.TextUnmarshaler.
func (k *MasterKey) UnmarshalText(text []byte) error {
	decoded, err := base64.StdEncoding.AppendDecode(nil, text)
	if err != nil || len(decoded) < secret.MasterKeyLength {
		return fmt.Errorf("MASTER_KEY must be at least %d bytes in Base64", secret.MasterKeyLength)
	}
	*k = decoded
	return nil
}
