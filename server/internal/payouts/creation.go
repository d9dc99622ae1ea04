package payouts

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"katouri/server/internal/audit"
	"katouri/server/internal/clock"
	"katouri/server/internal/database"
	"katouri/server/internal/orders"
)

// AuditActionRun is the audit action of RunPayoutJob.
const AuditActionRun audit.Action = "payout.run"

// CreateDuePayouts is the scheduled job.
func (s *Service) CreateDuePayouts(ctx context.Context) error {
	_, err := s.createPayouts(ctx)
	return err
}

// RunPayoutJob runs the job at an administrator's request, and returns how many payouts it created.
func (s *Service) RunPayoutJob(ctx context.Context, administratorID uuid.UUID) (payoutCount int, err error) {
	err = database.RunTransaction(ctx, s.Pool, func(tx *database.Tx) error {
		return audit.Record(ctx, tx, audit.Entry{AdministratorID: administratorID, Action: AuditActionRun, CreatedAt: s.Clock.Now()})
	})
	if err != nil {
		return 0, err
	}
	return s.createPayouts(ctx)
}

// createPayouts uses one transaction per partner, so that a failure delays no other partner.
func (s *Service) createPayouts(ctx context.Context) (payoutCount int, err error) {
	periodStart := getLastDuePeriodStart(s.Clock.Now())
	partnerIDs, err := database.QueryValues[uuid.UUID](ctx, s.Pool, `
		SELECT id FROM partners
		WHERE status = 'approved'
			AND EXISTS (SELECT FROM orders WHERE partner_id = partners.id AND completed_at < $2 AND `+orders.UnsettledCondition+`)
			AND NOT EXISTS (SELECT FROM payouts WHERE partner_id = partners.id AND period_start = $1)
		ORDER BY id`, periodStart, periodStart.Add(clock.Week))
	if err != nil {
		return 0, fmt.Errorf("list partners with due orders: %w", err)
	}
	var partnerErrors error
	for _, partnerID := range partnerIDs {
		count, err := s.createPartnerPayouts(ctx, partnerID)
		payoutCount, partnerErrors = payoutCount+count, errors.Join(partnerErrors, err)
	}
	return payoutCount, partnerErrors
}

func (s *Service) createPartnerPayouts(ctx context.Context, partnerID uuid.UUID) (payoutCount int, err error) {
	var drafts []draft
	err = database.RunTransaction(ctx, s.Pool, func(tx *database.Tx) error {
		balance, err := lockBalance(ctx, tx, partnerID)
		if err != nil {
			return err
		}
		drafts = balance.planPayouts(s.Clock.Now())
		for _, draft := range drafts {
			if err := s.storeDraft(ctx, tx, partnerID, draft); err != nil {
				return err
			}
		}
		return nil
	})
	if err != nil {
		return 0, fmt.Errorf("create payouts of partner %s: %w", partnerID, err)
	}
	return len(drafts), nil
}

// lockBalance reads after it locks, so it sees the refunds and the payouts committed while it waited.
// An order that became unsettled in between is not locked, and is left to the next payout.
func lockBalance(ctx context.Context, tx *database.Tx, partnerID uuid.UUID) (balance, error) {
	orderIDs, err := orders.LockUnsettledOrders(ctx, tx, partnerID)
	if err != nil {
		return balance{}, err
	}
	isLocked := make(map[uuid.UUID]bool, len(orderIDs))
	for _, orderID := range orderIDs {
		isLocked[orderID] = true
	}
	result, err := readBalance(ctx, tx, partnerID)
	result.payableEntries = slices.DeleteFunc(result.payableEntries, func(entry Entry) bool { return !isLocked[entry.OrderID] })
	return result, err
}

func (s *Service) storeDraft(ctx context.Context, tx *database.Tx, partnerID uuid.UUID, draft draft) error {
	payout, err := s.insertPayout(ctx, tx, partnerID, draft)
	if err != nil {
		return fmt.Errorf("insert payout of period %s: %w", draft.periodStart, err)
	}
	var orderIDs []uuid.UUID
	for _, entry := range draft.entries {
		orderIDs = append(orderIDs, entry.OrderID)
		insertItem(tx, payout.ID, entry)
	}
	if err := orders.MarkOrdersSettled(ctx, tx, orderIDs); err != nil {
		return err
	}
	return s.notifyPartners(ctx, tx, payout)
}

func (s *Service) insertPayout(ctx context.Context, tx *database.Tx, partnerID uuid.UUID, draft draft) (Payout, error) {
	var orderCount, saleCents, refundCents int
	for _, entry := range draft.entries {
		saleCents, refundCents = saleCents+entry.SaleCents, refundCents+entry.RefundCents
		if entry.Kind == KindSale {
			orderCount++
		}
	}
	payoutID := database.NewID()
	_, err := tx.Exec(ctx, `
		INSERT INTO payouts (id, partner_id, period_start, order_count, sale_cents, refund_cents, status, status_changed_at, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, 'pending', $7, $7)`,
		payoutID, partnerID, draft.periodStart, orderCount, saleCents, refundCents, s.Clock.Now())
	if err != nil {
		return Payout{}, err
	}
	return database.QueryOne[Payout](ctx, tx, selectPayouts+`WHERE payouts.id = $1`, payoutID)
}
