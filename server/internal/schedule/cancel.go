package schedule

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"crewsquare/internal/access"
	"crewsquare/internal/apperror"
	"crewsquare/internal/database"
	"crewsquare/internal/idempotent"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
)

// Cancel cancels an assignment. With a version, it refuses one that has been moved since.
func (s *Service) Cancel(ctx context.Context, caller access.Caller, id uuid.UUID, params openapi.CancelAssignmentParams) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		stored, _, err := lockAssignments(tx, caller, []uuid.UUID{id})
		if err != nil || stored[id].Status == model.AssignmentCancelled {
			return err
		}
		expected := precondition{lo.FromPtrOr(params.Version, stored[id].Version), params.PreviousStart, params.PreviousEnd}
		if err := requireCurrent(tx, caller, stored[id], expected); err != nil {
			return err
		}
		return cancelAssignments(tx, caller, tx.Where("id = ?", id))
	})
}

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

// cancelAssignments cancels the active assignments that query selects.
func cancelAssignments(tx *gorm.DB, caller access.Caller, query *gorm.DB) error {
	var cancelled []model.Assignment
	err := query.Model(&cancelled).Clauses(clause.Returning{}).Scopes(database.InCompany(caller.CompanyID), keepActive).
		Updates(map[string]any{
			"status": model.AssignmentCancelled, "cancelled_at": database.Now(tx), "version": gorm.Expr("version + 1"),
		}).Error
	if err != nil || len(cancelled) == 0 {
		return err
	}
	if err := notify(tx, caller, noticeCancelled, cancelled); err != nil {
		return err
	}
	return publishChange(tx, caller, cancelled)
}
