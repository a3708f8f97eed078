package testserver

import (
	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"

	"crewsquare/internal/auth"
	"crewsquare/internal/localdate"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
)

// User is a signed-in employee.
type User struct {
	model.Employee
	*Client
}

// CreateUser inserts an employee with a rate of 20.00 and signs them in.
func (c *Company) CreateUser(name string, role model.Role) *User {
	c.Server.t.Helper()
	id := uuid.New()
	employee := Insert(c.Server, model.Employee{
		Record: model.NewRecord(id, c.ID), AuthSubject: new("subject-" + id.String()),
		Name: name, Email: id.String() + "@example.com", Role: role, Active: true,
	})
	Insert(c.Server, model.EmployeeRate{CompanyID: c.ID, EmployeeID: id, EffectiveDate: localdate.Earliest, HourlyRate: decimal.NewFromInt(20)})
	return &User{Employee: employee, Client: c.Server.SignIn(*employee.AuthSubject)}
}

// SignIn returns the client of a new session for the account authSubject.
func (s *Server) SignIn(authSubject string) *Client {
	s.t.Helper()
	token, err := auth.NewService(s.DB, s.Config).CreateSession(s.t.Context(), authSubject, "account@example.com")
	require.NoError(s.t, err)
	return s.NewClient(token)
}

// ListNoticeTexts returns the text of the user's notices, oldest first.
func (u *User) ListNoticeTexts() []string {
	texts := []string{}
	for _, notice := range Decode[openapi.NotificationList](u.Get("/notifications")).Items {
		texts = append([]string{notice.Text}, texts...)
	}
	return texts
}

// DeleteRecord sends a DELETE request for a record that may be archived instead, and returns which happened.
func (u *User) DeleteRecord(path string) openapi.DeleteResultOutcome {
	return Decode[openapi.DeleteResult](u.Delete(path)).Outcome
}
