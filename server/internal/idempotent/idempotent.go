// Package idempotent runs the writes that a client may send more than once, each in one transaction.
package idempotent

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/apperror"
	"crewsquare/internal/database"
	"crewsquare/internal/openapi"
)

// LockFunc locks and returns a company's row, as database.Lock does.
type LockFunc[Row any] func(tx *gorm.DB, companyID, id uuid.UUID) (Row, error)

// GetFunc reads the response for a record.
type GetFunc[Response any] func(tx *gorm.DB, caller access.Caller, id uuid.UUID) (Response, error)

// ErrStale makes Update answer with the current record.
var ErrStale = errors.New("the write names an outdated version")

// Create calls insert unless the caller has already created a Row with id, and then returns what
// get reads for id. Rules belong in insert, so that none can refuse a replay.
func Create[Row, Response any](
	ctx context.Context, db *gorm.DB, caller access.Caller, id uuid.UUID,
	insert func(tx *gorm.DB) error, get GetFunc[Response],
) (Response, error) {
	return database.Transact(ctx, db, func(tx *gorm.DB) (response Response, err error) {
		isReplay, err := database.ClaimID[Row](tx, caller.CompanyID, caller.EmployeeID, id)
		if err == nil && !isReplay {
			err = insert(tx)
		}
		if err != nil {
			return response, err
		}
		return get(tx, caller, id)
	})
}

// Update calls update on the locked row, and then returns what get reads for id.
// For a replay, update must change nothing and succeed.
func Update[Row, Response any](
	ctx context.Context, db *gorm.DB, caller access.Caller, id uuid.UUID,
	lock LockFunc[Row], update func(tx *gorm.DB, row Row) error, get GetFunc[Response],
) (Response, error) {
	return database.Transact(ctx, db, func(tx *gorm.DB) (response Response, err error) {
		row, err := lock(tx, caller.CompanyID, id)
		if err == nil {
			err = update(tx, row)
		}
		if errors.Is(err, ErrStale) {
			err = apperror.StaleOr(get(tx, caller, id))
		}
		if err != nil {
			return response, err
		}
		return get(tx, caller, id)
	})
}

// Delete calls remove on the locked row, and succeeds without it if the row has already been deleted.
func Delete[Row any](
	ctx context.Context, db *gorm.DB, caller access.Caller, id uuid.UUID,
	lock LockFunc[Row], remove func(tx *gorm.DB, row Row) error,
) error {
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		row, err := lock(tx, caller.CompanyID, id)
		if err != nil {
			return database.IgnoreDeleted[Row](tx, caller.CompanyID, id, err)
		}
		return remove(tx, row)
	})
}

// DeleteOrArchive is Delete for a row that remove may archive instead.
func DeleteOrArchive[Row any](
	ctx context.Context, db *gorm.DB, caller access.Caller, id uuid.UUID,
	lock LockFunc[Row], remove func(tx *gorm.DB, row Row) (wasDeleted bool, err error),
) (openapi.DeleteResult, error) {
	result := openapi.DeleteResult{Outcome: openapi.DeleteResultOutcomeDeleted}
	err := Delete(ctx, db, caller, id, lock, func(tx *gorm.DB, row Row) error {
		wasDeleted, err := remove(tx, row)
		if !wasDeleted {
			result.Outcome = openapi.DeleteResultOutcomeArchived
		}
		return err
	})
	return result, err
}
