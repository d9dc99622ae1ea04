package orders

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"katouri/server/internal/database"
)

// CountActiveOrders counts the active orders that a customer has placed and a partner has received.
func CountActiveOrders(
	ctx context.Context, db database.Querier, customerID, partnerID uuid.UUID, now time.Time,
) (placedCount, receivedCount int, err error) {
	countActive := `SELECT count(*) FROM orders WHERE ` + buildActiveCondition("$3")
	err = db.QueryRow(ctx, `SELECT (`+countActive+` AND customer_id = $1), (`+countActive+` AND partner_id = $2)`,
		customerID, partnerID, now).Scan(&placedCount, &receivedCount)
	if err != nil {
		return 0, 0, fmt.Errorf("count active orders of customer %s and partner %s: %w", customerID, partnerID, err)
	}
	return placedCount, receivedCount, nil
}
