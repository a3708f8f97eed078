// Package faults_test runs the built server as a child process, and breaks what it depends on.
package faults_test

import (
	"context"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"sync"
	"syscall"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"crewsquare/internal/testserver"
)

const commandDirectory = "../../cmd/crewsquare"

var binaryDirectory string

func TestMain(m *testing.M) {
	binaryDirectory = lo.Must(os.MkdirTemp("", "crewsquare-faults-"))
	defer os.RemoveAll(binaryDirectory)
	m.Run()
}

var buildBinary = sync.OnceValues(func() (string, error) {
	// The go command caches a test's result until a file that the test itself opened changes.
	if _, err := os.ReadDir(commandDirectory); err != nil {
		return "", err
	}
	path := filepath.Join(binaryDirectory, "crewsquare")
	if output, err := exec.CommandContext(context.Background(), "go", "build", "-o", path, commandDirectory).CombinedOutput(); err != nil {
		return "", fmt.Errorf("build the server: %w: %s", err, output)
	}
	return path, nil
})

// newCommand prepares a program to run outside the checkout, with settings added to its environment.
func newCommand(t *testing.T, settings map[string]string, program string, args ...string) *exec.Cmd {
	command := exec.CommandContext(t.Context(), program, args...)
	command.Dir = t.TempDir()
	command.Env = append(os.Environ(), lo.MapToSlice(settings, func(name, value string) string { return name + "=" + value })...)
	return command
}

func runCommand(t *testing.T, settings map[string]string, program string, args ...string) {
	output, err := newCommand(t, settings, program, args...).CombinedOutput()
	require.NoError(t, err, "%s", output)
}

func getBinaryPath(t *testing.T) string {
	path, err := buildBinary()
	require.NoError(t, err)
	return path
}

// instance is a `crewsquare serve` process. Its URL is a proxy's, so that it survives a restart.
type instance struct {
	*testserver.Server
	t        *testing.T
	settings map[string]string
	ingress  *proxy
	process  *exec.Cmd
	logPath  string
}

var listenAddressPattern = regexp.MustCompile(`listening address=(\S+)\n`)

func (i *instance) start() {
	i.logPath = filepath.Join(i.t.TempDir(), "server.log")
	logFile := lo.Must(os.Create(i.logPath))
	defer logFile.Close()
	process := newCommand(i.t, i.settings, getBinaryPath(i.t), "serve")
	process.Stderr = logFile
	require.NoError(i.t, process.Start())
	i.process = process
	// The end of the test's context kills the process.
	i.t.Cleanup(func() {
		_ = process.Wait()
		if i.t.Failed() {
			log := lo.Must(os.ReadFile(logFile.Name()))
			i.t.Logf("server log, without requests:\n%s", requestLogPattern.ReplaceAll(log, nil))
		}
	})

	var match []string
	testserver.WaitUntil(i.t, "the server listens", func() bool {
		log := i.readLog()
		require.NotContains(i.t, log, "crewsquare serve:")
		match = listenAddressPattern.FindStringSubmatch(log)
		return match != nil
	})
	i.ingress.setTarget(match[1])
}

var requestLogPattern = regexp.MustCompile(`.* INFO request .*\n`)

func (i *instance) readLog() string { return string(lo.Must(os.ReadFile(i.logPath))) }

func (i *instance) kill() {
	// Another test's server may take the port next.
	i.ingress.setTarget("")
	require.NoError(i.t, i.process.Process.Kill())
	require.Error(i.t, i.process.Wait())
}

func (i *instance) requestShutdown() { require.NoError(i.t, i.process.Process.Signal(syscall.SIGTERM)) }

func (i *instance) requireCleanExit() { require.NoError(i.t, i.process.Wait()) }

// getClient returns a client that calls this instance in user's session.
func (i *instance) getClient(user *testserver.User) *testserver.Client {
	return i.NewClient(user.Token)
}
