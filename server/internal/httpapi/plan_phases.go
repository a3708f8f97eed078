package httpapi

import (
	"context"

	"crewsquare/internal/access"
	"crewsquare/internal/openapi"
)

func (h *handlers) CreatePlanPhase(ctx context.Context, request openapi.CreatePlanPhaseRequestObject) (openapi.CreatePlanPhaseResponseObject, error) {
	phase, err := h.projects.CreatePhase(ctx, access.GetCaller(ctx), *request.Body)
	return openapi.CreatePlanPhase201JSONResponse(phase), err
}

func (h *handlers) UpdatePlanPhase(ctx context.Context, request openapi.UpdatePlanPhaseRequestObject) (openapi.UpdatePlanPhaseResponseObject, error) {
	phase, err := h.projects.UpdatePhase(ctx, access.GetCaller(ctx), request.ID, *request.Body)
	return openapi.UpdatePlanPhase200JSONResponse(phase), err
}

func (h *handlers) DeletePlanPhase(ctx context.Context, request openapi.DeletePlanPhaseRequestObject) (openapi.DeletePlanPhaseResponseObject, error) {
	return openapi.DeletePlanPhase204Response{}, h.projects.DeletePhase(ctx, access.GetCaller(ctx), request.ID)
}

func (h *handlers) SetPhaseOrder(ctx context.Context, request openapi.SetPhaseOrderRequestObject) (openapi.SetPhaseOrderResponseObject, error) {
	return openapi.SetPhaseOrder204Response{}, h.projects.SetPhaseOrder(ctx, access.GetCaller(ctx), request.ID, request.Body.PhaseIds)
}
