package httpapi

import (
	"context"

	"crewsquare/internal/access"
	"crewsquare/internal/openapi"
)

func (h *handlers) ListUpdates(ctx context.Context, request openapi.ListUpdatesRequestObject) (openapi.ListUpdatesResponseObject, error) {
	list, err := h.updates.List(ctx, access.GetCaller(ctx), request.Params)
	return openapi.ListUpdates200JSONResponse(list), err
}

func (h *handlers) CreateUpdate(ctx context.Context, request openapi.CreateUpdateRequestObject) (openapi.CreateUpdateResponseObject, error) {
	update, err := h.updates.Create(ctx, access.GetCaller(ctx), *request.Body)
	return openapi.CreateUpdate201JSONResponse(update), err
}

func (h *handlers) GetUpdate(ctx context.Context, request openapi.GetUpdateRequestObject) (openapi.GetUpdateResponseObject, error) {
	update, err := h.updates.Get(ctx, access.GetCaller(ctx), request.ID)
	return openapi.GetUpdate200JSONResponse(update), err
}

func (h *handlers) EditUpdate(ctx context.Context, request openapi.EditUpdateRequestObject) (openapi.EditUpdateResponseObject, error) {
	update, err := h.updates.Edit(ctx, access.GetCaller(ctx), request.ID, *request.Body)
	return openapi.EditUpdate200JSONResponse(update), err
}

func (h *handlers) DeleteUpdate(ctx context.Context, request openapi.DeleteUpdateRequestObject) (openapi.DeleteUpdateResponseObject, error) {
	return openapi.DeleteUpdate204Response{}, h.updates.Delete(ctx, access.GetCaller(ctx), request.ID)
}

func (h *handlers) CreateUpdatePhoto(ctx context.Context, request openapi.CreateUpdatePhotoRequestObject) (openapi.CreateUpdatePhotoResponseObject, error) {
	photo, err := h.updates.AddPhoto(ctx, access.GetCaller(ctx), request.ID, request.Body)
	return openapi.CreateUpdatePhoto201JSONResponse(photo), err
}
