package simulator_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mohar/server/dev/simulator"
	"mohar/server/internal/authority"
)

const (
	enable          = authority.BiometricLockActionEnable
	temporaryUnlock = authority.BiometricLockActionTemporaryUnlock
	disable         = authority.BiometricLockActionDisable
)

func TestLockingNeedsTheCurrentVirtualID(t *testing.T) {
	h := startHarness(t, simulator.Config{})
	for _, virtualID := range []string{"", "9000000000000000"} {
		change := authority.NumberLockChange{ResidentID: meera.ID(), NumberLock: authority.NumberLockLocked, VirtualID: virtualID}

		_, err := h.Client.ChangeNumberLock(t.Context(), "key", change)

		assert.ErrorIs(t, err, authority.ErrInvalidVirtualID)
	}
}

func TestNumberLockRejectsAChangeToItsCurrentState(t *testing.T) {
	h := startHarness(t, simulator.Config{})

	_, unlockErr := h.changeNumberLock("unlock", authority.NumberLockUnlocked)
	h.lockNumber()
	_, lockErr := h.changeNumberLock("lock", authority.NumberLockLocked)

	require.ErrorIs(t, unlockErr, authority.ErrInvalidLockTransition)
	require.ErrorIs(t, lockErr, authority.ErrInvalidLockTransition)
}

func TestRepeatedLockKeyReturnsTheCurrentStateWithoutLockingAgain(t *testing.T) {
	h := startHarness(t, simulator.Config{})
	_, err := h.changeNumberLock("lock", authority.NumberLockLocked)
	require.NoError(t, err)
	_, err = h.changeNumberLock("unlock", authority.NumberLockUnlocked)
	require.NoError(t, err)

	locks, err := h.changeNumberLock("lock", authority.NumberLockLocked)

	require.NoError(t, err)
	assert.Equal(t, authority.NumberLockUnlocked, locks.NumberLock)
}

func TestLockedNumberAcceptsRequestsByVirtualIDOnly(t *testing.T) {
	h := startHarness(t, simulator.Config{})
	h.lockNumber()
	expectedErrors := map[string]error{
		meera.IdentityNumber: authority.ErrNumberLocked,
		meera.EnrolmentID():  authority.ErrNumberLocked,
		h.getVirtualID():     nil,
	}
	for identifier, expectedErr := range expectedErrors {
		_, err := h.Client.SubmitRequest(t.Context(), identifier, authority.Submission{Identifier: identifier, Type: authority.ServiceTypeReprint})

		assert.ErrorIs(t, err, expectedErr, identifier)
	}
}

func TestBiometricLockTransitions(t *testing.T) {
	type actions = []authority.BiometricLockAction
	cases := []struct {
		earlierActions actions
		action         authority.BiometricLockAction
		expectedLock   authority.BioLock
		expectedErr    error
	}{
		{actions{}, enable, authority.BioLockLocked, nil},
		{actions{}, temporaryUnlock, authority.BioLockDisabled, authority.ErrInvalidLockTransition},
		{actions{}, disable, authority.BioLockDisabled, authority.ErrInvalidLockTransition},
		{actions{enable}, enable, authority.BioLockLocked, authority.ErrInvalidLockTransition},
		{actions{enable}, temporaryUnlock, authority.BioLockTempUnlocked, nil},
		{actions{enable}, disable, authority.BioLockDisabled, nil},
		{actions{enable, temporaryUnlock}, enable, authority.BioLockTempUnlocked, authority.ErrInvalidLockTransition},
		{actions{enable, temporaryUnlock}, temporaryUnlock, authority.BioLockTempUnlocked, authority.ErrInvalidLockTransition},
		{actions{enable, temporaryUnlock}, disable, authority.BioLockDisabled, nil},
	}
	for _, testCase := range cases {
		t.Run(fmt.Sprintf("%s after %v", testCase.action, testCase.earlierActions), func(t *testing.T) {
			h := startHarness(t, simulator.Config{})
			h.applyBiometricActions(testCase.earlierActions...)

			_, err := h.changeBiometricLock(testCase.action)

			require.ErrorIs(t, err, testCase.expectedErr)
			assert.Equal(t, testCase.expectedLock, h.getRecord().Locks.BioLock)
		})
	}
}

func TestTemporaryUnlockEndsAfter10Minutes(t *testing.T) {
	h := startHarness(t, simulator.Config{})
	h.applyBiometricActions(enable, temporaryUnlock)
	require.Equal(t, new(startTime.Add(10*time.Minute)), h.getRecord().Locks.BioTempUntil)

	h.clock.Advance(10 * time.Minute)

	assert.Equal(t, authority.BioLockLocked, h.getRecord().Locks.BioLock)
}
