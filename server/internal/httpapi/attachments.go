package httpapi

import (
	"context"

	"crewsquare/internal/access"
	"crewsquare/internal/openapi"
)

func (h *handlers) ListAttachments(ctx context.Context, request openapi.ListAttachmentsRequestObject) (openapi.ListAttachmentsResponseObject, error) {
	list, err := h.attachments.List(ctx, access.GetCaller(ctx), request.Params)
	return openapi.ListAttachments200JSONResponse(list), err
}

func (h *handlers) CreateAttachment(ctx context.Context, request openapi.CreateAttachmentRequestObject) (openapi.CreateAttachmentResponseObject, error) {
	attachment, err := h.attachments.Create(ctx, access.GetCaller(ctx), request.Body)
	return openapi.CreateAttachment201JSONResponse(attachment), err
}

func (h *handlers) GetAttachment(ctx context.Context, request openapi.GetAttachmentRequestObject) (openapi.GetAttachmentResponseObject, error) {
	attachment, err := h.attachments.Get(ctx, access.GetCaller(ctx), request.ID)
	return openapi.GetAttachment200JSONResponse(attachment), err
}

func (h *handlers) DeleteAttachment(ctx context.Context, request openapi.DeleteAttachmentRequestObject) (openapi.DeleteAttachmentResponseObject, error) {
	return openapi.DeleteAttachment204Response{}, h.attachments.Delete(ctx, access.GetCaller(ctx), request.ID)
}

func (h *handlers) DownloadFile(ctx context.Context, request openapi.DownloadFileRequestObject) (openapi.DownloadFileResponseObject, error) {
	download, err := h.files.Open(ctx, access.GetCaller(ctx), request.ID)
	return openapi.DownloadFile200AsteriskResponse{
		Body:          download.Body,
		ContentType:   download.MimeType,
		ContentLength: download.SizeBytes,
		Headers:       openapi.DownloadFile200ResponseHeaders{ContentDisposition: download.ContentDisposition},
	}, err
}
