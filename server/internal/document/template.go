package document

import (
	"cmp"
	"context"
	"regexp"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/apperror"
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
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (openapi.DocumentTemplate, error) {
		template, err := database.Lock[model.DocumentTemplate](tx, caller.CompanyID, id)
		if err != nil {
			return openapi.DocumentTemplate{}, err
		}
		changes := listTextChanges(template.Title, template.Body, patch)
		if changes.IsStale(template, patch.Version) {
			return openapi.DocumentTemplate{}, apperror.Stale(toTemplateResponse(template))
		}
		if err := changes.Save(tx, &template); err != nil {
			return openapi.DocumentTemplate{}, err
		}
		return toTemplateResponse(template), live.PublishToOffice(tx, caller.CompanyID, live.Documents)
	})
}

// DeleteTemplate removes a template.
func (s *Service) DeleteTemplate(ctx context.Context, caller access.Caller, id uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		template, err := database.Lock[model.DocumentTemplate](tx, caller.CompanyID, id)
		if err != nil {
			return database.IgnoreDeleted[model.DocumentTemplate](tx, caller.CompanyID, id, err)
		}
		if err := tx.Delete(&template).Error; err != nil {
			return err
		}
		return live.PublishToOffice(tx, caller.CompanyID, live.Documents)
	})
}

// FillTemplate returns a template's text with a project's details in place of the placeholders.
func (s *Service) FillTemplate(ctx context.Context, caller access.Caller, id, projectID uuid.UUID) (openapi.DocumentText, error) {
	db := s.db.WithContext(ctx)
	template, err := database.Find[model.DocumentTemplate](db, caller.CompanyID, id)
	if err != nil {
		return openapi.DocumentText{}, err
	}
	values, err := findPlaceholderValues(db, caller, projectID)
	return openapi.DocumentText{Title: fillPlaceholders(template.Title, values), Body: fillPlaceholders(template.Body, values)}, err
}

// findPlaceholderValues prefers the first work order's address, since a client's own may be only for billing.
func findPlaceholderValues(db *gorm.DB, caller access.Caller, projectID uuid.UUID) (map[string]string, error) {
	project, err := database.Find[model.Project](db, caller.CompanyID, projectID)
	if err != nil {
		return nil, err
	}
	client, err := database.Find[model.Contact](db, caller.CompanyID, project.ContactID)
	if err != nil {
		return nil, err
	}
	var siteAddress string
	err = db.Model(&model.WorkOrder{}).Select("address").Where("project_id = ? AND address <> '' AND archived_at IS NULL", projectID).
		Order("planned_start, id").Limit(1).Scan(&siteAddress).Error
	return map[string]string{
		"{client}":  client.Name,
		"{address}": cmp.Or(siteAddress, client.Address),
		"{project}": project.Name,
		"{company}": caller.Company.Name,
	}, err
}

var placeholderPattern = regexp.MustCompile(`\{\w+\}`)

// fillPlaceholders leaves a placeholder with no value in the text, where the author sees the gap.
func fillPlaceholders(text string, values map[string]string) string {
	return placeholderPattern.ReplaceAllStringFunc(text, func(placeholder string) string {
		return cmp.Or(values[strings.ToLower(placeholder)], placeholder)
	})
}

func toTemplateResponse(template model.DocumentTemplate) openapi.DocumentTemplate {
	return openapi.DocumentTemplate{ID: template.ID, Title: template.Title, Body: template.Body, Version: template.Version}
}
