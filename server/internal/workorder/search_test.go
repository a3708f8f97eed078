package workorder_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"crewsquare/internal/model"
	"crewsquare/internal/testserver"
)

func TestSearchWithHundredsOfMatchesStartsAtTheLatest(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	first := company.CreateWorkOrder()
	for dayCount := 1; dayCount <= 510; dayCount++ {
		next := first
		next.Record = company.NewRecord()
		next.PlannedStart, next.PlannedEnd = first.PlannedStart.AddDate(0, 0, dayCount), first.PlannedEnd.AddDate(0, 0, dayCount)
		testserver.Insert(company.Server, next)
	}
	company.CreateWorkOrder(func(latest *model.WorkOrder) {
		latest.Title = "Fit the last units"
		latest.PlannedStart, latest.PlannedEnd = first.PlannedStart.AddDate(2, 0, 0), first.PlannedEnd.AddDate(2, 0, 0)
	})

	assert.Equal(t, []string{"Fit the last units"}, listTitles(company.Office, "search=units&latestFirst=true&limit=1"))
}
