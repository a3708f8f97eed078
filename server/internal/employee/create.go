package employee

import (
	"context"
	"fmt"
	"strings"

	"github.com/samber/lo"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/apperror"
	"crewsquare/internal/database"
	"crewsquare/internal/idempotent"
	"crewsquare/internal/live"
	"crewsquare/internal/mail"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
)

const invitationBody = `Hi %s,

%s has added you to %s on Crewsquare, the app for your jobs and hours.

1. Install Crewsquare on your phone.
2. Tap "Sign in with your company" and sign in as %s.

If the app says "Account not linked to a company.", send the sign-in id that it shows to %[2]s.
`

// Create adds an employee and, where email is set up, invites them.
func (s *Service) Create(ctx context.Context, caller access.Caller, body openapi.NewEmployee) (openapi.Employee, error) {
	insert := func(tx *gorm.DB) error { return s.insertEmployee(tx, caller, body) }
	return idempotent.Create[model.Employee](ctx, s.db, caller, body.ID, insert, getEmployee)
}

func (s *Service) insertEmployee(tx *gorm.DB, caller access.Caller, body openapi.NewEmployee) error {
	employee := model.Employee{
		Record:      model.NewRecord(body.ID, caller.CompanyID),
		AuthSubject: toAuthSubject(body.AuthSubject.GetOrEmpty()),
		Name:        body.Name,
		Email:       body.Email,
		Phone:       body.Phone.GetOrEmpty(),
		Role:        model.Role(body.Role),
		Active:      true,
	}
	if err := tx.Create(&employee).Error; err != nil {
		return mapUniqueViolation(err)
	}
	if err := saveRate(tx, newFirstRate(caller.CompanyID, employee.ID, body.HourlyRate)); err != nil {
		return err
	}
	if s.isEmailConfigured {
		err := mail.Enqueue(tx, caller.Company, model.Email{
			ReferenceID: &employee.ID,
			Recipient:   employee.Email,
			Subject:     fmt.Sprintf("Join %s on Crewsquare", caller.Company.Name),
			Body:        fmt.Sprintf(invitationBody, employee.Name, caller.Name, caller.Company.Name, employee.Email),
		})
		if err != nil {
			return err
		}
	}
	return live.PublishToOffice(tx, caller.CompanyID, live.Employees)
}

func toAuthSubject(text string) *string { return lo.EmptyableToPtr(strings.TrimSpace(text)) }

func mapUniqueViolation(err error) error {
	switch {
	case database.IsViolation(err, "employees_active_email"):
		return apperror.FieldConflict("email", "email_taken", "another active employee has this email")
	case database.IsViolation(err, "employees_active_auth_subject"):
		return apperror.FieldConflict("authSubject", "auth_subject_taken", "another active employee has this authSubject")
	}
	return err
}
