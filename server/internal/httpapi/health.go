package httpapi

import (
	"context"

	"crewsquare/internal/openapi"
)

func (h *handlers) GetHealth(ctx context.Context, _ openapi.GetHealthRequestObject) (openapi.GetHealthResponseObject, error) {
	return openapi.GetHealth200JSONResponse{Status: "ok"}, h.db.WithContext(ctx).Exec("SELECT 1").Error
}
