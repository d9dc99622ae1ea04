package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"maps"
	"slices"
	"sync"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
)

// Hub holds the sockets of one server process and hands them the published events.
type Hub struct {
	pool        *pgxpool.Pool
	openSockets sync.WaitGroup

	mutex         sync.Mutex
	isListening   bool
	socketsByUser map[uuid.UUID][]*socket
}

// NewHub returns a hub that refuses sockets until Run listens.
func NewHub(pool *pgxpool.Pool) *Hub {
	return &Hub{pool: pool, socketsByUser: map[uuid.UUID][]*socket{}}
}

// Run delivers events until ctx ends, then closes the sockets and waits for them.
func (h *Hub) Run(ctx context.Context) {
	runWithReconnect(ctx, h.pool, "realtime-listener", h.listenForEnvelopes)
	h.openSockets.Wait()
}

// IsListening reports whether the hub receives events, and therefore accepts sockets.
func (h *Hub) IsListening() bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return h.isListening
}

// CountSockets returns the number of authenticated sockets.
func (h *Hub) CountSockets() (socketCount int) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, sockets := range h.socketsByUser {
		socketCount += len(sockets)
	}
	return socketCount
}

func (h *Hub) listenForEnvelopes(ctx context.Context, connection *pgx.Conn) error {
	if _, err := connection.Exec(ctx, "LISTEN "+notificationChannel); err != nil {
		return fmt.Errorf("listen on channel %s: %w", notificationChannel, err)
	}
	h.setListening(true)
	defer func() {
		h.setListening(false)
		h.dispatchEnvelope(disconnectAll)
	}()
	for {
		notification, err := connection.WaitForNotification(ctx)
		if err != nil {
			return fmt.Errorf("wait for notification: %w", err)
		}
		var received envelope
		if err := json.Unmarshal([]byte(notification.Payload), &received); err != nil {
			return fmt.Errorf("decode notification: %w", err)
		}
		h.dispatchEnvelope(received)
	}
}

func (h *Hub) setListening(isListening bool) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isListening = isListening
}

func (h *Hub) dispatchEnvelope(envelope envelope) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	userIDs := envelope.UserIDs
	if len(userIDs) == 0 {
		userIDs = slices.Collect(maps.Keys(h.socketsByUser))
	}
	for _, userID := range userIDs {
		for _, socket := range h.socketsByUser[userID] {
			switch {
			case envelope.Frame != nil:
				socket.enqueueFrame(envelope.Frame)
			case envelope.SessionID == nil || *envelope.SessionID == socket.identity.SessionID:
				socket.requestClose()
			}
		}
	}
}

// registerSocket closes a user's oldest socket past the limit, which is usually a dead one.
func (h *Hub) registerSocket(socket *socket) (isRegistered bool) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if !h.isListening {
		return false
	}
	sockets := h.socketsByUser[socket.identity.UserID]
	if len(sockets) == maxSocketsPerUser {
		sockets[0].requestClose()
		sockets = sockets[1:]
	}
	h.socketsByUser[socket.identity.UserID] = append(sockets, socket)
	h.openSockets.Add(1)
	return true
}

func (h *Hub) unregisterSocket(closed *socket) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	userID := closed.identity.UserID
	h.socketsByUser[userID] = slices.DeleteFunc(h.socketsByUser[userID], func(socket *socket) bool { return socket == closed })
	if len(h.socketsByUser[userID]) == 0 {
		delete(h.socketsByUser, userID)
	}
	h.openSockets.Done()
}
