package schedule

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/apperror"
	"crewsquare/internal/database"
	"crewsquare/internal/idempotent"
	"crewsquare/internal/live"
	"crewsquare/internal/localdate"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/pagination"
)

var byEndDate = pagination.Order[model.TimeOff, localdate.Date]{
	Column: "end_date", IDColumn: "id",
	GetKey: func(row model.TimeOff) (localdate.Date, uuid.UUID) { return row.EndDate, row.ID },
}

// ListTimeOff returns a page of the company's time off.
func (s *Service) ListTimeOff(ctx context.Context, caller access.Caller, params openapi.ListTimeOffParams) (openapi.TimeOffList, error) {
	query := s.db.WithContext(ctx).Scopes(database.InCompany(caller.CompanyID))
	if params.From != nil {
		query = query.Where("end_date >= ?", *params.From)
	}
	if params.EmployeeID != nil {
		query = query.Where("employee_id = ?", *params.EmployeeID)
	}
	page, err := byEndDate.FindPage(query, params.Cursor, params.Limit)
	return openapi.TimeOffList{Items: pagination.MapRows(page.Rows, toTimeOffResponse), NextCursor: page.NextCursor}, err
}

// GetTimeOff returns one time off record.
func (s *Service) GetTimeOff(ctx context.Context, caller access.Caller, id uuid.UUID) (openapi.TimeOff, error) {
	return getTimeOff(s.db.WithContext(ctx), caller, id)
}

func getTimeOff(tx *gorm.DB, caller access.Caller, id uuid.UUID) (openapi.TimeOff, error) {
	timeOff, err := database.Find[model.TimeOff](tx, caller.CompanyID, id)
	return toTimeOffResponse(timeOff), err
}

// CreateTimeOff records an employee's days off.
func (s *Service) CreateTimeOff(ctx context.Context, caller access.Caller, body openapi.NewTimeOff) (openapi.TimeOff, error) {
	insert := func(tx *gorm.DB) error { return insertTimeOff(tx, caller, body) }
	return idempotent.Create[model.TimeOff](ctx, s.db, caller, body.ID, insert, getTimeOff)
}

func insertTimeOff(tx *gorm.DB, caller access.Caller, body openapi.NewTimeOff) error {
	timeOff := model.TimeOff{
		Record: model.NewRecord(body.ID, caller.CompanyID), EmployeeID: body.EmployeeID,
		StartDate: body.StartDate, EndDate: body.EndDate, Type: model.TimeOffType(body.Type), Note: body.Note.GetOrEmpty(),
	}
	if _, err := access.LockEmployees(tx, caller.CompanyID, body.EmployeeID); err != nil {
		return err
	}
	if err := validateTimeOff(tx, caller, timeOff); err != nil {
		return err
	}
	if err := tx.Create(&timeOff).Error; err != nil {
		return err
	}
	return live.PublishToOffice(tx, caller.CompanyID, live.TimeOff)
}

// UpdateTimeOff changes the dates, type or note of time off.
func (s *Service) UpdateTimeOff(ctx context.Context, caller access.Caller, id uuid.UUID, patch openapi.TimeOffPatch) (openapi.TimeOff, error) {
	update := func(tx *gorm.DB, timeOff model.TimeOff) error { return updateTimeOff(tx, caller, timeOff, patch) }
	return idempotent.Update(ctx, s.db, caller, id, lockTimeOff, update, getTimeOff)
}

func updateTimeOff(tx *gorm.DB, caller access.Caller, timeOff model.TimeOff, patch openapi.TimeOffPatch) error {
	changes := database.Changes{}
	database.SetChange(changes, "start_date", timeOff.StartDate, patch.StartDate)
	database.SetChange(changes, "end_date", timeOff.EndDate, patch.EndDate)
	database.SetChange(changes, "type", timeOff.Type, (*model.TimeOffType)(patch.Type))
	database.SetTextChange(changes, "note", timeOff.Note, patch.Note)
	if changes.IsStale(timeOff, patch.Version) {
		return idempotent.ErrStale
	}
	timeOff.StartDate, timeOff.EndDate = lo.FromPtrOr(patch.StartDate, timeOff.StartDate), lo.FromPtrOr(patch.EndDate, timeOff.EndDate)
	if err := validateTimeOff(tx, caller, timeOff); err != nil {
		return err
	}
	if err := changes.Save(tx, &timeOff); err != nil {
		return err
	}
	return live.PublishToOffice(tx, caller.CompanyID, live.TimeOff)
}

// DeleteTimeOff removes time off.
func (s *Service) DeleteTimeOff(ctx context.Context, caller access.Caller, id uuid.UUID) error {
	return idempotent.Delete(ctx, s.db, caller, id, lockTimeOff, func(tx *gorm.DB, timeOff model.TimeOff) error {
		if err := tx.Delete(&timeOff).Error; err != nil {
			return err
		}
		return live.PublishToOffice(tx, caller.CompanyID, live.TimeOff)
	})
}

// lockTimeOff locks the employee first, which orders the write against their assignment writes.
func lockTimeOff(tx *gorm.DB, companyID, id uuid.UUID) (model.TimeOff, error) {
	timeOff, err := database.Find[model.TimeOff](tx, companyID, id)
	if err != nil {
		return timeOff, err
	}
	if _, err := access.LockEmployees(tx, companyID, timeOff.EmployeeID); err != nil {
		return timeOff, err
	}
	return database.Lock[model.TimeOff](tx, companyID, id)
}

func validateTimeOff(tx *gorm.DB, caller access.Caller, timeOff model.TimeOff) error {
	dates := localdate.Range{From: timeOff.StartDate, To: timeOff.EndDate}
	if err := dates.Validate("startDate", "endDate"); err != nil {
		return err
	}
	if dates.CountDays() > localdate.MaxRangeDays {
		return apperror.OverLimit("endDate", "range_too_long", localdate.MaxRangeDays)
	}
	others, err := findTimeOff(tx.Where("employee_id = ? AND id <> ?", timeOff.EmployeeID, timeOff.ID), caller, dates)
	if err == nil && len(others) > 0 {
		return apperror.Conflict("time_off_overlap", "employee %s already has time off from %s to %s", timeOff.EmployeeID, others[0].StartDate, others[0].EndDate)
	}
	return err
}

// findTimeOff returns the time off that covers any of dates. Its limited length bounds the indexed end_date.
func findTimeOff(query *gorm.DB, caller access.Caller, dates localdate.Range) (timeOff []model.TimeOff, err error) {
	err = query.Scopes(database.InCompany(caller.CompanyID)).
		Where("end_date BETWEEN ? AND ? AND start_date <= ?", dates.From, dates.To.AddDays(localdate.MaxRangeDays), dates.To).
		Order("start_date, id").Find(&timeOff).Error
	return timeOff, err
}

func toTimeOffResponse(row model.TimeOff) openapi.TimeOff {
	return openapi.TimeOff{
		ID: row.ID, EmployeeID: row.EmployeeID, StartDate: row.StartDate, EndDate: row.EndDate,
		Type: openapi.TimeOffType(row.Type), Note: row.Note, Version: row.Version,
	}
}
