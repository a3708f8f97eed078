package schedule

import (
	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/apperror"
	"crewsquare/internal/database"
	"crewsquare/internal/model"
)

func lockWorkOrders(tx *gorm.DB, caller access.Caller, ids []uuid.UUID) error {
	var lockedIDs []uuid.UUID
	err := database.ForUpdate(tx).Model(&model.WorkOrder{}).Scopes(database.InCompany(caller.CompanyID)).
		Where("id IN ?", ids).Order("id").Pluck("id", &lockedIDs).Error
	if missingIDs := lo.Without(ids, lockedIDs...); err == nil && len(missingIDs) > 0 {
		return apperror.NotFound("WorkOrder %s does not exist", missingIDs[0])
	}
	return err
}

// lockAssignments locks the assignments after their employees, any otherEmployeeIDs
// and their work orders, and returns the assignments and the employees by id.
func lockAssignments(tx *gorm.DB, caller access.Caller, ids []uuid.UUID, otherEmployeeIDs ...uuid.UUID) (map[uuid.UUID]model.Assignment, map[uuid.UUID]model.Employee, error) {
	// An assignment's employee and work order never change, so they can be read before the locks.
	var assignments []model.Assignment
	if err := tx.Scopes(database.InCompany(caller.CompanyID)).Where("id IN ?", ids).Find(&assignments).Error; err != nil {
		return nil, nil, err
	}
	if missingIDs := lo.Without(ids, listIDs(assignments)...); len(missingIDs) > 0 {
		return nil, nil, apperror.NotFound("Assignment %s does not exist", missingIDs[0])
	}
	employees, err := access.LockEmployees(tx, caller.CompanyID, append(listEmployeeIDs(assignments), otherEmployeeIDs...)...)
	if err != nil {
		return nil, nil, err
	}
	if err := lockWorkOrders(tx, caller, listWorkOrderIDs(assignments)); err != nil {
		return nil, nil, err
	}
	err = database.ForUpdate(tx).Where("id IN ?", ids).Order("id").Find(&assignments).Error
	return lo.KeyBy(assignments, func(row model.Assignment) uuid.UUID { return row.ID }), employees, err
}
