package simulator

import (
	"crypto/rand"

	"mohar/server/internal/authority"
)

// relayAgency is the agency that the relay credential belongs to.
const relayAgency = "Mohar"

func (s *Simulator) recordAuthentication(key string, attempt authority.AuthenticationAttempt) (noContent, error) {
	if !attempt.Method.Valid() || !attempt.Result.Valid() {
		return noContent{}, errInvalidRequest
	}
	if _, err := s.findActiveResident(attempt.ResidentID); err != nil || s.store.appliedKeys.Contains(key) {
		return noContent{}, err
	}
	return noContent{}, s.store.commit(change{
		IdempotencyKey:  key,
		ResidentID:      attempt.ResidentID,
		Authentications: s.buildRecord(attempt.Method, attempt.Result),
	})
}

func (s *Simulator) listAuthentications(query authority.ResidentQuery) (authority.AuthenticationList, error) {
	resident, err := s.findActiveResident(query.ResidentID)
	if err != nil {
		return authority.AuthenticationList{}, err
	}
	history := concatHistory(s.store.authentications[query.ResidentID], resident.ListAuthentications(s.store.createdAt))
	return authority.AuthenticationList{Authentications: history}, nil
}

// buildSuccessRecord returns the history entry that a mutation carries, or none if method is empty.
func (s *Simulator) buildSuccessRecord(method authority.AuthenticationMethod) ([]authority.Authentication, error) {
	if method == "" {
		return nil, nil
	}
	if !method.Valid() {
		return nil, errInvalidRequest
	}
	return s.buildRecord(method, authority.AuthenticationResultSuccess), nil
}

func (s *Simulator) buildRecord(method authority.AuthenticationMethod, result authority.AuthenticationResult) []authority.Authentication {
	return []authority.Authentication{{ID: rand.Text(), OccurredAt: s.now(), Agency: relayAgency, Method: method, Result: result}}
}
