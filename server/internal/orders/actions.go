package orders

import (
	"time"

	"github.com/google/uuid"
)

// Action is something that a user can do with an order.
type Action string

// The order actions.
const (
	ActionPay    Action = "pay"
	ActionCancel Action = "cancel"
)

// ListAllowedActions runs the checks of the operations themselves, so the app needs no copy of them.
func (o Order) ListAllowedActions(userID uuid.UUID, now time.Time) []Action {
	var actions []Action
	if userID != o.CustomerID {
		return actions
	}
	if o.checkPayable(now) == nil {
		actions = append(actions, ActionPay)
	}
	if o.checkCancellable(now) == nil {
		actions = append(actions, ActionCancel)
	}
	return actions
}
