package httpapi

import (
	"bytes"
	"context"
	"errors"
	"io"
	"mime/multipart"

	"github.com/samber/lo"

	"crewsquare/internal/access"
	"crewsquare/internal/apperror"
	"crewsquare/internal/openapi"
	"crewsquare/internal/storage"
)

func (h *handlers) ImportContacts(ctx context.Context, request openapi.ImportContactsRequestObject) (openapi.ImportContactsResponseObject, error) {
	content, err := readFilePart(request.Body)
	if err != nil {
		return nil, err
	}
	report, err := h.contacts.Import(ctx, access.GetCaller(ctx), content, lo.FromPtr(request.Params.DryRun))
	return openapi.ImportContacts200JSONResponse(report), err
}

// readFilePart buffers the part named "file". The operation's x-max-body-bytes bounds it.
func readFilePart(reader *multipart.Reader) ([]byte, error) {
	for {
		part, err := reader.NextPart()
		if errors.Is(err, io.EOF) {
			return nil, apperror.Invalid("file", "required", "the form has no part named file")
		}
		if err != nil {
			return nil, storage.ToFormError(err)
		}
		if part.FormName() != "file" {
			continue
		}
		content, err := io.ReadAll(part)
		if err != nil {
			return nil, storage.ToFormError(err)
		}
		return content, nil
	}
}

func (h *handlers) ExportContacts(ctx context.Context, _ openapi.ExportContactsRequestObject) (openapi.ExportContactsResponseObject, error) {
	content, err := h.contacts.Export(ctx, access.GetCaller(ctx))
	return openapi.ExportContacts200TextCsvResponse{
		Body:          bytes.NewReader(content),
		ContentLength: int64(len(content)),
		Headers:       openapi.ExportContacts200ResponseHeaders{ContentDisposition: `attachment; filename="contacts.csv"`},
	}, err
}
