// Package favourites manages the partners that users follow.
package favourites

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"katouri/server/internal/catalog"
	"katouri/server/internal/clock"
	"katouri/server/internal/database"
	"katouri/server/internal/municipalities"
	"katouri/server/internal/notifications"
	"katouri/server/internal/partners"
)

// Service provides the favourite operations.
type Service struct {
	Pool          *pgxpool.Pool
	Clock         clock.Clock
	Catalog       *catalog.Service
	Notifications *notifications.Service
}

// Favourite is a followed partner with what it offers now.
type Favourite struct {
	PartnerID uuid.UUID
	Type      partners.Type
	Name      string
	PhotoID   uuid.UUID
	municipalities.Location
	CreatedAt time.Time
	Offers    catalog.PartnerOffers `db:"-"`
}

// AddFavourite follows an approved partner. Repeating it changes nothing.
func (s *Service) AddFavourite(ctx context.Context, userID, partnerID uuid.UUID) error {
	if _, err := partners.GetProfile(ctx, s.Pool, partnerID); err != nil {
		return err
	}
	_, err := s.Pool.Exec(ctx,
		`INSERT INTO favourites (user_id, partner_id, created_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING`,
		userID, partnerID, s.Clock.Now())
	if err != nil {
		return fmt.Errorf("add partner %s to the favourites of user %s: %w", partnerID, userID, err)
	}
	return nil
}

// RemoveFavourite unfollows a partner. Repeating it changes nothing.
func (s *Service) RemoveFavourite(ctx context.Context, userID, partnerID uuid.UUID) error {
	if _, err := s.Pool.Exec(ctx, `DELETE FROM favourites WHERE user_id = $1 AND partner_id = $2`, userID, partnerID); err != nil {
		return fmt.Errorf("remove partner %s from the favourites of user %s: %w", partnerID, userID, err)
	}
	return nil
}

// ListPartnerIDs returns the ID of every partner that a user follows.
func (s *Service) ListPartnerIDs(ctx context.Context, userID uuid.UUID) ([]uuid.UUID, error) {
	partnerIDs, err := database.QueryValues[uuid.UUID](ctx, s.Pool,
		`SELECT partner_id FROM favourites WHERE user_id = $1 ORDER BY partner_id`, userID)
	if err != nil {
		return nil, fmt.Errorf("list favourite partner IDs of user %s: %w", userID, err)
	}
	return partnerIDs, nil
}

// ListFavourites returns a user's favourites, latest first. It leaves out suspended partners.
func (s *Service) ListFavourites(ctx context.Context, userID uuid.UUID, pageRequest database.PageRequest) (database.Page[Favourite], error) {
	rows, err := database.QueryAll[Favourite](ctx, s.Pool, `
		SELECT partner_id, type, name, photo_id, address, municipality_code, latitude, longitude, favourites.created_at
		FROM favourites JOIN partners ON partners.id = partner_id
		WHERE favourites.user_id = $1 AND status = 'approved' AND (favourites.created_at, partner_id) < ($2, $3)
		ORDER BY favourites.created_at DESC, partner_id DESC LIMIT $4`,
		userID, pageRequest.Before.Time, pageRequest.Before.ID, pageRequest.RowLimit)
	if err != nil {
		return database.Page[Favourite]{}, fmt.Errorf("list favourites of user %s: %w", userID, err)
	}
	page := database.NewPage(rows, pageRequest, func(favourite Favourite) database.Cursor {
		return database.Cursor{Time: favourite.CreatedAt, ID: favourite.PartnerID}
	})
	return page, s.attachOffers(ctx, page.Items)
}

func (s *Service) attachOffers(ctx context.Context, favourites []Favourite) error {
	var partnerIDs []uuid.UUID
	for _, favourite := range favourites {
		partnerIDs = append(partnerIDs, favourite.PartnerID)
	}
	offersByPartnerID, err := s.Catalog.ListPartnerOffers(ctx, partnerIDs...)
	for index, favourite := range favourites {
		favourites[index].Offers = offersByPartnerID[favourite.PartnerID]
	}
	return err
}
