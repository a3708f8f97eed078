package schedule

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/database"
	"crewsquare/internal/model"
	"crewsquare/internal/notification"
)

// The values of a notification's type.
const (
	noticeCreated          = "assignment_created"
	noticeMoved            = "assignment_moved"
	noticeCancelled        = "assignment_cancelled"
	noticeWorkOrderChanged = "work_order_changed"
)

var noticeHeadings = map[string]string{
	noticeCreated:          "New job",
	noticeMoved:            "Job moved",
	noticeCancelled:        "Job cancelled",
	noticeWorkOrderChanged: "Job details changed",
}

// NotifyUpcomingCrew tells each employee with an unfinished assignment that
// the work order's details changed. Save the work order first.
func NotifyUpcomingCrew(tx *gorm.DB, caller access.Caller, workOrder model.WorkOrder) error {
	var assignments []model.Assignment
	err := database.ForUpdate(tx).Scopes(database.InCompany(caller.CompanyID), keepActive).
		Where("work_order_id = ? AND end_at > ?", workOrder.ID, database.Now(tx)).Order("id").Find(&assignments).Error
	if err != nil {
		return err
	}
	return notifyEmployees(tx, caller, noticeWorkOrderChanged, assignments)
}

// notifyEmployees sends one notice for each employee and work order among the locked
// assignments, and stores it as the latest notice of those that it covers.
func notifyEmployees(tx *gorm.DB, caller access.Caller, noticeType string, assignments []model.Assignment) error {
	if len(assignments) == 0 {
		return nil
	}
	var workOrders []model.WorkOrder
	if err := tx.Select("id", "title").Where("id IN ?", listWorkOrderIDs(assignments)).Find(&workOrders).Error; err != nil {
		return err
	}
	titles := lo.SliceToMap(workOrders, func(row model.WorkOrder) (uuid.UUID, string) { return row.ID, row.Title })

	sorted := slices.SortedStableFunc(slices.Values(assignments), func(left, right model.Assignment) int { return left.StartAt.Compare(right.StartAt) })
	groups := lo.PartitionBy(sorted, func(row model.Assignment) [2]uuid.UUID { return [2]uuid.UUID{row.EmployeeID, row.WorkOrderID} })
	drafts := lo.Map(groups, func(group []model.Assignment, _ int) notification.Draft {
		return notification.Draft{
			EmployeeID: group[0].EmployeeID, Type: noticeType, Link: "jobs/" + group[0].ID.String(),
			Text: formatNotice(caller, noticeType, titles[group[0].WorkOrderID], group),
		}
	})
	notificationIDs, err := notification.Create(tx, caller.CompanyID, drafts...)
	if err != nil {
		return err
	}
	for groupIndex, group := range groups {
		for index := range group {
			group[index].NotificationID = &notificationIDs[groupIndex]
		}
	}
	return updateAssignments(tx, lo.Flatten(groups), "notification_id")
}

// formatNotice names the first of the assignments, which are in order of start, and counts the others.
func formatNotice(caller access.Caller, noticeType, title string, assignments []model.Assignment) string {
	first := assignments[0]
	text := fmt.Sprintf("%s: %s, %s", noticeHeadings[noticeType], title, first.StartAt.In(caller.Location).Format("Mon Jan 2, 3:04 PM"))
	if noticeType == noticeMoved {
		// A move may change only the end.
		text += first.EndAt.In(caller.Location).Format(" – 3:04 PM")
	}
	if len(assignments) > 1 {
		text += fmt.Sprintf(" (and %d more)", len(assignments)-1)
	}
	return text
}
