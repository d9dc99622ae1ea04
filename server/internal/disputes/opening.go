package disputes

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"katouri/server/internal/apperror"
	"katouri/server/internal/database"
	"katouri/server/internal/orders"
	"katouri/server/internal/photos"
)

// Input is a customer's report. PhotoID names a private photo.
type Input struct {
	OrderID     uuid.UUID
	CustomerID  uuid.UUID
	Reason      Reason
	Description string
	PhotoID     *uuid.UUID
}

// OpenDispute stores a customer's report and alerts the partner.
func (s *Service) OpenDispute(ctx context.Context, input Input) (dispute Dispute, err error) {
	if input.Description = strings.TrimSpace(input.Description); input.Description == "" {
		return Dispute{}, apperror.NewFieldError("description", apperror.Required)
	}
	err = database.RunTransaction(ctx, s.Pool, func(tx *database.Tx) error {
		order, err := orders.LockCustomerOrder(ctx, tx, input.CustomerID, input.OrderID)
		if err != nil {
			return err
		}
		if err := order.CheckDisputable(s.Clock.Now()); err != nil {
			return err
		}
		if dispute, err = s.insertDispute(ctx, tx, order.PartnerID, input); err != nil {
			return err
		}
		s.Orders.PublishOrderUpdate(tx, order)
		return s.alertPartner(ctx, tx, dispute)
	})
	if err != nil {
		return Dispute{}, fmt.Errorf("open dispute of order %s: %w", input.OrderID, err)
	}
	return dispute, nil
}

func (s *Service) insertDispute(ctx context.Context, tx *database.Tx, partnerID uuid.UUID, input Input) (Dispute, error) {
	if input.PhotoID != nil {
		if err := photos.RequirePrivateOwner(ctx, tx, *input.PhotoID, input.CustomerID); err != nil {
			return Dispute{}, err
		}
	}
	_, err := tx.Exec(ctx, `
		INSERT INTO disputes (order_id, customer_id, partner_id, status, reason, description, photo_id, created_at)
		VALUES ($1, $2, $3, 'open', $4, $5, $6, $7)`,
		input.OrderID, input.CustomerID, partnerID, input.Reason, input.Description, input.PhotoID, s.Clock.Now())
	if err != nil {
		return Dispute{}, err
	}
	return GetDispute(ctx, tx, input.OrderID)
}
