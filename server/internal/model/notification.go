package model

import (
	"time"

	"github.com/google/uuid"
)

// Notification is a notice to one employee.
type Notification struct {
	ID         uuid.UUID
	Sequence   int64 `gorm:"->"`
	CompanyID  uuid.UUID
	EmployeeID uuid.UUID
	Type       string
	Text       string
	// Link is the app's deep-link path that a tap opens, such as "jobs/<id>".
	Link        string
	DeliveredAt *time.Time
	ReadAt      *time.Time
	CreatedAt   time.Time
}

// EmailStatus is the delivery state of an Email.
type EmailStatus string

// The email statuses.
const (
	EmailPending EmailStatus = "pending"
	EmailSent    EmailStatus = "sent"
	EmailFailed  EmailStatus = "failed"
)

// Email is a message in the outbox.
type Email struct {
	ID        uuid.UUID
	CompanyID uuid.UUID
	// ReferenceID is the quote, document or employee that the message is about.
	ReferenceID    *uuid.UUID
	Recipient      string
	SenderName     string
	ReplyTo        string
	Subject        string
	Body           string
	AttachmentName string
	Attachment     []byte
	Status         EmailStatus
	AttemptCount   int
	NextAttemptAt  time.Time
	SentAt         *time.Time
	CreatedAt      time.Time
}
