// Package contract_test checks the rules that hold for every operation of the API.
package contract_test

import (
	"net/http"
	"regexp"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/samber/lo"

	"crewsquare/internal/httpapi"
)

// caller is one of a scenario's employees.
type caller string

const (
	admin  caller = "admin"
	office caller = "office"
	// linkedField is assigned to the scenario's work order, and owns its time entries and updates.
	linkedField   caller = "linked field"
	unlinkedField caller = "unlinked field"
)

var (
	adminOnly      = []caller{admin}
	officeAndAdmin = []caller{admin, office}
	linkedOrOffice = []caller{admin, office, linkedField}
	ownerOnly      = []caller{linkedField}
	ownerOrAdmin   = []caller{admin, linkedField}
	everyEmployee  = []caller{admin, office, linkedField, unlinkedField}
)

// operation is a valid request and who may make it. A {name} in route or body is one of the
// scenario's records, {self} and {new} are unused ids, and {text} is the scenario's marker.
type operation struct {
	route   string
	allowed []caller
	body    string
}

// employeeOperations is written from the product's permission rules, not from x-roles.
var employeeOperations = slices.Concat(companyOperations, salesOperations, projectOperations, scheduleOperations, timeOperations)

// sessionOperations are the employeeOperations that leave the caller signed in.
var sessionOperations = lo.Reject(employeeOperations, func(o operation, _ int) bool { return o.route == "POST /auth/sign-out" })

// accountRoutes need a token but no employee; the values are the statuses of an account without one.
var accountRoutes = map[string]int{"GET /me": http.StatusNotFound, "POST /auth/sign-out": http.StatusNoContent}

// publicOperations need no token. No employee role applies to them.
var publicOperations = []operation{
	{route: "GET /health"},
	{route: "GET /live"},
	{route: "GET /auth/login?redirectUri=crewsquare://auth/callback&state=state&codeChallenge=" + strings.Repeat("a", 43)},
	{route: "GET /auth/callback?state={new}&code=unknown"},
	{route: "POST /auth/token", body: `{"code": "unknown", "codeVerifier": "` + strings.Repeat("a", 43) + `"}`},
}

var placeholderPattern = regexp.MustCompile(`\{(\w+)\}`)

// getKey returns the operation's key in httpapi.LoadOperations.
func (o operation) getKey() string {
	route, _, _ := strings.Cut(o.route, "?")
	return placeholderPattern.ReplaceAllString(route, ":id")
}

func (o operation) getDefinition() httpapi.Operation {
	return lo.Must(httpapi.LoadOperations())[o.getKey()]
}

func (o operation) isRead() bool { return strings.HasPrefix(o.route, http.MethodGet) }

// listReferences returns the names of the existing records that the request refers to.
func (o operation) listReferences() []string {
	names := lo.UniqMap(placeholderPattern.FindAllStringSubmatch(o.route+o.body, -1), func(match []string, _ int) string { return match[1] })
	return lo.Without(names, "self", "new", "text")
}

// isFilter reports whether the record called name only narrows a list.
func (o operation) isFilter(name string) bool {
	path, query, _ := strings.Cut(o.route, "?")
	return strings.Contains(query, "{"+name+"}") && !strings.Contains(path, "{")
}

func (o operation) isCreate() bool { return strings.Contains(o.body, "{self}") }

// getBodySchema returns the schema of the operation's JSON body, or an empty one.
func (o operation) getBodySchema() *openapi3.Schema {
	body := o.getDefinition().Route.Operation.RequestBody
	if body == nil || body.Value.Content["application/json"] == nil {
		return openapi3.NewSchema()
	}
	return body.Value.Content["application/json"].Schema.Value
}

func (o operation) listQueryParameters() map[string]*openapi3.Schema {
	schemas := map[string]*openapi3.Schema{}
	for _, parameter := range o.getDefinition().Route.Operation.Parameters {
		if parameter.Value.In == openapi3.ParameterInQuery {
			schemas[parameter.Value.Name] = parameter.Value.Schema.Value
		}
	}
	return schemas
}
