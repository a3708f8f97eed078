package job

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/attachment"
	"crewsquare/internal/checklist"
	"crewsquare/internal/document"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/pagination"
	"crewsquare/internal/projectupdate"
)

// workOrderRow is a work order with its project and client.
type workOrderRow struct {
	model.WorkOrder
	ProjectName string
	Client      openapi.JobClient `gorm:"embedded;embeddedPrefix:client_"`
}

// buildJobs adds the details to assignments, with a number of queries that does not depend on their count.
func buildJobs(db *gorm.DB, caller access.Caller, assignments []model.Assignment) ([]openapi.Job, error) {
	if len(assignments) == 0 {
		return []openapi.Job{}, nil
	}
	workOrderIDs := lo.UniqMap(assignments, func(row model.Assignment, _ int) uuid.UUID { return row.WorkOrderID })
	workOrders, err := findWorkOrders(db, workOrderIDs)
	if err != nil {
		return nil, fmt.Errorf("find the jobs' work orders: %w", err)
	}
	crews, err := findCrews(db, caller, workOrderIDs, assignments)
	if err != nil {
		return nil, fmt.Errorf("find the jobs' crews: %w", err)
	}
	attachments, err := attachment.LoadByWorkOrder(db, workOrderIDs)
	if err != nil {
		return nil, err
	}
	checklists, err := checklist.LoadByWorkOrder(db, workOrderIDs)
	if err != nil {
		return nil, err
	}
	updates, err := projectupdate.LoadRecentByWorkOrder(db, workOrderIDs)
	if err != nil {
		return nil, err
	}
	projectIDs := lo.UniqMap(workOrderIDs, func(id uuid.UUID, _ int) uuid.UUID { return workOrders[id].ProjectID })
	documents, err := document.LoadSentByProject(db, projectIDs)
	if err != nil {
		return nil, err
	}

	return pagination.MapRows(assignments, func(assignment model.Assignment) openapi.Job {
		workOrder := workOrders[assignment.WorkOrderID]
		return openapi.Job{
			ID: assignment.ID, Version: assignment.Version, Status: openapi.JobStatus(assignment.Status),
			Start: assignment.StartAt, End: assignment.EndAt,
			WorkOrder: openapi.JobWorkOrder{
				ID: workOrder.ID, Title: workOrder.Title, Instructions: workOrder.Instructions,
				Address: workOrder.Address, Lat: workOrder.Lat, Lng: workOrder.Lng,
				Status: openapi.JobWorkOrderStatus(workOrder.Status),
			},
			Project:     openapi.JobProject{ID: workOrder.ProjectID, Name: workOrder.ProjectName},
			Client:      workOrder.Client,
			Crew:        lo.Uniq(crews[crewKey{workOrder.ID, caller.GetDate(assignment.StartAt)}]),
			Attachments: attachments[workOrder.ID],
			Checklist:   checklists[workOrder.ID],
			Documents:   documents[workOrder.ProjectID],
			Updates:     updates[workOrder.ID],
		}
	}), nil
}

func findWorkOrders(db *gorm.DB, ids []uuid.UUID) (map[uuid.UUID]workOrderRow, error) {
	var rows []workOrderRow
	err := db.Table("work_orders").
		Select(`work_orders.*, projects.name AS project_name, contacts.id AS client_id, contacts.name AS client_name,
			contacts.company_name AS client_company_name, contacts.phone AS client_phone`).
		Joins("JOIN projects ON projects.id = work_orders.project_id").
		Joins("JOIN contacts ON contacts.id = projects.contact_id").
		Where("work_orders.id IN ?", ids).Find(&rows).Error
	return lo.KeyBy(rows, func(row workOrderRow) uuid.UUID { return row.ID }), err
}
