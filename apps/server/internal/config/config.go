// Package config reads the server's settings from the environment.
package config

import (
	"errors"
	"fmt"
	"log/slog"

	"github.com/caarlos0/env/v11"
)

// Config holds the settings that every entry point shares. Each has a default.
type Config struct {
	Port int `env:"PORT" envDefault:"8080"`
	// MetricsAddress is the private listener for Prometheus. Empty disables it.
	MetricsAddress string `env:"METRICS_ADDRESS"`
	// DataDirectory holds the database. The entry point decides whether it has a default.
	DataDirectory string `env:"DATA_DIRECTORY"`
	// TrustedProxies lists the addresses and CIDR ranges whose X-Forwarded-For header is used.
	TrustedProxies []string   `env:"TRUSTED_PROXIES"`
	LogLevel       slog.Level `env:"LOG_LEVEL" envDefault:"info"`

	HourlySendsPerContact int `env:"HOURLY_SENDS_PER_CONTACT" envDefault:"30"`
	HourlySendsPerAddress int `env:"HOURLY_SENDS_PER_ADDRESS" envDefault:"1000"`
}

// Load reads Config from the environment.
func Load() (Config, error) {
	settings, err := env.ParseAs[Config]()
	if err != nil {
		return Config{}, fmt.Errorf("read settings: %w", err)
	}
	if settings.HourlySendsPerContact < 1 || settings.HourlySendsPerAddress < 1 {
		return Config{}, errors.New("HOURLY_SENDS_PER_CONTACT and HOURLY_SENDS_PER_ADDRESS must be positive")
	}
	return settings, nil
}
