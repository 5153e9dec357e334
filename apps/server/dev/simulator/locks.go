package simulator

import (
	"time"

	"mohar/server/internal/authority"
)

const temporaryUnlockDuration = 10 * time.Minute

func (state *residentState) getLocks(currentTime time.Time) authority.Locks {
	locks := authority.Locks{NumberLock: authority.NumberLockUnlocked, BioLock: authority.BioLockDisabled}
	if state.IsNumberLocked {
		locks.NumberLock = authority.NumberLockLocked
	}
	if currentTime.Before(state.BioTempUntil) {
		locks.BioLock, locks.BioTempUntil = authority.BioLockTempUnlocked, new(state.BioTempUntil)
	} else if state.IsBiometricsLocked {
		locks.BioLock = authority.BioLockLocked
	}
	return locks
}

func (s *Simulator) changeNumberLock(key string, body authority.NumberLockChange) (authority.Locks, error) {
	state, err := s.updateResident(key, body.ResidentID, body.AuthenticationMethod, func(state *residentState) error {
		shouldLock := body.NumberLock == authority.NumberLockLocked
		switch {
		case !body.NumberLock.Valid():
			return errInvalidRequest
		case shouldLock == state.IsNumberLocked:
			return errInvalidLockTransition
		case shouldLock && (body.VirtualID == "" || body.VirtualID != state.VirtualID):
			return errInvalidVirtualID
		}
		state.IsNumberLocked = shouldLock
		return nil
	})
	return state.getLocks(s.now()), err
}

func (s *Simulator) changeBiometricLock(key string, body authority.BiometricLockChange) (authority.Locks, error) {
	state, err := s.updateResident(key, body.ResidentID, body.AuthenticationMethod, func(state *residentState) error {
		currentLock := state.getLocks(s.now()).BioLock
		switch {
		case !body.Action.Valid():
			return errInvalidRequest
		case body.Action == authority.BiometricLockActionEnable && currentLock == authority.BioLockDisabled:
			state.IsBiometricsLocked = true
		case body.Action == authority.BiometricLockActionTemporaryUnlock && currentLock == authority.BioLockLocked:
			state.BioTempUntil = s.now().Add(temporaryUnlockDuration)
		case body.Action == authority.BiometricLockActionDisable && currentLock != authority.BioLockDisabled:
			state.IsBiometricsLocked, state.BioTempUntil = false, time.Time{}
		default:
			return errInvalidLockTransition
		}
		return nil
	})
	return state.getLocks(s.now()), err
}
