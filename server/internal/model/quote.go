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
	Number    string
	Status    QuoteStatus
	Subtotal  decimal.Decimal
	TaxTotal  decimal.Decimal
	Total     decimal.Decimal
	SentAt    *time.Time
}
