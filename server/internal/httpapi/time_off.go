package httpapi

import (
	"context"

	"crewsquare/internal/access"
	"crewsquare/internal/openapi"
)

func (h *handlers) ListTimeOff(ctx context.Context, request openapi.ListTimeOffRequestObject) (openapi.ListTimeOffResponseObject, error) {
	list, err := h.schedule.ListTimeOff(ctx, access.GetCaller(ctx), request.Params)
	return openapi.ListTimeOff200JSONResponse(list), err
}

func (h *handlers) CreateTimeOff(ctx context.Context, request openapi.CreateTimeOffRequestObject) (openapi.CreateTimeOffResponseObject, error) {
	timeOff, err := h.schedule.CreateTimeOff(ctx, access.GetCaller(ctx), *request.Body)
	return openapi.CreateTimeOff201JSONResponse(timeOff), err
}

func (h *handlers) GetTimeOff(ctx context.Context, request openapi.GetTimeOffRequestObject) (openapi.GetTimeOffResponseObject, error) {
	timeOff, err := h.schedule.GetTimeOff(ctx, access.GetCaller(ctx), request.ID)
	return openapi.GetTimeOff200JSONResponse(timeOff), err
}

func (h *handlers) UpdateTimeOff(ctx context.Context, request openapi.UpdateTimeOffRequestObject) (openapi.UpdateTimeOffResponseObject, error) {
	timeOff, err := h.schedule.UpdateTimeOff(ctx, access.GetCaller(ctx), request.ID, *request.Body)
	return openapi.UpdateTimeOff200JSONResponse(timeOff), err
}

func (h *handlers) DeleteTimeOff(ctx context.Context, request openapi.DeleteTimeOffRequestObject) (openapi.DeleteTimeOffResponseObject, error) {
	return openapi.DeleteTimeOff204Response{}, h.schedule.DeleteTimeOff(ctx, access.GetCaller(ctx), request.ID)
}
