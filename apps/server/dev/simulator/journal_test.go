package simulator_test

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mohar/server/dev/simulator"
	"mohar/server/internal/authority"
)

// The tests open a second simulator without closing the first, which is what a kill leaves behind.

func TestStateSurvivesTwoKills(t *testing.T) {
	config := simulator.Config{DataDirectory: t.TempDir()}
	original := startHarness(t, config)
	update := newAddressUpdate("403001", "1 Church Square")
	update.AuthenticationMethod = authority.AuthenticationMethodOTP
	receipt := original.submitRequest(update)
	original.lockNumber()
	original.applyBiometricActions(enable, temporaryUnlock)
	original.clock.Advance(requestDuration)

	// The first restart replays the appended changes, and the second replays their snapshot.
	startHarness(t, config)
	restarted := startHarness(t, config)
	restarted.clock.Advance(requestDuration)

	assert.Equal(t, original.getRecord(), restarted.getRecord())
	assert.Equal(t, original.getVirtualID(), restarted.getVirtualID())
	assert.Equal(t, original.listAuthentications(), restarted.listAuthentications())
	assert.Equal(t, original.getReport(receipt.RequestNumber), restarted.getReport(receipt.RequestNumber))
}

func TestIdempotencyKeySurvivesAKill(t *testing.T) {
	config := simulator.Config{DataDirectory: t.TempDir()}
	_, err := startHarness(t, config).changeNumberLock("key", authority.NumberLockLocked)
	require.NoError(t, err)

	locks, err := startHarness(t, config).changeNumberLock("key", authority.NumberLockLocked)

	require.NoError(t, err)
	assert.Equal(t, authority.NumberLockLocked, locks.NumberLock)
}

func TestInterruptedAppendIsIgnored(t *testing.T) {
	config := simulator.Config{DataDirectory: t.TempDir()}
	original := startHarness(t, config)
	original.submitRequest(reprint)
	original.submitRequest(reprint)
	journalPath := filepath.Join(config.DataDirectory, "simulator.jsonl")
	journalInfo, err := os.Stat(journalPath)
	require.NoError(t, err)
	require.NoError(t, os.Truncate(journalPath, journalInfo.Size()-10))

	restarted := startHarness(t, config)

	assert.Equal(t, 1, restarted.CountRequests())
}
