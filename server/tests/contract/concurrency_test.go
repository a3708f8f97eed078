package contract_test

import (
	"fmt"
	"math/rand/v2"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"crewsquare/internal/testserver"
)

// lockingWrites each lock rows of more than one table, all around the same job.
var lockingWrites = []operation{
	{"POST /time-entries/start", ownerOnly, `{"id": "{self}", "workOrderId": "{workOrder}", "occurredAt": "2026-06-15T15:45:00Z"}`},
	{"POST /time-entries/start", adminOnly, `{"id": "{self}", "workOrderId": "{unusedWorkOrder}", "occurredAt": "2026-06-15T15:45:00Z"}`},
	{"POST /time-entries/finish", ownerOnly, `{"id": "{timer}", "occurredAt": "2026-06-15T15:30:00Z", "markDone": true}`},
	{"POST /time-entries", adminOnly, entryBody},
	{"PATCH /time-entries/{entry}", adminOnly, `{"version": 1, "workOrderId": "{unusedWorkOrder}", "editReason": "{text}"}`},
	{"DELETE /time-entries/{entry}?editReason={text}", adminOnly, ""},
	{"POST /time-entries/approve-unflagged", adminOnly, `{"from": "2026-06-01", "to": "2026-06-21"}`},
	{"POST /pay-period-closings", adminOnly, closingBody},
	{"PATCH /company", adminOnly, `{"version": 1, "overtimeWeeklyHours": 38}`},
	{"POST /assignments", adminOnly, `{"id": "{self}", "workOrderId": "{unusedWorkOrder}", "employeeId": "{owner}", ` + wednesday + `}`},
	{"POST /assignments", adminOnly, assignmentBody},
	{"PATCH /assignments/{assignment}", adminOnly, `{"version": 1, "end": "2026-06-16T17:00:00Z"}`},
	{"POST /assignments/{assignment}/reassign", adminOnly, `{"id": "{self}", "version": 1, "employeeId": "{employee}"}`},
	{"DELETE /assignments/{assignment}", adminOnly, ""},
	{"PATCH /employees/{owner}", adminOnly, `{"version": 1, "active": false}`},
	{"PATCH /employees/{owner}", adminOnly, `{"version": 1, "email": "{new}@example.com", "authSubject": "{new}"}`},
	{"DELETE /employees/{employee}", adminOnly, ""},
	{"POST /auth/sign-out", ownerOnly, ""},
	{"PATCH /work-orders/{workOrder}", adminOnly, `{"version": 1, "title": "Edited"}`},
	{"PATCH /work-orders/{workOrder}", adminOnly, `{"version": 1, "status": "done"}`},
	{"PUT /work-orders/{workOrder}/site-location", ownerOnly, `{"lat": 45.5, "lng": -122.6, "occurredAt": "2026-06-15T15:00:00Z"}`},
	{"POST /work-orders", adminOnly, workOrderBody},
	{"DELETE /work-orders/{workOrder}", adminOnly, ""},
	{"DELETE /work-orders/{unusedWorkOrder}", adminOnly, ""},
	{"POST /updates", ownerOnly, updateBody},
	{"POST /documents/{document}/signatures", ownerOnly, signatureBody},
	{"PATCH /projects/{project}", adminOnly, `{"version": 1, "status": "cancelled"}`},
	{"DELETE /projects/{project}", adminOnly, ""},
	{"POST /projects/{archivedProject}/restore", adminOnly, ""},
	{"DELETE /contacts/{contact}", adminOnly, ""},
}

// holdRowLocksLonger makes every write to the locked tables pause, so that concurrent transactions overlap.
func holdRowLocksLonger(t *testing.T, server *testserver.Server) {
	statement := `CREATE FUNCTION sleep_briefly() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN PERFORM pg_sleep(0.004); RETURN NEW; END';`
	for _, tableName := range []string{"employees", "sessions", "contacts", "projects", "work_orders", "assignments", "time_entries"} {
		statement += fmt.Sprintf("CREATE TRIGGER sleep_briefly AFTER UPDATE OR DELETE ON %s FOR EACH ROW EXECUTE FUNCTION sleep_briefly();", tableName)
	}
	require.NoError(t, server.DB.Exec(statement).Error)
}

func TestConcurrentWritesOfDifferentFeaturesDoNotDeadlock(t *testing.T) {
	const roundCount, writesPerRound = 40, 6
	server := newServer(t)
	lo.Must(server.DB.DB()).SetMaxOpenConns(writesPerRound)
	holdRowLocksLonger(t, server)
	random := rand.New(rand.NewPCG(*seed, 0))

	for range roundCount * *scale {
		s := newScenario(t, server)
		writes := lo.Map(random.Perm(len(lockingWrites))[:writesPerRound], func(index, _ int) operation { return lockingWrites[index] })
		requests := lo.Map(writes, func(o operation, _ int) request { return s.buildRequest(o, nil) })
		delays := lo.Times(writesPerRound, func(int) time.Duration { return time.Duration(random.IntN(6000)) * time.Microsecond })

		statuses := testserver.RunConcurrently(writesPerRound, func(index int) int {
			time.Sleep(delays[index])
			return requests[index].send(s.users[writes[index].allowed[0]].Client).Status
		})

		if slices.Max(statuses) >= http.StatusInternalServerError {
			t.Errorf("statuses are %v for %q", statuses, lo.Map(writes, func(o operation, _ int) string { return o.route }))
		}
	}
}

func TestCreateWhoseParentIsBeingDeletedIsNotFound(t *testing.T) {
	s := newScenario(t, newServer(t))
	request := s.buildRequest(operation{route: "POST /documents", body: `{"id": "{self}", "projectId": "{unusedProject}", "title": "a", "body": "a"}`}, nil)
	deletion := s.Server.DB.Begin()
	defer deletion.Rollback()
	require.NoError(t, deletion.Exec("DELETE FROM projects WHERE id = ?", s.getID("unusedProject")).Error)
	responses := make(chan testserver.Response, 1)

	go func() { responses <- request.send(s.Office.Client) }()
	testserver.WaitForBlockedQueries(t, s.Server.DB, 1)
	require.NoError(t, deletion.Commit().Error)

	(<-responses).RequireProblem(http.StatusNotFound, "not_found")
}
