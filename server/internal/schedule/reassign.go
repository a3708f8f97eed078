package schedule

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/apperror"
	"crewsquare/internal/idempotent"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
)

// Reassign cancels an assignment and creates one for another employee.
func (s *Service) Reassign(ctx context.Context, caller access.Caller, id uuid.UUID, body openapi.Reassignment) (openapi.Assignment, error) {
	insert := func(tx *gorm.DB) error { return replaceAssignment(tx, caller, id, body) }
	return idempotent.Create[model.Assignment](ctx, s.db, caller, body.ID, insert, getAssignment)
}

func replaceAssignment(tx *gorm.DB, caller access.Caller, id uuid.UUID, body openapi.Reassignment) error {
	stored, _, err := lockAssignments(tx, caller, []uuid.UUID{id}, body.EmployeeID)
	if err != nil {
		return err
	}
	replaced := stored[id]
	if err := requireCurrent(tx, caller, replaced, precondition{body.Version, body.PreviousStart, body.PreviousEnd}); err != nil {
		return err
	}
	if body.EmployeeID == replaced.EmployeeID {
		return apperror.Invalid("employeeId", "invalid", "employee %s already has assignment %s; move it instead", body.EmployeeID, id)
	}
	if err := cancelAssignments(tx, caller, tx.Where("id = ?", id)); err != nil {
		return err
	}
	return insertAssignments(tx, caller, openapi.NewAssignmentBatch{
		WorkOrderID: replaced.WorkOrderID,
		Assignments: []openapi.NewBatchAssignment{{
			ID: body.ID, EmployeeID: body.EmployeeID,
			Start: lo.FromPtrOr(body.Start, replaced.StartAt), End: lo.FromPtrOr(body.End, replaced.EndAt),
		}},
		ConfirmOverlap: body.ConfirmOverlap,
	})
}
