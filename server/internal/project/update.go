package project

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/apperror"
	"crewsquare/internal/database"
	"crewsquare/internal/idempotent"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/schedule"
)

// Update changes a project.
func (s *Service) Update(ctx context.Context, caller access.Caller, id uuid.UUID, patch openapi.ProjectPatch) (openapi.Project, error) {
	lock := database.Lock[model.Project]
	if patch.Status != nil {
		// A change of status can cancel the assignments of every work order.
		lock = access.LockAfterEmployees[model.Project]
	}
	update := func(tx *gorm.DB, project model.Project) error { return updateProject(tx, caller, project, patch) }
	return idempotent.Update(ctx, s.db, caller, id, lock, update, getProject)
}

func updateProject(tx *gorm.DB, caller access.Caller, project model.Project, patch openapi.ProjectPatch) error {
	changes := database.Changes{}
	database.SetChange(changes, "name", project.Name, patch.Name)
	database.SetChange(changes, "contact_id", project.ContactID, patch.ContactID)
	database.SetChange(changes, "status", project.Status, (*model.ProjectStatus)(patch.Status))
	if changes.IsStale(project, patch.Version) {
		return idempotent.ErrStale
	}
	if len(changes) == 0 {
		return nil
	}
	if changes.Has("contact_id") {
		if project.QuoteID != nil {
			return apperror.Conflict("project_has_quote", "project %s keeps the contact of its quote", project.ID)
		}
		if _, err := access.FindUnarchivedContact(tx, caller, *patch.ContactID); err != nil {
			return err
		}
	}
	ids := []uuid.UUID{project.ID}
	if changes["status"] == model.ProjectCancelled || changes.Has("status") && lo.FromPtr(patch.CancelFutureAssignments) {
		if err := cancelFutureAssignments(tx, caller, ids); err != nil {
			return err
		}
	}
	if err := changes.Save(tx, &project); err != nil {
		return err
	}
	return publishChange(tx, caller, ids)
}

// cancelFutureAssignments locks the work orders first, so that nobody assigns one meanwhile.
func cancelFutureAssignments(tx *gorm.DB, caller access.Caller, projectIDs any) error {
	var workOrderIDs []uuid.UUID
	if err := database.ForUpdate(selectWorkOrderIDs(tx, projectIDs)).Order("id").Find(&workOrderIDs).Error; err != nil {
		return err
	}
	return schedule.CancelFutureForWorkOrders(tx, caller, workOrderIDs)
}
