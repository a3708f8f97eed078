package schedule

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"crewsquare/internal/access"
	"crewsquare/internal/database"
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
	return publishChange(tx, caller, noticeCancelled, cancelled)
}
