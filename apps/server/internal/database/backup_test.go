package database_test

import (
	"io/fs"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mohar/server/internal/database"
)

func TestBackupNeverOverwritesAFile(t *testing.T) {
	backupPath := filepath.Join(t.TempDir(), "backup.db")
	require.NoError(t, os.WriteFile(backupPath, []byte("earlier backup"), 0o600))

	err := database.CreateBackup(filepath.Join(t.TempDir(), database.FileName), backupPath)

	require.ErrorIs(t, err, fs.ErrExist)
	assert.FileExists(t, backupPath)
}

func TestBackupOfAMissingDatabaseLeavesNoFile(t *testing.T) {
	sourcePath, backupPath := filepath.Join(t.TempDir(), database.FileName), filepath.Join(t.TempDir(), "backup.db")

	require.Error(t, database.CreateBackup(sourcePath, backupPath))

	assert.NoFileExists(t, sourcePath)
	assert.NoFileExists(t, backupPath)
}
