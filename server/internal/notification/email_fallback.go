package notification

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"crewsquare/internal/database"
	"crewsquare/internal/mail"
	"crewsquare/internal/model"
)

// ConfirmationTimeout is how long a device has to confirm a notice before it counts as not delivered.
const ConfirmationTimeout = 45 * time.Second

// EmailUndelivered queues one email for each employee with a notice that no device has confirmed in time.
func EmailUndelivered(ctx context.Context, db *gorm.DB) error {
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		now := database.Now(tx)
		var rows []model.Notification
		// The update claims the rows, so that two instances never email the same notice.
		err := tx.Model(&rows).Clauses(clause.Returning{}).
			Where("delivered_at IS NULL AND emailed_at IS NULL").
			Where("created_at BETWEEN ? AND ?", now.Add(-catchUpWindow), now.Add(-ConfirmationTimeout)).
			Update("emailed_at", now).Error
		if err != nil {
			return fmt.Errorf("claim undelivered notifications: %w", err)
		}
		slices.SortFunc(rows, func(left, right model.Notification) int { return cmp.Compare(left.Sequence, right.Sequence) })
		for _, batch := range lo.GroupBy(rows, func(row model.Notification) uuid.UUID { return row.EmployeeID }) {
			if err := enqueueBatch(tx, batch); err != nil {
				return err
			}
		}
		return nil
	})
}

func enqueueBatch(tx *gorm.DB, batch []model.Notification) error {
	employee, err := database.Find[model.Employee](tx, batch[0].CompanyID, batch[0].EmployeeID)
	if err != nil || !employee.Active {
		return err
	}
	company := model.Company{ID: employee.CompanyID}
	if err := tx.Take(&company).Error; err != nil {
		return err
	}

	subject := batch[0].Text
	if len(batch) > 1 {
		subject = fmt.Sprintf("%d notices from %s", len(batch), company.Name)
	}
	texts := lo.Map(batch, func(row model.Notification, _ int) string { return row.Text })
	return mail.Enqueue(tx, company, model.Email{
		Recipient: employee.Email,
		Subject:   subject,
		Body:      fmt.Sprintf("Hi %s,\n\n%s\n\nOpen Crewsquare for the details.\n", employee.Name, strings.Join(texts, "\n")),
	})
}
