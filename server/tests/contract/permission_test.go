package contract_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewsquare/internal/auth"
	"crewsquare/internal/httpapi"
	"crewsquare/internal/model"
	"crewsquare/internal/testserver"
)

func TestPermissionTableListsEveryOperation(t *testing.T) {
	actual := lo.UniqMap(slices.Concat(employeeOperations, publicOperations), func(o operation, _ int) string { return o.getKey() })

	unlisted, unknown := lo.Difference(lo.Keys(lo.Must(httpapi.LoadOperations())), actual)

	assert.Empty(t, unlisted, "add these operations to permission_table_test.go")
	assert.Empty(t, unknown, "openapi.yaml lacks these operations")
}

func TestAllowedCallerSucceeds(t *testing.T) {
	server := newServer(t)
	readScenario := newFullScenario(t, server)

	forEachOperation(t, employeeOperations, func(t *testing.T, o operation) {
		for _, caller := range o.allowed {
			s := readScenario
			if !o.isRead() {
				s = newScenario(t, server)
			}
			assertSuccess(t, s.buildRequest(o, nil).send(s.users[caller].Client), caller)
		}
	})
}

func TestOtherCallerIsForbiddenAndChangesNothing(t *testing.T) {
	s := newFullScenario(t, newServer(t))
	expectedRows := s.readRows()

	forEachOperation(t, employeeOperations, func(t *testing.T, o operation) {
		for _, caller := range lo.Without(everyEmployee, o.allowed...) {
			assertStatus(t, http.StatusForbidden, s.buildRequest(o, nil).send(s.users[caller].Client), caller)
		}
	})

	assert.Equal(t, expectedRows, s.readRows())
}

func TestOfficeUserAndAdminReachTheirOwnJobsTimeAndUpdates(t *testing.T) {
	server := newServer(t)
	ownerOperations := lo.Filter(employeeOperations, func(o operation, _ int) bool {
		return slices.Contains(o.allowed, linkedField) && !slices.Contains(o.allowed, office)
	})

	forEachOperation(t, ownerOperations, func(t *testing.T, o operation) {
		for _, role := range []model.Role{model.RoleOffice, model.RoleAdmin} {
			s := newScenarioWithOwner(t, server, role)
			assertSuccess(t, s.buildRequest(o, nil).send(s.users[linkedField].Client), role)
		}
	})
}

func TestInvalidTokenIsUnauthenticated(t *testing.T) {
	server := newServer(t)
	s := newFullScenario(t, server)
	clients := map[string]*testserver.Client{
		"no token":             server.NewClient(""),
		"wrongly signed token": signInWithAnotherSecret(t, server, s.Admin),
		"expired token":        signInEarlier(server, s.Admin, 31*24*time.Hour),
		"deactivated employee": createDeactivatedAdmin(s).Client,
	}

	forEachOperation(t, employeeOperations, func(t *testing.T, o operation) {
		for description, client := range clients {
			assertStatus(t, http.StatusUnauthorized, s.buildRequest(o, nil).send(client), description)
		}
	})
}

func TestAccountWithNoActiveEmployeeIsRefused(t *testing.T) {
	server := newServer(t)
	s := newFullScenario(t, server)
	authSubjects := []string{"never-linked", *createDeactivatedAdmin(s).AuthSubject}

	forEachOperation(t, employeeOperations, func(t *testing.T, o operation) {
		for _, authSubject := range authSubjects {
			expected := lo.ValueOr(accountRoutes, o.route, http.StatusForbidden)
			assertStatus(t, expected, s.buildRequest(o, nil).send(server.SignIn(authSubject)), authSubject)
		}
	})
}

func TestPublicOperationNeedsNoToken(t *testing.T) {
	s := newScenario(t, newServer(t))

	forEachOperation(t, publicOperations, func(t *testing.T, o operation) {
		response := s.buildRequest(o, nil).send(s.Server.NewClient(""))

		assert.NotContains(t, []int{http.StatusUnauthorized, http.StatusForbidden, http.StatusNotFound}, response.Status)
	})
}

// An unknown id in these references is ignored, since the record may have just been deleted.
// Another company's id is ignored alike.
var optionalReferences = map[string]string{
	"POST /checklist-ticks":               "checklistItem",
	"POST /availability":                  "assignment",
	"PUT /projects/{project}/phase-order": "phase",
}

func TestAnotherCompanysRecordIsNotFound(t *testing.T) {
	server := newServer(t)
	own, other := newFullScenario(t, server), newFullScenario(t, server)
	expectedRows := other.readRows()

	forEachOperation(t, employeeOperations, func(t *testing.T, o operation) {
		// One reference at a time, so that the check of one does not hide a missing check of the next.
		for _, name := range o.listReferences() {
			response := own.buildRequest(o, map[string]uuid.UUID{name: other.getID(name)}).send(own.users[o.allowed[0]].Client)

			assert.NotContains(t, string(response.Body), other.marker)
			if isIgnorable := o.isFilter(name) || optionalReferences[o.route] == name; !isIgnorable {
				assertStatus(t, http.StatusNotFound, response, name)
			}
		}
	})

	assert.Equal(t, expectedRows, other.readRows())
}

func TestCreateWithAnotherCompanysIDIsRefused(t *testing.T) {
	server := newServer(t)
	creates := lo.Filter(employeeOperations, func(o operation, _ int) bool { return o.isCreate() })

	forEachOperation(t, creates, func(t *testing.T, o operation) {
		own, other := newScenario(t, server), newScenario(t, server)
		ids := map[string]uuid.UUID{"self": uuid.New()}
		assertSuccess(t, other.buildRequest(o, ids).send(other.users[o.allowed[0]].Client), "the first create")

		assertStatus(t, http.StatusConflict, own.buildRequest(o, ids).send(own.users[o.allowed[0]].Client), "the second create")
	})
}

func signInWithAnotherSecret(t *testing.T, server *testserver.Server, user *testserver.User) *testserver.Client {
	settings := server.Config
	settings.JWTSecret = "another-secret-of-at-least-32-bytes"
	token, err := auth.NewService(server.DB, settings).CreateSession(t.Context(), *user.AuthSubject, user.Email)
	require.NoError(t, err)
	return server.NewClient(token)
}

func signInEarlier(server *testserver.Server, user *testserver.User, age time.Duration) *testserver.Client {
	server.AdvanceTime(-age)
	defer server.AdvanceTime(age)
	return server.SignIn(*user.AuthSubject)
}

func createDeactivatedAdmin(s *scenario) *testserver.User {
	user := s.CreateUser("Dee Deactivated", model.RoleAdmin)
	s.Admin.Patch("/employees/"+user.ID.String(), testserver.JSON{"version": 1, "active": false}).RequireStatus(http.StatusOK)
	return user
}
