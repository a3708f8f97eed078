package contact

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/contact/importer"
	"crewsquare/internal/database"
	"crewsquare/internal/live"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
)

// Import adds the contacts of a CSV file that the company does not have yet. A dry run only reports them.
func (s *Service) Import(ctx context.Context, caller access.Caller, content []byte, isDryRun bool) (openapi.ContactImport, error) {
	file, err := importer.Parse(content)
	if err != nil {
		return openapi.ContactImport{}, err
	}
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (openapi.ContactImport, error) {
		if !isDryRun {
			// A concurrent import then sees this one's contacts as duplicates.
			if _, err := access.LockCompany(tx, caller.CompanyID); err != nil {
				return openapi.ContactImport{}, err
			}
		}
		var existingContacts []model.Contact
		err := tx.Select("name", "company_name", "phone", "email", "address").Scopes(database.InCompany(caller.CompanyID)).Find(&existingContacts).Error
		if err != nil {
			return openapi.ContactImport{}, err
		}
		report, newContacts := planImport(file, newDuplicateIndex(existingContacts))
		if isDryRun || len(newContacts) == 0 {
			return report, nil
		}
		return report, insertContacts(tx, caller, newContacts)
	})
}

func planImport(file importer.File, index duplicateIndex) (report openapi.ContactImport, newContacts []model.Contact) {
	report.IgnoredColumns, report.IsEncodingAssumed = file.IgnoredHeaders, file.IsEncodingAssumed
	report.Rows = make([]openapi.ContactImportRow, len(file.Rows))
	for rowIndex, row := range file.Rows {
		item := openapi.ContactImportRow{
			RowNumber: row.Number, Name: row.Contact.Name, CompanyName: row.Contact.CompanyName, Phone: row.Contact.Phone,
			Email: row.Contact.Email, Address: row.Contact.Address, Type: openapi.ContactType(row.Contact.Type),
		}
		switch {
		case row.Refusal != "":
			item.Outcome, item.Refusal = openapi.ContactImportRowOutcomeRefused, &row.Refusal
			report.RefusedCount++
		case index.hasContact(row.Contact):
			item.Outcome = openapi.ContactImportRowOutcomeDuplicate
			report.DuplicateCount++
		default:
			item.Outcome = openapi.ContactImportRowOutcomeAdded
			report.AddedCount++
			index.addContact(row.Contact)
			newContacts = append(newContacts, row.Contact)
		}
		report.Rows[rowIndex] = item
	}
	return report, newContacts
}

func insertContacts(tx *gorm.DB, caller access.Caller, contacts []model.Contact) error {
	ids := lo.Times(len(contacts), func(int) uuid.UUID { return uuid.New() })
	for index := range contacts {
		contacts[index].Record = model.NewRecord(ids[index], caller.CompanyID)
	}
	if err := database.ClaimNewIDs[model.Contact](tx, caller.CompanyID, caller.EmployeeID, ids); err != nil {
		return err
	}
	if err := tx.CreateInBatches(contacts, database.BatchSize).Error; err != nil {
		return err
	}
	return live.PublishToOffice(tx, caller.CompanyID, live.Contacts)
}
