package mail

import (
	"context"
	"errors"
	"log/slog"
	"time"

	gomail "github.com/wneessen/go-mail"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"crewsquare/internal/database"
	"crewsquare/internal/model"
)

const (
	retryDelayStep = 15 * time.Second
	maxRetryDelay  = 10 * time.Minute
	retryWindow    = 24 * time.Hour

	minPermanentReplyCode = 500
)

// SendPending sends every email that is due.
func (s *Sender) SendPending(ctx context.Context, db *gorm.DB) error {
	// Fixed for the scan, so that it ends even when attempts outlast the retry delay.
	dueAt := database.Now(db)
	for {
		wasFound, err := database.Transact(ctx, db, func(tx *gorm.DB) (bool, error) {
			var email model.Email
			// The row stays locked while it is sent; other instances skip it.
			query := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate, Options: clause.LockingOptionsSkipLocked}).
				Where("status = 'pending' AND next_attempt_at <= ?", dueAt).Order("next_attempt_at").Limit(1).Find(&email)
			if query.Error != nil || query.RowsAffected == 0 {
				return false, query.Error
			}
			isPermanent, sendError := s.sendEmail(ctx, email)
			return true, recordAttempt(tx, email, sendError, isPermanent)
		})
		if err != nil || !wasFound {
			return err
		}
	}
}

func (s *Sender) sendEmail(ctx context.Context, email model.Email) (isPermanent bool, err error) {
	message, err := s.buildMessage(email)
	if err != nil {
		return true, err
	}
	client, err := gomail.NewClient(s.host, s.options...)
	if err != nil {
		return false, err
	}
	err = client.DialAndSendWithContext(ctx, message)
	if message.IsDelivered() {
		return false, nil
	}
	sendError, ok := errors.AsType[*gomail.SendError](err)
	return ok && sendError.ErrorCode() >= minPermanentReplyCode, err
}

func recordAttempt(tx *gorm.DB, email model.Email, sendError error, isPermanent bool) error {
	now := database.Now(tx)
	attemptCount := email.AttemptCount + 1
	columns := map[string]any{"attempt_count": attemptCount}
	switch {
	case sendError == nil:
		columns["status"], columns["sent_at"], columns["attachment"] = model.EmailSent, now, nil
	case isPermanent || now.Sub(email.CreatedAt) > retryWindow:
		columns["status"], columns["attachment"] = model.EmailFailed, nil
	default:
		columns["next_attempt_at"] = now.Add(min(time.Duration(attemptCount)*retryDelayStep, maxRetryDelay))
	}
	if sendError != nil {
		slog.Warn("send email", "emailId", email.ID, "attemptCount", attemptCount, "error", sendError)
	}
	if err := tx.Model(&email).Updates(columns).Error; err != nil {
		return err
	}
	return publishChange(tx, email)
}
