package payments

import (
	"context"

	"github.com/google/uuid"
)

// PaymentGateway is the adapter of a card payment provider. Every call is keyed by our own attempt
// or refund ID and must be idempotent. An error means that the outcome is unknown.
type PaymentGateway interface {
	// CreateCharge charges the card that the token stands for.
	CreateCharge(ctx context.Context, request ChargeRequest) (Charge, error)
	// GetCharge returns ChargePending for an attempt that is undecided or unknown to the provider.
	GetCharge(ctx context.Context, attemptID uuid.UUID) (Charge, error)
	// CancelCharge guarantees that the attempt cannot succeed later, and returns its final state.
	CancelCharge(ctx context.Context, attemptID uuid.UUID) (Charge, error)
	// RefundCharge returns part or all of a successful charge.
	RefundCharge(ctx context.Context, request RefundRequest) error
}

// ChargeRequest asks for one charge. PaymentToken comes from the app's CardTokenizer.
type ChargeRequest struct {
	AttemptID    uuid.UUID
	AmountCents  int
	PaymentToken string
}

// RefundRequest asks for one refund of an attempt's charge.
type RefundRequest struct {
	RefundID    uuid.UUID
	AttemptID   uuid.UUID
	AmountCents int
}

// ChargeStatus is the state of a charge, and of the attempt that asked for it.
type ChargeStatus string

// The charge statuses.
const (
	ChargePending   ChargeStatus = "pending"
	ChargeSucceeded ChargeStatus = "succeeded"
	ChargeFailed    ChargeStatus = "failed"
)

// Charge is the provider's view of an attempt. Reference is the provider's own identifier.
type Charge struct {
	Status    ChargeStatus
	Reference string
}
