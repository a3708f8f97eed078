// Package database opens PostgreSQL and holds the query patterns that every service uses.
package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	pgxuuid "github.com/vgarvardt/pgx-google-uuid/v5"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const (
	maxConnectionCount = 20
	maxIdleTime        = 5 * time.Minute
	connectTimeout     = 5 * time.Second
)

// PostgreSQL's defaults suit spinning disks and analytical queries. With them it reads
// a company's whole history to join a week of it, and compiles queries that take milliseconds.
const plannerSettings = "SET random_page_cost = 1.1; SET jit = off"

// Open connects to PostgreSQL. The rules and the created_at columns read the time from clock.
func Open(databaseURL string, clock func() time.Time) (*gorm.DB, error) {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	connectionConfig.ConnectTimeout = connectTimeout

	pool := stdlib.OpenDB(*connectionConfig, stdlib.OptionAfterConnect(configureConnection))
	pool.SetMaxOpenConns(maxConnectionCount)
	pool.SetMaxIdleConns(maxConnectionCount)
	pool.SetConnMaxIdleTime(maxIdleTime)

	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// Services open their own transactions.
		SkipDefaultTransaction: true,
		// Errors are logged where they are handled; GORM's log would include users' data.
		Logger:  logger.Discard,
		NowFunc: func() time.Time { return clock().UTC().Truncate(time.Microsecond) },
	})
	if err != nil {
		return nil, fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	return db, nil
}

func configureConnection(ctx context.Context, connection *pgx.Conn) error {
	// Otherwise each id is formatted as text and parsed again, a tenth of a timer action's CPU time.
	pgxuuid.Register(connection.TypeMap())
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	_, err := connection.Exec(ctx, plannerSettings)
	return err
}

// Close closes db's connections.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

// Now returns the time of the clock given to Open, in whole seconds.
func Now(db *gorm.DB) time.Time { return TruncateInstant(db.NowFunc()) }

// TruncateInstant returns instant as it is stored: in UTC and in whole seconds.
func TruncateInstant(instant time.Time) time.Time { return instant.UTC().Truncate(time.Second) }

// Transact calls run in one transaction and returns its result.
func Transact[Result any](ctx context.Context, db *gorm.DB, run func(tx *gorm.DB) (Result, error), options ...*sql.TxOptions) (Result, error) {
	var result Result
	err := db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		result, err = run(tx)
		return err
	}, options...)
	return result, err
}

// ReadSnapshot calls read on one snapshot of the database, so that its queries agree with each other.
func ReadSnapshot[Result any](ctx context.Context, db *gorm.DB, read func(tx *gorm.DB) (Result, error)) (Result, error) {
	return TransactWithScans(ctx, db, read, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
}

// IsViolation reports whether err is a violation of the named constraint or unique index.
func IsViolation(err error, constraintName string) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && postgresError.ConstraintName == constraintName
}
