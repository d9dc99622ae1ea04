package fakes

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"katouri/server/internal/apperror"
	"katouri/server/internal/database"
	"katouri/server/internal/payments"
)

// TimeoutAfterChargeToken is a payment token that is charged, then times out. No card produces it.
const TimeoutAfterChargeToken = "dev_timeout_after_charge"

// FakePaymentGateway approves any card, declines one ending in 0002 and times out on 0003.
// It keeps its ledger in tables of its own, so that it outlives the server like a real provider.
type FakePaymentGateway struct {
	pool *pgxpool.Pool
	// TimeoutDelay is how long a call that times out blocks, unless the context ends first.
	TimeoutDelay time.Duration
	// AfterCharge, if set, runs once a charge is in the ledger. Its error replaces the response.
	AfterCharge func() error
	// BeforeRefund, if set, runs before a refund enters the ledger. Its error fails the call.
	BeforeRefund func() error
}

// Ledger sums the money that the gateway has moved.
type Ledger struct {
	ChargeCount   int
	ChargedCents  int
	RefundCount   int
	RefundedCents int
}

// NewFakePaymentGateway creates the ledger's tables if they are missing.
func NewFakePaymentGateway(ctx context.Context, pool *pgxpool.Pool) (*FakePaymentGateway, error) {
	_, err := pool.Exec(ctx, `
		CREATE UNLOGGED TABLE IF NOT EXISTS fake_charges (
			attempt_id uuid PRIMARY KEY, amount_cents integer NOT NULL, status text NOT NULL);
		CREATE UNLOGGED TABLE IF NOT EXISTS fake_refunds (
			refund_id uuid PRIMARY KEY, attempt_id uuid NOT NULL, amount_cents integer NOT NULL)`)
	if err != nil {
		return nil, fmt.Errorf("create ledger of the fake payment gateway: %w", err)
	}
	return &FakePaymentGateway{pool: pool}, nil
}

// CreateCharge implements payments.PaymentGateway.
func (g *FakePaymentGateway) CreateCharge(ctx context.Context, request payments.ChargeRequest) (payments.Charge, error) {
	if strings.HasSuffix(request.PaymentToken, "0003") {
		return payments.Charge{}, g.waitForTimeout(ctx)
	}
	status := payments.ChargeSucceeded
	if strings.HasSuffix(request.PaymentToken, "0002") {
		status = payments.ChargeFailed
	}
	charge, err := g.decideCharge(ctx, request.AttemptID, request.AmountCents, status)
	if request.PaymentToken == TimeoutAfterChargeToken {
		return payments.Charge{}, g.waitForTimeout(ctx)
	}
	if err == nil && g.AfterCharge != nil {
		err = g.AfterCharge()
	}
	return charge, err
}

func (g *FakePaymentGateway) waitForTimeout(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, g.TimeoutDelay)
	defer cancel()
	<-ctx.Done()
	return ctx.Err()
}

// GetCharge implements payments.PaymentGateway.
func (g *FakePaymentGateway) GetCharge(ctx context.Context, attemptID uuid.UUID) (payments.Charge, error) {
	charge, err := database.QueryOne[payments.Charge](ctx, g.pool,
		`SELECT status, 'fake_' || attempt_id AS reference FROM fake_charges WHERE attempt_id = $1`, attemptID)
	if apperror.HasCode(err, apperror.NotFound) {
		return payments.Charge{Status: payments.ChargePending}, nil
	}
	return charge, err
}

// CancelCharge implements payments.PaymentGateway.
func (g *FakePaymentGateway) CancelCharge(ctx context.Context, attemptID uuid.UUID) (payments.Charge, error) {
	return g.decideCharge(ctx, attemptID, 0, payments.ChargeFailed)
}

// decideCharge keeps the first decision about an attempt, and returns it.
func (g *FakePaymentGateway) decideCharge(ctx context.Context, attemptID uuid.UUID, amountCents int, status payments.ChargeStatus) (payments.Charge, error) {
	return database.QueryOne[payments.Charge](ctx, g.pool, `
		INSERT INTO fake_charges VALUES ($1, $2, $3)
		ON CONFLICT (attempt_id) DO UPDATE SET status = fake_charges.status
		RETURNING status, 'fake_' || attempt_id AS reference`, attemptID, amountCents, status)
}

// RefundCharge implements payments.PaymentGateway.
func (g *FakePaymentGateway) RefundCharge(ctx context.Context, request payments.RefundRequest) error {
	if g.BeforeRefund != nil {
		if err := g.BeforeRefund(); err != nil {
			return err
		}
	}
	_, err := g.pool.Exec(ctx, `INSERT INTO fake_refunds VALUES ($1, $2, $3) ON CONFLICT DO NOTHING`,
		request.RefundID, request.AttemptID, request.AmountCents)
	return err
}

// GetLedger sums the successful charges and the refunds.
func (g *FakePaymentGateway) GetLedger(ctx context.Context) (Ledger, error) {
	return database.QueryOne[Ledger](ctx, g.pool, `
		SELECT * FROM
			(SELECT count(*) AS charge_count, coalesce(sum(amount_cents), 0) AS charged_cents
				FROM fake_charges WHERE status = 'succeeded') AS charges,
			(SELECT count(*) AS refund_count, coalesce(sum(amount_cents), 0) AS refunded_cents
				FROM fake_refunds) AS refunds`)
}
