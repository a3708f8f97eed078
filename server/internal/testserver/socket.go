package testserver

import (
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"crewsquare/internal/live"
	"crewsquare/internal/openapi"
)

const socketTimeout = 20 * time.Second

// Socket is a WebSocket to the server.
type Socket struct {
	*websocket.Conn
	t testing.TB
}

// Frame is a frame from the server.
type Frame struct {
	Type         string
	Notification openapi.Notification
	Topics       []live.Topic
	UnchangedMs  map[live.Topic]int64
}

// Connect opens a WebSocket and waits until it is ready.
func (c *Client) Connect() Socket {
	socket := c.server.OpenSocket(JSON{"type": "authenticate", "token": c.Token})
	socket.WaitForFrame("ready")
	return socket
}

// OpenSocket opens a WebSocket and sends firstFrame.
func (s *Server) OpenSocket(firstFrame JSON) Socket {
	s.t.Helper()
	s.listenOnce.Do(s.startListening)
	connection, response, err := websocket.DefaultDialer.Dial(strings.Replace(s.URL, "http", "ws", 1)+"/live", nil)
	require.NoError(s.t, err)
	require.NoError(s.t, response.Body.Close())
	s.t.Cleanup(func() { _ = connection.Close() })
	require.NoError(s.t, connection.SetReadDeadline(time.Now().Add(socketTimeout)))
	require.NoError(s.t, connection.WriteJSON(firstFrame))
	return Socket{Conn: connection, t: s.t}
}

// startListening is deferred to the first socket, which saves other tests a connection.
func (s *Server) startListening() {
	if s.hub != nil { // An attached process runs its own.
		go s.hub.Listen(s.t.Context(), s.Config.DatabaseURL)
	}
	WaitUntil(s.t, "the hub listens", func() bool {
		var isListening bool
		s.DB.Raw(`SELECT EXISTS (SELECT 1 FROM pg_stat_activity
			WHERE datname = current_database() AND state = 'idle' AND query LIKE 'LISTEN %')`).Scan(&isListening)
		return isListening
	})
}

// ReadFrame returns the next frame.
func (s Socket) ReadFrame() (frame Frame) {
	s.t.Helper()
	require.NoError(s.t, s.ReadJSON(&frame))
	return frame
}

// WaitForFrame skips frames until one has the given type.
func (s Socket) WaitForFrame(frameType string) Frame {
	s.t.Helper()
	for {
		if frame := s.ReadFrame(); frame.Type == frameType {
			return frame
		}
	}
}

// WaitForTopic skips frames until one announces topic.
func (s Socket) WaitForTopic(topic live.Topic) Frame {
	s.t.Helper()
	for {
		if frame := s.WaitForFrame("change"); slices.Contains(frame.Topics, topic) {
			return frame
		}
	}
}

// WaitForClose skips frames until the server closes the socket, and returns the close code.
func (s Socket) WaitForClose() int {
	s.t.Helper()
	for {
		if _, _, err := s.ReadMessage(); err != nil {
			var closeError *websocket.CloseError
			require.ErrorAs(s.t, err, &closeError)
			return closeError.Code
		}
	}
}
