// Package ratelimit limits events per key with token buckets held in bounded memory.
package ratelimit

import (
	"hash/maphash"
	"sync"
	"time"

	"github.com/hashicorp/golang-lru/v2/simplelru"
	"github.com/jonboulle/clockwork"
	"golang.org/x/time/rate"

	"mohar/server/api"
	"mohar/server/internal/apierror"
)

// maxKeyCount bounds a limiter to about 2 MB. Past it, the least recently used key starts afresh.
const maxKeyCount = 10_000

// Policy allows Count events at once, and restores that allowance evenly over Period.
type Policy struct {
	Count  int
	Period time.Duration
}

// Limiter applies one policy to each key separately. It keeps hashes of the keys only.
type Limiter struct {
	policy   Policy
	clock    clockwork.Clock
	hashSeed maphash.Seed

	mutex   sync.Mutex
	buckets *simplelru.LRU[uint64, *rate.Limiter]
}

// New returns a limiter for a policy whose Count and Period are positive.
func New(policy Policy, clock clockwork.Clock) *Limiter {
	// NewLRU fails only for a size that is not positive.
	buckets, _ := simplelru.NewLRU[uint64, *rate.Limiter](maxKeyCount, nil)
	return &Limiter{policy: policy, clock: clock, hashSeed: maphash.MakeSeed(), buckets: buckets}
}

// Allow counts one event for key, or returns a rate_limited error with the time until the next is allowed.
func (l *Limiter) Allow(key string) error {
	keyHash := maphash.String(l.hashSeed, key)
	refillInterval := l.policy.Period / time.Duration(l.policy.Count)

	l.mutex.Lock()
	defer l.mutex.Unlock()
	bucket, ok := l.buckets.Get(keyHash)
	if !ok {
		bucket = rate.NewLimiter(rate.Every(refillInterval), l.policy.Count)
		l.buckets.Add(keyHash, bucket)
	}
	now := l.clock.Now()
	if bucket.AllowN(now, 1) {
		return nil
	}
	retryAfter := time.Duration((1 - bucket.TokensAt(now)) * float64(refillInterval))
	return apierror.NewRetryable(api.ErrorCodeRateLimited, "too many requests", retryAfter)
}
