// Command backup copies the database of a running or stopped server to a new file.
package main

import (
	"log"
	"os"
	"path/filepath"

	"mohar/server/internal/database"
)

func main() {
	if len(os.Args) != 3 {
		log.Fatal("usage: backup <data directory> <new file>")
	}
	if err := database.CreateBackup(filepath.Join(os.Args[1], database.FileName), os.Args[2]); err != nil {
		log.Fatal(err)
	}
}
