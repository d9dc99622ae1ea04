package disputes

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"katouri/server/internal/apperror"
	"katouri/server/internal/database"
)

var codeDisputeDecided = apperror.NewConflictCode("dispute_decided")

// CheckRepliable returns nil if the user is the partner, and the dispute is open and has no reply.
func (d Dispute) CheckRepliable(userID uuid.UUID) error {
	switch {
	case userID != d.PartnerUserID:
		return apperror.New(apperror.NotFound, "not found")
	case d.RepliedAt != nil:
		return apperror.New(apperror.AlreadyReplied, "dispute of order %s already has a reply", d.OrderID)
	case d.Status != StatusOpen:
		return apperror.New(codeDisputeDecided, "dispute of order %s has status %s", d.OrderID, d.Status)
	default:
		return nil
	}
}

// ReplyToDispute stores the partner's one reply and notifies the customer.
func (s *Service) ReplyToDispute(ctx context.Context, userID, orderID uuid.UUID, body string) (Dispute, error) {
	if body = strings.TrimSpace(body); body == "" {
		return Dispute{}, apperror.NewFieldError("body", apperror.Required)
	}
	err := database.RunTransaction(ctx, s.Pool, func(tx *database.Tx) error {
		dispute, order, err := lockDispute(ctx, tx, orderID)
		if err != nil {
			return err
		}
		if err := dispute.CheckRepliable(userID); err != nil {
			return err
		}
		_, err = tx.Exec(ctx, `UPDATE disputes SET reply = $2, replied_at = $3 WHERE order_id = $1`, orderID, body, s.Clock.Now())
		if err != nil {
			return err
		}
		s.Orders.PublishOrderUpdate(tx, order)
		return s.Notifications.NotifyUsers(ctx, tx, dispute.buildDraft(dispute.CustomerID, "customer.replied", 0))
	})
	if err != nil {
		return Dispute{}, fmt.Errorf("reply to dispute of order %s: %w", orderID, err)
	}
	return GetDispute(ctx, s.Pool, orderID)
}
