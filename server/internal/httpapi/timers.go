package httpapi

import (
	"context"

	"crewsquare/internal/access"
	"crewsquare/internal/openapi"
)

func (h *handlers) StartTimer(ctx context.Context, request openapi.StartTimerRequestObject) (openapi.StartTimerResponseObject, error) {
	timer, err := h.timesheets.Start(ctx, access.GetCaller(ctx), *request.Body)
	return openapi.StartTimer200JSONResponse(timer), err
}

func (h *handlers) PauseTimer(ctx context.Context, request openapi.PauseTimerRequestObject) (openapi.PauseTimerResponseObject, error) {
	timer, err := h.timesheets.Pause(ctx, access.GetCaller(ctx), *request.Body)
	return openapi.PauseTimer200JSONResponse(timer), err
}

func (h *handlers) FinishTimer(ctx context.Context, request openapi.FinishTimerRequestObject) (openapi.FinishTimerResponseObject, error) {
	timer, err := h.timesheets.Finish(ctx, access.GetCaller(ctx), *request.Body)
	return openapi.FinishTimer200JSONResponse(timer), err
}

func (h *handlers) GetTimesheet(ctx context.Context, request openapi.GetTimesheetRequestObject) (openapi.GetTimesheetResponseObject, error) {
	timesheet, err := h.timesheets.GetTimesheet(ctx, access.GetCaller(ctx), request.Params.Week)
	return openapi.GetTimesheet200JSONResponse(timesheet), err
}
