// Package workorder manages the work orders of projects.
package workorder

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/attachment"
	"crewsquare/internal/checklist"
	"crewsquare/internal/database"
	"crewsquare/internal/labour"
	"crewsquare/internal/live"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/pagination"
	"crewsquare/internal/schedule"
)

// Service serves work orders.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service.
func NewService(db *gorm.DB) *Service { return &Service{db: db} }

// List returns a page of the work orders that the caller may read.
func (s *Service) List(ctx context.Context, caller access.Caller, params openapi.ListWorkOrdersParams) (openapi.WorkOrderList, error) {
	db := s.db.WithContext(ctx)
	query := db.Joins("JOIN projects ON projects.id = work_orders.project_id").Scopes(
		access.WorkOrders.Readable(caller, "work_orders.id"),
		database.MatchWords("work_orders.search_text", lo.FromPtr(params.Search)),
		database.MatchArchived(params.Archived),
	)
	if params.ProjectID != nil {
		query = query.Where("project_id = ?", *params.ProjectID)
	} else {
		query = query.Where("projects.archived_at IS NULL")
	}
	if params.Status != nil {
		query = query.Where("work_orders.status IN ?", *params.Status)
	}
	if params.ProjectStatus != nil {
		query = query.Where("projects.status IN ?", *params.ProjectStatus)
	}

	byPlannedStart := pagination.Order[model.WorkOrder, time.Time]{
		Column: "planned_start", IDColumn: "work_orders.id", IsDescending: lo.FromPtr(params.LatestFirst),
		GetKey: func(row model.WorkOrder) (time.Time, uuid.UUID) { return row.PlannedStart, row.ID },
	}
	findPage := lo.Ternary(lo.FromPtr(params.Search) == "", byPlannedStart.FindPage, byPlannedStart.FindSearchPage)
	page, err := findPage(query, params.Cursor, params.Limit)
	if err != nil {
		return openapi.WorkOrderList{}, err
	}
	items, err := buildResponses(db, caller, page.Rows)
	return openapi.WorkOrderList{Items: items, NextCursor: page.NextCursor}, err
}

// Get returns one work order with its checklist and attachments.
func (s *Service) Get(ctx context.Context, caller access.Caller, id uuid.UUID) (openapi.WorkOrder, error) {
	return getWorkOrder(s.db.WithContext(ctx), caller, id)
}

func getWorkOrder(tx *gorm.DB, caller access.Caller, id uuid.UUID) (openapi.WorkOrder, error) {
	workOrder, err := database.Find[model.WorkOrder](tx, caller.CompanyID, id)
	if err == nil {
		err = access.WorkOrders.RequireRead(tx, caller, id)
	}
	if err != nil {
		return openapi.WorkOrder{}, err
	}
	responses, err := buildResponses(tx, caller, []model.WorkOrder{workOrder})
	if err != nil {
		return openapi.WorkOrder{}, err
	}
	ids := []uuid.UUID{id}
	checklists, err := checklist.LoadByWorkOrder(tx, ids)
	if err != nil {
		return openapi.WorkOrder{}, err
	}
	attachments, err := attachment.LoadByWorkOrder(tx, ids)
	if err != nil {
		return openapi.WorkOrder{}, err
	}
	response := responses[0]
	response.Checklist, response.Attachments = new(checklists[id]), new(attachments[id])
	if caller.IsField() {
		return response, nil
	}
	assignmentCount, err := schedule.CountFutureForWorkOrders(tx, ids)
	response.FutureAssignmentCount = &assignmentCount
	return response, err
}

func buildResponses(tx *gorm.DB, caller access.Caller, workOrders []model.WorkOrder) ([]openapi.WorkOrder, error) {
	var projects []model.Project
	projectIDs := lo.UniqMap(workOrders, func(row model.WorkOrder, _ int) uuid.UUID { return row.ProjectID })
	if err := tx.Where("id IN ?", projectIDs).Find(&projects).Error; err != nil {
		return nil, err
	}
	shares, err := labour.LoadShares(tx, lo.Map(workOrders, func(row model.WorkOrder, _ int) uuid.UUID { return row.ID }))
	if err != nil {
		return nil, err
	}
	projectsByID := lo.KeyBy(projects, func(project model.Project) uuid.UUID { return project.ID })
	sharesByWorkOrder := lo.GroupBy(shares, func(share labour.Share) uuid.UUID { return share.WorkOrderID })
	return pagination.MapRows(workOrders, func(workOrder model.WorkOrder) openapi.WorkOrder {
		return toResponse(caller, workOrder, projectsByID[workOrder.ProjectID], sharesByWorkOrder[workOrder.ID])
	}), nil
}

func toResponse(caller access.Caller, workOrder model.WorkOrder, project model.Project, shares []labour.Share) openapi.WorkOrder {
	hideFromField := func(seconds int64) *int64 { return lo.Ternary(caller.IsField(), nil, &seconds) }
	assignedSeconds, workedSeconds := labour.SumShares(shares)
	return openapi.WorkOrder{
		ID:                workOrder.ID,
		ProjectID:         project.ID,
		ProjectName:       project.Name,
		ProjectStatus:     openapi.ProjectStatus(project.Status),
		ProjectArchivedAt: project.ArchivedAt,
		Title:             workOrder.Title,
		Instructions:      workOrder.Instructions,
		Address:           workOrder.Address,
		Lat:               workOrder.Lat,
		Lng:               workOrder.Lng,
		PlannedStart:      workOrder.PlannedStart,
		PlannedEnd:        workOrder.PlannedEnd,
		EstimatedHours:    workOrder.EstimatedHours.InexactFloat64(),
		Status:            openapi.WorkOrderStatus(workOrder.Status),
		AssignedSeconds:   hideFromField(assignedSeconds),
		WorkedSeconds:     hideFromField(workedSeconds),
		ArchivedAt:        workOrder.ArchivedAt,
		Version:           workOrder.Version,
		Crew: pagination.MapRows(shares, func(share labour.Share) openapi.WorkOrderCrewMember {
			return openapi.WorkOrderCrewMember{
				ID: share.EmployeeID, Name: share.Name, Phone: share.Phone,
				AssignedSeconds: hideFromField(share.AssignedSeconds), WorkedSeconds: hideFromField(share.WorkedSeconds),
				HasRunningTimer: lo.EmptyableToPtr(share.HasRunningTimer && !caller.IsField()),
			}
		}),
	}
}

func publishChange(tx *gorm.DB, caller access.Caller, ids ...uuid.UUID) error {
	return live.PublishToCrew(tx, caller.CompanyID, ids, live.WorkOrders)
}
