package document

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/apperror"
	"crewsquare/internal/database"
	"crewsquare/internal/idempotent"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
)

// Create adds a draft.
func (s *Service) Create(ctx context.Context, caller access.Caller, body openapi.NewDocument) (openapi.Document, error) {
	insert := func(tx *gorm.DB) error { return insertDraft(tx, caller, body) }
	return idempotent.Create[model.Document](ctx, s.db, caller, body.ID, insert, getDocument)
}

func insertDraft(tx *gorm.DB, caller access.Caller, body openapi.NewDocument) error {
	project, err := access.LockUnarchivedProject(tx, caller, body.ProjectID)
	if err != nil {
		return err
	}
	document := model.Document{
		Record: model.NewRecord(body.ID, caller.CompanyID), ProjectID: project.ID,
		Title: body.Title, Body: body.Body, Status: model.DocumentDraft,
	}
	if err := tx.Create(&document).Error; err != nil {
		return err
	}
	return publishChange(tx, document)
}

// Update changes the text. A document that awaits a signature goes on awaiting one, for the new text.
func (s *Service) Update(ctx context.Context, caller access.Caller, id uuid.UUID, patch openapi.DocumentTextPatch) (openapi.Document, error) {
	return s.changeDocument(ctx, caller, id, func(tx *gorm.DB, document *model.Document) error {
		changes := listTextChanges(document.Title, document.Body, patch)
		if len(changes) == 0 {
			return nil
		}
		if err := requireEditable(*document); err != nil {
			return err
		}
		if changes.IsStale(document, patch.Version) {
			return idempotent.ErrStale
		}
		if err := changes.Save(tx, document); err != nil || document.Status == model.DocumentDraft {
			return err
		}
		return insertSentVersion(tx, *document)
	})
}

// RequestSignature makes a draft available for signing. Any other document stays as it is.
func (s *Service) RequestSignature(ctx context.Context, caller access.Caller, id uuid.UUID) (openapi.Document, error) {
	return s.changeDocument(ctx, caller, id, func(tx *gorm.DB, document *model.Document) error {
		if document.Status != model.DocumentDraft {
			return nil
		}
		err := tx.Model(document).Updates(map[string]any{"status": model.DocumentAwaitingSignature, "requested_at": database.Now(tx)}).Error
		if err != nil {
			return err
		}
		return insertSentVersion(tx, *document)
	})
}

// Restore takes a document out of the archive.
func (s *Service) Restore(ctx context.Context, caller access.Caller, id uuid.UUID) (openapi.Document, error) {
	return s.changeDocument(ctx, caller, id, func(tx *gorm.DB, document *model.Document) error {
		return tx.Model(document).Where("archived_at IS NOT NULL").Update("archived_at", nil).Error
	})
}

// Delete removes a draft. A document that was sent is archived, since a phone may hold a signature for it.
func (s *Service) Delete(ctx context.Context, caller access.Caller, id uuid.UUID) (openapi.DeleteResult, error) {
	return idempotent.DeleteOrArchive(ctx, s.db, caller, id, database.Lock[model.Document], func(tx *gorm.DB, document model.Document) (wasDeleted bool, err error) {
		switch document.Status {
		case model.DocumentSigned:
			err = newSignedError(id)
		case model.DocumentAwaitingSignature:
			err = tx.Model(&document).Where("archived_at IS NULL").Update("archived_at", database.Now(tx)).Error
		case model.DocumentDraft:
			wasDeleted, err = true, tx.Delete(&document).Error
		}
		if err != nil {
			return false, err
		}
		return wasDeleted, publishChange(tx, document)
	})
}

// changeDocument runs change on the locked document, announces it and returns the result.
func (s *Service) changeDocument(ctx context.Context, caller access.Caller, id uuid.UUID, change func(*gorm.DB, *model.Document) error) (openapi.Document, error) {
	update := func(tx *gorm.DB, document model.Document) error {
		if err := change(tx, &document); err != nil {
			return err
		}
		return publishChange(tx, document)
	}
	return idempotent.Update(ctx, s.db, caller, id, database.Lock[model.Document], update, getDocument)
}

func listTextChanges(title, body string, patch openapi.DocumentTextPatch) database.Changes {
	changes := database.Changes{}
	database.SetChange(changes, "title", title, patch.Title)
	database.SetChange(changes, "body", body, patch.Body)
	return changes
}

func requireEditable(document model.Document) error {
	switch {
	case document.Status == model.DocumentSigned:
		return newSignedError(document.ID)
	case document.ArchivedAt != nil:
		return apperror.Conflict("document_archived", "document %s is archived", document.ID)
	}
	return nil
}

func newSignedError(id uuid.UUID) error {
	return apperror.Conflict("document_signed", "document %s is signed and cannot change", id)
}

func insertSentVersion(tx *gorm.DB, document model.Document) error {
	return tx.Create(&model.DocumentVersion{
		DocumentID: document.ID, Version: document.Version, CompanyID: document.CompanyID, Title: document.Title, Body: document.Body,
	}).Error
}
