package privacy

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"katouri/server/internal/apperror"
	"katouri/server/internal/database"
	"katouri/server/internal/orders"
	"katouri/server/internal/payouts"
)

var codeDeletionBlocked = apperror.NewConflictCode("deletion_blocked")

// Blocker is something that must end before an account can be deleted. Kind is a value of
// DeletionBlocker's kind in openapi.yaml.
type Blocker struct {
	Kind  string
	Count int
}

// BlockedError is the refusal of a deletion.
type BlockedError struct{ Blockers []Blocker }

func (e BlockedError) Error() string {
	return fmt.Sprintf("deletion is blocked by %v", e.Blockers)
}

func (e BlockedError) Unwrap() error {
	return apperror.New(codeDeletionBlocked, "%s", e.Error())
}

// ListDeletionBlockers returns what keeps a user's account from being deleted now.
func (s *Service) ListDeletionBlockers(ctx context.Context, userID uuid.UUID) ([]Blocker, error) {
	subject, err := readSubject(ctx, s.Pool, userID)
	if err != nil {
		return nil, fmt.Errorf("read user %s: %w", userID, err)
	}
	return s.listBlockers(ctx, s.Pool, subject)
}

// listBlockers reads in the order of an order's life, so that one that advances meanwhile is still found.
func (s *Service) listBlockers(ctx context.Context, db database.Querier, subject subject) ([]Blocker, error) {
	placedCount, receivedCount, err := orders.CountActiveOrders(ctx, db, subject.UserID, subject.PartnerID, s.Clock.Now())
	if err != nil {
		return nil, err
	}
	var disputeCount int
	err = db.QueryRow(ctx, `SELECT count(*) FROM disputes WHERE status = 'open' AND (customer_id = $1 OR partner_id = $2)`,
		subject.UserID, subject.PartnerID).Scan(&disputeCount)
	if err != nil {
		return nil, fmt.Errorf("count open disputes of user %s: %w", subject.UserID, err)
	}
	blockers := []Blocker{{"placedOrders", placedCount}, {"receivedOrders", receivedCount}, {"disputes", disputeCount}}
	isOwedMoney, err := payouts.HasOutstandingPayouts(ctx, db, subject.PartnerID)
	if isOwedMoney {
		blockers = append(blockers, Blocker{"payouts", 1})
	}
	return slices.DeleteFunc(blockers, func(blocker Blocker) bool { return blocker.Count == 0 }), err
}
