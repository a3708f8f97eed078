package project

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/database"
	"crewsquare/internal/localdate"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
)

// copyContents gives project the phases, work orders and checklists of another, with no progress.
func copyContents(tx *gorm.DB, caller access.Caller, copyFrom openapi.ProjectCopy, project model.Project, contact model.Contact) error {
	source, err := database.Find[model.Project](tx, caller.CompanyID, copyFrom.ProjectID)
	if err != nil {
		return err
	}
	phases, err := loadPhases(tx, source.ID)
	if err != nil {
		return err
	}
	var workOrders []model.WorkOrder
	if err := tx.Where("project_id = ? AND archived_at IS NULL", source.ID).Find(&workOrders).Error; err != nil {
		return err
	}
	dayCount := copyFrom.StartDate.DaysSince(findFirstDate(caller, phases, workOrders))

	for index, phase := range phases {
		phases[index] = model.PlanPhase{
			Record: model.NewRecord(uuid.New(), caller.CompanyID), ProjectID: project.ID, Name: phase.Name, SortOrder: index,
			StartDate: phase.StartDate.AddDays(dayCount), EndDate: phase.EndDate.AddDays(dayCount),
		}
	}
	copyIDsBySourceID := map[uuid.UUID]uuid.UUID{}
	for index, workOrder := range workOrders {
		duplicate := model.WorkOrder{
			Record: model.NewRecord(uuid.New(), caller.CompanyID), ProjectID: project.ID, Status: model.WorkOrderOpen,
			Title: workOrder.Title, Instructions: workOrder.Instructions, EstimatedHours: workOrder.EstimatedHours,
			Address: contact.Address,
		}
		duplicate.PlannedStart, duplicate.PlannedEnd = shiftWindow(workOrder.PlannedStart, workOrder.PlannedEnd, dayCount, caller.Location)
		if source.ContactID == contact.ID {
			duplicate.Address, duplicate.Lat, duplicate.Lng = workOrder.Address, workOrder.Lat, workOrder.Lng
		}
		workOrders[index], copyIDsBySourceID[workOrder.ID] = duplicate, duplicate.ID
	}

	phaseIDs := lo.Map(phases, func(phase model.PlanPhase, _ int) uuid.UUID { return phase.ID })
	if err := database.ClaimNewIDs[model.PlanPhase](tx, caller.CompanyID, caller.EmployeeID, phaseIDs); err != nil {
		return err
	}
	if err := database.ClaimNewIDs[model.WorkOrder](tx, caller.CompanyID, caller.EmployeeID, lo.Values(copyIDsBySourceID)); err != nil {
		return err
	}
	if err := tx.CreateInBatches(phases, database.BatchSize).Error; err != nil {
		return err
	}
	if err := tx.CreateInBatches(workOrders, database.BatchSize).Error; err != nil {
		return err
	}
	return copyChecklists(tx, copyIDsBySourceID)
}

func copyChecklists(tx *gorm.DB, copyIDsBySourceID map[uuid.UUID]uuid.UUID) error {
	var items []model.ChecklistItem
	if err := tx.Where("work_order_id IN ?", lo.Keys(copyIDsBySourceID)).Find(&items).Error; err != nil {
		return err
	}
	for index, item := range items {
		items[index].ID, items[index].WorkOrderID = uuid.New(), copyIDsBySourceID[item.WorkOrderID]
	}
	return tx.CreateInBatches(items, database.BatchSize).Error
}

func findFirstDate(caller access.Caller, phases []model.PlanPhase, workOrders []model.WorkOrder) localdate.Date {
	dates := lo.Map(phases, func(phase model.PlanPhase, _ int) localdate.Date { return phase.StartDate })
	for _, workOrder := range workOrders {
		dates = append(dates, caller.GetDate(workOrder.PlannedStart))
	}
	return lo.MinBy(dates, localdate.Date.Before)
}

// shiftWindow keeps the local times of day or, where a clock change makes that impossible, the duration.
func shiftWindow(start, end time.Time, dayCount int, location *time.Location) (shiftedStart, shiftedEnd time.Time) {
	shiftedStart = start.In(location).AddDate(0, 0, dayCount)
	shiftedEnd = end.In(location).AddDate(0, 0, dayCount)
	if !shiftedEnd.After(shiftedStart) {
		shiftedEnd = shiftedStart.Add(end.Sub(start))
	}
	return shiftedStart, shiftedEnd
}
