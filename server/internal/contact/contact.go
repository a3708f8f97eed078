// Package contact manages a company's contacts and their requirements.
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
)

// Service serves contacts and requirements.
type Service struct{ db *gorm.DB }

// NewService returns a Service.
func NewService(db *gorm.DB) *Service { return &Service{db: db} }

// Get returns one contact.
func (s *Service) Get(ctx context.Context, caller access.Caller, id uuid.UUID) (openapi.Contact, error) {
	return getContact(s.db.WithContext(ctx), caller, id)
}

func getContact(tx *gorm.DB, caller access.Caller, id uuid.UUID) (openapi.Contact, error) {
	contact, err := database.Find[model.Contact](tx, caller.CompanyID, id)
	if err != nil {
		return openapi.Contact{}, err
	}
	return ToResponse(contact), access.Contacts.RequireRead(tx, caller, id)
}

// Create adds a contact.
func (s *Service) Create(ctx context.Context, caller access.Caller, body openapi.NewContact) (openapi.Contact, error) {
	insert := func(tx *gorm.DB) error { return insertContact(tx, caller, body) }
	return idempotent.Create[model.Contact](ctx, s.db, caller, body.ID, insert, getContact)
}

func insertContact(tx *gorm.DB, caller access.Caller, body openapi.NewContact) error {
	err := tx.Create(&model.Contact{
		Record:      model.NewRecord(body.ID, caller.CompanyID),
		Name:        body.Name,
		CompanyName: body.CompanyName.GetOrEmpty(),
		Phone:       body.Phone.GetOrEmpty(),
		Email:       body.Email.GetOrEmpty(),
		Address:     body.Address.GetOrEmpty(),
		Type:        model.ContactType(body.Type),
	}).Error
	if err != nil {
		return err
	}
	return live.PublishToOffice(tx, caller.CompanyID, live.Contacts)
}

// Update changes a contact.
func (s *Service) Update(ctx context.Context, caller access.Caller, id uuid.UUID, patch openapi.ContactPatch) (openapi.Contact, error) {
	update := func(tx *gorm.DB, contact model.Contact) error { return updateContact(tx, contact, patch) }
	return idempotent.Update(ctx, s.db, caller, id, database.Lock[model.Contact], update, getContact)
}

func updateContact(tx *gorm.DB, contact model.Contact, patch openapi.ContactPatch) error {
	changes := database.Changes{}
	database.SetChange(changes, "name", contact.Name, patch.Name)
	database.SetTextChange(changes, "company_name", contact.CompanyName, patch.CompanyName)
	database.SetTextChange(changes, "phone", contact.Phone, patch.Phone)
	database.SetTextChange(changes, "email", contact.Email, patch.Email)
	database.SetTextChange(changes, "address", contact.Address, patch.Address)
	database.SetChange(changes, "type", contact.Type, (*model.ContactType)(patch.Type))
	if changes.IsStale(contact, patch.Version) {
		return idempotent.ErrStale
	}
	return saveContact(tx, contact, changes)
}

// FillEmail gives the contact id an email address, unless it has one.
func FillEmail(tx *gorm.DB, companyID, id uuid.UUID, email string) error {
	var contact model.Contact
	query := database.ForUpdate(tx).Scopes(database.InCompany(companyID)).Where("id = ? AND email = ''", id).Find(&contact)
	if query.Error != nil || query.RowsAffected == 0 {
		return query.Error
	}
	return saveContact(tx, contact, database.Changes{"email": email})
}

// saveContact also tells the crews, whose jobs show the contact.
func saveContact(tx *gorm.DB, contact model.Contact, changes database.Changes) error {
	if len(changes) == 0 {
		return nil
	}
	if err := changes.Save(tx, &contact); err != nil {
		return err
	}
	return live.PublishToCrew(tx, contact.CompanyID, selectWorkOrderIDs(tx, contact.ID), live.Contacts)
}

func selectWorkOrderIDs(tx *gorm.DB, contactID uuid.UUID) *gorm.DB {
	return tx.Model(&model.WorkOrder{}).Select("work_orders.id").
		Joins("JOIN projects ON projects.id = work_orders.project_id").Where("projects.contact_id = ?", contactID)
}

// ToResponse converts a contact for the API.
func ToResponse(contact model.Contact) openapi.Contact {
	return openapi.Contact{
		ID:          contact.ID,
		CompanyID:   contact.CompanyID,
		Name:        contact.Name,
		CompanyName: contact.CompanyName,
		Phone:       contact.Phone,
		Email:       contact.Email,
		Address:     contact.Address,
		Type:        openapi.ContactType(contact.Type),
		ArchivedAt:  contact.ArchivedAt,
		CreatedAt:   database.TruncateInstant(contact.CreatedAt),
		Version:     contact.Version,
	}
}
