package main

import (
	"bytes"
	"cmp"
	"context"
	"crypto/rand"
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"net/http/httptest"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saaf.app/server/internal/apitest"
	"saaf.app/server/internal/idempotency"
	"saaf.app/server/internal/jobs/redistest"
)

const (
	// serverProcessName is the argv[0] under which the test binary runs main instead of the tests.
	serverProcessName = "saaf-server-process"
	waitTimeout       = 2 * time.Minute
	pollInterval      = 20 * time.Millisecond
)

func TestMain(m *testing.M) {
	if os.Args[0] == serverProcessName {
		main()
		return
	}
	m.Run()
}

// cluster is a database, a Redis server and an SMS provider that server processes share. The
// embedded ward only creates users and reads rows.
type cluster struct {
	*apitest.Ward

	t         *testing.T
	redis     *redistest.Server
	variables map[string]string
	// smsRequests holds the body of each request to the SMS provider.
	smsRequests apitest.Gateway[string]
}

func newCluster(t *testing.T) *cluster {
	t.Helper()
	c := &cluster{Ward: apitest.NewWard(t), t: t, redis: redistest.Start(t)}
	c.Clock.Set(time.Now())
	provider := httptest.NewServer(http.HandlerFunc(func(_ http.ResponseWriter, request *http.Request) {
		body, _ := io.ReadAll(request.Body)
		assert.NoError(t, c.smsRequests.Send(request.Context(), string(body)))
	}))
	t.Cleanup(provider.Close)
	c.variables = map[string]string{
		"DATABASE_URL": c.Config.DatabaseURL, "DATABASE_MAX_CONNECTIONS": "5", "PGAPPNAME": serverProcessName,
		"REDIS_URL": c.redis.URL, "PUBLIC_URL": "https://saaf.example.org", "SECRET_KEY": c.Config.Secret,
		"MEDIA_DIRECTORY": t.TempDir(), "SMS_URL": provider.URL,
	}
	return c
}

func (c *cluster) cutDatabaseConnections() {
	c.Exec(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND application_name = $1`,
		serverProcessName)
}

// process is the production entry point in a process of its own.
type process struct {
	url, logPath string
	environment  []string
	command      *exec.Cmd
	t            *testing.T
}

func (c *cluster) startProcess() *process {
	c.t.Helper()
	address := redistest.FindFreeAddress(c.t)
	started := &process{
		url: "http://" + address, logPath: filepath.Join(c.t.TempDir(), "server.log"),
		environment: []string{"HTTP_ADDRESS=" + address}, t: c.t,
	}
	// Of the inherited variables, only those that locate PostgreSQL may apply.
	for _, variable := range os.Environ() {
		if strings.HasPrefix(variable, "PG") || strings.HasPrefix(variable, "HOME=") {
			started.environment = append(started.environment, variable)
		}
	}
	for name, value := range c.variables {
		started.environment = append(started.environment, name+"="+value)
	}
	c.t.Cleanup(started.kill)
	started.start()
	return started
}

func (p *process) start() {
	p.t.Helper()
	executable, err := os.Executable()
	require.NoError(p.t, err)
	log, err := os.Create(p.logPath)
	require.NoError(p.t, err)
	p.command = exec.CommandContext(context.Background(), executable, "serve")
	p.command.Args[0], p.command.Env, p.command.Stdout, p.command.Stderr = serverProcessName, p.environment, log, log
	require.NoError(p.t, errors.Join(p.command.Start(), log.Close()))
	if !assert.Eventually(p.t, p.isReady, waitTimeout, pollInterval) {
		p.t.Fatalf("the server did not start: %s", p.readLog())
	}
}

func (p *process) isReady() bool {
	status, _ := sendRequest(p.t.Context(), apiRequest{url: p.url + "/ready"})
	return status == http.StatusNoContent
}

// kill sends SIGKILL.
func (p *process) kill() {
	_ = p.command.Process.Kill()
	_ = p.command.Wait()
}

func (p *process) readLog() string {
	content, err := os.ReadFile(p.logPath)
	require.NoError(p.t, err)
	return string(content)
}

// apiRequest is a POST if it has a body, and otherwise a GET.
type apiRequest struct {
	url, token, key string
	body            any
}

// sendRequest returns status 0 if no complete response arrives.
func sendRequest(ctx context.Context, input apiRequest) (status int, body []byte) {
	method, content := http.MethodGet, []byte(nil)
	if input.body != nil {
		method = http.MethodPost
		content, _ = json.Marshal(input.body) // The contract's models always encode.
	}
	request, err := http.NewRequestWithContext(ctx, method, input.url, bytes.NewReader(content))
	if err != nil {
		return 0, nil
	}
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("Authorization", "Bearer "+input.token)
	request.Header.Set(idempotency.Header, cmp.Or(input.key, rand.Text()))
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return 0, nil
	}
	defer response.Body.Close()
	if body, err = io.ReadAll(response.Body); err != nil {
		return 0, nil
	}
	return response.StatusCode, body
}
