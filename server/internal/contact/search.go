package contact

import (
	"context"
	"regexp"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/database"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/pagination"
)

// The last digits of a number are the same with a country code, a trunk prefix or neither.
const maxPhoneKeyLength = 9

var (
	phoneSearchPattern = regexp.MustCompile(`^[\d\s()+./-]+$`)
	nonDigitPattern    = regexp.MustCompile(`\D`)
)

var byName = pagination.Order[model.Contact, string]{
	Column: "folded_name", IDColumn: "id",
	GetKey: func(row model.Contact) (string, uuid.UUID) { return row.FoldedName, row.ID },
}

// List returns a page of the contacts that the caller may read.
func (s *Service) List(ctx context.Context, caller access.Caller, params openapi.ListContactsParams) (openapi.ContactList, error) {
	db := s.db.WithContext(ctx)
	query := db.Model(&model.Contact{}).Scopes(access.Contacts.Readable(caller, "id")).
		Where(matchSearch(db, lo.FromPtr(params.Search))).
		Scopes(database.MatchArchived(params.Archived))
	if params.Type != nil {
		query = query.Where("type = ?", *params.Type)
	}
	query = query.Session(&gorm.Session{})

	page, err := byName.FindPage(query, params.Cursor, params.Limit)
	list := openapi.ContactList{Items: pagination.MapRows(page.Rows, ToResponse), NextCursor: page.NextCursor}
	if err != nil || lo.FromPtr(params.Cursor) != "" {
		return list, err
	}
	totalCount := int64(len(page.Rows))
	if !page.NextCursor.IsNull() {
		err = query.Count(&totalCount).Error
	}
	list.TotalCount = new(int(totalCount))
	return list, err
}

// matchSearch returns the condition for search. Text that reads as a phone number also matches by its digits.
func matchSearch(db *gorm.DB, search string) *gorm.DB {
	condition := database.MatchWords("search_text", search)(db)
	if phoneKey := getPhoneKey(search); phoneKey != "" && phoneSearchPattern.MatchString(search) {
		return db.Where(condition).Or(matchPhoneDigits(db, "%"+phoneKey+"%"))
	}
	return condition
}

// matchPhoneDigits narrows by search_text first, which holds the digits too and is indexed.
func matchPhoneDigits(db *gorm.DB, pattern string) *gorm.DB {
	return db.Where("search_text LIKE ?", pattern).Where("phone_digits LIKE ?", pattern)
}

func getPhoneKey(phone string) string {
	digits := nonDigitPattern.ReplaceAllString(phone, "")
	return strings.TrimLeft(digits[max(0, len(digits)-maxPhoneKeyLength):], "0")
}
