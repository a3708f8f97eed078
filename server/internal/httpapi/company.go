package httpapi

import (
	"context"

	"crewsquare/internal/access"
	"crewsquare/internal/openapi"
)

func (h *handlers) GetCompany(ctx context.Context, _ openapi.GetCompanyRequestObject) (openapi.GetCompanyResponseObject, error) {
	return openapi.GetCompany200JSONResponse(h.companies.Get(access.GetCaller(ctx))), nil
}

func (h *handlers) UpdateCompany(ctx context.Context, request openapi.UpdateCompanyRequestObject) (openapi.UpdateCompanyResponseObject, error) {
	company, err := h.companies.Update(ctx, access.GetCaller(ctx), *request.Body)
	return openapi.UpdateCompany200JSONResponse(company), err
}
