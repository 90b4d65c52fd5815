package apitest

import (
	"errors"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"saaf.app/server/api"
)

const liveReadTimeout = 20 * time.Second

// LiveConnection is a WebSocket connection to /live.
type LiveConnection struct {
	connection *websocket.Conn
	t          testing.TB
}

// DialLive connects to the server at serverURL and sends the token, without waiting for an answer.
func DialLive(t testing.TB, serverURL, token string) *LiveConnection {
	t.Helper()
	url := strings.Replace(serverURL, "http", "ws", 1) + "/live"
	connection, response, err := websocket.DefaultDialer.DialContext(t.Context(), url, nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = connection.Close() })
	require.NoError(t, connection.WriteJSON(api.LiveAuthentication{Type: "authenticate", Token: token}))
	return &LiveConnection{connection: connection, t: t}
}

// ConnectLive returns an authenticated connection whose ready event has been read.
func (c *Client) ConnectLive() *LiveConnection {
	t := c.server.t
	t.Helper()
	connection := DialLive(t, c.server.URL, c.IssueToken())
	require.Equal(t, api.LiveEventTypeReady, connection.ReadEvent().Type)
	return connection
}

// ReadEvent waits for the next event.
func (l *LiveConnection) ReadEvent() api.LiveEvent {
	l.t.Helper()
	event, err := l.TryReadEvent()
	require.NoError(l.t, err)
	return event
}

// ReadCloseCode requires the server to close the connection next, and returns the close code.
func (l *LiveConnection) ReadCloseCode() int {
	l.t.Helper()
	event, err := l.TryReadEvent()
	closeError, isClosed := errors.AsType[*websocket.CloseError](err)
	require.True(l.t, isClosed, "expected a close frame, got event %v and error %v", event, err)
	return closeError.Code
}

// TryReadEvent is ReadEvent for a connection that the server may close.
func (l *LiveConnection) TryReadEvent() (event api.LiveEvent, err error) {
	if err := l.connection.SetReadDeadline(time.Now().Add(liveReadTimeout)); err != nil {
		return event, err
	}
	err = l.connection.ReadJSON(&event)
	return event, err
}
