package contact

import (
	"context"
	"strings"

	"github.com/oapi-codegen/nullable"
	"github.com/samber/lo"

	"crewsquare/internal/access"
	"crewsquare/internal/database"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/pagination"
)

const (
	maxDuplicateCount = 5
	minPhoneKeyLength = 6
)

// ListDuplicates returns the contacts that share a name, a phone number or an email with params.
func (s *Service) ListDuplicates(ctx context.Context, caller access.Caller, params openapi.ListDuplicateContactsParams) (openapi.ContactList, error) {
	db := s.db.WithContext(ctx)
	condition := db.Where("folded_name = fold_text(?)", strings.TrimSpace(lo.FromPtr(params.Name)))
	if email := strings.TrimSpace(lo.FromPtr(params.Email)); email != "" {
		condition = condition.Or("lower(email) = lower(?)", email)
	}
	if phoneKey := getPhoneKey(lo.FromPtr(params.Phone)); len(phoneKey) >= minPhoneKeyLength {
		condition = condition.Or(matchPhoneDigits(db, "%"+phoneKey))
	}
	var contacts []model.Contact
	err := db.Scopes(database.InCompany(caller.CompanyID)).Where(condition).Where("id <> ?", lo.FromPtr(params.ExcludeID)).
		Order("created_at, id").Limit(maxDuplicateCount).Find(&contacts).Error
	return openapi.ContactList{Items: pagination.MapRows(contacts, ToResponse), NextCursor: nullable.NewNullNullable[string]()}, err
}
