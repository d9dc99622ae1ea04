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
	"katouri/server/internal/municipalities"
)

// Area is the half of the marketplace that an order belongs to.
type Area string

// The areas of shops' baskets and of farms' products.
const (
	AreaSurplus Area = "surplus"
	AreaFarm    Area = "farm"
)

// Order keeps its own copy of the offer, so later edits of the offer never change it.
type Order struct {
	ID               uuid.UUID
	Area             Area
	Status           Status
	StatusReason     *Reason
	StatusNote       *string
	PickupCode       *string
	IsPaymentPending bool

	CustomerID    uuid.UUID
	CustomerName  string
	PartnerID     uuid.UUID
	PartnerUserID uuid.UUID
	PartnerName   string

	Title   string
	PhotoID uuid.UUID
	municipalities.Location
	WindowStart *time.Time
	WindowEnd   *time.Time
	money.Quote
	SurplusItem
	AfterSale
	// HandoverOptionID is nil until the customer of a farm order chooses one of its offers.
	HandoverOptionID *uuid.UUID
	// Farm is nil in the surplus area.
	Farm *FarmDetails

	StatusChangedAt time.Time
	ExpiresAt       *time.Time
	PaidAt          *time.Time
	CompletedAt     *time.Time
	CreatedAt       time.Time
}

// SurplusItem is what a surplus order reserves. BasketID is nil in the other area.
type SurplusItem struct {
	BasketID           *uuid.UUID
	Quantity           int
	UnitPriceCents     int
	OriginalValueCents int
	Allergens          []string
}

const selectOrders = `
	SELECT orders.id, orders.area, orders.status, orders.status_reason, orders.status_note, orders.pickup_code,
		EXISTS (SELECT FROM payment_attempts WHERE order_id = orders.id AND payment_attempts.status = 'pending')
			AS is_payment_pending,
		orders.customer_id, (SELECT display_name FROM users WHERE id = orders.customer_id) AS customer_name,
		orders.partner_id, (SELECT user_id FROM partners WHERE id = orders.partner_id) AS partner_user_id,
		orders.partner_name, orders.title, orders.photo_id,
		orders.address, orders.municipality_code, orders.latitude, orders.longitude,
		orders.window_start, orders.window_end,
		orders.subtotal_cents, orders.handover_fee_cents, orders.service_fee_cents, orders.total_cents,
		orders.basket_id, orders.quantity, orders.unit_price_cents, orders.original_value_cents, orders.allergens,
		orders.handover_option_id, orders.status_changed_at, orders.expires_at, orders.paid_at, orders.completed_at,
		orders.created_at, ` + afterSaleColumns + `,` + farmDetailsColumn + `
	FROM orders `

// IsActive reports whether the order awaits an answer, a payment or its pickup.
func (o Order) IsActive(now time.Time) bool {
	isAtRelayPoint := o.Status == StatusHandedOver && o.FindChosenOffer().Mode == catalog.HandoverRelay && o.WindowEnd.After(now)
	return o.ExpiresAt != nil || o.Status == StatusPaid || isAtRelayPoint
}

// buildActiveCondition returns IsActive in SQL. nowParameter is the placeholder of the current time.
func buildActiveCondition(nowParameter string) string {
	return `(expires_at IS NOT NULL OR status = 'paid'
		OR (status = 'handedOver' AND handover_mode = 'relay' AND window_end > ` + nowParameter + `))`
}

// GetOrder returns an order to its customer or its partner. For any other user it does not exist.
func (s *Service) GetOrder(ctx context.Context, userID, orderID uuid.UUID) (Order, error) {
	order, err := readOrder(ctx, s.Pool, orderID)
	if err != nil {
		return Order{}, err
	}
	if userID != order.CustomerID && userID != order.PartnerUserID {
		return Order{}, newOrderNotFoundError(orderID)
	}
	return order, nil
}

func queryOrders(ctx context.Context, db database.Querier, clauses string, args ...any) ([]Order, error) {
	return database.QueryAll[Order](ctx, db, selectOrders+clauses, args...)
}

func readOrder(ctx context.Context, db database.Querier, orderID uuid.UUID) (Order, error) {
	orders, err := queryOrders(ctx, db, `WHERE orders.id = $1`, orderID)
	if err != nil {
		return Order{}, fmt.Errorf("read order %s: %w", orderID, err)
	}
	if len(orders) == 0 {
		return Order{}, newOrderNotFoundError(orderID)
	}
	return orders[0], nil
}

func newOrderNotFoundError(orderID uuid.UUID) error {
	return apperror.New(apperror.NotFound, "read order %s: not found", orderID)
}

// ListFilter selects a customer's active or past orders. A nil Area selects both areas.
type ListFilter struct {
	Area     *Area
	IsActive bool
}

// ListCustomerOrders returns a customer's orders, newest first. It leaves out abandoned holds.
func (s *Service) ListCustomerOrders(ctx context.Context, customerID uuid.UUID, filter ListFilter, page database.PageRequest) (database.Page[Order], error) {
	condition := buildActiveCondition("$3")
	if !filter.IsActive {
		condition = `NOT ` + condition
	}
	orders, err := queryOrders(ctx, s.Pool, `
		WHERE customer_id = $1 AND ($2::text IS NULL OR area = $2) AND `+condition+`
			AND NOT (area = 'surplus' AND status = 'cancelled')
			AND (created_at, id) < ($4, $5)
		ORDER BY created_at DESC, id DESC LIMIT $6`,
		customerID, filter.Area, s.Clock.Now(), page.Before.Time, page.Before.ID, page.RowLimit)
	if err != nil {
		return database.Page[Order]{}, fmt.Errorf("list orders of customer %s: %w", customerID, err)
	}
	return database.NewPage(orders, page, func(order Order) database.Cursor {
		return database.Cursor{Time: order.CreatedAt, ID: order.ID}
	}), nil
}
