package payroll_test

import (
	"encoding/json"
	"net/http"
	"os"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewsquare/internal/testserver"
)

type payCase struct {
	Name     string
	Company  JSON
	Rates    []struct{ HourlyRate, EffectiveDate string }
	Entries  []struct{ Start, End string }
	From, To string
	Expected JSON
}

func TestReportMatchesEachPayCase(t *testing.T) {
	content, err := os.ReadFile("testdata/cases.json")
	require.NoError(t, err)
	var cases []payCase
	require.NoError(t, json.Unmarshal(content, &cases))

	for _, test := range cases {
		t.Run(test.Name, func(t *testing.T) {
			f := newFixture(t)
			f.Server.SetTime("2026-06-20T12:00:00Z")
			f.patchCompany(test.Company)
			employee := &testserver.User{}
			employee.ID = uuid.New()
			f.Admin.Post("/employees", JSON{
				"id": employee.ID, "name": "Casey Case", "email": "casey@example.com", "role": "field", "hourlyRate": test.Rates[0].HourlyRate,
			}).RequireStatus(http.StatusCreated)
			for _, rate := range test.Rates[1:] {
				f.patchEmployee(employee, JSON{"hourlyRate": rate.HourlyRate, "rateEffectiveDate": rate.EffectiveDate})
			}
			// The entry route refuses overlaps, which only offline devices can produce.
			for _, entry := range test.Entries {
				f.CreateTimeEntry(employee, f.workOrder, entry.Start, entry.End)
			}

			report := testserver.Decode[struct{ Employees []JSON }](f.Admin.Get("/reports?from=" + test.From + "&to=" + test.To))

			row, _ := lo.Find(report.Employees, func(row JSON) bool { return row["name"] == "Casey Case" })
			assert.Equal(t, test.Expected, lo.PickByKeys(row, lo.Keys(test.Expected)))
		})
	}
}
