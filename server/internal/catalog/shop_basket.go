package catalog

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"katouri/server/internal/apperror"
	"katouri/server/internal/clock"
	"katouri/server/internal/database"
)

// BasketAction is something that a shop can do with its basket.
type BasketAction string

// The basket actions.
const (
	ActionEdit           BasketAction = "edit"
	ActionPublish        BasketAction = "publish"
	ActionDelete         BasketAction = "delete"
	ActionChangeQuantity BasketAction = "changeQuantity"
	ActionWithdraw       BasketAction = "withdraw"
	ActionCancelOrders   BasketAction = "cancelOrders"
	ActionRepublish      BasketAction = "republish"
)

// minRepublishLeadTime leaves the shop time to confirm before the suggested slot starts.
const minRepublishLeadTime = 5 * time.Minute

// ShopBasket is a basket as its own shop sees it.
type ShopBasket struct {
	Basket
	Version          int
	Quantity         int
	ActiveOrderCount int
}

const selectShopBaskets = `SELECT ` + basketColumns + `, baskets.version, baskets.quantity,
	(SELECT count(*) FROM orders WHERE basket_id = baskets.id AND orders.status IN ('held', 'paid'))
		AS active_order_count` + fromBaskets

// ListAllowedActions returns what the shop can do with the basket now.
func (b ShopBasket) ListAllowedActions(now time.Time) []BasketAction {
	status := b.GetStatusAt(now)
	if status == BasketDraft {
		return []BasketAction{ActionPublish, ActionEdit, ActionDelete}
	}
	actions := []BasketAction{ActionRepublish}
	if status.isLive() {
		actions = append(actions, ActionChangeQuantity, ActionEdit, ActionWithdraw)
	}
	if b.ActiveOrderCount > 0 {
		actions = append(actions, ActionCancelOrders)
	}
	return actions
}

// SuggestRepublishSlot returns the next slot at the same time of day. A live basket's own slot is
// skipped, since it is still on sale.
func (b ShopBasket) SuggestRepublishSlot(now time.Time) (start, end time.Time) {
	start = b.SlotStart
	if b.GetStatusAt(now).isLive() {
		start = start.Add(clock.Day)
	}
	if overdue := now.Add(minRepublishLeadTime).Sub(start); overdue > 0 {
		start = start.Add(overdue.Truncate(clock.Day) + clock.Day)
	}
	return start, start.Add(b.SlotEnd.Sub(b.SlotStart))
}

// GetShopBasket returns one of a shop's own baskets.
func (s *Service) GetShopBasket(ctx context.Context, shopID, basketID uuid.UUID) (ShopBasket, error) {
	return getShopBasket(ctx, s.Pool, shopID, basketID)
}

func getShopBasket(ctx context.Context, db database.Querier, shopID, basketID uuid.UUID) (ShopBasket, error) {
	basket, err := database.QueryOne[ShopBasket](ctx, db,
		selectShopBaskets+`WHERE baskets.id = $1 AND baskets.partner_id = $2`, basketID, shopID)
	if err != nil {
		return ShopBasket{}, fmt.Errorf("get basket %s of shop %s: %w", basketID, shopID, err)
	}
	return basket, nil
}

// lockShopBasket locks a shop's basket and checks that it allows action. It reads in a second
// statement, whose snapshot includes the orders committed while it waited for the lock.
func (s *Service) lockShopBasket(ctx context.Context, tx *database.Tx, shopID, basketID uuid.UUID, action BasketAction) (ShopBasket, error) {
	if err := LockBasket(ctx, tx, basketID); err != nil {
		return ShopBasket{}, err
	}
	basket, err := getShopBasket(ctx, tx, shopID, basketID)
	if err != nil {
		return ShopBasket{}, err
	}
	if now := s.Clock.Now(); !slices.Contains(basket.ListAllowedActions(now), action) {
		return ShopBasket{}, apperror.New(apperror.InvalidTransition,
			"action %s is not allowed on a basket with status %s", action, basket.GetStatusAt(now))
	}
	return basket, nil
}

// ListShopBaskets returns a shop's drafts and live baskets, or else its ended ones, latest slot first.
func (s *Service) ListShopBaskets(ctx context.Context, shopID uuid.UUID, isActive bool, page database.PageRequest) (database.Page[ShopBasket], error) {
	condition := `(baskets.status IN ('draft', 'published', 'soldOut') AND (baskets.status = 'draft' OR slot_end > $2))`
	if !isActive {
		condition = `NOT ` + condition
	}
	baskets, err := database.QueryAll[ShopBasket](ctx, s.Pool, selectShopBaskets+`
		WHERE baskets.partner_id = $1 AND `+condition+` AND (slot_start, baskets.id) < ($3, $4)
		ORDER BY slot_start DESC, baskets.id DESC LIMIT $5`,
		shopID, s.Clock.Now(), page.Before.Time, page.Before.ID, page.RowLimit)
	if err != nil {
		return database.Page[ShopBasket]{}, fmt.Errorf("list baskets of shop %s: %w", shopID, err)
	}
	return database.NewPage(baskets, page, ShopBasket.getCursor), nil
}

// ListShopBasketsByID returns baskets in no particular order. The caller has checked their owner.
func (s *Service) ListShopBasketsByID(ctx context.Context, basketIDs []uuid.UUID) ([]ShopBasket, error) {
	baskets, err := database.QueryAll[ShopBasket](ctx, s.Pool, selectShopBaskets+`WHERE baskets.id = ANY($1)`, basketIDs)
	if err != nil {
		return nil, fmt.Errorf("list baskets %v: %w", basketIDs, err)
	}
	return baskets, nil
}
