package storage

import (
	"context"
	"errors"
	"io"
	"log/slog"
	"mime/multipart"
	"net"
	"net/http"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"crewsquare/internal/apperror"
	"crewsquare/internal/database"
	"crewsquare/internal/model"
)

const (
	fileField = "file"
	// Fits a long text of 20,000 characters in UTF-8.
	maxFieldBytes     = 80_000
	maxPartCount      = 50
	maxFileNameLength = 200
	// Far longer than a request may last, so that the scan never takes an upload in progress.
	uploadRetention = 24 * time.Hour
)

// Form is a multipart form whose "file" parts are on disk.
type Form struct {
	Fields   map[string]string
	Contents []model.Content
}

// ReceiveForm streams a form of up to maxFileCount files to disk and passes it to save.
// Content that save does not commit with CreateFile is removed again.
func (s *Store) ReceiveForm(ctx context.Context, reader *multipart.Reader, maxFileCount int, save func(Form) error) error {
	form := Form{Fields: map[string]string{}}
	defer func() {
		for _, content := range form.Contents {
			if err := s.removeIfUnreferenced(context.WithoutCancel(ctx), content.StorageKey); err != nil {
				slog.Warn("discard an upload", "error", err)
			}
		}
	}()
	for range maxPartCount + 1 {
		part, err := reader.NextPart()
		switch {
		// A truncated body gives a wrapped io.EOF; only the bare one is the end of the form.
		case err == io.EOF: //nolint:errorlint
			return save(form)
		case err != nil:
			err = ToFormError(err)
		case part.FormName() != fileField:
			err = form.readField(part)
		case len(form.Contents) == maxFileCount:
			err = apperror.OverLimit(fileField, "too_many", int64(maxFileCount))
		default:
			err = s.receiveFile(ctx, &form, part)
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
	content := model.Content{Name: CleanFileName(part.FileName()), StorageKey: storageKey}
	err := s.writeContent(&content, part)
	form.Contents = append(form.Contents, content)
	return err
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

// CleanFileName returns name without directories, control characters or the formatting
// characters that can disguise an extension. Of a long name it keeps the end, with the extension.
func CleanFileName(name string) string {
	baseName := name[strings.LastIndexAny(name, `/\`)+1:]
	characters := lo.Reject([]rune(baseName), func(character rune, _ int) bool {
		return unicode.IsControl(character) || unicode.Is(unicode.Bidi_Control, character)
	})
	characters = characters[max(0, len(characters)-maxFileNameLength):]
	return lo.CoalesceOrEmpty(strings.Trim(string(characters), ". "), "file")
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
