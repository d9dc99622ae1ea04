package orders

import (
	"context"

	"github.com/google/uuid"

	"katouri/server/internal/catalog"
	"katouri/server/internal/database"
)

// lockOrder locks an order and returns its current state. It reads in a second statement, because
// the snapshot of the locking one misses a payment attempt committed while it waited.
func lockOrder(ctx context.Context, tx *database.Tx, orderID uuid.UUID) (Order, error) {
	tx.QueueStatement(`SELECT FROM orders WHERE id = $1 FOR NO KEY UPDATE`, orderID)
	return readOrder(ctx, tx, orderID)
}

// LockCustomerOrder is lockOrder for the order's customer. For any other user the order does not exist.
func LockCustomerOrder(ctx context.Context, tx *database.Tx, customerID, orderID uuid.UUID) (Order, error) {
	order, err := lockOrder(ctx, tx, orderID)
	if err == nil && order.CustomerID != customerID {
		return Order{}, newOrderNotFoundError(orderID)
	}
	return order, err
}

// lockOrderWithBasket is lockOrder for an operation that may change the basket's stock.
func lockOrderWithBasket(ctx context.Context, tx *database.Tx, orderID uuid.UUID) (Order, error) {
	order, err := readOrder(ctx, tx, orderID)
	if err != nil {
		return Order{}, err
	}
	if order.BasketID != nil {
		if err := catalog.LockBasket(ctx, tx, *order.BasketID); err != nil {
			return Order{}, err
		}
	}
	return lockOrder(ctx, tx, orderID)
}
