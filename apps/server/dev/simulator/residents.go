package simulator

import (
	"fmt"
	"time"

	"mohar/server/dev/fixture"
	"mohar/server/dev/portrait"
	"mohar/server/internal/authority"
	"mohar/server/internal/calendar"
)

const ageBandYears = 10

func (s *Simulator) resolveResident(query authority.IdentifierQuery) (authority.ResidentSummary, error) {
	resident, kind, isFound := s.findByIdentifier(query.Identifier)
	if !isFound {
		return authority.ResidentSummary{}, errResidentNotFound
	}
	birthDate, err := calendar.ParseBirthDate(resident.Dob)
	if err != nil {
		return authority.ResidentSummary{}, err
	}
	status := authority.ResidentStatusActive
	if resident.IsDeactivated {
		status = authority.ResidentStatusDeactivated
	}
	state := s.store.states[resident.ID()]
	return authority.ResidentSummary{
		ResidentID:     resident.ID(),
		IdentifierKind: kind,
		Status:         status,
		Mobile:         resident.Mobile,
		Email:          resident.Email,
		AgeBand:        formatAgeBand(birthDate, s.now()),
		State:          state.getAddress(resident.Address, s.now()).State,
		Locks:          state.getLocks(s.now()),
	}, nil
}

func (s *Simulator) matchResident(query authority.MatchQuery) (authority.MatchResult, error) {
	resident, isFound := s.population.FindByNameAndContact(query.Name, query.Contact)
	if !isFound {
		return authority.MatchResult{}, nil
	}
	return authority.MatchResult{IsMatch: true, ResidentID: resident.ID()}, nil
}

func (s *Simulator) getResident(query authority.ResidentQuery) (authority.Resident, error) {
	resident, err := s.findActiveResident(query.ResidentID)
	if err != nil {
		return authority.Resident{}, err
	}
	photo, err := portrait.GetJPEG(resident.Portrait)
	if err != nil {
		return authority.Resident{}, err
	}
	state := s.store.states[resident.ID()]
	return authority.Resident{
		ResidentID:     resident.ID(),
		IdentityNumber: resident.IdentityNumber,
		EnrolmentID:    resident.EnrolmentID(),
		Name:           resident.Name,
		Dob:            resident.Dob,
		Gender:         resident.Gender,
		Address:        state.getAddress(resident.Address, s.now()),
		Photo:          photo,
		Mobile:         resident.Mobile,
		Email:          resident.Email,
		Locks:          state.getLocks(s.now()),
	}, nil
}

func (s *Simulator) findByIdentifier(identifier string) (resident fixture.Resident, kind authority.IdentifierKind, isFound bool) {
	switch kind = authority.ClassifyIdentifier(identifier); kind {
	case authority.IdentifierKindIdentityNumber:
		resident, isFound = s.population.FindByNumber(identifier)
	case authority.IdentifierKindVirtualID:
		resident, isFound = s.population.FindByID(s.store.residentIDsByVirtualID[identifier])
	case authority.IdentifierKindEnrolmentID:
		resident, isFound = s.population.FindByEnrolmentID(identifier)
	}
	return resident, kind, isFound
}

func (s *Simulator) findActiveResident(residentID string) (fixture.Resident, error) {
	resident, isFound := s.population.FindByID(residentID)
	if !isFound {
		return fixture.Resident{}, errResidentNotFound
	}
	if resident.IsDeactivated {
		return fixture.Resident{}, errResidentDeactivated
	}
	return resident, nil
}

// updateResident commits update to an active resident's state, unless key was applied before, and
// returns the current state.
func (s *Simulator) updateResident(
	key, residentID string, method authority.AuthenticationMethod, update func(*residentState) error,
) (residentState, error) {
	if _, err := s.findActiveResident(residentID); err != nil {
		return residentState{}, err
	}
	state := s.store.states[residentID]
	if s.store.appliedKeys.Contains(key) {
		return state, nil
	}
	authentications, err := s.buildSuccessRecord(method)
	if err != nil {
		return residentState{}, err
	}
	if err := update(&state); err != nil {
		return residentState{}, err
	}
	return state, s.store.commit(change{IdempotencyKey: key, ResidentID: residentID, State: &state, Authentications: authentications})
}

func formatAgeBand(birthDate calendar.BirthDate, currentTime time.Time) string {
	upperBound := ageBandYears
	for birthDate.HasReachedAge(upperBound, currentTime) {
		upperBound += ageBandYears
	}
	return fmt.Sprintf("%d-%d", upperBound-ageBandYears, upperBound)
}
