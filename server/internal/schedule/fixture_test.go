package schedule_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/testserver"
)

const secondsPerHour = 3600

// fixture is a company with the work order "Fit units". The time is noon on Monday, June 15.
type fixture struct {
	*testserver.Company
	workOrder model.WorkOrder
}

func newFixture(t *testing.T) fixture {
	company := testserver.New(t).CreateCompany()
	return fixture{Company: company, workOrder: company.CreateWorkOrder()}
}

// formatInstant completes a day and time of June 2026, such as "16T09:00", in the company's zone.
func formatInstant(dayAndTime string) string { return "2026-06-" + dayAndTime + ":00-04:00" }

func buildWindow(start, end string) testserver.JSON {
	return testserver.JSON{"start": formatInstant(start), "end": formatInstant(end)}
}

func buildBatchItem(user *testserver.User, start, end string) testserver.JSON {
	return lo.Assign(buildWindow(start, end), testserver.JSON{"id": uuid.New(), "employeeId": user.ID})
}

func buildMove(version int, start, end string) testserver.JSON {
	return lo.Assign(buildWindow(start, end), testserver.JSON{"version": version})
}

func buildPath(id uuid.UUID) string { return "/assignments/" + id.String() }

func confirmOverlap(body testserver.JSON) testserver.JSON {
	return lo.Assign(body, testserver.JSON{"confirmOverlap": true})
}

func (f fixture) buildAssignment(user *testserver.User, start, end string) testserver.JSON {
	return lo.Assign(buildBatchItem(user, start, end), testserver.JSON{"workOrderId": f.workOrder.ID})
}

func (f fixture) buildBatch(items ...testserver.JSON) testserver.JSON {
	return testserver.JSON{"workOrderId": f.workOrder.ID, "assignments": items}
}

// postAssignment creates an assignment through the API, with its notice.
func (f fixture) postAssignment(user *testserver.User, start, end string) openapi.Assignment {
	return testserver.Decode[openapi.Assignment](f.Office.Post("/assignments", f.buildAssignment(user, start, end)))
}

// insertAssignment stores an assignment with no notice.
func (f fixture) insertAssignment(user *testserver.User, start, end string, edit ...func(*model.Assignment)) model.Assignment {
	return f.CreateAssignment(user, f.workOrder, formatInstant(start), formatInstant(end), edit...)
}

func (f fixture) getAssignment(id uuid.UUID) openapi.Assignment {
	return testserver.Decode[openapi.Assignment](f.Office.Get(buildPath(id)))
}

func (f fixture) getWorkOrderStatus() model.WorkOrderStatus {
	return testserver.Reload[model.WorkOrder](f.Server, f.workOrder.ID).Status
}

func buildTimeOff(user *testserver.User, startDate, endDate string) testserver.JSON {
	return testserver.JSON{"id": uuid.New(), "employeeId": user.ID, "startDate": startDate, "endDate": endDate, "type": "sick"}
}

func (f fixture) postTimeOff(user *testserver.User, startDate, endDate string) openapi.TimeOff {
	return testserver.Decode[openapi.TimeOff](f.Office.Post("/time-off", buildTimeOff(user, startDate, endDate)))
}

func listAssignmentIDs(assignments []openapi.Assignment) []uuid.UUID {
	return lo.Map(assignments, func(row openapi.Assignment, _ int) uuid.UUID { return row.ID })
}
