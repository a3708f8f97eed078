package contact

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/database"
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
	deleted := openapi.DeleteResult{Outcome: openapi.DeleteResultOutcomeDeleted}
	archived := openapi.DeleteResult{Outcome: openapi.DeleteResultOutcomeArchived}
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (openapi.DeleteResult, error) {
		if _, err := access.LockCompanyAndEmployees(tx, caller.CompanyID); err != nil {
			return deleted, err
		}
		contact, err := database.Lock[model.Contact](tx, caller.CompanyID, id)
		if err != nil {
			return deleted, database.IgnoreDeleted[model.Contact](tx, caller.CompanyID, id, err)
		}
		wasDeleted, err := deleteUnlessNeeded(tx, contact)
		if err != nil {
			return deleted, err
		}
		if err := live.PublishToOffice(tx, caller.CompanyID, live.Contacts, live.Quotes, live.Projects, live.WorkOrders); err != nil || wasDeleted {
			return deleted, err
		}
		if contact.ArchivedAt != nil {
			return archived, nil
		}
		if err := saveContact(tx, &contact, database.Changes{"archived_at": database.Now(tx)}); err != nil {
			return archived, err
		}
		return archived, project.ArchiveForContact(tx, caller, id)
	})
}

func deleteUnlessNeeded(tx *gorm.DB, contact model.Contact) (wasDeleted bool, err error) {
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
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (openapi.Contact, error) {
		contact, err := database.Lock[model.Contact](tx, caller.CompanyID, id)
		if err != nil || contact.ArchivedAt == nil {
			return ToResponse(contact), err
		}
		if err := project.RestoreForContact(tx, caller, contact); err != nil {
			return openapi.Contact{}, err
		}
		err = saveContact(tx, &contact, database.Changes{"archived_at": nil})
		return ToResponse(contact), err
	})
}
