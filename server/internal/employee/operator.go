package employee

import (
	netmail "net/mail"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"crewsquare/internal/apperror"
	"crewsquare/internal/auth"
	"crewsquare/internal/database"
	"crewsquare/internal/model"
)

// CreateFirstAdmin adds the admin of a new company, with no rate yet.
func CreateFirstAdmin(tx *gorm.DB, companyID uuid.UUID, name, email string) error {
	if address, err := netmail.ParseAddress(email); err != nil || address.Address != email {
		return apperror.Invalid("email", "invalid", "email %q is not an email address", email)
	}
	admin := model.Employee{Record: model.NewRecord(uuid.New(), companyID), Name: name, Email: email, Role: model.RoleAdmin, Active: true}
	return mapUniqueViolation(tx.Create(&admin).Error)
}

// LinkAccount gives the active employee with email the sign-in id authSubject.
func LinkAccount(tx *gorm.DB, email, authSubject string) error {
	var employee model.Employee
	query := database.ForUpdate(tx).Where("active AND lower(email) = lower(?)", email).Find(&employee)
	if query.Error != nil {
		return query.Error
	}
	if query.RowsAffected == 0 {
		return apperror.NotFound("no active employee has email %q", email)
	}
	if lo.FromPtr(employee.AuthSubject) == authSubject {
		return nil
	}
	if err := auth.EndSessions(tx, employee); err != nil {
		return err
	}
	return mapUniqueViolation(database.Changes{"auth_subject": authSubject}.Save(tx, &employee))
}
