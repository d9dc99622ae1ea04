package notifications

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"katouri/server/internal/database"
)

// Kind is a group of notifications with one switch. It is a value of NotificationKind in openapi.yaml.
type Kind string

// The kinds.
const (
	KindNewBasket       Kind = "newBasket"
	KindRestock         Kind = "restock"
	KindMessage         Kind = "message"
	KindFarmAnswer      Kind = "farmAnswer"
	KindRelayDropOff    Kind = "relayDropOff"
	KindPayment         Kind = "payment"
	KindCancellation    Kind = "cancellation"
	KindRefund          Kind = "refund"
	KindFarmRequest     Kind = "farmRequest"
	KindRequestReminder Kind = "requestReminder"
	KindModeration      Kind = "moderation"
	KindPayout          Kind = "payout"
	KindPartnerAccount  Kind = "partnerAccount"
	KindDispute         Kind = "dispute"
	KindReview          Kind = "review"
)

// ListMutedKinds returns the kinds that a user has switched off.
func (s *Service) ListMutedKinds(ctx context.Context, userID uuid.UUID) ([]Kind, error) {
	kinds, err := database.QueryValues[Kind](ctx, s.pool,
		`SELECT kind FROM muted_notification_kinds WHERE user_id = $1 ORDER BY kind`, userID)
	if err != nil {
		return nil, fmt.Errorf("list muted notification kinds of user %s: %w", userID, err)
	}
	return kinds, nil
}

// SetKindMuted switches a kind off or on. A muted notification is stored as seen, and not pushed.
func (s *Service) SetKindMuted(ctx context.Context, userID uuid.UUID, kind Kind, isMuted bool) error {
	statement := `DELETE FROM muted_notification_kinds WHERE user_id = $1 AND kind = $2`
	if isMuted {
		statement = `INSERT INTO muted_notification_kinds (user_id, kind) VALUES ($1, $2) ON CONFLICT DO NOTHING`
	}
	if _, err := s.pool.Exec(ctx, statement, userID, kind); err != nil {
		return fmt.Errorf("switch notification kind %s of user %s: %w", kind, userID, err)
	}
	return nil
}
