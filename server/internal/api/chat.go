package api

import (
	"cmp"
	"context"
	"math"

	"katouri/server/internal/chat"
)

func (h *Handlers) OpenConversation(ctx context.Context, request OpenConversationRequestObject) (OpenConversationResponseObject, error) {
	conversation, err := h.Chat.OpenConversation(ctx, getSession(ctx).UserID, request.Body.PartnerID)
	if err != nil {
		return nil, err
	}
	return OpenConversation200JSONResponse(toConversation(conversation)), nil
}

func (h *Handlers) GetConversation(ctx context.Context, request GetConversationRequestObject) (GetConversationResponseObject, error) {
	conversation, err := h.Chat.GetConversation(ctx, getSession(ctx).UserID, request.ConversationID)
	if err != nil {
		return nil, err
	}
	return GetConversation200JSONResponse(toConversation(conversation)), nil
}

func (h *Handlers) ListConversations(ctx context.Context, request ListConversationsRequestObject) (ListConversationsResponseObject, error) {
	pageRequest, err := parsePageRequest(request.Params.Limit, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	page, err := h.Chat.ListConversations(ctx, getSession(ctx).UserID, pageRequest)
	return ListConversations200JSONResponse{Items: mapSlice(page.Items, toConversation), NextCursor: page.NextCursor}, err
}

func (h *Handlers) CountUnreadMessages(ctx context.Context, _ CountUnreadMessagesRequestObject) (CountUnreadMessagesResponseObject, error) {
	unreadCount, err := h.Chat.CountUnreadMessages(ctx, getSession(ctx).UserID)
	return CountUnreadMessages200JSONResponse{UnreadCount: unreadCount}, err
}

func (h *Handlers) ListMessages(ctx context.Context, request ListMessagesRequestObject) (ListMessagesResponseObject, error) {
	messages, err := h.Chat.ListMessages(ctx, getSession(ctx).UserID, request.ConversationID, chat.HistoryRange{
		AfterSequence:  getValueOrZero(request.Params.AfterSequence),
		BeforeSequence: cmp.Or(getValueOrZero(request.Params.BeforeSequence), math.MaxInt32),
		Limit:          cmp.Or(getValueOrZero(request.Params.Limit), defaultPageSize),
	})
	return ListMessages200JSONResponse{Items: messages}, err
}

func (h *Handlers) MarkConversationRead(ctx context.Context, request MarkConversationReadRequestObject) (MarkConversationReadResponseObject, error) {
	err := h.Chat.MarkConversationRead(ctx, getSession(ctx).UserID, request.ConversationID, request.Body.Sequence)
	return MarkConversationRead204Response{}, err
}

func toConversation(conversation chat.Conversation) Conversation {
	view := Conversation{
		ID:                        conversation.ID,
		Correspondent:             toCorrespondent(conversation),
		UnreadCount:               conversation.UnreadCount,
		ReadSequence:              conversation.ReadSequence,
		CorrespondentReadSequence: conversation.CorrespondentReadSequence,
		RemovedSequences:          conversation.RemovedSequences,
		BlockedAt:                 conversation.BlockedAt,
	}
	if conversation.LastMessageAt != nil {
		view.LastMessage = &MessagePreview{
			SenderID:    *conversation.LastSenderID,
			Body:        *conversation.LastBody,
			OrderStatus: (*OrderStatus)(conversation.LastOrderStatus),
			SentAt:      *conversation.LastMessageAt,
		}
	}
	return view
}

func toCorrespondent(conversation chat.Conversation) Correspondent {
	if !conversation.IsViewedByCustomer {
		return Correspondent{Name: conversation.CustomerName, MunicipalityCode: conversation.CustomerMunicipalityCode}
	}
	return Correspondent{
		Name:             conversation.PartnerName,
		MunicipalityCode: conversation.PartnerMunicipalityCode,
		Partner: &CorrespondentPartner{
			ID:    conversation.PartnerID,
			Type:  PartnerType(conversation.PartnerType),
			Photo: toPhoto(conversation.PartnerPhotoID),
		},
	}
}
