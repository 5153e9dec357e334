package app

import (
	"context"
	"errors"
	"time"

	"github.com/robfig/cron/v3"

	"mohar/server/internal/requeststatus"
)

const (
	cleanupInterval    = time.Minute
	centreSyncInterval = 6 * time.Hour
	// centreSyncRetryDelay applies to the sync at start, without which there may be no centres at all.
	centreSyncRetryDelay = 15 * time.Second
)

// RunJobs runs the scheduled jobs until ctx is done, and then waits for the running ones.
func (a *App) RunJobs(ctx context.Context) {
	scheduler := cron.New(cron.WithLogger(cron.DiscardLogger), cron.WithChain(cron.SkipIfStillRunning(cron.DiscardLogger)))
	scheduleJob := func(name string, interval time.Duration, job func(context.Context) error) {
		scheduler.Schedule(cron.Every(interval), cron.FuncJob(func() { a.runJob(ctx, name, job) }))
	}
	scheduleJob("delete expired rows", cleanupInterval, a.DeleteExpiredRows)
	scheduleJob("poll request statuses", requeststatus.PollInterval, a.features.Poll)
	scheduler.Start()

	a.syncCentresUntilSuccess(ctx)
	scheduleJob("sync centres", centreSyncInterval, a.features.SyncCentres)

	<-ctx.Done()
	<-scheduler.Stop().Done()
}

// DeleteExpiredRows keeps the database bounded. Expired rows have no effect even before it runs.
func (a *App) DeleteExpiredRows(ctx context.Context) error {
	return errors.Join(a.features.challenges.DeleteExpired(ctx), a.features.registrations.DeleteExpired(ctx))
}

func (a *App) syncCentresUntilSuccess(ctx context.Context) {
	for !a.runJob(ctx, "sync centres", a.features.SyncCentres) {
		select {
		case <-ctx.Done():
			return
		case <-time.After(centreSyncRetryDelay):
		}
	}
}

// runJob logs the failure of job, unless shutdown caused it, and reports whether job succeeded.
func (a *App) runJob(ctx context.Context, name string, job func(context.Context) error) bool {
	err := job(ctx)
	if err != nil && ctx.Err() == nil {
		a.logger.ErrorContext(ctx, "job failed", "job", name, "error", err)
	}
	return err == nil
}
