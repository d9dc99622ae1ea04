package orders

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"katouri/server/internal/apperror"
	"katouri/server/internal/catalog"
	"katouri/server/internal/clock"
	"katouri/server/internal/database"
	"katouri/server/internal/money"
)

// Receipt is the customer's record of a payment.
type Receipt struct {
	OrderID                uuid.UUID
	SequenceNumber         int64
	SellerLegalName        string
	SellerSIRET            string
	SellerAddress          string
	SellerMunicipalityCode string
	CustomerEmail          *string
	CustomerLanguage       string
	Refunds                []ReceiptRefund
	Order                  Order  `db:"-"`
	LegalLine              string `db:"-"`
}

// ReceiptRefund is pending until the payment gateway confirms it.
type ReceiptRefund struct {
	AmountCents int
	CreatedAt   time.Time
	IsPending   bool
}

// ReceiptLine is one item that was paid for. Unit is nil for baskets.
type ReceiptLine struct {
	Name                string
	QuantityThousandths int
	Unit                *catalog.Unit
	UnitPriceCents      int
	TotalCents          int
}

// FormatNumber returns the reference that the customer sees, such as "2027-000042".
func (r Receipt) FormatNumber() string {
	return fmt.Sprintf("%d-%06d", r.Order.PaidAt.In(clock.Cayenne).Year(), r.SequenceNumber)
}

// ListLines leaves out the products of which the farmer accepted nothing.
func (o Order) ListLines() (lines []ReceiptLine) {
	if o.Farm == nil {
		return []ReceiptLine{{o.Title, o.Quantity * money.ThousandthsPerUnit, nil, o.UnitPriceCents, o.SubtotalCents}}
	}
	for _, line := range o.Farm.Lines {
		if quantity := line.GetQuantityThousandths(); quantity > 0 {
			lines = append(lines, ReceiptLine{line.Name, quantity, &line.Unit, line.UnitPriceCents, line.CalculateTotalCents()})
		}
	}
	return lines
}

// issueReceipt is a single statement, because it runs in every checkout. NotifyOrderEvents does the rest.
func issueReceipt(tx *database.Tx, order Order) {
	tx.QueueStatement(`
		INSERT INTO receipts (order_id, seller_legal_name, seller_siret, seller_address, seller_municipality_code)
		SELECT $1, legal_name, siret, address, municipality_code FROM partners WHERE id = $2`, order.ID, order.PartnerID)
}

// GetReceipt returns the receipt of a paid order to its customer. For any other user it does not exist.
func (s *Service) GetReceipt(ctx context.Context, customerID, orderID uuid.UUID) (Receipt, error) {
	receipts, err := s.readReceipts(ctx, s.Pool, []uuid.UUID{orderID})
	if err != nil {
		return Receipt{}, fmt.Errorf("read receipt of order %s: %w", orderID, err)
	}
	if len(receipts) == 0 || receipts[0].Order.CustomerID != customerID {
		return Receipt{}, apperror.New(apperror.NotFound, "read receipt of order %s: not found", orderID)
	}
	return receipts[0], nil
}

func (s *Service) readReceipts(ctx context.Context, db database.Querier, orderIDs []uuid.UUID) ([]Receipt, error) {
	receipts, err := database.QueryAll[Receipt](ctx, db, `
		SELECT order_id, sequence_number, seller_legal_name, seller_siret, seller_address, seller_municipality_code,
			users.email AS customer_email, users.language AS customer_language,
			ARRAY(
				SELECT ROW(amount_cents, created_at, confirmed_at IS NULL)
				FROM refunds WHERE order_id = orders.id ORDER BY id) AS refunds
		FROM receipts JOIN orders ON orders.id = order_id JOIN users ON users.id = customer_id
		WHERE order_id = ANY($1) ORDER BY order_id`, orderIDs)
	if err != nil {
		return nil, err
	}
	ordersByID, err := readOrdersByID(ctx, db, orderIDs)
	if err != nil {
		return nil, err
	}
	for index, receipt := range receipts {
		receipts[index].Order, receipts[index].LegalLine = ordersByID[receipt.OrderID], s.ReceiptLegalLine
	}
	return receipts, nil
}
