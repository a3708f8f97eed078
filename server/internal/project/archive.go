package project

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/database"
	"crewsquare/internal/idempotent"
	"crewsquare/internal/live"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
)

// Delete removes a project, or archives one that any record refers to and cancels its future assignments.
func (s *Service) Delete(ctx context.Context, caller access.Caller, id uuid.UUID) (openapi.DeleteResult, error) {
	return idempotent.DeleteOrArchive(ctx, s.db, caller, id, access.LockAfterEmployees[model.Project], func(tx *gorm.DB, project model.Project) (bool, error) {
		if err := archiveProjects(tx, caller, []uuid.UUID{id}); err != nil {
			return false, err
		}
		return database.DeleteUnlessReferenced(tx, &project)
	})
}

// Restore takes a project out of the archive, and with it its contact. The contact's other projects stay archived.
func (s *Service) Restore(ctx context.Context, caller access.Caller, id uuid.UUID) (openapi.Project, error) {
	restore := func(tx *gorm.DB, project model.Project) error {
		if project.ArchivedAt == nil {
			return nil
		}
		if err := restoreContact(tx, caller, project.ContactID); err != nil {
			return err
		}
		if err := (database.Changes{"archived_at": nil}).Save(tx, &project); err != nil {
			return err
		}
		return publishChange(tx, caller, []uuid.UUID{id})
	}
	return idempotent.Update(ctx, s.db, caller, id, lockAfterContact, restore, getProject)
}

// lockAfterContact takes the two locks in the order of a write to the contact.
func lockAfterContact(tx *gorm.DB, companyID, id uuid.UUID) (model.Project, error) {
	project, err := database.Find[model.Project](tx, companyID, id)
	if err != nil {
		return project, err
	}
	if _, err := database.Lock[model.Contact](tx, companyID, project.ContactID); err != nil {
		return project, err
	}
	return database.Lock[model.Project](tx, companyID, id)
}

func restoreContact(tx *gorm.DB, caller access.Caller, contactID uuid.UUID) error {
	contact, err := database.Find[model.Contact](tx, caller.CompanyID, contactID)
	if err != nil || contact.ArchivedAt == nil {
		return err
	}
	if err := (database.Changes{"archived_at": nil}).Save(tx, &contact); err != nil {
		return err
	}
	return live.PublishToOffice(tx, caller.CompanyID, live.Contacts)
}

// ArchiveForContact archives a contact's projects and cancels their future assignments. Archive the contact first.
func ArchiveForContact(tx *gorm.DB, caller access.Caller, contactID uuid.UUID) error {
	return archiveProjects(tx, caller, selectIDsOfContact(tx, contactID))
}

// RestoreForContact restores the projects that were archived together with an archived contact.
func RestoreForContact(tx *gorm.DB, caller access.Caller, contact model.Contact) error {
	err := tx.Model(&model.Project{}).Where("contact_id = ? AND archived_at >= ?", contact.ID, contact.ArchivedAt).
		Updates(map[string]any{"archived_at": nil, "version": gorm.Expr("version + 1")}).Error
	if err != nil {
		return err
	}
	return publishChange(tx, caller, selectIDsOfContact(tx, contact.ID))
}

func selectIDsOfContact(tx *gorm.DB, contactID uuid.UUID) *gorm.DB {
	return tx.Model(&model.Project{}).Select("id").Where("contact_id = ?", contactID)
}

func archiveProjects(tx *gorm.DB, caller access.Caller, projectIDs any) error {
	if err := cancelFutureAssignments(tx, caller, projectIDs); err != nil {
		return err
	}
	err := tx.Model(&model.Project{}).Where("id IN (?) AND archived_at IS NULL", projectIDs).
		Updates(map[string]any{"archived_at": database.Now(tx), "version": gorm.Expr("version + 1")}).Error
	if err != nil {
		return err
	}
	return publishChange(tx, caller, projectIDs)
}
