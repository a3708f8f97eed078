package model

import (
	"time"

	"github.com/google/uuid"
)

// DocumentStatus moves from draft to awaiting_signature to signed.
type DocumentStatus string

// The document statuses.
const (
	DocumentDraft             DocumentStatus = "draft"
	DocumentAwaitingSignature DocumentStatus = "awaiting_signature"
	DocumentSigned            DocumentStatus = "signed"
)

// Document is a project's text for the client to sign.
type Document struct {
	Record
	ProjectID   uuid.UUID
	Title       string
	Body        string
	Status      DocumentStatus
	RequestedAt *time.Time
	ArchivedAt  *time.Time
}
