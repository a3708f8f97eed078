package httpapi

import (
	"context"

	"crewsquare/internal/access"
	"crewsquare/internal/openapi"
)

func (h *handlers) GetPayPeriod(ctx context.Context, request openapi.GetPayPeriodRequestObject) (openapi.GetPayPeriodResponseObject, error) {
	period, err := h.payroll.GetPeriod(ctx, access.GetCaller(ctx), request.Params.Date)
	return openapi.GetPayPeriod200JSONResponse(period), err
}

func (h *handlers) GetCloseCheck(ctx context.Context, request openapi.GetCloseCheckRequestObject) (openapi.GetCloseCheckResponseObject, error) {
	check, err := h.payroll.GetCloseCheck(ctx, access.GetCaller(ctx), request.Params.Date)
	return openapi.GetCloseCheck200JSONResponse(check), err
}

func (h *handlers) ClosePayPeriod(ctx context.Context, request openapi.ClosePayPeriodRequestObject) (openapi.ClosePayPeriodResponseObject, error) {
	period, err := h.payroll.Close(ctx, access.GetCaller(ctx), *request.Body)
	return openapi.ClosePayPeriod201JSONResponse(period), err
}

func (h *handlers) ReopenPayPeriod(ctx context.Context, request openapi.ReopenPayPeriodRequestObject) (openapi.ReopenPayPeriodResponseObject, error) {
	period, err := h.payroll.Reopen(ctx, access.GetCaller(ctx), request.ID, request.Body.Reason)
	return openapi.ReopenPayPeriod200JSONResponse(period), err
}

func (h *handlers) ExportClosing(ctx context.Context, request openapi.ExportClosingRequestObject) (openapi.ExportClosingResponseObject, error) {
	file, err := h.payroll.ExportClosing(ctx, access.GetCaller(ctx), request.ID)
	return openapi.ExportClosing200TextCsvResponse{PayrollFileTextCsvResponse: file}, err
}
