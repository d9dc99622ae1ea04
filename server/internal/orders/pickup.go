package orders

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"katouri/server/internal/apperror"
	"katouri/server/internal/clock"
	"katouri/server/internal/database"
	"katouri/server/internal/digitcode"
	"katouri/server/internal/ratelimit"
)

var completedStatuses = map[Area]Status{AreaSurplus: StatusCollected, AreaFarm: StatusHandedOver}

// closedCodeErrors explains the code of an order that closed within the last day.
var closedCodeErrors = map[Status]apperror.Code{
	StatusCollected:  codeAlreadyCollected,
	StatusHandedOver: codeAlreadyCollected,
	StatusRefunded:   codeOrderRefunded,
	StatusNoShow:     codePickupTimeOver,
}

// NewPickupCodeLimiter keeps a partner from guessing codes to be paid for orders that nobody collected.
func NewPickupCodeLimiter() *ratelimit.Limiter {
	return ratelimit.New("unknown pickup code", 20, 10*time.Minute)
}

// ValidatePickup completes the partner's paid order that has this pickup code.
func (s *Service) ValidatePickup(ctx context.Context, partnerID uuid.UUID, pickupCode string) (order Order, err error) {
	err = s.PickupCodeLimiter.LimitFailures(partnerID.String(), s.Clock.Now(), codePickupCodeNotFound, func() (err error) {
		order, err = s.completePickup(ctx, partnerID, digitcode.Normalize(pickupCode))
		return err
	})
	return order, err
}

func (s *Service) completePickup(ctx context.Context, partnerID uuid.UUID, pickupCode string) (Order, error) {
	var order Order
	err := database.RunTransaction(ctx, s.Pool, func(tx *database.Tx) error {
		orders, err := queryOrders(ctx, tx, `
			WHERE partner_id = $1 AND pickup_code = $2 AND status = 'paid' FOR NO KEY UPDATE OF orders`,
			partnerID, pickupCode)
		if err != nil {
			return err
		}
		if len(orders) == 0 {
			return s.explainInactiveCode(ctx, tx, partnerID, pickupCode)
		}
		order = orders[0]
		if order.isPickupOverdue(s.Clock.Now()) {
			return apperror.New(codePickupTimeOver, "order %s is past its pickup deadline", order.ID)
		}
		return s.completeOrder(ctx, tx, &order)
	})
	if err != nil {
		return Order{}, fmt.Errorf("validate pickup: %w", err)
	}
	return order, nil
}

func (s *Service) completeOrder(ctx context.Context, tx *database.Tx, order *Order) error {
	return s.applyTransition(ctx, tx, order, transition{status: completedStatuses[order.Area], actor: ActorPartner})
}

func (s *Service) explainInactiveCode(ctx context.Context, tx *database.Tx, partnerID uuid.UUID, pickupCode string) error {
	statuses, err := database.QueryValues[Status](ctx, tx, `
		SELECT status FROM orders
		WHERE partner_id = $1 AND pickup_code = $2 AND status NOT IN ('held', 'paid') AND status_changed_at > $3
		ORDER BY status_changed_at DESC LIMIT 1`, partnerID, pickupCode, s.Clock.Now().Add(-clock.Day))
	if err != nil {
		return err
	}
	if len(statuses) == 0 {
		return apperror.New(codePickupCodeNotFound, "pickupCode matches no order of partner %s", partnerID)
	}
	return apperror.New(closedCodeErrors[statuses[0]], "pickupCode belongs to an order with status %s", statuses[0])
}
