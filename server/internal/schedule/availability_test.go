package schedule_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/testserver"
)

func buildQuery(windows ...testserver.JSON) testserver.JSON {
	return testserver.JSON{"windows": windows}
}

func (f fixture) listAvailability(query testserver.JSON) []openapi.Availability {
	return testserver.Decode[openapi.AvailabilityList](f.Office.Post("/availability", query)).Items
}

func (f fixture) getFieldAvailability(query testserver.JSON) openapi.Availability {
	return lo.FindOrElse(f.listAvailability(query), openapi.Availability{}, func(item openapi.Availability) bool { return item.EmployeeID == f.Field.ID })
}

func TestAvailabilityPutsTheFreeAndLeastLoadedFirst(t *testing.T) {
	f := newFixture(t)
	f.insertWorkdays(f.Field, 17, 18)
	f.insertWorkdays(f.CreateUser("Jess Tran", model.RoleField), 17)
	f.insertWorkdays(f.CreateUser("Bea Busy", model.RoleField), 16)
	f.postTimeOff(f.CreateUser("Al Absent", model.RoleField), "2026-06-16", "2026-06-16")

	items := f.listAvailability(buildQuery(buildWindow("16T09:00", "16T12:00")))

	expected := []string{"Jess Tran: free", "Finn Field: free", "Ada Admin: free", "Olga Office: free", "Bea Busy: busy", "Al Absent: off"}
	assert.Equal(t, expected, lo.Map(items, func(item openapi.Availability, _ int) string { return item.Name + ": " + string(item.Status) }))
}

func TestAvailabilityGivesTheHoursOfTheEarliestWindowsWeek(t *testing.T) {
	f := newFixture(t)
	f.insertWorkdays(f.Field, 12, 17, 18, 23)

	actual := f.getFieldAvailability(buildQuery(buildWindow("22T09:00", "22T12:00"), buildWindow("19T09:00", "19T12:00")))

	assert.EqualValues(t, 16*secondsPerHour, actual.WeekSeconds)
}

func TestAvailabilityCountsOnlyTheOvertimeThatTheWindowsAdd(t *testing.T) {
	f := newFixture(t)
	f.insertAssignment(f.Field, "16T06:00", "16T16:00")
	f.insertWorkdays(f.Field, 17)

	actual := f.getFieldAvailability(buildQuery(buildWindow("17T16:00", "17T17:00")))

	assert.EqualValues(t, secondsPerHour, actual.AddedOvertimeSeconds)
}

func TestAvailabilityCountsWeeklyOvertimeThatFallsOnALaterDay(t *testing.T) {
	f := newFixture(t)
	f.insertWorkdays(f.Field, 17, 18, 19, 20, 21)

	actual := f.getFieldAvailability(buildQuery(buildWindow("16T09:00", "16T12:00")))

	assert.EqualValues(t, 3*secondsPerHour, actual.AddedOvertimeSeconds)
}

func TestAvailabilityLeavesOutTheAssignmentBeingMoved(t *testing.T) {
	f := newFixture(t)
	query := buildQuery(buildWindow("16T10:00", "16T13:00"))
	query["replacedAssignmentId"] = f.insertAssignment(f.Field, "16T09:00", "16T12:00").ID

	assert.Equal(t, openapi.AvailabilityStatusFree, f.getFieldAvailability(query).Status)
}
