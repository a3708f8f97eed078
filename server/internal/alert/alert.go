// Package alert derives the office's "Needs attention" list from the company's records.
package alert

import (
	"context"
	_ "embed"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/database"
	"crewsquare/internal/localdate"
	"crewsquare/internal/openapi"
	"crewsquare/internal/pagination"
	"crewsquare/internal/payperiod"
)

const (
	startGracePeriod = 30 * time.Minute
	week             = 7 * 24 * time.Hour
)

//go:embed alerts.sql
var selectAlerts string

type alertRow struct {
	Type          openapi.AlertType
	RecordID      uuid.UUID
	Subject       string
	Context       string
	At            time.Time
	EmployeeID    *uuid.UUID
	Phone         string
	EntryCount    *int
	ExcessSeconds *int64
	FromDate      *localdate.Date
	ToDate        *localdate.Date
	SortKey       string
	CountsByType  map[string]int `gorm:"serializer:json"`
}

var byUrgency = pagination.Order[alertRow, string]{
	Column: "sort_key", IDColumn: "record_id",
	GetKey: func(row alertRow) (string, uuid.UUID) { return row.SortKey, row.RecordID },
}

// Service serves alerts.
type Service struct{ db *gorm.DB }

// NewService returns a Service.
func NewService(db *gorm.DB) *Service { return &Service{db: db} }

// List returns a page of the alerts that the caller can fix.
func (s *Service) List(ctx context.Context, caller access.Caller, params openapi.ListAlertsParams) (openapi.AlertList, error) {
	db := s.db.WithContext(ctx)
	now := database.Now(db)
	today := caller.GetDate(now)
	alerts := db.Raw(selectAlerts, map[string]any{
		"companyID":     caller.CompanyID,
		"isAdmin":       caller.IsAdmin(),
		"type":          string(lo.FromPtr(params.Type)),
		"now":           now,
		"startDeadline": now.Add(-startGracePeriod),
		"todayStart":    today.StartIn(caller.Location),
		"tomorrowStart": today.EndIn(caller.Location),
		"tomorrowEnd":   today.AddDays(1).EndIn(caller.Location),
		"weekAhead":     now.Add(week),
		"weekAgo":       now.Add(-week),
	})
	page, err := byUrgency.FindPage(db.Table("(?) AS sorted", alerts), params.Cursor, params.Limit)
	countsByType := lo.CoalesceMapOrEmpty(lo.FirstOrEmpty(page.Rows).CountsByType)
	return openapi.AlertList{
		Items:        pagination.MapRows(page.Rows, func(row alertRow) openapi.Alert { return toResponse(caller, row) }),
		NextCursor:   page.NextCursor,
		TotalCount:   lo.Sum(lo.Values(countsByType)),
		CountsByType: countsByType,
	}, err
}

func toResponse(caller access.Caller, row alertRow) openapi.Alert {
	if row.Type == openapi.AlertTypeFlaggedTime {
		period := payperiod.GetPeriod(caller.Company.PeriodAnchor, caller.Company.PayPeriodDays, caller.GetDate(row.At))
		row.FromDate, row.ToDate = &period.From, &period.To
	}
	return openapi.Alert{
		ID:            string(row.Type) + ":" + row.RecordID.String(),
		Type:          row.Type,
		RecordID:      row.RecordID,
		Subject:       row.Subject,
		Context:       row.Context,
		At:            database.TruncateInstant(row.At),
		EmployeeID:    row.EmployeeID,
		Phone:         lo.EmptyableToPtr(row.Phone),
		EntryCount:    row.EntryCount,
		ExcessSeconds: row.ExcessSeconds,
		From:          row.FromDate,
		To:            row.ToDate,
	}
}
