package httpapi

import (
	"context"

	"crewsquare/internal/access"
	"crewsquare/internal/openapi"
)

func (h *handlers) ListProjects(ctx context.Context, request openapi.ListProjectsRequestObject) (openapi.ListProjectsResponseObject, error) {
	list, err := h.projects.List(ctx, access.GetCaller(ctx), request.Params)
	return openapi.ListProjects200JSONResponse(list), err
}

func (h *handlers) CreateProject(ctx context.Context, request openapi.CreateProjectRequestObject) (openapi.CreateProjectResponseObject, error) {
	project, err := h.projects.Create(ctx, access.GetCaller(ctx), *request.Body)
	return openapi.CreateProject201JSONResponse(project), err
}

func (h *handlers) GetProject(ctx context.Context, request openapi.GetProjectRequestObject) (openapi.GetProjectResponseObject, error) {
	project, err := h.projects.Get(ctx, access.GetCaller(ctx), request.ID)
	return openapi.GetProject200JSONResponse(project), err
}

func (h *handlers) UpdateProject(ctx context.Context, request openapi.UpdateProjectRequestObject) (openapi.UpdateProjectResponseObject, error) {
	project, err := h.projects.Update(ctx, access.GetCaller(ctx), request.ID, *request.Body)
	return openapi.UpdateProject200JSONResponse(project), err
}

func (h *handlers) DeleteProject(ctx context.Context, request openapi.DeleteProjectRequestObject) (openapi.DeleteProjectResponseObject, error) {
	result, err := h.projects.Delete(ctx, access.GetCaller(ctx), request.ID)
	return openapi.DeleteProject200JSONResponse(result), err
}

func (h *handlers) RestoreProject(ctx context.Context, request openapi.RestoreProjectRequestObject) (openapi.RestoreProjectResponseObject, error) {
	project, err := h.projects.Restore(ctx, access.GetCaller(ctx), request.ID)
	return openapi.RestoreProject200JSONResponse(project), err
}
