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

func (s *Service) isRelayPointApproved(ctx context.Context, relayPointID uuid.UUID) (isApproved bool, err error) {
	err = s.Pool.QueryRow(ctx, `SELECT EXISTS (`+selectApprovedRelayPoints+`AND id = $1)`, relayPointID).Scan(&isApproved)
	if err != nil {
		return false, fmt.Errorf("find relay point %s: %w", relayPointID, err)
	}
	return isApproved, nil
}
