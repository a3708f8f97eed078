package database

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"crewsquare/internal/apperror"
)

type claimedID struct {
	ID         uuid.UUID
	CompanyID  uuid.UUID
	EmployeeID uuid.UUID
	TableName  string
}

// ClaimID reserves a client-made id for a new Row and reports whether the same
// employee has already created it. A create calls it before checking any rule,
// because a replay must succeed whatever has changed since. A concurrent copy
// of the request waits here until the first one's transaction ends.
func ClaimID[Row any](tx *gorm.DB, companyID, employeeID, id uuid.UUID) (isReplay bool, err error) {
	tableName, err := getTableName[Row](tx)
	if err != nil {
		return false, err
	}
	claim := claimedID{ID: id, CompanyID: companyID, EmployeeID: employeeID, TableName: tableName}
	insert := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&claim)
	if insert.Error != nil || insert.RowsAffected == 1 {
		return false, insert.Error
	}

	var existingClaim claimedID
	if err := tx.Where("id = ?", id).Take(&existingClaim).Error; err != nil {
		return false, fmt.Errorf("read the claim of id %s: %w", id, err)
	}
	if existingClaim != claim {
		return false, apperror.Conflict("id_taken", "id %s belongs to another record", id)
	}
	exists, err := Exists(tx, tx.Model(new(Row)).Where("id = ?", id))
	if err == nil && !exists {
		err = apperror.ErrAlreadyDeleted
	}
	return true, err
}

// ClaimNewIDs records ids that the server made for new Rows, so that IgnoreDeleted knows them too.
func ClaimNewIDs[Row any](tx *gorm.DB, companyID, employeeID uuid.UUID, ids []uuid.UUID) error {
	tableName, err := getTableName[Row](tx)
	if err != nil {
		return err
	}
	return tx.Exec("INSERT INTO claimed_ids (id, company_id, employee_id, table_name) SELECT unnest(?::uuid[]), ?, ?, ?",
		pq.Array(ids), companyID, employeeID, tableName).Error
}

// IgnoreDeleted returns findError, the failure to find a row to delete, unless the row
// once existed in the company: the request is then a replay and succeeds.
func IgnoreDeleted[Row any](tx *gorm.DB, companyID, id uuid.UUID, findError error) error {
	if !apperror.HasCode(findError, "not_found") {
		return findError
	}
	tableName, err := getTableName[Row](tx)
	if err != nil {
		return err
	}
	wasClaimed, err := Exists(tx, tx.Model(&claimedID{}).Where("id = ? AND company_id = ? AND table_name = ?", id, companyID, tableName))
	if err != nil || wasClaimed {
		return err
	}
	return findError
}

func getTableName[Row any](tx *gorm.DB) (string, error) {
	statement := gorm.Statement{DB: tx}
	err := statement.Parse(new(Row))
	return statement.Table, err
}
