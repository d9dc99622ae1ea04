package orders

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"katouri/server/internal/catalog"
	"katouri/server/internal/database"
)

// WithdrawBasket stops the sale of a basket and cancels its holds. Paid orders are kept.
func (s *Service) WithdrawBasket(ctx context.Context, shopID, basketID uuid.UUID) (catalog.ShopBasket, error) {
	err := database.RunTransaction(ctx, s.Pool, func(tx *database.Tx) error {
		if err := s.Catalog.StopSale(ctx, tx, shopID, basketID, catalog.ActionWithdraw); err != nil {
			return err
		}
		return s.closeBasketOrders(ctx, tx, basketID, []Status{StatusHeld},
			termination{actor: ActorPartner, reason: ReasonOfferWithdrawn, shouldRestock: true})
	})
	if err != nil {
		return catalog.ShopBasket{}, fmt.Errorf("withdraw basket %s: %w", basketID, err)
	}
	return s.Catalog.GetShopBasket(ctx, shopID, basketID)
}

// CancelBasketOrders stops the sale of a basket, cancels its holds and refunds its paid orders.
// Nothing is restocked, because the shop no longer has the goods.
func (s *Service) CancelBasketOrders(ctx context.Context, shopID, basketID uuid.UUID, reason string) (catalog.ShopBasket, error) {
	termination, err := newPartnerTermination(reason)
	if err != nil {
		return catalog.ShopBasket{}, err
	}
	err = database.RunTransaction(ctx, s.Pool, func(tx *database.Tx) error {
		if err := s.Catalog.StopSale(ctx, tx, shopID, basketID, catalog.ActionCancelOrders); err != nil {
			return err
		}
		return s.closeBasketOrders(ctx, tx, basketID, []Status{StatusHeld, StatusPaid}, termination)
	})
	if err != nil {
		return catalog.ShopBasket{}, fmt.Errorf("cancel orders of basket %s: %w", basketID, err)
	}
	return s.Catalog.GetShopBasket(ctx, shopID, basketID)
}

// closeBasketOrders also closes a hold whose payment is pending: its charge, if any, is refunded.
func (s *Service) closeBasketOrders(ctx context.Context, tx *database.Tx, basketID uuid.UUID, statuses []Status, termination termination) error {
	orders, err := queryOrders(ctx, tx, `
		WHERE basket_id = $1 AND status IN ('held', 'paid') AND status = ANY($2)
		ORDER BY id FOR NO KEY UPDATE OF orders`, basketID, statuses)
	if err != nil {
		return err
	}
	for _, order := range orders {
		if err := s.closeOrder(ctx, tx, &order, termination); err != nil {
			return err
		}
	}
	return nil
}
