package requeststatus

import (
	"crypto/rand"
	"encoding/json"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/jonboulle/clockwork"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"

	"mohar/server/api"
	"mohar/server/dev/simulator"
	"mohar/server/dev/simulator/simulatortest"
	"mohar/server/internal/authority"
	"mohar/server/internal/httpserver"
)

const (
	unknownNumber = "AAAAAAAAAAAAAAAA"
	clientAddress = "198.51.100.1"
	otherAddress  = "198.51.100.2"
	waitTimeout   = 10 * time.Second
)

func TestMain(m *testing.M) {
	goleak.VerifyTestMain(m)
}

type otherRoutes struct {
	api.StrictServerInterface
}

// harness serves a Handler through the production router, in front of the simulator.
type harness struct {
	*Handler
	otherRoutes
	t               *testing.T
	fakeClock       *clockwork.FakeClock
	relay           *simulatortest.Authority
	server          *httptest.Server
	isAuthorityDown atomic.Bool
	relayCallCount  atomic.Int32
}

// response is the result of a plain request or a failed handshake.
type response struct {
	status     int
	retryAfter string
	api.Error
	api.StatusReport
}

func startHarness(t *testing.T) *harness {
	t.Helper()
	h := &harness{t: t, fakeClock: clockwork.NewFakeClockAt(time.Date(2027, time.January, 10, 9, 0, 0, 0, time.UTC))}
	h.relay = simulatortest.Start(t, simulator.Config{Clock: h.fakeClock})
	proxy := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		isDown := h.isAuthorityDown.Load()
		h.relayCallCount.Add(1)
		if isDown {
			writer.WriteHeader(http.StatusBadGateway)
			return
		}
		h.relay.ServeHTTP(writer, request)
	}))
	t.Cleanup(proxy.Close)
	client, err := authority.NewClient(authority.Config{URL: proxy.URL, Credential: simulatortest.Credential})
	require.NoError(t, err)
	t.Cleanup(client.Close)

	h.Handler = NewHandler(client, h.fakeClock)
	t.Cleanup(h.Close)
	router, err := httpserver.NewRouter(h, httpserver.Options{
		TrustedProxies: []string{"127.0.0.1"}, Clock: h.fakeClock, Logger: slog.New(slog.DiscardHandler), Metrics: prometheus.NewRegistry(),
	})
	require.NoError(t, err)
	h.server = httptest.NewServer(router)
	t.Cleanup(h.server.Close)
	return h
}

// submitAddressUpdate returns the number of a new request.
func (h *harness) submitAddressUpdate(pinCode string) string {
	report, err := h.relay.Client.SubmitRequest(h.t.Context(), rand.Text(), authority.Submission{
		Identifier: h.relay.Residents()[0].IdentityNumber, Type: authority.ServiceTypeAddressUpdate,
		AddressLines: []string{"1 Station Road"}, PinCode: pinCode,
	})
	require.NoError(h.t, err)
	return report.RequestNumber
}

func (h *harness) decodeResponse(httpResponse *http.Response) response {
	result := response{status: httpResponse.StatusCode, retryAfter: httpResponse.Header.Get("Retry-After")}
	require.NoError(h.t, json.NewDecoder(httpResponse.Body).Decode(&result))
	return result
}

func (h *harness) getPath(path, address string) response {
	request, err := http.NewRequestWithContext(h.t.Context(), http.MethodGet, h.server.URL+path, nil)
	require.NoError(h.t, err)
	request.Header.Set("X-Forwarded-For", address)
	httpResponse, err := h.server.Client().Do(request)
	require.NoError(h.t, err)
	defer httpResponse.Body.Close()
	return h.decodeResponse(httpResponse)
}

// dialEvents returns the socket, or nil and the response that rejected the handshake.
func (h *harness) dialEvents(address string) (*websocket.Conn, response) {
	header := http.Header{"X-Forwarded-For": {address}, "Origin": {"https://api.example.org"}}
	socket, httpResponse, err := new(websocket.Dialer).DialContext(h.t.Context(), strings.Replace(h.server.URL, "http", "ws", 1)+"/events", header)
	require.NotNil(h.t, httpResponse, err)
	defer httpResponse.Body.Close()
	if err != nil {
		return nil, h.decodeResponse(httpResponse)
	}
	h.t.Cleanup(func() { _ = socket.Close() })
	require.NoError(h.t, socket.SetReadDeadline(time.Now().Add(waitTimeout)))
	return socket, response{status: httpResponse.StatusCode}
}

func (h *harness) openSocket() *websocket.Conn {
	socket, result := h.dialEvents(clientAddress)
	require.Equal(h.t, http.StatusSwitchingProtocols, result.status)
	return socket
}

// openSubscription returns a socket that has already received the first report of requestNumber.
func (h *harness) openSubscription(requestNumber string) *websocket.Conn {
	socket := h.openSocket()
	h.subscribe(socket, requestNumber)
	require.Equal(h.t, requestNumber, h.readReport(socket).RequestNumber)
	return socket
}

func (h *harness) subscribe(socket *websocket.Conn, requestNumbers ...string) {
	require.NoError(h.t, socket.WriteJSON(api.EventSubscription{RequestNumbers: append([]string{}, requestNumbers...)}))
}

func (h *harness) readReport(socket *websocket.Conn) api.StatusReport {
	var report api.StatusReport
	require.NoError(h.t, socket.ReadJSON(&report))
	return report
}

func (h *harness) readCloseCode(socket *websocket.Conn) int {
	_, _, err := socket.ReadMessage()
	var closeError *websocket.CloseError
	require.ErrorAs(h.t, err, &closeError)
	return closeError.Code
}

func (h *harness) advanceAndPoll(duration time.Duration) {
	h.fakeClock.Advance(duration)
	require.NoError(h.t, h.Poll(h.t.Context()))
}

func (h *harness) waitUntil(condition func() bool) {
	require.Eventually(h.t, condition, waitTimeout, time.Millisecond)
}

func (h *harness) countReservations() int {
	h.registry.mutex.Lock()
	defer h.registry.mutex.Unlock()
	return h.registry.reservedCount
}
