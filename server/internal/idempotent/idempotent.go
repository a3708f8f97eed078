// Package idempotent runs the creates that a client may send more than once.
package idempotent

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/database"
)

// Create calls insert unless the caller has already created a Row with id, and then returns what
// get reads for id, all in one transaction. Rules belong in insert, so that none can refuse a replay.
func Create[Row, Response any](
	ctx context.Context, db *gorm.DB, caller access.Caller, id uuid.UUID,
	insert func(tx *gorm.DB) error,
	get func(tx *gorm.DB, caller access.Caller, id uuid.UUID) (Response, error),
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
