package job_test

import (
	"context"
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm/logger"

	"crewsquare/internal/model"
	"crewsquare/internal/testserver"
)

func TestJobHoldsItsAttachments(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	workOrder := company.CreateWorkOrder()
	fields := map[string]string{"id": uuid.NewString(), "workOrderId": workOrder.ID.String()}
	company.Office.Upload("/attachments", fields, "Elevations.pdf", []byte("%PDF-1.4")).RequireStatus(http.StatusCreated)

	job := getJob(company.Field, assignMorning(company, company.Field, workOrder, today))

	require.Len(t, job.Attachments, 1)
	assert.Equal(t, "Elevations.pdf", job.Attachments[0].FileName)
}

func TestJobHoldsItsChecklist(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	workOrder := company.CreateWorkOrder()
	patch := testserver.JSON{"version": 1, "checklist": []testserver.JSON{{"id": uuid.New(), "text": "Level the units"}}}
	company.Office.Patch("/work-orders/"+workOrder.ID.String(), patch).RequireStatus(http.StatusOK)

	job := getJob(company.Field, assignMorning(company, company.Field, workOrder, today))

	require.Len(t, job.Checklist, 1)
	assert.Equal(t, "Level the units", job.Checklist[0].Text)
}

func TestJobHoldsTheDocumentsToSignAndNoDraft(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	workOrder := company.CreateWorkOrder()
	sentID := uuid.New()
	for _, id := range []uuid.UUID{sentID, uuid.New()} {
		body := testserver.JSON{"id": id, "projectId": workOrder.ProjectID, "title": "Handover", "body": "All is complete."}
		company.Office.Post("/documents", body).RequireStatus(http.StatusCreated)
	}
	company.Office.Post("/documents/"+sentID.String()+"/request-signature", nil).RequireStatus(http.StatusOK)

	job := getJob(company.Field, assignMorning(company, company.Field, workOrder, today))

	require.Len(t, job.Documents, 1)
	assert.Equal(t, sentID, job.Documents[0].ID)
	assert.Equal(t, "All is complete.", job.Documents[0].Body)
}

func postUpdate(company *testserver.Company, workOrder model.WorkOrder, text string) {
	body := testserver.JSON{"id": uuid.New(), "projectId": workOrder.ProjectID, "workOrderId": workOrder.ID, "text": text}
	company.Office.Post("/updates", body).RequireStatus(http.StatusCreated)
}

func TestJobHoldsItsUpdates(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	workOrder := company.CreateWorkOrder()
	postUpdate(company, workOrder, "Worktop delivered")

	job := getJob(company.Field, assignMorning(company, company.Field, workOrder, today))

	require.Len(t, job.Updates, 1)
	assert.Equal(t, "Worktop delivered", job.Updates[0].Text)
}

// queryCounter is a GORM logger that counts statements.
type queryCounter struct {
	logger.Interface
	count atomic.Int64
}

func (c *queryCounter) Trace(context.Context, time.Time, func() (string, int64), error) {
	c.count.Add(1)
}

func TestQueryCountDoesNotGrowWithTheJobs(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	counter := &queryCounter{Interface: logger.Discard}
	company.Server.DB.Logger = counter
	countQueriesAfterAdding := func(jobCount int) int64 {
		for range jobCount {
			workOrder := company.CreateWorkOrder()
			assignMorning(company, company.Field, workOrder, today)
			postUpdate(company, workOrder, "On site")
		}
		counter.count.Store(0)
		listJobs(company.Field, "")
		return counter.count.Load()
	}

	expected := countQueriesAfterAdding(1)

	require.Positive(t, expected)
	assert.Equal(t, expected, countQueriesAfterAdding(10))
}
