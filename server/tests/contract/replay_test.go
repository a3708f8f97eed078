package contract_test

import (
	"net/http"
	"path"
	"strings"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewsquare/internal/testserver"
)

// A second sign-out has no session left to authenticate it.
var replayableWrites = lo.Reject(sessionOperations, func(o operation, _ int) bool { return o.isRead() })

func TestReplayOfAWriteSucceedsAndChangesNothing(t *testing.T) {
	server := newServer(t)

	forEachOperation(t, replayableWrites, func(t *testing.T, o operation) {
		server.SetTime(testserver.InitialTime)
		s := newScenario(t, server)
		request, client := s.buildRequest(o, nil), s.users[o.allowed[0]].Client
		assertSuccess(t, request.send(client), "the first copy")
		expectedRows := s.readRows()
		server.AdvanceTime(time.Minute)

		assertSuccess(t, request.send(client), "the replay")

		assert.Equal(t, expectedRows, s.readRows())
	})
}

func TestSimultaneousCopiesOfAWriteSucceedAndApplyOnce(t *testing.T) {
	server := newServer(t)
	countRowsAfterCopies := func(t *testing.T, o operation, copyCount int) map[string]int {
		s := newScenario(t, server)
		request, client := s.buildRequest(o, nil), s.users[o.allowed[0]].Client
		for index, response := range testserver.RunConcurrently(copyCount, func(int) testserver.Response { return request.send(client) }) {
			assertSuccess(t, response, index)
		}
		return lo.MapValues(s.readRows(), func(rows []string, _ string) int { return len(rows) })
	}

	forEachOperation(t, replayableWrites, func(t *testing.T, o operation) {
		assert.Equal(t, countRowsAfterCopies(t, o, 1), countRowsAfterCopies(t, o, 3))
	})
}

var versionedEdits = lo.Filter(employeeOperations, func(o operation, _ int) bool {
	return strings.HasPrefix(o.route, http.MethodPatch) && o.getBodySchema().Properties["version"] != nil
})

func TestStaleEditGetsTheCurrentRecordAndChangesNothing(t *testing.T) {
	s := newFullScenario(t, newServer(t))
	expectedRows := s.readRows()
	require.NotEmpty(t, versionedEdits)

	forEachOperation(t, versionedEdits, func(t *testing.T, o operation) {
		request := s.buildRequest(o, nil)
		request.body["version"] = 99
		expectedID := lo.Ternary(request.path == "/company", s.ID.String(), path.Base(request.path))

		problem := request.send(s.users[o.allowed[0]].Client).RequireProblem(http.StatusConflict, "stale_version")

		assert.Subset(t, problem["current"], testserver.JSON{"id": expectedID, "version": 1.0})
	})

	assert.Equal(t, expectedRows, s.readRows())
}
