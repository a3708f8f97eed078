package alert_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/testserver"
)

func closeLastWeek(company *testserver.Company) (closingID uuid.UUID) {
	closingID = uuid.New()
	company.Admin.Post("/pay-period-closings", testserver.JSON{"id": closingID, "from": "2026-06-08", "to": "2026-06-14"}).
		RequireStatus(http.StatusCreated)
	return closingID
}

func reopenClosing(company *testserver.Company, closingID uuid.UUID) {
	company.Admin.Post("/pay-period-closings/"+closingID.String()+"/reopen", testserver.JSON{"reason": "Late time"}).
		RequireStatus(http.StatusOK)
}

func TestLateTimeOpensItsClosedPeriod(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	closeLastWeek(company)
	company.CreateTimeEntry(company.Field, createScheduledWorkOrder(company), "2026-06-10T08:00:00-04:00", "2026-06-10T10:00:00-04:00",
		func(entry *model.TimeEntry) { entry.Flags = []string{"period_closed"} })

	alerts := listAlerts(company)

	require.Len(t, alerts, 1)
	assert.Equal(t,
		[]string{"late_time", "Finn Field", "2026-06-08", "2026-06-14"},
		[]string{string(alerts[0].Type), alerts[0].Subject, alerts[0].From.String(), alerts[0].To.String()})
}

func TestReopenedPeriodIsListedUntilItIsClosedAgain(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	reopenClosing(company, closeLastWeek(company))

	alerts := listAlerts(company)
	closeLastWeek(company)

	require.Len(t, alerts, 1)
	assert.Equal(t, []string{"reopened_period", "2026-06-08"}, []string{string(alerts[0].Type), alerts[0].From.String()})
	assert.Empty(t, listAlerts(company))
}

func TestOfficeUserGetsNoAlertThatOnlyAnAdminCanFix(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	workOrder := company.CreateWorkOrder()
	company.Admin.Post("/pay-period-closings", testserver.JSON{"id": uuid.New(), "from": "2026-06-01", "to": "2026-06-07"}).RequireStatus(http.StatusCreated)
	reopenClosing(company, closeLastWeek(company))
	for _, date := range []string{"2026-06-02", "2026-06-15"} {
		company.CreateTimeEntry(company.Field, workOrder, date+"T08:00:00-04:00", date+"T09:00:00-04:00", flagEntry)
	}
	require.Len(t, listAlerts(company), 4)

	actual := testserver.Decode[openapi.AlertList](company.Office.Get("/alerts"))

	assert.Equal(t, 1, actual.TotalCount)
	assert.Equal(t, openapi.AlertTypeUnscheduled, actual.Items[0].Type)
}
