package servertest

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"maps"
	"net/http"
	"sync"

	"github.com/stretchr/testify/require"
)

// Body is a JSON request body.
type Body map[string]any

// With returns a copy of the body with one field set.
func (b Body) With(field string, value any) Body {
	changed := maps.Clone(b)
	changed[field] = value
	return changed
}

// Client calls the API from one client address.
type Client struct {
	Address string
	// Token is sent as the bearer token unless it is empty.
	Token string

	server *Server
}

// NewGuest returns a client without a token, at an address that no other client has.
func (s *Server) NewGuest() *Client {
	return &Client{server: s, Address: fmt.Sprintf("198.51.100.%d", s.guestCount.Add(1))}
}

// Get sends a GET request.
func (c *Client) Get(path string) Response {
	return c.Send(http.MethodGet, path, nil)
}

// Post sends a POST request with a JSON body.
func (c *Client) Post(path string, body Body) Response {
	encoded, err := json.Marshal(body)
	require.NoError(c.server.t, err)
	return c.Send(http.MethodPost, path, bytes.NewReader(encoded))
}

// PostInParallel sends one POST request for each body, all at once.
func (c *Client) PostInParallel(path string, bodies []Body) []Response {
	responses := make([]Response, len(bodies))
	var requests sync.WaitGroup
	for index, body := range bodies {
		requests.Go(func() { responses[index] = c.Post(path, body) })
	}
	requests.Wait()
	return responses
}

// Send sends any request, and fails the test if the response violates openapi.yaml.
func (c *Client) Send(method, path string, body io.Reader) Response {
	t := c.server.t
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.URL()+path, body)
	require.NoError(t, err)
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("X-Forwarded-For", c.Address)
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}

	httpResponse, err := c.server.httpServer.Client().Do(request)
	require.NoError(t, err)
	defer httpResponse.Body.Close()
	content, err := io.ReadAll(httpResponse.Body)
	require.NoError(t, err)

	response := Response{t: t, Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: content}
	require.NoError(t, validateResponse(request, response))
	return response
}
