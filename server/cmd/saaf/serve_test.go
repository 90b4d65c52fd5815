package main

import (
	"encoding/json"
	"io"
	"net"
	"net/http"
	"net/http/httptest"
	"regexp"
	"strings"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saaf.app/server/api"
	"saaf.app/server/internal/jobs/redistest"
)

func TestSIGTERMFinishesTheRunningRequestAndExitsCleanly(t *testing.T) {
	t.Parallel()
	c := newCluster(t)
	isSending, canFinish := make(chan struct{}), make(chan struct{})
	slowProvider := httptest.NewServer(http.HandlerFunc(func(http.ResponseWriter, *http.Request) {
		close(isSending)
		<-canFinish
	}))
	defer slowProvider.Close()
	c.variables["SMS_URL"] = slowProvider.URL
	server := c.startProcess()
	statuses := make(chan int)
	go func() {
		status, _ := sendRequest(t.Context(), apiRequest{url: server.url + "/auth/otp/request", body: api.OtpRequest{Destination: "9876543210"}})
		statuses <- status
	}()
	<-isSending

	require.NoError(t, server.command.Process.Signal(syscall.SIGTERM))
	assert.Eventually(t, func() bool { return !server.isReady() }, waitTimeout, pollInterval)
	close(canFinish)

	assert.Equal(t, http.StatusOK, <-statuses)
	assert.NoError(t, server.command.Wait())
}

func TestLogHasRequestIDsAndNoCodeTokenContactOrCoordinate(t *testing.T) {
	t.Parallel()
	c := newCluster(t)
	server := c.startProcess()
	sendRequest(t.Context(), apiRequest{url: server.url + "/auth/otp/request", body: api.OtpRequest{Destination: "9876543210"}})
	code := regexp.MustCompile(`"body":"(\d{6})`).FindStringSubmatch(c.smsRequests.ListMessages()[0])[1]
	_, content := sendRequest(t.Context(), apiRequest{
		url: server.url + "/auth/otp/verify", body: api.OtpVerification{Destination: "9876543210", Code: code},
	})
	var session api.Session
	require.NoError(t, json.Unmarshal(content, &session))
	sendRequest(t.Context(), apiRequest{url: server.url + "/facilities?lat=12.9712&lon=77.5917", token: session.Token})
	require.Eventually(t, func() bool { return strings.Contains(server.readLog(), "GET /facilities") }, waitTimeout, pollInterval)

	actual := regexp.MustCompile(`"time":"[^"]*"`).ReplaceAllString(server.readLog(), "")

	assert.Regexp(t, `"route":"POST /auth/otp/verify","status":200,.*"requestId":"\w+"`, actual)
	for _, secret := range []string{code, session.Token, "9876543210", "12.9712", "77.5917"} {
		assert.NotContains(t, actual, secret)
	}
}

func TestMetricsAreServedOnlyOnTheirOwnAddress(t *testing.T) {
	t.Parallel()
	c := newCluster(t)
	c.variables["METRICS_ADDRESS"] = redistest.FindFreeAddress(t)
	server := c.startProcess()

	publicStatus, _ := sendRequest(t.Context(), apiRequest{url: server.url + "/metrics"})
	_, actual := sendRequest(t.Context(), apiRequest{url: "http://" + c.variables["METRICS_ADDRESS"] + "/metrics"})

	assert.Equal(t, http.StatusNotFound, publicStatus)
	assert.Contains(t, string(actual), `saaf_http_request_duration_seconds_count{route="GET /ready",status="204"}`)
}

func TestClientThatNeverFinishesItsHeadersIsDisconnected(t *testing.T) {
	t.Parallel()
	server := newCluster(t).startProcess()
	connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", strings.TrimPrefix(server.url, "http://"))
	require.NoError(t, err)
	defer connection.Close()
	require.NoError(t, connection.SetDeadline(time.Now().Add(waitTimeout)))
	_, err = io.WriteString(connection, "GET /health HTTP/1.1\r\n")
	require.NoError(t, err)

	_, err = io.ReadAll(connection)

	assert.NoError(t, err)
}
