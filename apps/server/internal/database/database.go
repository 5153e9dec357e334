// Package database opens the SQLite file with one writer connection and a pool of readers.
package database

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"runtime"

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
//
// Statements ignore the cancellation of their context: they are short, and a client that
// disconnects must not be able to undo a write such as a counted failure.
type Database struct {
	writer *gorm.DB
	reader *gorm.DB
}

// Open opens or creates the database file at path and applies the pending migrations.
func Open(ctx context.Context, path string) (*Database, error) {
	writer, err := openPool(path, writerOptions, 1)
	if err != nil {
		return nil, err
	}
	if err := applyMigrations(ctx, writer); err != nil {
		return nil, errors.Join(fmt.Errorf("migrate database %s: %w", path, err), closePool(writer))
	}
	reader, err := openPool(path, readerOptions, runtime.GOMAXPROCS(0))
	if err != nil {
		return nil, errors.Join(err, closePool(writer))
	}
	return &Database{writer: writer, reader: reader}, nil
}

// Reader returns a session on the read-only pool.
func (d *Database) Reader(ctx context.Context) *gorm.DB {
	return d.reader.WithContext(context.WithoutCancel(ctx))
}

// Writer returns a session on the only writer connection, so its transactions never interleave.
// A commit survives a crash of the process, but the latest ones may not survive a power cut.
func (d *Database) Writer(ctx context.Context) *gorm.DB {
	return d.writer.WithContext(context.WithoutCancel(ctx))
}

// WriteDurably runs write in a transaction whose commit also survives a power cut.
func (d *Database) WriteDurably(ctx context.Context, write func(tx *gorm.DB) error) error {
	return d.Writer(ctx).Connection(func(pinned *gorm.DB) (err error) {
		connection := pinned.Session(&gorm.Session{NewDB: true})
		if err := connection.Exec("PRAGMA synchronous = FULL").Error; err != nil {
			return fmt.Errorf("enable synchronous commits: %w", err)
		}
		defer func() {
			err = errors.Join(err, connection.Exec("PRAGMA synchronous = NORMAL").Error)
		}()
		return connection.Transaction(write)
	})
}

// Close closes every connection.
func (d *Database) Close() error {
	return errors.Join(closePool(d.reader), closePool(d.writer))
}

// IsUnavailable reports whether err comes from the storage (locked, full, read-only or failing)
// and not from a defect in a statement.
func IsUnavailable(err error) bool {
	sqliteError, ok := errors.AsType[sqlite3.Error](err)
	if !ok {
		return false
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
