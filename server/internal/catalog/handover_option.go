package catalog

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"katouri/server/internal/database"
)

// HandoverMode says where a customer receives a farm order.
type HandoverMode string

// The handover modes.
const (
	HandoverFarm     HandoverMode = "farm"
	HandoverRelay    HandoverMode = "relay"
	HandoverDelivery HandoverMode = "delivery"
)

// HandoverOption is farm pickup, one relay point, or delivery, with at least one weekly window.
type HandoverOption struct {
	ID            uuid.UUID
	PartnerID     uuid.UUID
	Mode          HandoverMode
	FeeCents      int
	WeeklyWindows []WeeklyWindow
	// RelayPointID and RelayPoint are nil unless the mode is HandoverRelay.
	RelayPointID *uuid.UUID
	RelayPoint   *RelayPoint
	// DeliveryMunicipalityCodes is empty unless the mode is HandoverDelivery.
	DeliveryMunicipalityCodes []string
	// ClosedPeriods are the farm's closures.
	ClosedPeriods ClosedPeriods
}

// fromOfferedOptions leaves out the options whose relay point is not approved.
const fromOfferedOptions = `
	FROM handover_options LEFT JOIN relay_points ON relay_points.id = relay_point_id
	WHERE relay_points.is_approved IS NOT FALSE `

// FindNextWindow returns the option's first window that starts at or after notBefore, outside
// the farm's closures.
func (o HandoverOption) FindNextWindow(notBefore time.Time) TimeWindow {
	var occurrences []TimeWindow
	for _, weeklyWindow := range o.WeeklyWindows {
		occurrence := weeklyWindow.findNextOccurrence(notBefore)
		for o.ClosedPeriods.HasOverlap(occurrence) {
			occurrence = weeklyWindow.findNextOccurrence(occurrence.End)
		}
		occurrences = append(occurrences, occurrence)
	}
	return slices.MinFunc(occurrences, compareWindowStarts)
}

// ListHandoverOptions returns what the farms offer: farm pickup, then relay points, then delivery.
func ListHandoverOptions(ctx context.Context, db database.Querier, farmIDs ...uuid.UUID) ([]HandoverOption, error) {
	options, err := database.QueryAll[HandoverOption](ctx, db, `
		SELECT handover_options.id, partner_id, mode, weekly_windows, relay_point_id, delivery_municipality_codes,
			ARRAY(SELECT ROW(starts_at, ends_at) FROM closures WHERE partner_id = handover_options.partner_id) AS closed_periods,
			(SELECT ROW(id, name, hours, fee_cents, ROW(address, municipality_code, latitude, longitude))
				FROM relay_points WHERE id = relay_point_id) AS relay_point,
			coalesce(relay_points.fee_cents, delivery_fee_cents, 0) AS fee_cents`+fromOfferedOptions+`
			AND partner_id = ANY($1)
		ORDER BY array_position(ARRAY['farm', 'relay', 'delivery'], mode), relay_points.name, relay_point_id`, farmIDs)
	if err != nil {
		return nil, fmt.Errorf("list handover options of farms %v: %w", farmIDs, err)
	}
	return options, nil
}
