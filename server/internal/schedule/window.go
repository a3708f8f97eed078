package schedule

import (
	"time"

	"github.com/samber/lo"

	"crewsquare/internal/access"
	"crewsquare/internal/apperror"
	"crewsquare/internal/database"
	"crewsquare/internal/localdate"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
)

// window is a half-open interval within one local day.
type window struct{ start, end time.Time }

func newWindow(caller access.Caller, start, end time.Time) (window, error) {
	start, end = database.TruncateInstant(start), database.TruncateInstant(end)
	if err := apperror.RequireAfterStart("end", start, end); err != nil {
		return window{}, err
	}
	if midnight := caller.GetDate(start).EndIn(caller.Location); end.After(midnight) {
		return window{}, apperror.Invalid("end", "crosses_midnight",
			"end (%s) is after the local midnight that follows start (%s); create one assignment for each day",
			end.Format(time.RFC3339), midnight.Format(time.RFC3339))
	}
	return window{start: start, end: end}, nil
}

func getWindow(assignment model.Assignment) window {
	return window{start: assignment.StartAt, end: assignment.EndAt}
}

// hasWindow reports whether the assignment has each of the bounds that is not nil.
func hasWindow(assignment model.Assignment, start, end *time.Time) bool {
	return database.TruncateInstant(lo.FromPtrOr(start, assignment.StartAt)).Equal(assignment.StartAt) &&
		database.TruncateInstant(lo.FromPtrOr(end, assignment.EndAt)).Equal(assignment.EndAt)
}

func (w window) overlaps(other window) bool {
	return w.start.Before(other.end) && other.start.Before(w.end)
}

func listWindows(assignments []openapi.Assignment) []window {
	return lo.Map(assignments, func(row openapi.Assignment, _ int) window { return window{start: row.Start, end: row.End} })
}

// getDateRange returns the dates from the first window to the last, and refuses too long a range.
func getDateRange(caller access.Caller, windows []window) (localdate.Range, error) {
	starts := lo.Map(windows, func(w window, _ int) time.Time { return w.start })
	return localdate.NewRange(caller.GetDate(lo.Earliest(starts...)), caller.GetDate(lo.Latest(starts...)))
}
