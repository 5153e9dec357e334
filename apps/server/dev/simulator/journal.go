package simulator

import (
	"bufio"
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
)

const journalFileName = "simulator.jsonl"

// journal is an append-only file of changes, one JSON object a line. An append reaches the
// operating system before it returns, so it survives a kill but not a power cut.
type journal struct {
	path        string
	file        *os.File
	appendCount int
}

// replayJournal passes each change in the journal of directory to apply. The returned journal
// accepts appends after its first rewrite.
func replayJournal(directory string, apply func(change)) (*journal, error) {
	if err := os.MkdirAll(directory, 0o700); err != nil {
		return nil, err
	}
	j := &journal{path: filepath.Join(directory, journalFileName)}
	content, err := os.ReadFile(j.path)
	if err != nil && !errors.Is(err, fs.ErrNotExist) {
		return nil, err
	}
	// A last line without its newline is an interrupted append, which was never acknowledged.
	completeLines := content[:bytes.LastIndexByte(content, '\n')+1]
	for line := range bytes.Lines(completeLines) {
		var entry change
		if err := json.Unmarshal(line, &entry); err != nil {
			return nil, fmt.Errorf("%s is corrupt; delete it to reset the simulator: %w", j.path, err)
		}
		apply(entry)
	}
	return j, nil
}

func (j *journal) append(entry change) error {
	j.appendCount++
	return json.NewEncoder(j.file).Encode(entry)
}

// rewrite atomically replaces the content of the journal with snapshot.
func (j *journal) rewrite(snapshot []change) error {
	file, err := os.OpenFile(j.path+".tmp", os.O_WRONLY|os.O_CREATE|os.O_TRUNC, 0o600)
	if err != nil {
		return err
	}
	if err := writeChanges(file, snapshot); err != nil {
		return errors.Join(err, file.Close())
	}
	if err := os.Rename(file.Name(), j.path); err != nil {
		return errors.Join(err, file.Close())
	}
	previousFile := j.file
	j.file, j.appendCount = file, 0
	if previousFile == nil {
		return nil
	}
	return previousFile.Close()
}

func writeChanges(file *os.File, changes []change) error {
	writer := bufio.NewWriter(file)
	encoder := json.NewEncoder(writer)
	for _, entry := range changes {
		if err := encoder.Encode(entry); err != nil {
			return err
		}
	}
	if err := writer.Flush(); err != nil {
		return err
	}
	return file.Sync()
}
