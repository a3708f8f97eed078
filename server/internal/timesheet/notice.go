package timesheet

import (
	"fmt"

	"github.com/samber/lo"

	"crewsquare/internal/access"
	"crewsquare/internal/model"
	"crewsquare/internal/notification"
)

// The entry's history has the whole reason.
const maxNoticeReasonLength = 200

var noticePhrases = map[model.ChangeType]string{
	model.ChangeCreated:       "added time for you",
	model.ChangeEdited:        "changed your time",
	model.ChangeDeleted:       "deleted your time",
	model.ChangeBreakInserted: "added an unpaid break to your time",
	model.ChangeStopped:       "stopped your timer",
}

// publishEdit publishes a person's change, and tells the employee if someone else made it.
func (w writer) publishEdit(editor access.Caller, entry model.TimeEntry, cause edit) error {
	if editor.EmployeeID != w.employee.ID {
		_, err := notification.Create(w.tx, editor.CompanyID, notification.Draft{
			EmployeeID: w.employee.ID,
			Type:       "time_entry_changed",
			Text:       fmt.Sprintf("%s %s on %s: %s", editor.Name, noticePhrases[cause.changeType], formatDay(editor, entry), cause.shortenReason()),
			Link:       "time/entries/" + entry.ID.String(),
		})
		if err != nil {
			return err
		}
	}
	return publishEntries(w.tx, editor.CompanyID, w.employee.ID)
}

// reportReviewedDeletion tells the office, because a deleted entry is on no review list and may have been paid.
func (w writer) reportReviewedDeletion(editor access.Caller, entry model.TimeEntry, cause edit) error {
	return notification.CreateForOffice(w.tx, editor.CompanyID, notification.Draft{
		Type: "reviewed_time_deleted",
		Text: fmt.Sprintf("%s deleted their time on %s after it was reviewed: %s", editor.Name, formatDay(editor, entry), cause.shortenReason()),
		Link: "reports",
	})
}

func formatDay(editor access.Caller, entry model.TimeEntry) string {
	return editor.GetDate(entry.StartAt).Format("Mon Jan 2")
}

func (e edit) shortenReason() string { return lo.Ellipsis(e.reason, maxNoticeReasonLength) }
