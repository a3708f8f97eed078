// Package model holds the GORM structs and enums. The migrations define the schema.
package model

import (
	"time"

	"github.com/google/uuid"
)

// Record holds the columns that every editable record of a company has.
type Record struct {
	ID        uuid.UUID
	CompanyID uuid.UUID
	Version   int
	CreatedAt time.Time
}

// NewRecord returns the first version of a record.
func NewRecord(id, companyID uuid.UUID) Record {
	return Record{ID: id, CompanyID: companyID, Version: 1}
}

// GetVersion returns the version that a write to the record must name.
func (r Record) GetVersion() int { return r.Version }
