package catalog

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"katouri/server/internal/apperror"
	"katouri/server/internal/clock"
	"katouri/server/internal/database"
)

const (
	maxClosureDaysAhead = 365
	// closureNoticePeriod is how long before its start a closure shows on the partner's page.
	closureNoticePeriod = 14 * clock.Day
)

// ClosedPeriods are a partner's closures. Each runs from one midnight in Cayenne to a later one.
type ClosedPeriods []TimeWindow

// HasOverlap reports whether any part of window lies in a closure.
func (p ClosedPeriods) HasOverlap(window TimeWindow) bool {
	return slices.ContainsFunc(p, func(period TimeWindow) bool {
		return window.Start.Before(period.End) && window.End.After(period.Start)
	})
}

// Closure is a closed period as its partner sees it. The counts are the open orders and the live
// baskets that fall in it, which a closure never cancels.
type Closure struct {
	ID uuid.UUID
	TimeWindow
	OrderCount  int
	BasketCount int
}

// ListClosures returns a partner's current and future closures, earliest first.
func (s *Service) ListClosures(ctx context.Context, partnerID uuid.UUID) ([]Closure, error) {
	closures, err := database.QueryAll[Closure](ctx, s.Pool, `
		SELECT id, starts_at AS start, ends_at AS end,
			(SELECT count(*) FROM orders WHERE partner_id = $1 AND status = 'paid' AND paid_at IS NOT NULL
				AND window_start < ends_at AND window_end > starts_at)
			+ (SELECT count(*) FROM orders WHERE partner_id = $1 AND status IN ('accepted', 'partial') AND EXISTS (
				SELECT FROM handover_offers AS offers
				WHERE order_id = orders.id AND offers.window_start < ends_at AND offers.window_end > starts_at))
				AS order_count,
			(SELECT count(*) FROM baskets WHERE partner_id = $1 AND status IN ('published', 'soldOut')
				AND slot_start < ends_at AND slot_end > greatest(starts_at, $2)) AS basket_count
		FROM closures WHERE partner_id = $1 AND ends_at > $2 ORDER BY ends_at`, partnerID, s.Clock.Now())
	if err != nil {
		return nil, fmt.Errorf("list closures of partner %s: %w", partnerID, err)
	}
	return closures, nil
}

// FindAnnouncedClosure returns the closure that a partner's page shows, or nil.
func (s *Service) FindAnnouncedClosure(ctx context.Context, partnerID uuid.UUID) (*TimeWindow, error) {
	now := s.Clock.Now()
	period, err := database.QueryOne[TimeWindow](ctx, s.Pool, `
		SELECT starts_at AS start, ends_at AS end FROM closures
		WHERE partner_id = $1 AND ends_at > $2 AND starts_at <= $3 ORDER BY ends_at LIMIT 1`,
		partnerID, now, now.Add(closureNoticePeriod))
	if apperror.HasCode(err, apperror.NotFound) {
		return nil, nil
	}
	if err != nil {
		return nil, fmt.Errorf("find announced closure of partner %s: %w", partnerID, err)
	}
	return &period, nil
}

// AddClosure closes the days from firstDay to lastDay, both given as their midnight in Cayenne.
// It merges the closures that overlap or touch them, so the end of a closure is always a reopening.
func (s *Service) AddClosure(ctx context.Context, partnerID uuid.UUID, firstDay, lastDay time.Time) error {
	if err := validateClosedDays(firstDay, lastDay, clock.GetDayStart(s.Clock.Now())); err != nil {
		return err
	}
	err := database.RunTransaction(ctx, s.Pool, func(tx *database.Tx) error {
		// Without the lock, two concurrent additions would not see each other.
		if _, err := tx.Exec(ctx, `SELECT FROM partners WHERE id = $1 FOR NO KEY UPDATE`, partnerID); err != nil {
			return err
		}
		_, err := tx.Exec(ctx, `
			WITH merged AS (
				DELETE FROM closures WHERE partner_id = $2 AND ends_at >= $3 AND starts_at <= $4
				RETURNING starts_at, ends_at)
			INSERT INTO closures (id, partner_id, starts_at, ends_at)
			SELECT $1, $2, least($3, min(starts_at)), greatest($4, max(ends_at)) FROM merged`,
			database.NewID(), partnerID, firstDay, lastDay.Add(clock.Day))
		return err
	})
	if err != nil {
		return fmt.Errorf("add closure of partner %s: %w", partnerID, err)
	}
	return nil
}

func validateClosedDays(firstDay, lastDay, today time.Time) error {
	violations := apperror.Violations{}
	if firstDay.Before(today) {
		violations.Add("firstDay", apperror.InPast)
	}
	if lastDay.Before(firstDay) {
		violations.Add("lastDay", apperror.BeforeStart)
	}
	if lastDay.Sub(today) > maxClosureDaysAhead*clock.Day {
		violations.AddLimit("lastDay", apperror.TooFarAhead, maxClosureDaysAhead)
	}
	return violations.Err()
}

// RemoveClosure reopens the days of a closure.
func (s *Service) RemoveClosure(ctx context.Context, partnerID, closureID uuid.UUID) error {
	result, err := s.Pool.Exec(ctx, `DELETE FROM closures WHERE id = $1 AND partner_id = $2`, closureID, partnerID)
	if err != nil {
		return fmt.Errorf("remove closure %s: %w", closureID, err)
	}
	if result.RowsAffected() == 0 {
		return apperror.New(apperror.NotFound, "partner %s has no closure %s", partnerID, closureID)
	}
	return nil
}

// DeleteExpiredClosures removes the closures that have ended.
func (s *Service) DeleteExpiredClosures(ctx context.Context) error {
	if _, err := s.Pool.Exec(ctx, `DELETE FROM closures WHERE ends_at <= $1`, s.Clock.Now()); err != nil {
		return fmt.Errorf("delete expired closures: %w", err)
	}
	return nil
}
