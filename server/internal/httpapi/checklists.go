package httpapi

import (
	"context"

	"crewsquare/internal/access"
	"crewsquare/internal/openapi"
)

func (h *handlers) CreateChecklistTick(ctx context.Context, request openapi.CreateChecklistTickRequestObject) (openapi.CreateChecklistTickResponseObject, error) {
	return openapi.CreateChecklistTick201Response{}, h.checklists.CreateTick(ctx, access.GetCaller(ctx), *request.Body)
}
