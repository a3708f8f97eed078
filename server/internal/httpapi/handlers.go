package httpapi

import (
	"context"

	"gorm.io/gorm"

	"crewsquare/internal/alert"
	"crewsquare/internal/auth"
	"crewsquare/internal/company"
	"crewsquare/internal/config"
	"crewsquare/internal/contact"
	"crewsquare/internal/employee"
	"crewsquare/internal/job"
	"crewsquare/internal/mail"
	"crewsquare/internal/notification"
	"crewsquare/internal/openapi"
	"crewsquare/internal/schedule"
)

// handlers implements openapi.StrictServerInterface, one file per resource.
type handlers struct {
	db            *gorm.DB
	alerts        *alert.Service
	auth          *auth.Service
	companies     *company.Service
	contacts      *contact.Service
	emails        *mail.Service
	employees     *employee.Service
	jobs          *job.Service
	notifications *notification.Service
	schedule      *schedule.Service
}

func newHandlers(db *gorm.DB, config config.Config) *handlers {
	return &handlers{
		db:            db,
		alerts:        alert.NewService(db),
		auth:          auth.NewService(db, config),
		companies:     company.NewService(db, config.IsEmailConfigured()),
		contacts:      contact.NewService(db),
		emails:        mail.NewService(db),
		employees:     employee.NewService(db, config.IsEmailConfigured()),
		jobs:          job.NewService(db),
		notifications: notification.NewService(db),
		schedule:      schedule.NewService(db),
	}
}

func (h *handlers) GetHealth(ctx context.Context, _ openapi.GetHealthRequestObject) (openapi.GetHealthResponseObject, error) {
	return openapi.GetHealth200JSONResponse{Status: "ok"}, h.db.WithContext(ctx).Exec("SELECT 1").Error
}
