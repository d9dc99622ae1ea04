// Package disputes takes a customer's problem with an order from its report to an administrator's
// decision. A stored dispute is locked before its order.
package disputes

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"katouri/server/internal/clock"
	"katouri/server/internal/database"
	"katouri/server/internal/mail"
	"katouri/server/internal/notifications"
	"katouri/server/internal/orders"
)

// Service provides the dispute operations.
type Service struct {
	Pool          *pgxpool.Pool
	Clock         clock.Clock
	Mail          *mail.Service
	Notifications *notifications.Service
	Orders        *orders.Service
}

// Status is the state of a dispute.
type Status string

// The statuses.
const (
	StatusOpen              Status = "open"
	StatusRefunded          Status = "refunded"
	StatusPartiallyRefunded Status = "partiallyRefunded"
	StatusRejected          Status = "rejected"
)

// Reason is a value of DisputeReason in openapi.yaml.
type Reason string

// The reasons.
const (
	ReasonNotReceived    Reason = "notReceived"
	ReasonIncomplete     Reason = "incomplete"
	ReasonPoorQuality    Reason = "poorQuality"
	ReasonNotAsDescribed Reason = "notAsDescribed"
	ReasonOther          Reason = "other"
)

// Dispute is identified by its order. RefundedCents is what its decisions have returned.
type Dispute struct {
	Input
	Status        Status
	Reply         *string
	RepliedAt     *time.Time
	DecisionNote  *string
	RefundedCents int
	DecidedAt     *time.Time
	CreatedAt     time.Time

	CustomerName    string
	PartnerID       uuid.UUID
	PartnerUserID   uuid.UUID
	PartnerName     string
	OrderTitle      string
	OrderPhotoID    uuid.UUID
	OrderTotalCents int
}

const selectDisputes = `
	SELECT order_id, disputes.customer_id, reason, description, disputes.photo_id, disputes.status,
		reply, replied_at, decision_note, refunded_cents, decided_at, disputes.created_at, disputes.partner_id,
		(SELECT display_name FROM users WHERE id = disputes.customer_id) AS customer_name,
		(SELECT user_id FROM partners WHERE id = disputes.partner_id) AS partner_user_id,
		partner_name, title AS order_title, orders.photo_id AS order_photo_id, total_cents AS order_total_cents
	FROM disputes JOIN orders ON orders.id = order_id `

// GetDispute returns the dispute of an order, without checking who asks.
func GetDispute(ctx context.Context, db database.Querier, orderID uuid.UUID) (Dispute, error) {
	dispute, err := database.QueryOne[Dispute](ctx, db, selectDisputes+`WHERE order_id = $1`, orderID)
	if err != nil {
		return Dispute{}, fmt.Errorf("get dispute of order %s: %w", orderID, err)
	}
	return dispute, nil
}

// GetDisputeOfParty returns a dispute to its customer or its partner. For any other user it does not exist.
func (s *Service) GetDisputeOfParty(ctx context.Context, userID, orderID uuid.UUID) (Dispute, error) {
	return s.queryDisputeOfParty(ctx, userID, "order_id", orderID)
}

// RequirePhotoAccess returns NotFound unless the photo belongs to a dispute of which the user is a party.
func (s *Service) RequirePhotoAccess(ctx context.Context, userID, photoID uuid.UUID) error {
	_, err := s.queryDisputeOfParty(ctx, userID, "photo_id", photoID)
	return err
}

func (s *Service) queryDisputeOfParty(ctx context.Context, userID uuid.UUID, keyColumn string, key uuid.UUID) (Dispute, error) {
	dispute, err := database.QueryOne[Dispute](ctx, s.Pool, selectDisputes+`
		WHERE disputes.`+keyColumn+` = $1
			AND (disputes.customer_id = $2 OR disputes.partner_id = (SELECT id FROM partners WHERE user_id = $2))`, key, userID)
	if err != nil {
		return Dispute{}, fmt.Errorf("get dispute with %s %s: %w", keyColumn, key, err)
	}
	return dispute, nil
}

func lockDispute(ctx context.Context, tx *database.Tx, orderID uuid.UUID) (Dispute, orders.Order, error) {
	dispute, err := database.QueryOne[Dispute](ctx, tx, selectDisputes+`WHERE order_id = $1 FOR NO KEY UPDATE OF disputes`, orderID)
	if err != nil {
		return Dispute{}, orders.Order{}, err
	}
	order, err := orders.LockCustomerOrder(ctx, tx, dispute.CustomerID, orderID)
	return dispute, order, err
}
