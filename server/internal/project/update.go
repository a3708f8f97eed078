package project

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
	"crewsquare/internal/schedule"
)

// Update changes a project.
func (s *Service) Update(ctx context.Context, caller access.Caller, id uuid.UUID, patch openapi.ProjectPatch) (openapi.Project, error) {
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (openapi.Project, error) {
		// A change of status can cancel the assignments of every work order.
		if patch.Status != nil {
			if _, err := access.LockCompanyAndEmployees(tx, caller.CompanyID); err != nil {
				return openapi.Project{}, err
			}
		}
		project, err := database.Lock[model.Project](tx, caller.CompanyID, id)
		if err != nil {
			return openapi.Project{}, err
		}
		changes := database.Changes{}
		database.SetChange(changes, "name", project.Name, patch.Name)
		database.SetChange(changes, "contact_id", project.ContactID, patch.ContactID)
		database.SetChange(changes, "status", project.Status, (*model.ProjectStatus)(patch.Status))
		if changes.IsStale(project, patch.Version) {
			return openapi.Project{}, apperror.StaleOr(getProject(tx, caller, id))
		}
		if len(changes) > 0 {
			if err := applyChanges(tx, caller, project, changes, patch); err != nil {
				return openapi.Project{}, err
			}
		}
		return getProject(tx, caller, id)
	})
}

func applyChanges(tx *gorm.DB, caller access.Caller, project model.Project, changes database.Changes, patch openapi.ProjectPatch) error {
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
