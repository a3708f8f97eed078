package payroll

import (
	"cmp"
	"context"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/database"
	"crewsquare/internal/labour"
	"crewsquare/internal/localdate"
	"crewsquare/internal/openapi"
	"crewsquare/internal/overtime"
)

// workTotals is a range's time by what it was spent on.
type workTotals struct {
	assignedByWorkOrder map[uuid.UUID]int64
	workedByWorkOrder   map[uuid.UUID]int64
	workedByActivity    map[string]int64
}

// GetProjectReport returns the range's time by project and by activity, the most worked first.
func (s *Service) GetProjectReport(ctx context.Context, caller access.Caller, from, to localdate.Date) (openapi.ProjectReport, error) {
	return readRange(ctx, s.db, caller, from, to, func(tx *gorm.DB, selected selection) (openapi.ProjectReport, error) {
		calendar, err := loadCalendar(tx, selected.company, selected.dates)
		if err != nil {
			return openapi.ProjectReport{}, err
		}
		totals, err := sumWork(tx, selected, calendar.getInterval())
		if err != nil {
			return openapi.ProjectReport{}, fmt.Errorf("sum the time by work order: %w", err)
		}
		projects, err := listProjectRows(tx, totals)
		return openapi.ProjectReport{Projects: projects, Activities: listActivityRows(totals)}, err
	})
}

func sumWork(tx *gorm.DB, selected selection, interval overtime.Interval) (workTotals, error) {
	totals := workTotals{map[uuid.UUID]int64{}, map[uuid.UUID]int64{}, map[string]int64{}}
	var employeeID uuid.UUID
	var workOrderID uuid.NullUUID
	var activity string
	var start, end time.Time

	assignments := selected.queryAssignments(tx, interval).Select("work_order_id, start_at, end_at")
	err := database.ScanRows(assignments, []any{&workOrderID, &start, &end}, func() error {
		totals.assignedByWorkOrder[workOrderID.UUID] += overtime.NewInterval(start, end).Clip(interval).GetSeconds()
		return nil
	})
	if err != nil {
		return totals, err
	}

	unions := unionsByEmployee{}
	entries := selected.queryEntries(tx, interval).Where("end_at IS NOT NULL").
		Select("employee_id, work_order_id, COALESCE(activity, ''), start_at, end_at").Order("start_at, id")
	return totals, database.ScanRows(entries, []any{&employeeID, &workOrderID, &activity, &start, &end}, func() error {
		seconds := unions.add(employeeID, overtime.NewInterval(start, end)).Clip(interval).GetSeconds()
		if workOrderID.Valid {
			totals.workedByWorkOrder[workOrderID.UUID] += seconds
		} else {
			totals.workedByActivity[activity] += seconds
		}
		return nil
	})
}

func listProjectRows(tx *gorm.DB, totals workTotals) ([]openapi.ProjectReportRow, error) {
	// An array is one parameter; a list could exceed the limit on their number.
	workOrderIDs := gorm.Expr("SELECT unnest(?::uuid[])", pq.Array(lo.UniqKeys(totals.assignedByWorkOrder, totals.workedByWorkOrder)))
	totalWorkedByWorkOrder, err := labour.SumWorkedSeconds(tx, workOrderIDs)
	if err != nil {
		return nil, err
	}

	rowsByProject := map[uuid.UUID]openapi.ProjectReportRow{}
	var workOrderID, projectID uuid.UUID
	var projectName string
	var estimatedHours decimal.Decimal
	query := tx.Table("work_orders").Select("work_orders.id, project_id, name, estimated_hours").
		Joins("JOIN projects ON projects.id = project_id").Where("work_orders.id IN (?)", workOrderIDs)
	err = database.ScanRows(query, []any{&workOrderID, &projectID, &projectName, &estimatedHours}, func() error {
		row := rowsByProject[projectID]
		row.ProjectID, row.Name = projectID, projectName
		row.EstimatedSeconds += overtime.ToSeconds(estimatedHours)
		row.AssignedSeconds += totals.assignedByWorkOrder[workOrderID]
		row.WorkedSeconds += totals.workedByWorkOrder[workOrderID]
		row.TotalWorkedSeconds += totalWorkedByWorkOrder[workOrderID]
		rowsByProject[projectID] = row
		return nil
	})

	rows := slices.AppendSeq([]openapi.ProjectReportRow{}, maps.Values(rowsByProject))
	slices.SortFunc(rows, func(a, b openapi.ProjectReportRow) int {
		return cmp.Or(cmp.Compare(b.WorkedSeconds, a.WorkedSeconds), cmp.Compare(a.Name, b.Name), slices.Compare(a.ProjectID[:], b.ProjectID[:]))
	})
	return rows, err
}

func listActivityRows(totals workTotals) []openapi.ActivityReportRow {
	rows := []openapi.ActivityReportRow{}
	for activity, workedSeconds := range totals.workedByActivity {
		rows = append(rows, openapi.ActivityReportRow{Activity: activity, WorkedSeconds: workedSeconds})
	}
	slices.SortFunc(rows, func(a, b openapi.ActivityReportRow) int {
		return cmp.Or(cmp.Compare(b.WorkedSeconds, a.WorkedSeconds), cmp.Compare(a.Activity, b.Activity))
	})
	return rows
}
