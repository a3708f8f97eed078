package access

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewsquare/internal/apperror"
	"crewsquare/internal/database"
	"crewsquare/internal/model"
)

// FindUnarchivedContact returns a contact that may get a new quote or project.
func FindUnarchivedContact(tx *gorm.DB, caller Caller, id uuid.UUID) (model.Contact, error) {
	contact, err := database.Find[model.Contact](tx, caller.CompanyID, id)
	if err == nil && contact.ArchivedAt != nil {
		err = apperror.Conflict("contact_archived", "contact %s is archived", id)
	}
	return contact, err
}

// LockUnarchivedProject locks and returns a project that may get a new work order or document.
func LockUnarchivedProject(tx *gorm.DB, caller Caller, id uuid.UUID) (model.Project, error) {
	project, err := database.Lock[model.Project](tx, caller.CompanyID, id)
	if err == nil && project.ArchivedAt != nil {
		err = apperror.Conflict("project_archived", "project %s is archived", id)
	}
	return project, err
}
