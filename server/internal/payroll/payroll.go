// Package payroll reports hours and pay, and closes and reopens pay periods.
package payroll

import "gorm.io/gorm"

// Service serves reports, their exports and pay periods.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service.
func NewService(db *gorm.DB) *Service { return &Service{db: db} }
