package database

import (
	"errors"
	"fmt"
	"runtime/debug"
	"slices"
	"time"

	"gorm.io/gorm"
)

const (
	maxBatchSize = 64
	// queueTimeout keeps writes from queueing behind a locked or stalled database for longer than a client waits.
	queueTimeout = 5 * time.Second
)

var errWriterUnavailable = errors.New("database writer is closed or stalled")

// WriteFunc runs statements on tx. It must not block or start another write.
type WriteFunc func(tx *gorm.DB) error

// pendingWrite belongs to the writer goroutine until done is closed.
type pendingWrite struct {
	run       WriteFunc
	isDurable bool
	err       error
	done      chan struct{}
}

// Write runs write atomically, never interleaved with another, and returns once it is committed or
// rolled back. The commit survives a crash of the process, but the latest ones may not survive a power cut.
//
// It takes no context: a client that disconnects must not be able to undo a write such as a counted failure.
func (d *Database) Write(write WriteFunc) error {
	return d.submitWrite(&pendingWrite{run: write, done: make(chan struct{})})
}

// WriteDurably is Write with a commit that also survives a power cut.
func (d *Database) WriteDurably(write WriteFunc) error {
	return d.submitWrite(&pendingWrite{run: write, isDurable: true, done: make(chan struct{})})
}

func (d *Database) submitWrite(write *pendingWrite) error {
	select {
	case d.writes <- write:
		<-write.done
		return write.err
	case <-d.closed:
		return errWriterUnavailable
	case <-time.After(queueTimeout):
		return errWriterUnavailable
	}
}

// runWriter is a group commit: the writes that wait while one transaction runs share the next one.
func (d *Database) runWriter() {
	for {
		select {
		case <-d.closed:
			return
		case first := <-d.writes:
			d.completeBatch(d.collectBatch(first))
		}
	}
}

func (d *Database) collectBatch(first *pendingWrite) []*pendingWrite {
	batch := []*pendingWrite{first}
	for len(batch) < maxBatchSize {
		select {
		case write := <-d.writes:
			batch = append(batch, write)
		default:
			return batch
		}
	}
	return batch
}

func (d *Database) completeBatch(batch []*pendingWrite) {
	batchErr := d.commitBatch(batch)
	for _, write := range batch {
		// A write's own outcome may rest on rows that were not committed, so batchErr replaces it.
		if batchErr != nil {
			write.err = batchErr
		}
		close(write.done)
	}
}

func (d *Database) commitBatch(batch []*pendingWrite) error {
	runBatch := func(tx *gorm.DB) error {
		for _, write := range batch {
			if err := write.runInSavepoint(tx); err != nil {
				return err
			}
		}
		return nil
	}
	if !slices.ContainsFunc(batch, func(write *pendingWrite) bool { return write.isDurable }) {
		return d.writer.Transaction(runBatch)
	}
	return d.writer.Connection(func(pinned *gorm.DB) error {
		connection := pinned.Session(&gorm.Session{NewDB: true})
		if err := connection.Exec("PRAGMA synchronous = FULL").Error; err != nil {
			return fmt.Errorf("enable synchronous commits: %w", err)
		}
		return errors.Join(connection.Transaction(runBatch), connection.Exec("PRAGMA synchronous = NORMAL").Error)
	})
}

// runInSavepoint sets w.err, and undoes the statements of a failed write only. It returns an error
// when the whole transaction must be abandoned.
func (w *pendingWrite) runInSavepoint(tx *gorm.DB) error {
	if err := tx.Exec("SAVEPOINT write").Error; err != nil {
		return err
	}
	w.runRecovering(tx)
	if IsUnavailable(w.err) {
		// SQLite may have rolled back the transaction by itself.
		return w.err
	}
	if w.err != nil {
		if err := tx.Exec("ROLLBACK TO write").Error; err != nil {
			return err
		}
	}
	return tx.Exec("RELEASE write").Error
}

// runRecovering turns a panic into w.err, because the router cannot recover one on the writer goroutine.
func (w *pendingWrite) runRecovering(tx *gorm.DB) {
	defer func() {
		if recovered := recover(); recovered != nil {
			w.err = fmt.Errorf("panic: %v\n%s", recovered, debug.Stack())
		}
	}()
	w.err = w.run(tx)
}
