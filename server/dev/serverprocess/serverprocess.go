// Package serverprocess runs a server binary as a child process on loopback.
package serverprocess

import (
	"context"
	"fmt"
	"net"
	"net/http"
	"os"
	"os/exec"
	"strconv"
	"time"
)

const waitTimeout = time.Minute

// Options describes a process. Environment overrides this process's settings, as "NAME=value".
type Options struct {
	BinaryPath  string
	Arguments   []string
	Environment []string
	Port        int
	LogFile     *os.File
}

// GetHost returns the address and the port on which the process listens.
func (o Options) GetHost() string {
	return "127.0.0.1:" + strconv.Itoa(o.Port)
}

// Process is a running server.
type Process struct {
	command *exec.Cmd
}

// BuildBinaries compiles main packages into outputDirectory, whose name must end with a slash.
func BuildBinaries(ctx context.Context, outputDirectory string, packagePaths ...string) error {
	arguments := append([]string{"build", "-o", outputDirectory}, packagePaths...)
	if output, err := exec.CommandContext(ctx, "go", arguments...).CombinedOutput(); err != nil {
		return fmt.Errorf("build %v: %w\n%s", packagePaths, err, output)
	}
	return nil
}

// Start returns once the server answers its health check. The end of ctx kills the process.
func Start(ctx context.Context, options Options) (*Process, error) {
	// Without this check, another server on the port would answer in place of the new one.
	listener, err := net.Listen("tcp", options.GetHost())
	if err != nil {
		return nil, fmt.Errorf("check that port %d is free: %w", options.Port, err)
	}
	listener.Close()

	command := exec.CommandContext(ctx, options.BinaryPath, options.Arguments...)
	command.Stdout, command.Stderr = options.LogFile, options.LogFile
	command.Env = append(os.Environ(), "LISTEN_HOST=127.0.0.1", "PORT="+strconv.Itoa(options.Port))
	command.Env = append(command.Env, options.Environment...)
	if err := command.Start(); err != nil {
		return nil, err
	}
	process := &Process{command}
	if err := WaitUntil(ctx, func() error { return checkHealth(ctx, options.GetHost()) }); err != nil {
		process.Kill()
		return nil, fmt.Errorf("start %s, whose log is %s: %w", options.BinaryPath, options.LogFile.Name(), err)
	}
	return process, nil
}

func checkHealth(ctx context.Context, host string) error {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, "http://"+host+"/api/v1/health", nil)
	if err != nil {
		return err
	}
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return fmt.Errorf("health check has status %d", response.StatusCode)
	}
	return nil
}

// GetID returns the operating system's process ID.
func (p *Process) GetID() int {
	return p.command.Process.Pid
}

// Stop shuts the server down gracefully, and waits for its exit.
func (p *Process) Stop() {
	p.endWithSignal(os.Interrupt)
}

// Kill sends SIGKILL, and waits for the exit.
func (p *Process) Kill() {
	p.endWithSignal(os.Kill)
}

func (p *Process) endWithSignal(signal os.Signal) {
	_ = p.command.Process.Signal(signal) // Fails only if the process has ended.
	_ = p.command.Wait()
}

// WaitUntil repeats check until it returns nil. After waitTimeout it returns the last error.
func WaitUntil(ctx context.Context, check func() error) error {
	deadline := time.Now().Add(waitTimeout)
	for {
		if err := check(); err == nil || ctx.Err() != nil || time.Now().After(deadline) {
			return err
		}
		time.Sleep(5 * time.Millisecond)
	}
}
