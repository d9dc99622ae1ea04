package devapp

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"katouri/server/internal/database"
	"katouri/server/internal/municipalities"
)

// RelayPointFixture describes a relay point.
type RelayPointFixture struct {
	Name       string
	Hours      string
	FeeCents   int
	IsApproved bool
	municipalities.Location
}

// NewRelayPointFixture returns an approved relay point in Cayenne, with a fee of 2.00 €.
func NewRelayPointFixture() RelayPointFixture {
	return RelayPointFixture{
		Name:       "Relais du Marché",
		Hours:      "Du mardi au samedi, de 6 h à 14 h",
		FeeCents:   200,
		IsApproved: true,
		Location: municipalities.Location{
			Address: "4 avenue du Président-Monnerville", MunicipalityCode: "97302", Latitude: 4.9362, Longitude: -52.3339,
		},
	}
}

// InsertRelayPoint adds a relay point without an administrator, and returns its ID.
func (a *App) InsertRelayPoint(ctx context.Context, fixture RelayPointFixture) (uuid.UUID, error) {
	relayPointID := database.NewID()
	_, err := a.Pool.Exec(ctx, `
		INSERT INTO relay_points (id, name, hours, fee_cents, is_approved,
			address, municipality_code, latitude, longitude, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)`,
		relayPointID, fixture.Name, fixture.Hours, fixture.FeeCents, fixture.IsApproved,
		fixture.Address, fixture.MunicipalityCode, fixture.Latitude, fixture.Longitude, a.Clock.Now())
	if err != nil {
		return uuid.Nil, fmt.Errorf("insert relay point %q: %w", fixture.Name, err)
	}
	return relayPointID, nil
}
