package simulator_test

import (
	"crypto/rand"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"mohar/server/dev/fixture"
	"mohar/server/dev/simulator"
	"mohar/server/dev/simulator/simulatortest"
	"mohar/server/internal/authority"
)

const deactivatedNumber = "999900514357"

var (
	startTime = time.Date(2027, time.January, 10, 9, 0, 0, 0, time.UTC)
	meera     = fixture.Population{}.GetResident(0)
	reprint   = authority.Submission{Identifier: meera.IdentityNumber, Type: authority.ServiceTypeReprint}
)

// harness is a running simulator with shortcuts that act on Meera and fail the test on an error.
type harness struct {
	*simulatortest.Authority
	t     *testing.T
	clock *clockwork.FakeClock
}

func startHarness(t *testing.T, config simulator.Config) *harness {
	t.Helper()
	clock := clockwork.NewFakeClockAt(startTime)
	config.Clock = clock
	return &harness{Authority: simulatortest.Start(t, config), t: t, clock: clock}
}

func newAddressUpdate(pinCode string, lines ...string) authority.Submission {
	return authority.Submission{Identifier: meera.IdentityNumber, Type: authority.ServiceTypeAddressUpdate, AddressLines: lines, PinCode: pinCode}
}

func (h *harness) submitRequest(submission authority.Submission) authority.StatusReport {
	report, err := h.Client.SubmitRequest(h.t.Context(), rand.Text(), submission)
	require.NoError(h.t, err)
	return report
}

func (h *harness) getReport(requestNumber string) authority.StatusReport {
	reports, err := h.Client.GetRequestStatuses(h.t.Context(), []string{requestNumber})
	require.NoError(h.t, err)
	require.Len(h.t, reports, 1)
	return reports[0]
}

func (h *harness) getRecord() authority.Resident {
	resident, err := h.Client.GetResident(h.t.Context(), meera.ID())
	require.NoError(h.t, err)
	return resident
}

func (h *harness) getVirtualID() string {
	virtualID, err := h.Client.GetVirtualID(h.t.Context(), meera.ID())
	require.NoError(h.t, err)
	return virtualID
}

func (h *harness) listAuthentications() []authority.Authentication {
	history, err := h.Client.ListAuthentications(h.t.Context(), meera.ID())
	require.NoError(h.t, err)
	return history
}

func (h *harness) changeNumberLock(key string, lock authority.NumberLock) (authority.Locks, error) {
	change := authority.NumberLockChange{ResidentID: meera.ID(), NumberLock: lock, VirtualID: h.getVirtualID()}
	return h.Client.ChangeNumberLock(h.t.Context(), key, change)
}

func (h *harness) lockNumber() {
	_, err := h.changeNumberLock(rand.Text(), authority.NumberLockLocked)
	require.NoError(h.t, err)
}

func (h *harness) changeBiometricLock(action authority.BiometricLockAction) (authority.Locks, error) {
	return h.Client.ChangeBiometricLock(h.t.Context(), rand.Text(), authority.BiometricLockChange{ResidentID: meera.ID(), Action: action})
}

func (h *harness) applyBiometricActions(actions ...authority.BiometricLockAction) {
	for _, action := range actions {
		_, err := h.changeBiometricLock(action)
		require.NoError(h.t, err)
	}
}
