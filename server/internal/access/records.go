package access

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewsquare/internal/apperror"
	"crewsquare/internal/database"
)

// Link is a kind of record that a field user reaches through their assignments.
type Link struct {
	name string
	// selectIDs selects the linked ids from assignments aliased own.
	selectIDs string
}

// The links.
var (
	WorkOrders = Link{"work order", "SELECT own.work_order_id FROM assignments own"}
	Projects   = Link{"project", `SELECT linked.project_id FROM assignments own
		JOIN work_orders linked ON linked.id = own.work_order_id`}
	Contacts = Link{"contact", `SELECT linked_project.contact_id FROM assignments own
		JOIN work_orders linked ON linked.id = own.work_order_id
		JOIN projects linked_project ON linked_project.id = linked.project_id`}
)

const (
	everAssigned     = " WHERE own.employee_id = ?"
	activelyAssigned = everAssigned + " AND own.status <> 'cancelled'"
)

// Readable is a scope that keeps the rows of the caller's company whose
// idColumn names a record that the caller may read.
func (l Link) Readable(caller Caller, idColumn string) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		query = database.InCompany(caller.CompanyID)(query)
		if !caller.IsField() {
			return query
		}
		return query.Where(idColumn+" IN ("+l.selectIDs+activelyAssigned+")", caller.EmployeeID)
	}
}

// RequireRead refuses a field user with no active assignment that links to id.
// Find the record first, so that another company's is not found rather than forbidden.
func (l Link) RequireRead(tx *gorm.DB, caller Caller, id uuid.UUID) error {
	return l.requireAssignment(tx, caller, id, activelyAssigned)
}

// RequireEverAssigned refuses a field user who never had an assignment that links to id.
// It guards work sent from a phone, which a reassignment must not lose.
func (l Link) RequireEverAssigned(tx *gorm.DB, caller Caller, id uuid.UUID) error {
	return l.requireAssignment(tx, caller, id, everAssigned)
}

func (l Link) requireAssignment(tx *gorm.DB, caller Caller, id uuid.UUID, condition string) error {
	if !caller.IsField() {
		return nil
	}
	var isLinked bool
	query := "SELECT EXISTS (SELECT 1 FROM (" + l.selectIDs + condition + ") ids (id) WHERE id = ?)"
	if err := tx.Raw(query, caller.EmployeeID, id).Scan(&isLinked).Error; err != nil {
		return err
	}
	if !isLinked {
		return apperror.Forbidden("%s %s is not linked to an assignment of the caller", l.name, id)
	}
	return nil
}
