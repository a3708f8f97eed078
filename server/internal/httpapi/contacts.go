package httpapi

import (
	"context"

	"crewsquare/internal/access"
	"crewsquare/internal/openapi"
)

func (h *handlers) ListContacts(ctx context.Context, request openapi.ListContactsRequestObject) (openapi.ListContactsResponseObject, error) {
	list, err := h.contacts.List(ctx, access.GetCaller(ctx), request.Params)
	return openapi.ListContacts200JSONResponse(list), err
}

func (h *handlers) ListDuplicateContacts(ctx context.Context, request openapi.ListDuplicateContactsRequestObject) (openapi.ListDuplicateContactsResponseObject, error) {
	list, err := h.contacts.ListDuplicates(ctx, access.GetCaller(ctx), request.Params)
	return openapi.ListDuplicateContacts200JSONResponse(list), err
}

func (h *handlers) CreateContact(ctx context.Context, request openapi.CreateContactRequestObject) (openapi.CreateContactResponseObject, error) {
	contact, err := h.contacts.Create(ctx, access.GetCaller(ctx), *request.Body)
	return openapi.CreateContact201JSONResponse(contact), err
}

func (h *handlers) GetContact(ctx context.Context, request openapi.GetContactRequestObject) (openapi.GetContactResponseObject, error) {
	contact, err := h.contacts.Get(ctx, access.GetCaller(ctx), request.ID)
	return openapi.GetContact200JSONResponse(contact), err
}

func (h *handlers) UpdateContact(ctx context.Context, request openapi.UpdateContactRequestObject) (openapi.UpdateContactResponseObject, error) {
	contact, err := h.contacts.Update(ctx, access.GetCaller(ctx), request.ID, *request.Body)
	return openapi.UpdateContact200JSONResponse(contact), err
}

func (h *handlers) GetContactDependents(ctx context.Context, request openapi.GetContactDependentsRequestObject) (openapi.GetContactDependentsResponseObject, error) {
	dependents, err := h.contacts.GetDependents(ctx, access.GetCaller(ctx), request.ID)
	return openapi.GetContactDependents200JSONResponse(dependents), err
}

func (h *handlers) DeleteContact(ctx context.Context, request openapi.DeleteContactRequestObject) (openapi.DeleteContactResponseObject, error) {
	result, err := h.contacts.Delete(ctx, access.GetCaller(ctx), request.ID)
	return openapi.DeleteContact200JSONResponse(result), err
}

func (h *handlers) RestoreContact(ctx context.Context, request openapi.RestoreContactRequestObject) (openapi.RestoreContactResponseObject, error) {
	contact, err := h.contacts.Restore(ctx, access.GetCaller(ctx), request.ID)
	return openapi.RestoreContact200JSONResponse(contact), err
}
