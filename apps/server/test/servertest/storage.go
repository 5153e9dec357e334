package servertest

import (
	"database/sql"
	"errors"
	"os"
	"path/filepath"

	"github.com/stretchr/testify/require"

	"mohar/server/internal/database"
)

// QueryInt returns the result of a query for one integer on the server's database.
func (s *Server) QueryInt(query string) int {
	s.t.Helper()
	db, err := sql.Open("sqlite3", s.getDatabasePath())
	require.NoError(s.t, err)
	defer db.Close()

	var result int
	require.NoError(s.t, db.QueryRowContext(s.t.Context(), query).Scan(&result))
	return result
}

// ReadDatabaseFiles returns the raw bytes of the database and its write-ahead log.
func (s *Server) ReadDatabaseFiles() string {
	s.t.Helper()
	var content []byte
	for _, suffix := range []string{"", "-wal"} {
		fileContent, err := os.ReadFile(filepath.Clean(s.getDatabasePath() + suffix))
		require.NoError(s.t, err)
		content = append(content, fileContent...)
	}
	return string(content)
}

// RestartWithReadOnlyDatabase restarts the server on a database that SQLite refuses to write, or
// on a writable one again. Unlike file permissions, the header's write version also binds root.
func (s *Server) RestartWithReadOnlyDatabase(isReadOnly bool) {
	const writeVersionOffset, walVersion, unknownVersion = 18, 2, 3
	writeVersion := byte(walVersion)
	if isReadOnly {
		writeVersion = unknownVersion
	}
	s.close()
	file, err := os.OpenFile(s.getDatabasePath(), os.O_WRONLY, 0)
	require.NoError(s.t, err)
	_, err = file.WriteAt([]byte{writeVersion}, writeVersionOffset)
	require.NoError(s.t, errors.Join(err, file.Close()))
	s.open()
}

// LockDatabase holds the write lock from another connection until unlock is called.
func (s *Server) LockDatabase() (unlock func()) {
	db, err := sql.Open("sqlite3", s.getDatabasePath()+"?_txlock=immediate")
	require.NoError(s.t, err)
	tx, err := db.BeginTx(s.t.Context(), nil)
	require.NoError(s.t, err)
	return func() { require.NoError(s.t, errors.Join(tx.Rollback(), db.Close())) }
}

func (s *Server) getDatabasePath() string {
	return filepath.Join(s.settings.DataDirectory, database.FileName)
}
