package simulator_test

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mohar/server/dev/simulator"
	"mohar/server/internal/authority"
)

const (
	initialAddress  = "12, 4th Cross, Indiranagar, Bengaluru, Karnataka 560038"
	requestDuration = 2 * simulator.DefaultStepInterval
)

func TestRequestAdvancesToCompletedIn30Seconds(t *testing.T) {
	h := startHarness(t, simulator.Config{})
	receipt := h.submitRequest(reprint)
	require.Equal(t, authority.RequestStatusSubmitted, receipt.Status)

	h.clock.Advance(15 * time.Second)
	require.Equal(t, authority.RequestStatusInProcess, h.getReport(receipt.RequestNumber).Status)
	h.clock.Advance(15 * time.Second)

	assert.Equal(t, []authority.StatusChange{
		{Status: authority.RequestStatusSubmitted, ChangedAt: startTime},
		{Status: authority.RequestStatusInProcess, ChangedAt: startTime.Add(15 * time.Second)},
		{Status: authority.RequestStatusCompleted, ChangedAt: startTime.Add(30 * time.Second)},
	}, h.getReport(receipt.RequestNumber).History)
}

func TestDownloadsCompleteAtOnce(t *testing.T) {
	h := startHarness(t, simulator.Config{})
	for _, serviceType := range []authority.ServiceType{authority.ServiceTypeDocument, authority.ServiceTypeEkyc} {
		receipt := h.submitRequest(authority.Submission{Identifier: meera.IdentityNumber, Type: serviceType})

		assert.Equal(t, authority.RequestStatusCompleted, receipt.Status)
	}
}

func TestParallelSubmissionsWithOneKeyCreateOneRequest(t *testing.T) {
	h := startHarness(t, simulator.Config{})
	var submitters sync.WaitGroup

	for range 20 {
		submitters.Go(func() {
			_, err := h.Client.SubmitRequest(t.Context(), "key", reprint)
			assert.NoError(t, err)
		})
	}
	submitters.Wait()

	assert.Equal(t, 1, h.CountRequests())
}

func TestAddressChangesWhenItsRequestCompletes(t *testing.T) {
	h := startHarness(t, simulator.Config{})
	h.submitRequest(newAddressUpdate("600017", "5, Usman Road", "T. Nagar", "Chennai"))

	h.clock.Advance(requestDuration - time.Second)
	require.Equal(t, initialAddress, h.getRecord().Address.FormatLine())
	h.clock.Advance(time.Second)

	assert.Equal(t, "5, Usman Road, T. Nagar, Chennai, Tamil Nadu 600017", h.getRecord().Address.FormatLine())
}

func TestPendingAddressUpdateKeepsTheLastCompletedOne(t *testing.T) {
	h := startHarness(t, simulator.Config{})
	h.submitRequest(newAddressUpdate("403001", "1 Church Square"))
	h.clock.Advance(requestDuration)

	h.submitRequest(newAddressUpdate("110001", "2 Janpath"))

	assert.Equal(t, "1 Church Square, Goa 403001", h.getRecord().Address.FormatLine())
}

func TestUpdatedAddressDoesNotRepeatATypedState(t *testing.T) {
	h := startHarness(t, simulator.Config{})
	h.submitRequest(newAddressUpdate("570001", "8 Palace Road,", "Mysuru, karnataka"))

	h.clock.Advance(requestDuration)

	assert.Equal(t, "8 Palace Road, Mysuru, Karnataka 570001", h.getRecord().Address.FormatLine())
}

func TestDocumentedPinCodeIsRejectedAndChangesNothing(t *testing.T) {
	h := startHarness(t, simulator.Config{})
	receipt := h.submitRequest(newAddressUpdate("999999", "1 Unknown Road"))

	h.clock.Advance(requestDuration)

	report := h.getReport(receipt.RequestNumber)
	assert.Equal(t, authority.RequestStatusRejected, report.Status)
	assert.Equal(t, authority.RejectionReasonAddressNotVerified, report.RejectionReason)
	assert.Equal(t, initialAddress, h.getRecord().Address.FormatLine())
}

func TestInvalidSubmissionCreatesNoRequest(t *testing.T) {
	h := startHarness(t, simulator.Config{})
	submissions := map[string]authority.Submission{
		"no address line":      newAddressUpdate("560001"),
		"five address lines":   newAddressUpdate("560001", "1", "2", "3", "4", "5"),
		"short PIN code":       newAddressUpdate("5600", "1"),
		"unknown type":         {Identifier: meera.IdentityNumber, Type: "passport"},
		"deactivated resident": {Identifier: deactivatedNumber, Type: authority.ServiceTypeReprint},
	}
	for name, submission := range submissions {
		_, err := h.Client.SubmitRequest(t.Context(), name, submission)

		require.Error(t, err, name)
	}
	assert.Zero(t, h.CountRequests())
}

func TestStatusQuerySpansBatchesAndOmitsUnknownNumbers(t *testing.T) {
	h := startHarness(t, simulator.Config{})
	receipt := h.submitRequest(reprint)
	var requestNumbers []string
	for range authority.MaxStatusBatchSize {
		requestNumbers = append(requestNumbers, "AAAAAAAAAAAAAAAA")
	}

	reports, err := h.Client.GetRequestStatuses(t.Context(), append(requestNumbers, receipt.RequestNumber))

	require.NoError(t, err)
	assert.Equal(t, []authority.StatusReport{receipt}, reports)
}
