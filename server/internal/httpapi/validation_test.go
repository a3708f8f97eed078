package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"crewsquare/internal/openapi"
	"crewsquare/internal/testserver"
)

func TestInvalidBodyNamesTheFieldAndTheCause(t *testing.T) {
	admin := testserver.New(t).CreateCompany().Admin

	for _, test := range []struct {
		field        string
		value        any
		expectedCode string
	}{
		{"name", "", "required"},
		{"name", "   ", "invalid"},
		{"name", "a\x00b", "invalid"},
		{"name", 7, "invalid"},
		{"periodAnchor", "2026-02-30", "invalid"},
		{"periodAnchor", "9999-01-01", "invalid"},
		{"overtimeWeeklyHours", 0, "too_small"},
		{"overtimeWeeklyHours", 169, "too_large"},
	} {
		admin.Patch("/company", testserver.JSON{"version": 1, test.field: test.value}).RequireFieldError(test.field, test.expectedCode)
	}
}

func TestMissingFieldIsNamed(t *testing.T) {
	testserver.New(t).CreateCompany().Admin.Patch("/company", testserver.JSON{}).RequireFieldError("version", "required")
}

func TestTextLimitCountsCharactersAndIsNamed(t *testing.T) {
	admin := testserver.New(t).CreateCompany().Admin
	admin.Patch("/company", testserver.JSON{"version": 1, "name": strings.Repeat("é", 200)}).RequireStatus(http.StatusOK)

	actual := admin.Patch("/company", testserver.JSON{"version": 2, "name": strings.Repeat("é", 201)}).RequireFieldError("name", "too_long")

	assert.EqualValues(t, 200, *actual.Limit)
}

func TestInvalidParameterIsNamed(t *testing.T) {
	admin := testserver.New(t).CreateCompany().Admin

	admin.Get("/employees?limit=201").RequireFieldError("limit", "too_large")
	admin.Get("/employees?limit=many").RequireFieldError("limit", "invalid")
	admin.Get("/employees?cursor=not-a-cursor").RequireFieldError("cursor", "invalid")
	admin.Get("/employees/42").RequireFieldError("id", "invalid")
	admin.Get("/employees/"+uuid.Nil.String()).RequireFieldError("id", "invalid")
	admin.Get("/emails").RequireFieldError("referenceId", "required")
}

func TestSearchThatIsNotUTF8IsRefused(t *testing.T) {
	testserver.New(t).CreateCompany().Admin.Get("/employees?search=%FF").RequireProblem(http.StatusBadRequest, "invalid_input")
}

func TestMalformedJSONIsRefused(t *testing.T) {
	admin := testserver.New(t).CreateCompany().Admin

	admin.Send(http.MethodPatch, "/company", "application/json", []byte(`{"version":`)).RequireProblem(http.StatusBadRequest, "invalid_input")
}

func TestMemberInAnotherCaseDoesNotBypassValidation(t *testing.T) {
	admin := testserver.New(t).CreateCompany().Admin

	actual := testserver.Decode[openapi.Company](admin.Patch("/company", testserver.JSON{"version": 1, "DEFAULTTAXRATE": "not a number"}))

	assert.Equal(t, "0", actual.DefaultTaxRate)
}

func TestBodyOverOneMebibyteIsRefused(t *testing.T) {
	admin := testserver.New(t).CreateCompany().Admin

	admin.Patch("/company", testserver.JSON{"version": 1, "unknown": strings.Repeat("a", 1<<20)}).
		RequireProblem(http.StatusRequestEntityTooLarge, "too_large")
}
