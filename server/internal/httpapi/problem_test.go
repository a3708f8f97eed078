package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewsquare/internal/database"
	"crewsquare/internal/testserver"
)

func TestUnknownRouteIsAProblem(t *testing.T) {
	testserver.New(t).NewClient("").Get("/unknown").RequireProblem(http.StatusNotFound, "not_found")
}

func TestHealthFollowsTheDatabase(t *testing.T) {
	server := testserver.New(t)
	server.NewClient("").Get("/health").RequireStatus(http.StatusOK)

	require.NoError(t, database.Close(server.DB))

	assert.GreaterOrEqual(t, server.NewClient("").Get("/health").Status, http.StatusInternalServerError)
}

func TestInternalErrorIsMasked(t *testing.T) {
	server := testserver.New(t)
	admin := server.CreateCompany().Admin
	require.NoError(t, server.DB.Exec("ALTER TABLE employee_rates RENAME TO renamed_rates").Error)

	problem := admin.Get("/me").RequireProblem(http.StatusInternalServerError, "internal")

	assert.NotContains(t, problem["detail"], "employee_rates")
}
