package document

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/database"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/pagination"
)

const signatureSummaryColumns = `signatures.id, document_id, document_version, signer_name, signed_at, captured_by,
	employees.name AS captured_by_name, documents.project_id`

type signatureRow struct {
	model.Signature
	CapturedByName string
	ProjectID      uuid.UUID
}

func querySignatures(tx *gorm.DB) *gorm.DB {
	return tx.Table("signatures").Select(signatureSummaryColumns + ", strokes_svg").
		Joins("JOIN documents ON documents.id = signatures.document_id").
		Joins("JOIN employees ON employees.id = signatures.captured_by")
}

var latestSignedFirst = pagination.Order[signatureRow, time.Time]{
	Column: "signed_at", IDColumn: "signatures.id", IsDescending: true,
	GetKey: func(row signatureRow) (time.Time, uuid.UUID) { return row.SignedAt, row.ID },
}

// ListSignatures returns a page of the signatures that the caller may read.
func (s *Service) ListSignatures(ctx context.Context, caller access.Caller, params openapi.ListSignaturesParams) (openapi.SignatureList, error) {
	query := querySignatures(s.db.WithContext(ctx)).Scopes(access.Projects.Readable(caller, "documents.project_id"))
	if params.DocumentID != nil {
		query = query.Where("document_id = ?", *params.DocumentID)
	}
	if params.ProjectID != nil {
		query = query.Where("documents.project_id = ?", *params.ProjectID)
	}
	page, err := latestSignedFirst.FindPage(query, params.Cursor, params.Limit)
	return openapi.SignatureList{Items: pagination.MapRows(page.Rows, toSignatureResponse), NextCursor: page.NextCursor}, err
}

// GetSignature returns one signature.
func (s *Service) GetSignature(ctx context.Context, caller access.Caller, id uuid.UUID) (openapi.Signature, error) {
	db := s.db.WithContext(ctx)
	row, err := database.Find[signatureRow](querySignatures(db), caller.CompanyID, id)
	if err != nil {
		return openapi.Signature{}, err
	}
	return toSignatureResponse(row), access.Projects.RequireRead(db, caller, row.ProjectID)
}

// findSignature does not check the caller's assignments.
func findSignature(tx *gorm.DB, caller access.Caller, id uuid.UUID) (openapi.Signature, error) {
	row, err := database.Find[signatureRow](querySignatures(tx), caller.CompanyID, id)
	return toSignatureResponse(row), err
}

func toSignatureResponse(row signatureRow) openapi.Signature {
	return openapi.Signature{
		ID: row.ID, DocumentID: row.DocumentID, DocumentVersion: row.DocumentVersion,
		SignerName: row.SignerName, StrokesSvg: lo.EmptyableToPtr(row.StrokesSvg), SignedAt: row.SignedAt,
		CapturedBy: row.CapturedBy, CapturedByName: row.CapturedByName,
	}
}
