package api

import (
	"context"

	"katouri/server/internal/moderation"
)

func (h *Handlers) ReportContent(ctx context.Context, request ReportContentRequestObject) (ReportContentResponseObject, error) {
	return ReportContent204Response{}, h.Moderation.ReportContent(ctx, moderation.ReportInput{
		ReporterID: getSession(ctx).UserID,
		TargetType: moderation.TargetType(request.Body.Target.Type),
		TargetID:   request.Body.Target.ID,
		Reason:     moderation.Reason(request.Body.Reason),
		Details:    getValueOrZero(request.Body.Details),
	})
}

func (h *Handlers) BlockCorrespondent(ctx context.Context, request BlockCorrespondentRequestObject) (BlockCorrespondentResponseObject, error) {
	return BlockCorrespondent204Response{}, h.Moderation.BlockCorrespondent(ctx, getSession(ctx).UserID, request.ConversationID)
}

func (h *Handlers) UnblockCorrespondent(ctx context.Context, request UnblockCorrespondentRequestObject) (UnblockCorrespondentResponseObject, error) {
	return UnblockCorrespondent204Response{}, h.Moderation.UnblockCorrespondent(ctx, getSession(ctx).UserID, request.ConversationID)
}

func (h *Handlers) ListBlockedConversations(ctx context.Context, request ListBlockedConversationsRequestObject) (ListBlockedConversationsResponseObject, error) {
	pageRequest, err := parsePageRequest(request.Params.Limit, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	page, err := h.Chat.ListBlockedConversations(ctx, getSession(ctx).UserID, pageRequest)
	return ListBlockedConversations200JSONResponse{Items: mapSlice(page.Items, toConversation), NextCursor: page.NextCursor}, err
}
