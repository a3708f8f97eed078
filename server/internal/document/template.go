package document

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
	"crewsquare/internal/pagination"
)

var byTitle = pagination.Order[model.DocumentTemplate, string]{
	Column: "title", IDColumn: "id",
	GetKey: func(row model.DocumentTemplate) (string, uuid.UUID) { return row.Title, row.ID },
}

// ListTemplates returns a page of the company's templates.
func (s *Service) ListTemplates(ctx context.Context, caller access.Caller, params openapi.ListDocumentTemplatesParams) (openapi.DocumentTemplateList, error) {
	page, err := byTitle.FindPage(s.db.WithContext(ctx).Scopes(database.InCompany(caller.CompanyID)), params.Cursor, params.Limit)
	return openapi.DocumentTemplateList{Items: pagination.MapRows(page.Rows, toTemplateResponse), NextCursor: page.NextCursor}, err
}

// GetTemplate returns one template.
func (s *Service) GetTemplate(ctx context.Context, caller access.Caller, id uuid.UUID) (openapi.DocumentTemplate, error) {
	return getTemplate(s.db.WithContext(ctx), caller, id)
}

func getTemplate(tx *gorm.DB, caller access.Caller, id uuid.UUID) (openapi.DocumentTemplate, error) {
	template, err := database.Find[model.DocumentTemplate](tx, caller.CompanyID, id)
	return toTemplateResponse(template), err
}

// CreateTemplate adds a template.
func (s *Service) CreateTemplate(ctx context.Context, caller access.Caller, body openapi.NewDocumentTemplate) (openapi.DocumentTemplate, error) {
	insert := func(tx *gorm.DB) error { return insertTemplate(tx, caller, body) }
	return idempotent.Create[model.DocumentTemplate](ctx, s.db, caller, body.ID, insert, getTemplate)
}

func insertTemplate(tx *gorm.DB, caller access.Caller, body openapi.NewDocumentTemplate) error {
	template := model.DocumentTemplate{Record: model.NewRecord(body.ID, caller.CompanyID), Title: body.Title, Body: body.Body}
	if err := tx.Create(&template).Error; err != nil {
		return err
	}
	return live.PublishToOffice(tx, caller.CompanyID, live.Documents)
}

// UpdateTemplate changes a template. The documents made from it stay as they are.
func (s *Service) UpdateTemplate(ctx context.Context, caller access.Caller, id uuid.UUID, patch openapi.DocumentTextPatch) (openapi.DocumentTemplate, error) {
	update := func(tx *gorm.DB, template model.DocumentTemplate) error {
		return updateTemplate(tx, caller, template, patch)
	}
	return idempotent.Update(ctx, s.db, caller, id, database.Lock[model.DocumentTemplate], update, getTemplate)
}

func updateTemplate(tx *gorm.DB, caller access.Caller, template model.DocumentTemplate, patch openapi.DocumentTextPatch) error {
	changes := listTextChanges(template.Title, template.Body, patch)
	if changes.IsStale(template, patch.Version) {
		return idempotent.ErrStale
	}
	if err := changes.Save(tx, &template); err != nil {
		return err
	}
	return live.PublishToOffice(tx, caller.CompanyID, live.Documents)
}

// DeleteTemplate removes a template.
func (s *Service) DeleteTemplate(ctx context.Context, caller access.Caller, id uuid.UUID) error {
	return idempotent.Delete(ctx, s.db, caller, id, database.Lock[model.DocumentTemplate], func(tx *gorm.DB, template model.DocumentTemplate) error {
		if err := tx.Delete(&template).Error; err != nil {
			return err
		}
		return live.PublishToOffice(tx, caller.CompanyID, live.Documents)
	})
}

func toTemplateResponse(template model.DocumentTemplate) openapi.DocumentTemplate {
	return openapi.DocumentTemplate{ID: template.ID, Title: template.Title, Body: template.Body, Version: template.Version}
}
