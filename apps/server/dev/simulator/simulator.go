// Package simulator implements api/authority.openapi.yaml over fictional residents, and serves an
// inbox page with the messages that were sent to them.
package simulator

import (
	"cmp"
	"errors"
	"fmt"
	"io"
	"log"
	"net/http"
	"sync"
	"time"

	"github.com/jonboulle/clockwork"

	"mohar/server/dev/fixture"
	"mohar/server/dev/inbox"
)

// DefaultStepInterval is the time that a request spends in each of submitted and inProcess.
const DefaultStepInterval = 15 * time.Second

// Config holds the settings of a Simulator. Only Credential is required.
type Config struct {
	// Credential is the bearer token that the relay routes accept.
	Credential string
	// DataDirectory holds the journal. Empty keeps the state in memory only.
	DataDirectory string
	// ResidentCount and CentreCount add generated records after the fictional ones.
	ResidentCount int
	CentreCount   int
	// HasLongRecords gives the generated residents the longest name and address.
	HasLongRecords bool
	// StepInterval replaces DefaultStepInterval when it is positive.
	StepInterval time.Duration
	// Clock defaults to the system clock.
	Clock clockwork.Clock
	// MessageLog receives each message that is not for a generated resident.
	MessageLog io.Writer
}

// Simulator is an http.Handler for the relay routes and the inbox. It is safe for concurrent use.
type Simulator struct {
	config     Config
	population fixture.Population
	inbox      *inbox.Inbox
	router     *http.ServeMux

	// mutex makes each relay operation atomic.
	mutex sync.Mutex
	store *store
}

// Open returns a Simulator with the state that config.DataDirectory holds.
func Open(config Config) (*Simulator, error) {
	if config.Credential == "" {
		return nil, errors.New("simulator credential must not be empty")
	}
	if config.ResidentCount < 0 || config.ResidentCount > fixture.MaxGeneratedResidentCount {
		return nil, fmt.Errorf("resident count %d is outside 0..%d", config.ResidentCount, fixture.MaxGeneratedResidentCount)
	}
	if config.CentreCount < 0 || config.StepInterval < 0 {
		return nil, fmt.Errorf("centre count %d and step interval %s must not be negative", config.CentreCount, config.StepInterval)
	}
	config.StepInterval = cmp.Or(config.StepInterval, DefaultStepInterval)
	config.Clock = cmp.Or(config.Clock, clockwork.NewRealClock())

	messageInbox, err := inbox.New(log.New(cmp.Or(config.MessageLog, io.Discard), "", log.Ltime))
	if err != nil {
		return nil, err
	}
	s := &Simulator{
		config:     config,
		population: fixture.Population{GeneratedCount: config.ResidentCount, HasLongRecords: config.HasLongRecords},
		inbox:      messageInbox,
		router:     http.NewServeMux(),
	}
	if s.store, err = openStore(config.DataDirectory, s.now()); err != nil {
		return nil, err
	}
	s.registerRelayRoutes()
	s.registerInboxRoutes()
	return s, nil
}

func (s *Simulator) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	s.router.ServeHTTP(writer, request)
}

// Close closes the journal. Every acknowledged change is already in it.
func (s *Simulator) Close() error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.store.close()
}

// CountRequests returns the number of distinct service requests that the simulator holds.
func (s *Simulator) CountRequests() int {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.store.requests.Len()
}

// Residents returns the initial records, generated ones last.
func (s *Simulator) Residents() []fixture.Resident {
	return s.population.ListResidents()
}

func (s *Simulator) now() time.Time {
	return s.config.Clock.Now().UTC()
}
