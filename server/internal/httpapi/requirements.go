package httpapi

import (
	"context"

	"crewsquare/internal/access"
	"crewsquare/internal/openapi"
)

func (h *handlers) ListRequirements(ctx context.Context, request openapi.ListRequirementsRequestObject) (openapi.ListRequirementsResponseObject, error) {
	list, err := h.contacts.ListRequirements(ctx, access.GetCaller(ctx), request.Params)
	return openapi.ListRequirements200JSONResponse(list), err
}

func (h *handlers) CreateRequirement(ctx context.Context, request openapi.CreateRequirementRequestObject) (openapi.CreateRequirementResponseObject, error) {
	requirement, err := h.contacts.CreateRequirement(ctx, access.GetCaller(ctx), *request.Body)
	return openapi.CreateRequirement201JSONResponse(requirement), err
}

func (h *handlers) GetRequirement(ctx context.Context, request openapi.GetRequirementRequestObject) (openapi.GetRequirementResponseObject, error) {
	requirement, err := h.contacts.GetRequirement(ctx, access.GetCaller(ctx), request.ID)
	return openapi.GetRequirement200JSONResponse(requirement), err
}

func (h *handlers) UpdateRequirement(ctx context.Context, request openapi.UpdateRequirementRequestObject) (openapi.UpdateRequirementResponseObject, error) {
	requirement, err := h.contacts.UpdateRequirement(ctx, access.GetCaller(ctx), request.ID, *request.Body)
	return openapi.UpdateRequirement200JSONResponse(requirement), err
}

func (h *handlers) DeleteRequirement(ctx context.Context, request openapi.DeleteRequirementRequestObject) (openapi.DeleteRequirementResponseObject, error) {
	return openapi.DeleteRequirement204Response{}, h.contacts.DeleteRequirement(ctx, access.GetCaller(ctx), request.ID)
}
