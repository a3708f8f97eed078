package schedule_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"crewsquare/internal/live"
	"crewsquare/internal/openapi"
	"crewsquare/internal/testserver"
)

func buildTimeOffPath(timeOff openapi.TimeOff) string { return "/time-off/" + timeOff.ID.String() }

func TestTimeOffIsAnnouncedToOtherSchedulers(t *testing.T) {
	f := newFixture(t)
	socket := f.Admin.Connect()

	f.postTimeOff(f.Field, "2026-06-16", "2026-06-17")

	assert.Contains(t, socket.WaitForFrame("change").Topics, live.TimeOff)
}

func TestTimeOffDatesAreValidated(t *testing.T) {
	f := newFixture(t)

	f.Office.Post("/time-off", buildTimeOff(f.Field, "2026-06-16", "2026-06-15")).RequireFieldError("endDate", "before_start")
	f.Office.Post("/time-off", buildTimeOff(f.Field, "2026-06-16", "2027-06-17")).RequireFieldError("endDate", "range_too_long")
}

func TestEmployeeCannotHaveADayOffTwice(t *testing.T) {
	f := newFixture(t)
	f.postTimeOff(f.Field, "2026-06-16", "2026-06-17")

	f.Office.Post("/time-off", buildTimeOff(f.Field, "2026-06-17", "2026-06-18")).RequireProblem(http.StatusConflict, "time_off_overlap")
	f.Office.Post("/time-off", buildTimeOff(f.Office, "2026-06-17", "2026-06-18")).RequireStatus(http.StatusCreated)
}

func TestTimeOffCanBeExtended(t *testing.T) {
	f := newFixture(t)
	path := buildTimeOffPath(f.postTimeOff(f.Field, "2026-06-16", "2026-06-16"))

	f.Office.Patch(path, testserver.JSON{"version": 1, "endDate": "2026-06-18"}).RequireStatus(http.StatusOK)

	assert.Equal(t, "2026-06-18", testserver.Decode[openapi.TimeOff](f.Office.Get(path)).EndDate.String())
}

func TestStaleTimeOffEditIsRefused(t *testing.T) {
	f := newFixture(t)
	path := buildTimeOffPath(f.postTimeOff(f.Field, "2026-06-16", "2026-06-16"))
	f.Admin.Patch(path, testserver.JSON{"version": 1, "type": "vacation"}).RequireStatus(http.StatusOK)

	f.Office.Patch(path, testserver.JSON{"version": 1, "note": "Flu"}).RequireProblem(http.StatusConflict, "stale_version")
}

func TestDeletedTimeOffStaysDeletedWhenWritesAreReplayed(t *testing.T) {
	f := newFixture(t)
	body := buildTimeOff(f.Field, "2026-06-16", "2026-06-16")
	path := buildTimeOffPath(testserver.Decode[openapi.TimeOff](f.Office.Post("/time-off", body)))
	f.Office.Delete(path).RequireStatus(http.StatusNoContent)

	f.Office.Post("/time-off", body).RequireStatus(http.StatusNoContent)
	f.Office.Delete(path).RequireStatus(http.StatusNoContent)

	assert.Equal(t, 0, f.Server.CountRows("time_off"))
}

func TestTimeOffListLeavesOutWhatEndedBeforeFrom(t *testing.T) {
	f := newFixture(t)
	f.postTimeOff(f.Field, "2026-06-01", "2026-06-02")
	expected := f.postTimeOff(f.Field, "2026-06-10", "2026-06-15")

	actual := testserver.Decode[openapi.TimeOffList](f.Office.Get("/time-off?from=2026-06-15"))

	assert.Equal(t, []openapi.TimeOff{expected}, actual.Items)
}
