package realtime

import (
	"context"
	"log/slog"
	"net/http"
	"sync"
	"time"

	"github.com/gorilla/websocket"

	"crewsquare/internal/access"
	"crewsquare/internal/apperror"
)

const (
	authenticationTimeout = 10 * time.Second
	maxFrameBytes         = 64 << 10
	closeSessionEnded     = 4401
)

var upgrader = websocket.Upgrader{
	// The first frame carries the token and no cookie is used, so another origin gains nothing.
	CheckOrigin:     func(*http.Request) bool { return true },
	ReadBufferSize:  1024,
	WriteBufferPool: &sync.Pool{},
}

// ServeHTTP upgrades the request and serves the WebSocket until it closes.
func (h *Hub) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	socket, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return // Upgrade has answered the request.
	}
	defer socket.Close()
	socket.SetReadLimit(maxFrameBytes)

	err = h.serveSocket(request.Context(), socket)
	if apperror.HasCode(err, "unauthenticated") {
		closeFrame := websocket.FormatCloseMessage(closeSessionEnded, "unauthenticated")
		err = socket.WriteControl(websocket.CloseMessage, closeFrame, time.Now().Add(writeTimeout))
	}
	if err != nil {
		slog.Debug("close WebSocket", "error", err)
	}
}

func (h *Hub) serveSocket(ctx context.Context, socket *websocket.Conn) error {
	frame, err := readFrame(socket, authenticationTimeout)
	if err != nil {
		return err
	}
	caller, err := h.authenticateEmployee(ctx, frame.Token)
	if err != nil {
		return err
	}

	c := newConnection(h, socket, caller, frame.Token)
	if frame.AfterSequence != nil {
		c.lastSequence = *frame.AfterSequence
	} else if c.lastSequence, err = h.notifications.GetLatestSequence(ctx, caller); err != nil {
		return err
	}
	readyFrame := h.addConnection(c)
	defer h.removeConnection(c)
	if err := c.writeFrame(readyFrame); err != nil {
		return err
	}
	return c.run(ctx)
}

func (h *Hub) authenticateEmployee(ctx context.Context, token string) (access.Caller, error) {
	account, err := h.auth.Authenticate(ctx, token)
	if err != nil {
		return access.Caller{}, err
	}
	if account.Caller == nil {
		return access.Caller{}, apperror.Unauthenticated("the account has no active employee")
	}
	return *account.Caller, nil
}
