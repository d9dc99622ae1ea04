package orders

import (
	"time"

	"github.com/google/uuid"
)

// Action is something that a user can do with an order.
type Action string

// The actions of a customer.
const (
	ActionChooseHandover Action = "chooseHandover"
	ActionPay            Action = "pay"
	ActionCancel         Action = "cancel"
	ActionReportProblem  Action = "reportProblem"
	ActionReview         Action = "review"
)

// The actions of a farmer.
const (
	ActionAnswer     Action = "answer"
	ActionComplete   Action = "complete"
	ActionCancelSale Action = "cancelSale"
)

// ListAllowedActions runs the checks of the operations themselves, so the app needs no copy of them.
func (o Order) ListAllowedActions(userID uuid.UUID, now time.Time) []Action {
	var actions []Action
	addAction := func(action Action, refusal error) {
		if refusal == nil {
			actions = append(actions, action)
		}
	}
	switch {
	case userID == o.CustomerID:
		addAction(ActionChooseHandover, o.checkHandoverChangeable(now))
		addAction(ActionPay, o.checkPayable(now))
		addAction(ActionCancel, o.checkCancellable(now))
		addAction(ActionReportProblem, o.CheckDisputable(now))
		addAction(ActionReview, o.CheckReviewable(now))
	case userID == o.PartnerUserID && o.Area == AreaFarm:
		addAction(ActionAnswer, o.checkAnswerable(now))
		addAction(ActionComplete, o.requireTransition(StatusHandedOver))
		addAction(ActionCancelSale, o.checkCancellableByFarmer())
	}
	return actions
}
