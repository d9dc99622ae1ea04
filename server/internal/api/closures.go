package api

import (
	"context"

	"katouri/server/internal/catalog"
	"katouri/server/internal/clock"
)

func (h *Handlers) ListClosures(ctx context.Context, _ ListClosuresRequestObject) (ListClosuresResponseObject, error) {
	closures, err := h.Catalog.ListClosures(ctx, getPartner(ctx).ID)
	return ListClosures200JSONResponse{Items: mapSlice(closures, toClosure)}, err
}

func (h *Handlers) AddClosure(ctx context.Context, request AddClosureRequestObject) (AddClosureResponseObject, error) {
	firstDay, lastDay := fromCalendarDate(request.Body.FirstDay), fromCalendarDate(request.Body.LastDay)
	return AddClosure204Response{}, h.Catalog.AddClosure(ctx, getPartner(ctx).ID, firstDay, lastDay)
}

func (h *Handlers) RemoveClosure(ctx context.Context, request RemoveClosureRequestObject) (RemoveClosureResponseObject, error) {
	return RemoveClosure204Response{}, h.Catalog.RemoveClosure(ctx, getPartner(ctx).ID, request.ClosureID)
}

func toClosure(closure catalog.Closure) Closure {
	return Closure{
		ID:          closure.ID,
		ClosedDays:  toClosedDays(closure.TimeWindow),
		OrderCount:  closure.OrderCount,
		BasketCount: closure.BasketCount,
	}
}

func toClosedDays(period catalog.TimeWindow) ClosedDays {
	return ClosedDays{FirstDay: toCalendarDate(period.Start), LastDay: toCalendarDate(period.End.Add(-clock.Day))}
}
