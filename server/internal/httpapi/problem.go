package httpapi

import (
	"context"
	"database/sql/driver"
	"errors"
	"io"
	"log/slog"
	"maps"
	"net"
	"net/http"
	"slices"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5/pgconn"

	"crewsquare/internal/apperror"
)

// abortWithError answers with RFC 9457 problem details.
func abortWithError(c *gin.Context, err error) {
	if errors.Is(err, apperror.ErrAlreadyDeleted) {
		c.AbortWithStatus(http.StatusNoContent)
		return
	}
	appError := toAppError(err)
	if appError.Status >= http.StatusInternalServerError && !errors.Is(err, context.Canceled) {
		slog.Error("handle request", "method", c.Request.Method, "route", c.FullPath(), "error", err)
	}
	if c.Writer.Written() {
		c.Abort()
		return
	}
	problem := gin.H{
		"status": appError.Status,
		"title":  http.StatusText(appError.Status),
		"code":   appError.Code,
		"detail": appError.Detail,
	}
	maps.Copy(problem, appError.Extensions)
	c.Header("Content-Type", "application/problem+json")
	c.AbortWithStatusJSON(appError.Status, problem)
}

func toAppError(err error) *apperror.Error {
	if appError, ok := errors.AsType[*apperror.Error](err); ok {
		return appError
	}
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.New(http.StatusRequestEntityTooLarge, "too_large", "the request body exceeds %d bytes", tooLarge.Limit).
			With("errors", []apperror.FieldError{{Field: "body", Code: "too_large", Limit: &tooLarge.Limit}})
	}
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return mapPostgresError(postgresError)
	}
	if isConnectionError(err) {
		return newUnavailableError()
	}
	return newInternalError()
}

// isConnectionError reports whether the connection to PostgreSQL or to the client was lost.
func isConnectionError(err error) bool {
	_, isNetworkError := errors.AsType[net.Error](err)
	causes := []error{driver.ErrBadConn, pgconn.ErrConnClosed, io.ErrUnexpectedEOF, context.Canceled}
	return isNetworkError || slices.ContainsFunc(causes, func(cause error) bool { return errors.Is(err, cause) })
}

// mapPostgresError classifies by SQLSTATE: https://www.postgresql.org/docs/current/errcodes-appendix.html
func mapPostgresError(err *pgconn.PgError) *apperror.Error {
	const (
		foreignKeyViolation  = "23503"
		uniqueViolation      = "23505"
		invalidByteSequence  = "22021"
		transactionRollback  = "40"
		resourcesExhausted   = "53"
		operatorIntervention = "57"
	)
	switch class := err.Code[:2]; {
	case err.Code == uniqueViolation && strings.HasSuffix(err.ConstraintName, "_pkey"):
		return apperror.Conflict("id_taken", "an id in the request belongs to another record")
	case err.Code == foreignKeyViolation:
		return apperror.NotFound("a record that the request refers to was deleted during the request")
	case err.Code == invalidByteSequence:
		return apperror.New(http.StatusBadRequest, "invalid_input", "text must be UTF-8 without NUL characters")
	case class == transactionRollback || class == resourcesExhausted || class == operatorIntervention:
		return newUnavailableError()
	}
	return newInternalError()
}

func newUnavailableError() *apperror.Error {
	return apperror.New(http.StatusServiceUnavailable, "unavailable", "the server cannot complete the request now; retry it")
}

func newInternalError() *apperror.Error {
	return apperror.New(http.StatusInternalServerError, "internal", "the server failed; its log has the cause")
}
