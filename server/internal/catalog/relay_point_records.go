package catalog

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"katouri/server/internal/database"
)

// RelayPointStatus says whether farmers can offer a relay point.
type RelayPointStatus string

// The relay point statuses.
const (
	RelayPointPending     RelayPointStatus = "pending"
	RelayPointApproved    RelayPointStatus = "approved"
	RelayPointDeactivated RelayPointStatus = "deactivated"
)

// RelayPointRecord is a relay point as an administrator sees it.
type RelayPointRecord struct {
	RelayPoint
	Status RelayPointStatus
	// FarmCount counts the farms that have selected it.
	FarmCount int
	CreatedAt time.Time
}

const selectRelayPointRecords = `
	SELECT ` + relayPointColumns + `, created_at,
		CASE WHEN is_approved THEN 'approved' WHEN deactivated_at IS NULL THEN 'pending' ELSE 'deactivated' END AS status,
		(SELECT count(*) FROM handover_options WHERE relay_point_id = relay_points.id) AS farm_count
	FROM relay_points `

// GetRelayPointRecord returns a relay point of any status.
func (s *Service) GetRelayPointRecord(ctx context.Context, relayPointID uuid.UUID) (RelayPointRecord, error) {
	record, err := database.QueryOne[RelayPointRecord](ctx, s.Pool, selectRelayPointRecords+`WHERE id = $1`, relayPointID)
	if err != nil {
		return RelayPointRecord{}, fmt.Errorf("get relay point %s: %w", relayPointID, err)
	}
	return record, nil
}

// ListRelayPointRecords returns the relay points of every status, newest first.
func (s *Service) ListRelayPointRecords(ctx context.Context, page database.PageRequest) (database.Page[RelayPointRecord], error) {
	records, err := database.QueryAll[RelayPointRecord](ctx, s.Pool, selectRelayPointRecords+`
		WHERE (created_at, id) < ($1, $2) ORDER BY created_at DESC, id DESC LIMIT $3`,
		page.Before.Time, page.Before.ID, page.RowLimit)
	if err != nil {
		return database.Page[RelayPointRecord]{}, fmt.Errorf("list relay point records: %w", err)
	}
	return database.NewPage(records, page, func(record RelayPointRecord) database.Cursor {
		return database.Cursor{Time: record.CreatedAt, ID: record.ID}
	}), nil
}

// PendingRelayPoints await an administrator's decision.
var PendingRelayPoints = database.RowSet{Table: "relay_points", Condition: `NOT is_approved AND deactivated_at IS NULL`}
