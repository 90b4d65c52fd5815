package live

import (
	"context"
	"net/http"
	"time"

	"github.com/gorilla/websocket"

	"saaf.app/server/api"
	"saaf.app/server/internal/apperror"
	"saaf.app/server/internal/auth"
)

// CloseUnauthenticated is the close code for a token that is invalid, expired or revoked.
const CloseUnauthenticated = 4401

const (
	authenticationTimeout = 10 * time.Second
	writeTimeout          = 10 * time.Second
	pingInterval          = 30 * time.Second
	pongTimeout           = 2*pingInterval + writeTimeout
	maxMessageBytes       = 2048
	bufferBytes           = 512
)

// Handler serves the WebSocket protocol that the contract describes under LiveAuthentication.
type Handler struct {
	Broker   *Broker
	Sessions *auth.Sessions
}

func (h *Handler) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	upgrader := websocket.Upgrader{
		ReadBufferSize:  bufferBytes,
		WriteBufferSize: bufferBytes,
		// The credential is a token in a message, never a cookie, so another origin gains nothing.
		CheckOrigin: func(*http.Request) bool { return true },
	}
	connection, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return // Upgrade has written the error response.
	}
	defer connection.Close()
	connection.SetReadLimit(maxMessageBytes)

	closeMessage := websocket.FormatCloseMessage(h.serveConnection(request.Context(), connection), "")
	_ = connection.WriteControl(websocket.CloseMessage, closeMessage, time.Now().Add(writeTimeout))
}

// serveConnection returns the close code.
func (h *Handler) serveConnection(ctx context.Context, connection *websocket.Conn) int {
	var authentication api.LiveAuthentication
	_ = connection.SetReadDeadline(time.Now().Add(authenticationTimeout))
	if err := connection.ReadJSON(&authentication); err != nil || authentication.Type != "authenticate" {
		return websocket.ClosePolicyViolation
	}
	authenticationContext, cancel := context.WithTimeout(ctx, authenticationTimeout)
	session, err := h.Sessions.Authenticate(authenticationContext, authentication.Token)
	cancel()
	if apperror.HasCode(err, api.ErrorCodeUnauthenticated) {
		return CloseUnauthenticated
	}
	if err != nil {
		return websocket.CloseTryAgainLater
	}

	ctx, disconnect := context.WithTimeout(ctx, session.ExpiresAt.Sub(h.Sessions.Clock.Now()))
	defer disconnect()
	connected := newClient(session.Caller, disconnect)
	connected.sendEvent(&api.LiveEvent{Type: api.LiveEventTypeReady})
	h.Broker.clients.add(connected)
	defer h.Broker.clients.remove(connected)

	go func() {
		defer disconnect()
		readUntilClosed(connection)
	}()
	writeUntilDone(ctx, connection, connected.events)
	return websocket.CloseServiceRestart
}

// readUntilClosed processes control frames and discards messages.
func readUntilClosed(connection *websocket.Conn) {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	connection.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = connection.NextReader()
	}
}

func writeUntilDone(ctx context.Context, connection *websocket.Conn, events <-chan *api.LiveEvent) {
	pings := time.NewTicker(pingInterval)
	defer pings.Stop()
	for err := error(nil); err == nil; {
		select {
		case <-ctx.Done():
			return
		case event := <-events:
			_ = connection.SetWriteDeadline(time.Now().Add(writeTimeout))
			err = connection.WriteJSON(event)
		case <-pings.C:
			err = connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
		}
	}
}
