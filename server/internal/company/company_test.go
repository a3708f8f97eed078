package company_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"crewsquare/internal/openapi"
	"crewsquare/internal/testserver"
)

func TestNewCompanyHasTheDefaultOvertimeRules(t *testing.T) {
	actual := testserver.Decode[openapi.Company](testserver.New(t).CreateCompany().Field.Get("/company"))

	assert.Equal(t, 8.0, actual.OvertimeDailyHours.MustGet())
	assert.Equal(t, 40.0, actual.OvertimeWeeklyHours)
	assert.Equal(t, time.Monday, actual.PeriodAnchor.Weekday())
}

func TestEmailIsNotConfiguredWithoutAnSMTPServer(t *testing.T) {
	admin := testserver.New(t).CreateCompany().Admin

	assert.False(t, testserver.Decode[openapi.Company](admin.Get("/company")).IsEmailConfigured)
}

func TestEmailIsConfiguredWithAnSMTPServer(t *testing.T) {
	admin := testserver.New(t, testserver.NewMailbox(t).Configure).CreateCompany().Admin

	assert.True(t, testserver.Decode[openapi.Company](admin.Get("/company")).IsEmailConfigured)
}

func TestUpdateChangesOnlyTheGivenSettings(t *testing.T) {
	admin := testserver.New(t).CreateCompany().Admin
	expected := testserver.Decode[openapi.Company](admin.Get("/company"))
	expected.TimeZone, expected.DefaultTaxRate, expected.OvertimeWeeklyHours, expected.Version = "Europe/Berlin", "0.19", 37.5, 2

	response := admin.Patch("/company", testserver.JSON{"version": 1, "timeZone": "Europe/Berlin", "defaultTaxRate": "0.19", "overtimeWeeklyHours": 37.5})

	assert.Equal(t, expected, testserver.Decode[openapi.Company](response))
}

func TestNullSwitchesTheDailyThresholdOff(t *testing.T) {
	admin := testserver.New(t).CreateCompany().Admin

	actual := testserver.Decode[openapi.Company](admin.Patch("/company", testserver.JSON{"version": 1, "overtimeDailyHours": nil}))

	assert.True(t, actual.OvertimeDailyHours.IsNull())
}

func TestStaleUpdateIsRefused(t *testing.T) {
	admin := testserver.New(t).CreateCompany().Admin
	admin.Patch("/company", testserver.JSON{"version": 1, "name": "First"}).RequireStatus(http.StatusOK)

	admin.Patch("/company", testserver.JSON{"version": 1, "name": "Second"}).RequireProblem(http.StatusConflict, "stale_version")
}

func TestUpdateRefusesInvalidSettings(t *testing.T) {
	admin := testserver.New(t).CreateCompany().Admin

	for field, value := range map[string]any{"timeZone": "Local", "currency": "ZZZ", "payPeriodDays": 10, "defaultTaxRate": "1.5"} {
		admin.Patch("/company", testserver.JSON{"version": 1, field: value}).RequireFieldError(field, "invalid")
	}
}
