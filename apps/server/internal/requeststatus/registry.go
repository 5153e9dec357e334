package requeststatus

import (
	"context"
	"maps"
	"slices"
	"sync"
	"time"

	"github.com/gorilla/websocket"

	"mohar/server/api"
	"mohar/server/internal/apierror"
)

const (
	maxConnectionCount = 10_000
	// maxConnectionsPerAddress is generous because many residents share one carrier address.
	maxConnectionsPerAddress = 500
	connectionRetryInterval  = 30 * time.Second
)

// registry bounds the open connections and closes them at shutdown.
type registry struct {
	maxCount           int
	maxCountPerAddress int
	// lifetime is cancelled by close.
	lifetime     context.Context
	cancel       context.CancelFunc
	reservations sync.WaitGroup

	mutex           sync.Mutex
	reservedCount   int
	countsByAddress map[string]int
	connections     map[*connection]struct{}
}

func newRegistry(maxCount, maxCountPerAddress int) *registry {
	r := &registry{
		maxCount:           maxCount,
		maxCountPerAddress: maxCountPerAddress,
		countsByAddress:    map[string]int{},
		connections:        map[*connection]struct{}{},
	}
	r.lifetime, r.cancel = context.WithCancel(context.Background())
	return r
}

// reserve claims capacity before the handshake, so an excess connection gets an HTTP error.
// Each successful call needs one call of release.
func (r *registry) reserve(address string) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.lifetime.Err() != nil || r.reservedCount >= r.maxCount {
		return apierror.NewRetryable(api.ErrorCodeServiceUnavailable, "server accepts no more WebSockets", connectionRetryInterval)
	}
	if r.countsByAddress[address] >= r.maxCountPerAddress {
		return apierror.NewRetryable(api.ErrorCodeRateLimited, "client address has too many open WebSockets", connectionRetryInterval)
	}
	r.reservedCount++
	r.countsByAddress[address]++
	r.reservations.Add(1)
	return nil
}

func (r *registry) release(address string) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.reservedCount--
	r.countsByAddress[address]--
	if r.countsByAddress[address] == 0 {
		delete(r.countsByAddress, address)
	}
	r.reservations.Done()
}

// serve lists c while read runs, and then closes it. Shutdown closes c and cancels read's context.
func (r *registry) serve(c *connection, read func(context.Context)) {
	r.mutex.Lock()
	r.connections[c] = struct{}{}
	r.mutex.Unlock()
	stopWatching := context.AfterFunc(r.lifetime, func() { c.close(websocket.CloseGoingAway, api.ErrorCodeServiceUnavailable) })

	read(r.lifetime)

	stopWatching()
	_ = c.socket.Close()
	r.mutex.Lock()
	delete(r.connections, c)
	r.mutex.Unlock()
}

func (r *registry) listConnections() []*connection {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.Collect(maps.Keys(r.connections))
}

func (r *registry) close() {
	r.mutex.Lock()
	r.cancel()
	r.mutex.Unlock()
	r.reservations.Wait()
}
