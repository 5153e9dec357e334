package servertest

import (
	"database/sql"
	"os"
	"path/filepath"

	"github.com/stretchr/testify/require"

	"mohar/server/internal/app"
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

func (s *Server) getDatabasePath() string {
	return filepath.Join(s.settings.DataDirectory, app.DatabaseFileName)
}
