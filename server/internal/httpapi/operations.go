package httpapi

import (
	"fmt"
	"regexp"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"crewsquare/api"
	"crewsquare/internal/apperror"
)

const (
	operationKey     = "operation"
	maxJSONBodyBytes = 1 << 20
)

// Operation is an operation of the OpenAPI file with its extensions.
type Operation struct {
	Route *routers.Route
	// Roles is x-roles. Together, these lists are the role table.
	Roles []string
	// MaxBodyBytes is x-max-body-bytes, or the limit of a JSON body.
	MaxBodyBytes int64
}

var pathParameterPattern = regexp.MustCompile(`\{(\w+)\}`)

// LoadOperations returns the operations by method and Gin path, as in "GET /contacts/:id".
var LoadOperations = sync.OnceValues(func() (map[string]Operation, error) {
	defineStringFormats()
	specification, err := openapi3.NewLoader().LoadFromData(api.Specification)
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	operations := map[string]Operation{}
	for path, pathItem := range specification.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			operation := Operation{
				Route:        &routers.Route{Spec: specification, Path: path, PathItem: pathItem, Method: method, Operation: definition},
				MaxBodyBytes: maxJSONBodyBytes,
			}
			roles, _ := definition.Extensions["x-roles"].([]any)
			for _, role := range roles {
				operation.Roles = append(operation.Roles, fmt.Sprint(role))
			}
			if maxBodyBytes, ok := definition.Extensions["x-max-body-bytes"].(float64); ok {
				operation.MaxBodyBytes = int64(maxBodyBytes)
			}
			operations[method+" "+pathParameterPattern.ReplaceAllString(path, ":$1")] = operation
		}
	}
	return operations, nil
})

func findOperation(operations map[string]Operation) gin.HandlerFunc {
	return func(c *gin.Context) {
		operation, ok := operations[c.Request.Method+" "+c.FullPath()]
		if !ok {
			abortWithError(c, apperror.NotFound("the API has no route %s %s", c.Request.Method, c.Request.URL.Path))
			return
		}
		c.Set(operationKey, operation)
	}
}

func getOperation(c *gin.Context) Operation { return c.MustGet(operationKey).(Operation) }
