package httpapi

import (
	"gorm.io/gorm"

	"crewsquare/internal/alert"
	"crewsquare/internal/attachment"
	"crewsquare/internal/auth"
	"crewsquare/internal/checklist"
	"crewsquare/internal/company"
	"crewsquare/internal/config"
	"crewsquare/internal/contact"
	"crewsquare/internal/document"
	"crewsquare/internal/employee"
	"crewsquare/internal/job"
	"crewsquare/internal/mail"
	"crewsquare/internal/notification"
	"crewsquare/internal/payroll"
	"crewsquare/internal/project"
	"crewsquare/internal/projectupdate"
	"crewsquare/internal/quote"
	"crewsquare/internal/schedule"
	"crewsquare/internal/storage"
	"crewsquare/internal/timesheet"
	"crewsquare/internal/workorder"
)

// handlers implements openapi.StrictServerInterface, one file per resource.
type handlers struct {
	db            *gorm.DB
	alerts        *alert.Service
	attachments   *attachment.Service
	auth          *auth.Service
	checklists    *checklist.Service
	companies     *company.Service
	contacts      *contact.Service
	documents     *document.Service
	emails        *mail.Service
	employees     *employee.Service
	files         *storage.Store
	jobs          *job.Service
	notifications *notification.Service
	payroll       *payroll.Service
	quotes        *quote.Service
	projects      *project.Service
	schedule      *schedule.Service
	updates       *projectupdate.Service
	workOrders    *workorder.Service
	timesheets    *timesheet.Service
}

func newHandlers(db *gorm.DB, config config.Config) *handlers {
	files := storage.NewStore(db, config.StorageDirectory)
	return &handlers{
		db:            db,
		alerts:        alert.NewService(db),
		attachments:   attachment.NewService(db, files),
		auth:          auth.NewService(db, config),
		checklists:    checklist.NewService(db),
		companies:     company.NewService(db, config.IsEmailConfigured()),
		contacts:      contact.NewService(db),
		documents:     document.NewService(db, config.IsEmailConfigured()),
		emails:        mail.NewService(db),
		employees:     employee.NewService(db, config.IsEmailConfigured()),
		files:         files,
		jobs:          job.NewService(db),
		notifications: notification.NewService(db),
		payroll:       payroll.NewService(db),
		quotes:        quote.NewService(db, config.IsEmailConfigured()),
		projects:      project.NewService(db),
		schedule:      schedule.NewService(db),
		updates:       projectupdate.NewService(db, files),
		workOrders:    workorder.NewService(db),
		timesheets:    timesheet.NewService(db),
	}
}
