package employee_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"crewsquare/internal/localdate"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/testserver"
)

func buildPath(user *testserver.User) string { return "/employees/" + user.ID.String() }

func TestRateChangeDefaultsToTheStartOfTheCurrentPayPeriod(t *testing.T) {
	server := testserver.New(t)
	company := server.CreateCompany()
	server.SetTime("2026-06-18T12:00:00-04:00")

	actual := testserver.Decode[openapi.Employee](company.Admin.Patch(buildPath(company.Field), testserver.JSON{"version": 1, "hourlyRate": "25"}))

	expected := []openapi.EmployeeRate{{HourlyRate: "20.00"}, {HourlyRate: "25.00", EffectiveDate: new(localdate.New(2026, 6, 15))}}
	assert.Equal(t, expected, *actual.Rates)
}

// raiseRateMidPeriod raises the field user to 30.00 from Wednesday, and moves the clock to Thursday.
func raiseRateMidPeriod(company *testserver.Company) {
	company.Server.SetTime("2026-06-18T12:00:00-04:00")
	patch := testserver.JSON{"version": 1, "hourlyRate": "30", "rateEffectiveDate": "2026-06-17"}
	company.Admin.Patch(buildPath(company.Field), patch).RequireStatus(http.StatusOK)
}

func TestResendingTodaysRateWithoutADateDoesNotBackdateIt(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	raiseRateMidPeriod(company)

	patch := testserver.JSON{"version": 2, "name": "Finn Fields", "hourlyRate": "30.00"}
	actual := testserver.Decode[openapi.Employee](company.Admin.Patch(buildPath(company.Field), patch))

	expected := []openapi.EmployeeRate{{HourlyRate: "20.00"}, {HourlyRate: "30.00", EffectiveDate: new(localdate.New(2026, 6, 17))}}
	assert.Equal(t, expected, *actual.Rates)
}

func TestRateWithoutADateReplacesAnEarlierChangeOfThePeriod(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	raiseRateMidPeriod(company)

	actual := testserver.Decode[openapi.Employee](company.Admin.Patch(buildPath(company.Field), testserver.JSON{"version": 2, "hourlyRate": "25"}))

	expected := []openapi.EmployeeRate{{HourlyRate: "20.00"}, {HourlyRate: "25.00", EffectiveDate: new(localdate.New(2026, 6, 15))}}
	assert.Equal(t, expected, *actual.Rates)
}

func TestBackdatedRateKeepsALaterOne(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	raiseRateMidPeriod(company)

	patch := testserver.JSON{"version": 2, "hourlyRate": "25", "rateEffectiveDate": "2026-03-01"}
	actual := testserver.Decode[openapi.Employee](company.Admin.Patch(buildPath(company.Field), patch))

	assert.Equal(t, "30.00", *actual.HourlyRate)
}

func TestFutureRateIsNotTodaysRate(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	patch := testserver.JSON{"version": 1, "hourlyRate": "25", "rateEffectiveDate": "2026-07-01"}

	actual := testserver.Decode[openapi.Employee](company.Admin.Patch(buildPath(company.Field), patch))

	assert.Equal(t, "20.00", *actual.HourlyRate)
}

func TestReplayOfAnUpdateSucceedsWithoutANewVersion(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	patch := testserver.JSON{"version": 1, "name": "Finn Fields", "hourlyRate": "25"}
	company.Admin.Patch(buildPath(company.Field), patch).RequireStatus(http.StatusOK)

	actual := testserver.Decode[openapi.Employee](company.Admin.Patch(buildPath(company.Field), patch))

	assert.Equal(t, 2, actual.Version)
}

func TestStaleUpdateReturnsTheCurrentEmployee(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	company.Admin.Patch(buildPath(company.Field), testserver.JSON{"version": 1, "hourlyRate": "25"}).RequireStatus(http.StatusOK)

	response := company.Admin.Patch(buildPath(company.Field), testserver.JSON{"version": 1, "hourlyRate": "30"})

	problem := response.RequireProblem(http.StatusConflict, "stale_version")
	assert.Equal(t, "25.00", problem["current"].(testserver.JSON)["hourlyRate"])
}

func TestRoleChangeAppliesToTheNextRequest(t *testing.T) {
	company := testserver.New(t).CreateCompany()

	company.Admin.Patch(buildPath(company.Office), testserver.JSON{"version": 1, "role": "field"}).RequireStatus(http.StatusOK)

	company.Office.Get("/employees").RequireProblem(http.StatusForbidden, "forbidden")
}

func TestDeactivationEndsTheSession(t *testing.T) {
	company := testserver.New(t).CreateCompany()

	company.Admin.Patch(buildPath(company.Field), testserver.JSON{"version": 1, "active": false}).RequireStatus(http.StatusOK)

	company.Field.Get("/me").RequireProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestDeactivationClosesTheSocket(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	socket := company.Field.Connect()

	company.Admin.Patch(buildPath(company.Field), testserver.JSON{"version": 1, "active": false}).RequireStatus(http.StatusOK)

	assert.Equal(t, 4401, socket.WaitForClose())
}

func TestLastActiveAdminCannotBeDemotedDeactivatedOrDeleted(t *testing.T) {
	admin := testserver.New(t).CreateCompany().Admin

	admin.Patch(buildPath(admin), testserver.JSON{"version": 1, "role": "office"}).RequireProblem(http.StatusConflict, "last_admin")
	admin.Patch(buildPath(admin), testserver.JSON{"version": 1, "active": false}).RequireProblem(http.StatusConflict, "last_admin")
	admin.Delete(buildPath(admin)).RequireProblem(http.StatusConflict, "last_admin")
}

func TestTwoAdminsCannotDemoteEachOtherAtOnce(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	admins := []*testserver.User{company.Admin, company.CreateUser("Second Admin", model.RoleAdmin)}

	results := testserver.RunConcurrently(2, func(index int) bool {
		return admins[index].Patch(buildPath(admins[1-index]), testserver.JSON{"version": 1, "role": "office"}).Status == http.StatusOK
	})

	assert.ElementsMatch(t, []bool{true, false}, results)
}
