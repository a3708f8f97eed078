package contact

import (
	"context"

	"crewsquare/internal/access"
	"crewsquare/internal/csvfile"
	"crewsquare/internal/database"
	"crewsquare/internal/model"
)

// Export returns the contacts that are not archived, as CSV that Import reads.
func (s *Service) Export(ctx context.Context, caller access.Caller) ([]byte, error) {
	var contacts []model.Contact
	err := s.db.WithContext(ctx).Select("name", "company_name", "phone", "email", "address", "type").
		Scopes(database.InCompany(caller.CompanyID)).Where("archived_at IS NULL").Order("folded_name, id").Find(&contacts).Error
	if err != nil {
		return nil, err
	}
	rows := [][]string{{"Name", "Company", "Phone", "Email", "Address", "Type"}}
	for _, contact := range contacts {
		rows = append(rows, []string{contact.Name, contact.CompanyName, contact.Phone, contact.Email, contact.Address, string(contact.Type)})
	}
	return csvfile.Encode(rows)
}
