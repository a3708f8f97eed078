package httpapi

import (
	"context"
	"net/http"

	"crewsquare/internal/access"
	"crewsquare/internal/openapi"
)

func (h *handlers) GetMe(ctx context.Context, _ openapi.GetMeRequestObject) (openapi.GetMeResponseObject, error) {
	account := getAccount(ctx)
	if account.Caller == nil {
		return nil, newNotLinkedError(http.StatusNotFound, account)
	}
	employee, err := h.employees.Get(ctx, *account.Caller, account.Caller.EmployeeID)
	return openapi.GetMe200JSONResponse(employee), err
}

func (h *handlers) SetPushToken(ctx context.Context, request openapi.SetPushTokenRequestObject) (openapi.SetPushTokenResponseObject, error) {
	return openapi.SetPushToken204Response{}, h.employees.SetPushToken(ctx, access.GetCaller(ctx), request.Body.PushToken)
}

func (h *handlers) ListEmployees(ctx context.Context, request openapi.ListEmployeesRequestObject) (openapi.ListEmployeesResponseObject, error) {
	list, err := h.employees.List(ctx, access.GetCaller(ctx), request.Params)
	return openapi.ListEmployees200JSONResponse(list), err
}

func (h *handlers) CreateEmployee(ctx context.Context, request openapi.CreateEmployeeRequestObject) (openapi.CreateEmployeeResponseObject, error) {
	employee, err := h.employees.Create(ctx, access.GetCaller(ctx), *request.Body)
	return openapi.CreateEmployee201JSONResponse(employee), err
}

func (h *handlers) GetEmployee(ctx context.Context, request openapi.GetEmployeeRequestObject) (openapi.GetEmployeeResponseObject, error) {
	employee, err := h.employees.Get(ctx, access.GetCaller(ctx), request.ID)
	return openapi.GetEmployee200JSONResponse(employee), err
}

func (h *handlers) UpdateEmployee(ctx context.Context, request openapi.UpdateEmployeeRequestObject) (openapi.UpdateEmployeeResponseObject, error) {
	employee, err := h.employees.Update(ctx, access.GetCaller(ctx), request.ID, *request.Body)
	return openapi.UpdateEmployee200JSONResponse(employee), err
}

func (h *handlers) DeleteEmployee(ctx context.Context, request openapi.DeleteEmployeeRequestObject) (openapi.DeleteEmployeeResponseObject, error) {
	result, err := h.employees.Delete(ctx, access.GetCaller(ctx), request.ID)
	return openapi.DeleteEmployee200JSONResponse(result), err
}

func (h *handlers) RestoreEmployee(ctx context.Context, request openapi.RestoreEmployeeRequestObject) (openapi.RestoreEmployeeResponseObject, error) {
	employee, err := h.employees.Restore(ctx, access.GetCaller(ctx), request.ID)
	return openapi.RestoreEmployee200JSONResponse(employee), err
}
