package schedule

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/apperror"
	"crewsquare/internal/database"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
)

// Move changes one assignment's window.
func (s *Service) Move(ctx context.Context, caller access.Caller, id uuid.UUID, patch openapi.AssignmentPatch) (openapi.Assignment, error) {
	batch, err := s.MoveBatch(ctx, caller, openapi.AssignmentBatchPatch{
		Assignments: []openapi.AssignmentMove{{
			ID: id, Start: patch.Start, End: patch.End,
			Version: patch.Version, PreviousStart: patch.PreviousStart, PreviousEnd: patch.PreviousEnd,
		}},
		ConfirmOverlap: patch.ConfirmOverlap,
	})
	return lo.FirstOrEmpty(batch.Items), err
}

// MoveBatch changes the windows of all of the assignments or none.
func (s *Service) MoveBatch(ctx context.Context, caller access.Caller, patch openapi.AssignmentBatchPatch) (openapi.AssignmentBatch, error) {
	ids := lo.UniqMap(patch.Assignments, func(move openapi.AssignmentMove, _ int) uuid.UUID { return move.ID })
	if len(ids) < len(patch.Assignments) {
		return openapi.AssignmentBatch{}, apperror.Invalid("assignments", "invalid", "assignments names an id more than once")
	}
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (openapi.AssignmentBatch, error) {
		if err := moveAssignments(tx, caller, ids, patch); err != nil {
			return openapi.AssignmentBatch{}, err
		}
		return getBatch(tx, caller, ids)
	})
}

func moveAssignments(tx *gorm.DB, caller access.Caller, ids []uuid.UUID, patch openapi.AssignmentBatchPatch) error {
	stored, employees, err := lockAssignments(tx, caller, ids)
	if err != nil {
		return err
	}
	var moved []model.Assignment
	for _, move := range patch.Assignments {
		before := stored[move.ID]
		if hasWindow(before, move.Start, move.End) {
			continue // A replay.
		}
		if err := requireCurrent(tx, caller, before, precondition{move.Version, move.PreviousStart, move.PreviousEnd}); err != nil {
			return err
		}
		booked, err := newWindow(caller, lo.FromPtrOr(move.Start, before.StartAt), lo.FromPtrOr(move.End, before.EndAt))
		if err != nil {
			return err
		}
		after := before
		after.StartAt, after.EndAt, after.Status, after.Version = booked.start, booked.end, model.AssignmentAssigned, before.Version+1
		moved = append(moved, after)
	}
	if len(moved) == 0 {
		return nil
	}

	if err := requireAssignable(tx, caller, employees, listWorkOrderIDs(moved)); err != nil {
		return err
	}
	if err := updateAssignments(tx, moved, "start_at", "end_at", "status", "version"); err != nil {
		return err
	}
	if !lo.FromPtr(patch.ConfirmOverlap) {
		if err := requireNoConflicts(tx, caller, employees, moved); err != nil {
			return err
		}
	}
	return publishChange(tx, caller, noticeMoved, moved)
}
