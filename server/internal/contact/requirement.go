package contact

import (
	"context"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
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

var oldestFirst = pagination.Order[model.Requirement, int64]{
	Column: "sequence", IDColumn: "id",
	GetKey: func(row model.Requirement) (int64, uuid.UUID) { return row.Sequence, row.ID },
}

// ListRequirements returns a page of one contact's requirements.
func (s *Service) ListRequirements(ctx context.Context, caller access.Caller, params openapi.ListRequirementsParams) (openapi.RequirementList, error) {
	query := s.db.WithContext(ctx).Scopes(database.InCompany(caller.CompanyID)).Where("contact_id = ?", params.ContactID)
	page, err := oldestFirst.FindPage(query, params.Cursor, params.Limit)
	return openapi.RequirementList{Items: pagination.MapRows(page.Rows, toRequirementResponse), NextCursor: page.NextCursor}, err
}

// GetRequirement returns one requirement.
func (s *Service) GetRequirement(ctx context.Context, caller access.Caller, id uuid.UUID) (openapi.Requirement, error) {
	return getRequirement(s.db.WithContext(ctx), caller, id)
}

func getRequirement(tx *gorm.DB, caller access.Caller, id uuid.UUID) (openapi.Requirement, error) {
	requirement, err := database.Find[model.Requirement](tx, caller.CompanyID, id)
	return toRequirementResponse(requirement), err
}

// CreateRequirement adds a requirement. An archived contact takes one too, since it may have been recorded offline.
func (s *Service) CreateRequirement(ctx context.Context, caller access.Caller, body openapi.NewRequirement) (openapi.Requirement, error) {
	insert := func(tx *gorm.DB) error { return insertRequirement(tx, caller, body) }
	return idempotent.Create[model.Requirement](ctx, s.db, caller, body.ID, insert, getRequirement)
}

func insertRequirement(tx *gorm.DB, caller access.Caller, body openapi.NewRequirement) error {
	quantity, err := ParseQuantity("quantity", body.Quantity)
	if err != nil {
		return err
	}
	if _, err := database.Lock[model.Contact](tx, caller.CompanyID, body.ContactID); err != nil {
		return err
	}
	err = tx.Create(&model.Requirement{
		Record:      model.NewRecord(body.ID, caller.CompanyID),
		ContactID:   body.ContactID,
		Description: body.Description,
		Quantity:    quantity,
		Notes:       body.Notes.GetOrEmpty(),
	}).Error
	if err != nil {
		return err
	}
	return live.PublishToOffice(tx, caller.CompanyID, live.Requirements)
}

// UpdateRequirement changes a requirement.
func (s *Service) UpdateRequirement(ctx context.Context, caller access.Caller, id uuid.UUID, patch openapi.RequirementPatch) (openapi.Requirement, error) {
	update := func(tx *gorm.DB, requirement model.Requirement) error {
		return updateRequirement(tx, caller, requirement, patch)
	}
	return idempotent.Update(ctx, s.db, caller, id, database.Lock[model.Requirement], update, getRequirement)
}

func updateRequirement(tx *gorm.DB, caller access.Caller, requirement model.Requirement, patch openapi.RequirementPatch) error {
	changes := database.Changes{}
	database.SetChange(changes, "description", requirement.Description, patch.Description)
	database.SetTextChange(changes, "notes", requirement.Notes, patch.Notes)
	if patch.Quantity != nil {
		quantity, err := ParseQuantity("quantity", *patch.Quantity)
		if err != nil {
			return err
		}
		database.SetChange(changes, "quantity", requirement.Quantity, &quantity)
	}
	if changes.IsStale(requirement, patch.Version) {
		return idempotent.ErrStale
	}
	if err := changes.Save(tx, &requirement); err != nil {
		return err
	}
	return live.PublishToOffice(tx, caller.CompanyID, live.Requirements)
}

// DeleteRequirement removes a requirement.
func (s *Service) DeleteRequirement(ctx context.Context, caller access.Caller, id uuid.UUID) error {
	return idempotent.Delete(ctx, s.db, caller, id, database.Lock[model.Requirement], func(tx *gorm.DB, requirement model.Requirement) error {
		if err := tx.Delete(&requirement).Error; err != nil {
			return err
		}
		return live.PublishToOffice(tx, caller.CompanyID, live.Requirements)
	})
}

// ParseQuantity returns the value of field, whose format the API file has checked, and refuses 0.
func ParseQuantity(field string, text openapi.Quantity) (decimal.Decimal, error) {
	quantity := decimal.RequireFromString(text)
	if !quantity.IsPositive() {
		return quantity, apperror.Invalid(field, "too_small", "%s must be greater than 0", field)
	}
	return quantity, nil
}

func toRequirementResponse(requirement model.Requirement) openapi.Requirement {
	return openapi.Requirement{
		ID:          requirement.ID,
		ContactID:   requirement.ContactID,
		Description: requirement.Description,
		Quantity:    requirement.Quantity.String(),
		Notes:       requirement.Notes,
		Version:     requirement.Version,
	}
}
