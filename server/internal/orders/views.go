package orders

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"katouri/server/internal/clock"
	"katouri/server/internal/database"
	"katouri/server/internal/payments"
)

// recentNoShowPeriod bounds the count of no-shows, because most of them rightly stay as they are.
const recentNoShowPeriod = 7 * clock.Day

// View is one of the administrators' lists of orders.
type View string

// The views.
const (
	ViewPaid       View = "paid"
	ViewNoShow     View = "noShow"
	ViewOverdue    View = "overdue"
	ViewUnresolved View = "unresolved"
)

// Summary is an order as the administrators' lists show it.
type Summary struct {
	ID           uuid.UUID
	Status       Status
	Title        string
	PhotoID      uuid.UUID
	CustomerName string
	PartnerName  string
	TotalCents   int
	WindowEnd    *time.Time
	PaidAt       *time.Time
	CreatedAt    time.Time
}

const selectSummaries = `
	SELECT id, status, title, photo_id, (SELECT display_name FROM users WHERE id = orders.customer_id) AS customer_name,
		partner_name, total_cents, window_end, paid_at, created_at
	FROM orders`

// listing is a condition together with the sort key of the index that serves it.
type listing struct {
	condition string
	sortKey   sortKey
}

type sortKey struct {
	column  string
	getTime func(Summary) time.Time
}

var (
	byCreation  = sortKey{"created_at", func(order Summary) time.Time { return order.CreatedAt }}
	byPayment   = sortKey{"paid_at", func(order Summary) time.Time { return *order.PaidAt }}
	byWindowEnd = sortKey{"window_end", func(order Summary) time.Time { return *order.WindowEnd }}
)

var viewListings = map[View]listing{
	ViewPaid:    {`paid_at IS NOT NULL`, byPayment},
	ViewNoShow:  {`status = 'noShow'`, byWindowEnd},
	ViewOverdue: {`status = 'paid' AND area = 'farm' AND window_end < @overdueBefore`, byWindowEnd},
	ViewUnresolved: {`id = ANY(ARRAY(
		SELECT order_id FROM payment_attempts WHERE status = 'pending' AND created_at < @staleBefore
		UNION SELECT order_id FROM refunds WHERE confirmed_at IS NULL AND send_count > 0))`, byCreation},
}

func (s *Service) buildListingArguments() pgx.NamedArgs {
	now := s.Clock.Now()
	return pgx.NamedArgs{
		"overdueBefore": now.Add(-farmHandoverGracePeriod),
		"staleBefore":   now.Add(-payments.StaleAttemptAge),
		"recentAfter":   now.Add(-recentNoShowPeriod),
	}
}

// ListOrdersInView returns the orders of all partners that belong to view, latest first.
func (s *Service) ListOrdersInView(ctx context.Context, view View, page database.PageRequest) (database.Page[Summary], error) {
	return s.queryListing(ctx, viewListings[view], s.buildListingArguments(), page)
}

// ListPaidOrdersOfPartner returns every order that was paid to a partner, latest window first.
func (s *Service) ListPaidOrdersOfPartner(ctx context.Context, partnerID uuid.UUID, page database.PageRequest) (database.Page[Summary], error) {
	return s.queryListing(ctx, listing{`partner_id = @id AND paid_at IS NOT NULL`, byWindowEnd}, pgx.NamedArgs{"id": partnerID}, page)
}

// ListAllOrdersOfCustomer returns a customer's orders, abandoned holds included, newest first.
func (s *Service) ListAllOrdersOfCustomer(ctx context.Context, customerID uuid.UUID, page database.PageRequest) (database.Page[Summary], error) {
	return s.queryListing(ctx, listing{`customer_id = @id`, byCreation}, pgx.NamedArgs{"id": customerID}, page)
}

func (s *Service) queryListing(ctx context.Context, listing listing, arguments pgx.NamedArgs, page database.PageRequest) (database.Page[Summary], error) {
	arguments["beforeTime"], arguments["beforeID"], arguments["rowLimit"] = page.Before.Time, page.Before.ID, page.RowLimit
	column := listing.sortKey.column
	orders, err := database.QueryAll[Summary](ctx, s.Pool, selectSummaries+`
		WHERE `+listing.condition+` AND (`+column+`, id) < (@beforeTime, @beforeID)
		ORDER BY `+column+` DESC, id DESC LIMIT @rowLimit`, arguments)
	if err != nil {
		return database.Page[Summary]{}, fmt.Errorf("list orders where %s: %w", listing.condition, err)
	}
	return database.NewPage(orders, page, func(order Summary) database.Cursor {
		return database.Cursor{Time: listing.sortKey.getTime(order), ID: order.ID}
	}), nil
}

// BuildUnresolvedOrderSet selects the orders whose charge or refund the gateway has left unconfirmed.
func (s *Service) BuildUnresolvedOrderSet() database.RowSet {
	return s.buildRowSet(viewListings[ViewUnresolved].condition)
}

// BuildOverdueFarmOrderSet selects the paid farm orders that are still open 72 hours after their window.
func (s *Service) BuildOverdueFarmOrderSet() database.RowSet {
	return s.buildRowSet(viewListings[ViewOverdue].condition)
}

// BuildRecentNoShowSet selects the no-shows of the last 7 days.
func (s *Service) BuildRecentNoShowSet() database.RowSet {
	return s.buildRowSet(viewListings[ViewNoShow].condition + ` AND window_end > @recentAfter`)
}

func (s *Service) buildRowSet(condition string) database.RowSet {
	return database.RowSet{Table: "orders", Condition: condition, Arguments: s.buildListingArguments()}
}
