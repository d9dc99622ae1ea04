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

// StatementLine is an entry that a payout holds, with the description of its order.
type StatementLine struct {
	Entry
	Title string
	// BasketCount is nil for a farm order.
	BasketCount           *int
	PaidAt                time.Time
	ReceiptSequenceNumber int64
}

const statementLineColumns = `
	order_id, kind, sale_cents, refund_cents, occurred_at, title, basket_count, paid_at, receipt_sequence_number`

// Item is a statement line as a list shows it.
type Item struct {
	StatementLine
	ID      uuid.UUID
	PhotoID uuid.UUID
}

func insertItem(tx *database.Tx, payoutID uuid.UUID, entry Entry) {
	tx.QueueStatement(`
		INSERT INTO payout_items (id, payout_id, order_id, kind, sale_cents, refund_cents, occurred_at,
			title, basket_count, paid_at, receipt_sequence_number)
		SELECT $1, $2, id, $4, $5, $6, $7,
			title, nullif(quantity, 0), paid_at, (SELECT sequence_number FROM receipts WHERE order_id = $3)
		FROM orders WHERE id = $3`,
		database.NewID(), payoutID, entry.OrderID, entry.Kind, entry.SaleCents, entry.RefundCents, entry.OccurredAt)
}

// FormatReceiptNumber returns the number of the customer's receipt.
func (l StatementLine) FormatReceiptNumber() string {
	return orders.Receipt{SequenceNumber: l.ReceiptSequenceNumber, Order: orders.Order{PaidAt: &l.PaidAt}}.FormatNumber()
}

// ListItems returns a payout's items, oldest first.
func (s *Service) ListItems(ctx context.Context, payout Payout, page database.PageRequest) (database.Page[Item], error) {
	items, err := database.QueryAll[Item](ctx, s.Pool, `
		SELECT id, (SELECT photo_id FROM orders WHERE orders.id = order_id), `+statementLineColumns+`
		FROM payout_items WHERE payout_id = $1 AND (occurred_at, id) > ($2, $3) ORDER BY occurred_at, id LIMIT $4`,
		payout.ID, page.After.Time, page.After.ID, page.RowLimit)
	if err != nil {
		return database.Page[Item]{}, fmt.Errorf("list items of payout %s: %w", payout.ID, err)
	}
	return database.NewPage(items, page, func(item Item) database.Cursor {
		return database.Cursor{Time: item.OccurredAt, ID: item.ID}
	}), nil
}
