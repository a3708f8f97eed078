package httpapi

import (
	"context"

	"crewsquare/internal/access"
	"crewsquare/internal/openapi"
)

func (h *handlers) ListTimeEntries(ctx context.Context, request openapi.ListTimeEntriesRequestObject) (openapi.ListTimeEntriesResponseObject, error) {
	list, err := h.timesheets.List(ctx, access.GetCaller(ctx), request.Params)
	return openapi.ListTimeEntries200JSONResponse(list), err
}

func (h *handlers) CreateTimeEntry(ctx context.Context, request openapi.CreateTimeEntryRequestObject) (openapi.CreateTimeEntryResponseObject, error) {
	entry, err := h.timesheets.Create(ctx, access.GetCaller(ctx), *request.Body)
	return openapi.CreateTimeEntry201JSONResponse(entry), err
}

func (h *handlers) GetTimeEntry(ctx context.Context, request openapi.GetTimeEntryRequestObject) (openapi.GetTimeEntryResponseObject, error) {
	entry, err := h.timesheets.Get(ctx, access.GetCaller(ctx), request.ID)
	return openapi.GetTimeEntry200JSONResponse(entry), err
}

func (h *handlers) UpdateTimeEntry(ctx context.Context, request openapi.UpdateTimeEntryRequestObject) (openapi.UpdateTimeEntryResponseObject, error) {
	entry, err := h.timesheets.Update(ctx, access.GetCaller(ctx), request.ID, *request.Body)
	return openapi.UpdateTimeEntry200JSONResponse(entry), err
}

func (h *handlers) DeleteTimeEntry(ctx context.Context, request openapi.DeleteTimeEntryRequestObject) (openapi.DeleteTimeEntryResponseObject, error) {
	return openapi.DeleteTimeEntry204Response{}, h.timesheets.Delete(ctx, access.GetCaller(ctx), request.ID, request.Params)
}

func (h *handlers) GetTimeEntryHistory(ctx context.Context, request openapi.GetTimeEntryHistoryRequestObject) (openapi.GetTimeEntryHistoryResponseObject, error) {
	history, err := h.timesheets.GetHistory(ctx, access.GetCaller(ctx), request.ID)
	return openapi.GetTimeEntryHistory200JSONResponse(history), err
}
