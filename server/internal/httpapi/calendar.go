package httpapi

import (
	"context"

	"crewsquare/internal/access"
	"crewsquare/internal/openapi"
)

func (h *handlers) GetCalendar(ctx context.Context, request openapi.GetCalendarRequestObject) (openapi.GetCalendarResponseObject, error) {
	calendar, err := h.schedule.GetCalendar(ctx, access.GetCaller(ctx), request.Params)
	return openapi.GetCalendar200JSONResponse(calendar), err
}

func (h *handlers) GetAvailability(ctx context.Context, request openapi.GetAvailabilityRequestObject) (openapi.GetAvailabilityResponseObject, error) {
	list, err := h.schedule.GetAvailability(ctx, access.GetCaller(ctx), *request.Body)
	return openapi.GetAvailability200JSONResponse(list), err
}
