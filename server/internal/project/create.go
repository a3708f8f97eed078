package project

import (
	"cmp"
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/apperror"
	"crewsquare/internal/database"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
)

// Create adds a planned project.
func (s *Service) Create(ctx context.Context, caller access.Caller, body openapi.NewProject) (openapi.Project, error) {
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (openapi.Project, error) { return Create(tx, caller, body) })
}

// Create adds a planned project within tx. For a quote that already has one, it returns that project.
func Create(tx *gorm.DB, caller access.Caller, body openapi.NewProject) (openapi.Project, error) {
	if body.QuoteID != nil {
		projectIDs, err := lockQuote(tx, caller, *body.QuoteID, body.ContactID)
		if err != nil {
			return openapi.Project{}, err
		}
		if len(projectIDs) > 0 {
			return getProject(tx, caller, projectIDs[0])
		}
	}
	isReplay, err := database.ClaimID[model.Project](tx, caller.CompanyID, caller.EmployeeID, body.ID)
	if err == nil && !isReplay {
		err = insertProject(tx, caller, body)
	}
	if err != nil {
		return openapi.Project{}, err
	}
	return getProject(tx, caller, body.ID)
}

// lockQuote makes concurrent conversions wait for each other, and returns the id of the quote's project, if any.
func lockQuote(tx *gorm.DB, caller access.Caller, quoteID, contactID uuid.UUID) (projectIDs []uuid.UUID, err error) {
	quote, err := database.Lock[model.Quote](tx, caller.CompanyID, quoteID)
	switch {
	case err != nil:
		return nil, err
	case quote.Status != model.QuoteAccepted:
		return nil, apperror.Conflict("quote_not_accepted", "quote %s has status %s, expected accepted", quoteID, quote.Status)
	case quote.ContactID != contactID:
		_, err := database.Find[model.Contact](tx, caller.CompanyID, contactID)
		return nil, cmp.Or[error](err, apperror.Invalid("quoteId", "invalid", "quote %s is not a quote of contact %s", quoteID, contactID))
	}
	err = tx.Model(&model.Project{}).Where("quote_id = ?", quoteID).Pluck("id", &projectIDs).Error
	return projectIDs, err
}

func insertProject(tx *gorm.DB, caller access.Caller, body openapi.NewProject) error {
	contact, err := access.FindUnarchivedContact(tx, caller, body.ContactID)
	if err != nil {
		return err
	}
	project := model.Project{
		Record:    model.NewRecord(body.ID, caller.CompanyID),
		ContactID: contact.ID,
		QuoteID:   body.QuoteID,
		Name:      body.Name,
		Status:    model.ProjectPlanned,
	}
	if err := tx.Create(&project).Error; err != nil {
		return err
	}
	if body.CopyFrom != nil {
		if err := copyContents(tx, caller, *body.CopyFrom, project, contact); err != nil {
			return err
		}
	}
	return publishChange(tx, caller, []uuid.UUID{project.ID})
}
