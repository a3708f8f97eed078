package attachment

import (
	"context"
	"mime/multipart"

	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/database"
	"crewsquare/internal/idempotent"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/storage"
)

// Create stores the form's file as an attachment of its work order.
func (s *Service) Create(ctx context.Context, caller access.Caller, reader *multipart.Reader) (attachment openapi.Attachment, err error) {
	err = s.store.ReceiveForm(ctx, reader, func(form storage.Form) (err error) {
		insert := func(tx *gorm.DB) error { return insertAttachment(tx, caller, form) }
		attachment, err = idempotent.Create[model.File](ctx, s.db, caller, form.ID, insert, getAttachment)
		return err
	})
	return attachment, err
}

func insertAttachment(tx *gorm.DB, caller access.Caller, form storage.Form) error {
	workOrderID, err := form.GetID("workOrderId")
	if err != nil {
		return err
	}
	workOrder, err := database.Lock[model.WorkOrder](tx, caller.CompanyID, workOrderID)
	if err != nil {
		return err
	}
	file := model.File{
		ID: form.ID, CompanyID: caller.CompanyID, ProjectID: workOrder.ProjectID, WorkOrderID: &workOrderID,
		Kind: model.FileAttachment, Content: form.Content,
	}
	if fileName := form.Fields["fileName"]; fileName != "" {
		file.Name = storage.CleanFileName(fileName)
	}
	if err := storage.CreateFile(tx, &file); err != nil {
		return err
	}
	return publishChange(tx, caller, workOrderID)
}
