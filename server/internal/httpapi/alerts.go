package httpapi

import (
	"context"

	"crewsquare/internal/access"
	"crewsquare/internal/openapi"
)

func (h *handlers) ListAlerts(ctx context.Context, request openapi.ListAlertsRequestObject) (openapi.ListAlertsResponseObject, error) {
	list, err := h.alerts.List(ctx, access.GetCaller(ctx), request.Params)
	return openapi.ListAlerts200JSONResponse(list), err
}
