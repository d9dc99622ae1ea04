package catalog

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"katouri/server/internal/database"
	"katouri/server/internal/municipalities"
)

// RelayPoint is a third party's premises, where farmers drop orders off.
type RelayPoint struct {
	ID       uuid.UUID
	Name     string
	Hours    string
	FeeCents int
	municipalities.Location
}

const (
	relayPointColumns         = `id, name, hours, fee_cents, address, municipality_code, latitude, longitude`
	selectApprovedRelayPoints = `SELECT ` + relayPointColumns + ` FROM relay_points WHERE is_approved `
)

// ListRelayPoints returns the approved relay points by name.
func (s *Service) ListRelayPoints(ctx context.Context) ([]RelayPoint, error) {
	relayPoints, err := database.QueryAll[RelayPoint](ctx, s.Pool, selectApprovedRelayPoints+`ORDER BY name, id`)
	if err != nil {
		return nil, fmt.Errorf("list relay points: %w", err)
	}
	return relayPoints, nil
}

// findRelayPoints returns those of the given relay points that are approved, by ID.
func findRelayPoints(ctx context.Context, db database.Querier, relayPointIDs ...uuid.UUID) (map[uuid.UUID]*RelayPoint, error) {
	relayPoints, err := database.QueryAll[RelayPoint](ctx, db, selectApprovedRelayPoints+`AND id = ANY($1)`, relayPointIDs)
	if err != nil {
		return nil, fmt.Errorf("find relay points %v: %w", relayPointIDs, err)
	}
	relayPointsByID := map[uuid.UUID]*RelayPoint{}
	for _, relayPoint := range relayPoints {
		relayPointsByID[relayPoint.ID] = &relayPoint
	}
	return relayPointsByID, nil
}
