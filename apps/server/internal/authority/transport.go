// Package authority is the HTTP client of the identity authority, which owns resident records,
// locks, virtual IDs, requests, centres and SMS delivery. api/authority.openapi.yaml is the contract.
package authority

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../api/authority.openapi.yaml

import (
	"bytes"
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
	"time"
)

const (
	// defaultTimeout keeps the longest route, with three consecutive calls, under the app's 20 s.
	defaultTimeout     = 5 * time.Second
	maxConnectionCount = 256
	maxResponseBytes   = 2 << 20
)

// Config holds the settings of a Client.
type Config struct {
	// URL is the base URL of the authority.
	URL string
	// Credential is sent as the bearer token.
	Credential string
	// Timeout limits each call. Zero selects 5 s.
	Timeout time.Duration
}

// Client calls the authority. It is safe for concurrent use. Every error that it returns wraps one
// of this package's Err values and holds no personal data.
type Client struct {
	baseURL       string
	authorization string
	timeout       time.Duration
	transport     *http.Transport
}

// NewClient returns a Client, or an error if config.URL is not an HTTP or HTTPS URL.
func NewClient(config Config) (*Client, error) {
	baseURL, err := url.Parse(config.URL)
	if err != nil || baseURL.Host == "" || (baseURL.Scheme != "http" && baseURL.Scheme != "https") {
		return nil, errors.New("authority URL must be an absolute http or https URL")
	}
	return &Client{
		baseURL:       strings.TrimSuffix(config.URL, "/"),
		authorization: "Bearer " + config.Credential,
		timeout:       cmp.Or(config.Timeout, defaultTimeout),
		transport: &http.Transport{
			Proxy:               http.ProxyFromEnvironment,
			MaxConnsPerHost:     maxConnectionCount,
			MaxIdleConnsPerHost: maxConnectionCount,
			IdleConnTimeout:     time.Minute,
			TLSHandshakeTimeout: defaultTimeout,
			DisableCompression:  true,
		},
	}, nil
}

// Close closes the idle connections of the pool.
func (c *Client) Close() {
	c.transport.CloseIdleConnections()
}

// response is a response body that can check itself against the contract.
type response interface {
	isValid() bool
}

// fetch posts body to path and returns the validated response. idempotencyKey is empty for a query.
func fetch[T response](ctx context.Context, c *Client, path, idempotencyKey string, body any) (T, error) {
	content, err := c.post(ctx, path, idempotencyKey, body, http.StatusOK)
	if err != nil {
		return *new(T), err
	}
	return decodeResponse[T](path, content)
}

func decodeResponse[T response](path string, content []byte) (T, error) {
	var result T
	// The decoding error is dropped because it can quote personal data.
	if json.Unmarshal(content, &result) != nil || !result.isValid() {
		return *new(T), fmt.Errorf("%w: response of %s violates the contract", ErrUnavailable, path)
	}
	return result, nil
}

func (c *Client) post(ctx context.Context, path, idempotencyKey string, body any, expectedStatus int) ([]byte, error) {
	status, content, err := c.roundTrip(ctx, path, idempotencyKey, body)
	if err != nil {
		return nil, fmt.Errorf("%w: POST %s: %w", ErrUnavailable, path, err)
	}
	if status != expectedStatus {
		return nil, parseError(path, status, content)
	}
	return content, nil
}

// roundTrip uses the transport directly, so a redirect never receives the credential or the body.
func (c *Client) roundTrip(ctx context.Context, path, idempotencyKey string, body any) (int, []byte, error) {
	ctx, cancel := context.WithTimeout(ctx, c.timeout)
	defer cancel()

	payload, err := json.Marshal(body)
	if err != nil {
		return 0, nil, err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, c.baseURL+path, bytes.NewReader(payload))
	if err != nil {
		return 0, nil, err
	}
	request.Header.Set("Authorization", c.authorization)
	request.Header.Set("Content-Type", "application/json")
	// net/http retries a POST on a stale pooled connection only if this key is in the header map.
	// A nil value allows the retry for a query and sends no header.
	request.Header["Idempotency-Key"] = nil
	if idempotencyKey != "" {
		request.Header.Set("Idempotency-Key", idempotencyKey)
	}

	httpResponse, err := c.transport.RoundTrip(request)
	if err != nil {
		return 0, nil, err
	}
	defer func() { _ = httpResponse.Body.Close() }()
	content, err := io.ReadAll(http.MaxBytesReader(nil, httpResponse.Body, maxResponseBytes))
	return httpResponse.StatusCode, content, err
}
