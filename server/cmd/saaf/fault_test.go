package main

import (
	"crypto/rand"
	"encoding/json"
	"net/http"
	"strings"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
)

const (
	writerCount        = 6
	iterationsPerPhase = 12
)

// acknowledgedWrites is what one citizen and the supervisor were told had succeeded.
type acknowledgedWrites struct {
	email             string
	reportID, alertID uuid.UUID
}

// writeLoad submits and assigns reports and raises alerts, retrying as the app's outbox does.
type writeLoad struct {
	cluster      *cluster
	servers      []*process
	acknowledged apitest.Gateway[acknowledgedWrites]
	retryCount   atomic.Int64
	isStopping   atomic.Bool
	writers      sync.WaitGroup
}

func startWriteLoad(c *cluster, servers ...*process) *writeLoad {
	load := &writeLoad{cluster: c, servers: servers}
	for writerIndex := range writerCount {
		load.writers.Go(func() {
			for !load.isStopping.Load() {
				load.runIteration(writerIndex)
			}
		})
	}
	c.t.Cleanup(load.stop)
	return load
}

func (l *writeLoad) runIteration(writerIndex int) {
	citizen, pin := l.cluster.CreateUser(api.RoleCitizen), apitest.CityCenter
	writes := acknowledgedWrites{email: citizen.Email}
	writes.reportID = l.postUntilAcknowledged(writerIndex, citizen, "/reports", apitest.BuildReportInput(pin))
	l.postUntilAcknowledged(writerIndex, l.cluster.Supervisor, "/reports/"+writes.reportID.String()+"/assign", api.AssignInput{})
	writes.alertID = l.postUntilAcknowledged(writerIndex, citizen, "/alerts", api.AlertInput{Lat: &pin.Lat, Lon: &pin.Lon})
	assert.NoError(l.cluster.t, l.acknowledged.Send(l.cluster.t.Context(), writes))
}

// postUntilAcknowledged alternates between the servers with one key, and returns the id in the response.
func (l *writeLoad) postUntilAcknowledged(serverIndex int, user *apitest.Client, path string, body any) uuid.UUID {
	t := l.cluster.t
	request := apiRequest{token: user.IssueToken(), key: rand.Text(), body: body}
	var created struct{ ID uuid.UUID }
	for ; t.Context().Err() == nil; serverIndex++ {
		request.url = l.servers[serverIndex%len(l.servers)].url + path
		status, content := sendRequest(t.Context(), request)
		if status != 0 && status != http.StatusServiceUnavailable {
			if status >= http.StatusMultipleChoices || json.Unmarshal(content, &created) != nil {
				t.Errorf("POST %s returned %d: %s", path, status, content)
			}
			break
		}
		l.retryCount.Add(1)
	}
	return created.ID
}

func (l *writeLoad) waitForProgress() {
	l.cluster.t.Helper()
	targetCount := len(l.acknowledged.ListMessages()) + iterationsPerPhase
	require.Eventually(l.cluster.t, func() bool { return len(l.acknowledged.ListMessages()) >= targetCount }, waitTimeout, pollInterval)
}

func (l *writeLoad) stop() {
	l.isStopping.Store(true)
	l.writers.Wait()
}

func TestAcknowledgedWritesSurviveFaultsExactlyOnce(t *testing.T) {
	t.Parallel()
	c := newCluster(t)
	c.CreateHelpCenter("Control room", "+919876543210", apitest.CityCenter)
	first, second := c.startProcess(), c.startProcess()
	load := startWriteLoad(c, first, second)

	for _, injectFault := range []func(){
		first.kill, first.start, c.redis.Flush, c.cutDatabaseConnections, c.redis.Kill,
		c.cutDatabaseConnections, second.kill, c.redis.Restart, second.start, c.cutDatabaseConnections,
	} {
		load.waitForProgress()
		injectFault()
	}
	load.waitForProgress()
	load.stop()

	writes := load.acknowledged.ListMessages()
	t.Logf("%d writes were acknowledged, after %d retries", 3*len(writes), load.retryCount.Load())
	require.Positive(t, load.retryCount.Load(), "the faults interrupted no request")
	assertWrittenOnce(c, writes)
	assertDelivered(c, writes)
}

func assertWrittenOnce(c *cluster, writes []acknowledgedWrites) {
	c.t.Helper()
	var reportIDs, alertIDs []uuid.UUID
	for _, write := range writes {
		reportIDs, alertIDs = append(reportIDs, write.reportID), append(alertIDs, write.alertID)
	}
	for query, expected := range map[string][]uuid.UUID{
		`SELECT id FROM alerts`:       alertIDs,
		`SELECT id FROM reports`:      reportIDs,
		`SELECT report_id FROM tasks`: reportIDs,
		`SELECT report_id FROM status_events WHERE to_status = 'submitted'`:                      reportIDs,
		`SELECT report_id FROM status_events WHERE to_status = 'assigned'`:                       reportIDs,
		`SELECT (params ->> 'reportId')::uuid FROM notifications WHERE kind = 'report_assigned'`: reportIDs,
	} {
		assert.ElementsMatch(c.t, expected, apitest.QueryValue[[]uuid.UUID](c.Server, `SELECT ARRAY(`+query+`)`), query)
	}
}

// assertDelivered allows a repeated SMS: a server can be killed after the provider accepted one.
func assertDelivered(c *cluster, writes []acknowledgedWrites) {
	c.t.Helper()
	require.Eventually(c.t, func() bool {
		return apitest.QueryValue[bool](c.Server, `
			SELECT NOT EXISTS (SELECT FROM notifications WHERE delivered_at IS NULL)
				AND NOT EXISTS (SELECT FROM alerts WHERE delivery_status <> 'sent')`)
	}, waitTimeout, 10*pollInterval, "a notification or an alert was never delivered")
	messages := strings.Join(c.smsRequests.ListMessages(), "\n")
	for _, write := range writes {
		assert.Contains(c.t, messages, write.email)
	}
}

func TestAlertIsSentWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	c := newCluster(t)
	pin := apitest.CityCenter
	c.CreateHelpCenter("Control room", "+919876543210", pin)
	load := &writeLoad{cluster: c, servers: []*process{c.startProcess()}}
	c.redis.Kill()

	load.postUntilAcknowledged(0, c.Citizen, "/alerts", api.AlertInput{Lat: &pin.Lat, Lon: &pin.Lon})

	assertDelivered(c, []acknowledgedWrites{{email: c.Citizen.Email}})
}

// connectDashboard retries as the dashboard does: each pooled connection that was cut fails one attempt.
func (c *cluster) connectDashboard(server *process) *apitest.LiveConnection {
	c.t.Helper()
	const maxAttemptCount = 10
	for range maxAttemptCount {
		connection := apitest.DialLive(c.t, server.url, c.Supervisor.IssueToken())
		if event, err := connection.TryReadEvent(); err == nil && event.Type == api.LiveEventTypeReady {
			return connection
		}
	}
	c.t.Fatalf("the WebSocket was not ready in %d attempts: %s", maxAttemptCount, server.readLog())
	return nil
}

func TestDashboardSeesChangesOnAnotherServerAfterAnOutage(t *testing.T) {
	t.Parallel()
	c := newCluster(t)
	first, second := c.startProcess(), c.startProcess()
	connection := c.connectDashboard(first)
	c.redis.Kill()
	c.cutDatabaseConnections()
	require.Equal(t, websocket.CloseServiceRestart, connection.ReadCloseCode())
	connection = c.connectDashboard(first)

	load := &writeLoad{cluster: c, servers: []*process{second}}
	reportID := load.postUntilAcknowledged(0, c.Citizen, "/reports", apitest.BuildReportInput(apitest.CityCenter))

	expected := api.LiveEvent{Type: api.LiveEventTypeReportChanged, ID: &reportID, ZoneID: &c.ZoneID}
	assert.Equal(t, expected, connection.ReadEvent())
}
