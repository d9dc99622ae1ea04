package orders

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"katouri/server/internal/apperror"
	"katouri/server/internal/audit"
	"katouri/server/internal/database"
)

// farmHandoverGracePeriod is how long after its window a farmer has to mark an order as done.
const farmHandoverGracePeriod = 72 * time.Hour

// The audit actions on an order.
const (
	AuditActionComplete audit.Action = "order.complete"
	AuditActionRefund   audit.Action = "order.refund"
)

var codePartnerDeleted = apperror.NewConflictCode("partner_deleted")

// IsUncollected reports whether the order is paid and no handover is recorded.
func (o Order) IsUncollected() bool {
	return o.Status == StatusPaid || o.Status == StatusNoShow
}

// IsOverdue reports whether the order is a no-show, or a paid farm order past its grace period.
func (o Order) IsOverdue(now time.Time) bool {
	return o.Status == StatusNoShow ||
		o.Area == AreaFarm && o.Status == StatusPaid && now.After(o.WindowEnd.Add(farmHandoverGracePeriod))
}

// CompleteOverdueOrder records a handover that the partner failed to record. It counts as completed now.
func (s *Service) CompleteOverdueOrder(ctx context.Context, administratorID, orderID uuid.UUID, reason string) error {
	entry := audit.Entry{AdministratorID: administratorID, Action: AuditActionComplete, SubjectID: orderID, Detail: reason}
	return s.runIntervention(ctx, entry, func(tx *database.Tx, order *Order) error {
		if !order.IsOverdue(s.Clock.Now()) {
			return apperror.New(apperror.InvalidTransition, "order with status %s is not overdue", order.Status)
		}
		if err := requireExistingPartner(ctx, tx, order.PartnerID); err != nil {
			return err
		}
		return s.applyTransition(ctx, tx, order, transition{status: completedStatuses[order.Area], actor: ActorAdministrator})
	})
}

// requireExistingPartner refuses a deleted partner, who would never be paid. Its lock makes a concurrent
// deletion wait, and then see the money that is owed.
func requireExistingPartner(ctx context.Context, tx *database.Tx, partnerID uuid.UUID) error {
	var isDeleted bool
	err := tx.QueryRow(ctx, `SELECT status = 'deleted' FROM partners WHERE id = $1 FOR SHARE`, partnerID).Scan(&isDeleted)
	if isDeleted {
		return apperror.New(codePartnerDeleted, "partner %s has deleted their account", partnerID)
	}
	return err
}

// RefundUncollectedOrder returns all that the customer paid. The customer reads reason.
func (s *Service) RefundUncollectedOrder(ctx context.Context, administratorID, orderID uuid.UUID, reason string) error {
	entry := audit.Entry{AdministratorID: administratorID, Action: AuditActionRefund, SubjectID: orderID, Detail: reason}
	return s.runIntervention(ctx, entry, func(tx *database.Tx, order *Order) error {
		if !order.IsUncollected() {
			return apperror.New(apperror.InvalidTransition, "order with status %s is not awaiting a handover", order.Status)
		}
		return s.refundOrder(ctx, tx, order, termination{actor: ActorAdministrator, reason: ReasonSupportRefund, note: &reason})
	})
}

// runIntervention runs change on the locked order that is the subject of entry, and records entry.
func (s *Service) runIntervention(ctx context.Context, entry audit.Entry, change func(*database.Tx, *Order) error) error {
	err := database.RunTransaction(ctx, s.Pool, func(tx *database.Tx) error {
		order, err := lockOrder(ctx, tx, entry.SubjectID)
		if err != nil {
			return err
		}
		if err := change(tx, &order); err != nil {
			return err
		}
		entry.SubjectName, entry.CreatedAt = order.Title+" · "+order.PartnerName, s.Clock.Now()
		return audit.Record(ctx, tx, entry)
	})
	if err != nil {
		return fmt.Errorf("apply %s to order %s: %w", entry.Action, entry.SubjectID, err)
	}
	return nil
}
