package document

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/contact"
	"crewsquare/internal/database"
	"crewsquare/internal/idempotent"
	"crewsquare/internal/mail"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/pdf"
)

// GetPDF renders a signed document.
func (s *Service) GetPDF(ctx context.Context, caller access.Caller, id uuid.UUID) (pdf.File, error) {
	document, err := s.Get(ctx, caller, id)
	if err != nil {
		return pdf.File{}, err
	}
	return renderPDF(caller, document)
}

// SendEmail queues an email with a signed document's PDF.
// A client with no email address gets the recipient's.
func (s *Service) SendEmail(ctx context.Context, caller access.Caller, id uuid.UUID, body openapi.NewEmail) (openapi.Email, error) {
	insert := func(tx *gorm.DB) error { return s.enqueueEmail(tx, caller, id, body) }
	return idempotent.Create[model.Email](ctx, s.db, caller, body.ID, insert, mail.Get)
}

func (s *Service) enqueueEmail(tx *gorm.DB, caller access.Caller, id uuid.UUID, body openapi.NewEmail) error {
	document, err := getDocument(tx, caller, id)
	if err != nil {
		return err
	}
	if !s.isEmailConfigured {
		return mail.NewNotConfiguredError()
	}
	file, err := renderPDF(caller, document)
	if err != nil {
		return err
	}
	project, err := database.Find[model.Project](tx, caller.CompanyID, document.ProjectID)
	if err != nil {
		return err
	}
	if err := contact.FillEmail(tx, caller.CompanyID, project.ContactID, body.Recipient); err != nil {
		return err
	}
	summary := fmt.Sprintf("A signed copy of “%s” for %s is attached.", document.Title, document.ProjectName)
	return mail.Enqueue(tx, caller.Company, model.Email{
		ID: body.ID, ReferenceID: &id, Recipient: body.Recipient,
		Subject:        "Signed: " + document.Title,
		Body:           mail.FormatLetter(caller, document.ClientName, body.Message.GetOrEmpty(), summary),
		AttachmentName: file.Name, Attachment: file.Content,
	})
}
