// Package simulatortest starts the authority simulator for tests.
package simulatortest

import (
	"cmp"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/require"

	"mohar/server/dev/simulator"
	"mohar/server/internal/authority"
)

// Credential is the bearer token of a simulator whose config names none.
const Credential = "simulator-test-credential"

// Authority is a simulator on a loopback port, with a production client that is connected to it.
type Authority struct {
	*simulator.Simulator
	Server *httptest.Server
	Client *authority.Client
}

// Start starts a simulator, which stops when the test ends.
func Start(t testing.TB, config simulator.Config) *Authority {
	t.Helper()
	config.Credential = cmp.Or(config.Credential, Credential)
	instance, err := simulator.Open(config)
	require.NoError(t, err)
	server := httptest.NewServer(instance)
	client, err := authority.NewClient(authority.Config{URL: server.URL, Credential: config.Credential})
	require.NoError(t, err)
	t.Cleanup(func() {
		client.Close()
		server.Close()
		require.NoError(t, instance.Close())
	})
	return &Authority{Simulator: instance, Server: server, Client: client}
}
