package checklist

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/database"
	"crewsquare/internal/live"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
)

// Service records ticks.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service.
func NewService(db *gorm.DB) *Service { return &Service{db: db} }

// CreateTick records that the caller marked an item as done or not done.
func (s *Service) CreateTick(ctx context.Context, caller access.Caller, body openapi.NewChecklistTick) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		isReplay, err := database.ClaimID[model.ChecklistTick](tx, caller.CompanyID, caller.EmployeeID, body.ID)
		if err != nil || isReplay {
			return err
		}
		// The lock keeps an edit of the checklist from removing the item meanwhile.
		if _, err := database.Lock[model.WorkOrder](tx, caller.CompanyID, body.WorkOrderID); err != nil {
			return err
		}
		if err := access.WorkOrders.RequireEverAssigned(tx, caller, body.WorkOrderID); err != nil {
			return err
		}
		hasItem, err := database.Exists(tx, tx.Model(&model.ChecklistItem{}).Where("id = ? AND work_order_id = ?", body.ItemID, body.WorkOrderID))
		if err != nil || !hasItem {
			return err
		}
		tick := model.ChecklistTick{
			ID: body.ID, CompanyID: caller.CompanyID, ItemID: body.ItemID, EmployeeID: caller.EmployeeID, Done: body.Done,
			// A tick from a clock that runs ahead would otherwise outrank every later one.
			OccurredAt: lo.Earliest(database.TruncateInstant(body.OccurredAt), database.Now(tx)),
		}
		if err := tx.Create(&tick).Error; err != nil {
			return err
		}
		return live.PublishToCrew(tx, caller.CompanyID, []uuid.UUID{body.WorkOrderID}, live.WorkOrders)
	})
}
