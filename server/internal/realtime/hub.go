// Package realtime delivers notices and change events over WebSockets.
package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"crewsquare/internal/access"
	"crewsquare/internal/auth"
	"crewsquare/internal/live"
	"crewsquare/internal/notification"
)

const (
	reconnectDelay = time.Second
	// An idle LISTEN connection is pinged at this interval, to detect a silent network failure.
	listenerPingInterval = 30 * time.Second
)

// Hub routes the events of every instance to this instance's connections.
type Hub struct {
	auth          *auth.Service
	notifications *notification.Service

	mutex                sync.Mutex
	connectionsByCompany map[uuid.UUID]map[*connection]struct{}
	history              eventHistory
}

// NewHub returns a Hub. It routes events while Listen runs.
func NewHub(auth *auth.Service, notifications *notification.Service) *Hub {
	return &Hub{auth: auth, notifications: notifications, connectionsByCompany: map[uuid.UUID]map[*connection]struct{}{}}
}

// Listen receives events from PostgreSQL, reconnecting as needed, and closes
// every WebSocket when ctx ends.
func (h *Hub) Listen(ctx context.Context, databaseURL string) {
	defer h.forEachConnection((*connection).close)
	for {
		err := h.receiveEvents(ctx, databaseURL)
		select {
		case <-ctx.Done():
			return
		case <-time.After(reconnectDelay):
			slog.Warn("listen for live events", "error", err)
		}
	}
}

func (h *Hub) receiveEvents(ctx context.Context, databaseURL string) error {
	listener, err := pgx.Connect(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer listener.Close(context.WithoutCancel(ctx))
	if _, err := listener.Exec(ctx, "LISTEN "+live.Channel); err != nil {
		return err
	}
	// Events sent while nobody listened are lost, so everything may have changed.
	h.restartHistory()
	h.forEachConnection(func(c *connection) { c.enqueueTopics(live.AllTopics) })

	for {
		if err := h.receiveEvent(ctx, listener); err != nil {
			return err
		}
	}
}

func (h *Hub) receiveEvent(ctx context.Context, listener *pgx.Conn) error {
	waitContext, cancelWait := context.WithTimeout(ctx, listenerPingInterval)
	defer cancelWait()
	message, err := listener.WaitForNotification(waitContext)
	if err != nil {
		pingContext, cancelPing := context.WithTimeout(ctx, listenerPingInterval)
		defer cancelPing()
		return listener.Ping(pingContext)
	}
	var event live.Event
	if err := json.Unmarshal([]byte(message.Payload), &event); err != nil {
		return fmt.Errorf("decode event: %w", err)
	}

	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.history.addEvent(event, time.Now())
	for c := range h.connectionsByCompany[event.CompanyID] {
		if isRecipient(c.caller, event) {
			c.enqueueTopics(event.Topics)
		}
	}
	return nil
}

func isRecipient(caller access.Caller, event live.Event) bool {
	if event.CompanyID != caller.CompanyID {
		return false
	}
	return event.Audience == live.Everyone ||
		event.Audience == live.Office && !caller.IsField() ||
		slices.Contains(event.EmployeeIDs, caller.EmployeeID)
}

func (h *Hub) restartHistory() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.history = eventHistory{startedAt: time.Now()}
}

// addConnection routes later events to c, and returns the ready frame, which covers the earlier ones.
func (h *Hub) addConnection(c *connection) outgoingFrame {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.connectionsByCompany[c.caller.CompanyID] == nil {
		h.connectionsByCompany[c.caller.CompanyID] = map[*connection]struct{}{}
	}
	h.connectionsByCompany[c.caller.CompanyID][c] = struct{}{}
	return outgoingFrame{Type: "ready", UnchangedMs: h.history.getUnchangedMs(c.caller, time.Now())}
}

func (h *Hub) removeConnection(c *connection) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	delete(h.connectionsByCompany[c.caller.CompanyID], c)
}

func (h *Hub) forEachConnection(visit func(*connection)) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, connections := range h.connectionsByCompany {
		for c := range connections {
			visit(c)
		}
	}
}
