package testserver

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"crewsquare/internal/apperror"
	"crewsquare/internal/httpapi"
)

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      testing.TB
}

var loadSpecificationRouter = sync.OnceValue(func() routers.Router {
	operations := lo.Must(httpapi.LoadOperations())
	return lo.Must(legacy.NewRouter(operations["GET /health"].Route.Spec))
})

func validateResponse(request *http.Request, response Response) error {
	route, _, _ := loadSpecificationRouter().FindRoute(request)
	if route == nil {
		return nil
	}
	return openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
		Options: &openapi3filter.Options{
			ExcludeResponseBody: !strings.Contains(response.Header.Get("Content-Type"), "json"),
			// Only requests are limited to the years 1900 to 2199: the end of a day or a period can pass them.
			SchemaValidationOptions: []openapi3.SchemaValidationOption{
				openapi3.WithStringFormatValidator("date", openapi3.NewRegexpFormatValidator(openapi3.FormatOfStringDate)),
				openapi3.WithStringFormatValidator("date-time", openapi3.NewRegexpFormatValidator(openapi3.FormatOfStringDateTime)),
			},
		},
	})
}

// RequireStatus stops the test unless the response has the expected status.
func (r Response) RequireStatus(expected int) Response {
	r.t.Helper()
	require.Equal(r.t, expected, r.Status, "response body: %s", r.Body)
	return r
}

// RequireProblem stops the test unless the response is the expected problem, and returns its members.
func (r Response) RequireProblem(expectedStatus int, expectedCode string) JSON {
	r.t.Helper()
	problem := decodeBody[JSON](r.RequireStatus(expectedStatus))
	require.Equal(r.t, expectedCode, problem["code"], "response body: %s", r.Body)
	return problem
}

// RequireFieldError stops the test unless the response refuses the expected field, and returns that error.
func (r Response) RequireFieldError(expectedField, expectedCode string) apperror.FieldError {
	r.t.Helper()
	problem := decodeBody[struct{ Errors []apperror.FieldError }](r.RequireStatus(http.StatusUnprocessableEntity))
	actual := problem.Errors[0]
	require.Equal(r.t, []string{expectedField, expectedCode}, []string{actual.Field, actual.Code}, "response body: %s", r.Body)
	return actual
}

// Decode stops the test unless the response is successful, and returns its JSON body.
func Decode[Body any](response Response) Body {
	response.t.Helper()
	require.Less(response.t, response.Status, http.StatusMultipleChoices, "response body: %s", response.Body)
	return decodeBody[Body](response)
}

func decodeBody[Body any](response Response) (body Body) {
	response.t.Helper()
	require.NoError(response.t, json.Unmarshal(response.Body, &body), "response body: %s", response.Body)
	return body
}
