package recurring

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"katouri/server/internal/apperror"
	"katouri/server/internal/database"
	"katouri/server/internal/partners"
	"katouri/server/internal/realtime"
)

var publishedEvent = realtime.Event{Type: "recurringBasket.published", Data: struct{}{}}

// Publication is a scheduled occurrence with the template that it will publish.
type Publication struct {
	Template   Template
	Occurrence Occurrence
}

// FindNextPublication returns the earliest scheduled publication of a shop, or nil.
func (s *Service) FindNextPublication(ctx context.Context, shopID uuid.UUID) (*Publication, error) {
	now := s.Clock.Now()
	baskets, err := s.listBaskets(ctx, shopID, now)
	if err != nil {
		return nil, err
	}
	var next *Publication
	for _, basket := range baskets {
		occurrence := basket.findScheduledOccurrence(now)
		if occurrence != nil && (next == nil || occurrence.PublishesAt.Before(next.Occurrence.PublishesAt)) {
			next = &Publication{Template: basket.Template, Occurrence: *occurrence}
		}
	}
	return next, nil
}

func (b Basket) findDueOccurrence(now time.Time) *Occurrence {
	if occurrence := b.findScheduledOccurrence(now); occurrence != nil && !now.Before(occurrence.PublishesAt) {
		return occurrence
	}
	return nil
}

// PublishDueBaskets publishes each occurrence whose publication time has come and whose slot has not
// started. One recurring basket's failure does not stop the others.
func (s *Service) PublishDueBaskets(ctx context.Context) error {
	now := s.Clock.Now()
	candidates, err := database.QueryAll[Basket](ctx, s.Pool, selectBaskets+`WHERE NOT is_paused`, now)
	if err != nil {
		return fmt.Errorf("list recurring baskets: %w", err)
	}
	var failures []error
	for _, candidate := range candidates {
		if candidate.findDueOccurrence(now) == nil {
			continue
		}
		err := database.RunTransaction(ctx, s.Pool, func(tx *database.Tx) error {
			return s.publishDueOccurrence(ctx, tx, candidate.PartnerID, candidate.ID)
		})
		// NotFound means a deletion or a suspension since the candidates were read.
		if err != nil && !apperror.HasCode(err, apperror.NotFound) {
			failures = append(failures, fmt.Errorf("publish recurring basket %s: %w", candidate.ID, err))
		}
	}
	return errors.Join(failures...)
}

// publishDueOccurrence decides again under the lock, and records the day in the transaction that
// creates its basket. Concurrent runs therefore publish it once.
func (s *Service) publishDueOccurrence(ctx context.Context, tx *database.Tx, shopID, recurringBasketID uuid.UUID) error {
	// The lock orders the publication with a concurrent closure, suspension or account deletion.
	if _, err := tx.Exec(ctx, `SELECT FROM partners WHERE id = $1 FOR SHARE`, shopID); err != nil {
		return err
	}
	basket, err := s.lockBasket(ctx, tx, shopID, recurringBasketID)
	if err != nil {
		return err
	}
	occurrence := basket.findDueOccurrence(s.Clock.Now())
	if occurrence == nil {
		return nil
	}
	shop, err := partners.GetProfile(ctx, tx, shopID)
	if err != nil {
		return err
	}
	basketID, input := database.NewID(), basket.buildBasketInput(occurrence.Slot, occurrence.Quantity)
	if err := s.Catalog.InsertBasket(ctx, tx, shop.Partner, basketID, input); err != nil {
		return err
	}
	s.Publisher.PublishAfterCommit(tx, publishedEvent, shop.UserID)
	_, err = tx.Exec(ctx, `
		INSERT INTO recurring_basket_days (recurring_basket_id, day_start, basket_id) VALUES ($1, $2, $3)
		ON CONFLICT (recurring_basket_id, day_start) DO UPDATE SET basket_id = $3`,
		recurringBasketID, occurrence.DayStart, basketID)
	return err
}
