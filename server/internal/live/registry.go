package live

import (
	"context"
	"sync"

	"github.com/google/uuid"

	"saaf.app/server/api"
	"saaf.app/server/internal/auth"
)

const (
	userBufferSize       = 32
	supervisorBufferSize = 4096
)

// client is one authenticated connection.
type client struct {
	caller     auth.Caller
	events     chan *api.LiveEvent
	disconnect context.CancelFunc
}

func newClient(caller auth.Caller, disconnect context.CancelFunc) *client {
	bufferSize := userBufferSize
	if isSupervisory(caller) {
		bufferSize = supervisorBufferSize
	}
	return &client{caller: caller, events: make(chan *api.LiveEvent, bufferSize), disconnect: disconnect}
}

// sendEvent disconnects a client that reads too slowly, so that it delays no other client.
func (c *client) sendEvent(event *api.LiveEvent) {
	select {
	case c.events <- event:
	default:
		c.disconnect()
	}
}

func isSupervisory(caller auth.Caller) bool {
	return caller.IsAdmin() || caller.Role == api.RoleSupervisor
}

type clientSet map[*client]struct{}

// clientRegistry finds the recipients of an event among the clients of this server.
type clientRegistry struct {
	mutex       sync.RWMutex
	byUser      map[uuid.UUID]clientSet
	supervisors clientSet
}

func (r *clientRegistry) add(added *client) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.byUser == nil {
		r.byUser, r.supervisors = map[uuid.UUID]clientSet{}, clientSet{}
	}
	if r.byUser[added.caller.ID] == nil {
		r.byUser[added.caller.ID] = clientSet{}
	}
	r.byUser[added.caller.ID][added] = struct{}{}
	if isSupervisory(added.caller) {
		r.supervisors[added] = struct{}{}
	}
}

func (r *clientRegistry) remove(removed *client) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	delete(r.supervisors, removed)
	delete(r.byUser[removed.caller.ID], removed)
	if len(r.byUser[removed.caller.ID]) == 0 {
		delete(r.byUser, removed.caller.ID)
	}
}

func (r *clientRegistry) deliverEvent(event Event) {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	recipients := clientSet{}
	for _, userID := range event.UserIDs {
		for recipient := range r.byUser[userID] {
			recipients[recipient] = struct{}{}
		}
	}
	if event.Type != api.LiveEventTypeNotification {
		for supervisor := range r.supervisors {
			if event.ZoneID == uuid.Nil || supervisor.caller.CanSuperviseZone(event.ZoneID) {
				recipients[supervisor] = struct{}{}
			}
		}
	}
	publicEvent := &api.LiveEvent{Type: event.Type, ID: &event.ID}
	if event.ZoneID != uuid.Nil {
		publicEvent.ZoneID = &event.ZoneID
	}
	for recipient := range recipients {
		recipient.sendEvent(publicEvent)
	}
}

func (r *clientRegistry) disconnectUser(userID uuid.UUID) {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	for connected := range r.byUser[userID] {
		connected.disconnect()
	}
}

func (r *clientRegistry) disconnectAll() {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	for _, clients := range r.byUser {
		for connected := range clients {
			connected.disconnect()
		}
	}
}

func (r *clientRegistry) countClients() int {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	clientCount := 0
	for _, clients := range r.byUser {
		clientCount += len(clients)
	}
	return clientCount
}
