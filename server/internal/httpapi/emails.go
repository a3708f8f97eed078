package httpapi

import (
	"context"

	"crewsquare/internal/access"
	"crewsquare/internal/openapi"
)

func (h *handlers) ListEmails(ctx context.Context, request openapi.ListEmailsRequestObject) (openapi.ListEmailsResponseObject, error) {
	list, err := h.emails.List(ctx, access.GetCaller(ctx), request.Params)
	return openapi.ListEmails200JSONResponse(list), err
}
