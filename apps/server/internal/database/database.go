// Package database opens the SQLite file with one writer, which commits in groups, and a pool of readers.
package database

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"runtime"
	"sync"

	"github.com/mattn/go-sqlite3"
	"github.com/pressly/goose/v3"
	"gorm.io/driver/sqlite"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"mohar/server/migrations"
)

const (
	commonOptions = "_busy_timeout=5000&_foreign_keys=on&_stmt_cache_size=64"
	writerOptions = commonOptions + "&_journal_mode=WAL&_synchronous=NORMAL&_txlock=immediate&_secure_delete=FAST"
	readerOptions = commonOptions + "&_query_only=on"
)

// Database is an open, migrated SQLite database.
type Database struct {
	reader *gorm.DB
	// writer is used by runWriter only.
	writer *gorm.DB
	writes chan *pendingWrite

	// closed ends the workers.
	closed      <-chan struct{}
	stopWorkers context.CancelFunc
	workers     sync.WaitGroup
}

// Open opens or creates the database file at path and applies the pending migrations.
func Open(ctx context.Context, path string) (*Database, error) {
	writer, err := openPool(path, writerOptions, 1)
	if err != nil {
		return nil, err
	}
	if err := errors.Join(writer.Exec(autoCheckpointPragma).Error, applyMigrations(ctx, writer)); err != nil {
		return nil, errors.Join(fmt.Errorf("migrate database %s: %w", path, err), closePool(writer))
	}
	// The extra connection keeps a checkpoint, which waits for the disk, from delaying a read.
	reader, err := openPool(path, readerOptions, runtime.GOMAXPROCS(0)+1)
	if err != nil {
		return nil, errors.Join(err, closePool(writer))
	}
	workerContext, stopWorkers := context.WithCancel(context.WithoutCancel(ctx))
	d := &Database{reader: reader, writer: writer, writes: make(chan *pendingWrite), closed: workerContext.Done(), stopWorkers: stopWorkers}
	d.workers.Go(d.runWriter)
	d.workers.Go(d.runCheckpoints)
	return d, nil
}

// Reader returns a session on the read-only pool. Its statements are short, so they ignore the cancellation of ctx.
func (d *Database) Reader(ctx context.Context) *gorm.DB {
	return d.reader.WithContext(context.WithoutCancel(ctx))
}

// Close waits for the transaction in progress, and closes every connection.
func (d *Database) Close() error {
	d.stopWorkers()
	d.workers.Wait()
	return errors.Join(closePool(d.reader), closePool(d.writer))
}

// IsUnavailable reports whether err comes from the storage (locked, full, read-only or failing)
// and not from a defect in a statement.
func IsUnavailable(err error) bool {
	sqliteError, ok := errors.AsType[sqlite3.Error](err)
	if !ok {
		return errors.Is(err, errWriterUnavailable)
	}
	switch sqliteError.Code {
	case sqlite3.ErrBusy, sqlite3.ErrLocked, sqlite3.ErrReadonly, sqlite3.ErrFull, sqlite3.ErrIoErr, sqlite3.ErrCantOpen:
		return true
	default:
		return false
	}
}

func openPool(path, options string, connectionCount int) (*gorm.DB, error) {
	dataSourceName := "file:" + (&url.URL{Path: path}).EscapedPath() + "?" + options
	// The GORM logger would print bound values; errors are returned and logged by the router.
	pool, err := gorm.Open(sqlite.Open(dataSourceName), &gorm.Config{Logger: logger.Discard, SkipDefaultTransaction: true})
	if err != nil {
		return nil, fmt.Errorf("open database %s: %w", path, err)
	}
	connections, err := pool.DB()
	if err != nil {
		return nil, fmt.Errorf("get connection pool: %w", err)
	}
	connections.SetMaxOpenConns(connectionCount)
	connections.SetMaxIdleConns(connectionCount)
	return pool, nil
}

func closePool(pool *gorm.DB) error {
	connections, err := pool.DB()
	if err != nil {
		return err
	}
	return connections.Close()
}

func applyMigrations(ctx context.Context, writer *gorm.DB) error {
	connections, err := writer.DB()
	if err != nil {
		return err
	}
	provider, err := goose.NewProvider(goose.DialectSQLite3, connections, migrations.Files)
	if err != nil {
		return err
	}
	_, err = provider.Up(ctx)
	return err
}
