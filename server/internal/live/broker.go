// Package live sends change events to WebSocket clients on every server. Events travel between
// servers through PostgreSQL's LISTEN and NOTIFY.
package live

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"slices"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/database"
)

const (
	channelName      = "live_events"
	maxPendingEvents = 10_000
	// maxUsersPerMessage keeps a payload under NOTIFY's limit of 8,000 bytes.
	maxUsersPerMessage = 150
	batchInterval      = 20 * time.Millisecond
	retryDelay         = 500 * time.Millisecond
)

// Event announces that a row changed. It carries no data of the row: clients fetch it.
type Event struct {
	Type api.LiveEventType `json:"type"`
	ID   uuid.UUID         `json:"id"`
	// ZoneID limits the event to the supervisors of a zone. Zero means all supervisors.
	// Administrators get every event, except that a notification goes to UserIDs alone.
	ZoneID uuid.UUID `json:"zoneId"`
	// UserIDs lists further recipients, such as the author and the worker of a report.
	UserIDs []uuid.UUID `json:"userIds,omitempty"`
}

// message is the payload of one NOTIFY.
type message struct {
	Event            Event     `json:"event,omitzero"`
	DisconnectUserID uuid.UUID `json:"disconnectUserId,omitzero"`
	DisconnectAll    bool      `json:"disconnectAll,omitempty"`
}

// Broker publishes events to all servers, and delivers them to the clients of this server.
// Whenever events may have been lost it disconnects clients, which then reconnect and refetch.
type Broker struct {
	db            *database.DB
	clients       clientRegistry
	pending       chan message
	hasOverflowed atomic.Bool
}

// NewBroker returns a broker that holds published events until Start is called.
func NewBroker(db *database.DB) *Broker {
	return &Broker{db: db, pending: make(chan message, maxPendingEvents)}
}

// Publish sends the event once the transaction of ctx has committed. Events are sent in batches
// outside that transaction, because NOTIFY makes committing transactions wait for each other.
func (b *Broker) Publish(ctx context.Context, event Event) {
	for len(event.UserIDs) > maxUsersPerMessage {
		part := event
		part.UserIDs, event.UserIDs = event.UserIDs[:maxUsersPerMessage], event.UserIDs[maxUsersPerMessage:]
		b.enqueueAfterCommit(ctx, message{Event: part})
	}
	b.enqueueAfterCommit(ctx, message{Event: event})
}

// DisconnectUser makes the user's clients authenticate again once the transaction of ctx has
// committed. Call it when the user's role, zones or status change.
func (b *Broker) DisconnectUser(ctx context.Context, userID uuid.UUID) {
	b.enqueueAfterCommit(ctx, message{DisconnectUserID: userID})
}

// Send is the production push gateway: it tells the user's clients to read their feed.
func (b *Broker) Send(ctx context.Context, userID uuid.UUID, notification api.Notification) error {
	event := Event{Type: api.LiveEventTypeNotification, ID: notification.ID, UserIDs: []uuid.UUID{userID}}
	return b.notifyServers(ctx, []message{{Event: event}})
}

// Start begins to send and receive events. The returned function stops it and closes every client.
func (b *Broker) Start(ctx context.Context) (stop func(), err error) {
	connection, err := b.openListener(ctx)
	if err != nil {
		return nil, err
	}
	ctx, cancel := context.WithCancel(context.WithoutCancel(ctx))
	var workers sync.WaitGroup
	workers.Go(func() { b.sendPending(ctx) })
	workers.Go(func() { b.receiveMessages(ctx, connection) })
	return func() {
		cancel()
		workers.Wait()
		b.clients.disconnectAll()
	}, nil
}

// CountClients returns the number of authenticated connections to this server.
func (b *Broker) CountClients() int {
	return b.clients.countClients()
}

func (b *Broker) enqueueAfterCommit(ctx context.Context, pending message) {
	database.AfterCommit(ctx, func(context.Context) {
		select {
		case b.pending <- pending:
		default:
			b.hasOverflowed.Store(true)
		}
	})
}

func (b *Broker) sendPending(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case first := <-b.pending:
			batch := slices.Grow([]message{first}, len(b.pending))
			for range len(b.pending) {
				batch = append(batch, <-b.pending)
			}
			if b.hasOverflowed.Swap(false) {
				batch = append(batch, message{DisconnectAll: true})
			}
			retryUntilSuccess(ctx, "publish live events", func() error { return b.notifyServers(ctx, batch) })
			sleepUnlessCancelled(ctx, batchInterval)
		}
	}
}

func (b *Broker) notifyServers(ctx context.Context, messages []message) error {
	payloads, err := json.Marshal(messages)
	if err != nil {
		return fmt.Errorf("encode live events: %w", err)
	}
	_, err = b.db.Exec(ctx,
		`SELECT pg_notify($1, payload::text) FROM json_array_elements($2::json) payload`, channelName, payloads)
	return err
}

func (b *Broker) openListener(ctx context.Context) (*pgx.Conn, error) {
	connection, err := pgx.ConnectConfig(ctx, b.db.Pool().Config().ConnConfig)
	if err != nil {
		return nil, fmt.Errorf("connect the live event listener: %w", err)
	}
	if _, err := connection.Exec(ctx, "LISTEN "+channelName); err != nil {
		_ = connection.Close(ctx)
		return nil, fmt.Errorf("listen for live events: %w", err)
	}
	return connection, nil
}

func (b *Broker) receiveMessages(ctx context.Context, connection *pgx.Conn) {
	for connection != nil {
		b.receiveUntilError(ctx, connection)
		retryUntilSuccess(ctx, "reconnect the live event listener", func() (err error) {
			connection, err = b.openListener(ctx)
			return err
		})
		b.clients.disconnectAll()
	}
}

func (b *Broker) receiveUntilError(ctx context.Context, connection *pgx.Conn) {
	defer connection.Close(context.WithoutCancel(ctx))
	for {
		notification, err := connection.WaitForNotification(ctx)
		if err != nil {
			return
		}
		var received message
		switch err := json.Unmarshal([]byte(notification.Payload), &received); {
		case err != nil:
			slog.ErrorContext(ctx, "decode live event", "error", err)
		case received.DisconnectAll:
			b.clients.disconnectAll()
		case received.DisconnectUserID != uuid.Nil:
			b.clients.disconnectUser(received.DisconnectUserID)
		default:
			b.clients.deliverEvent(received.Event)
		}
	}
}

// retryUntilSuccess also returns when ctx is cancelled.
func retryUntilSuccess(ctx context.Context, description string, attempt func() error) {
	for err := attempt(); err != nil && ctx.Err() == nil; err = attempt() {
		slog.WarnContext(ctx, "retrying", "operation", description, "error", err)
		sleepUnlessCancelled(ctx, retryDelay)
	}
}

func sleepUnlessCancelled(ctx context.Context, duration time.Duration) {
	select {
	case <-ctx.Done():
	case <-time.After(duration):
	}
}
