package lock_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"mohar/server/api"
	"mohar/server/test/servertest"
)

const (
	enable          = api.BiometricLockActionEnable
	temporaryUnlock = api.BiometricLockActionTemporaryUnlock
	disable         = api.BiometricLockActionDisable
)

var purposeByAction = map[api.BiometricLockAction]api.Purpose{
	enable:          api.PurposeEnableBiometricLock,
	temporaryUnlock: api.PurposeUnlockBiometrics,
	disable:         api.PurposeDisableBiometricLock,
}

// changeBiometricLock confirms action with the TOTP of the next time step.
func changeBiometricLock(server *servertest.Server, holder *servertest.Holder, action api.BiometricLockAction) servertest.Response {
	server.Clock.Advance(30 * time.Second)
	return holder.Post("/biometric-lock", holder.GetCurrentTOTPCredentials(purposeByAction[action]).With("action", action))
}

func TestEveryBiometricLockTransition(t *testing.T) {
	actionsToReach := map[api.BioLock][]api.BiometricLockAction{
		api.BioLockLocked:       {enable},
		api.BioLockTempUnlocked: {enable, temporaryUnlock},
	}
	testCases := []struct {
		initialState  api.BioLock
		action        api.BiometricLockAction
		expectedState api.BioLock
	}{
		{api.BioLockDisabled, enable, api.BioLockLocked},
		{api.BioLockDisabled, temporaryUnlock, api.BioLockDisabled},
		{api.BioLockDisabled, disable, api.BioLockDisabled},
		{api.BioLockLocked, enable, api.BioLockLocked},
		{api.BioLockLocked, temporaryUnlock, api.BioLockTempUnlocked},
		{api.BioLockLocked, disable, api.BioLockDisabled},
		{api.BioLockTempUnlocked, enable, api.BioLockTempUnlocked},
		{api.BioLockTempUnlocked, temporaryUnlock, api.BioLockTempUnlocked},
		{api.BioLockTempUnlocked, disable, api.BioLockDisabled},
	}
	for _, testCase := range testCases {
		t.Run(fmt.Sprintf("%s when %s", testCase.action, testCase.initialState), func(t *testing.T) {
			server := servertest.Start(t)
			holder := server.Register(resident)
			for _, action := range actionsToReach[testCase.initialState] {
				changeBiometricLock(server, holder, action).RequireOK()
			}

			response := changeBiometricLock(server, holder, testCase.action)

			if testCase.expectedState == testCase.initialState {
				response.RequireError(api.ErrorCodeInvalidLockTransition)
			} else {
				assert.Equal(t, testCase.expectedState, servertest.Decode[api.BiometricLockResult](response).BioLock)
			}
			assert.EqualValues(t, testCase.expectedState, server.GetLocks(resident).BioLock)
		})
	}
}

func TestTemporaryUnlockEndsAfterTenMinutes(t *testing.T) {
	server := servertest.Start(t)
	holder := server.Register(resident)
	changeBiometricLock(server, holder, enable).RequireOK()

	result := servertest.Decode[api.BiometricLockResult](changeBiometricLock(server, holder, temporaryUnlock))

	assert.Equal(t, new(server.Clock.Now().Add(10*time.Minute)), result.BioTempUntil)
	server.Clock.Advance(11 * time.Minute)
	profile := servertest.Decode[api.ProfileRefresh](holder.Refresh()).Profile
	assert.Equal(t, api.BioLockLocked, profile.BioLock)
	assert.Nil(t, profile.BioTempUntil)
}

func TestTemporaryUnlockCodeDoesNotDisableTheLock(t *testing.T) {
	server := servertest.Start(t)
	guest := server.NewGuest()
	guest.Post("/biometric-lock", guest.GetCredentials(api.PurposeEnableBiometricLock, resident).With("action", enable)).RequireOK()

	response := guest.Post("/biometric-lock", guest.GetCredentials(api.PurposeUnlockBiometrics, resident).With("action", disable))

	response.RequireError(api.ErrorCodeInvalidOtp)
}
