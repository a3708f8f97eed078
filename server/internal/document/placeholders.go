package document

import (
	"cmp"
	"context"
	"regexp"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/database"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
)

var placeholderPattern = regexp.MustCompile(`\{\w+\}`)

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

// fillPlaceholders leaves a placeholder with no value in the text, where the author sees the gap.
func fillPlaceholders(text string, values map[string]string) string {
	return placeholderPattern.ReplaceAllStringFunc(text, func(placeholder string) string {
		return cmp.Or(values[strings.ToLower(placeholder)], placeholder)
	})
}
