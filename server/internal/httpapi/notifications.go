package httpapi

import (
	"context"

	"github.com/samber/lo"

	"crewsquare/internal/access"
	"crewsquare/internal/openapi"
)

func (h *handlers) ListNotifications(ctx context.Context, request openapi.ListNotificationsRequestObject) (openapi.ListNotificationsResponseObject, error) {
	list, err := h.notifications.List(ctx, access.GetCaller(ctx), request.Params)
	return openapi.ListNotifications200JSONResponse(list), err
}

func (h *handlers) MarkNotificationsRead(ctx context.Context, request openapi.MarkNotificationsReadRequestObject) (openapi.MarkNotificationsReadResponseObject, error) {
	err := h.notifications.MarkRead(ctx, access.GetCaller(ctx), lo.FromPtr(request.Body.FromSequence), request.Body.ThroughSequence)
	return openapi.MarkNotificationsRead204Response{}, err
}
