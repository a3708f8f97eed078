package httpapi

import (
	"context"

	"crewsquare/internal/access"
	"crewsquare/internal/openapi"
)

func (h *handlers) ListDocumentTemplates(ctx context.Context, request openapi.ListDocumentTemplatesRequestObject) (openapi.ListDocumentTemplatesResponseObject, error) {
	list, err := h.documents.ListTemplates(ctx, access.GetCaller(ctx), request.Params)
	return openapi.ListDocumentTemplates200JSONResponse(list), err
}

func (h *handlers) CreateDocumentTemplate(ctx context.Context, request openapi.CreateDocumentTemplateRequestObject) (openapi.CreateDocumentTemplateResponseObject, error) {
	template, err := h.documents.CreateTemplate(ctx, access.GetCaller(ctx), *request.Body)
	return openapi.CreateDocumentTemplate201JSONResponse(template), err
}

func (h *handlers) GetDocumentTemplate(ctx context.Context, request openapi.GetDocumentTemplateRequestObject) (openapi.GetDocumentTemplateResponseObject, error) {
	template, err := h.documents.GetTemplate(ctx, access.GetCaller(ctx), request.ID)
	return openapi.GetDocumentTemplate200JSONResponse(template), err
}

func (h *handlers) UpdateDocumentTemplate(ctx context.Context, request openapi.UpdateDocumentTemplateRequestObject) (openapi.UpdateDocumentTemplateResponseObject, error) {
	template, err := h.documents.UpdateTemplate(ctx, access.GetCaller(ctx), request.ID, *request.Body)
	return openapi.UpdateDocumentTemplate200JSONResponse(template), err
}

func (h *handlers) DeleteDocumentTemplate(ctx context.Context, request openapi.DeleteDocumentTemplateRequestObject) (openapi.DeleteDocumentTemplateResponseObject, error) {
	return openapi.DeleteDocumentTemplate204Response{}, h.documents.DeleteTemplate(ctx, access.GetCaller(ctx), request.ID)
}

func (h *handlers) FillDocumentTemplate(ctx context.Context, request openapi.FillDocumentTemplateRequestObject) (openapi.FillDocumentTemplateResponseObject, error) {
	text, err := h.documents.FillTemplate(ctx, access.GetCaller(ctx), request.ID, request.Params.ProjectID)
	return openapi.FillDocumentTemplate200JSONResponse(text), err
}
