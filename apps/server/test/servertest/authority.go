package servertest

import (
	"net/http"
	"net/http/httptest"
	"slices"
	"sync"
	"testing"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"mohar/server/dev/fixture"
	"mohar/server/dev/simulator"
	"mohar/server/dev/simulator/simulatortest"
	"mohar/server/internal/authority"
)

// UnknownNumber has a valid check digit and belongs to nobody.
const UnknownNumber = "234123412346"

// Fictional residents, named after what they are useful for.
var (
	Resident              = findResident("Meera Krishnan")
	SameMobileResident    = findResident("Arjun Krishnan")
	OtherResident         = findResident("Farhan Qureshi")
	SameMaskResident      = findResident("Ananya Sen")
	ChildResident         = findResident("Diya Patel")
	ResidentWithoutMobile = findResident("Sunita Devi")
	DeactivatedResident   = findResident("Rohan Deshmukh")
)

// Authority is the simulator behind a handler that can inject one fault for each route.
type Authority struct {
	*simulator.Simulator
	Client *authority.Client

	httpServer  *httptest.Server
	faultByPath sync.Map
}

// Stop makes the authority refuse connections.
func (a *Authority) Stop() {
	a.httpServer.Close()
}

// InjectFault makes fault handle the next call of path, in place of the simulator.
func (a *Authority) InjectFault(path string, fault http.HandlerFunc) {
	a.faultByPath.Store(path, fault)
}

// FailNextCall makes the next call of path fail without being applied.
func (a *Authority) FailNextCall(path string) {
	a.InjectFault(path, func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(http.StatusServiceUnavailable)
	})
}

// LoseNextResponse applies the next call of path, and answers as a gateway that timed out.
func (a *Authority) LoseNextResponse(path string) {
	a.InjectFault(path, func(writer http.ResponseWriter, request *http.Request) {
		a.ServeHTTP(httptest.NewRecorder(), request)
		writer.WriteHeader(http.StatusGatewayTimeout)
	})
}

// GetVirtualID returns the current virtual ID of resident.
func (s *Server) GetVirtualID(resident fixture.Resident) string {
	virtualID, err := s.Authority.Client.GetVirtualID(s.t.Context(), resident.ID())
	require.NoError(s.t, err)
	return virtualID
}

// GetLocks returns the authority's lock state for resident.
func (s *Server) GetLocks(resident fixture.Resident) authority.Locks {
	summary, err := s.Authority.Client.ResolveResident(s.t.Context(), resident.IdentityNumber)
	require.NoError(s.t, err)
	return summary.Locks
}

// LockNumber locks the number of resident directly at the authority.
func (s *Server) LockNumber(resident fixture.Resident) {
	_, err := s.Authority.Client.ChangeNumberLock(s.t.Context(), "lock "+resident.ID(), authority.NumberLockChange{
		ResidentID: resident.ID(), NumberLock: authority.NumberLockLocked, VirtualID: s.GetVirtualID(resident),
	})
	require.NoError(s.t, err)
}

func startAuthority(t testing.TB, clock clockwork.Clock) *Authority {
	instance := &Authority{Simulator: simulatortest.Start(t, simulator.Config{Clock: clock}).Simulator}
	instance.httpServer = httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if fault, exists := instance.faultByPath.LoadAndDelete(request.URL.Path); exists {
			fault.(http.HandlerFunc)(writer, request)
			return
		}
		instance.ServeHTTP(writer, request)
	}))
	t.Cleanup(instance.Stop)

	var err error
	instance.Client, err = authority.NewClient(authority.Config{URL: instance.httpServer.URL, Credential: simulatortest.Credential})
	require.NoError(t, err)
	t.Cleanup(instance.Client.Close)
	return instance
}

func findResident(name string) fixture.Resident {
	residents := fixture.Population{}.ListResidents()
	return residents[slices.IndexFunc(residents, func(resident fixture.Resident) bool { return resident.Name == name })]
}
