package model

import "time"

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
}
