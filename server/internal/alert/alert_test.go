package alert_test

import (
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/testserver"
)

// The server's clock shows Monday 2026-06-15 at 12:00.

func listAlerts(company *testserver.Company) []openapi.Alert {
	return testserver.Decode[openapi.AlertList](company.Admin.Get("/alerts")).Items
}

func describeAlerts(company *testserver.Company) []string {
	return lo.Map(listAlerts(company), func(alert openapi.Alert, _ int) string {
		return string(alert.Type) + " " + alert.Subject + " / " + alert.Context
	})
}

func createScheduledWorkOrder(company *testserver.Company) model.WorkOrder {
	return company.CreateWorkOrder(func(workOrder *model.WorkOrder) { workOrder.Status = model.WorkOrderScheduled })
}

func createQuote(company *testserver.Company, number string, status model.QuoteStatus, age time.Duration) model.Quote {
	return company.CreateQuote(status, func(quote *model.Quote) { quote.Number, quote.SentAt = number, new(company.Server.Now().Add(-age)) })
}

func flagEntry(entry *model.TimeEntry) { entry.Flags = []string{"long_duration"} }

func TestJobIsNotStartedThirtyMinutesIntoItsWindow(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	company.CreateAssignment(company.Field, createScheduledWorkOrder(company), "2026-06-15T11:31:00-04:00", "2026-06-15T16:00:00-04:00")
	require.Empty(t, describeAlerts(company))

	company.Server.AdvanceTime(time.Minute)

	assert.Equal(t, []string{"not_started Finn Field / Fit units"}, describeAlerts(company))
}

func TestOnlyTheEmployeesOwnTimeStartsTheirJob(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	workOrder := createScheduledWorkOrder(company)
	for _, user := range []*testserver.User{company.Field, company.Admin} {
		company.CreateAssignment(user, workOrder, "2026-06-15T08:00:00-04:00", "2026-06-15T16:00:00-04:00")
	}

	company.CreateTimeEntry(company.Field, workOrder, "2026-06-15T07:50:00-04:00", "2026-06-15T11:00:00-04:00")

	assert.Equal(t, []string{"not_started Ada Admin / Fit units"}, describeAlerts(company))
}

func TestOnlyTomorrowsActiveJobsNeedAnAcknowledgement(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	workOrder := createScheduledWorkOrder(company)
	const start, end = "2026-06-16T08:00:00-04:00", "2026-06-16T16:00:00-04:00"
	company.CreateAssignment(company.Field, workOrder, start, end)
	company.CreateAssignment(company.Office, workOrder, start, end, testserver.CancelAssignment)
	company.CreateAssignment(company.Admin, workOrder, start, end, func(assignment *model.Assignment) { assignment.Status = model.AssignmentAcknowledged })
	company.CreateAssignment(company.Admin, workOrder, "2026-06-17T00:00:00-04:00", "2026-06-17T08:00:00-04:00")

	assert.Equal(t, []string{"unacknowledged Finn Field / Fit units"}, describeAlerts(company))
}

// createFlaggedTimeAlert flags an approved entry and two later, unapproved ones in different weeks.
func createFlaggedTimeAlert(t *testing.T) openapi.Alert {
	company := testserver.New(t).CreateCompany()
	workOrder := createScheduledWorkOrder(company)
	company.CreateTimeEntry(company.Field, workOrder, "2026-06-01T08:00:00-04:00", "2026-06-01T09:00:00-04:00", flagEntry,
		func(entry *model.TimeEntry) { entry.Status = model.EntryApproved })
	company.CreateTimeEntry(company.Field, workOrder, "2026-06-02T08:00:00-04:00", "2026-06-02T09:00:00-04:00")
	company.CreateTimeEntry(company.Field, workOrder, "2026-06-10T08:00:00-04:00", "2026-06-10T09:00:00-04:00", flagEntry)
	company.CreateTimeEntry(company.Field, workOrder, "2026-06-15T08:00:00-04:00", "2026-06-15T09:00:00-04:00", flagEntry)
	alerts := listAlerts(company)
	require.Len(t, alerts, 1)
	return alerts[0]
}

func TestFlaggedTimeCountsOnlyUnapprovedFlaggedEntries(t *testing.T) {
	assert.Equal(t, 2, *createFlaggedTimeAlert(t).EntryCount)
}

func TestFlaggedTimeOpensThePeriodOfItsEarliestEntry(t *testing.T) {
	actual := createFlaggedTimeAlert(t)

	assert.Equal(t, "2026-06-08 2026-06-14", actual.From.String()+" "+actual.To.String())
}

func TestOpenWorkOrderIsDueWithinAWeek(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	for title, dayCount := range map[string]int{"Overdue": -2, "Soon": 6, "Later": 8} {
		company.CreateWorkOrder(func(workOrder *model.WorkOrder) {
			workOrder.Title = title
			workOrder.PlannedStart = workOrder.PlannedStart.AddDate(0, 0, dayCount)
			workOrder.PlannedEnd = workOrder.PlannedStart.Add(time.Hour)
		})
	}

	assert.Equal(t, []string{"unscheduled Overdue / Alder Street kitchen", "unscheduled Soon / Alder Street kitchen"}, describeAlerts(company))
}

func TestWorkOrderOfAProjectOnHoldIsNotDue(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	project := company.CreateProject(func(project *model.Project) { project.Status = model.ProjectOnHold })

	company.CreateWorkOrder(func(workOrder *model.WorkOrder) { workOrder.ProjectID = project.ID })

	assert.Empty(t, describeAlerts(company))
}

func TestWorkOrderOverItsEstimateSaysByHowMuch(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	workOrder := company.CreateWorkOrder(func(workOrder *model.WorkOrder) {
		workOrder.Status, workOrder.EstimatedHours = model.WorkOrderInProgress, decimal.NewFromInt(2)
	})
	company.CreateTimeEntry(company.Field, workOrder, "2026-06-12T08:00:00-04:00", "2026-06-12T10:00:00-04:00")
	require.Empty(t, describeAlerts(company))

	company.CreateTimeEntry(company.Admin, workOrder, "2026-06-12T08:00:00-04:00", "2026-06-12T08:30:00-04:00")

	assert.EqualValues(t, 1800, *listAlerts(company)[0].ExcessSeconds)
}

func TestSentQuoteIsUnansweredAfterAWeek(t *testing.T) {
	company := testserver.New(t).CreateCompany()

	createQuote(company, "Q-0001", model.QuoteSent, 7*24*time.Hour)
	createQuote(company, "Q-0002", model.QuoteSent, 6*24*time.Hour)

	assert.Equal(t, []string{"quote_unanswered Dana Whitfield / Q-0001"}, describeAlerts(company))
}

func TestAcceptedQuoteIsListedUntilItHasAProject(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	quote := createQuote(company, "Q-0001", model.QuoteAccepted, 0)
	require.Equal(t, []string{"quote_accepted Dana Whitfield / Q-0001"}, describeAlerts(company))

	company.CreateProject(func(project *model.Project) { project.QuoteID = &quote.ID })

	assert.Empty(t, describeAlerts(company))
}

func TestTotalCountLeavesOutOtherCompanies(t *testing.T) {
	server := testserver.New(t)
	company := server.CreateCompany()
	company.CreateWorkOrder()
	server.CreateCompany().CreateWorkOrder()

	assert.Equal(t, 1, testserver.Decode[openapi.AlertList](company.Office.Get("/alerts")).TotalCount)
}

func TestPagesFollowUrgency(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	createQuote(company, "Q-0001", model.QuoteAccepted, 0)
	company.CreateWorkOrder()

	firstPage := testserver.Decode[openapi.AlertList](company.Office.Get("/alerts?limit=1"))
	lastPage := testserver.Decode[openapi.AlertList](company.Office.Get("/alerts?limit=1&cursor=" + firstPage.NextCursor.MustGet()))

	assert.Equal(t, 2, firstPage.TotalCount)
	assert.Equal(t, openapi.AlertTypeUnscheduled, firstPage.Items[0].Type)
	assert.Equal(t, openapi.AlertTypeQuoteAccepted, lastPage.Items[0].Type)
}

func TestListsOneTypeAndCountsEach(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	createQuote(company, "Q-0001", model.QuoteAccepted, 0)
	company.CreateWorkOrder()
	company.CreateWorkOrder()

	firstPage := testserver.Decode[openapi.AlertList](company.Office.Get("/alerts?limit=1"))
	quotes := testserver.Decode[openapi.AlertList](company.Office.Get("/alerts?type=quote_accepted"))

	assert.Equal(t, map[string]int{"unscheduled": 2, "quote_accepted": 1}, firstPage.CountsByType)
	require.Len(t, quotes.Items, 1)
	assert.Equal(t, "Q-0001", quotes.Items[0].Context)
}
