// Package project manages projects and their plans.
package project

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/database"
	"crewsquare/internal/live"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/pagination"
)

// Service serves projects and their phases.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service.
func NewService(db *gorm.DB) *Service { return &Service{db: db} }

var newestFirst = pagination.Order[model.Project, time.Time]{
	Column: "projects.created_at", IDColumn: "projects.id", IsDescending: true,
	GetKey: func(row model.Project) (time.Time, uuid.UUID) { return row.CreatedAt, row.ID },
}

// List returns a page of the projects that the caller may read.
func (s *Service) List(ctx context.Context, caller access.Caller, params openapi.ListProjectsParams) (openapi.ProjectList, error) {
	db := s.db.WithContext(ctx)
	query := filterProjects(db, caller, params)
	if params.Status != nil {
		query = query.Where("projects.status = ?", *params.Status)
	}
	page, err := newestFirst.FindPage(query, params.Cursor, params.Limit)
	if err != nil {
		return openapi.ProjectList{}, err
	}
	list := openapi.ProjectList{NextCursor: page.NextCursor}
	list.Items, err = buildResponses(db, caller, page.Rows)
	if err != nil || lo.FromPtr(params.Cursor) != "" {
		return list, err
	}
	countsByStatus, err := countByStatus(filterProjects(db, caller, params))
	list.CountsByStatus = &countsByStatus
	return list, err
}

// Get returns one project with its plan and summary.
func (s *Service) Get(ctx context.Context, caller access.Caller, id uuid.UUID) (openapi.Project, error) {
	return getProject(s.db.WithContext(ctx), caller, id)
}

// filterProjects applies every parameter but status.
func filterProjects(tx *gorm.DB, caller access.Caller, params openapi.ListProjectsParams) *gorm.DB {
	query := tx.Model(&model.Project{}).Scopes(
		access.Projects.Readable(caller, "projects.id"),
		database.MatchWords("search_text", lo.FromPtr(params.Search)),
		database.MatchArchived(params.Archived),
	)
	if params.ContactID != nil {
		query = query.Where("contact_id = ?", *params.ContactID)
	}
	return query
}

func countByStatus(query *gorm.DB) (map[string]int, error) {
	var rows []lo.Entry[string, int]
	err := query.Select("projects.status AS key, count(*) AS value").Group("projects.status").Scan(&rows).Error
	return lo.FromEntries(rows), err
}

func getProject(tx *gorm.DB, caller access.Caller, id uuid.UUID) (openapi.Project, error) {
	project, err := database.Find[model.Project](tx, caller.CompanyID, id)
	if err == nil {
		err = access.Projects.RequireRead(tx, caller, id)
	}
	if err != nil {
		return openapi.Project{}, err
	}
	responses, err := buildResponses(tx, caller, []model.Project{project})
	if err != nil {
		return openapi.Project{}, err
	}
	phases, err := loadPhases(tx, id)
	if err != nil {
		return openapi.Project{}, err
	}
	response := responses[0]
	response.Phases = new(pagination.MapRows(phases, toPhaseResponse))
	if !caller.IsField() {
		err = addOfficeDetails(tx, caller, project, &response)
	}
	return response, err
}

type listDetails struct {
	ID                                 uuid.UUID
	ContactName                        string
	WorkOrderCount, DoneWorkOrderCount int
}

const selectListDetails = `
SELECT projects.id, contacts.name AS contact_name, count(work_orders.id) AS work_order_count,
	count(*) FILTER (WHERE work_orders.status = 'done') AS done_work_order_count
FROM projects
JOIN contacts ON contacts.id = projects.contact_id
LEFT JOIN work_orders ON work_orders.project_id = projects.id AND work_orders.archived_at IS NULL
WHERE projects.id IN ?
GROUP BY projects.id, contacts.name`

func buildResponses(tx *gorm.DB, caller access.Caller, projects []model.Project) ([]openapi.Project, error) {
	var rows []listDetails
	ids := lo.Map(projects, func(project model.Project, _ int) uuid.UUID { return project.ID })
	if err := tx.Raw(selectListDetails, ids).Scan(&rows).Error; err != nil {
		return nil, err
	}
	detailsByID := lo.KeyBy(rows, func(row listDetails) uuid.UUID { return row.ID })
	return pagination.MapRows(projects, func(project model.Project) openapi.Project {
		details := detailsByID[project.ID]
		return openapi.Project{
			ID:                 project.ID,
			ContactID:          project.ContactID,
			ContactName:        details.ContactName,
			QuoteID:            lo.Ternary(caller.IsField(), nil, project.QuoteID),
			Name:               project.Name,
			Status:             openapi.ProjectStatus(project.Status),
			WorkOrderCount:     details.WorkOrderCount,
			DoneWorkOrderCount: details.DoneWorkOrderCount,
			ArchivedAt:         project.ArchivedAt,
			CreatedAt:          database.TruncateInstant(project.CreatedAt),
			Version:            project.Version,
		}
	}), nil
}

// selectWorkOrderIDs is the subquery of the work orders of projectIDs, a slice of ids or a subquery.
func selectWorkOrderIDs(tx *gorm.DB, projectIDs any) *gorm.DB {
	return tx.Model(&model.WorkOrder{}).Select("id").Where("project_id IN (?)", projectIDs)
}

// publishChange also announces work orders and quotes, whose responses name their project.
func publishChange(tx *gorm.DB, caller access.Caller, projectIDs any) error {
	if err := live.PublishToOffice(tx, caller.CompanyID, live.Quotes); err != nil {
		return err
	}
	return live.PublishToCrew(tx, caller.CompanyID, selectWorkOrderIDs(tx, projectIDs), live.Projects, live.WorkOrders)
}
