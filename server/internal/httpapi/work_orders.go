package httpapi

import (
	"context"

	"crewsquare/internal/access"
	"crewsquare/internal/openapi"
)

func (h *handlers) ListWorkOrders(ctx context.Context, request openapi.ListWorkOrdersRequestObject) (openapi.ListWorkOrdersResponseObject, error) {
	list, err := h.workOrders.List(ctx, access.GetCaller(ctx), request.Params)
	return openapi.ListWorkOrders200JSONResponse(list), err
}

func (h *handlers) CreateWorkOrder(ctx context.Context, request openapi.CreateWorkOrderRequestObject) (openapi.CreateWorkOrderResponseObject, error) {
	workOrder, err := h.workOrders.Create(ctx, access.GetCaller(ctx), *request.Body)
	return openapi.CreateWorkOrder201JSONResponse(workOrder), err
}

func (h *handlers) GetWorkOrder(ctx context.Context, request openapi.GetWorkOrderRequestObject) (openapi.GetWorkOrderResponseObject, error) {
	workOrder, err := h.workOrders.Get(ctx, access.GetCaller(ctx), request.ID)
	return openapi.GetWorkOrder200JSONResponse(workOrder), err
}

func (h *handlers) UpdateWorkOrder(ctx context.Context, request openapi.UpdateWorkOrderRequestObject) (openapi.UpdateWorkOrderResponseObject, error) {
	workOrder, err := h.workOrders.Update(ctx, access.GetCaller(ctx), request.ID, *request.Body)
	return openapi.UpdateWorkOrder200JSONResponse(workOrder), err
}

func (h *handlers) DeleteWorkOrder(ctx context.Context, request openapi.DeleteWorkOrderRequestObject) (openapi.DeleteWorkOrderResponseObject, error) {
	result, err := h.workOrders.Delete(ctx, access.GetCaller(ctx), request.ID)
	return openapi.DeleteWorkOrder200JSONResponse(result), err
}

func (h *handlers) RestoreWorkOrder(ctx context.Context, request openapi.RestoreWorkOrderRequestObject) (openapi.RestoreWorkOrderResponseObject, error) {
	workOrder, err := h.workOrders.Restore(ctx, access.GetCaller(ctx), request.ID)
	return openapi.RestoreWorkOrder200JSONResponse(workOrder), err
}

func (h *handlers) SaveSiteLocation(ctx context.Context, request openapi.SaveSiteLocationRequestObject) (openapi.SaveSiteLocationResponseObject, error) {
	return openapi.SaveSiteLocation204Response{}, h.workOrders.SaveSiteLocation(ctx, access.GetCaller(ctx), request.ID, *request.Body)
}
