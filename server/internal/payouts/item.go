package payouts

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"katouri/server/internal/database"
	"katouri/server/internal/orders"
)

// ItemKind says why an order appears in a payout.
type ItemKind string

// An order is a sale once. A deduction takes back what was refunded after that.
const (
	KindSale      ItemKind = "sale"
	KindDeduction ItemKind = "deduction"
)

// Entry is one order's effect on its partner's balance.
type Entry struct {
	OrderID uuid.UUID
	Kind    ItemKind
	// SaleCents is the order's total minus the service fee. It is 0 in a deduction.
	SaleCents int
	// RefundCents is the part of the refunds that the partner bears.
	RefundCents int
	// OccurredAt is the time of the completion for a sale, and of the last refund for a deduction.
	OccurredAt time.Time
}

// CalculateAmountCents is never negative for a sale, and never positive for a deduction.
func (e Entry) CalculateAmountCents() int {
	return e.SaleCents - e.RefundCents
}

// Item is an entry that a payout holds, with the description of its order.
type Item struct {
	Entry
	ID      uuid.UUID
	Title   string
	PhotoID uuid.UUID
	// BasketCount is nil for a farm order.
	BasketCount           *int
	PaidAt                time.Time
	ReceiptSequenceNumber int64
}

const selectItems = `
	SELECT items.id, items.order_id, kind, sale_cents, refund_cents, occurred_at, title, photo_id,
		nullif(quantity, 0) AS basket_count, paid_at, receipts.sequence_number AS receipt_sequence_number
	FROM payout_items AS items
	JOIN orders ON orders.id = items.order_id
	JOIN receipts ON receipts.order_id = items.order_id `

// FormatReceiptNumber returns the number of the customer's receipt.
func (i Item) FormatReceiptNumber() string {
	return orders.Receipt{SequenceNumber: i.ReceiptSequenceNumber, Order: orders.Order{PaidAt: &i.PaidAt}}.FormatNumber()
}

// ListItems returns a payout's items, oldest first.
func (s *Service) ListItems(ctx context.Context, payout Payout, page database.PageRequest) (database.Page[Item], error) {
	items, err := database.QueryAll[Item](ctx, s.Pool, selectItems+`
		WHERE payout_id = $1 AND (occurred_at, items.id) > ($2, $3) ORDER BY occurred_at, items.id LIMIT $4`,
		payout.ID, page.After.Time, page.After.ID, page.RowLimit)
	if err != nil {
		return database.Page[Item]{}, fmt.Errorf("list items of payout %s: %w", payout.ID, err)
	}
	return database.NewPage(items, page, func(item Item) database.Cursor {
		return database.Cursor{Time: item.OccurredAt, ID: item.ID}
	}), nil
}
