package requeststatus

import (
	"context"
	"fmt"
	"slices"
	"time"

	"golang.org/x/sync/errgroup"
)

// PollInterval is how often the scheduler calls Poll.
const PollInterval = 2 * time.Second

// maxConcurrentWriteCount lets other clients receive their reports while some sockets are blocked.
const maxConcurrentWriteCount = 64

// Poll queries all subscribed requests in batches, sends their changes and pings the connections.
// It makes no relay call without a subscription, and returns at once while another Poll runs.
func (h *Handler) Poll(ctx context.Context) error {
	if !h.pollMutex.TryLock() {
		return nil
	}
	defer h.pollMutex.Unlock()

	connections := h.registry.listConnections()
	var requestNumbers []string
	for _, c := range connections {
		requestNumbers = c.appendRequestNumbers(requestNumbers)
	}
	slices.Sort(requestNumbers)
	// Without reports the connections are still pinged.
	reports, fetchErr := h.fetchReports(ctx, slices.Compact(requestNumbers))

	currentTime := h.clock.Now()
	var writers errgroup.Group
	writers.SetLimit(maxConcurrentWriteCount)
	for _, c := range connections {
		writers.Go(func() error {
			c.sendChanges(reports)
			c.pingIfDue(currentTime)
			return nil
		})
	}
	_ = writers.Wait()

	if fetchErr != nil {
		return fmt.Errorf("poll request statuses: %w", fetchErr)
	}
	return nil
}
