package storage

import (
	"context"
	"errors"
	"io"
	"log/slog"
	"mime/multipart"
	"net"
	"net/http"
	"time"

	"github.com/google/uuid"

	"crewsquare/internal/apperror"
	"crewsquare/internal/database"
	"crewsquare/internal/model"
)

const (
	fileField = "file"
	// Fits a long text of 20,000 characters in UTF-8.
	maxFieldBytes = 80_000
	maxPartCount  = 50
	// Far longer than a request may last, so that the scan never takes an upload in progress.
	uploadRetention = 24 * time.Hour
)

// Form is a multipart form with the parts "id" and "file". The file is on disk.
type Form struct {
	ID      uuid.UUID
	Content model.Content
	Fields  map[string]string
}

// ReceiveForm streams a form's file to disk and passes the form to save.
// Content that save does not commit with CreateFile is removed again.
func (s *Store) ReceiveForm(ctx context.Context, reader *multipart.Reader, save func(Form) error) (err error) {
	form := Form{Fields: map[string]string{}}
	defer func() {
		if !form.hasFile() {
			return
		}
		if err := s.removeIfUnreferenced(context.WithoutCancel(ctx), form.Content.StorageKey); err != nil {
			slog.Warn("discard an upload", "error", err)
		}
	}()
	if err := s.readParts(ctx, reader, &form); err != nil {
		return err
	}
	if form.ID, err = form.GetID("id"); err != nil {
		return err
	}
	if !form.hasFile() {
		return apperror.Invalid(fileField, "required", "file is required")
	}
	return save(form)
}

func (f Form) hasFile() bool { return f.Content.StorageKey != uuid.Nil }

func (s *Store) readParts(ctx context.Context, reader *multipart.Reader, form *Form) error {
	for range maxPartCount + 1 {
		part, err := reader.NextPart()
		switch {
		// A truncated body gives a wrapped io.EOF; only the bare one is the end of the form.
		case err == io.EOF: //nolint:errorlint
			return nil
		case err != nil:
			err = ToFormError(err)
		case part.FormName() != fileField:
			err = form.readField(part)
		case form.hasFile():
			err = apperror.OverLimit(fileField, "too_many", 1)
		default:
			err = s.receiveFile(ctx, form, part)
		}
		if err != nil {
			return err
		}
	}
	return apperror.OverLimit("body", "too_many", maxPartCount)
}

func (s *Store) receiveFile(ctx context.Context, form *Form, part *multipart.Part) error {
	storageKey := uuid.New()
	unreferenced := model.UnreferencedContent{StorageKey: storageKey, RemoveAt: database.Now(s.db).Add(uploadRetention)}
	if err := s.db.WithContext(ctx).Create(&unreferenced).Error; err != nil {
		return err
	}
	form.Content = model.Content{Name: CleanFileName(part.FileName()), StorageKey: storageKey}
	return s.writeContent(&form.Content, part)
}

func (f *Form) readField(part *multipart.Part) error {
	value, err := io.ReadAll(io.LimitReader(part, maxFieldBytes+1))
	if err != nil {
		return ToFormError(err)
	}
	if len(value) > maxFieldBytes {
		return apperror.OverLimit(part.FormName(), "too_long", maxFieldBytes)
	}
	f.Fields[part.FormName()] = string(value)
	return nil
}

// GetID returns the required field name as an id.
func (f Form) GetID(name string) (uuid.UUID, error) {
	if f.Fields[name] == "" {
		return uuid.Nil, apperror.Invalid(name, "required", "%s is required", name)
	}
	id, err := uuid.Parse(f.Fields[name])
	if err != nil || id == uuid.Nil {
		return uuid.Nil, apperror.Invalid(name, "invalid", "%s is not a UUID", name)
	}
	return id, nil
}

// ToFormError keeps the errors of an oversized or interrupted body; any other is a malformed form.
func ToFormError(err error) error {
	_, isTooLarge := errors.AsType[*http.MaxBytesError](err)
	_, isNetworkError := errors.AsType[net.Error](err)
	if isTooLarge || isNetworkError {
		return err
	}
	return apperror.New(http.StatusBadRequest, "invalid_input", "read the multipart form: %s", err)
}
