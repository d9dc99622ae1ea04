package api

import (
	"context"

	"katouri/server/internal/localization"
	"katouri/server/internal/payouts"
)

func (h *Handlers) GetPayoutSummary(ctx context.Context, _ GetPayoutSummaryRequestObject) (GetPayoutSummaryResponseObject, error) {
	summary, err := h.Payouts.GetSummary(ctx, getPartner(ctx).ID)
	if err != nil {
		return nil, err
	}
	return GetPayoutSummary200JSONResponse{
		NextPayoutAt:       summary.NextPayoutAt.UTC(),
		NextAmountCents:    summary.NextAmountCents,
		DisputedCents:      summary.DisputedCents,
		DebtCents:          summary.DebtCents,
		WeekStart:          summary.WeekStart.UTC(),
		WeekEarningsCents:  summary.WeekEarningsCents,
		DailyEarningsCents: summary.DailyEarningsCents[:],
	}, nil
}

func (h *Handlers) ListPayouts(ctx context.Context, request ListPayoutsRequestObject) (ListPayoutsResponseObject, error) {
	pageRequest, err := parsePageRequest(request.Params.Limit, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	page, err := h.Payouts.ListPartnerPayouts(ctx, getPartner(ctx).ID, pageRequest)
	if err != nil {
		return nil, err
	}
	return ListPayouts200JSONResponse{Items: mapSlice(page.Items, toPayout), NextCursor: page.NextCursor}, nil
}

func (h *Handlers) GetPayout(ctx context.Context, request GetPayoutRequestObject) (GetPayoutResponseObject, error) {
	payout, err := h.Payouts.GetPartnerPayout(ctx, getPartner(ctx).ID, request.PayoutID)
	if err != nil {
		return nil, err
	}
	return GetPayout200JSONResponse(toPayout(payout)), nil
}

func (h *Handlers) ListPayoutItems(ctx context.Context, request ListPayoutItemsRequestObject) (ListPayoutItemsResponseObject, error) {
	pageRequest, err := parsePageRequest(request.Params.Limit, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	payout, err := h.Payouts.GetPartnerPayout(ctx, getPartner(ctx).ID, request.PayoutID)
	if err != nil {
		return nil, err
	}
	page, err := h.Payouts.ListItems(ctx, payout, pageRequest)
	if err != nil {
		return nil, err
	}
	return ListPayoutItems200JSONResponse{Items: mapSlice(page.Items, toPayoutItem), NextCursor: page.NextCursor}, nil
}

func (h *Handlers) GetPayoutStatement(ctx context.Context, request GetPayoutStatementRequestObject) (GetPayoutStatementResponseObject, error) {
	payout, err := h.Payouts.GetPartnerPayout(ctx, getPartner(ctx).ID, request.PayoutID)
	if err != nil {
		return nil, err
	}
	statement, err := h.Payouts.BuildStatement(ctx, payout, localization.New(string(getValueOrZero(request.Params.Language))))
	if err != nil {
		return nil, err
	}
	return GetPayoutStatement200JSONResponse{FileName: statement.FileName, Content: statement.Content}, nil
}

func toPayout(payout payouts.Payout) Payout {
	return Payout{
		ID:              payout.ID,
		Reference:       payout.FormatReference(),
		PeriodStart:     toCalendarDate(payout.PeriodStart),
		PeriodEnd:       toCalendarDate(payout.GetLastDay()),
		OrderCount:      payout.OrderCount,
		SaleCents:       payout.SaleCents,
		RefundCents:     payout.RefundCents,
		AmountCents:     payout.AmountCents,
		Status:          PayoutStatus(payout.Status),
		StatusChangedAt: payout.StatusChangedAt,
		FailureReason:   payout.FailureReason,
		MaskedIban:      payout.MaskedIBAN,
	}
}

func toPayoutItem(item payouts.Item) PayoutItem {
	return PayoutItem{
		ID:          item.ID,
		OrderID:     item.OrderID,
		Kind:        PayoutItemKind(item.Kind),
		Title:       item.Title,
		Photo:       toPhoto(item.PhotoID),
		BasketCount: item.BasketCount,
		SaleCents:   item.SaleCents,
		RefundCents: item.RefundCents,
		AmountCents: item.CalculateAmountCents(),
		OccurredAt:  item.OccurredAt,
	}
}
