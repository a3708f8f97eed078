package realtime

import (
	"context"
	"errors"
	"maps"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"crewsquare/internal/access"
	"crewsquare/internal/live"
	"crewsquare/internal/openapi"
)

const (
	// The app pings every 25 s.
	readTimeout  = 70 * time.Second
	writeTimeout = 10 * time.Second
)

type incomingFrame struct {
	Type          string      `json:"type"`
	Token         string      `json:"token"`
	AfterSequence *int64      `json:"afterSequence"`
	IDs           []uuid.UUID `json:"ids"`
}

type outgoingFrame struct {
	Type         string                `json:"type"`
	Notification *openapi.Notification `json:"notification,omitempty"`
	Topics       []live.Topic          `json:"topics,omitempty"`
	UnchangedMs  map[live.Topic]int64  `json:"unchangedMs,omitempty"`
}

// connection is one authenticated WebSocket. Only the goroutine that calls run writes to it.
type connection struct {
	hub    *Hub
	socket *websocket.Conn
	caller access.Caller
	token  string

	lastSequence   int64
	unconfirmedIDs map[uuid.UUID]bool

	// Events merge into a set, so a client that stops reading neither blocks the hub nor grows a buffer.
	mutex         sync.Mutex
	pendingTopics map[live.Topic]bool
	topicSignal   chan struct{}
}

func newConnection(hub *Hub, socket *websocket.Conn, caller access.Caller, token string) *connection {
	return &connection{
		hub: hub, socket: socket, caller: caller, token: token,
		pendingTopics: map[live.Topic]bool{},
		topicSignal:   make(chan struct{}, 1),
	}
}

func (c *connection) enqueueTopics(topics []live.Topic) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	for _, topic := range topics {
		c.pendingTopics[topic] = true
	}
	select {
	case c.topicSignal <- struct{}{}:
	default:
	}
}

func (c *connection) takeTopics() map[live.Topic]bool {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	topics := c.pendingTopics
	c.pendingTopics = map[live.Topic]bool{}
	return topics
}

// close ends run by failing its read.
func (c *connection) close() { _ = c.socket.Close() }

// run serves the connection until an error. The app reconnects and catches up.
func (c *connection) run(ctx context.Context) error {
	ctx, cancel := context.WithCancelCause(ctx)
	defer cancel(nil)
	frames := make(chan incomingFrame)
	go func() { cancel(c.readFrames(ctx, frames)) }()

	err := c.deliverNotifications(ctx)
	for err == nil {
		select {
		case <-ctx.Done():
			err = context.Cause(ctx)
		case frame := <-frames:
			err = c.handleFrame(ctx, frame)
		case <-c.topicSignal:
			err = c.handleTopics(ctx, c.takeTopics())
		}
	}
	return err
}

func (c *connection) readFrames(ctx context.Context, frames chan<- incomingFrame) error {
	for {
		frame, err := readFrame(c.socket, readTimeout)
		if err != nil {
			return err
		}
		select {
		case frames <- frame:
		case <-ctx.Done():
			return ctx.Err()
		}
	}
}

func (c *connection) handleFrame(ctx context.Context, frame incomingFrame) error {
	switch frame.Type {
	case "ping":
		return c.writeFrame(outgoingFrame{Type: "pong"})
	case "confirm":
		return c.hub.notifications.Confirm(ctx, c.caller, frame.IDs)
	}
	return nil
}

func (c *connection) handleTopics(ctx context.Context, topics map[live.Topic]bool) error {
	if topics[live.Session] {
		caller, err := c.hub.authenticateEmployee(ctx, c.token)
		if err != nil {
			return err
		}
		if caller.EmployeeID != c.caller.EmployeeID || caller.Role != c.caller.Role {
			return errors.New("the account's employee or role has changed")
		}
		delete(topics, live.Session)
	}
	if topics[live.Notifications] {
		if err := c.deliverNotifications(ctx); err != nil {
			return err
		}
	}
	if len(topics) == 0 {
		return nil
	}
	return c.writeFrame(outgoingFrame{Type: "change", Topics: slices.Sorted(maps.Keys(topics))})
}

func (c *connection) deliverNotifications(ctx context.Context) error {
	notifications, err := c.hub.notifications.ListToDeliver(ctx, c.caller, c.lastSequence)
	if err != nil {
		return err
	}
	sentIDs := c.unconfirmedIDs
	c.unconfirmedIDs = make(map[uuid.UUID]bool, len(notifications))
	for _, notification := range notifications {
		c.unconfirmedIDs[notification.ID] = true
		c.lastSequence = max(c.lastSequence, notification.Sequence)
		if sentIDs[notification.ID] {
			continue
		}
		if err := c.writeFrame(outgoingFrame{Type: "notification", Notification: &notification}); err != nil {
			return err
		}
	}
	return nil
}

func (c *connection) writeFrame(frame outgoingFrame) error {
	if err := c.socket.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return c.socket.WriteJSON(frame)
}

func readFrame(socket *websocket.Conn, timeout time.Duration) (frame incomingFrame, err error) {
	if err := socket.SetReadDeadline(time.Now().Add(timeout)); err != nil {
		return frame, err
	}
	err = socket.ReadJSON(&frame)
	return frame, err
}
