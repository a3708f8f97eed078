package model

import (
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
)

// QuoteStatus moves from draft to sent, then to accepted or declined.
type QuoteStatus string

// The quote statuses.
const (
	QuoteDraft    QuoteStatus = "draft"
	QuoteSent     QuoteStatus = "sent"
	QuoteAccepted QuoteStatus = "accepted"
	QuoteDeclined QuoteStatus = "declined"
)

// Quote is a priced offer to a contact.
type Quote struct {
	Record
	ContactID uuid.UUID
	Sequence  int64 `gorm:"->"`
	Number    string
	Status    QuoteStatus
	Subtotal  decimal.Decimal
	TaxTotal  decimal.Decimal
	Total     decimal.Decimal
	Notes     string
	Terms     string
	SentAt    *time.Time
	// AnsweredAt is when the quote was accepted or declined.
	AnsweredAt *time.Time
	// RevisionID is the quote that replaced this one.
	RevisionID *uuid.UUID
}

// QuoteLine is one priced item of a Quote. Its ID is unique within the quote.
type QuoteLine struct {
	ID          uuid.UUID
	CompanyID   uuid.UUID
	QuoteID     uuid.UUID
	Description string
	Quantity    decimal.Decimal
	UnitPrice   decimal.Decimal
	TaxRate     decimal.Decimal
	SortOrder   int
}
