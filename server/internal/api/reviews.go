package api

import (
	"context"
	"time"

	"katouri/server/internal/partners"
	"katouri/server/internal/reviews"
)

func (h *Handlers) PublishReview(ctx context.Context, request PublishReviewRequestObject) (PublishReviewResponseObject, error) {
	review, err := h.Reviews.PublishReview(ctx, reviews.Input{
		OrderID:    request.OrderID,
		CustomerID: getSession(ctx).UserID,
		StarCount:  request.Body.StarCount,
		Body:       getValueOrZero(request.Body.Body),
		PhotoID:    request.Body.PhotoID,
	})
	if err != nil {
		return nil, err
	}
	return PublishReview201JSONResponse(toReview(review)), nil
}

func (h *Handlers) GetOwnReview(ctx context.Context, request GetOwnReviewRequestObject) (GetOwnReviewResponseObject, error) {
	review, err := h.Reviews.GetCustomerReview(ctx, getSession(ctx).UserID, request.OrderID)
	if err != nil {
		return nil, err
	}
	return GetOwnReview200JSONResponse(toReview(review)), nil
}

func (h *Handlers) ListPartnerReviews(ctx context.Context, request ListPartnerReviewsRequestObject) (ListPartnerReviewsResponseObject, error) {
	pageRequest, err := parsePageRequest(request.Params.Limit, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	page, err := h.Reviews.ListPublicReviews(ctx, request.PartnerID, pageRequest)
	if err != nil {
		return nil, err
	}
	return ListPartnerReviews200JSONResponse{Items: mapSlice(page.Items, toReview), NextCursor: page.NextCursor}, nil
}

func (h *Handlers) ListReceivedReviews(ctx context.Context, request ListReceivedReviewsRequestObject) (ListReceivedReviewsResponseObject, error) {
	pageRequest, err := parsePageRequest(request.Params.Limit, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	page, err := h.Reviews.ListReviews(ctx, getPartner(ctx).ID, pageRequest)
	if err != nil {
		return nil, err
	}
	return ListReceivedReviews200JSONResponse{Items: mapSlice(page.Items, toReview), NextCursor: page.NextCursor}, nil
}

func (h *Handlers) ReplyToReview(ctx context.Context, request ReplyToReviewRequestObject) (ReplyToReviewResponseObject, error) {
	review, err := h.Reviews.ReplyToReview(ctx, getPartner(ctx).ID, request.ReviewID, request.Body.Body)
	if err != nil {
		return nil, err
	}
	return ReplyToReview200JSONResponse(toReview(review)), nil
}

func toReview(review reviews.Review) Review {
	view := Review{
		ID:           review.ID,
		StarCount:    review.StarCount,
		Body:         review.Body,
		Reply:        toReply(review.Reply, review.RepliedAt),
		CreatedAt:    review.CreatedAt,
		CustomerID:   review.CustomerID,
		CustomerName: review.CustomerName,
		PartnerID:    review.PartnerID,
		PartnerName:  review.PartnerName,
		OrderTitle:   review.OrderTitle,
	}
	if review.PhotoID != nil {
		view.Photo = new(toPhoto(*review.PhotoID))
	}
	return view
}

func toReply(body *string, repliedAt *time.Time) *Reply {
	if body == nil {
		return nil
	}
	return &Reply{Body: *body, CreatedAt: *repliedAt}
}

func toRating(rating partners.Rating) *Rating {
	if rating.ReviewCount == 0 {
		return nil
	}
	return &Rating{AverageTenths: rating.CalculateAverageTenths(), ReviewCount: rating.ReviewCount}
}
