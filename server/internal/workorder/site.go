package workorder

import (
	"context"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"crewsquare/internal/access"
	"crewsquare/internal/apperror"
	"crewsquare/internal/database"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
)

// The address of the latest work order or of the contact, with the latest coordinates at that address.
const selectDefaultSite = `
WITH own AS (SELECT * FROM work_orders WHERE project_id = @projectID AND archived_at IS NULL)
SELECT site.address, located.lat, located.lng
FROM coalesce(
	(SELECT address FROM own WHERE address <> '' ORDER BY created_at DESC, planned_start DESC LIMIT 1),
	(SELECT address FROM contacts WHERE id = @contactID)
) site (address)
LEFT JOIN LATERAL (
	SELECT lat, lng FROM own WHERE own.address = site.address AND lat IS NOT NULL
	ORDER BY coalesce(location_changed_at, created_at) DESC LIMIT 1
) located ON true`

// FindDefaultSite returns where the project's next work order is, unless it says otherwise.
func FindDefaultSite(tx *gorm.DB, project model.Project) (site openapi.Site, err error) {
	err = tx.Raw(selectDefaultSite, map[string]any{"projectID": project.ID, "contactID": project.ContactID}).Scan(&site).Error
	return site, err
}

// SaveSiteLocation gives coordinates taken on site to the project's work orders at that address that have none.
func (s *Service) SaveSiteLocation(ctx context.Context, caller access.Caller, id uuid.UUID, body openapi.SiteLocation) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := access.LockCompanyAndEmployees(tx, caller.CompanyID); err != nil {
			return err
		}
		workOrder, err := database.Find[model.WorkOrder](tx, caller.CompanyID, id)
		if err == nil {
			err = access.WorkOrders.RequireEverAssigned(tx, caller, id)
		}
		if err != nil {
			return err
		}
		var located []model.WorkOrder
		err = tx.Model(&located).Clauses(clause.Returning{}).
			Where("id = ? OR (project_id = ? AND address = ? AND address <> '')", id, workOrder.ProjectID, workOrder.Address).
			Where("lat IS NULL AND coalesce(location_changed_at < ?, true)", database.TruncateInstant(body.OccurredAt)).
			Updates(map[string]any{
				"lat": body.Lat, "lng": body.Lng, "location_changed_at": database.Now(tx), "version": gorm.Expr("version + 1"),
			}).Error
		if err != nil || len(located) == 0 {
			return err
		}
		return publishChange(tx, caller, lo.Map(located, func(row model.WorkOrder, _ int) uuid.UUID { return row.ID })...)
	})
}

// mergeCoordinates returns the request's coordinates, or the current ones if it has neither member.
func mergeCoordinates(currentLat, currentLng *float64, requestLat, requestLng nullable.Nullable[float64]) (lat, lng *float64, err error) {
	switch {
	case requestLat.IsSpecified() != requestLng.IsSpecified() || requestLat.IsNull() != requestLng.IsNull():
		return nil, nil, apperror.Invalid("lat", "invalid", "lat and lng must be both numbers, both null or both absent")
	case !requestLat.IsSpecified():
		return currentLat, currentLng, nil
	case requestLat.IsNull():
		return nil, nil, nil
	}
	return new(requestLat.MustGet()), new(requestLng.MustGet()), nil
}
