package orders

import (
	"context"
	"slices"
	"time"

	"katouri/server/internal/apperror"
	"katouri/server/internal/database"
	"katouri/server/internal/digitcode"
)

// Status is the state of an order.
type Status string

// The order statuses. A cancelled order was never charged; a refunded one was charged and fully repaid.
const (
	StatusHeld       Status = "held"
	StatusRequested  Status = "requested"
	StatusAccepted   Status = "accepted"
	StatusPartial    Status = "partial"
	StatusDeclined   Status = "declined"
	StatusPaid       Status = "paid"
	StatusCollected  Status = "collected"
	StatusHandedOver Status = "handedOver"
	StatusNoShow     Status = "noShow"
	StatusCancelled  Status = "cancelled"
	StatusRefunded   Status = "refunded"
)

// Reason says why an order was cancelled, refunded or declined without an answer.
type Reason string

// The reasons.
const (
	ReasonCustomerCancelled  Reason = "customerCancelled"
	ReasonPartnerCancelled   Reason = "partnerCancelled"
	ReasonPaymentExpired     Reason = "paymentExpired"
	ReasonOfferWithdrawn     Reason = "offerWithdrawn"
	ReasonNoAnswer           Reason = "noAnswer"
	ReasonPartnerUnavailable Reason = "partnerUnavailable"
	ReasonSupportRefund      Reason = "supportRefund"
	ReasonDisputeRefund      Reason = "disputeRefund"
)

// Actor is the party that causes a transition.
type Actor string

// The actors.
const (
	ActorCustomer      Actor = "customer"
	ActorPartner       Actor = "partner"
	ActorSystem        Actor = "system"
	ActorAdministrator Actor = "administrator"
)

// nextStatuses is the state machine of each area.
var nextStatuses = map[Area]map[Status][]Status{
	AreaSurplus: {
		StatusHeld: {StatusPaid, StatusCancelled},
		StatusPaid: {StatusCollected, StatusNoShow, StatusRefunded},
		// Only an administrator reverses a no-show.
		StatusNoShow: {StatusCollected, StatusRefunded},
		// Only a dispute refunds a completed order.
		StatusCollected: {StatusRefunded},
		// A charge can succeed after its order was cancelled.
		StatusCancelled: {StatusRefunded},
	},
	AreaFarm: {
		StatusRequested:  {StatusAccepted, StatusPartial, StatusDeclined, StatusCancelled},
		StatusAccepted:   {StatusPaid, StatusCancelled},
		StatusPartial:    {StatusPaid, StatusCancelled},
		StatusPaid:       {StatusHandedOver, StatusRefunded},
		StatusHandedOver: {StatusRefunded},
		StatusCancelled:  {StatusRefunded},
	},
}

type transition struct {
	status Status
	actor  Actor
	reason *Reason
	note   *string
	// expiresAt is the deadline of the new status, if it has one.
	expiresAt *time.Time
}

func (o Order) canBecome(status Status) bool {
	return slices.Contains(nextStatuses[o.Area][o.Status], status)
}

func (o Order) requireTransition(status Status) error {
	if !o.canBecome(status) {
		return apperror.New(apperror.InvalidTransition, "order with status %s cannot become %s", o.Status, status)
	}
	return nil
}

// applyTransition is the only function that changes the status of a stored order. It saves the
// locked order's state fields and appends to its history.
func (s *Service) applyTransition(ctx context.Context, tx *database.Tx, order *Order, change transition) error {
	if err := order.requireTransition(change.status); err != nil {
		return err
	}
	now, previous := s.Clock.Now(), *order
	order.Status, order.StatusReason, order.StatusNote = change.status, change.reason, change.note
	order.ExpiresAt = change.expiresAt
	switch change.status {
	case StatusPaid:
		order.PaidAt = &now
		order.PickupCode = new(digitcode.Generate())
	case StatusCollected, StatusHandedOver:
		order.CompletedAt = &now
	}
	tx.QueueStatement(`
		WITH history AS (
			INSERT INTO order_history (order_id, status, reason, actor, created_at) VALUES ($1, $2, $3, $4, $5))
		UPDATE orders SET status = $2, status_reason = $3, status_changed_at = $5, status_note = $6,
			pickup_code = $7, expires_at = $8, paid_at = $9, completed_at = $10
		WHERE id = $1`,
		order.ID, order.Status, order.StatusReason, change.actor, now, order.StatusNote,
		order.PickupCode, order.ExpiresAt, order.PaidAt, order.CompletedAt)
	updateImpactTotals(tx, previous, *order)
	return s.announceTransition(ctx, tx, *order, change.actor)
}
