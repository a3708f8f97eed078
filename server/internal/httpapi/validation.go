package httpapi

import (
	"errors"
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"crewsquare/internal/apperror"
	"crewsquare/internal/localdate"
)

// validateRequest limits the body and checks the request against the OpenAPI file,
// so that a service can rely on every format, pattern and limit there.
func validateRequest(c *gin.Context) {
	operation := getOperation(c)
	if c.Request.ContentLength > operation.MaxBodyBytes {
		abortWithError(c, &http.MaxBytesError{Limit: operation.MaxBodyBytes})
		return
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, operation.MaxBodyBytes)

	pathParameters := map[string]string{}
	for _, parameter := range c.Params {
		pathParameters[parameter.Key] = parameter.Value
	}
	requestBody := operation.Route.Operation.RequestBody
	err := openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
		Request:    c.Request,
		PathParams: pathParameters,
		Route:      operation.Route,
		Options: &openapi3filter.Options{
			AuthenticationFunc: openapi3filter.NoopAuthenticationFunc,
			// The validator would buffer an upload; its handler streams and checks it.
			ExcludeRequestBody:  requestBody != nil && requestBody.Value.Content["multipart/form-data"] != nil,
			SkipSettingDefaults: true,
			// Otherwise the handler decodes the body again, matching member names case-insensitively.
			KeepValidatedValue: true,
		},
	})
	if err != nil {
		abortWithError(c, toInputError(err))
	}
}

func toInputError(err error) error {
	requestError, isRequestError := errors.AsType[*openapi3filter.RequestError](err)
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge || !isRequestError {
		return err
	}
	schemaError, isSchemaError := errors.AsType[*openapi3.SchemaError](err)
	switch {
	case isSchemaError:
		field := strings.Join(schemaError.JSONPointer(), ".")
		if requestError.Parameter != nil {
			field = requestError.Parameter.Name
		}
		code, limit := classifyViolation(schemaError)
		return apperror.InvalidFields([]apperror.FieldError{{Field: field, Code: code, Limit: limit}}, "%s: %s", field, schemaError.Reason)
	case requestError.Parameter == nil:
		return apperror.New(http.StatusBadRequest, "invalid_input", "%s", requestError)
	case errors.Is(err, openapi3filter.ErrInvalidRequired):
		return apperror.Invalid(requestError.Parameter.Name, "required", "%s", requestError)
	default:
		return apperror.Invalid(requestError.Parameter.Name, "invalid", "%s", requestError)
	}
}

func classifyViolation(violation *openapi3.SchemaError) (code string, limit *int64) {
	schema := violation.Schema
	switch violation.SchemaField {
	case "required", "minLength", "minItems":
		return "required", nil
	case "maxLength":
		return "too_long", new(int64(*schema.MaxLength))
	case "maxItems":
		return "too_many", new(int64(*schema.MaxItems))
	case "minimum", "exclusiveMinimum":
		return "too_small", new(int64(*schema.Min))
	case "maximum", "exclusiveMaximum":
		return "too_large", new(int64(*schema.Max))
	}
	return "invalid", nil
}

func defineStringFormats() {
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewCallbackValidator(func(text string) error {
		// GORM reads the nil UUID as an unset primary key.
		if id, err := uuid.Parse(text); err != nil || id == uuid.Nil {
			return errors.New("expected a UUID that is not all zeros")
		}
		return nil
	}))
	openapi3.DefineStringFormatValidator("date", newTimeValidator(time.DateOnly))
	openapi3.DefineStringFormatValidator("date-time", newTimeValidator(time.RFC3339))
}

func newTimeValidator(layout string) openapi3.StringFormatValidator {
	supportedDates := localdate.Range{From: localdate.Earliest, To: localdate.Latest}
	return openapi3.NewCallbackValidator(func(text string) error {
		instant, err := time.Parse(layout, text)
		if err != nil || !supportedDates.Contains(localdate.FromInstant(instant, time.UTC)) {
			return fmt.Errorf("expected the layout %s, from %s to %s", layout, supportedDates.From, supportedDates.To)
		}
		return nil
	})
}
