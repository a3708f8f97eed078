package checklist_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/testserver"
)

// fixture is a work order with the steps Level and Fix, assigned to the company's field user.
type fixture struct {
	*testserver.Company
	workOrder  model.WorkOrder
	level, fix openapi.ChecklistStep
}

func newFixture(t *testing.T, editAssignment ...func(*model.Assignment)) fixture {
	company := testserver.New(t).CreateCompany()
	f := fixture{
		Company: company, workOrder: company.CreateWorkOrder(),
		level: openapi.ChecklistStep{ID: uuid.New(), Text: "Level"}, fix: openapi.ChecklistStep{ID: uuid.New(), Text: "Fix"},
	}
	company.CreateAssignment(company.Field, f.workOrder, "2026-06-15T09:00:00-04:00", "2026-06-15T17:00:00-04:00", editAssignment...)
	f.saveSteps(1, f.level, f.fix).RequireStatus(http.StatusOK)
	return f
}

func (f fixture) saveSteps(version int, steps ...openapi.ChecklistStep) testserver.Response {
	return f.Office.Patch("/work-orders/"+f.workOrder.ID.String(), testserver.JSON{"version": version, "checklist": append([]openapi.ChecklistStep{}, steps...)})
}

func (f fixture) listItems() []openapi.ChecklistItem {
	return *testserver.Decode[openapi.WorkOrder](f.Office.Get("/work-orders/" + f.workOrder.ID.String())).Checklist
}

func TestEditedStepKeepsItsTick(t *testing.T) {
	f := newFixture(t)
	f.sendTick(f.Field, f.buildTick(true, "10:00"))

	f.saveSteps(2, f.fix, openapi.ChecklistStep{ID: f.level.ID, Text: "Level the units"}).RequireStatus(http.StatusOK)

	actual := f.listItems()[1]
	assert.Equal(t, "Level the units", actual.Text)
	assert.True(t, actual.Done)
}

func TestEmptyChecklistRemovesEveryStep(t *testing.T) {
	f := newFixture(t)

	f.saveSteps(2).RequireStatus(http.StatusOK)

	assert.Empty(t, f.listItems())
}

func TestStaleChecklistIsRefused(t *testing.T) {
	f := newFixture(t)

	f.saveSteps(1, f.fix).RequireProblem(http.StatusConflict, "stale_version")
}

func TestReplayedChecklistSucceeds(t *testing.T) {
	f := newFixture(t)

	assert.Equal(t, 2, testserver.Decode[openapi.WorkOrder](f.saveSteps(1, f.level, f.fix)).Version)
}

func TestRepeatedStepIDIsRefused(t *testing.T) {
	f := newFixture(t)

	f.saveSteps(2, f.fix, f.fix).RequireFieldError("checklist", "invalid")
}

func TestStepOfAnotherWorkOrderCannotBeOverwritten(t *testing.T) {
	f := newFixture(t)
	patch := testserver.JSON{"version": 1, "checklist": []openapi.ChecklistStep{{ID: f.level.ID, Text: "Overwritten"}}}

	f.Office.Patch("/work-orders/"+f.CreateWorkOrder().ID.String(), patch).RequireProblem(http.StatusConflict, "id_taken")

	assert.Equal(t, "Level", f.listItems()[0].Text)
}
