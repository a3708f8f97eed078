package httpapi

import (
	"bytes"
	"context"

	"crewsquare/internal/access"
	"crewsquare/internal/openapi"
)

func (h *handlers) ListDocuments(ctx context.Context, request openapi.ListDocumentsRequestObject) (openapi.ListDocumentsResponseObject, error) {
	list, err := h.documents.List(ctx, access.GetCaller(ctx), request.Params)
	return openapi.ListDocuments200JSONResponse(list), err
}

func (h *handlers) CreateDocument(ctx context.Context, request openapi.CreateDocumentRequestObject) (openapi.CreateDocumentResponseObject, error) {
	document, err := h.documents.Create(ctx, access.GetCaller(ctx), *request.Body)
	return openapi.CreateDocument201JSONResponse(document), err
}

func (h *handlers) GetDocument(ctx context.Context, request openapi.GetDocumentRequestObject) (openapi.GetDocumentResponseObject, error) {
	document, err := h.documents.Get(ctx, access.GetCaller(ctx), request.ID)
	return openapi.GetDocument200JSONResponse(document), err
}

func (h *handlers) UpdateDocument(ctx context.Context, request openapi.UpdateDocumentRequestObject) (openapi.UpdateDocumentResponseObject, error) {
	document, err := h.documents.Update(ctx, access.GetCaller(ctx), request.ID, *request.Body)
	return openapi.UpdateDocument200JSONResponse(document), err
}

func (h *handlers) DeleteDocument(ctx context.Context, request openapi.DeleteDocumentRequestObject) (openapi.DeleteDocumentResponseObject, error) {
	result, err := h.documents.Delete(ctx, access.GetCaller(ctx), request.ID)
	return openapi.DeleteDocument200JSONResponse(result), err
}

func (h *handlers) RestoreDocument(ctx context.Context, request openapi.RestoreDocumentRequestObject) (openapi.RestoreDocumentResponseObject, error) {
	document, err := h.documents.Restore(ctx, access.GetCaller(ctx), request.ID)
	return openapi.RestoreDocument200JSONResponse(document), err
}

func (h *handlers) RequestSignature(ctx context.Context, request openapi.RequestSignatureRequestObject) (openapi.RequestSignatureResponseObject, error) {
	document, err := h.documents.RequestSignature(ctx, access.GetCaller(ctx), request.ID)
	return openapi.RequestSignature200JSONResponse(document), err
}

func (h *handlers) GetDocumentPdf(ctx context.Context, request openapi.GetDocumentPdfRequestObject) (openapi.GetDocumentPdfResponseObject, error) {
	file, err := h.documents.GetPDF(ctx, access.GetCaller(ctx), request.ID)
	return openapi.GetDocumentPdf200ApplicationPdfResponse{
		Body:          bytes.NewReader(file.Content),
		ContentLength: int64(len(file.Content)),
		Headers:       openapi.GetDocumentPdf200ResponseHeaders{ContentDisposition: file.FormatDisposition()},
	}, err
}

func (h *handlers) EmailDocument(ctx context.Context, request openapi.EmailDocumentRequestObject) (openapi.EmailDocumentResponseObject, error) {
	email, err := h.documents.SendEmail(ctx, access.GetCaller(ctx), request.ID, *request.Body)
	return openapi.EmailDocument201JSONResponse(email), err
}
