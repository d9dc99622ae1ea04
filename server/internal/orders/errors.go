package orders

import (
	"net/http"

	"github.com/google/uuid"

	"katouri/server/internal/apperror"
	"katouri/server/internal/money"
)

var (
	codeAlreadyCollected   = apperror.NewConflictCode("already_collected")
	codeCancellationClosed = apperror.NewConflictCode("cancellation_closed")
	codeOrderExpired       = apperror.NewConflictCode("order_expired")
	codeOrderRefunded      = apperror.NewConflictCode("order_refunded")
	codeOwnOffer           = apperror.NewConflictCode("own_offer")
	codePaymentPending     = apperror.NewConflictCode("payment_pending")
	codePickupCodeNotFound = apperror.Code{Name: "code_not_found", HTTPStatus: http.StatusNotFound}
	codePickupTimeOver     = apperror.NewConflictCode("pickup_time_over")
	codeTooManyHolds       = apperror.NewConflictCode("too_many_holds")
	codeTotalMismatch      = apperror.NewConflictCode("total_mismatch")
)

// The failures of farm orders.
var (
	codeFarmUnavailable     = apperror.NewConflictCode("farm_unavailable")
	codeHandoverRequired    = apperror.NewConflictCode("handover_required")
	codeHandoverUnavailable = apperror.NewConflictCode("handover_unavailable")
	codeProductUnavailable  = apperror.NewConflictCode("product_unavailable")
	codeSubtotalTooLarge    = apperror.Code{Name: "subtotal_too_large", HTTPStatus: http.StatusBadRequest}
	codeTooManyFarmRequests = apperror.NewConflictCode("too_many_farm_requests")
)

const (
	reasonBeforeAvailability apperror.Reason = "before_availability"
	reasonClosed             apperror.Reason = "closed"
)

// TotalMismatchError refuses a payment for another total than the order's, and carries its quote.
type TotalMismatchError struct {
	ExpectedTotalCents int
	Quote              money.Quote
}

func (e TotalMismatchError) Error() string {
	return e.Unwrap().Error()
}

func (e TotalMismatchError) Unwrap() error {
	return apperror.New(codeTotalMismatch, "expectedTotalCents %d differs from the total %d",
		e.ExpectedTotalCents, e.Quote.TotalCents)
}

// paymentPendingError refuses a change while the outcome of the order's charge is unknown.
type paymentPendingError struct {
	orderID uuid.UUID
}

func (e paymentPendingError) Error() string {
	return e.Unwrap().Error()
}

func (e paymentPendingError) Unwrap() error {
	return apperror.New(codePaymentPending, "order %s has a pending payment attempt", e.orderID)
}
