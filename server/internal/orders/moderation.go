package orders

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"katouri/server/internal/database"
)

// RemoveBasket takes a reported basket off the marketplace and cancels its holds. Paid orders are kept.
func (s *Service) RemoveBasket(ctx context.Context, tx *database.Tx, basketID uuid.UUID) error {
	if err := s.Catalog.MarkBasketRemoved(ctx, tx, basketID); err != nil {
		return err
	}
	return s.closeBasketOrders(ctx, tx, basketID, []Status{StatusHeld},
		termination{actor: ActorAdministrator, reason: ReasonOfferWithdrawn, shouldRestock: true})
}

// CancelUnpaidOrdersOfPartner also cancels an order whose payment is pending: its charge, if any, is refunded.
func (s *Service) CancelUnpaidOrdersOfPartner(ctx context.Context, tx *database.Tx, partnerID uuid.UUID) error {
	// Locking the live baskets waits for the reservations in progress, so the next statement sees their holds.
	_, err := tx.Exec(ctx, `
		SELECT FROM baskets WHERE partner_id = $1 AND (status IN ('published', 'soldOut')
			OR id IN (SELECT basket_id FROM orders WHERE partner_id = $1 AND expires_at IS NOT NULL))
		ORDER BY id FOR NO KEY UPDATE`, partnerID)
	if err != nil {
		return fmt.Errorf("lock baskets of partner %s: %w", partnerID, err)
	}
	orders, err := queryOrders(ctx, tx, `
		WHERE partner_id = $1 AND expires_at IS NOT NULL ORDER BY id FOR NO KEY UPDATE OF orders`, partnerID)
	if err != nil {
		return fmt.Errorf("lock unpaid orders of partner %s: %w", partnerID, err)
	}
	for _, order := range orders {
		err := s.closeOrder(ctx, tx, &order, termination{actor: ActorAdministrator, reason: ReasonPartnerUnavailable, shouldRestock: true})
		if err != nil {
			return err
		}
	}
	return nil
}
