package disputes

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"katouri/server/internal/apperror"
	"katouri/server/internal/audit"
	"katouri/server/internal/database"
	"katouri/server/internal/localization"
	"katouri/server/internal/orders"
	"katouri/server/internal/payments"
)

// The audit actions on a dispute.
const (
	AuditActionRefund          audit.Action = "dispute.refund"
	AuditActionRefundPartially audit.Action = "dispute.refundPartially"
	AuditActionReject          audit.Action = "dispute.reject"
)

var auditActions = map[Status]audit.Action{
	StatusRefunded:          AuditActionRefund,
	StatusPartiallyRefunded: AuditActionRefundPartially,
	StatusRejected:          AuditActionReject,
}

// nextStatuses lets an administrator add to a partial refund that was too small.
var nextStatuses = map[Status][]Status{
	StatusOpen:              {StatusRefunded, StatusPartiallyRefunded, StatusRejected},
	StatusPartiallyRefunded: {StatusRefunded, StatusPartiallyRefunded},
}

// CanBecome reports whether a decision can lead to status.
func (d Dispute) CanBecome(status Status) bool {
	return slices.Contains(nextStatuses[d.Status], status)
}

// Decision is an administrator's ruling. Both parties read Note.
type Decision struct {
	AdministratorID uuid.UUID
	OrderID         uuid.UUID
	Note            string
}

// RejectDispute closes a dispute without a refund.
func (s *Service) RejectDispute(ctx context.Context, decision Decision) error {
	return s.decideDispute(ctx, decision, func(*database.Tx, *orders.Order) error { return nil })
}

// RefundDispute returns all that remains of the order's payment.
func (s *Service) RefundDispute(ctx context.Context, decision Decision) error {
	return s.decideDispute(ctx, decision, func(tx *database.Tx, order *orders.Order) error {
		return s.Orders.RefundDisputedOrder(ctx, tx, order, database.NewID(), order.GetRefundableCents())
	})
}

// RefundDisputePartially returns amountCents. A repeated call with the same refundID changes nothing.
func (s *Service) RefundDisputePartially(ctx context.Context, decision Decision, refundID uuid.UUID, amountCents int) error {
	err := s.decideDispute(ctx, decision, func(tx *database.Tx, order *orders.Order) error {
		return s.Orders.RefundDisputedOrder(ctx, tx, order, refundID, amountCents)
	})
	if errors.Is(err, payments.ErrDuplicateRefund) {
		return nil
	}
	return err
}

// decideDispute runs refundOrder, and records the status that follows from the amount it refunded.
func (s *Service) decideDispute(ctx context.Context, decision Decision, refundOrder func(*database.Tx, *orders.Order) error) error {
	err := database.RunTransaction(ctx, s.Pool, func(tx *database.Tx) error {
		dispute, order, err := lockDispute(ctx, tx, decision.OrderID)
		if err != nil {
			return err
		}
		previouslyRefundedCents := order.RefundedCents
		if err := refundOrder(tx, &order); err != nil {
			return err
		}
		outcome := newOutcome(decision, order, order.RefundedCents-previouslyRefundedCents)
		if !dispute.CanBecome(outcome.status) {
			return apperror.New(apperror.InvalidTransition, "dispute with status %s cannot become %s", dispute.Status, outcome.status)
		}
		s.Orders.PublishOrderUpdate(tx, order)
		return s.saveOutcome(ctx, tx, dispute, outcome)
	})
	if err != nil {
		return fmt.Errorf("decide dispute of order %s: %w", decision.OrderID, err)
	}
	return nil
}

type outcome struct {
	Decision
	status      Status
	amountCents int
}

func newOutcome(decision Decision, order orders.Order, amountCents int) outcome {
	switch {
	case amountCents == 0:
		return outcome{decision, StatusRejected, 0}
	case order.Status == orders.StatusRefunded:
		return outcome{decision, StatusRefunded, amountCents}
	default:
		return outcome{decision, StatusPartiallyRefunded, amountCents}
	}
}

func (s *Service) saveOutcome(ctx context.Context, tx *database.Tx, dispute Dispute, outcome outcome) error {
	now := s.Clock.Now()
	_, err := tx.Exec(ctx, `
		UPDATE disputes SET status = $2, decision_note = $3, refunded_cents = refunded_cents + $4, decided_at = $5
		WHERE order_id = $1`, dispute.OrderID, outcome.status, outcome.Note, outcome.amountCents, now)
	if err != nil {
		return err
	}
	err = audit.Record(ctx, tx, audit.Entry{
		AdministratorID: outcome.AdministratorID,
		Action:          auditActions[outcome.status],
		SubjectID:       dispute.OrderID,
		SubjectName:     dispute.OrderTitle + " · " + dispute.PartnerName,
		Detail:          outcome.formatAuditDetail(),
		CreatedAt:       now,
	})
	if err != nil {
		return err
	}
	return s.Notifications.NotifyUsers(ctx, tx,
		dispute.buildDraft(dispute.CustomerID, "customer."+string(outcome.status), outcome.amountCents),
		dispute.buildDraft(dispute.PartnerUserID, "partner."+string(outcome.status), outcome.amountCents))
}

func (o outcome) formatAuditDetail() string {
	if o.amountCents == 0 {
		return o.Note
	}
	return localization.New(localization.French).FormatPrice(o.amountCents) + " · " + o.Note
}

// CloseRefundedDisputes closes the open disputes whose order a cancellation has refunded meanwhile.
func (s *Service) CloseRefundedDisputes(ctx context.Context) error {
	_, err := s.Pool.Exec(ctx, `
		UPDATE disputes SET status = 'refunded', refunded_cents = total_cents, decided_at = status_changed_at
		FROM orders WHERE orders.id = order_id AND disputes.status = 'open' AND orders.status = 'refunded'`)
	if err != nil {
		return fmt.Errorf("close disputes of refunded orders: %w", err)
	}
	return nil
}
