// Package redistest runs a Redis server that belongs to one test.
package redistest

import (
	"bufio"
	"context"
	"io"
	"net"
	"os/exec"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const (
	startTimeout = 30 * time.Second
	pollInterval = 20 * time.Millisecond
)

// Server is a redis-server process on loopback that keeps nothing on disk.
type Server struct {
	URL string

	address string
	process *exec.Cmd
	t       testing.TB
}

// Start starts a server that stops when the test ends.
func Start(t testing.TB) *Server {
	t.Helper()
	address := FindFreeAddress(t)
	server := &Server{URL: "redis://" + address, address: address, t: t}
	server.Restart()
	t.Cleanup(server.Kill)
	return server
}

// FindFreeAddress returns a loopback address on which nothing listens.
func FindFreeAddress(t testing.TB) string {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	require.NoError(t, listener.Close())
	return listener.Addr().String()
}

// Restart starts a killed server again, with no data.
func (s *Server) Restart() {
	s.t.Helper()
	host, port, err := net.SplitHostPort(s.address)
	require.NoError(s.t, err)
	s.process = exec.CommandContext(context.Background(),
		"redis-server", "--bind", host, "--port", port, "--save", "", "--dir", s.t.TempDir())
	require.NoError(s.t, s.process.Start(), "the tests need redis-server on PATH")
	require.Eventually(s.t, func() bool { return s.sendCommand("PING") == "+PONG" }, startTimeout, pollInterval)
}

// Flush deletes every key.
func (s *Server) Flush() {
	s.t.Helper()
	require.Equal(s.t, "+OK", s.sendCommand("FLUSHALL"))
}

// Kill stops the process at once. It does nothing if the process has stopped.
func (s *Server) Kill() {
	_ = s.process.Process.Kill()
	_ = s.process.Wait()
}

// sendCommand returns the first line of the reply, or "" on any failure.
func (s *Server) sendCommand(command string) string {
	connection, err := new(net.Dialer).DialContext(s.t.Context(), "tcp", s.address)
	if err != nil {
		return ""
	}
	defer connection.Close()
	if _, err := io.WriteString(connection, command+"\r\n"); err != nil {
		return ""
	}
	reply, _ := bufio.NewReader(connection).ReadString('\n')
	return strings.TrimSpace(reply)
}
