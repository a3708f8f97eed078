// Package access identifies the caller and decides which records they may reach.
package access

import (
	"context"
	"time"

	"github.com/google/uuid"

	"crewsquare/internal/localdate"
	"crewsquare/internal/model"
)

// Caller is the active employee who makes a request, as read from the database for that request.
type Caller struct {
	EmployeeID uuid.UUID
	CompanyID  uuid.UUID
	Name       string
	Role       model.Role
	Company    model.Company
	// Location is the company's time zone.
	Location *time.Location
}

// IsAdmin reports whether the caller may see pay and correct time.
func (c Caller) IsAdmin() bool { return c.Role == model.RoleAdmin }

// IsField reports whether the caller is limited to the records of their own jobs.
func (c Caller) IsField() bool { return c.Role == model.RoleField }

// GetDate returns the company's date at instant.
func (c Caller) GetDate(instant time.Time) localdate.Date {
	return localdate.FromInstant(instant, c.Location)
}

type callerKey struct{}

// WithCaller returns a context that carries caller.
func WithCaller(ctx context.Context, caller Caller) context.Context {
	return context.WithValue(ctx, callerKey{}, caller)
}

// GetCaller returns the caller of an operation that is limited to employees.
func GetCaller(ctx context.Context) Caller {
	return ctx.Value(callerKey{}).(Caller)
}
