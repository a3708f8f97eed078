package httpapi

import (
	"context"

	"crewsquare/internal/access"
	"crewsquare/internal/openapi"
)

func (h *handlers) ListAssignments(ctx context.Context, request openapi.ListAssignmentsRequestObject) (openapi.ListAssignmentsResponseObject, error) {
	list, err := h.schedule.List(ctx, access.GetCaller(ctx), request.Params)
	return openapi.ListAssignments200JSONResponse(list), err
}

func (h *handlers) CreateAssignment(ctx context.Context, request openapi.CreateAssignmentRequestObject) (openapi.CreateAssignmentResponseObject, error) {
	assignment, err := h.schedule.Create(ctx, access.GetCaller(ctx), *request.Body)
	return openapi.CreateAssignment201JSONResponse(assignment), err
}

func (h *handlers) CreateAssignments(ctx context.Context, request openapi.CreateAssignmentsRequestObject) (openapi.CreateAssignmentsResponseObject, error) {
	batch, err := h.schedule.CreateBatch(ctx, access.GetCaller(ctx), *request.Body)
	return openapi.CreateAssignments201JSONResponse(batch), err
}

func (h *handlers) MoveAssignments(ctx context.Context, request openapi.MoveAssignmentsRequestObject) (openapi.MoveAssignmentsResponseObject, error) {
	batch, err := h.schedule.MoveBatch(ctx, access.GetCaller(ctx), *request.Body)
	return openapi.MoveAssignments200JSONResponse(batch), err
}

func (h *handlers) GetAssignment(ctx context.Context, request openapi.GetAssignmentRequestObject) (openapi.GetAssignmentResponseObject, error) {
	assignment, err := h.schedule.Get(ctx, access.GetCaller(ctx), request.ID)
	return openapi.GetAssignment200JSONResponse(assignment), err
}

func (h *handlers) MoveAssignment(ctx context.Context, request openapi.MoveAssignmentRequestObject) (openapi.MoveAssignmentResponseObject, error) {
	assignment, err := h.schedule.Move(ctx, access.GetCaller(ctx), request.ID, *request.Body)
	return openapi.MoveAssignment200JSONResponse(assignment), err
}

func (h *handlers) CancelAssignment(ctx context.Context, request openapi.CancelAssignmentRequestObject) (openapi.CancelAssignmentResponseObject, error) {
	return openapi.CancelAssignment204Response{}, h.schedule.Cancel(ctx, access.GetCaller(ctx), request.ID, request.Params)
}

func (h *handlers) ReassignAssignment(ctx context.Context, request openapi.ReassignAssignmentRequestObject) (openapi.ReassignAssignmentResponseObject, error) {
	assignment, err := h.schedule.Reassign(ctx, access.GetCaller(ctx), request.ID, *request.Body)
	return openapi.ReassignAssignment201JSONResponse(assignment), err
}

func (h *handlers) AcknowledgeAssignment(ctx context.Context, request openapi.AcknowledgeAssignmentRequestObject) (openapi.AcknowledgeAssignmentResponseObject, error) {
	return openapi.AcknowledgeAssignment204Response{}, h.schedule.Acknowledge(ctx, access.GetCaller(ctx), request.ID, request.Body.Version)
}
