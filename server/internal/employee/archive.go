package employee

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/database"
	"crewsquare/internal/idempotent"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
)

// Delete removes an employee, or archives one that any record refers to.
func (s *Service) Delete(ctx context.Context, caller access.Caller, id uuid.UUID) (openapi.DeleteResult, error) {
	return idempotent.DeleteOrArchive(ctx, s.db, caller, id, lockEmployee, func(tx *gorm.DB, employee model.Employee) (bool, error) {
		if employee.ArchivedAt == nil {
			changes := database.Changes{"archived_at": database.Now(tx)}
			database.SetChange(changes, "active", employee.Active, new(false))
			if err := applyChanges(tx, caller, employee, changes); err != nil {
				return false, err
			}
		}
		return database.DeleteUnlessReferenced(tx, &employee)
	})
}

// Restore makes an archived employee active again.
func (s *Service) Restore(ctx context.Context, caller access.Caller, id uuid.UUID) (openapi.Employee, error) {
	restore := func(tx *gorm.DB, employee model.Employee) error {
		if employee.ArchivedAt == nil {
			return nil
		}
		return applyChanges(tx, caller, employee, database.Changes{"active": true, "archived_at": nil})
	}
	return idempotent.Update(ctx, s.db, caller, id, lockEmployee, restore, getEmployee)
}
