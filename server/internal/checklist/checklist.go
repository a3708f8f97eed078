// Package checklist manages the steps of work orders and the crew's ticks.
package checklist

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"crewsquare/internal/apperror"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
)

const selectItems = `
SELECT item.id, item.work_order_id, item.text, coalesce(tick.done, false) AS done,
	tick.occurred_at, tick.employee_id, employees.name AS employee_name
FROM checklist_items item
LEFT JOIN LATERAL (
	SELECT * FROM checklist_ticks WHERE item_id = item.id ORDER BY occurred_at DESC, sequence DESC LIMIT 1
) tick ON true
LEFT JOIN employees ON employees.id = tick.employee_id
WHERE item.work_order_id IN ?
ORDER BY item.sort_order`

// LoadByWorkOrder returns each work order's items in order, with their state. No slice is nil.
func LoadByWorkOrder(tx *gorm.DB, workOrderIDs []uuid.UUID) (map[uuid.UUID][]openapi.ChecklistItem, error) {
	var rows []struct {
		ID, WorkOrderID, EmployeeID uuid.UUID
		Text, EmployeeName          string
		Done                        bool
		OccurredAt                  *time.Time
	}
	if err := tx.Raw(selectItems, workOrderIDs).Scan(&rows).Error; err != nil {
		return nil, fmt.Errorf("load checklists: %w", err)
	}
	checklists := map[uuid.UUID][]openapi.ChecklistItem{}
	for _, id := range workOrderIDs {
		checklists[id] = []openapi.ChecklistItem{}
	}
	for _, row := range rows {
		item := openapi.ChecklistItem{ID: row.ID, Text: row.Text, Done: row.Done}
		if row.Done {
			item.DoneAt = row.OccurredAt
			item.DoneBy = &openapi.ChecklistAuthor{ID: row.EmployeeID, Name: row.EmployeeName}
		}
		checklists[row.WorkOrderID] = append(checklists[row.WorkOrderID], item)
	}
	return checklists, nil
}

// HasSteps reports whether the work order's checklist is exactly steps.
func HasSteps(tx *gorm.DB, workOrderID uuid.UUID, steps []openapi.ChecklistStep) (bool, error) {
	var storedSteps []openapi.ChecklistStep
	err := tx.Model(&model.ChecklistItem{}).Where("work_order_id = ?", workOrderID).Order("sort_order").Find(&storedSteps).Error
	return slices.Equal(storedSteps, steps), err
}

// ReplaceSteps makes steps the checklist of workOrder. An item that keeps its id keeps its ticks.
func ReplaceSteps(tx *gorm.DB, workOrder model.WorkOrder, steps []openapi.ChecklistStep) error {
	ids := lo.Map(steps, func(step openapi.ChecklistStep, _ int) uuid.UUID { return step.ID })
	if duplicateIDs := lo.FindDuplicates(ids); len(duplicateIDs) > 0 {
		return apperror.Invalid("checklist", "invalid", "checklist has id %s more than once", duplicateIDs[0])
	}
	removedItems := tx.Where("work_order_id = ?", workOrder.ID)
	if len(steps) == 0 {
		return removedItems.Delete(&model.ChecklistItem{}).Error
	}
	if err := removedItems.Where("id NOT IN ?", ids).Delete(&model.ChecklistItem{}).Error; err != nil {
		return err
	}

	items := lo.Map(steps, func(step openapi.ChecklistStep, index int) model.ChecklistItem {
		return model.ChecklistItem{ID: step.ID, CompanyID: workOrder.CompanyID, WorkOrderID: workOrder.ID, Text: step.Text, SortOrder: index}
	})
	upsert := tx.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "id"}},
		DoUpdates: clause.AssignmentColumns([]string{"text", "sort_order"}),
		Where:     clause.Where{Exprs: []clause.Expression{gorm.Expr("checklist_items.work_order_id = excluded.work_order_id")}},
	}).Create(&items)
	if upsert.Error == nil && int(upsert.RowsAffected) < len(items) {
		return apperror.Conflict("id_taken", "an id in checklist belongs to another work order")
	}
	return upsert.Error
}
