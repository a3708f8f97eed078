// Package apperror defines the errors that a client can act on. Package httpapi
// sends them as problem details and masks every other error.
package apperror

import (
	"errors"
	"fmt"
	"net/http"
	"time"
)

// FieldError names an invalid input field, such as "lines.0.quantity".
type FieldError struct {
	Field string `json:"field"`
	Code  string `json:"code"`
	Limit *int64 `json:"limit,omitempty"`
}

// Error is a refused request. Code is stable; the app turns it into the user's words.
type Error struct {
	Status int
	Code   string
	Detail string
	// Extensions are further members of the problem details object.
	Extensions map[string]any
}

func (e *Error) Error() string { return e.Code + ": " + e.Detail }

// With adds an extension member and returns e.
func (e *Error) With(name string, value any) *Error {
	if e.Extensions == nil {
		e.Extensions = map[string]any{}
	}
	e.Extensions[name] = value
	return e
}

// New returns an error with any HTTP status.
func New(status int, code, format string, args ...any) *Error {
	return &Error{Status: status, Code: code, Detail: fmt.Sprintf(format, args...)}
}

// HasCode reports whether err is an Error with the given code.
func HasCode(err error, code string) bool {
	appError, ok := errors.AsType[*Error](err)
	return ok && appError.Code == code
}

// InvalidFields reports several invalid input fields.
func InvalidFields(fields []FieldError, format string, args ...any) *Error {
	return New(http.StatusUnprocessableEntity, "invalid_input", format, args...).With("errors", fields)
}

// Invalid reports one invalid input field.
func Invalid(field, code, format string, args ...any) *Error {
	return InvalidFields([]FieldError{{Field: field, Code: code}}, format, args...)
}

// OverLimit reports an input field that is past limit.
func OverLimit(field, code string, limit int64) *Error {
	return InvalidFields([]FieldError{{Field: field, Code: code, Limit: &limit}}, "%s exceeds the limit of %d", field, limit)
}

// RequireAfterStart refuses an end, the value of endField, that is not after start.
func RequireAfterStart(endField string, start, end time.Time) error {
	if end.After(start) {
		return nil
	}
	return Invalid(endField, "before_start", "%s (%s) is not after the start (%s)", endField, end.Format(time.RFC3339), start.Format(time.RFC3339))
}

// Unauthenticated reports a missing, invalid or revoked token.
func Unauthenticated(detail string) *Error {
	return New(http.StatusUnauthorized, "unauthenticated", "%s", detail)
}

// Forbidden reports a record of the caller's company that the caller may not access.
func Forbidden(format string, args ...any) *Error {
	return New(http.StatusForbidden, "forbidden", format, args...)
}

// NotFound reports a record that does not exist in the caller's company.
func NotFound(format string, args ...any) *Error {
	return New(http.StatusNotFound, "not_found", format, args...)
}

// Conflict reports a request that the record's state does not allow.
func Conflict(code, format string, args ...any) *Error {
	return New(http.StatusConflict, code, format, args...)
}

// FieldConflict is a Conflict that a form can show beside field.
func FieldConflict(field, code, format string, args ...any) *Error {
	return Conflict(code, format, args...).With("errors", []FieldError{{Field: field, Code: code}})
}

// Stale reports a write that named an outdated version, with the current record.
func Stale(current any) *Error {
	return Conflict("stale_version", "version is not the record's current version").With("current", current)
}

// StaleOr is Stale for a record that had to be loaded: it returns loadError if there is one.
func StaleOr(current any, loadError error) error {
	if loadError != nil {
		return loadError
	}
	return Stale(current)
}

// ErrAlreadyDeleted ends the replay of a create whose record has been deleted
// since. The request succeeds with no content.
var ErrAlreadyDeleted = errors.New("the record was created and then deleted")
