package orders

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"katouri/server/internal/database"
)

// UnsettledCondition selects the completed orders whose earnings the payouts do not account for yet.
// It is the predicate of the index orders_unsettled.
const UnsettledCondition = `orders.completed_at IS NOT NULL AND NOT orders.is_settled`

// LockUnsettledOrders keeps refunds and other payout runs from a partner's unsettled orders, and
// returns their IDs.
func LockUnsettledOrders(ctx context.Context, tx *database.Tx, partnerID uuid.UUID) ([]uuid.UUID, error) {
	orderIDs, err := database.QueryValues[uuid.UUID](ctx, tx,
		`SELECT id FROM orders WHERE partner_id = $1 AND `+UnsettledCondition+` ORDER BY id FOR NO KEY UPDATE`, partnerID)
	if err != nil {
		return nil, fmt.Errorf("lock unsettled orders: %w", err)
	}
	return orderIDs, nil
}

// MarkOrdersSettled records that a payout accounts for these locked orders.
func MarkOrdersSettled(ctx context.Context, tx *database.Tx, orderIDs []uuid.UUID) error {
	if _, err := tx.Exec(ctx, `UPDATE orders SET is_settled = true WHERE id = ANY($1)`, orderIDs); err != nil {
		return fmt.Errorf("mark %d orders as settled: %w", len(orderIDs), err)
	}
	return nil
}

// markOrderUnsettled accompanies every refund of a completed order, so that the next payout deducts it.
func markOrderUnsettled(ctx context.Context, tx *database.Tx, orderID uuid.UUID) error {
	if _, err := tx.Exec(ctx, `UPDATE orders SET is_settled = false WHERE id = $1 AND is_settled`, orderID); err != nil {
		return fmt.Errorf("mark order %s as unsettled: %w", orderID, err)
	}
	return nil
}
