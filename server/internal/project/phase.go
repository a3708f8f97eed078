package project

import (
	"context"

	"github.com/google/uuid"
	"github.com/lib/pq"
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
)

const maxPhaseCount = 200

// A phase that the request leaves out has a null position, which sorts last. The order is
// not an edit of a phase, so version stays and someone's open form does not become stale.
const reorderPhases = `
UPDATE plan_phases SET sort_order = ordered.sort_order FROM (
	SELECT id, row_number() OVER (ORDER BY array_position(?::uuid[], id), sort_order) - 1 AS sort_order
	FROM plan_phases WHERE project_id = ?
) ordered WHERE plan_phases.id = ordered.id`

// CreatePhase adds a phase at the end of a project's plan.
func (s *Service) CreatePhase(ctx context.Context, caller access.Caller, body openapi.NewPlanPhase) (openapi.PlanPhase, error) {
	insert := func(tx *gorm.DB) error { return insertPhase(tx, caller, body) }
	return idempotent.Create[model.PlanPhase](ctx, s.db, caller, body.ID, insert, getPhase)
}

// UpdatePhase changes a phase.
func (s *Service) UpdatePhase(ctx context.Context, caller access.Caller, id uuid.UUID, patch openapi.PlanPhasePatch) (openapi.PlanPhase, error) {
	update := func(tx *gorm.DB, phase model.PlanPhase) error { return updatePhase(tx, caller, phase, patch) }
	return idempotent.Update(ctx, s.db, caller, id, database.Lock[model.PlanPhase], update, getPhase)
}

func updatePhase(tx *gorm.DB, caller access.Caller, phase model.PlanPhase, patch openapi.PlanPhasePatch) error {
	changes := database.Changes{}
	database.SetChange(changes, "name", phase.Name, patch.Name)
	database.SetChange(changes, "start_date", phase.StartDate, patch.Start)
	database.SetChange(changes, "end_date", phase.EndDate, patch.End)
	database.SetChange(changes, "done", phase.Done, patch.Done)
	if changes.IsStale(phase, patch.Version) {
		return idempotent.ErrStale
	}
	if err := validateDates(lo.FromPtrOr(patch.Start, phase.StartDate), lo.FromPtrOr(patch.End, phase.EndDate)); err != nil {
		return err
	}
	if err := changes.Save(tx, &phase); err != nil {
		return err
	}
	return publishPlanChange(tx, caller)
}

// DeletePhase removes a phase.
func (s *Service) DeletePhase(ctx context.Context, caller access.Caller, id uuid.UUID) error {
	return idempotent.Delete(ctx, s.db, caller, id, database.Lock[model.PlanPhase], func(tx *gorm.DB, phase model.PlanPhase) error {
		if err := tx.Delete(&phase).Error; err != nil {
			return err
		}
		return publishPlanChange(tx, caller)
	})
}

// SetPhaseOrder puts the listed phases first, in that order.
func (s *Service) SetPhaseOrder(ctx context.Context, caller access.Caller, projectID uuid.UUID, phaseIDs []uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := database.Lock[model.Project](tx, caller.CompanyID, projectID); err != nil {
			return err
		}
		if err := tx.Exec(reorderPhases, pq.Array(phaseIDs), projectID).Error; err != nil {
			return err
		}
		return publishPlanChange(tx, caller)
	})
}

func insertPhase(tx *gorm.DB, caller access.Caller, body openapi.NewPlanPhase) error {
	if err := validateDates(body.Start, body.End); err != nil {
		return err
	}
	if _, err := database.Lock[model.Project](tx, caller.CompanyID, body.ProjectID); err != nil {
		return err
	}
	phases, err := loadPhases(tx, body.ProjectID)
	if err != nil {
		return err
	}
	if len(phases) >= maxPhaseCount {
		return apperror.OverLimit("phases", "too_many", maxPhaseCount)
	}
	phase := model.PlanPhase{
		Record:    model.NewRecord(body.ID, caller.CompanyID),
		ProjectID: body.ProjectID,
		Name:      body.Name,
		StartDate: body.Start,
		EndDate:   body.End,
		Done:      lo.FromPtr(body.Done),
	}
	if lastPhase, ok := lo.Last(phases); ok {
		phase.SortOrder = lastPhase.SortOrder + 1
	}
	if err := tx.Create(&phase).Error; err != nil {
		return err
	}
	return publishPlanChange(tx, caller)
}

func validateDates(start, end localdate.Date) error {
	return localdate.Range{From: start, To: end}.Validate("start", "end")
}

func getPhase(tx *gorm.DB, caller access.Caller, id uuid.UUID) (openapi.PlanPhase, error) {
	phase, err := database.Find[model.PlanPhase](tx, caller.CompanyID, id)
	return toPhaseResponse(phase), err
}

func loadPhases(tx *gorm.DB, projectID uuid.UUID) (phases []model.PlanPhase, err error) {
	err = tx.Where("project_id = ?", projectID).Order("sort_order").Find(&phases).Error
	return phases, err
}

func publishPlanChange(tx *gorm.DB, caller access.Caller) error {
	return live.PublishToOffice(tx, caller.CompanyID, live.Projects)
}

func toPhaseResponse(phase model.PlanPhase) openapi.PlanPhase {
	return openapi.PlanPhase{
		ID:        phase.ID,
		ProjectID: phase.ProjectID,
		Name:      phase.Name,
		Start:     phase.StartDate,
		End:       phase.EndDate,
		SortOrder: phase.SortOrder,
		Done:      phase.Done,
		Version:   phase.Version,
	}
}
