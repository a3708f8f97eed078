// Package projectupdate manages a project's feed of updates and their photos.
package projectupdate

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/database"
	"crewsquare/internal/live"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/pagination"
	"crewsquare/internal/storage"
)

const (
	recentUpdateCount = 10
	// inFeedCondition keeps the updates of the work order aliased feed, and those about its whole project.
	inFeedCondition = "updates.project_id = feed.project_id AND (updates.work_order_id = feed.id OR updates.work_order_id IS NULL)"
)

// Service serves updates.
type Service struct {
	db    *gorm.DB
	store *storage.Store
}

// NewService returns a Service.
func NewService(db *gorm.DB, store *storage.Store) *Service { return &Service{db: db, store: store} }

type updateRow struct {
	model.Update
	AuthorName     string
	ProjectName    string
	WorkOrderTitle *string
}

func queryUpdates(tx *gorm.DB) *gorm.DB {
	return tx.Table("updates").
		Select("updates.*, employees.name AS author_name, projects.name AS project_name, work_orders.title AS work_order_title").
		Joins("JOIN employees ON employees.id = updates.author_id").
		Joins("JOIN projects ON projects.id = updates.project_id").
		Joins("LEFT JOIN work_orders ON work_orders.id = updates.work_order_id")
}

var newestFirst = pagination.Order[updateRow, time.Time]{
	Column: "updates.created_at", IDColumn: "updates.id", IsDescending: true,
	GetKey: func(row updateRow) (time.Time, uuid.UUID) { return row.CreatedAt, row.ID },
}

// List returns a page of the updates that the caller may read.
func (s *Service) List(ctx context.Context, caller access.Caller, params openapi.ListUpdatesParams) (openapi.UpdateList, error) {
	db := s.db.WithContext(ctx)
	query := queryUpdates(db).Scopes(access.Projects.Readable(caller, "updates.project_id"))
	if caller.IsField() {
		ownWorkOrder := db.Table("work_orders").Select("1").Where("id = updates.work_order_id").Scopes(access.WorkOrders.Readable(caller, "id"))
		query = query.Where("updates.work_order_id IS NULL OR EXISTS (?)", ownWorkOrder)
	}
	if params.ProjectID != nil {
		query = query.Where("updates.project_id = ?", *params.ProjectID)
	}
	if params.WorkOrderID != nil {
		query = query.Joins("JOIN work_orders feed ON feed.id = ? AND "+inFeedCondition, *params.WorkOrderID)
	}
	page, err := newestFirst.FindPage(query, params.Cursor, params.Limit)
	if err != nil {
		return openapi.UpdateList{}, err
	}
	updates, err := buildUpdates(db, page.Rows)
	return openapi.UpdateList{Items: updates, NextCursor: page.NextCursor}, err
}

// LoadRecentByWorkOrder returns the latest updates of each work order's feed, newest first. No slice is nil.
func LoadRecentByWorkOrder(tx *gorm.DB, workOrderIDs []uuid.UUID) (map[uuid.UUID][]openapi.Update, error) {
	type feedRow struct {
		Row    updateRow `gorm:"embedded"`
		FeedID uuid.UUID
	}
	var rows []feedRow
	recent := queryUpdates(tx).Where(inFeedCondition).Order("updates.created_at DESC, updates.id DESC").Limit(recentUpdateCount)
	err := tx.Raw(`SELECT recent.*, feed.id AS feed_id FROM work_orders feed, LATERAL (?) recent
		WHERE feed.id IN ? ORDER BY recent.created_at DESC, recent.id DESC`, recent, workOrderIDs).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("load updates: %w", err)
	}
	updates, err := buildUpdates(tx, lo.Map(rows, func(row feedRow, _ int) updateRow { return row.Row }))
	feeds := lo.SliceToMap(workOrderIDs, func(id uuid.UUID) (uuid.UUID, []openapi.Update) { return id, []openapi.Update{} })
	for index, row := range rows {
		feeds[row.FeedID] = append(feeds[row.FeedID], updates[index])
	}
	return feeds, err
}

// Get returns one update.
func (s *Service) Get(ctx context.Context, caller access.Caller, id uuid.UUID) (openapi.Update, error) {
	db := s.db.WithContext(ctx)
	update, err := findUpdate(db, caller, id)
	if err != nil {
		return openapi.Update{}, err
	}
	return update, access.RequireReadInProject(db, caller, update.ProjectID, update.WorkOrderID)
}

// findUpdate does not check the caller's assignments.
func findUpdate(tx *gorm.DB, caller access.Caller, id uuid.UUID) (openapi.Update, error) {
	row, err := database.Find[updateRow](queryUpdates(tx), caller.CompanyID, id)
	if err != nil {
		return openapi.Update{}, err
	}
	updates, err := buildUpdates(tx, []updateRow{row})
	return updates[0], err
}

// buildUpdates adds the photos, with one query.
func buildUpdates(tx *gorm.DB, rows []updateRow) ([]openapi.Update, error) {
	var photos []model.UpdatePhoto
	updateIDs := lo.UniqMap(rows, func(row updateRow, _ int) uuid.UUID { return row.ID })
	err := tx.Where("update_id IN ?", updateIDs).Order("sort_order").Find(&photos).Error
	photosByUpdate := lo.GroupBy(photos, func(photo model.UpdatePhoto) uuid.UUID { return photo.UpdateID })

	return pagination.MapRows(rows, func(row updateRow) openapi.Update {
		photoURLs := pagination.MapRows(photosByUpdate[row.ID], func(photo model.UpdatePhoto) string { return storage.GetURL(photo.FileID) })
		return openapi.Update{
			ID: row.ID, ProjectID: row.ProjectID, ProjectName: row.ProjectName,
			WorkOrderID: row.WorkOrderID, WorkOrderTitle: row.WorkOrderTitle,
			AuthorID: row.AuthorID, AuthorName: row.AuthorName, Text: row.Text,
			PhotoUrls: photoURLs, PhotoCount: max(row.PhotoCount, len(photoURLs)),
			Version: row.Version, CreatedAt: database.TruncateInstant(row.CreatedAt),
		}
	}), err
}

// publishChange tells the office and the crews whose feed holds update.
func publishChange(tx *gorm.DB, update model.Update) error {
	workOrderIDs := tx.Model(&model.WorkOrder{}).Select("id").Where("project_id = ?", update.ProjectID)
	if update.WorkOrderID != nil {
		workOrderIDs = workOrderIDs.Where("id = ?", *update.WorkOrderID)
	}
	return live.PublishToCrew(tx, update.CompanyID, workOrderIDs, live.Updates)
}
