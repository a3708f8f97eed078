package model

import (
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
)

// ContactType is a contact's relation to the company.
type ContactType string

// The contact types.
const (
	ContactClient   ContactType = "client"
	ContactSupplier ContactType = "supplier"
	ContactOther    ContactType = "other"
)

// Contact is a person or business that the company deals with.
type Contact struct {
	Record
	Name        string
	CompanyName string
	Phone       string
	Email       string
	Address     string
	Type        ContactType
	ArchivedAt  *time.Time
	// FoldedName is Name without case and accents. The database generates it.
	FoldedName string `gorm:"->"`
}

// Requirement is one item that a contact needs.
type Requirement struct {
	Record
	ContactID   uuid.UUID
	Sequence    int64 `gorm:"->"`
	Description string
	Quantity    decimal.Decimal
	Notes       string
}
