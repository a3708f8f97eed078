package httpapi

import (
	"bytes"
	"context"

	"github.com/samber/lo"

	"crewsquare/internal/access"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
)

func (h *handlers) ListQuotes(ctx context.Context, request openapi.ListQuotesRequestObject) (openapi.ListQuotesResponseObject, error) {
	list, err := h.quotes.List(ctx, access.GetCaller(ctx), request.Params)
	return openapi.ListQuotes200JSONResponse(list), err
}

func (h *handlers) ListQuoteSuggestions(ctx context.Context, request openapi.ListQuoteSuggestionsRequestObject) (openapi.ListQuoteSuggestionsResponseObject, error) {
	list, err := h.quotes.ListSuggestions(ctx, access.GetCaller(ctx), lo.FromPtr(request.Params.Search))
	return openapi.ListQuoteSuggestions200JSONResponse(list), err
}

func (h *handlers) CreateQuote(ctx context.Context, request openapi.CreateQuoteRequestObject) (openapi.CreateQuoteResponseObject, error) {
	quote, err := h.quotes.Create(ctx, access.GetCaller(ctx), *request.Body)
	return openapi.CreateQuote201JSONResponse(quote), err
}

func (h *handlers) GetQuote(ctx context.Context, request openapi.GetQuoteRequestObject) (openapi.GetQuoteResponseObject, error) {
	quote, err := h.quotes.Get(ctx, access.GetCaller(ctx), request.ID)
	return openapi.GetQuote200JSONResponse(quote), err
}

func (h *handlers) UpdateQuote(ctx context.Context, request openapi.UpdateQuoteRequestObject) (openapi.UpdateQuoteResponseObject, error) {
	quote, err := h.quotes.Update(ctx, access.GetCaller(ctx), request.ID, *request.Body)
	return openapi.UpdateQuote200JSONResponse(quote), err
}

func (h *handlers) DeleteQuote(ctx context.Context, request openapi.DeleteQuoteRequestObject) (openapi.DeleteQuoteResponseObject, error) {
	return openapi.DeleteQuote204Response{}, h.quotes.Delete(ctx, access.GetCaller(ctx), request.ID)
}

func (h *handlers) MarkQuoteSent(ctx context.Context, request openapi.MarkQuoteSentRequestObject) (openapi.MarkQuoteSentResponseObject, error) {
	quote, err := h.quotes.MarkSent(ctx, access.GetCaller(ctx), request.ID)
	return openapi.MarkQuoteSent200JSONResponse(quote), err
}

func (h *handlers) AcceptQuote(ctx context.Context, request openapi.AcceptQuoteRequestObject) (openapi.AcceptQuoteResponseObject, error) {
	quote, err := h.quotes.RecordAnswer(ctx, access.GetCaller(ctx), request.ID, model.QuoteAccepted)
	return openapi.AcceptQuote200JSONResponse(quote), err
}

func (h *handlers) DeclineQuote(ctx context.Context, request openapi.DeclineQuoteRequestObject) (openapi.DeclineQuoteResponseObject, error) {
	quote, err := h.quotes.RecordAnswer(ctx, access.GetCaller(ctx), request.ID, model.QuoteDeclined)
	return openapi.DeclineQuote200JSONResponse(quote), err
}

func (h *handlers) ReviseQuote(ctx context.Context, request openapi.ReviseQuoteRequestObject) (openapi.ReviseQuoteResponseObject, error) {
	quote, err := h.quotes.Revise(ctx, access.GetCaller(ctx), request.ID, *request.Body)
	return openapi.ReviseQuote201JSONResponse(quote), err
}

func (h *handlers) DuplicateQuote(ctx context.Context, request openapi.DuplicateQuoteRequestObject) (openapi.DuplicateQuoteResponseObject, error) {
	quote, err := h.quotes.Duplicate(ctx, access.GetCaller(ctx), request.ID, *request.Body)
	return openapi.DuplicateQuote201JSONResponse(quote), err
}

func (h *handlers) ConvertQuote(ctx context.Context, request openapi.ConvertQuoteRequestObject) (openapi.ConvertQuoteResponseObject, error) {
	project, err := h.quotes.Convert(ctx, access.GetCaller(ctx), request.ID, *request.Body)
	return openapi.ConvertQuote201JSONResponse(project), err
}

func (h *handlers) EmailQuote(ctx context.Context, request openapi.EmailQuoteRequestObject) (openapi.EmailQuoteResponseObject, error) {
	email, err := h.quotes.SendEmail(ctx, access.GetCaller(ctx), request.ID, *request.Body)
	return openapi.EmailQuote201JSONResponse(email), err
}

func (h *handlers) GetQuotePdf(ctx context.Context, request openapi.GetQuotePdfRequestObject) (openapi.GetQuotePdfResponseObject, error) {
	file, err := h.quotes.GetPDF(ctx, access.GetCaller(ctx), request.ID)
	return openapi.GetQuotePdf200ApplicationPdfResponse{
		Body:          bytes.NewReader(file.Content),
		ContentLength: int64(len(file.Content)),
		Headers:       openapi.GetQuotePdf200ResponseHeaders{ContentDisposition: file.FormatDisposition()},
	}, err
}
