// Package notification stores notices and tracks their delivery.
package notification

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/database"
	"crewsquare/internal/live"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/pagination"
)

// A device that reconnects is not shown notices older than this; they stay in the list.
const catchUpWindow = 7 * 24 * time.Hour

// Service serves an employee's own notices.
type Service struct{ db *gorm.DB }

// NewService returns a Service.
func NewService(db *gorm.DB) *Service { return &Service{db: db} }

var newestFirst = pagination.Order[model.Notification, int64]{
	Column: "sequence", IDColumn: "id", IsDescending: true,
	GetKey: func(row model.Notification) (int64, uuid.UUID) { return row.Sequence, row.ID },
}

// List returns a page of the caller's notices.
func (s *Service) List(ctx context.Context, caller access.Caller, params openapi.ListNotificationsParams) (openapi.NotificationList, error) {
	page, err := newestFirst.FindPage(s.queryOwn(ctx, caller), params.Cursor, params.Limit)
	if err != nil {
		return openapi.NotificationList{}, err
	}
	list := openapi.NotificationList{Items: pagination.MapRows(page.Rows, toResponse), NextCursor: page.NextCursor}
	err = s.queryOwn(ctx, caller).Where("read_at IS NULL").Count(&list.UnreadCount).Error
	return list, err
}

// ListToDeliver returns the recent notices that follow afterSequence or that no device has confirmed.
// The second condition covers a notice that commits after one with a higher sequence.
func (s *Service) ListToDeliver(ctx context.Context, caller access.Caller, afterSequence int64) ([]openapi.Notification, error) {
	var rows []model.Notification
	err := s.queryOwn(ctx, caller).
		Where("sequence > ? OR delivered_at IS NULL", afterSequence).
		Where("created_at > ?", database.Now(s.db).Add(-catchUpWindow)).
		Order("sequence").Find(&rows).Error
	return pagination.MapRows(rows, toResponse), err
}

// GetLatestSequence returns the sequence of the caller's newest notice, or 0.
func (s *Service) GetLatestSequence(ctx context.Context, caller access.Caller) (sequence int64, err error) {
	err = s.queryOwn(ctx, caller).Select("coalesce(max(sequence), 0)").Scan(&sequence).Error
	return sequence, err
}

// Confirm records that one of the caller's devices received the notices.
func (s *Service) Confirm(ctx context.Context, caller access.Caller, ids []uuid.UUID) error {
	return s.markDelivered(ctx, caller, s.queryOwn(ctx, caller).Where("id IN ?", ids))
}

// MarkRead marks the caller's notices from fromSequence to throughSequence as read, and so as delivered.
func (s *Service) MarkRead(ctx context.Context, caller access.Caller, fromSequence, throughSequence int64) error {
	queryRange := func() *gorm.DB {
		return s.queryOwn(ctx, caller).Where("sequence BETWEEN ? AND ?", fromSequence, throughSequence)
	}
	if err := s.markDelivered(ctx, caller, queryRange()); err != nil {
		return err
	}
	return queryRange().Where("read_at IS NULL").Update("read_at", database.Now(s.db)).Error
}

func (s *Service) markDelivered(ctx context.Context, caller access.Caller, query *gorm.DB) error {
	update := query.Where("delivered_at IS NULL").Update("delivered_at", database.Now(s.db))
	if update.Error != nil || update.RowsAffected == 0 {
		return update.Error
	}
	// The calendar shows each assignment's delivery state.
	return live.PublishToOffice(s.db.WithContext(ctx), caller.CompanyID, live.Assignments)
}

func (s *Service) queryOwn(ctx context.Context, caller access.Caller) *gorm.DB {
	return s.db.WithContext(ctx).Model(&model.Notification{}).Where("employee_id = ?", caller.EmployeeID)
}

func toResponse(row model.Notification) openapi.Notification {
	return openapi.Notification{
		ID: row.ID, Sequence: row.Sequence, Type: row.Type, Text: row.Text, Link: row.Link,
		CreatedAt: database.TruncateInstant(row.CreatedAt), ReadAt: row.ReadAt,
	}
}
