package database

import (
	"errors"
	"fmt"
	"os"
)

// FileName is the name of the SQLite file in the data directory.
const FileName = "mohar.db"

// CreateBackup writes a consistent copy of the database at sourcePath, which may be in use, to the
// new file backupPath. The copy has no challenges, so a restore cannot reopen a consumed code.
func CreateBackup(sourcePath, backupPath string) error {
	// Creating the file first sets its permissions, and never overwrites an earlier backup.
	file, err := os.OpenFile(backupPath, os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o600) //nolint:gosec // The operator names the file.
	if err != nil {
		return fmt.Errorf("create backup file: %w", err)
	}
	err = errors.Join(file.Close(), executeOnce(sourcePath, "mode=ro", "VACUUM INTO ?", backupPath))
	if err == nil {
		err = executeOnce(backupPath, "_synchronous=FULL", "DELETE FROM challenges")
	}
	if err != nil {
		return errors.Join(fmt.Errorf("back up %s: %w", sourcePath, err), os.Remove(backupPath))
	}
	return nil
}

func executeOnce(path, options, statement string, arguments ...any) error {
	pool, err := openPool(path, options, 1)
	if err != nil {
		return err
	}
	return errors.Join(pool.Exec(statement, arguments...).Error, closePool(pool))
}
