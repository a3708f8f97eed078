package job

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/localdate"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
)

// crewKey identifies a crew: the people on one work order on one local day.
type crewKey struct {
	workOrderID uuid.UUID
	date        localdate.Date
}

type crewRow struct {
	openapi.JobCrewMember
	WorkOrderID uuid.UUID
	StartAt     time.Time
}

// findCrews returns the crews, sorted by name, of the days that assignments span.
func findCrews(db *gorm.DB, caller access.Caller, workOrderIDs []uuid.UUID, assignments []model.Assignment) (map[crewKey][]openapi.JobCrewMember, error) {
	starts := lo.Map(assignments, func(row model.Assignment, _ int) time.Time { return row.StartAt })
	from := caller.GetDate(lo.Earliest(starts...)).StartIn(caller.Location)
	until := caller.GetDate(lo.Latest(starts...)).EndIn(caller.Location)

	var rows []crewRow
	err := db.Table("assignments").
		Select("employees.id, employees.name, employees.phone, work_order_id, start_at").
		Joins("JOIN employees ON employees.id = assignments.employee_id").
		Where("work_order_id IN ? AND assignments.status <> ?", workOrderIDs, model.AssignmentCancelled).
		Where("start_at >= ? AND start_at < ?", from, until).
		Order("employees.name, employees.id").Find(&rows).Error

	crews := map[crewKey][]openapi.JobCrewMember{}
	for _, row := range rows {
		key := crewKey{row.WorkOrderID, caller.GetDate(row.StartAt)}
		crews[key] = append(crews[key], row.JobCrewMember)
	}
	return crews, err
}
