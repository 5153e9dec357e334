// Package lock serves the number lock, the biometric lock and the virtual ID that locking needs.
// The authority owns their state and decides which transitions are allowed.
package lock

import (
	"context"

	"mohar/server/api"
	"mohar/server/internal/authority"
	"mohar/server/internal/otp"
	"mohar/server/internal/resident"
)

var purposeByBiometricAction = map[api.BiometricLockAction]api.Purpose{
	api.BiometricLockActionEnable:          api.PurposeEnableBiometricLock,
	api.BiometricLockActionTemporaryUnlock: api.PurposeUnlockBiometrics,
	api.BiometricLockActionDisable:         api.PurposeDisableBiometricLock,
}

// Handler serves /lock, /unlock, /biometric-lock and /virtual-id.
type Handler struct {
	Authority  *authority.Client
	Residents  *resident.Resolver
	Challenges *otp.Service
}

// LockNumber implements POST /lock.
func (h *Handler) LockNumber(ctx context.Context, request api.LockNumberRequestObject) (api.LockNumberResponseObject, error) {
	body := request.Body
	attempt := otp.Attempt{
		Purpose:     api.PurposeLockNumber,
		Identifier:  body.ResidentIdentifier,
		ChallengeID: body.ChallengeID,
		Code:        body.Otp,
		Parameters:  []string{body.VirtualID},
	}
	locks, err := h.changeNumberLock(ctx, attempt, authority.NumberLockChange{NumberLock: authority.NumberLockLocked, VirtualID: body.VirtualID})
	if err != nil {
		return nil, err
	}
	return api.LockNumber200JSONResponse{NumberLock: api.NumberLock(locks.NumberLock)}, nil
}

// UnlockNumber implements POST /unlock.
func (h *Handler) UnlockNumber(ctx context.Context, request api.UnlockNumberRequestObject) (api.UnlockNumberResponseObject, error) {
	body := request.Body
	attempt := otp.Attempt{Purpose: api.PurposeUnlockNumber, Identifier: body.ResidentIdentifier, ChallengeID: body.ChallengeID, Code: body.Otp}
	locks, err := h.changeNumberLock(ctx, attempt, authority.NumberLockChange{NumberLock: authority.NumberLockUnlocked})
	if err != nil {
		return nil, err
	}
	return api.UnlockNumber200JSONResponse{NumberLock: api.NumberLock(locks.NumberLock)}, nil
}

// ChangeBiometricLock implements POST /biometric-lock.
func (h *Handler) ChangeBiometricLock(ctx context.Context, request api.ChangeBiometricLockRequestObject) (api.ChangeBiometricLockResponseObject, error) {
	body := request.Body
	attempt := otp.Attempt{Purpose: purposeByBiometricAction[body.Action], Identifier: body.ResidentIdentifier, ChallengeID: body.ChallengeID, Code: body.Otp}
	locks, err := h.changeOnce(ctx, attempt, func(grant *otp.Grant) (authority.Locks, error) {
		return h.Authority.ChangeBiometricLock(ctx, grant.IdempotencyKey, authority.BiometricLockChange{
			ResidentID:           grant.Resident.ResidentID,
			Action:               authority.BiometricLockAction(body.Action),
			AuthenticationMethod: grant.Method,
		})
	})
	if err != nil {
		return nil, err
	}
	return api.ChangeBiometricLock200JSONResponse{BioLock: api.BioLock(locks.BioLock), BioTempUntil: locks.BioTempUntil}, nil
}

func (h *Handler) changeNumberLock(ctx context.Context, attempt otp.Attempt, change authority.NumberLockChange) (authority.Locks, error) {
	return h.changeOnce(ctx, attempt, func(grant *otp.Grant) (authority.Locks, error) {
		change.ResidentID, change.AuthenticationMethod = grant.Resident.ResidentID, grant.Method
		return h.Authority.ChangeNumberLock(ctx, grant.IdempotencyKey, change)
	})
}

// changeOnce redeems attempt for applyChange. A replay changes nothing and gets the current locks.
func (h *Handler) changeOnce(
	ctx context.Context, attempt otp.Attempt, applyChange func(*otp.Grant) (authority.Locks, error),
) (authority.Locks, error) {
	var locks authority.Locks
	err := h.Challenges.Redeem(ctx, attempt, func(grant *otp.Grant) (err error) {
		if !grant.IsReplay {
			locks, err = applyChange(grant)
			return err
		}
		// grant.Resident was resolved before the challenge was read, so it can predate the change.
		record, err := h.Authority.GetResident(ctx, grant.Resident.ResidentID)
		locks = record.Locks
		return err
	})
	return locks, err
}
