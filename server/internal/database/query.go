package database

import (
	"errors"
	"reflect"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"crewsquare/internal/apperror"
)

// BatchSize is a number of rows whose insert stays below PostgreSQL's limit of 65,535 parameters.
const BatchSize = 1000

// InCompany is a scope that keeps the rows of one company.
func InCompany(companyID uuid.UUID) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		return query.Where(clause.Eq{Column: clause.Column{Table: clause.CurrentTable, Name: "company_id"}, Value: companyID})
	}
}

// MatchArchived is a scope that keeps the archived rows if isArchived is true, and otherwise the others.
// The condition is a literal, so that a prepared statement can use a partial index.
func MatchArchived(isArchived *bool) func(*gorm.DB) *gorm.DB {
	condition := lo.Ternary(lo.FromPtr(isArchived), "? IS NOT NULL", "? IS NULL")
	return func(query *gorm.DB) *gorm.DB {
		return query.Where(condition, clause.Column{Table: clause.CurrentTable, Name: "archived_at"})
	}
}

// Find returns a company's row by id. Another company's row is not found.
func Find[Row any](tx *gorm.DB, companyID, id uuid.UUID) (Row, error) {
	var row Row
	err := tx.Scopes(InCompany(companyID)).Where(clause.Eq{Column: clause.PrimaryColumn, Value: id}).Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return row, apperror.NotFound("%s %s does not exist", reflect.TypeFor[Row]().Name(), id)
	}
	return row, err
}

// ForUpdate locks the selected rows until the transaction ends. Other
// transactions can still insert rows that refer to them.
func ForUpdate(tx *gorm.DB) *gorm.DB {
	return tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE", Table: clause.Table{Name: clause.CurrentTable}})
}

// Lock is Find with the row locked for an update.
func Lock[Row any](tx *gorm.DB, companyID, id uuid.UUID) (Row, error) {
	return Find[Row](ForUpdate(tx), companyID, id)
}

// Exists reports whether query has a row. The query must be built from tx.
func Exists(tx, query *gorm.DB) (bool, error) {
	var exists bool
	err := tx.Raw("SELECT EXISTS (?)", query.Select("1")).Scan(&exists).Error
	return exists, err
}

// DeleteUnlessReferenced deletes row with the rows that cascade from it, and reports false,
// having changed nothing, if a foreign key without ON DELETE CASCADE refers to any of them.
// The schema thereby decides which records are archived instead.
func DeleteUnlessReferenced(tx *gorm.DB, row any) (wasDeleted bool, err error) {
	const foreignKeyViolation = "23503"
	err = tx.Transaction(func(savepoint *gorm.DB) error { return savepoint.Delete(row).Error })
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok && postgresError.Code == foreignKeyViolation {
		return false, nil
	}
	return err == nil, err
}
