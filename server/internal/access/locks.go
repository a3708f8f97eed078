package access

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewsquare/internal/apperror"
	"crewsquare/internal/database"
	"crewsquare/internal/model"
)

// LockCompany locks the company's row and returns it. Take this lock before any employee's.
func LockCompany(tx *gorm.DB, companyID uuid.UUID) (model.Company, error) {
	var company model.Company
	err := database.ForUpdate(tx).Where("id = ?", companyID).Take(&company).Error
	return company, err
}

// LockCompanyAndEmployees holds off every write to the company's settings, rates, timers, entries
// and assignments. A rare write that reaches many work orders, or that deletes a row which those
// writes refer to, takes it first: no order of the later row locks could prevent a deadlock.
func LockCompanyAndEmployees(tx *gorm.DB, companyID uuid.UUID) (model.Company, error) {
	company, err := LockCompany(tx, companyID)
	if err != nil {
		return company, err
	}
	var employeeIDs []uuid.UUID
	err = database.ForUpdate(tx).Model(&model.Employee{}).Scopes(database.InCompany(companyID)).Order("id").Pluck("id", &employeeIDs).Error
	return company, err
}

// LockEmployees locks employees of the caller's company and returns them by id.
// Timer, entry and assignment writes hold this lock; the fixed order prevents deadlocks.
func LockEmployees(tx *gorm.DB, companyID uuid.UUID, ids ...uuid.UUID) (map[uuid.UUID]model.Employee, error) {
	var employees []model.Employee
	err := database.ForUpdate(tx).Scopes(database.InCompany(companyID)).Where("id IN ?", ids).Order("id").Find(&employees).Error
	if err != nil {
		return nil, err
	}
	employeesByID := make(map[uuid.UUID]model.Employee, len(employees))
	for _, employee := range employees {
		employeesByID[employee.ID] = employee
	}
	for _, id := range ids {
		if _, ok := employeesByID[id]; !ok {
			return nil, apperror.NotFound("Employee %s does not exist", id)
		}
	}
	return employeesByID, nil
}

// LockAfterEmployees is database.Lock preceded by LockCompanyAndEmployees.
func LockAfterEmployees[Row any](tx *gorm.DB, companyID, id uuid.UUID) (row Row, err error) {
	if _, err := LockCompanyAndEmployees(tx, companyID); err != nil {
		return row, err
	}
	return database.Lock[Row](tx, companyID, id)
}
