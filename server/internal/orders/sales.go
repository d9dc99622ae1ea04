package orders

import (
	"context"
	"fmt"
	"time"

	"katouri/server/internal/clock"
	"katouri/server/internal/database"
)

// salesSummaryDelay leaves a payment that was stamped just before midnight time to commit.
const salesSummaryDelay = 30 * time.Minute

// SalesSummary adds up the payments of one period. A later refund does not change it.
type SalesSummary struct {
	PeriodStart     time.Time
	OrderCount      int
	TotalCents      int
	ServiceFeeCents int
}

// selectUnsummarizedSales adds up, by day, the payments before $1 that daily_sales does not hold yet.
// $1 is a midnight in Cayenne.
const selectUnsummarizedSales = `
	SELECT date_bin('24 hours', paid_at, $1) AS day_start, count(*) AS order_count,
		sum(total_cents) AS total_cents, sum(service_fee_cents) AS service_fee_cents
	FROM orders
	WHERE paid_at < $1 AND paid_at >= (SELECT coalesce(max(day_start) + '24 hours', '-infinity') FROM daily_sales)
	GROUP BY 1`

// SummarizeSales stores the totals of the days that have ended, so that ListWeeklySales reads only
// the current day's orders.
func (s *Service) SummarizeSales(ctx context.Context) error {
	_, err := s.Pool.Exec(ctx, `
		INSERT INTO daily_sales (day_start, order_count, total_cents, service_fee_cents)`+selectUnsummarizedSales+`
		ON CONFLICT DO NOTHING`, clock.GetDayStart(s.Clock.Now().Add(-salesSummaryDelay)))
	if err != nil {
		return fmt.Errorf("summarize sales: %w", err)
	}
	return nil
}

// ListWeeklySales returns the last weekCount weeks, oldest first. The last one is the current week.
func (s *Service) ListWeeklySales(ctx context.Context, weekCount int) ([]SalesSummary, error) {
	weeks, err := database.QueryAll[SalesSummary](ctx, s.Pool, `
		WITH days AS (
			SELECT day_start, order_count, total_cents, service_fee_cents FROM daily_sales
			UNION ALL `+selectUnsummarizedSales+`
		), weeks AS (
			SELECT $1 - week_offset * interval '168 hours' AS period_start FROM generate_series(1, $2) AS week_offset)
		SELECT period_start, coalesce(sum(order_count), 0) AS order_count, coalesce(sum(total_cents), 0) AS total_cents,
			coalesce(sum(service_fee_cents), 0) AS service_fee_cents
		FROM weeks LEFT JOIN days ON date_bin('168 hours', day_start, $1) = period_start
		GROUP BY period_start ORDER BY period_start`, clock.GetWeekStart(s.Clock.Now()).Add(clock.Week), weekCount)
	if err != nil {
		return nil, fmt.Errorf("list sales of %d weeks: %w", weekCount, err)
	}
	return weeks, nil
}
