package simulator_test

import (
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mohar/server/dev/fixture"
	"mohar/server/dev/simulator"
	"mohar/server/internal/authority"
	"mohar/server/internal/verhoeff"
)

func TestEveryIdentifierKindResolvesToTheSameResident(t *testing.T) {
	h := startHarness(t, simulator.Config{})
	identifiersByKind := map[authority.IdentifierKind]string{
		authority.IdentifierKindIdentityNumber: meera.IdentityNumber,
		authority.IdentifierKindVirtualID:      h.getVirtualID(),
		authority.IdentifierKindEnrolmentID:    meera.EnrolmentID(),
	}
	for kind, identifier := range identifiersByKind {
		summary, err := h.Client.ResolveResident(t.Context(), identifier)

		require.NoError(t, err)
		assert.Equal(t, authority.ResidentSummary{
			ResidentID: meera.ID(), IdentifierKind: kind, Status: authority.ResidentStatusActive,
			Mobile: "9876543210", Email: "meera@example.org", AgeBand: "30-40", State: "Karnataka",
			Locks: authority.Locks{NumberLock: authority.NumberLockUnlocked, BioLock: authority.BioLockDisabled},
		}, summary)
	}
}

func TestUnknownIdentifierIsNotFound(t *testing.T) {
	h := startHarness(t, simulator.Config{})
	for _, identifier := range []string{"", "234567890124", "9000000000000000", "1234567890123420200114103000"} {
		_, err := h.Client.ResolveResident(t.Context(), identifier)

		assert.ErrorIs(t, err, authority.ErrResidentNotFound, identifier)
	}
}

func TestDeactivatedResidentResolvesButHasNoRecord(t *testing.T) {
	h := startHarness(t, simulator.Config{})

	summary, err := h.Client.ResolveResident(t.Context(), deactivatedNumber)
	require.NoError(t, err)
	_, err = h.Client.GetResident(t.Context(), summary.ResidentID)

	assert.Equal(t, authority.ResidentStatusDeactivated, summary.Status)
	assert.ErrorIs(t, err, authority.ErrResidentDeactivated)
}

func TestRegeneratedVirtualIDReplacesThePreviousOne(t *testing.T) {
	h := startHarness(t, simulator.Config{})
	previousID := h.getVirtualID()

	currentID, err := h.Client.RegenerateVirtualID(t.Context(), "key", authority.VirtualIDChange{ResidentID: meera.ID()})
	require.NoError(t, err)
	_, err = h.Client.ResolveResident(t.Context(), previousID)

	require.ErrorIs(t, err, authority.ErrResidentNotFound)
	assert.Equal(t, currentID, h.getVirtualID())
	assert.True(t, verhoeff.IsValid(currentID))
}

func TestRepeatedKeyRegeneratesTheVirtualIDOnce(t *testing.T) {
	h := startHarness(t, simulator.Config{})
	change := authority.VirtualIDChange{ResidentID: meera.ID()}

	firstID, err := h.Client.RegenerateVirtualID(t.Context(), "key", change)
	require.NoError(t, err)
	secondID, err := h.Client.RegenerateVirtualID(t.Context(), "key", change)

	require.NoError(t, err)
	assert.Equal(t, firstID, secondID)
}

func TestMutationRecordsItsAuthenticationBeforeTheSeededOnes(t *testing.T) {
	h := startHarness(t, simulator.Config{})
	seededHistory := h.listAuthentications()
	submission := reprint
	submission.AuthenticationMethod = authority.AuthenticationMethodTOTP

	h.submitRequest(submission)

	history := h.listAuthentications()
	assert.Equal(t, seededHistory, history[1:])
	assert.Equal(t, authority.Authentication{
		ID: history[0].ID, OccurredAt: startTime, Agency: "Mohar",
		Method: authority.AuthenticationMethodTOTP, Result: authority.AuthenticationResultSuccess,
	}, history[0])
}

func TestHistoryKeepsTheLatest50Authentications(t *testing.T) {
	h := startHarness(t, simulator.Config{})
	attempt := authority.AuthenticationAttempt{ResidentID: meera.ID(), Method: authority.AuthenticationMethodOTP, Result: authority.AuthenticationResultFailure}

	for index := range 60 {
		require.NoError(t, h.Client.RecordAuthentication(t.Context(), strconv.Itoa(index), attempt))
	}

	assert.Len(t, h.listAuthentications(), 50)
}

func TestCentrePagesListEveryCentreOnce(t *testing.T) {
	h := startHarness(t, simulator.Config{CentreCount: 4500})
	var centres []authority.Centre
	distinctIDs := map[string]bool{}

	for cursor, hasMore := "", true; hasMore; hasMore = cursor != "" {
		page, err := h.Client.ListCentres(t.Context(), cursor)
		require.NoError(t, err)
		centres, cursor = append(centres, page.Centres...), page.NextCursor
	}

	for _, centre := range centres {
		distinctIDs[centre.ID] = true
	}
	assert.Len(t, centres, fixture.CountNamedCentres()+4500)
	assert.Len(t, distinctIDs, len(centres))
}
