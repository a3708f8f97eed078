package storage

import (
	"errors"
	"io"
	"io/fs"
	"os"
	"path/filepath"

	"github.com/gabriel-vasile/mimetype"

	"crewsquare/internal/apperror"
	"crewsquare/internal/model"
)

// MaxFileBytes is the size limit of one uploaded file.
const MaxFileBytes = 25 << 20

// writeContent copies source to content.StorageKey's path and sets the content's size and type.
// No row names that path until the copy is complete and durable, so a partial file is never served.
func (s *Store) writeContent(content *model.Content, source io.Reader) error {
	path := s.getPath(content.StorageKey)
	if err := os.MkdirAll(filepath.Dir(path), 0o750); err != nil {
		return reportUnavailable(err)
	}
	file, err := os.OpenFile(path, os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o640)
	if err != nil {
		return reportUnavailable(err)
	}
	defer file.Close()

	content.SizeBytes, err = io.Copy(file, io.LimitReader(source, MaxFileBytes+1))
	_, isWriteError := errors.AsType[*fs.PathError](err)
	switch {
	case isWriteError:
		return reportUnavailable(err)
	case err != nil:
		return ToFormError(err)
	case content.SizeBytes > MaxFileBytes:
		return apperror.OverLimit(fileField, "file_too_large", MaxFileBytes)
	case content.SizeBytes == 0:
		return apperror.Invalid(fileField, "file_empty", "file has no content")
	}

	// A new name is durable only once its directory is, and the subdirectory may be new too.
	if err := errors.Join(file.Sync(), syncDirectory(filepath.Dir(path)), syncDirectory(s.directory)); err != nil {
		return reportUnavailable(err)
	}
	mimeType, err := mimetype.DetectFile(path)
	if err != nil {
		return reportUnavailable(err)
	}
	content.MimeType = mimeType.String()
	return nil
}

func syncDirectory(path string) error {
	directory, err := os.Open(path)
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}
