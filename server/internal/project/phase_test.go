package project_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"crewsquare/internal/localdate"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/testserver"
)

func buildPhaseBody(projectID uuid.UUID, fields testserver.JSON) testserver.JSON {
	return lo.Assign(testserver.JSON{"id": uuid.New(), "projectId": projectID, "name": "Survey", "start": "2026-06-15", "end": "2026-06-15"}, fields)
}

func createPhase(company *testserver.Company, projectID uuid.UUID, fields testserver.JSON) openapi.PlanPhase {
	return testserver.Decode[openapi.PlanPhase](company.Office.Post("/plan-phases", buildPhaseBody(projectID, fields)))
}

func createPhases(company *testserver.Company, projectID uuid.UUID, names ...string) []uuid.UUID {
	return lo.Map(names, func(name string, _ int) uuid.UUID {
		return createPhase(company, projectID, testserver.JSON{"name": name}).ID
	})
}

func listPhaseNames(company *testserver.Company, projectID uuid.UUID) []string {
	return lo.Map(*getProject(company.Office, projectID).Phases, func(phase openapi.PlanPhase, _ int) string { return phase.Name })
}

func TestPhaseCannotEndBeforeItsStart(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	project := company.CreateProject()
	phase := createPhase(company, project.ID, nil)

	company.Office.Post("/plan-phases", buildPhaseBody(project.ID, testserver.JSON{"end": "2026-06-14"})).RequireFieldError("end", "before_start")
	company.Office.Patch("/plan-phases/"+phase.ID.String(), testserver.JSON{"version": 1, "start": "2026-06-16"}).RequireFieldError("end", "before_start")
}

func TestPhaseCanBeMarkedDone(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	phase := createPhase(company, company.CreateProject().ID, nil)

	actual := testserver.Decode[openapi.PlanPhase](company.Office.Patch("/plan-phases/"+phase.ID.String(), testserver.JSON{"version": 1, "done": true}))

	assert.True(t, actual.Done)
}

func TestStalePhaseEditIsRefused(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	path := "/plan-phases/" + createPhase(company, company.CreateProject().ID, nil).ID.String()
	company.Admin.Patch(path, testserver.JSON{"version": 1, "name": "Measure"}).RequireStatus(http.StatusOK)

	company.Office.Patch(path, testserver.JSON{"version": 1, "name": "Order"}).RequireProblem(http.StatusConflict, "stale_version")
}

func TestReorderPutsUnlistedPhasesLast(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	project := company.CreateProject()
	ids := createPhases(company, project.ID, "A", "B", "C", "D")

	company.Office.Put(getPath(project.ID)+"/phase-order", testserver.JSON{"phaseIds": []uuid.UUID{ids[2], uuid.New(), ids[0]}}).
		RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"C", "A", "B", "D"}, listPhaseNames(company, project.ID))
}

func TestNewPhaseGoesLastAfterADeletion(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	project := company.CreateProject()
	for _, id := range createPhases(company, project.ID, "A", "B", "C")[:2] {
		company.Office.Delete("/plan-phases/" + id.String()).RequireStatus(http.StatusNoContent)
	}

	createPhases(company, project.ID, "D")

	assert.Equal(t, []string{"C", "D"}, listPhaseNames(company, project.ID))
}

func TestPlanHoldsAtMost200Phases(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	project, date := company.CreateProject(), localdate.New(2026, time.June, 15)
	testserver.Insert(company.Server, lo.Times(200, func(index int) model.PlanPhase {
		return model.PlanPhase{Record: company.NewRecord(), ProjectID: project.ID, StartDate: date, EndDate: date, SortOrder: index}
	}))

	company.Office.Post("/plan-phases", buildPhaseBody(project.ID, nil)).RequireFieldError("phases", "too_many")
}
