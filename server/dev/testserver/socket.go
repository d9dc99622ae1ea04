package testserver

import (
	"encoding/json"
	"errors"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"katouri/server/internal/api"
	"katouri/server/internal/realtime"
)

// socketTimeout only bounds a failing test.
const socketTimeout = time.Minute

// Socket is a client's WebSocket.
type Socket struct {
	*websocket.Conn
	t testing.TB
}

// ReceivedEvent is one frame from the server.
type ReceivedEvent struct {
	Type string
	Data json.RawMessage
}

// DialSocket returns a socket that has sent no frame. The first one starts the server's event
// delivery, so it can also receive the events of the test's earlier steps.
func (s *Server) DialSocket() *Socket {
	s.t.Helper()
	if s.socketURL == "" {
		s.StopRealtime = s.StartRealtime()
		s.t.Cleanup(s.StopRealtime)
		httpServer := httptest.NewServer(s.Router)
		s.t.Cleanup(httpServer.Close)
		s.socketURL = strings.Replace(httpServer.URL, "http", "ws", 1) + api.SocketPath
	}
	require.Eventually(s.t, s.Hub.IsListening, socketTimeout, time.Millisecond)
	connection, response, err := websocket.DefaultDialer.Dial(s.socketURL, nil)
	require.NoError(s.t, err)
	response.Body.Close()
	s.t.Cleanup(func() { connection.Close() })
	require.NoError(s.t, connection.SetReadDeadline(time.Now().Add(socketTimeout)))
	return &Socket{Conn: connection, t: s.t}
}

// OpenSocket returns an authenticated socket of client on this server.
func (s *Server) OpenSocket(client *Client) *Socket {
	s.t.Helper()
	socket := s.DialSocket()
	socket.SendEvent("authenticate", api.SocketCredentials{Token: client.Token})
	require.Equal(s.t, "ready", socket.ReadEvent().Type)
	return socket
}

// SendEvent writes one frame.
func (s *Socket) SendEvent(eventType string, data any) {
	s.t.Helper()
	require.NoError(s.t, s.WriteJSON(realtime.Event{Type: eventType, Data: data}))
}

// ReadEvent returns the next frame, and checks it against the contract.
func (s *Socket) ReadEvent() (event ReceivedEvent) {
	s.t.Helper()
	require.NoError(s.t, s.ReadJSON(&event))
	contract, err := api.LoadContract()
	require.NoError(s.t, err)
	schema := contract.Components.Schemas["ServerEvents"].Value.Properties[event.Type]
	require.NotNil(s.t, schema, "ServerEvents in openapi.yaml has no key %q", event.Type)
	var data any
	require.NoError(s.t, json.Unmarshal(event.Data, &data))
	require.NoError(s.t, schema.Value.VisitJSON(data))
	return event
}

// WaitForEvent skips to the next event of this type, and returns its data.
func WaitForEvent[Data any](socket *Socket, eventType string) (data Data) {
	socket.t.Helper()
	event := socket.ReadEvent()
	for event.Type != eventType {
		event = socket.ReadEvent()
	}
	require.NoError(socket.t, json.Unmarshal(event.Data, &data))
	return data
}

// WaitForClose skips the remaining events, and returns the close code.
func (s *Socket) WaitForClose() int {
	s.t.Helper()
	var err error
	for err == nil {
		_, _, err = s.ReadMessage()
	}
	closeErr, isClosed := errors.AsType[*websocket.CloseError](err)
	require.True(s.t, isClosed, "read failed without a close code: %v", err)
	return closeErr.Code
}
