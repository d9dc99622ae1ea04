package api

import (
	"context"

	"katouri/server/internal/notifications"
)

func (h *Handlers) ListNotifications(ctx context.Context, request ListNotificationsRequestObject) (ListNotificationsResponseObject, error) {
	pageRequest, err := parsePageRequest(request.Params.Limit, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	page, err := h.Notifications.ListNotifications(ctx, getSession(ctx).UserID, pageRequest)
	return ListNotifications200JSONResponse{Items: page.Items, NextCursor: page.NextCursor}, err
}

func (h *Handlers) CountUnseenNotifications(ctx context.Context, _ CountUnseenNotificationsRequestObject) (CountUnseenNotificationsResponseObject, error) {
	unseenCount, err := h.Notifications.CountUnseenNotifications(ctx, getSession(ctx).UserID)
	return CountUnseenNotifications200JSONResponse{UnseenCount: unseenCount}, err
}

func (h *Handlers) MarkNotificationsSeen(ctx context.Context, request MarkNotificationsSeenRequestObject) (MarkNotificationsSeenResponseObject, error) {
	err := h.Notifications.MarkNotificationsSeen(ctx, getSession(ctx).UserID, request.Body.CreatedUntil)
	return MarkNotificationsSeen204Response{}, err
}

func (h *Handlers) MarkNotificationSeen(ctx context.Context, request MarkNotificationSeenRequestObject) (MarkNotificationSeenResponseObject, error) {
	err := h.Notifications.MarkNotificationSeen(ctx, getSession(ctx).UserID, request.NotificationID)
	return MarkNotificationSeen204Response{}, err
}

func (h *Handlers) GetNotificationSettings(ctx context.Context, _ GetNotificationSettingsRequestObject) (GetNotificationSettingsResponseObject, error) {
	mutedKinds, err := h.Notifications.ListMutedKinds(ctx, getSession(ctx).UserID)
	return GetNotificationSettings200JSONResponse{MutedKinds: convertStrings[NotificationKind](mutedKinds)}, err
}

func (h *Handlers) UpdateNotificationSetting(ctx context.Context, request UpdateNotificationSettingRequestObject) (UpdateNotificationSettingResponseObject, error) {
	err := h.Notifications.SetKindMuted(ctx, getSession(ctx).UserID, notifications.Kind(request.Body.Kind), request.Body.IsMuted)
	return UpdateNotificationSetting204Response{}, err
}

func (h *Handlers) RegisterInstallation(ctx context.Context, request RegisterInstallationRequestObject) (RegisterInstallationResponseObject, error) {
	session := getSession(ctx)
	if err := h.Notifications.RegisterInstallation(ctx, session.ID, request.InstallationID); err != nil {
		return nil, err
	}
	missed, err := h.Notifications.ListMissedNotifications(ctx, session.UserID, request.InstallationID)
	return RegisterInstallation200JSONResponse{MissedNotifications: missed}, err
}
