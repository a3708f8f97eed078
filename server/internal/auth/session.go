package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/apperror"
	"crewsquare/internal/database"
	"crewsquare/internal/live"
	"crewsquare/internal/localdate"
	"crewsquare/internal/model"
)

// Account is the holder of a valid token.
type Account struct {
	SessionID   uuid.UUID
	AuthSubject string
	Email       string
	// Caller is nil when no active employee has AuthSubject.
	Caller   *access.Caller
	issuedAt time.Time
}

// CreateSession starts a session and returns its token.
func (s *Service) CreateSession(ctx context.Context, authSubject, email string) (string, error) {
	now := database.Now(s.db)
	session := model.Session{ID: uuid.New(), AuthSubject: authSubject, Email: email, ExpiresAt: now.Add(tokenLifetime)}
	if err := s.db.WithContext(ctx).Create(&session).Error; err != nil {
		return "", fmt.Errorf("create the session: %w", err)
	}
	return s.signToken(session.ID, now)
}

const selectAccount = `
SELECT sessions.auth_subject, sessions.email AS account_email,
	employees.id AS employee_id, employees.name AS employee_name, employees.role, companies.*
FROM sessions
LEFT JOIN employees ON employees.auth_subject = sessions.auth_subject AND employees.active
LEFT JOIN companies ON companies.id = employees.company_id
WHERE sessions.id = ?`

// Authenticate checks token and reads the account's current employee, role and company.
func (s *Service) Authenticate(ctx context.Context, token string) (Account, error) {
	sessionID, issuedAt, err := s.parseToken(token)
	if err != nil {
		return Account{}, apperror.Unauthenticated("the bearer token is missing, invalid or expired")
	}
	var row struct {
		AuthSubject  string
		AccountEmail string
		EmployeeID   *uuid.UUID
		EmployeeName string
		Role         model.Role
		Company      model.Company `gorm:"embedded"`
	}
	// Scan would also format the statement for a log, on every request.
	query := s.db.WithContext(ctx).Raw(selectAccount, sessionID).Find(&row)
	if query.Error != nil {
		return Account{}, fmt.Errorf("read the session: %w", query.Error)
	}
	if query.RowsAffected == 0 {
		return Account{}, apperror.Unauthenticated("the session has ended")
	}

	account := Account{SessionID: sessionID, AuthSubject: row.AuthSubject, Email: row.AccountEmail, issuedAt: issuedAt}
	if row.EmployeeID == nil {
		return account, nil
	}
	location, err := localdate.LoadLocation(row.Company.TimeZone)
	account.Caller = &access.Caller{
		EmployeeID: *row.EmployeeID,
		CompanyID:  row.Company.ID,
		Name:       row.EmployeeName,
		Role:       row.Role,
		Company:    row.Company,
		Location:   location,
	}
	return account, err
}

// SignOut ends the account's session and closes its WebSocket.
func (s *Service) SignOut(ctx context.Context, account Account) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The employee's row is locked before the session's, as in a deactivation.
		if account.Caller != nil {
			if err := disconnectEmployee(tx, account.Caller.CompanyID, account.Caller.EmployeeID); err != nil {
				return err
			}
		}
		return tx.Delete(&model.Session{ID: account.SessionID}).Error
	})
}

// EndSessions signs an active employee out of every device.
func EndSessions(tx *gorm.DB, employee model.Employee) error {
	// An inactive employee's sign-in id may belong to another employee by now.
	if employee.AuthSubject == nil || !employee.Active {
		return nil
	}
	if err := tx.Where("auth_subject = ?", employee.AuthSubject).Delete(&model.Session{}).Error; err != nil {
		return err
	}
	return disconnectEmployee(tx, employee.CompanyID, employee.ID)
}

// RecheckConnections makes the employee's WebSockets read their session and role again.
func RecheckConnections(tx *gorm.DB, companyID, employeeID uuid.UUID) error {
	return live.Publish(tx, live.Event{CompanyID: companyID, Topics: []live.Topic{live.Session}, EmployeeIDs: []uuid.UUID{employeeID}})
}

func disconnectEmployee(tx *gorm.DB, companyID, employeeID uuid.UUID) error {
	if err := tx.Model(&model.Employee{}).Where("id = ?", employeeID).Update("push_token", nil).Error; err != nil {
		return err
	}
	return RecheckConnections(tx, companyID, employeeID)
}

// DeleteExpired removes the login attempts and sessions that can no longer be used.
func DeleteExpired(ctx context.Context, db *gorm.DB) error {
	for _, table := range []any{&model.LoginAttempt{}, &model.Session{}} {
		if err := db.WithContext(ctx).Where("expires_at < ?", database.Now(db)).Delete(table).Error; err != nil {
			return err
		}
	}
	return nil
}
