package httpapi

import (
	"context"

	"crewsquare/internal/openapi"
)

func (h *handlers) StartLogin(ctx context.Context, request openapi.StartLoginRequestObject) (openapi.StartLoginResponseObject, error) {
	location, err := h.auth.StartLogin(ctx, request.Params)
	return openapi.StartLogin302Response{Headers: openapi.StartLogin302ResponseHeaders{Location: location}}, err
}

func (h *handlers) FinishLogin(ctx context.Context, request openapi.FinishLoginRequestObject) (openapi.FinishLoginResponseObject, error) {
	location, err := h.auth.FinishLogin(ctx, request.Params)
	return openapi.FinishLogin302Response{Headers: openapi.FinishLogin302ResponseHeaders{Location: location}}, err
}

func (h *handlers) ExchangeCode(ctx context.Context, request openapi.ExchangeCodeRequestObject) (openapi.ExchangeCodeResponseObject, error) {
	token, err := h.auth.ExchangeCode(ctx, request.Body.Code, request.Body.CodeVerifier)
	return openapi.ExchangeCode200JSONResponse{Token: token}, err
}

func (h *handlers) SignOut(ctx context.Context, _ openapi.SignOutRequestObject) (openapi.SignOutResponseObject, error) {
	return openapi.SignOut204Response{}, h.auth.SignOut(ctx, getAccount(ctx))
}
