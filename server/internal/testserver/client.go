package testserver

import (
	"bytes"
	"encoding/json"
	"io"
	"mime/multipart"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewsquare/internal/apperror"
	"crewsquare/internal/httpapi"
)

// JSON is a request body or a loosely decoded response.
type JSON = map[string]any

// Client calls the API with one token. It checks every response against the OpenAPI file.
type Client struct {
	Token  string
	server *Server
}

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      testing.TB
}

// NewClient returns a client that sends token, or no token if it is empty.
func (s *Server) NewClient(token string) *Client { return &Client{Token: token, server: s} }

// Get sends a GET request.
func (c *Client) Get(path string) Response { return c.SendJSON(http.MethodGet, path, nil) }

// Post sends a POST request; a nil body sends none.
func (c *Client) Post(path string, body any) Response { return c.SendJSON(http.MethodPost, path, body) }

// Put sends a PUT request.
func (c *Client) Put(path string, body any) Response { return c.SendJSON(http.MethodPut, path, body) }

// Patch sends a PATCH request.
func (c *Client) Patch(path string, body any) Response {
	return c.SendJSON(http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) Response { return c.SendJSON(http.MethodDelete, path, nil) }

// SendJSON sends body, unless it is nil, as JSON.
func (c *Client) SendJSON(method, path string, body any) Response {
	if body == nil {
		return c.Send(method, path, "", nil)
	}
	return c.Send(method, path, "application/json", lo.Must(json.Marshal(body)))
}

// Upload posts a multipart form: the fields, then the content as the part "file".
func (c *Client) Upload(path string, fields map[string]string, fileName string, content []byte) Response {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	for name, value := range fields {
		lo.Must0(form.WriteField(name, value))
	}
	lo.Must(lo.Must(form.CreateFormFile("file", fileName)).Write(content))
	lo.Must0(form.Close())
	return c.Send(http.MethodPost, path, form.FormDataContentType(), body.Bytes())
}

var httpClient = &http.Client{
	CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
}

// Send sends a request with any body. It does not follow redirects.
func (c *Client) Send(method, path, contentType string, body []byte) Response {
	t := c.server.t
	request := lo.Must(http.NewRequestWithContext(t.Context(), method, c.server.URL+path, bytes.NewReader(body)))
	request.Header.Set("Content-Type", contentType)
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	httpResponse, err := httpClient.Do(request)
	require.NoError(t, err)
	defer httpResponse.Body.Close()
	responseBody, err := io.ReadAll(httpResponse.Body)
	require.NoError(t, err)

	response := Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: responseBody, t: t}
	assert.NoError(t, validateResponse(request, response), "%s %s does not match openapi.yaml", method, path)
	return response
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
