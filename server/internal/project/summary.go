package project

import (
	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/database"
	"crewsquare/internal/employee"
	"crewsquare/internal/labour"
	"crewsquare/internal/model"
	"crewsquare/internal/money"
	"crewsquare/internal/openapi"
	"crewsquare/internal/schedule"
	"crewsquare/internal/workorder"
)

const selectEstimate = `
SELECT coalesce(sum(estimated_hours * 3600) FILTER (WHERE archived_at IS NULL), 0)::bigint AS estimated_seconds,
	count(archived_at) AS archived_work_order_count
FROM work_orders WHERE project_id = ?`

// addOfficeDetails adds the members of a detail response that field users do not get.
func addOfficeDetails(tx *gorm.DB, caller access.Caller, project model.Project, response *openapi.Project) error {
	summary, err := buildSummary(tx, caller, project)
	if err != nil {
		return err
	}
	site, err := workorder.FindDefaultSite(tx, project)
	if err != nil {
		return err
	}
	assignmentCount, err := schedule.CountFutureForWorkOrders(tx, selectWorkOrderIDs(tx, []uuid.UUID{project.ID}))
	response.Summary, response.DefaultSite, response.FutureAssignmentCount = &summary, &site, &assignmentCount
	return err
}

func buildSummary(tx *gorm.DB, caller access.Caller, project model.Project) (summary openapi.ProjectSummary, err error) {
	if err := tx.Raw(selectEstimate, project.ID).Scan(&summary).Error; err != nil {
		return summary, err
	}
	shares, err := labour.LoadShares(tx, selectWorkOrderIDs(tx, []uuid.UUID{project.ID}))
	if err != nil {
		return summary, err
	}
	summary.AssignedSeconds, summary.WorkedSeconds = labour.SumShares(shares)

	if project.QuoteID != nil {
		quote, err := database.Find[model.Quote](tx, caller.CompanyID, *project.QuoteID)
		if err != nil {
			return summary, err
		}
		summary.QuoteNumber, summary.QuoteSubtotal = &quote.Number, new(money.Format(quote.Subtotal))
	}
	if caller.IsAdmin() {
		summary.LabourCost, err = findLabourCost(tx, caller, project.ID)
	}
	return summary, err
}

func findLabourCost(tx *gorm.DB, caller access.Caller, projectID uuid.UUID) (*string, error) {
	intervals, err := labour.LoadWorkedIntervals(tx, selectWorkOrderIDs(tx, []uuid.UUID{projectID}))
	if err != nil {
		return nil, err
	}
	employeeIDs := lo.UniqMap(intervals, func(interval labour.Interval, _ int) uuid.UUID { return interval.EmployeeID })
	ratesByEmployee, err := employee.LoadRates(tx, employeeIDs)
	if err != nil {
		return nil, err
	}
	return new(money.Format(labour.ComputeCost(intervals, ratesByEmployee, caller.Location))), nil
}
