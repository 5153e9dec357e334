package deployment

import (
	"context"
	"fmt"
	"os"
	"os/exec"
	"regexp"
	"time"
)

const (
	startTimeout      = time.Minute
	startPollInterval = 10 * time.Millisecond
)

var listeningPattern = regexp.MustCompile(`"msg":"listening","listener":"(\w+)","address":"[^"]*:(\d+)"`)

// Process is a running server.
type Process struct {
	URL        string
	MetricsURL string

	command *exec.Cmd
	logPath string
	// exited is closed once exitErr is set.
	exited  chan struct{}
	exitErr error
}

// Start runs the binary with d.Environment, and waits until it listens. If it exits first, the error
// holds its output. The process is killed when ctx is done.
func (d *Deployment) Start(ctx context.Context, binaryPath string) (*Process, error) {
	logFile, err := os.CreateTemp(d.directory, "log")
	if err != nil {
		return nil, err
	}
	defer logFile.Close()

	p := &Process{command: exec.CommandContext(ctx, binaryPath), logPath: logFile.Name(), exited: make(chan struct{})}
	p.command.Stdout, p.command.Stderr, p.command.Env = logFile, logFile, []string{}
	for name, value := range d.Environment {
		p.command.Env = append(p.command.Env, name+"="+value)
	}
	if err := p.command.Start(); err != nil {
		return nil, err
	}
	go func() {
		p.exitErr = p.command.Wait()
		close(p.exited)
	}()
	if err := p.waitUntilListening(); err != nil {
		p.Kill()
		log, _ := p.ReadLog()
		return nil, fmt.Errorf("%w\n%s", err, log)
	}
	return p, nil
}

// Stop asks for a graceful shutdown, and returns an error unless the process exits with status 0.
func (p *Process) Stop() error {
	// Signal fails only if the process has exited, which exitErr reports.
	_ = p.command.Process.Signal(os.Interrupt)
	<-p.exited
	return p.exitErr
}

// Kill ends the process with SIGKILL, unless it has already exited.
func (p *Process) Kill() {
	_ = p.command.Process.Kill()
	<-p.exited
}

// ReadLog returns everything that the process has written.
func (p *Process) ReadLog() (string, error) {
	content, err := os.ReadFile(p.logPath)
	return string(content), err
}

func (p *Process) waitUntilListening() error {
	timeout := time.After(startTimeout)
	urlByListener := map[string]string{}
	for p.URL == "" || p.MetricsURL == "" {
		select {
		case <-p.exited:
			return fmt.Errorf("server ended before it listened: %s", p.command.ProcessState)
		case <-timeout:
			return fmt.Errorf("server did not listen within %s", startTimeout)
		case <-time.After(startPollInterval):
		}
		log, err := p.ReadLog()
		if err != nil {
			return err
		}
		for _, match := range listeningPattern.FindAllStringSubmatch(log, -1) {
			urlByListener[match[1]] = "http://127.0.0.1:" + match[2]
		}
		p.URL, p.MetricsURL = urlByListener["api"], urlByListener["metrics"]
	}
	return nil
}
