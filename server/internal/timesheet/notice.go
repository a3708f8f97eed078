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

// announceEdit publishes a person's change, and tells the employee if someone else made it.
func (w writer) announceEdit(editor access.Caller, entry model.TimeEntry, cause edit) error {
	if editor.EmployeeID != w.employee.ID {
		day := editor.GetDate(entry.StartAt).Format("Mon Jan 2")
		_, err := notification.Create(w.tx, editor.CompanyID, notification.Draft{
			EmployeeID: w.employee.ID,
			Type:       "time_entry_changed",
			Text:       fmt.Sprintf("%s %s on %s: %s", editor.Name, noticePhrases[cause.changeType], day, lo.Ellipsis(cause.reason, maxNoticeReasonLength)),
			Link:       "time/entries/" + entry.ID.String(),
		})
		if err != nil {
			return err
		}
	}
	return publishEntries(w.tx, editor.CompanyID, w.employee.ID)
}
