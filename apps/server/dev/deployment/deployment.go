// Package deployment runs a server binary as a child process with production settings, against a
// simulator that runs in the calling process. Benchmarks and fault tests use it.
package deployment

import (
	"context"
	"crypto/rand"
	"encoding/base64"
	"errors"
	"fmt"
	"net/http/httptest"
	"os"
	"os/exec"
	"path/filepath"
	"time"

	"mohar/server/dev/simulator"
	"mohar/server/internal/authority"
	"mohar/server/internal/secret"
	"mohar/server/internal/signing"
)

// FixedCaptchaPackage is the main package of the server whose captcha answer is fixture.CaptchaAnswer.
const FixedCaptchaPackage = "mohar/server/dev/fixedcaptcha"

// Deployment holds the surroundings of a server, which outlive its processes.
type Deployment struct {
	Simulator *simulator.Simulator
	// AuthorityClient calls the simulator without the server.
	AuthorityClient *authority.Client
	// Environment holds the settings of the next process.
	Environment map[string]string

	directory       string
	authorityServer *httptest.Server
}

// BuildBinary compiles mainPackage of the module that holds moduleDirectory.
func BuildBinary(ctx context.Context, moduleDirectory, mainPackage, binaryPath string) error {
	build := exec.CommandContext(ctx, "go", "-C", moduleDirectory, "build", "-buildvcs=false", "-o", binaryPath, mainPackage) //nolint:gosec // Callers pass constants and temporary paths.
	if output, err := build.CombinedOutput(); err != nil {
		return fmt.Errorf("build %s: %w\n%s", mainPackage, err, output)
	}
	return nil
}

// Create starts a simulator, and generates keys and settings in a temporary directory. Call Remove when done.
func Create(config simulator.Config) (*Deployment, error) {
	config.Credential = rand.Text()
	instance, err := simulator.Open(config)
	if err != nil {
		return nil, err
	}
	directory, err := os.MkdirTemp("", "mohar-deployment")
	if err != nil {
		return nil, err
	}
	masterKey := make([]byte, secret.MasterKeyLength)
	rand.Read(masterKey)

	d := &Deployment{Simulator: instance, directory: directory, authorityServer: httptest.NewServer(instance)}
	d.Environment = map[string]string{
		"PORT":                 "0",
		"METRICS_ADDRESS":      "127.0.0.1:0",
		"TRUSTED_PROXIES":      "127.0.0.1",
		"DATA_DIRECTORY":       filepath.Join(directory, "data"),
		"KEY_DIRECTORY":        filepath.Join(directory, "keys"),
		"MASTER_KEY":           base64.StdEncoding.EncodeToString(masterKey),
		"AUTHORITY_URL":        d.authorityServer.URL,
		"AUTHORITY_CREDENTIAL": config.Credential,
		// The server connects only to send mail, so a caller that sends some must set SMTP_PORT.
		"SMTP_HOST": "127.0.0.1",
		"SMTP_FROM": "no-reply@example.org",
	}
	if d.AuthorityClient, err = authority.NewClient(authority.Config{URL: d.authorityServer.URL, Credential: config.Credential}); err != nil {
		return nil, errors.Join(err, d.Remove())
	}
	if _, err := signing.GenerateKeyRing(d.Environment["KEY_DIRECTORY"], time.Now()); err != nil {
		return nil, errors.Join(err, d.Remove())
	}
	return d, nil
}

// Remove stops the simulator and deletes the directory. Every Process must have ended.
func (d *Deployment) Remove() error {
	d.authorityServer.Close()
	return errors.Join(d.Simulator.Close(), os.RemoveAll(d.directory))
}
