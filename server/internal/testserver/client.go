package testserver

import (
	"bytes"
	"encoding/json"
	"io"
	"mime/multipart"
	"net/http"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// JSON is a request body or a loosely decoded response.
type JSON = map[string]any

// Client calls the API with one token. It checks every response against the OpenAPI file.
type Client struct {
	Token  string
	server *Server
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
