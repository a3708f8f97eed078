// Package payroll reports hours and pay, and closes and reopens pay periods.
package payroll

import (
	"context"
	"database/sql"

	"gorm.io/gorm"
)

// Service serves reports, their exports and pay periods.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service.
func NewService(db *gorm.DB) *Service { return &Service{db: db} }

// readSnapshot runs read on one snapshot of the database, so that its queries agree with each other.
func readSnapshot[Result any](ctx context.Context, db *gorm.DB, read func(tx *gorm.DB) (Result, error)) (Result, error) {
	var result Result
	err := db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		result, err = read(tx)
		return err
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	return result, err
}
