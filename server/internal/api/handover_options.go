package api

import (
	"context"

	"katouri/server/internal/catalog"
)

func (h *Handlers) ListRelayPoints(ctx context.Context, _ ListRelayPointsRequestObject) (ListRelayPointsResponseObject, error) {
	relayPoints, err := h.Catalog.ListRelayPoints(ctx)
	if err != nil {
		return nil, err
	}
	return ListRelayPoints200JSONResponse{Items: mapSlice(relayPoints, toRelayPoint)}, nil
}

func (h *Handlers) SaveHandoverOption(ctx context.Context, request SaveHandoverOptionRequestObject) (SaveHandoverOptionResponseObject, error) {
	farmCatalog, err := h.Catalog.SaveHandoverOption(ctx, getPartner(ctx), catalog.HandoverOptionInput{
		Mode:                      catalog.HandoverMode(request.Body.Mode),
		WeeklyWindows:             mapSlice(request.Body.WeeklyWindows, fromWeeklyWindow),
		RelayPointID:              request.Body.RelayPointID,
		DeliveryFeeCents:          request.Body.DeliveryFeeCents,
		DeliveryMunicipalityCodes: getValueOrZero(request.Body.DeliveryMunicipalityCodes),
	})
	if err != nil {
		return nil, err
	}
	return SaveHandoverOption200JSONResponse(h.toFarmCatalog(farmCatalog)), nil
}

func (h *Handlers) RemoveHandoverOption(ctx context.Context, request RemoveHandoverOptionRequestObject) (RemoveHandoverOptionResponseObject, error) {
	return RemoveHandoverOption204Response{}, h.Catalog.RemoveHandoverOption(ctx, getPartner(ctx).ID, request.OptionID)
}

func toHandoverOption(option catalog.HandoverOption) HandoverOption {
	response := HandoverOption{
		ID:                        option.ID,
		Mode:                      HandoverMode(option.Mode),
		FeeCents:                  option.FeeCents,
		WeeklyWindows:             mapSlice(option.WeeklyWindows, toWeeklyWindow),
		DeliveryMunicipalityCodes: convertStrings[MunicipalityCode](option.DeliveryMunicipalityCodes),
	}
	if option.RelayPoint != nil {
		response.RelayPoint = new(toRelayPoint(*option.RelayPoint))
	}
	return response
}

func toRelayPoint(relayPoint catalog.RelayPoint) RelayPoint {
	return RelayPoint{
		ID:       relayPoint.ID,
		Name:     relayPoint.Name,
		Location: toLocation(relayPoint.Location),
		Hours:    relayPoint.Hours,
		FeeCents: relayPoint.FeeCents,
	}
}

func toWeeklyWindow(window catalog.WeeklyWindow) WeeklyWindow {
	return WeeklyWindow{Weekday: window.Weekday, StartMinute: window.StartMinute, EndMinute: window.EndMinute}
}

func fromWeeklyWindow(window WeeklyWindow) catalog.WeeklyWindow {
	return catalog.WeeklyWindow{Weekday: window.Weekday, StartMinute: window.StartMinute, EndMinute: window.EndMinute}
}
