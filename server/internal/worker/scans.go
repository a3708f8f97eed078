package worker

import (
	"context"
	"time"

	"gorm.io/gorm"

	"crewsquare/internal/auth"
	"crewsquare/internal/config"
	"crewsquare/internal/mail"
	"crewsquare/internal/notification"
	"crewsquare/internal/storage"
	"crewsquare/internal/timesheet"
)

// Scan is a periodic task. It finds its own work in PostgreSQL and is idempotent,
// so a missed run is made up by the next and several instances can run it at once.
type Scan struct {
	Name     string
	Interval time.Duration
	Run      func(context.Context, *gorm.DB) error
}

// ListScans returns the scans that a server with config runs.
func ListScans(config config.Config) ([]Scan, error) {
	scans := []Scan{
		{"sessions:delete-expired", time.Hour, auth.DeleteExpired},
		{"timers:advance", 15 * time.Second, timesheet.AdvanceTimers},
		{"files:remove-unreferenced", time.Minute, func(ctx context.Context, db *gorm.DB) error {
			return storage.NewStore(db, config.StorageDirectory).RemoveUnreferenced(ctx)
		}},
	}
	if !config.IsEmailConfigured() {
		return scans, nil
	}
	sender, err := mail.NewSender(config.SMTPURL, config.MailFrom)
	if err != nil {
		return nil, err
	}
	return append(scans,
		Scan{"notifications:email-undelivered", 5 * time.Second, notification.EmailUndelivered},
		Scan{"mail:send", 2 * time.Second, sender.SendPending},
	), nil
}
