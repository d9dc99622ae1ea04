package disputes

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"katouri/server/internal/database"
)

func (d Dispute) getCreationCursor() database.Cursor {
	return database.Cursor{Time: d.CreatedAt, ID: d.OrderID}
}

func (d Dispute) getDecisionCursor() database.Cursor {
	return database.Cursor{Time: *d.DecidedAt, ID: d.OrderID}
}

// ListPartnerDisputes returns a partner's disputes, newest first.
func (s *Service) ListPartnerDisputes(ctx context.Context, partnerID uuid.UUID, page database.PageRequest) (database.Page[Dispute], error) {
	disputes, err := database.QueryAll[Dispute](ctx, s.Pool, selectDisputes+`
		WHERE disputes.partner_id = $1 AND (disputes.created_at, order_id) < ($2, $3)
		ORDER BY disputes.created_at DESC, order_id DESC LIMIT $4`, partnerID, page.Before.Time, page.Before.ID, page.RowLimit)
	if err != nil {
		return database.Page[Dispute]{}, fmt.Errorf("list disputes of partner %s: %w", partnerID, err)
	}
	return database.NewPage(disputes, page, Dispute.getCreationCursor), nil
}

// ListOpenDisputes returns the disputes that await a decision, oldest first.
func (s *Service) ListOpenDisputes(ctx context.Context, page database.PageRequest) (database.Page[Dispute], error) {
	disputes, err := database.QueryAll[Dispute](ctx, s.Pool, selectDisputes+`
		WHERE disputes.status = 'open' AND (disputes.created_at, order_id) > ($1, $2)
		ORDER BY disputes.created_at, order_id LIMIT $3`, page.After.Time, page.After.ID, page.RowLimit)
	if err != nil {
		return database.Page[Dispute]{}, fmt.Errorf("list open disputes: %w", err)
	}
	return database.NewPage(disputes, page, Dispute.getCreationCursor), nil
}

// ListDecidedDisputes returns the other disputes, latest decision first.
func (s *Service) ListDecidedDisputes(ctx context.Context, page database.PageRequest) (database.Page[Dispute], error) {
	disputes, err := database.QueryAll[Dispute](ctx, s.Pool, selectDisputes+`
		WHERE decided_at IS NOT NULL AND (decided_at, order_id) < ($1, $2)
		ORDER BY decided_at DESC, order_id DESC LIMIT $3`, page.Before.Time, page.Before.ID, page.RowLimit)
	if err != nil {
		return database.Page[Dispute]{}, fmt.Errorf("list decided disputes: %w", err)
	}
	return database.NewPage(disputes, page, Dispute.getDecisionCursor), nil
}

// OpenDisputes await a decision.
var OpenDisputes = database.RowSet{Table: "disputes", Condition: `status = 'open'`}
