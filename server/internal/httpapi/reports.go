package httpapi

import (
	"context"

	"crewsquare/internal/access"
	"crewsquare/internal/openapi"
)

func (h *handlers) GetReport(ctx context.Context, request openapi.GetReportRequestObject) (openapi.GetReportResponseObject, error) {
	report, err := h.payroll.GetReport(ctx, access.GetCaller(ctx), request.Params.From, request.Params.To)
	return openapi.GetReport200JSONResponse(report), err
}

func (h *handlers) GetOvertimeReport(ctx context.Context, request openapi.GetOvertimeReportRequestObject) (openapi.GetOvertimeReportResponseObject, error) {
	report, err := h.payroll.GetOvertimeReport(ctx, access.GetCaller(ctx), request.Params.From, request.Params.To)
	return openapi.GetOvertimeReport200JSONResponse(report), err
}

func (h *handlers) GetProjectReport(ctx context.Context, request openapi.GetProjectReportRequestObject) (openapi.GetProjectReportResponseObject, error) {
	report, err := h.payroll.GetProjectReport(ctx, access.GetCaller(ctx), request.Params.From, request.Params.To)
	return openapi.GetProjectReport200JSONResponse(report), err
}

func (h *handlers) GetEmployeeReport(ctx context.Context, request openapi.GetEmployeeReportRequestObject) (openapi.GetEmployeeReportResponseObject, error) {
	report, err := h.payroll.GetEmployeeReport(ctx, access.GetCaller(ctx), request.ID, request.Params.From, request.Params.To)
	return openapi.GetEmployeeReport200JSONResponse(report), err
}

func (h *handlers) ExportReport(ctx context.Context, request openapi.ExportReportRequestObject) (openapi.ExportReportResponseObject, error) {
	file, err := h.payroll.ExportReport(ctx, access.GetCaller(ctx), request.Params.From, request.Params.To)
	return openapi.ExportReport200TextCsvResponse{PayrollFileTextCsvResponse: file}, err
}

func (h *handlers) ExportReportEntries(ctx context.Context, request openapi.ExportReportEntriesRequestObject) (openapi.ExportReportEntriesResponseObject, error) {
	file, err := h.payroll.ExportEntries(ctx, access.GetCaller(ctx), request.Params.From, request.Params.To)
	return openapi.ExportReportEntries200TextCsvResponse{PayrollFileTextCsvResponse: file}, err
}
