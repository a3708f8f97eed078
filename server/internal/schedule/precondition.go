package schedule

import (
	"time"

	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/apperror"
	"crewsquare/internal/model"
)

// precondition is the state of an assignment that a write was made to. Its bounds are optional.
type precondition struct {
	version    int
	start, end *time.Time
}

// requireCurrent refuses a write made to another state, or to a cancelled assignment.
func requireCurrent(tx *gorm.DB, caller access.Caller, assignment model.Assignment, expected precondition) error {
	if assignment.Version != expected.version || !hasWindow(assignment, expected.start, expected.end) {
		return apperror.StaleOr(getAssignment(tx, caller, assignment.ID))
	}
	if assignment.Status == model.AssignmentCancelled {
		return apperror.Conflict("assignment_cancelled", "assignment %s is cancelled", assignment.ID)
	}
	return nil
}
