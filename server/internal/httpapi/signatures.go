package httpapi

import (
	"context"

	"crewsquare/internal/access"
	"crewsquare/internal/openapi"
)

func (h *handlers) CreateSignature(ctx context.Context, request openapi.CreateSignatureRequestObject) (openapi.CreateSignatureResponseObject, error) {
	signature, err := h.documents.Sign(ctx, access.GetCaller(ctx), request.ID, *request.Body)
	return openapi.CreateSignature201JSONResponse(signature), err
}

func (h *handlers) ListSignatures(ctx context.Context, request openapi.ListSignaturesRequestObject) (openapi.ListSignaturesResponseObject, error) {
	list, err := h.documents.ListSignatures(ctx, access.GetCaller(ctx), request.Params)
	return openapi.ListSignatures200JSONResponse(list), err
}

func (h *handlers) GetSignature(ctx context.Context, request openapi.GetSignatureRequestObject) (openapi.GetSignatureResponseObject, error) {
	signature, err := h.documents.GetSignature(ctx, access.GetCaller(ctx), request.ID)
	return openapi.GetSignature200JSONResponse(signature), err
}
