package orders

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"katouri/server/internal/apperror"
	"katouri/server/internal/database"
	"katouri/server/internal/payments"
)

// maxPickupCodeRetries bounds the retries after a new code collides with an active one of the partner.
const maxPickupCodeRetries = 10

// PaymentFailure says why a payment did not produce a paid order.
type PaymentFailure string

// The payment failures.
const (
	FailureCardDeclined     PaymentFailure = "card_declined"
	FailureGatewayTimeout   PaymentFailure = "gateway_timeout"
	FailureOrderUnavailable PaymentFailure = "order_unavailable"
)

// Payment asks to charge an order for the total that the customer saw.
type Payment struct {
	CustomerID         uuid.UUID
	OrderID            uuid.UUID
	PaymentToken       string
	ExpectedTotalCents int
}

// PaymentResult is the order after a payment. Failure is nil if the order is paid.
type PaymentResult struct {
	Order   Order
	Failure *PaymentFailure
}

// PayOrder commits a pending attempt, calls the gateway outside any transaction, and commits the
// result. If it is interrupted, ReconcilePayments finishes the attempt.
func (s *Service) PayOrder(ctx context.Context, payment Payment) (PaymentResult, error) {
	if err := s.Payments.RequireAvailable(); err != nil {
		return PaymentResult{}, err
	}
	order, attempt, err := s.startPayment(ctx, payment)
	if err != nil {
		return PaymentResult{}, fmt.Errorf("pay order %s: %w", payment.OrderID, err)
	}
	if order.Status == StatusPaid {
		return PaymentResult{Order: order}, nil
	}

	// The card may be charged from here on, so a client that disconnects must not stop the work.
	ctx = context.WithoutCancel(ctx)
	charge := s.Payments.ChargeAttempt(ctx, attempt, payment.PaymentToken)
	if charge.Status == payments.ChargePending {
		order.IsPaymentPending = true
		return PaymentResult{Order: order, Failure: new(FailureGatewayTimeout)}, nil
	}
	order, err = s.finishPayment(ctx, attempt, charge)
	switch {
	case err != nil:
		return PaymentResult{}, err
	case charge.Status == payments.ChargeFailed:
		return PaymentResult{Order: order, Failure: new(FailureCardDeclined)}, nil
	case order.Status == StatusRefunded:
		return PaymentResult{Order: order, Failure: new(FailureOrderUnavailable)}, nil
	default:
		return PaymentResult{Order: order}, nil
	}
}

// startPayment creates no attempt for an order that is already paid.
func (s *Service) startPayment(ctx context.Context, payment Payment) (order Order, attempt payments.Attempt, err error) {
	err = s.runOrderTransaction(ctx, func(tx *database.Tx) (err error) {
		if order, err = LockCustomerOrder(ctx, tx, payment.CustomerID, payment.OrderID); err != nil {
			return err
		}
		if order.Status == StatusPaid {
			return nil
		}
		if err := order.checkPayable(s.Clock.Now()); err != nil {
			return err
		}
		if order.TotalCents != payment.ExpectedTotalCents {
			return TotalMismatchError{ExpectedTotalCents: payment.ExpectedTotalCents, Quote: order.Quote}
		}
		attempt = s.Payments.CreateAttempt(tx, order.ID, order.TotalCents)
		return nil
	})
	return order, attempt, err
}

func (o Order) checkPayable(now time.Time) error {
	if err := o.checkAwaitingPayment(now); err != nil || o.Area != AreaFarm {
		return err
	}
	return o.checkHandoverPayable(now)
}

func (o Order) checkAwaitingPayment(now time.Time) error {
	switch {
	case o.IsPaymentPending:
		return paymentPendingError{o.ID}
	case o.Status == StatusCancelled || o.isExpired(now):
		return apperror.New(codeOrderExpired, "order is cancelled or past its payment deadline")
	default:
		return o.requireTransition(StatusPaid)
	}
}

// finishPayment records a decided charge and applies it to its order. Repeating it changes nothing.
func (s *Service) finishPayment(ctx context.Context, attempt payments.Attempt, charge payments.Charge) (order Order, err error) {
	for range maxPickupCodeRetries {
		err = database.RunTransaction(ctx, s.Pool, func(tx *database.Tx) (err error) {
			order, err = s.applyCharge(ctx, tx, attempt, charge)
			return err
		})
		if !database.IsConstraintViolation(err, "orders_active_pickup_code") {
			break
		}
	}
	if err != nil {
		return Order{}, fmt.Errorf("finish payment attempt %s of order %s: %w", attempt.ID, attempt.OrderID, err)
	}
	return order, nil
}

func (s *Service) applyCharge(ctx context.Context, tx *database.Tx, attempt payments.Attempt, charge payments.Charge) (Order, error) {
	order, err := lockOrder(ctx, tx, attempt.OrderID)
	if err != nil {
		return Order{}, err
	}
	wasPending, err := payments.RecordCharge(ctx, tx, attempt.ID, charge)
	if err != nil || !wasPending {
		return order, err
	}
	if charge.Status == payments.ChargeFailed {
		if err := s.restartHold(ctx, tx, order); err != nil {
			return Order{}, err
		}
		return readOrder(ctx, tx, order.ID)
	}
	order.IsPaymentPending = false
	if order.canBecome(StatusPaid) {
		issueReceipt(tx, order)
		err = s.applyTransition(ctx, tx, &order, transition{status: StatusPaid, actor: ActorCustomer})
	} else {
		err = s.refundOrder(ctx, tx, &order, termination{actor: ActorSystem, reason: *order.StatusReason, note: order.StatusNote})
	}
	return order, err
}
