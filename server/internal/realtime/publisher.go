package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"slices"
	"sync/atomic"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"katouri/server/internal/database"
)

const (
	// PostgreSQL refuses a payload of 8000 bytes. A frame and 20 user IDs stay below that.
	maxFrameBytes         = 7000
	maxEnvelopeRecipients = 20

	publishQueueCapacity = 32_768
	maxBatchSize         = 500
)

// Publisher sends events to every server's Hub. Its methods never block.
type Publisher struct {
	pool            *pgxpool.Pool
	queue           chan *envelope
	hasLostEnvelope atomic.Bool
}

// NewPublisher returns a publisher that queues events until Run sends them.
func NewPublisher(pool *pgxpool.Pool) *Publisher {
	return &Publisher{pool: pool, queue: make(chan *envelope, publishQueueCapacity)}
}

// PublishAfterCommit sends event to the sockets of the users once tx has committed.
func (p *Publisher) PublishAfterCommit(tx *database.Tx, event Event, userIDs ...uuid.UUID) {
	tx.AfterCommit(func() { p.Publish(event, userIDs...) })
}

// Publish sends event to the sockets of the users.
func (p *Publisher) Publish(event Event, userIDs ...uuid.UUID) {
	frame, err := json.Marshal(event)
	if err != nil || len(frame) > maxFrameBytes {
		slog.Error("event cannot be published", "type", event.Type, "byteCount", len(frame), "error", err)
		frame = nil // Closes the recipients' sockets, so that they fetch the current state.
	}
	for recipientIDs := range slices.Chunk(userIDs, maxEnvelopeRecipients) {
		p.enqueueEnvelope(&envelope{UserIDs: recipientIDs, Frame: frame})
	}
}

// DisconnectSession closes the sockets of one session. Call it once the revocation is committed.
func (p *Publisher) DisconnectSession(userID, sessionID uuid.UUID) {
	p.enqueueEnvelope(&envelope{UserIDs: []uuid.UUID{userID}, SessionID: &sessionID})
}

// DisconnectUser closes all sockets of a user. Call it once the revocation is committed. The
// clients whose sessions are still valid reconnect.
func (p *Publisher) DisconnectUser(userID uuid.UUID) {
	p.enqueueEnvelope(&envelope{UserIDs: []uuid.UUID{userID}})
}

func (p *Publisher) enqueueEnvelope(envelope *envelope) {
	select {
	case p.queue <- envelope:
	default:
		p.hasLostEnvelope.Store(true)
	}
}

// Run sends the queued events until ctx ends. NOTIFY takes a database-wide lock at commit, so one
// batch here replaces a lock in each business transaction.
func (p *Publisher) Run(ctx context.Context) {
	runWithReconnect(ctx, p.pool, "realtime-publisher", p.sendBatches)
}

func (p *Publisher) sendBatches(ctx context.Context, connection *pgx.Conn) error {
	for {
		batch := p.waitForBatch(ctx)
		if len(batch) == 0 {
			return ctx.Err()
		}
		if err := sendBatch(ctx, connection, batch); err != nil {
			p.hasLostEnvelope.Store(true)
			return fmt.Errorf("publish %d envelopes: %w", len(batch), err)
		}
	}
}

// waitForBatch returns an empty batch only when ctx has ended and the queue is drained.
func (p *Publisher) waitForBatch(ctx context.Context) (batch []*envelope) {
	if p.hasLostEnvelope.Swap(false) {
		return []*envelope{&disconnectAll}
	}
	select {
	case first := <-p.queue:
		batch = append(batch, first)
	case <-ctx.Done():
	}
	for len(p.queue) > 0 && len(batch) < maxBatchSize {
		batch = append(batch, <-p.queue)
	}
	return batch
}

// sendBatch outlives ctx, so that the events of the last requests are sent during a shutdown.
func sendBatch(ctx context.Context, connection *pgx.Conn, batch []*envelope) error {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), operationTimeout)
	defer cancel()
	payloads, err := json.Marshal(batch)
	if err != nil {
		return err
	}
	_, err = connection.Exec(ctx, `SELECT pg_notify($1, payload::text) FROM json_array_elements($2) AS payload`,
		notificationChannel, payloads)
	return err
}
