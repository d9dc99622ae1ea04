package orders

import (
	"context"
	"fmt"
	"regexp"

	"github.com/google/uuid"
)

// receiptNumberPattern captures the sequence number of "2027-000042" or "42".
var receiptNumberPattern = regexp.MustCompile(`^(?:\d{4}-)?(\d{1,9})$`)

// FindOrderByReference returns the order that has this ID or receipt number, or nil.
func (s *Service) FindOrderByReference(ctx context.Context, reference string) (_ *Order, err error) {
	var orders []Order
	if orderID, parseErr := uuid.Parse(reference); parseErr == nil {
		orders, err = queryOrders(ctx, s.Pool, `WHERE id = $1`, orderID)
	} else if match := receiptNumberPattern.FindStringSubmatch(reference); match != nil {
		orders, err = queryOrders(ctx, s.Pool, `WHERE id = (SELECT order_id FROM receipts WHERE sequence_number = $1)`, match[1])
	}
	if err != nil {
		return nil, fmt.Errorf("find order by reference %s: %w", reference, err)
	}
	if len(orders) == 0 {
		return nil, nil
	}
	return &orders[0], nil
}
