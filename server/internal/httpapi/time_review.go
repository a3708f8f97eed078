package httpapi

import (
	"context"

	"crewsquare/internal/access"
	"crewsquare/internal/openapi"
)

func (h *handlers) ApproveTimeEntry(ctx context.Context, request openapi.ApproveTimeEntryRequestObject) (openapi.ApproveTimeEntryResponseObject, error) {
	entry, err := h.timesheets.Approve(ctx, access.GetCaller(ctx), request.ID, request.Params.Version)
	return openapi.ApproveTimeEntry200JSONResponse(entry), err
}

func (h *handlers) ApproveTimeEntries(ctx context.Context, request openapi.ApproveTimeEntriesRequestObject) (openapi.ApproveTimeEntriesResponseObject, error) {
	result, err := h.timesheets.ApproveListed(ctx, access.GetCaller(ctx), request.Body.Entries)
	return openapi.ApproveTimeEntries200JSONResponse(result), err
}

func (h *handlers) ApproveUnflaggedTimeEntries(ctx context.Context, request openapi.ApproveUnflaggedTimeEntriesRequestObject) (openapi.ApproveUnflaggedTimeEntriesResponseObject, error) {
	result, err := h.timesheets.ApproveUnflagged(ctx, access.GetCaller(ctx), *request.Body)
	return openapi.ApproveUnflaggedTimeEntries200JSONResponse(result), err
}

func (h *handlers) InsertTimeEntryBreak(ctx context.Context, request openapi.InsertTimeEntryBreakRequestObject) (openapi.InsertTimeEntryBreakResponseObject, error) {
	entry, err := h.timesheets.InsertBreak(ctx, access.GetCaller(ctx), request.ID, *request.Body)
	return openapi.InsertTimeEntryBreak201JSONResponse(entry), err
}

func (h *handlers) StopForgottenTimer(ctx context.Context, request openapi.StopForgottenTimerRequestObject) (openapi.StopForgottenTimerResponseObject, error) {
	timer, err := h.timesheets.StopForgottenTimer(ctx, access.GetCaller(ctx), request.ID, *request.Body)
	return openapi.StopForgottenTimer200JSONResponse(timer), err
}
