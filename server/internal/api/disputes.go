package api

import (
	"bytes"
	"context"

	"github.com/google/uuid"

	"katouri/server/internal/disputes"
	"katouri/server/internal/photos"
)

func (h *Handlers) OpenDispute(ctx context.Context, request OpenDisputeRequestObject) (OpenDisputeResponseObject, error) {
	dispute, err := h.Disputes.OpenDispute(ctx, disputes.Input{
		OrderID:     request.OrderID,
		CustomerID:  getSession(ctx).UserID,
		Reason:      disputes.Reason(request.Body.Reason),
		Description: request.Body.Description,
		PhotoID:     request.Body.PhotoID,
	})
	if err != nil {
		return nil, err
	}
	return OpenDispute201JSONResponse(toDispute(ctx, dispute)), nil
}

func (h *Handlers) GetDispute(ctx context.Context, request GetDisputeRequestObject) (GetDisputeResponseObject, error) {
	dispute, err := h.Disputes.GetDisputeOfParty(ctx, getSession(ctx).UserID, request.OrderID)
	if err != nil {
		return nil, err
	}
	return GetDispute200JSONResponse(toDispute(ctx, dispute)), nil
}

func (h *Handlers) ListReceivedDisputes(ctx context.Context, request ListReceivedDisputesRequestObject) (ListReceivedDisputesResponseObject, error) {
	pageRequest, err := parsePageRequest(request.Params.Limit, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	page, err := h.Disputes.ListPartnerDisputes(ctx, getPartner(ctx).ID, pageRequest)
	if err != nil {
		return nil, err
	}
	items := mapSlice(page.Items, func(dispute disputes.Dispute) Dispute { return toDispute(ctx, dispute) })
	return ListReceivedDisputes200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

func (h *Handlers) ReplyToDispute(ctx context.Context, request ReplyToDisputeRequestObject) (ReplyToDisputeResponseObject, error) {
	dispute, err := h.Disputes.ReplyToDispute(ctx, getSession(ctx).UserID, request.OrderID, request.Body.Body)
	if err != nil {
		return nil, err
	}
	return ReplyToDispute200JSONResponse(toDispute(ctx, dispute)), nil
}

func (h *Handlers) UploadDisputePhoto(ctx context.Context, request UploadDisputePhotoRequestObject) (UploadDisputePhotoResponseObject, error) {
	file, err := findFilePart(request.Body)
	if err != nil {
		return nil, err
	}
	photoID, err := h.Photos.StorePrivatePhoto(ctx, getSession(ctx).UserID, file)
	if err != nil {
		return nil, err
	}
	return UploadDisputePhoto201JSONResponse(toDisputePhoto(photoID)), nil
}

var photoSizes = map[PhotoSize]photos.Size{PhotoSizeCard: photos.SizeCard, PhotoSizeFull: photos.SizeFull}

func (h *Handlers) GetDisputePhoto(ctx context.Context, request GetDisputePhotoRequestObject) (GetDisputePhotoResponseObject, error) {
	if err := h.Disputes.RequirePhotoAccess(ctx, getSession(ctx).UserID, request.PhotoID); err != nil {
		return nil, err
	}
	content, err := h.Photos.ReadPrivatePhoto(request.PhotoID, photoSizes[request.Params.Size])
	if err != nil {
		return nil, err
	}
	return GetDisputePhoto200ImageJpegResponse{Body: bytes.NewReader(content)}, nil
}

func toDisputePhoto(photoID uuid.UUID) Photo {
	path := BasePath + "/dispute-photos/" + photoID.String()
	return Photo{ID: photoID, URL: path + "?size=full", CardURL: path + "?size=card"}
}

func toDispute(ctx context.Context, dispute disputes.Dispute) Dispute {
	view := Dispute{
		ID:              dispute.OrderID,
		Status:          DisputeStatus(dispute.Status),
		Reason:          DisputeReason(dispute.Reason),
		Description:     dispute.Description,
		Reply:           toReply(dispute.Reply, dispute.RepliedAt),
		CanReply:        dispute.CheckRepliable(getSession(ctx).UserID) == nil,
		DecisionNote:    dispute.DecisionNote,
		RefundedCents:   dispute.RefundedCents,
		DecidedAt:       dispute.DecidedAt,
		CreatedAt:       dispute.CreatedAt,
		CustomerName:    dispute.CustomerName,
		PartnerID:       dispute.PartnerID,
		PartnerName:     dispute.PartnerName,
		OrderTitle:      dispute.OrderTitle,
		OrderPhoto:      toPhoto(dispute.OrderPhotoID),
		OrderTotalCents: dispute.OrderTotalCents,
	}
	if dispute.PhotoID != nil {
		view.Photo = new(toDisputePhoto(*dispute.PhotoID))
	}
	return view
}
