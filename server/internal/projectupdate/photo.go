package projectupdate

import (
	"cmp"
	"context"
	"mime/multipart"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/apperror"
	"crewsquare/internal/database"
	"crewsquare/internal/idempotent"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/storage"
)

const maxPhotoCount = 10

var photoTypes = []string{"image/jpeg", "image/png", "image/webp", "image/gif", "image/heic", "image/heif"}

// AddPhoto stores the form's file as the next photo of one of the caller's updates.
// Each photo is a request of its own, so that a lost connection repeats only one.
func (s *Service) AddPhoto(ctx context.Context, caller access.Caller, updateID uuid.UUID, reader *multipart.Reader) (photo openapi.UpdatePhoto, err error) {
	err = s.store.ReceiveForm(ctx, reader, func(form storage.Form) (err error) {
		insert := func(tx *gorm.DB) error { return insertPhoto(tx, caller, updateID, form.ID, form.Content) }
		photo, err = idempotent.Create[model.File](ctx, s.db, caller, form.ID, insert, getPhoto)
		return err
	})
	return photo, err
}

func getPhoto(_ *gorm.DB, _ access.Caller, id uuid.UUID) (openapi.UpdatePhoto, error) {
	return openapi.UpdatePhoto{ID: id, URL: storage.GetURL(id)}, nil
}

func insertPhoto(tx *gorm.DB, caller access.Caller, updateID, id uuid.UUID, content model.Content) error {
	update, err := database.Lock[model.Update](tx, caller.CompanyID, updateID)
	if err != nil {
		// The remaining photos of an update that was deleted during its upload are dropped with it.
		return cmp.Or(database.IgnoreDeleted[model.Update](tx, caller.CompanyID, updateID, err), apperror.ErrAlreadyDeleted)
	}
	if err := requireAuthor(caller, update); err != nil {
		return err
	}
	var storedCount int64
	if err := tx.Model(&model.UpdatePhoto{}).Where("update_id = ?", updateID).Count(&storedCount).Error; err != nil {
		return err
	}
	switch {
	case !slices.Contains(photoTypes, content.MimeType):
		return apperror.Invalid("file", "not_a_photo", "file has type %s, expected one of %v", content.MimeType, photoTypes)
	case storedCount >= maxPhotoCount:
		return apperror.OverLimit("file", "too_many", maxPhotoCount)
	}

	err = storage.CreateFile(tx, &model.File{
		ID: id, CompanyID: caller.CompanyID, ProjectID: update.ProjectID, WorkOrderID: update.WorkOrderID,
		Kind: model.FilePhoto, Content: content,
	})
	if err != nil {
		return err
	}
	err = tx.Create(&model.UpdatePhoto{FileID: id, CompanyID: caller.CompanyID, UpdateID: updateID, SortOrder: int(storedCount)}).Error
	if err != nil {
		return err
	}
	return publishChange(tx, update)
}
