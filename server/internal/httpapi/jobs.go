package httpapi

import (
	"context"

	"crewsquare/internal/access"
	"crewsquare/internal/openapi"
)

func (h *handlers) ListJobs(ctx context.Context, request openapi.ListJobsRequestObject) (openapi.ListJobsResponseObject, error) {
	list, err := h.jobs.List(ctx, access.GetCaller(ctx), request.Params)
	return openapi.ListJobs200JSONResponse(list), err
}

func (h *handlers) GetJob(ctx context.Context, request openapi.GetJobRequestObject) (openapi.GetJobResponseObject, error) {
	job, err := h.jobs.Get(ctx, access.GetCaller(ctx), request.ID)
	return openapi.GetJob200JSONResponse(job), err
}
