package api

import (
	"context"

	"github.com/google/uuid"

	"katouri/server/internal/recurring"
)

func (h *Handlers) ListRecurringBaskets(ctx context.Context, _ ListRecurringBasketsRequestObject) (ListRecurringBasketsResponseObject, error) {
	overviews, err := h.Recurring.ListOverviews(ctx, getPartner(ctx).ID)
	return ListRecurringBaskets200JSONResponse{Items: mapSlice(overviews, h.toRecurringBasket)}, err
}

func (h *Handlers) CreateRecurringBasket(ctx context.Context, request CreateRecurringBasketRequestObject) (CreateRecurringBasketResponseObject, error) {
	recurringBasketID, err := h.Recurring.CreateBasket(ctx, getPartner(ctx), request.Body.ClientID, fromRecurringBasketInput(*request.Body))
	return CreateRecurringBasket201JSONResponse{ID: recurringBasketID}, err
}

func (h *Handlers) UpdateRecurringBasket(ctx context.Context, request UpdateRecurringBasketRequestObject) (UpdateRecurringBasketResponseObject, error) {
	err := h.Recurring.UpdateBasket(ctx, getPartner(ctx), request.RecurringBasketID, fromRecurringBasketInput(*request.Body))
	return UpdateRecurringBasket204Response{}, err
}

func (h *Handlers) DeleteRecurringBasket(ctx context.Context, request DeleteRecurringBasketRequestObject) (DeleteRecurringBasketResponseObject, error) {
	return DeleteRecurringBasket204Response{}, h.Recurring.DeleteBasket(ctx, getPartner(ctx).ID, request.RecurringBasketID)
}

func (h *Handlers) SetRecurringBasketPause(ctx context.Context, request SetRecurringBasketPauseRequestObject) (SetRecurringBasketPauseResponseObject, error) {
	err := h.Recurring.SetPaused(ctx, getPartner(ctx).ID, request.RecurringBasketID, request.Body.IsPaused)
	return SetRecurringBasketPause204Response{}, err
}

func (h *Handlers) ChangeOccurrence(ctx context.Context, request ChangeOccurrenceRequestObject) (ChangeOccurrenceResponseObject, error) {
	err := h.Recurring.ChangeOccurrence(ctx, getPartner(ctx).ID, request.RecurringBasketID, recurring.OccurrenceChange{
		DayStart:  fromCalendarDate(request.Body.Day),
		IsSkipped: request.Body.IsSkipped,
		Quantity:  request.Body.Quantity,
	})
	return ChangeOccurrence204Response{}, err
}

func fromRecurringBasketInput(input RecurringBasketInput) recurring.Template {
	return recurring.Template{
		BasketContent: fromBasketContentInput(input.BasketContentInput),
		Schedule: recurring.Schedule{
			Weekdays:        input.Schedule.Weekdays,
			StartMinute:     input.Schedule.StartMinute,
			DurationMinutes: input.Schedule.DurationMinutes,
			LeadMinutes:     input.Schedule.LeadMinutes,
		},
	}
}

func (h *Handlers) toRecurringBasket(overview recurring.Overview) RecurringBasket {
	return RecurringBasket{
		ID:                 overview.ID,
		Title:              overview.Title,
		Description:        overview.Description,
		Category:           BasketCategory(overview.Category),
		Allergens:          convertStrings[Allergen](overview.Allergens),
		Photo:              toPhoto(overview.PhotoID),
		OriginalValueCents: overview.OriginalValueCents,
		PriceCents:         overview.PriceCents,
		Quantity:           overview.Quantity,
		IsPaused:           overview.IsPaused,
		Occurrences:        mapSlice(overview.Occurrences, h.toOccurrence),
		Schedule: BasketSchedule{
			Weekdays:        overview.Weekdays,
			StartMinute:     overview.StartMinute,
			DurationMinutes: overview.DurationMinutes,
			LeadMinutes:     overview.LeadMinutes,
		},
	}
}

func (h *Handlers) toOccurrence(occurrence recurring.Occurrence) Occurrence {
	response := Occurrence{
		Day:         toCalendarDate(occurrence.DayStart),
		Status:      OccurrenceStatus(occurrence.Status),
		PublishesAt: occurrence.PublishesAt,
		Slot:        TimeWindow{Start: occurrence.Slot.Start, End: occurrence.Slot.End},
		Quantity:    occurrence.Quantity,
	}
	if occurrence.PublishedBasket != nil {
		response.Basket = new(h.toShopBasket(*occurrence.PublishedBasket))
	}
	return response
}

func (h *Handlers) findNextBasket(ctx context.Context, shopID uuid.UUID) (*NextBasket, error) {
	publication, err := h.Recurring.FindNextPublication(ctx, shopID)
	if err != nil || publication == nil {
		return nil, err
	}
	template, occurrence := publication.Template, publication.Occurrence
	return &NextBasket{
		Title:       template.Title,
		Photo:       toPhoto(template.PhotoID),
		PriceCents:  template.PriceCents,
		PublishesAt: occurrence.PublishesAt,
		Slot:        TimeWindow{Start: occurrence.Slot.Start, End: occurrence.Slot.End},
	}, nil
}
