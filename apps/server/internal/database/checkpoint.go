package database

import "time"

const (
	checkpointInterval = 200 * time.Millisecond
	// autoCheckpointPragma lets the write-ahead log reach about 40 MB before the writer checkpoints it.
	autoCheckpointPragma = "PRAGMA wal_autocheckpoint = 10000"
)

// runCheckpoints copies the write-ahead log into the database from a reader connection, so the
// writer seldom waits for the disk. The writer's own checkpoints still bound the log.
func (d *Database) runCheckpoints() {
	ticks := time.Tick(checkpointInterval)
	for {
		select {
		case <-d.closed:
			return
		case <-ticks:
			// A failure leaves the work to the writer, whose errors reach the request log.
			d.reader.Exec("PRAGMA wal_checkpoint(PASSIVE)")
		}
	}
}
