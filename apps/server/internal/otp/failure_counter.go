package otp

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"mohar/server/api"
	"mohar/server/internal/apierror"
	"mohar/server/internal/caller"
)

// failureLimit blocks further attempts once maxCount wrong codes are counted within period.
type failureLimit struct {
	maxCount int
	period   time.Duration
	// isConsecutive makes each failure restart the period, and a correct code clear the count.
	isConsecutive bool
}

var (
	consecutiveLimit    = failureLimit{maxCount: 3, period: 30 * time.Minute, isConsecutive: true}
	dailyLimit          = failureLimit{maxCount: 15, period: 24 * time.Hour}
	dailyGuestTOTPLimit = failureLimit{maxCount: 3, period: 24 * time.Hour}
)

// failureCounter is a row of the failure_counters table.
type failureCounter struct {
	KeyHMAC      []byte `gorm:"primaryKey"`
	FailureCount int
	ExpiresAt    int64

	limit failureLimit
}

// failureCounters holds every counter that applies to one attempt.
type failureCounters []failureCounter

// selectCounters returns the counters of an attempt, at zero. A registered phone has its own, and a
// guest's block is per client address, so that a stranger cannot block the holder.
func (s *Service) selectCounters(ctx context.Context, target subject, channel api.Channel) failureCounters {
	newCounter := func(limit failureLimit, keyFields ...string) failureCounter {
		return failureCounter{KeyHMAC: s.deps.Keys.ComputeHMAC(keyFields...), limit: limit}
	}
	if target.hasToken() {
		return failureCounters{
			newCounter(consecutiveLimit, "holder failures", target.registrationID),
			newCounter(dailyLimit, "daily holder failures", target.registrationID),
		}
	}
	counters := failureCounters{
		newCounter(consecutiveLimit, "guest failures", string(target.hmac), caller.FromContext(ctx).Address),
		newCounter(dailyLimit, "daily guest failures", string(target.hmac)),
	}
	if channel == api.ChannelTotp {
		counters = append(counters, newCounter(dailyGuestTOTPLimit, "daily guest totp failures", string(target.hmac)))
	}
	return counters
}

// loadUnblocked reads the stored counts, and returns otp_blocked if one has reached its limit.
func (counters failureCounters) loadUnblocked(session *gorm.DB, now time.Time) error {
	keys := make([][]byte, len(counters))
	for index, counter := range counters {
		keys[index] = counter.KeyHMAC
	}
	var rows []failureCounter
	if err := session.Find(&rows, "key_hmac IN ? AND expires_at > ?", keys, now.UnixMilli()).Error; err != nil {
		return fmt.Errorf("load failure counters: %w", err)
	}
	for _, row := range rows {
		for index := range counters {
			if counter := &counters[index]; string(counter.KeyHMAC) == string(row.KeyHMAC) {
				counter.FailureCount, counter.ExpiresAt = row.FailureCount, row.ExpiresAt
			}
		}
	}
	return counters.checkUnblocked(now)
}

func (counters failureCounters) checkUnblocked(now time.Time) error {
	var blockDuration time.Duration
	for _, counter := range counters {
		if counter.FailureCount >= counter.limit.maxCount {
			blockDuration = max(blockDuration, time.UnixMilli(counter.ExpiresAt).Sub(now))
		}
	}
	if blockDuration > 0 {
		return apierror.NewRetryable(api.ErrorCodeOtpBlocked, "too many wrong codes", blockDuration)
	}
	return nil
}

func (counters failureCounters) recordFailure(tx *gorm.DB, now time.Time) error {
	for index := range counters {
		counter := &counters[index]
		if counter.FailureCount == 0 || counter.limit.isConsecutive {
			counter.ExpiresAt = now.Add(counter.limit.period).UnixMilli()
		}
		counter.FailureCount++
	}
	return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&counters).Error
}

func (counters failureCounters) recordSuccess(tx *gorm.DB) error {
	for _, counter := range counters {
		if counter.limit.isConsecutive && counter.FailureCount > 0 {
			if err := tx.Where("key_hmac = ?", counter.KeyHMAC).Delete(&failureCounter{}).Error; err != nil {
				return err
			}
		}
	}
	return nil
}
