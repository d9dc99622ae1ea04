package orders

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"katouri/server/internal/database"
)

// CustomerImpact adds up the baskets that a customer has collected.
type CustomerImpact struct {
	BasketCount int
	// SavedCents is the original value minus the totals, service fees included. A partial refund
	// compensates for a loss, so it is no saving.
	SavedCents int
}

// ShopImpact adds up the baskets that were collected from a shop.
type ShopImpact struct {
	BasketCount int
	// RecoveredCents is what the shop earned, after partial refunds.
	RecoveredCents int
}

// GetCustomerImpact returns the sums since the customer's first order.
func (s *Service) GetCustomerImpact(ctx context.Context, customerID uuid.UUID) (CustomerImpact, error) {
	impact, err := database.QueryOne[CustomerImpact](ctx, s.Pool, `
		SELECT coalesce(sum(quantity), 0) AS basket_count,
			greatest(sum(quantity * original_value_cents - total_cents), 0) AS saved_cents
		FROM orders WHERE customer_id = $1 AND status = 'collected'`, customerID)
	if err != nil {
		return CustomerImpact{}, fmt.Errorf("sum impact of customer %s: %w", customerID, err)
	}
	return impact, nil
}

// GetShopImpact returns the sums since the shop's first sale.
func (s *Service) GetShopImpact(ctx context.Context, shopID uuid.UUID) (ShopImpact, error) {
	// Refunds are rare, so a separate join is cheaper than a lookup for each order.
	impact, err := database.QueryOne[ShopImpact](ctx, s.Pool, `
		WITH deductions AS (
			SELECT least(subtotal_cents, sum(amount_cents)) AS deducted_cents
			FROM orders JOIN refunds ON refunds.order_id = orders.id
			WHERE partner_id = $1 AND status = 'collected' GROUP BY orders.id)
		SELECT coalesce(sum(quantity), 0) AS basket_count,
			coalesce(sum(subtotal_cents), 0) - (SELECT coalesce(sum(deducted_cents), 0) FROM deductions) AS recovered_cents
		FROM orders WHERE partner_id = $1 AND status = 'collected'`, shopID)
	if err != nil {
		return ShopImpact{}, fmt.Errorf("sum impact of shop %s: %w", shopID, err)
	}
	return impact, nil
}
