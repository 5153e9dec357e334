// Package apiclient calls a running server as a phone would. It reports failures as errors, so it
// suits load generation; tests that check single responses use servertest.
package apiclient

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"net/netip"
	"time"

	"mohar/server/api"
	"mohar/server/dev/simulator"
)

const (
	// requestTimeout is that of the app.
	requestTimeout         = 20 * time.Second
	maxIdleConnectionCount = 64
)

// Body is a JSON request body.
type Body map[string]any

// ResponseError is a response whose status is not 2xx.
type ResponseError struct {
	Status int
	Code   api.ErrorCode
}

func (e ResponseError) Error() string {
	return fmt.Sprintf("status %d with code %q", e.Status, e.Code)
}

// Client calls the API from one client address. Its copies share their connections.
type Client struct {
	// Token is sent as the bearer token unless it is empty.
	Token string

	baseURL   string
	address   string
	authority *simulator.Simulator
	transport *http.Transport
}

// New returns a client of the server at baseURL, which relays to authority and trusts X-Forwarded-For.
func New(baseURL string, authority *simulator.Simulator) Client {
	transport := &http.Transport{MaxIdleConnsPerHost: maxIdleConnectionCount, ResponseHeaderTimeout: requestTimeout, DisableCompression: true}
	return Client{baseURL: baseURL, authority: authority, transport: transport}.WithAddress(0)
}

// FormatAddress returns a distinct private IPv4 address for each index below 2^24.
func FormatAddress(index int) string {
	return netip.AddrFrom4([4]byte{10, byte(index >> 16), byte(index >> 8), byte(index)}).String() //nolint:gosec // Each byte is a part of index.
}

// WithAddress returns a copy of the client that names FormatAddress(index) as its address.
func (c Client) WithAddress(index int) Client {
	c.address = FormatAddress(index)
	return c
}

// Close closes the idle connections.
func (c Client) Close() {
	c.transport.CloseIdleConnections()
}

// Send sends body unless it is nil, and decodes the response into result unless that is nil.
func (c Client) Send(ctx context.Context, method, path string, body Body, result any) error {
	request, err := c.newRequest(ctx, method, path, body)
	if err != nil {
		return err
	}
	response, err := c.transport.RoundTrip(request)
	if err != nil {
		return fmt.Errorf("%s %s: %w", method, path, err)
	}
	defer response.Body.Close()

	if response.StatusCode >= http.StatusMultipleChoices {
		var failure api.Error
		// A body outside the contract leaves the code empty.
		_ = json.NewDecoder(response.Body).Decode(&failure)
		return fmt.Errorf("%s %s: %w", method, path, ResponseError{Status: response.StatusCode, Code: failure.Code})
	}
	if result != nil {
		if err := json.NewDecoder(response.Body).Decode(result); err != nil {
			return fmt.Errorf("decode response of %s %s: %w", method, path, err)
		}
	}
	_, err = io.Copy(io.Discard, response.Body)
	return err
}

func (c Client) newRequest(ctx context.Context, method, path string, body Body) (*http.Request, error) {
	var payload []byte
	if body != nil {
		var err error
		if payload, err = json.Marshal(body); err != nil {
			return nil, err
		}
	}
	request, err := http.NewRequestWithContext(ctx, method, c.baseURL+path, bytes.NewReader(payload))
	if err != nil {
		return nil, err
	}
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("X-Forwarded-For", c.address)
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	return request, nil
}
