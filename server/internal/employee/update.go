package employee

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/apperror"
	"crewsquare/internal/auth"
	"crewsquare/internal/database"
	"crewsquare/internal/idempotent"
	"crewsquare/internal/live"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/schedule"
	"crewsquare/internal/timesheet"
)

// Update changes an employee.
func (s *Service) Update(ctx context.Context, caller access.Caller, id uuid.UUID, patch openapi.EmployeePatch) (openapi.Employee, error) {
	update := func(tx *gorm.DB, employee model.Employee) error { return updateEmployee(tx, caller, employee, patch) }
	return idempotent.Update(ctx, s.db, caller, id, lockEmployee, update, getEmployee)
}

func updateEmployee(tx *gorm.DB, caller access.Caller, employee model.Employee, patch openapi.EmployeePatch) error {
	changes := listChanges(employee, patch)
	rate, err := findRateChange(tx, caller, employee.ID, patch)
	if err != nil {
		return err
	}
	if rate != nil {
		// Rates have their own table, but a new one is an edit of the employee.
		changes["version"] = employee.Version + 1
	}
	if changes.IsStale(employee, patch.Version) {
		return idempotent.ErrStale
	}
	if rate != nil {
		if err := saveRate(tx, *rate); err != nil {
			return err
		}
	}
	return applyChanges(tx, caller, employee, changes)
}

// lockEmployee locks every employee, so that two admins cannot demote each other
// at once, and because a deactivation reaches all of the employee's work orders.
func lockEmployee(tx *gorm.DB, companyID, id uuid.UUID) (model.Employee, error) {
	return access.LockAfterEmployees[model.Employee](tx, companyID, id)
}

func listChanges(employee model.Employee, patch openapi.EmployeePatch) database.Changes {
	changes := database.Changes{}
	database.SetChange(changes, "name", employee.Name, patch.Name)
	database.SetChange(changes, "email", employee.Email, patch.Email)
	database.SetTextChange(changes, "phone", employee.Phone, patch.Phone)
	database.SetChange(changes, "role", employee.Role, (*model.Role)(patch.Role))
	database.SetChange(changes, "active", employee.Active, patch.Active)
	if patch.AuthSubject.IsSpecified() {
		database.SetNullableChange(changes, "auth_subject", employee.AuthSubject, toAuthSubject(patch.AuthSubject.GetOrEmpty()))
	}
	if changes["active"] == true {
		changes["archived_at"] = nil
	}
	return changes
}

func applyChanges(tx *gorm.DB, caller access.Caller, employee model.Employee, changes database.Changes) error {
	if len(changes) == 0 {
		return nil
	}
	isDeactivation := changes["active"] == false
	if employee.Active && employee.Role == model.RoleAdmin && (isDeactivation || changes.Has("role")) {
		if err := requireAnotherAdmin(tx, employee); err != nil {
			return err
		}
	}
	if isDeactivation || changes.Has("auth_subject") {
		if err := auth.EndSessions(tx, employee); err != nil {
			return err
		}
	}
	if isDeactivation {
		if err := timesheet.StopRunningTimer(tx, caller, employee.ID, "Account deactivated"); err != nil {
			return err
		}
		if err := schedule.CancelFutureForEmployee(tx, caller, employee.ID); err != nil {
			return err
		}
	}
	if err := changes.Save(tx, &employee); err != nil {
		return mapUniqueViolation(err)
	}
	if err := live.PublishToOwners(tx, caller.CompanyID, live.Employees, employee.ID); err != nil {
		return err
	}
	return auth.RecheckConnections(tx, caller.CompanyID, employee.ID)
}

func requireAnotherAdmin(tx *gorm.DB, admin model.Employee) error {
	otherAdmins := tx.Model(&model.Employee{}).Scopes(database.InCompany(admin.CompanyID)).
		Where("active AND role = ? AND id <> ?", model.RoleAdmin, admin.ID)
	hasAnother, err := database.Exists(tx, otherAdmins)
	if err == nil && !hasAnother {
		return apperror.Conflict("last_admin", "employee %s is the company's last active admin", admin.ID)
	}
	return err
}
