package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"katouri/server/internal/apperror"
)

// closeUnauthorized is the close code for a first frame that names no valid session.
const closeUnauthorized = 4401

const (
	maxSocketsPerUser   = 10
	maxClientFrameBytes = 16 << 10
)

// Identity is the session that a socket belongs to.
type Identity struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
}

// SocketHandler is the application behind the sockets.
type SocketHandler interface {
	AuthenticateSocket(ctx context.Context, token string) (Identity, error)
	// HandleClientEvent returns the reply to the sending socket, or nil. An error closes the socket.
	HandleClientEvent(ctx context.Context, userID uuid.UUID, event ClientEvent) (*Event, error)
}

var upgrader = websocket.Upgrader{
	ReadBufferSize:  1024,
	WriteBufferPool: &sync.Pool{},
	// A socket carries no cookie, so a page of another origin gains nothing by opening one.
	CheckOrigin: func(*http.Request) bool { return true },
}

// ServeSocket upgrades the request and returns, which frees the HTTP server's buffers and stack.
func (h *Hub) ServeSocket(writer http.ResponseWriter, request *http.Request, handler SocketHandler) {
	connection, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return // Upgrade has answered with an HTTP error.
	}
	go h.serveConnection(context.Background(), connection, handler)
}

func (h *Hub) serveConnection(ctx context.Context, connection *websocket.Conn, handler SocketHandler) {
	defer func() {
		if recovered := recover(); recovered != nil {
			closeConnection(connection, getCloseCode(ctx, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack())))
		}
	}()
	connection.SetReadLimit(maxClientFrameBytes)
	token, err := readToken(connection)
	if err != nil {
		closeConnection(connection, websocket.ClosePolicyViolation)
		return
	}
	err = h.serveSession(ctx, connection, token, handler)
	closeConnection(connection, getCloseCode(ctx, err))
}

func (h *Hub) serveSession(ctx context.Context, connection *websocket.Conn, token string, handler SocketHandler) error {
	identity, err := authenticateToken(ctx, handler, token)
	if err != nil {
		return err
	}
	socket := newSocket(connection, identity)
	if err := socket.enqueueEvent(Event{Type: "ready", Data: struct{}{}}); err != nil {
		return err
	}
	if !h.registerSocket(socket) {
		return nil
	}
	defer h.unregisterSocket(socket)
	// A revocation just before the registration found no socket to close.
	if _, err := authenticateToken(ctx, handler, token); err != nil {
		return err
	}
	go socket.runWriteLoop()
	defer socket.stopWriteLoop()
	return socket.runReadLoop(ctx, handler)
}

// readToken returns an empty token if the first frame is not an authenticate event.
func readToken(connection *websocket.Conn) (string, error) {
	_ = connection.SetReadDeadline(time.Now().Add(operationTimeout)) // A failure surfaces in the read.
	var event ClientEvent
	if err := connection.ReadJSON(&event); err != nil || event.Type != "authenticate" {
		return "", err
	}
	var credentials struct{ Token string }
	err := json.Unmarshal(event.Data, &credentials)
	return credentials.Token, err
}

func authenticateToken(ctx context.Context, handler SocketHandler, token string) (Identity, error) {
	ctx, cancel := context.WithTimeout(ctx, operationTimeout)
	defer cancel()
	return handler.AuthenticateSocket(ctx, token)
}

// getCloseCode maps the error that ended a session to a close code, and logs a fault.
func getCloseCode(ctx context.Context, err error) int {
	switch {
	case err == nil:
		return websocket.CloseTryAgainLater
	case apperror.HasCode(err, apperror.Unauthorized):
		return closeUnauthorized
	case apperror.HasCode(err, apperror.InvalidInput):
		return websocket.ClosePolicyViolation
	default:
		slog.ErrorContext(ctx, "socket failed", "error", err)
		return websocket.CloseInternalServerErr
	}
}
