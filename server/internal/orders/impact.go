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
	basketCount, savedCents, err := s.readImpactTotals(ctx, customerID)
	return CustomerImpact{basketCount, max(savedCents, 0)}, err
}

// GetShopImpact returns the sums since the shop's first sale.
func (s *Service) GetShopImpact(ctx context.Context, shopID uuid.UUID) (ShopImpact, error) {
	basketCount, recoveredCents, err := s.readImpactTotals(ctx, shopID)
	return ShopImpact{basketCount, recoveredCents}, err
}

func (s *Service) readImpactTotals(ctx context.Context, subjectID uuid.UUID) (basketCount, amountCents int, err error) {
	err = s.Pool.QueryRow(ctx, `
		SELECT coalesce(sum(basket_count), 0), coalesce(sum(amount_cents), 0) FROM impact_totals WHERE subject_id = $1`,
		subjectID).Scan(&basketCount, &amountCents)
	if err != nil {
		return 0, 0, fmt.Errorf("read impact totals of %s: %w", subjectID, err)
	}
	return basketCount, amountCents, nil
}

// updateImpactTotals follows a change of an order's status or refunded amount.
func updateImpactTotals(tx *database.Tx, previous, current Order) {
	addToImpactTotals(tx, previous, -1)
	addToImpactTotals(tx, current, 1)
}

func addToImpactTotals(tx *database.Tx, order Order, sign int) {
	if order.Status != StatusCollected {
		return
	}
	savedCents := order.Quantity*order.OriginalValueCents - order.TotalCents
	recoveredCents := max(order.SubtotalCents-order.RefundedCents, 0)
	tx.QueueStatement(`
		INSERT INTO impact_totals (subject_id, basket_count, amount_cents) VALUES ($2, $1, $3), ($4, $1, $5)
		ON CONFLICT (subject_id) DO UPDATE SET
			basket_count = impact_totals.basket_count + excluded.basket_count,
			amount_cents = impact_totals.amount_cents + excluded.amount_cents`,
		sign*order.Quantity, order.CustomerID, sign*savedCents, order.PartnerID, sign*recoveredCents)
}
