package quote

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

// GetPDF renders a quote.
func (s *Service) GetPDF(ctx context.Context, caller access.Caller, id uuid.UUID) (pdf.File, error) {
	quote, err := s.Get(ctx, caller, id)
	if err != nil {
		return pdf.File{}, err
	}
	return renderPDF(caller, quote, database.Now(s.db))
}

// SendEmail queues an email with the quote's PDF, and marks a draft as sent.
// A contact with no email address gets the recipient's.
func (s *Service) SendEmail(ctx context.Context, caller access.Caller, id uuid.UUID, body openapi.NewEmail) (openapi.Email, error) {
	insert := func(tx *gorm.DB) error { return s.enqueueEmail(tx, caller, id, body) }
	return idempotent.Create[model.Email](ctx, s.db, caller, body.ID, insert, mail.Get)
}

func (s *Service) enqueueEmail(tx *gorm.DB, caller access.Caller, id uuid.UUID, body openapi.NewEmail) error {
	row, err := database.Lock[model.Quote](tx, caller.CompanyID, id)
	if err != nil {
		return err
	}
	if !s.isEmailConfigured {
		return mail.NewNotConfiguredError()
	}
	if err := markSent(tx, row); err != nil {
		return err
	}
	if err := contact.FillEmail(tx, caller.CompanyID, row.ContactID, body.Recipient); err != nil {
		return err
	}
	quote, err := getQuote(tx, caller, id)
	if err != nil {
		return err
	}
	file, err := renderPDF(caller, quote, database.Now(tx))
	if err != nil {
		return err
	}
	return mail.Enqueue(tx, caller.Company, model.Email{
		ID: body.ID, ReferenceID: &id, Recipient: body.Recipient,
		Subject:        fmt.Sprintf("Quote %s from %s", quote.Number, caller.Company.Name),
		Body:           formatEmailBody(caller, quote, body.Message.GetOrEmpty()),
		AttachmentName: file.Name, Attachment: file.Content,
	})
}

func formatEmailBody(caller access.Caller, quote openapi.Quote, message string) string {
	return mail.FormatLetter(caller, quote.Contact.Name, message,
		fmt.Sprintf("Your quote %s for %s is attached.", quote.Number, formatMoney(quote.Total, caller.Company.Currency)))
}
