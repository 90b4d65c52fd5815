package httpapi

import (
	"context"

	"saaf.app/server/api"
	"saaf.app/server/internal/auth"
)

// ListNotifications implements GET /notifications.
func (h *Handler) ListNotifications(
	ctx context.Context, request api.ListNotificationsRequestObject,
) (api.ListNotificationsResponseObject, error) {
	page, err := h.Notifications.List(ctx, auth.GetCaller(ctx).ID, request.Params)
	return api.ListNotifications200JSONResponse(page), err
}

// GetNotificationFeed implements GET /notifications/feed.
func (h *Handler) GetNotificationFeed(
	ctx context.Context, request api.GetNotificationFeedRequestObject,
) (api.GetNotificationFeedResponseObject, error) {
	feed, err := h.Notifications.GetFeed(ctx, auth.GetCaller(ctx).ID, request.Params)
	return api.GetNotificationFeed200JSONResponse(feed), err
}

// MarkNotificationsRead implements POST /notifications/read.
func (h *Handler) MarkNotificationsRead(
	ctx context.Context, request api.MarkNotificationsReadRequestObject,
) (api.MarkNotificationsReadResponseObject, error) {
	return api.MarkNotificationsRead204Response{}, h.Notifications.MarkRead(ctx, auth.GetCaller(ctx).ID, *request.Body)
}
