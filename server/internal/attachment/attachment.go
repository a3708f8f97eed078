// Package attachment manages the files attached to work orders.
package attachment

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/apperror"
	"crewsquare/internal/database"
	"crewsquare/internal/live"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/pagination"
	"crewsquare/internal/storage"
)

// Service serves attachments.
type Service struct {
	db    *gorm.DB
	store *storage.Store
}

// NewService returns a Service.
func NewService(db *gorm.DB, store *storage.Store) *Service { return &Service{db: db, store: store} }

var byCreation = pagination.Order[model.File, time.Time]{
	Column: "created_at", IDColumn: "id",
	GetKey: func(row model.File) (time.Time, uuid.UUID) { return row.CreatedAt, row.ID },
}

// List returns a page of the attachments that the caller may read.
func (s *Service) List(ctx context.Context, caller access.Caller, params openapi.ListAttachmentsParams) (openapi.AttachmentList, error) {
	query := s.db.WithContext(ctx).Scopes(access.WorkOrders.Readable(caller, "work_order_id")).Where("kind = ?", model.FileAttachment)
	if params.WorkOrderID != nil {
		query = query.Where("work_order_id = ?", *params.WorkOrderID)
	}
	page, err := byCreation.FindPage(query, params.Cursor, params.Limit)
	return openapi.AttachmentList{Items: pagination.MapRows(page.Rows, toResponse), NextCursor: page.NextCursor}, err
}

// Get returns one attachment.
func (s *Service) Get(ctx context.Context, caller access.Caller, id uuid.UUID) (openapi.Attachment, error) {
	return getAttachment(s.db.WithContext(ctx), caller, id)
}

// Delete removes an attachment. A scan then removes its content.
func (s *Service) Delete(ctx context.Context, caller access.Caller, id uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		attachment, err := getAttachment(tx, caller, id)
		if err != nil {
			return database.IgnoreDeleted[model.File](tx, caller.CompanyID, id, err)
		}
		if err := tx.Delete(&model.File{ID: id}).Error; err != nil {
			return err
		}
		return publishChange(tx, caller, attachment.WorkOrderID)
	})
}

// LoadByWorkOrder returns each work order's attachments, oldest first. No slice is nil.
func LoadByWorkOrder(tx *gorm.DB, workOrderIDs []uuid.UUID) (map[uuid.UUID][]openapi.Attachment, error) {
	var files []model.File
	err := tx.Where("work_order_id IN ? AND kind = ?", workOrderIDs, model.FileAttachment).Order("created_at, id").Find(&files).Error
	if err != nil {
		return nil, fmt.Errorf("load attachments: %w", err)
	}
	attachments := map[uuid.UUID][]openapi.Attachment{}
	for _, id := range workOrderIDs {
		attachments[id] = []openapi.Attachment{}
	}
	for _, file := range files {
		attachments[*file.WorkOrderID] = append(attachments[*file.WorkOrderID], toResponse(file))
	}
	return attachments, nil
}

func getAttachment(tx *gorm.DB, caller access.Caller, id uuid.UUID) (openapi.Attachment, error) {
	file, err := storage.FindReadable(tx, caller, id)
	if err != nil {
		return openapi.Attachment{}, err
	}
	if file.Kind != model.FileAttachment {
		return openapi.Attachment{}, apperror.NotFound("file %s is not an attachment", id)
	}
	return toResponse(file), nil
}

func publishChange(tx *gorm.DB, caller access.Caller, workOrderID uuid.UUID) error {
	return live.PublishToCrew(tx, caller.CompanyID, []uuid.UUID{workOrderID}, live.WorkOrders)
}

func toResponse(file model.File) openapi.Attachment {
	return openapi.Attachment{
		ID:          file.ID,
		WorkOrderID: *file.WorkOrderID,
		FileURL:     storage.GetURL(file.ID),
		FileName:    file.Name,
		MimeType:    file.MimeType,
		SizeBytes:   file.SizeBytes,
		CreatedAt:   database.TruncateInstant(file.CreatedAt),
	}
}
