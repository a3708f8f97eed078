// Package storage keeps uploaded files in STORAGE_DIRECTORY and serves them to those allowed.
//
// Content is on disk before its row is committed, and leaves the disk after its row is
// deleted. In between, unreferenced_contents lists it, so that a crash leaves nothing behind.
package storage

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"log/slog"
	"mime"
	"net/http"
	"os"
	"path/filepath"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/apperror"
	"crewsquare/internal/database"
	"crewsquare/internal/model"
)

// Store is the storage directory.
type Store struct {
	db        *gorm.DB
	directory string
}

// NewStore returns a Store.
func NewStore(db *gorm.DB, directory string) *Store { return &Store{db: db, directory: directory} }

// Download is a file's open content and its response headers. The receiver closes Body.
type Download struct {
	model.Content
	Body               *os.File
	ContentDisposition string
}

// GetURL returns the API path that serves a file.
func GetURL(fileID uuid.UUID) string { return "/files/" + fileID.String() }

// FindReadable returns a file, unless the caller may not read its work order or project.
func FindReadable(tx *gorm.DB, caller access.Caller, id uuid.UUID) (model.File, error) {
	file, err := database.Find[model.File](tx, caller.CompanyID, id)
	if err != nil {
		return file, err
	}
	return file, access.RequireReadInProject(tx, caller, file.ProjectID, file.WorkOrderID)
}

// Open returns a file for download. Browsers save it instead of rendering it, as it may be HTML or SVG.
func (s *Store) Open(ctx context.Context, caller access.Caller, id uuid.UUID) (Download, error) {
	file, err := FindReadable(s.db.WithContext(ctx), caller, id)
	if err != nil {
		return Download{}, err
	}
	body, err := os.Open(s.getPath(file.StorageKey))
	if err != nil {
		return Download{}, reportUnavailable(err)
	}
	disposition := mime.FormatMediaType("attachment", map[string]string{"filename": file.Name})
	return Download{Content: file.Content, Body: body, ContentDisposition: disposition}, nil
}

// CreateFile stores the row of content that ReceiveForm wrote, which keeps that content.
func CreateFile(tx *gorm.DB, file *model.File) error {
	if err := tx.Delete(&model.UnreferencedContent{StorageKey: file.StorageKey}).Error; err != nil {
		return err
	}
	return tx.Create(file).Error
}

// RemoveUnreferenced removes the content of deleted files and of interrupted uploads.
func (s *Store) RemoveUnreferenced(ctx context.Context) error {
	db := s.db.WithContext(ctx)
	var storageKeys []uuid.UUID
	err := db.Model(&model.UnreferencedContent{}).Where("remove_at <= ?", database.Now(db)).Pluck("storage_key", &storageKeys).Error
	for _, storageKey := range storageKeys {
		err = errors.Join(err, s.removeIfUnreferenced(ctx, storageKey))
	}
	return err
}

func (s *Store) removeIfUnreferenced(ctx context.Context, storageKey uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		deletion := tx.Delete(&model.UnreferencedContent{StorageKey: storageKey})
		if deletion.RowsAffected == 0 {
			return deletion.Error
		}
		if err := os.Remove(s.getPath(storageKey)); err != nil && !errors.Is(err, fs.ErrNotExist) {
			return fmt.Errorf("remove content %s: %w", storageKey, err)
		}
		return nil
	})
}

// getPath spreads the content over 256 subdirectories.
func (s *Store) getPath(storageKey uuid.UUID) string {
	name := storageKey.String()
	return filepath.Join(s.directory, name[:2], name)
}

// reportUnavailable logs a file system error, whose paths must not reach the client.
func reportUnavailable(err error) error {
	slog.Error("access STORAGE_DIRECTORY", "error", err)
	return apperror.New(http.StatusServiceUnavailable, "unavailable", "the server cannot access its file storage now; retry the request")
}
