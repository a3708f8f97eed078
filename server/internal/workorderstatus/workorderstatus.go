// Package workorderstatus derives a work order's status from its assignments and time entries.
package workorderstatus

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// A derived status is not an edit, so it leaves version alone: a timer started
// on site must not make the office's open form stale.
const refreshStatuses = `
WITH derived AS (
	SELECT id, project_id, status AS stored_status, CASE
		WHEN EXISTS (SELECT 1 FROM time_entries WHERE work_order_id = work_orders.id AND deleted_at IS NULL) THEN 'in_progress'
		WHEN EXISTS (SELECT 1 FROM assignments WHERE work_order_id = work_orders.id AND status <> 'cancelled') THEN 'scheduled'
		ELSE 'open'
	END AS status
	FROM work_orders WHERE id IN ?
), changed AS (
	UPDATE work_orders SET status = derived.status FROM derived
	WHERE work_orders.id = derived.id AND work_orders.status NOT IN ('done', derived.status)
	RETURNING work_orders.id
), activated AS (
	UPDATE projects SET status = 'active'
	WHERE status = 'planned' AND id IN (SELECT project_id FROM derived WHERE status = 'in_progress' AND stored_status <> status)
	RETURNING id
)
SELECT EXISTS (SELECT 1 FROM changed) OR EXISTS (SELECT 1 FROM activated)`

// Refresh derives the status of each work order that is not done, and makes a planned project
// active when time is recorded on one of them. It reports whether any status changed.
func Refresh(tx *gorm.DB, workOrderIDs ...uuid.UUID) (hasChanged bool, err error) {
	if err := tx.Raw(refreshStatuses, workOrderIDs).Scan(&hasChanged).Error; err != nil {
		return false, fmt.Errorf("refresh the status of work orders %v: %w", workOrderIDs, err)
	}
	return hasChanged, nil
}
