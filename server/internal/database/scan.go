package database

import (
	"context"
	"database/sql"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/lib/pq"
	"github.com/samber/lo"
	"gorm.io/gorm"
)

type connectionKey struct{}

// TransactWithScans is Transact for a transaction that calls ScanRows.
func TransactWithScans[Result any](ctx context.Context, db *gorm.DB, run func(tx *gorm.DB) (Result, error), options ...*sql.TxOptions) (result Result, err error) {
	err = db.WithContext(ctx).Connection(func(bound *gorm.DB) (err error) {
		result, err = Transact(context.WithValue(ctx, connectionKey{}, bound.Statement.ConnPool), bound, run, options...)
		return err
	})
	return result, err
}

// ScanRows scans each row of query into destinations and then calls handleRow, which must not query.
// It keeps no rows, and reads them with pgx: database/sql allocates for every value.
func ScanRows(query *gorm.DB, destinations []any, handleRow func() error) error {
	ctx := query.Statement.Context
	connection, ok := ctx.Value(connectionKey{}).(*sql.Conn)
	if !ok {
		return errors.New("ScanRows needs a transaction from ReadSnapshot or TransactWithScans")
	}
	built := query.Session(&gorm.Session{DryRun: true}).Find(&[]map[string]any{})
	if built.Error != nil {
		return built.Error
	}
	return connection.Raw(func(driverConnection any) error {
		rows, err := driverConnection.(*stdlib.Conn).Conn().Query(ctx, built.Statement.SQL.String(), built.Statement.Vars...)
		if err == nil {
			_, err = pgx.ForEachRow(rows, lo.Map(destinations, toBinaryDestination), handleRow)
		}
		return err
	})
}

// toBinaryDestination hides a destination's sql.Scanner, which pgx would feed with text.
func toBinaryDestination(destination any, _ int) any {
	switch destination := destination.(type) {
	case *uuid.UUID:
		return (*[16]byte)(destination)
	case *pq.Int64Array:
		return (*[]int64)(destination)
	}
	return destination
}
