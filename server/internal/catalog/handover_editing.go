package catalog

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"katouri/server/internal/apperror"
	"katouri/server/internal/database"
	"katouri/server/internal/municipalities"
	"katouri/server/internal/partners"
)

// HandoverOptionInput describes one option. Each mode takes its own fields, and no other's.
type HandoverOptionInput struct {
	Mode                      HandoverMode
	WeeklyWindows             []WeeklyWindow
	RelayPointID              *uuid.UUID
	DeliveryFeeCents          *int
	DeliveryMunicipalityCodes []string
}

// SaveHandoverOption creates an option, or replaces the farm's option of the same mode and relay point.
func (s *Service) SaveHandoverOption(ctx context.Context, farm partners.Partner, input HandoverOptionInput) (FarmCatalog, error) {
	if err := farm.RequireApproved(); err != nil {
		return FarmCatalog{}, err
	}
	if err := s.validateHandoverOption(ctx, input); err != nil {
		return FarmCatalog{}, err
	}
	weeklyWindows := slices.Compact(slices.SortedFunc(slices.Values(input.WeeklyWindows), compareWeeklyWindows))
	_, err := s.Pool.Exec(ctx, `
		INSERT INTO handover_options (id, partner_id, mode, relay_point_id,
			delivery_fee_cents, delivery_municipality_codes, weekly_windows)
		VALUES ($1, $2, $3, $4, $5, $6, $7)
		ON CONFLICT ON CONSTRAINT handover_options_identity
		DO UPDATE SET delivery_fee_cents = $5, delivery_municipality_codes = $6, weekly_windows = $7`,
		database.NewID(), farm.ID, input.Mode, input.RelayPointID,
		input.DeliveryFeeCents, input.DeliveryMunicipalityCodes, weeklyWindows)
	if err != nil {
		return FarmCatalog{}, fmt.Errorf("save handover option with mode %s of farm %s: %w", input.Mode, farm.ID, err)
	}
	return s.GetFarmCatalog(ctx, farm.ID)
}

// RemoveHandoverOption stops offering an option. Answered orders keep their own copy of it.
func (s *Service) RemoveHandoverOption(ctx context.Context, farmID, optionID uuid.UUID) error {
	result, err := s.Pool.Exec(ctx, `DELETE FROM handover_options WHERE id = $1 AND partner_id = $2`, optionID, farmID)
	if err != nil {
		return fmt.Errorf("remove handover option %s: %w", optionID, err)
	}
	if result.RowsAffected() == 0 {
		return apperror.New(apperror.NotFound, "farm %s has no handover option %s", farmID, optionID)
	}
	return nil
}

func (s *Service) validateHandoverOption(ctx context.Context, input HandoverOptionInput) error {
	violations := checkModeFields(input)
	for index, window := range input.WeeklyWindows {
		if window.EndMinute <= window.StartMinute {
			violations.Add(fmt.Sprintf("weeklyWindows.%d.endMinute", index), apperror.BeforeStart)
		}
	}
	for _, code := range input.DeliveryMunicipalityCodes {
		if _, isKnown := municipalities.Find(code); !isKnown {
			violations.Add("deliveryMunicipalityCodes", apperror.Invalid)
		}
	}
	if input.RelayPointID != nil {
		isApproved, err := s.isRelayPointApproved(ctx, *input.RelayPointID)
		if err != nil {
			return err
		}
		if !isApproved {
			violations.Add("relayPointId", apperror.Invalid)
		}
	}
	return violations.Err()
}

func checkModeFields(input HandoverOptionInput) apperror.Violations {
	violations := apperror.Violations{}
	checkField := func(field string, mode HandoverMode, isSet bool) {
		if input.Mode == mode && !isSet {
			violations.Add(field, apperror.Required)
		}
		if input.Mode != mode && isSet {
			violations.Add(field, apperror.Invalid)
		}
	}
	checkField("relayPointId", HandoverRelay, input.RelayPointID != nil)
	checkField("deliveryFeeCents", HandoverDelivery, input.DeliveryFeeCents != nil)
	checkField("deliveryMunicipalityCodes", HandoverDelivery, len(input.DeliveryMunicipalityCodes) > 0)
	return violations
}
