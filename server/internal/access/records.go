package access

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewsquare/internal/apperror"
	"crewsquare/internal/database"
)

// RecordKind is a kind of record that a field user reaches through their assignments.
type RecordKind struct {
	name string
	// selectIDs selects the linked ids, given a condition on assignments for its %s.
	selectIDs string
}

// Each IN drops the repeated ids, which a join would look up again.
const (
	selectWorkOrderIDs = "SELECT work_order_id FROM assignments WHERE %s"
	selectProjectIDs   = "SELECT project_id FROM work_orders WHERE id IN (" + selectWorkOrderIDs + ")"
	selectContactIDs   = "SELECT contact_id FROM projects WHERE id IN (" + selectProjectIDs + ")"
)

// The record kinds.
var (
	WorkOrders = RecordKind{"work order", selectWorkOrderIDs}
	Projects   = RecordKind{"project", selectProjectIDs}
	Contacts   = RecordKind{"contact", selectContactIDs}
)

const (
	everAssigned     = "employee_id = ?"
	activelyAssigned = everAssigned + " AND status <> 'cancelled'"
)

// Readable is a scope that keeps the rows of the caller's company whose
// idColumn names a record that the caller may read.
func (k RecordKind) Readable(caller Caller, idColumn string) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		query = database.InCompany(caller.CompanyID)(query)
		if !caller.IsField() {
			return query
		}
		return query.Where(idColumn+" IN ("+fmt.Sprintf(k.selectIDs, activelyAssigned)+")", caller.EmployeeID)
	}
}

// RequireRead refuses a field user with no active assignment that links to id.
// Find the record first, so that another company's is not found rather than forbidden.
func (k RecordKind) RequireRead(tx *gorm.DB, caller Caller, id uuid.UUID) error {
	return k.requireAssignment(tx, caller, id, activelyAssigned)
}

// RequireReadInProject is RequireRead for a record of a work order or, if workOrderID is nil, of its whole project.
func RequireReadInProject(tx *gorm.DB, caller Caller, projectID uuid.UUID, workOrderID *uuid.UUID) error {
	if workOrderID != nil {
		return WorkOrders.RequireRead(tx, caller, *workOrderID)
	}
	return Projects.RequireRead(tx, caller, projectID)
}

// RequireEverAssigned refuses a field user who never had an assignment that links to id.
// It guards work sent from a phone, which a reassignment must not lose.
func (k RecordKind) RequireEverAssigned(tx *gorm.DB, caller Caller, id uuid.UUID) error {
	return k.requireAssignment(tx, caller, id, everAssigned)
}

func (k RecordKind) requireAssignment(tx *gorm.DB, caller Caller, id uuid.UUID, condition string) error {
	if !caller.IsField() {
		return nil
	}
	var isLinked bool
	query := "SELECT EXISTS (SELECT 1 FROM (" + fmt.Sprintf(k.selectIDs, condition) + ") ids (id) WHERE id = ?)"
	if err := tx.Raw(query, caller.EmployeeID, id).Scan(&isLinked).Error; err != nil {
		return err
	}
	if !isLinked {
		return apperror.Forbidden("%s %s is not linked to an assignment of the caller", k.name, id)
	}
	return nil
}
