package payouts

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"katouri/server/internal/database"
	"katouri/server/internal/orders"
)

// balance is all that no payout of a partner accounts for yet.
type balance struct {
	// payableEntries is sorted by OccurredAt.
	payableEntries  []Entry
	disputedEntries []Entry
	// lastPeriodStart is the period of the partner's latest payout, or nil.
	lastPeriodStart *time.Time
}

// selectUnsettledEntries caps an order's refunds at the partner's share, and subtracts the refunds
// that earlier items already hold. An order thus earns max(0, share - refunds) over all its items.
const selectUnsettledEntries = `
	SELECT orders.id AS order_id,
		CASE WHEN is_paid_out THEN 'deduction' ELSE 'sale' END AS kind,
		CASE WHEN is_paid_out THEN 0 ELSE share_cents END AS sale_cents,
		least(refunded.cents, share_cents) - settled.refund_cents AS refund_cents,
		CASE WHEN is_paid_out THEN refunded.last_created_at ELSE completed_at END AS occurred_at,
		EXISTS (SELECT FROM disputes WHERE order_id = orders.id AND disputes.status = 'open') AS is_disputed
	FROM orders,
		LATERAL (SELECT total_cents - service_fee_cents AS share_cents) AS share,
		LATERAL (
			SELECT coalesce(sum(amount_cents), 0) AS cents, max(created_at) AS last_created_at
			FROM refunds WHERE order_id = orders.id) AS refunded,
		LATERAL (
			SELECT count(*) > 0 AS is_paid_out, coalesce(sum(refund_cents), 0) AS refund_cents
			FROM payout_items WHERE order_id = orders.id) AS settled
	WHERE partner_id = $1 AND ` + orders.UnsettledCondition + `
	ORDER BY occurred_at, orders.id`

func readBalance(ctx context.Context, db database.Querier, partnerID uuid.UUID) (result balance, err error) {
	rows, err := database.QueryAll[struct {
		Entry
		IsDisputed bool
	}](ctx, db, selectUnsettledEntries, partnerID)
	if err != nil {
		return balance{}, fmt.Errorf("read unsettled orders of partner %s: %w", partnerID, err)
	}
	for _, row := range rows {
		if row.IsDisputed {
			result.disputedEntries = append(result.disputedEntries, row.Entry)
		} else {
			result.payableEntries = append(result.payableEntries, row.Entry)
		}
	}
	err = db.QueryRow(ctx, `SELECT max(period_start) FROM payouts WHERE partner_id = $1`, partnerID).Scan(&result.lastPeriodStart)
	if err != nil {
		return balance{}, fmt.Errorf("read last payout period of partner %s: %w", partnerID, err)
	}
	return result, nil
}

func sumAmountCents(entries []Entry) (totalCents int) {
	for _, entry := range entries {
		totalCents += entry.CalculateAmountCents()
	}
	return totalCents
}

// HasOutstandingPayouts reports whether a partner is still owed money: a payout is not sent, or the
// orders that are in none yet add up to a positive amount.
func HasOutstandingPayouts(ctx context.Context, db database.Querier, partnerID uuid.UUID) (bool, error) {
	// The balance is read first, so that a payout created in between is seen by the second query.
	balance, err := readBalance(ctx, db, partnerID)
	if err != nil {
		return false, err
	}
	var hasUnsentPayout bool
	err = db.QueryRow(ctx, `SELECT EXISTS (SELECT FROM payouts WHERE partner_id = $1 AND status <> 'sent')`, partnerID).Scan(&hasUnsentPayout)
	if err != nil {
		return false, fmt.Errorf("find unsent payout of partner %s: %w", partnerID, err)
	}
	return hasUnsentPayout || sumAmountCents(balance.payableEntries)+sumAmountCents(balance.disputedEntries) > 0, nil
}
