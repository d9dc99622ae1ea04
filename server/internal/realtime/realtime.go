// Package realtime delivers events to the sockets of users on every server process, through
// PostgreSQL's LISTEN and NOTIFY.
//
// Events are not stored. Whenever one may have been lost, the affected sockets are closed: a client
// that reconnects is authenticated again and fetches the current state.
package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
)

const (
	notificationChannel = "realtime"
	reconnectDelay      = 500 * time.Millisecond
	operationTimeout    = 10 * time.Second
)

// Event is one frame from the server. Type is a key of ServerEvents in openapi.yaml, and Data
// encodes to that key's schema.
type Event struct {
	Type string `json:"type"`
	Data any    `json:"data"`
}

// ClientEvent is one frame from a client. Type is a key of ClientEvents in openapi.yaml.
type ClientEvent struct {
	Type string          `json:"type"`
	Data json.RawMessage `json:"data"`
}

// envelope is the payload of one notification.
type envelope struct {
	// UserIDs selects the sockets. Empty selects all of them.
	UserIDs []uuid.UUID `json:"userIds,omitempty"`
	// SessionID limits a closing to the sockets of one session.
	SessionID *uuid.UUID `json:"sessionId,omitempty"`
	// Frame is sent to the selected sockets. Without a frame they are closed.
	Frame json.RawMessage `json:"frame,omitempty"`
}

var disconnectAll = envelope{}

// runWithReconnect runs operation on a connection outside the pool, and again on a new connection
// after each failure, until ctx ends.
func runWithReconnect(ctx context.Context, pool *pgxpool.Pool, name string, operation func(context.Context, *pgx.Conn) error) {
	config := pool.Config().ConnConfig
	config.RuntimeParams["application_name"] = name
	for {
		if err := runOnConnection(ctx, config, operation); ctx.Err() == nil {
			slog.ErrorContext(ctx, "realtime connection failed", "connection", name, "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-time.After(reconnectDelay):
		}
	}
}

func runOnConnection(ctx context.Context, config *pgx.ConnConfig, operation func(context.Context, *pgx.Conn) error) error {
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	defer connection.Close(ctx)
	return operation(ctx, connection)
}
