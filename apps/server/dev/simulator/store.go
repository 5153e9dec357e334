package simulator

import (
	"fmt"
	"slices"
	"time"

	"github.com/hashicorp/golang-lru/v2/simplelru"

	"mohar/server/internal/authority"
)

const (
	// maxRequestCount and maxKeyCount bound the memory; the least recently used entry is evicted.
	maxRequestCount = 100_000
	maxKeyCount     = 20_000
	// maxAppendCount bounds the journal, which is rewritten after this many changes.
	maxAppendCount = 250_000
)

// residentState is what has changed since a resident's initial record.
type residentState struct {
	VirtualID          string          `json:"virtualId,omitempty"`
	IsNumberLocked     bool            `json:"isNumberLocked,omitempty"`
	IsBiometricsLocked bool            `json:"isBiometricsLocked,omitempty"`
	BioTempUntil       time.Time       `json:"bioTempUntil,omitzero"`
	AddressChanges     []addressChange `json:"addressChanges,omitempty"`
}

// change is one atomic update and one line of the journal. A zero field changes nothing.
type change struct {
	CreatedAt      time.Time       `json:"createdAt,omitzero"`
	IdempotencyKey string          `json:"idempotencyKey,omitempty"`
	Request        *serviceRequest `json:"request,omitempty"`
	ResidentID     string          `json:"residentId,omitempty"`
	// State replaces the resident's state.
	State *residentState `json:"state,omitempty"`
	// Authentications are added to the resident's history, newest first.
	Authentications []authority.Authentication `json:"authentications,omitempty"`
}

// store holds the mutable state of the simulator. It is not safe for concurrent use.
type store struct {
	createdAt              time.Time
	states                 map[string]residentState
	residentIDsByVirtualID map[string]string
	authentications        map[string][]authority.Authentication
	requests               *simplelru.LRU[string, *serviceRequest]
	appliedKeys            *simplelru.LRU[string, struct{}]
	// journal is nil when the state is kept in memory only.
	journal *journal
}

func openStore(directory string, currentTime time.Time) (*store, error) {
	s := &store{
		createdAt:              currentTime,
		states:                 map[string]residentState{},
		residentIDsByVirtualID: map[string]string{},
		authentications:        map[string][]authority.Authentication{},
	}
	// NewLRU fails only for a size that is not positive.
	s.requests, _ = simplelru.NewLRU[string, *serviceRequest](maxRequestCount, nil)
	s.appliedKeys, _ = simplelru.NewLRU[string, struct{}](maxKeyCount, nil)
	if directory == "" {
		return s, nil
	}

	var err error
	if s.journal, err = replayJournal(directory, s.apply); err != nil {
		return nil, fmt.Errorf("replay simulator journal: %w", err)
	}
	if err := s.journal.rewrite(s.buildSnapshot()); err != nil {
		return nil, fmt.Errorf("rewrite simulator journal: %w", err)
	}
	return s, nil
}

// commit journals entry and then applies it.
func (s *store) commit(entry change) error {
	if s.journal != nil {
		if s.journal.appendCount >= maxAppendCount {
			if err := s.journal.rewrite(s.buildSnapshot()); err != nil {
				return err
			}
		}
		if err := s.journal.append(entry); err != nil {
			return err
		}
	}
	s.apply(entry)
	return nil
}

func (s *store) apply(entry change) {
	if !entry.CreatedAt.IsZero() {
		s.createdAt = entry.CreatedAt
	}
	if entry.IdempotencyKey != "" {
		s.appliedKeys.Add(entry.IdempotencyKey, struct{}{})
	}
	if entry.Request != nil {
		s.requests.Add(entry.Request.Number, entry.Request)
	}
	if entry.State != nil {
		delete(s.residentIDsByVirtualID, s.states[entry.ResidentID].VirtualID)
		s.states[entry.ResidentID] = *entry.State
		if entry.State.VirtualID != "" {
			s.residentIDsByVirtualID[entry.State.VirtualID] = entry.ResidentID
		}
	}
	if len(entry.Authentications) > 0 {
		s.authentications[entry.ResidentID] = concatHistory(entry.Authentications, s.authentications[entry.ResidentID])
	}
}

// buildSnapshot returns the changes that rebuild the store from nothing.
func (s *store) buildSnapshot() []change {
	entries := []change{{CreatedAt: s.createdAt}}
	for residentID, state := range s.states {
		entries = append(entries, change{ResidentID: residentID, State: &state})
	}
	for residentID, history := range s.authentications {
		entries = append(entries, change{ResidentID: residentID, Authentications: history})
	}
	for _, request := range s.requests.Values() {
		entries = append(entries, change{Request: request})
	}
	for _, key := range s.appliedKeys.Keys() {
		entries = append(entries, change{IdempotencyKey: key})
	}
	return entries
}

func (s *store) close() error {
	if s.journal == nil {
		return nil
	}
	return s.journal.file.Close()
}

func concatHistory(newer, older []authority.Authentication) []authority.Authentication {
	history := slices.Concat(newer, older)
	return history[:min(len(history), authority.MaxAuthenticationCount)]
}
