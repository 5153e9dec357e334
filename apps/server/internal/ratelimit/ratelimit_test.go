package ratelimit_test

import (
	"errors"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mohar/server/api"
	"mohar/server/internal/apierror"
	"mohar/server/internal/ratelimit"
)

var policy = ratelimit.Policy{Count: 2, Period: time.Minute}

func TestExhaustedKeyIsAllowedAgainAfterRetryAfter(t *testing.T) {
	clock := clockwork.NewFakeClock()
	limiter := ratelimit.New(policy, clock)
	require.NoError(t, errors.Join(limiter.Allow("key"), limiter.Allow("key")))
	clock.Advance(15 * time.Second)

	rejection := apierror.From(limiter.Allow("key"))

	assert.Equal(t, api.ErrorCodeRateLimited, rejection.Code)
	assert.Equal(t, 15*time.Second, rejection.RetryAfter)
	clock.Advance(rejection.RetryAfter)
	assert.NoError(t, limiter.Allow("key"))
}

func TestKeysHaveSeparateAllowances(t *testing.T) {
	limiter := ratelimit.New(policy, clockwork.NewFakeClock())
	require.NoError(t, errors.Join(limiter.Allow("key"), limiter.Allow("key")))

	assert.NoError(t, limiter.Allow("another key"))
}
