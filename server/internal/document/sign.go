package document

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/apperror"
	"crewsquare/internal/database"
	"crewsquare/internal/idempotent"
	"crewsquare/internal/model"
	"crewsquare/internal/notification"
	"crewsquare/internal/openapi"
	"crewsquare/internal/strokes"
)

var copyExplanations = map[model.CopyReason]string{
	model.CopyOfEdited:        "before it was edited",
	model.CopyOfDeleted:       "which has been deleted",
	model.CopyOfAlreadySigned: "which already had a signature",
}

// Sign stores a signature with the text that the signer saw, whatever has happened to the document since.
func (s *Service) Sign(ctx context.Context, caller access.Caller, documentID uuid.UUID, body openapi.NewSignature) (openapi.Signature, error) {
	if err := validateStrokes(body.StrokesSvg); err != nil {
		return openapi.Signature{}, err
	}
	insert := func(tx *gorm.DB) error { return insertSignature(tx, caller, documentID, body) }
	return idempotent.Create[model.Signature](ctx, s.db, caller, body.ID, insert, findSignature)
}

func validateStrokes(svg string) error {
	_, err := strokes.Parse(svg)
	switch {
	case errors.Is(err, strokes.ErrNoStroke):
		return apperror.Invalid("strokesSvg", "required", "strokesSvg: %s", err)
	case err != nil:
		return apperror.Invalid("strokesSvg", "invalid", "strokesSvg: %s", err)
	}
	return nil
}

func insertSignature(tx *gorm.DB, caller access.Caller, documentID uuid.UUID, body openapi.NewSignature) error {
	document, err := database.Lock[model.Document](tx, caller.CompanyID, documentID)
	if err != nil {
		return err
	}
	if err := access.Projects.RequireEverAssigned(tx, caller, document.ProjectID); err != nil {
		return err
	}
	signedText, err := findSentVersion(tx, document, body.DocumentVersion)
	if err != nil {
		return err
	}

	signedID := document.ID
	if reason := getCopyReason(document, body.DocumentVersion); reason != "" {
		signedID = body.ID
		err = fileSignedCopy(tx, document, signedText, reason, body)
	} else {
		err = tx.Model(&document).Update("status", model.DocumentSigned).Error
	}
	if err != nil {
		return err
	}
	err = tx.Create(&model.Signature{
		ID: body.ID, CompanyID: caller.CompanyID, DocumentID: signedID, DocumentVersion: body.DocumentVersion,
		SignerName: body.SignerName, StrokesSvg: body.StrokesSvg,
		SignedAt: database.TruncateInstant(body.SignedAt), CapturedBy: caller.EmployeeID,
	}).Error
	if err != nil {
		return err
	}
	return publishChange(tx, document)
}

func findSentVersion(tx *gorm.DB, document model.Document, version int) (sent model.DocumentVersion, err error) {
	if document.Status == model.DocumentDraft {
		return sent, apperror.Conflict("document_not_sent", "document %s has not been sent for signature", document.ID)
	}
	err = tx.Where("document_id = ? AND version = ?", document.ID, version).Take(&sent).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		err = apperror.Invalid("documentVersion", "invalid", "documentVersion %d was never sent for signature", version)
	}
	return sent, err
}

// getCopyReason returns "" if a signature of signedVersion belongs on the document itself.
func getCopyReason(document model.Document, signedVersion int) model.CopyReason {
	switch {
	case document.ArchivedAt != nil:
		return model.CopyOfDeleted
	case document.Version != signedVersion:
		return model.CopyOfEdited
	case document.Status == model.DocumentSigned:
		return model.CopyOfAlreadySigned
	}
	return ""
}

// fileSignedCopy gives the copy the signature's id, so that a phone can show it before it syncs.
func fileSignedCopy(tx *gorm.DB, original model.Document, signedText model.DocumentVersion, reason model.CopyReason, body openapi.NewSignature) error {
	err := tx.Create(&model.Document{
		Record:    model.Record{ID: body.ID, CompanyID: original.CompanyID, Version: signedText.Version},
		ProjectID: original.ProjectID, Title: signedText.Title, Body: signedText.Body, Status: model.DocumentSigned,
		RequestedAt: original.RequestedAt, OriginalID: &original.ID, CopyReason: &reason,
	}).Error
	if err != nil {
		return err
	}
	return notification.CreateForOffice(tx, original.CompanyID, notification.Draft{
		Type: "signed_copy_filed",
		Text: fmt.Sprintf("%s signed “%s”, %s. The text they saw is filed as a separate signed document.",
			body.SignerName, signedText.Title, copyExplanations[reason]),
		Link: "documents/" + body.ID.String(),
	})
}
