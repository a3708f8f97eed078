// Package mail keeps outgoing email in an outbox table and sends it over SMTP.
package mail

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
)

// NewNotConfiguredError refuses a request to send email on a server without SMTP_URL.
func NewNotConfiguredError() error {
	return apperror.Conflict("email_not_configured", "the server has no SMTP_URL")
}

// Enqueue stores email, from company, in the transaction of the change that caused it.
// The caller sets Recipient, Subject and Body, and optionally ID, ReferenceID and the attachment.
func Enqueue(tx *gorm.DB, company model.Company, email model.Email) error {
	if email.ID == uuid.Nil {
		email.ID = uuid.New()
	}
	email.CompanyID = company.ID
	email.SenderName = company.Name
	email.ReplyTo = company.Email
	email.Status = model.EmailPending
	email.NextAttemptAt = database.Now(tx)
	if err := tx.Create(&email).Error; err != nil {
		return fmt.Errorf("enqueue email: %w", err)
	}
	return publishChange(tx, email)
}

// publishChange leaves out an email that is about no record, since no list has it.
func publishChange(tx *gorm.DB, email model.Email) error {
	if email.ReferenceID == nil {
		return nil
	}
	return live.PublishToOffice(tx, email.CompanyID, live.Emails)
}

// Get returns an email's delivery state.
func Get(tx *gorm.DB, caller access.Caller, id uuid.UUID) (openapi.Email, error) {
	email, err := database.Find[model.Email](tx.Omit("attachment"), caller.CompanyID, id)
	return toResponse(email), err
}

// Service serves the delivery state of emails.
type Service struct{ db *gorm.DB }

// NewService returns a Service.
func NewService(db *gorm.DB) *Service { return &Service{db: db} }

var newestFirst = pagination.Order[model.Email, time.Time]{
	Column: "created_at", IDColumn: "id", IsDescending: true,
	GetKey: func(row model.Email) (time.Time, uuid.UUID) { return row.CreatedAt, row.ID },
}

// List returns a page of the emails about one record.
func (s *Service) List(ctx context.Context, caller access.Caller, params openapi.ListEmailsParams) (openapi.EmailList, error) {
	query := s.db.WithContext(ctx).Omit("attachment").Scopes(database.InCompany(caller.CompanyID)).
		Where("reference_id = ?", params.ReferenceID)
	page, err := newestFirst.FindPage(query, params.Cursor, params.Limit)
	return openapi.EmailList{Items: pagination.MapRows(page.Rows, toResponse), NextCursor: page.NextCursor}, err
}

func toResponse(email model.Email) openapi.Email {
	return openapi.Email{
		ID: email.ID, Recipient: email.Recipient, Status: openapi.EmailStatus(email.Status),
		AttemptCount: email.AttemptCount, CreatedAt: database.TruncateInstant(email.CreatedAt), SentAt: email.SentAt,
	}
}
