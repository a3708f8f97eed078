package contact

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
	"crewsquare/internal/project"
	"crewsquare/internal/schedule"
)

// GetDependents counts what deleting a contact would affect.
func (s *Service) GetDependents(ctx context.Context, caller access.Caller, id uuid.UUID) (dependents openapi.ContactDependents, err error) {
	db := s.db.WithContext(ctx)
	if _, err := database.Find[model.Contact](db, caller.CompanyID, id); err != nil {
		return dependents, err
	}
	err = db.Raw(`SELECT
		(SELECT count(*) FROM requirements WHERE contact_id = @id) AS requirement_count,
		(SELECT count(*) FROM quotes WHERE contact_id = @id AND status = 'draft') AS draft_quote_count,
		(SELECT count(*) FROM quotes WHERE contact_id = @id AND status <> 'draft') AS sent_quote_count,
		(SELECT count(*) FROM projects WHERE contact_id = @id) AS project_count`, map[string]any{"id": id}).Scan(&dependents).Error
	if err != nil {
		return dependents, err
	}
	dependents.FutureAssignmentCount, err = schedule.CountFutureForWorkOrders(db, selectWorkOrderIDs(db, id))
	return dependents, err
}

// Delete removes a contact, or archives one that has been sent a quote or that other records depend on.
func (s *Service) Delete(ctx context.Context, caller access.Caller, id uuid.UUID) (openapi.DeleteResult, error) {
	return idempotent.DeleteOrArchive(ctx, s.db, caller, id, access.LockAfterEmployees[model.Contact], func(tx *gorm.DB, contact model.Contact) (bool, error) {
		wasDeleted, err := deleteUnlessQuotedOrReferenced(tx, contact)
		if err == nil && !wasDeleted && contact.ArchivedAt == nil {
			err = archiveContact(tx, caller, contact)
		}
		if err != nil {
			return false, err
		}
		return wasDeleted, live.PublishToOffice(tx, caller.CompanyID, live.Contacts, live.Quotes, live.Projects, live.WorkOrders)
	})
}

func archiveContact(tx *gorm.DB, caller access.Caller, contact model.Contact) error {
	if err := saveContact(tx, contact, database.Changes{"archived_at": database.Now(tx)}); err != nil {
		return err
	}
	return project.ArchiveForContact(tx, caller, contact.ID)
}

func deleteUnlessQuotedOrReferenced(tx *gorm.DB, contact model.Contact) (wasDeleted bool, err error) {
	// The lock keeps a draft from being sent between this check and the deletion.
	var quotes []model.Quote
	if err := database.ForUpdate(tx).Select("status").Where("contact_id = ?", contact.ID).Find(&quotes).Error; err != nil {
		return false, err
	}
	for _, quote := range quotes {
		if quote.Status != model.QuoteDraft {
			return false, nil
		}
	}
	return database.DeleteUnlessReferenced(tx, &contact)
}

// Restore returns an archived contact to the list, with the projects that were archived with it.
func (s *Service) Restore(ctx context.Context, caller access.Caller, id uuid.UUID) (openapi.Contact, error) {
	restore := func(tx *gorm.DB, contact model.Contact) error {
		if contact.ArchivedAt == nil {
			return nil
		}
		if err := project.RestoreForContact(tx, caller, contact); err != nil {
			return err
		}
		return saveContact(tx, contact, database.Changes{"archived_at": nil})
	}
	return idempotent.Update(ctx, s.db, caller, id, database.Lock[model.Contact], restore, getContact)
}
