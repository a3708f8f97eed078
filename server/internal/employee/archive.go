package employee

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/database"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
)

// Delete removes an employee, or archives one that any record refers to.
func (s *Service) Delete(ctx context.Context, caller access.Caller, id uuid.UUID) (openapi.DeleteResult, error) {
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (openapi.DeleteResult, error) {
		deleted := openapi.DeleteResult{Outcome: openapi.DeleteResultOutcomeDeleted}
		employee, err := lockEmployee(tx, caller, id)
		if err != nil {
			return deleted, database.IgnoreDeleted[model.Employee](tx, caller.CompanyID, id, err)
		}
		if employee.ArchivedAt == nil {
			changes := database.Changes{"archived_at": database.Now(tx)}
			database.SetChange(changes, "active", employee.Active, new(false))
			if err := applyChanges(tx, caller, employee, changes); err != nil {
				return deleted, err
			}
		}
		wasDeleted, err := database.DeleteUnlessReferenced(tx, &employee)
		if !wasDeleted {
			return openapi.DeleteResult{Outcome: openapi.DeleteResultOutcomeArchived}, err
		}
		return deleted, nil
	})
}

// Restore makes an archived employee active again.
func (s *Service) Restore(ctx context.Context, caller access.Caller, id uuid.UUID) (openapi.Employee, error) {
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (openapi.Employee, error) {
		employee, err := lockEmployee(tx, caller, id)
		if err == nil && employee.ArchivedAt != nil {
			err = applyChanges(tx, caller, employee, database.Changes{"active": true, "archived_at": nil})
		}
		if err != nil {
			return openapi.Employee{}, err
		}
		return getEmployee(tx, caller, id)
	})
}
