package orders

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"katouri/server/internal/database"
	"katouri/server/internal/payments"
)

// Record is everything that an administrator sees of an order.
type Record struct {
	Order
	RecordDetails
}

// RecordDetails is what a Record adds to its order.
type RecordDetails struct {
	ReceiptSequenceNumber *int64
	History               []HistoryEntry
	Attempts              []AttemptRecord
	Refunds               []RefundRecord
}

// HistoryEntry is one status that an order has had.
type HistoryEntry struct {
	Status    Status
	Reason    *Reason
	Actor     Actor
	CreatedAt time.Time
}

// AttemptRecord is one try at charging an order.
type AttemptRecord struct {
	ID               uuid.UUID
	AmountCents      int
	Status           payments.ChargeStatus
	GatewayReference *string
	CreatedAt        time.Time
}

// RefundRecord is one refund. ConfirmedAt is nil until the gateway confirms it.
type RefundRecord struct {
	ID          uuid.UUID
	AmountCents int
	SendCount   int
	NextSendAt  time.Time
	ConfirmedAt *time.Time
	CreatedAt   time.Time
}

// FormatReceiptNumber returns "" for an order that was never paid.
func (r Record) FormatReceiptNumber() string {
	if r.ReceiptSequenceNumber == nil || r.PaidAt == nil {
		return ""
	}
	return Receipt{Order: r.Order, SequenceNumber: *r.ReceiptSequenceNumber}.FormatNumber()
}

// GetOrderRecord returns an order with its history, payment attempts and refunds, oldest first.
// It omits the pickup code, which only the customer may know.
func (s *Service) GetOrderRecord(ctx context.Context, orderID uuid.UUID) (Record, error) {
	order, err := readOrder(ctx, s.Pool, orderID)
	if err != nil {
		return Record{}, err
	}
	details, err := database.QueryOne[RecordDetails](ctx, s.Pool, `
		SELECT (SELECT sequence_number FROM receipts WHERE order_id = $1) AS receipt_sequence_number,
			ARRAY(SELECT ROW(status, reason, actor, created_at) FROM order_history WHERE order_id = $1 ORDER BY id) AS history,
			ARRAY(
				SELECT ROW(id, amount_cents, status, gateway_reference, created_at) FROM payment_attempts
				-- Each side of the OR is the condition of a partial index.
				WHERE order_id = $1 AND (status IN ('pending', 'succeeded') OR status = 'failed') ORDER BY id) AS attempts,
			ARRAY(
				SELECT ROW(id, amount_cents, send_count, next_send_at, confirmed_at, created_at)
				FROM refunds WHERE order_id = $1 ORDER BY id) AS refunds`, orderID)
	if err != nil {
		return Record{}, fmt.Errorf("read record of order %s: %w", orderID, err)
	}
	order.PickupCode = nil
	return Record{order, details}, nil
}
