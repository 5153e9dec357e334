package simulator

import (
	"math/rand/v2"
	"strconv"

	"mohar/server/internal/authority"
	"mohar/server/internal/verhoeff"
)

// A virtual ID is 9, 14 random digits and a check digit.
const (
	firstVirtualIDPayload = 900_000_000_000_000
	virtualIDPayloadCount = 100_000_000_000_000
)

// getVirtualID issues the resident's first virtual ID on its first call.
func (s *Simulator) getVirtualID(query authority.ResidentQuery) (authority.VirtualIDResult, error) {
	if _, err := s.findActiveResident(query.ResidentID); err != nil {
		return authority.VirtualIDResult{}, err
	}
	state := s.store.states[query.ResidentID]
	if state.VirtualID != "" {
		return authority.VirtualIDResult{VirtualID: state.VirtualID}, nil
	}
	state.VirtualID = s.generateVirtualID()
	return authority.VirtualIDResult{VirtualID: state.VirtualID}, s.store.commit(change{ResidentID: query.ResidentID, State: &state})
}

func (s *Simulator) regenerateVirtualID(key string, body authority.VirtualIDChange) (authority.VirtualIDResult, error) {
	state, err := s.updateResident(key, body.ResidentID, body.AuthenticationMethod, func(state *residentState) error {
		state.VirtualID = s.generateVirtualID()
		return nil
	})
	return authority.VirtualIDResult{VirtualID: state.VirtualID}, err
}

func (s *Simulator) generateVirtualID() string {
	for {
		payload := firstVirtualIDPayload + rand.IntN(virtualIDPayloadCount) //nolint:gosec // It identifies a fictional resident.
		virtualID := verhoeff.AppendCheckDigit(strconv.Itoa(payload))
		if _, isTaken := s.store.residentIDsByVirtualID[virtualID]; !isTaken {
			return virtualID
		}
	}
}
