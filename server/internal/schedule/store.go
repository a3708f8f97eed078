package schedule

import (
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"crewsquare/internal/access"
	"crewsquare/internal/database"
	"crewsquare/internal/live"
	"crewsquare/internal/model"
	"crewsquare/internal/workorderstatus"
)

// publishChange notifies the assignments' employees, updates the status of their work orders and announces the change.
func publishChange(tx *gorm.DB, caller access.Caller, noticeType string, assignments []model.Assignment) error {
	if err := notifyEmployees(tx, caller, noticeType, assignments); err != nil {
		return err
	}
	workOrderIDs := listWorkOrderIDs(assignments)
	if _, err := workorderstatus.Refresh(tx, workOrderIDs...); err != nil {
		return err
	}
	if err := live.PublishToCrew(tx, caller.CompanyID, workOrderIDs, live.Assignments, live.WorkOrders); err != nil {
		return err
	}
	// An employee whose assignment was cancelled is no longer in the crew.
	return live.Publish(tx, live.Event{
		CompanyID: caller.CompanyID, Topics: []live.Topic{live.Assignments, live.Jobs}, EmployeeIDs: listEmployeeIDs(assignments),
	})
}

// updateAssignments writes the columns of locked rows. An upsert is
// GORM's one statement that gives each row values of its own.
func updateAssignments(tx *gorm.DB, assignments []model.Assignment, columns ...string) error {
	upsert := clause.OnConflict{Columns: []clause.Column{{Name: "id"}}, DoUpdates: clause.AssignmentColumns(columns)}
	return tx.Clauses(upsert).CreateInBatches(&assignments, database.BatchSize).Error
}
