package orders

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"katouri/server/internal/apperror"
	"katouri/server/internal/catalog"
	"katouri/server/internal/database"
	"katouri/server/internal/money"
)

const (
	holdDuration = 10 * time.Minute
	maxHoldCount = 3
)

// Reservation asks for a quantity of one basket.
type Reservation struct {
	CustomerID uuid.UUID
	BasketID   uuid.UUID
	Quantity   int
}

type customerHolds struct {
	// SameBasketOrderID is the customer's hold on the requested basket, expired or not.
	SameBasketOrderID *uuid.UUID
	OtherHoldCount    int
}

// ReserveBasket holds stock for a customer, or changes the quantity of the customer's hold.
func (s *Service) ReserveBasket(ctx context.Context, reservation Reservation) (Order, error) {
	if err := s.Payments.RequireAvailable(); err != nil {
		return Order{}, err
	}
	var orderID uuid.UUID
	err := s.runOrderTransaction(ctx, func(tx *database.Tx) (err error) {
		orderID, err = s.saveHold(ctx, tx, reservation)
		return err
	})
	if err != nil {
		return Order{}, fmt.Errorf("reserve basket %s: %w", reservation.BasketID, err)
	}
	return readOrder(ctx, s.Pool, orderID)
}

func (s *Service) saveHold(ctx context.Context, tx *database.Tx, reservation Reservation) (orderID uuid.UUID, err error) {
	holds, err := s.lockCustomerHolds(ctx, tx, reservation)
	if err != nil {
		return uuid.Nil, err
	}
	if holds.SameBasketOrderID != nil {
		isReused, err := s.reuseHold(ctx, tx, *holds.SameBasketOrderID, reservation.Quantity)
		if err != nil || isReused {
			return *holds.SameBasketOrderID, err
		}
	}
	if holds.OtherHoldCount >= maxHoldCount {
		return uuid.Nil, apperror.New(codeTooManyHolds, "customer already has the limit of %d holds", maxHoldCount)
	}
	basket, err := s.Catalog.DecrementStock(ctx, tx, reservation.BasketID, reservation.Quantity)
	if err != nil {
		return uuid.Nil, err
	}
	if basket.PartnerUserID == reservation.CustomerID {
		return uuid.Nil, apperror.New(codeOwnOffer, "customer owns partner %s", basket.PartnerID)
	}
	return s.insertHold(tx, reservation, basket), nil
}

// lockCustomerHolds serializes one customer's reservations, so that parallel ones cannot pass the limit.
func (s *Service) lockCustomerHolds(ctx context.Context, tx *database.Tx, reservation Reservation) (customerHolds, error) {
	tx.AcquireAdvisoryLock(reservation.CustomerID)
	return database.QueryOne[customerHolds](ctx, tx, `
		SELECT (array_agg(id) FILTER (WHERE basket_id = $2))[1] AS same_basket_order_id,
			count(*) FILTER (WHERE basket_id <> $2 AND expires_at > $3) AS other_hold_count
		FROM orders WHERE customer_id = $1 AND status = 'held'`,
		reservation.CustomerID, reservation.BasketID, s.Clock.Now())
}

// reuseHold sets the quantity of a running hold. An expired one is released instead.
func (s *Service) reuseHold(ctx context.Context, tx *database.Tx, orderID uuid.UUID, quantity int) (isReused bool, err error) {
	hold, err := lockOrderWithBasket(ctx, tx, orderID)
	switch {
	case err != nil || hold.Status != StatusHeld:
		return false, err
	case hold.IsPaymentPending && hold.Quantity != quantity:
		return false, paymentPendingError{orderID}
	case !hold.IsPaymentPending && hold.isExpired(s.Clock.Now()):
		return false, s.closeOrder(ctx, tx, &hold, expiryTermination)
	default:
		return true, s.changeHoldQuantity(ctx, tx, hold, quantity)
	}
}

func (s *Service) changeHoldQuantity(ctx context.Context, tx *database.Tx, hold Order, quantity int) (err error) {
	switch {
	case quantity > hold.Quantity:
		_, err = s.Catalog.DecrementStock(ctx, tx, *hold.BasketID, quantity-hold.Quantity)
	case quantity < hold.Quantity:
		err = s.Catalog.IncrementStock(ctx, tx, *hold.BasketID, hold.Quantity-quantity)
	}
	if err != nil {
		return err
	}
	quote := money.CalculateQuote(quantity*hold.UnitPriceCents, 0)
	_, err = tx.Exec(ctx, `
		UPDATE orders SET quantity = $2, subtotal_cents = $3, service_fee_cents = $4, total_cents = $5 WHERE id = $1`,
		hold.ID, quantity, quote.SubtotalCents, quote.ServiceFeeCents, quote.TotalCents)
	return err
}

// insertHold travels with the commit, so the basket stays locked for one round trip only.
func (s *Service) insertHold(tx *database.Tx, reservation Reservation, basket catalog.Basket) uuid.UUID {
	orderID, now := database.NewID(), s.Clock.Now()
	quote := money.CalculateQuote(reservation.Quantity*basket.PriceCents, 0)
	tx.QueueStatement(`
		WITH history AS (
			INSERT INTO order_history (order_id, status, actor, created_at) VALUES ($1, 'held', 'customer', $2))
		INSERT INTO orders (id, area, status, status_changed_at, created_at, expires_at, window_start, window_end,
			customer_id, partner_id, partner_name, address, municipality_code, latitude, longitude,
			basket_id, title, photo_id, allergens, quantity, unit_price_cents, original_value_cents,
			subtotal_cents, handover_fee_cents, service_fee_cents, total_cents)
		VALUES ($1, 'surplus', 'held', $2, $2, least($3::timestamptz, $5), $4, $5,
			$6, $7, $8, $9, $10, $11, $12,
			$13, $14, $15, $16, $17, $18, $19,
			$20, $21, $22, $23)`,
		orderID, now, now.Add(holdDuration), basket.SlotStart, basket.SlotEnd,
		reservation.CustomerID, basket.PartnerID, basket.PartnerName,
		basket.Address, basket.MunicipalityCode, basket.Latitude, basket.Longitude,
		basket.ID, basket.Title, basket.PhotoID, basket.Allergens,
		reservation.Quantity, basket.PriceCents, basket.OriginalValueCents,
		quote.SubtotalCents, quote.HandoverFeeCents, quote.ServiceFeeCents, quote.TotalCents)
	return orderID
}

// restartHold gives a hold its full duration again after its first failed payment only.
// A failure that is resolved after the grace period does not revive the hold.
func (s *Service) restartHold(ctx context.Context, tx *database.Tx, order Order) error {
	now := s.Clock.Now()
	if order.isExpired(now) {
		return nil
	}
	_, err := tx.Exec(ctx, `
		UPDATE orders SET expires_at = least($2, window_end), is_hold_restarted = true
		WHERE id = $1 AND status = 'held' AND NOT is_hold_restarted`, order.ID, now.Add(holdDuration))
	return err
}
