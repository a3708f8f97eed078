package projectupdate

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/apperror"
	"crewsquare/internal/database"
	"crewsquare/internal/idempotent"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
)

// Create posts an update. An archived project or a cancelled job takes one too, since it may have been written offline.
func (s *Service) Create(ctx context.Context, caller access.Caller, body openapi.NewUpdate) (openapi.Update, error) {
	insert := func(tx *gorm.DB) error { return insertUpdate(tx, caller, body) }
	return idempotent.Create[model.Update](ctx, s.db, caller, body.ID, insert, findUpdate)
}

func insertUpdate(tx *gorm.DB, caller access.Caller, body openapi.NewUpdate) error {
	update := model.Update{
		Record: model.NewRecord(body.ID, caller.CompanyID), ProjectID: body.ProjectID, WorkOrderID: body.WorkOrderID,
		AuthorID: caller.EmployeeID, Text: body.Text.GetOrEmpty(), PhotoCount: lo.FromPtr(body.PhotoCount),
	}
	// With a future time, an update would stay at the top of the feed.
	if body.CreatedAt != nil && body.CreatedAt.Before(database.Now(tx)) {
		update.CreatedAt = database.TruncateInstant(*body.CreatedAt)
	}
	if err := requireContent(update.Text, update.PhotoCount); err != nil {
		return err
	}
	if err := requirePostable(tx, caller, update); err != nil {
		return err
	}
	if err := tx.Create(&update).Error; err != nil {
		return err
	}
	return publishChange(tx, update)
}

func requireContent(text string, photoCount int) error {
	if strings.TrimSpace(text) == "" && photoCount == 0 {
		return apperror.Invalid("text", "required", "text is required in an update with no photo")
	}
	return nil
}

func requirePostable(tx *gorm.DB, caller access.Caller, update model.Update) error {
	if _, err := database.Find[model.Project](tx, caller.CompanyID, update.ProjectID); err != nil {
		return err
	}
	if update.WorkOrderID == nil {
		return access.Projects.RequireEverAssigned(tx, caller, update.ProjectID)
	}
	workOrder, err := database.Find[model.WorkOrder](tx, caller.CompanyID, *update.WorkOrderID)
	if err != nil {
		return err
	}
	if err := access.WorkOrders.RequireEverAssigned(tx, caller, workOrder.ID); err != nil {
		return err
	}
	if workOrder.ProjectID != update.ProjectID {
		return apperror.Invalid("workOrderId", "invalid", "work order %s is not in project %s", workOrder.ID, update.ProjectID)
	}
	return nil
}

// Edit changes the text of one of the caller's updates.
func (s *Service) Edit(ctx context.Context, caller access.Caller, id uuid.UUID, patch openapi.UpdatePatch) (openapi.Update, error) {
	edit := func(tx *gorm.DB, update model.Update) error { return editText(tx, caller, update, patch) }
	return idempotent.Update(ctx, s.db, caller, id, database.Lock[model.Update], edit, findUpdate)
}

func editText(tx *gorm.DB, caller access.Caller, update model.Update, patch openapi.UpdatePatch) error {
	if err := requireAuthor(caller, update); err != nil {
		return err
	}
	changes := database.Changes{}
	database.SetChange(changes, "text", update.Text, &patch.Text)
	if changes.IsStale(update, patch.Version) {
		return idempotent.ErrStale
	}
	if err := requireContent(patch.Text, update.PhotoCount); err != nil {
		return err
	}
	if err := changes.Save(tx, &update); err != nil {
		return err
	}
	return publishChange(tx, update)
}

// Delete removes an update with its photos. A scan then removes their content.
func (s *Service) Delete(ctx context.Context, caller access.Caller, id uuid.UUID) error {
	return idempotent.Delete(ctx, s.db, caller, id, database.Lock[model.Update], func(tx *gorm.DB, update model.Update) error {
		if err := requireAuthor(caller, update); err != nil && caller.IsField() {
			return err
		}
		fileIDs := tx.Model(&model.UpdatePhoto{}).Select("file_id").Where("update_id = ?", id)
		if err := tx.Where("id IN (?)", fileIDs).Delete(&model.File{}).Error; err != nil {
			return err
		}
		if err := tx.Delete(&update).Error; err != nil {
			return err
		}
		return publishChange(tx, update)
	})
}

func requireAuthor(caller access.Caller, update model.Update) error {
	if update.AuthorID != caller.EmployeeID {
		return apperror.Forbidden("update %s has another author", update.ID)
	}
	return nil
}
