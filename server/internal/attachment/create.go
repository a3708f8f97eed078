package attachment

import (
	"context"
	"mime/multipart"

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

// Create stores the form's file as an attachment of its work order.
func (s *Service) Create(ctx context.Context, caller access.Caller, reader *multipart.Reader) (attachment openapi.Attachment, err error) {
	err = s.store.ReceiveForm(ctx, reader, 1, func(form storage.Form) error {
		id, err := form.GetID("id")
		if err != nil {
			return err
		}
		insert := func(tx *gorm.DB) error { return insertAttachment(tx, caller, id, form) }
		attachment, err = idempotent.Create[model.File](ctx, s.db, caller, id, insert, getAttachment)
		return err
	})
	return attachment, err
}

func insertAttachment(tx *gorm.DB, caller access.Caller, id uuid.UUID, form storage.Form) error {
	workOrderID, err := form.GetID("workOrderId")
	if err != nil {
		return err
	}
	if len(form.Contents) == 0 {
		return apperror.Invalid("file", "required", "file is required")
	}
	workOrder, err := database.Lock[model.WorkOrder](tx, caller.CompanyID, workOrderID)
	if err != nil {
		return err
	}
	file := model.File{
		ID: id, CompanyID: caller.CompanyID, ProjectID: workOrder.ProjectID, WorkOrderID: &workOrderID,
		Kind: model.FileAttachment, Content: form.Contents[0],
	}
	if fileName := form.Fields["fileName"]; fileName != "" {
		file.Name = storage.CleanFileName(fileName)
	}
	if err := storage.CreateFile(tx, &file); err != nil {
		return err
	}
	return publishChange(tx, caller, workOrderID)
}
