package workorder

import (
	"context"

	"github.com/samber/lo"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/apperror"
	"crewsquare/internal/checklist"
	"crewsquare/internal/database"
	"crewsquare/internal/idempotent"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/overtime"
)

// Create adds an open work order.
func (s *Service) Create(ctx context.Context, caller access.Caller, body openapi.NewWorkOrder) (openapi.WorkOrder, error) {
	insert := func(tx *gorm.DB) error { return insertWorkOrder(tx, caller, body) }
	return idempotent.Create[model.WorkOrder](ctx, s.db, caller, body.ID, insert, getWorkOrder)
}

func insertWorkOrder(tx *gorm.DB, caller access.Caller, body openapi.NewWorkOrder) error {
	project, err := access.LockUnarchivedProject(tx, caller, body.ProjectID)
	if err != nil {
		return err
	}
	site, err := FindDefaultSite(tx, project)
	if err != nil {
		return err
	}
	if address := body.Address.GetOrEmpty(); body.Address.IsSpecified() && address != site.Address {
		site = openapi.Site{Address: address}
	}
	if site.Lat, site.Lng, err = mergeCoordinates(site.Lat, site.Lng, body.Lat, body.Lng); err != nil {
		return err
	}

	workOrder := model.WorkOrder{
		Record:         model.NewRecord(body.ID, caller.CompanyID),
		ProjectID:      project.ID,
		Title:          body.Title,
		Instructions:   body.Instructions.GetOrEmpty(),
		Address:        site.Address,
		Lat:            site.Lat,
		Lng:            site.Lng,
		PlannedStart:   database.TruncateInstant(body.PlannedStart),
		PlannedEnd:     database.TruncateInstant(body.PlannedEnd),
		EstimatedHours: overtime.RoundHours(body.EstimatedHours),
		Status:         model.WorkOrderOpen,
	}
	if err := apperror.RequireAfterStart("plannedEnd", workOrder.PlannedStart, workOrder.PlannedEnd); err != nil {
		return err
	}
	if err := tx.Create(&workOrder).Error; err != nil {
		return err
	}
	if err := checklist.ReplaceSteps(tx, workOrder, lo.FromPtr(body.Checklist)); err != nil {
		return err
	}
	return publishChange(tx, caller, workOrder.ID)
}
