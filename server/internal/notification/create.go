package notification

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"crewsquare/internal/database"
	"crewsquare/internal/live"
	"crewsquare/internal/model"
)

// Draft is a notice to create. Text is in the user's words and the company's time zone.
type Draft struct {
	EmployeeID uuid.UUID
	Type       string
	Text       string
	Link       string
}

// Create stores notices in the transaction of the change that caused them,
// and returns their ids in the order of drafts.
func Create(tx *gorm.DB, companyID uuid.UUID, drafts ...Draft) ([]uuid.UUID, error) {
	if len(drafts) == 0 {
		return nil, nil
	}
	event := live.Event{CompanyID: companyID, Topics: []live.Topic{live.Notifications}}
	var rows []model.Notification
	var ids []uuid.UUID
	for _, draft := range drafts {
		row := model.Notification{
			ID: uuid.New(), CompanyID: companyID, EmployeeID: draft.EmployeeID,
			Type: draft.Type, Text: draft.Text, Link: draft.Link,
		}
		rows = append(rows, row)
		ids = append(ids, row.ID)
		event.EmployeeIDs = append(event.EmployeeIDs, draft.EmployeeID)
	}
	if err := tx.Create(&rows).Error; err != nil {
		return nil, fmt.Errorf("create notifications: %w", err)
	}
	return ids, live.Publish(tx, event)
}

// CreateForOffice sends the notice to every active office user and admin; draft.EmployeeID is ignored.
func CreateForOffice(tx *gorm.DB, companyID uuid.UUID, draft Draft) error {
	var employeeIDs []uuid.UUID
	err := tx.Model(&model.Employee{}).Scopes(database.InCompany(companyID)).
		Where("active AND role <> ?", model.RoleField).Pluck("id", &employeeIDs).Error
	if err != nil {
		return err
	}
	_, err = Create(tx, companyID, lo.Map(employeeIDs, func(employeeID uuid.UUID, _ int) Draft {
		draft.EmployeeID = employeeID
		return draft
	})...)
	return err
}
