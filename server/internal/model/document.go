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

// CopyReason says what had happened to a document when a signature arrived for it.
type CopyReason string

// The copy reasons.
const (
	CopyOfEdited        CopyReason = "edited"
	CopyOfDeleted       CopyReason = "deleted"
	CopyOfAlreadySigned CopyReason = "already_signed"
)

// Document is a project's text for the client to sign. Only an edit of the text increases its version.
type Document struct {
	Record
	ProjectID   uuid.UUID
	Title       string
	Body        string
	Status      DocumentStatus
	RequestedAt *time.Time
	// OriginalID and CopyReason are set on a signed copy of an earlier state of another document.
	OriginalID *uuid.UUID
	CopyReason *CopyReason
	ArchivedAt *time.Time
}

// DocumentVersion is a text that was sent for signature.
type DocumentVersion struct {
	DocumentID uuid.UUID
	Version    int
	CompanyID  uuid.UUID
	Title      string
	Body       string
	CreatedAt  time.Time
}

// Signature is a client's signature of one document. SignedAt is the device's time, CreatedAt the server's.
type Signature struct {
	ID              uuid.UUID
	CompanyID       uuid.UUID
	DocumentID      uuid.UUID
	DocumentVersion int
	SignerName      string
	StrokesSvg      string
	SignedAt        time.Time
	CapturedBy      uuid.UUID
	CreatedAt       time.Time
}

// DocumentTemplate is a reusable text with placeholders such as {client}.
type DocumentTemplate struct {
	Record
	Title string
	Body  string
}
