// Package document manages a project's documents, their signatures and the company's templates.
package document

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/apperror"
	"crewsquare/internal/database"
	"crewsquare/internal/live"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/pagination"
)

// sentCondition keeps the documents that a crew sees.
const sentCondition = "documents.status <> 'draft' AND documents.archived_at IS NULL"

// Service serves documents, signatures and templates.
type Service struct {
	db                *gorm.DB
	isEmailConfigured bool
}

// NewService returns a Service.
func NewService(db *gorm.DB, isEmailConfigured bool) *Service {
	return &Service{db: db, isEmailConfigured: isEmailConfigured}
}

// documentRow is a document with its project and client.
type documentRow struct {
	model.Document
	ProjectName string
	ClientName  string
	ClientEmail string
}

func queryDocuments(tx *gorm.DB) *gorm.DB {
	return tx.Table("documents").
		Select("documents.*, projects.name AS project_name, contacts.name AS client_name, contacts.email AS client_email").
		Joins("JOIN projects ON projects.id = documents.project_id").
		Joins("JOIN contacts ON contacts.id = projects.contact_id")
}

var newestFirst = pagination.Order[documentRow, time.Time]{
	Column: "documents.created_at", IDColumn: "documents.id", IsDescending: true,
	GetKey: func(row documentRow) (time.Time, uuid.UUID) { return row.CreatedAt, row.ID },
}

// List returns a page of the documents that the caller may read.
func (s *Service) List(ctx context.Context, caller access.Caller, params openapi.ListDocumentsParams) (openapi.DocumentList, error) {
	db := s.db.WithContext(ctx)
	query := queryDocuments(db).Scopes(access.Projects.Readable(caller, "documents.project_id")).
		Scopes(database.MatchArchived(params.Archived))
	if caller.IsField() {
		query = query.Where(sentCondition)
	}
	if params.ProjectID != nil {
		query = query.Where("documents.project_id = ?", *params.ProjectID)
	}
	page, err := newestFirst.FindPage(query, params.Cursor, params.Limit)
	if err != nil {
		return openapi.DocumentList{}, err
	}
	documents, err := buildListItems(db, page.Rows)
	return openapi.DocumentList{Items: documents, NextCursor: page.NextCursor}, err
}

// LoadSentByProject returns each project's documents that await or have a signature, newest first.
func LoadSentByProject(tx *gorm.DB, projectIDs []uuid.UUID) (map[uuid.UUID][]openapi.Document, error) {
	var rows []documentRow
	err := queryDocuments(tx).Where("documents.project_id IN ?", projectIDs).Where(sentCondition).
		Order("documents.created_at DESC, documents.id DESC").Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("load documents: %w", err)
	}
	documents, err := buildListItems(tx, rows)
	byProject := lo.SliceToMap(projectIDs, func(id uuid.UUID) (uuid.UUID, []openapi.Document) { return id, []openapi.Document{} })
	for _, document := range documents {
		byProject[document.ProjectID] = append(byProject[document.ProjectID], document)
	}
	return byProject, err
}

// buildListItems adds the signatures, without their strokes.
func buildListItems(tx *gorm.DB, rows []documentRow) ([]openapi.Document, error) {
	var signatures []signatureRow
	documentIDs := lo.Map(rows, func(row documentRow, _ int) uuid.UUID { return row.ID })
	err := querySignatures(tx).Select(signatureSummaryColumns).Where("document_id IN ?", documentIDs).Find(&signatures).Error
	signaturesByDocument := lo.SliceToMap(signatures, func(row signatureRow) (uuid.UUID, *openapi.Signature) {
		return row.DocumentID, new(toSignatureResponse(row))
	})
	return pagination.MapRows(rows, func(row documentRow) openapi.Document {
		return toResponse(row, signaturesByDocument[row.ID])
	}), err
}

// Get returns one document, with its signature's strokes.
func (s *Service) Get(ctx context.Context, caller access.Caller, id uuid.UUID) (openapi.Document, error) {
	return getDocument(s.db.WithContext(ctx), caller, id)
}

func getDocument(tx *gorm.DB, caller access.Caller, id uuid.UUID) (openapi.Document, error) {
	row, err := database.Find[documentRow](queryDocuments(tx), caller.CompanyID, id)
	if err != nil {
		return openapi.Document{}, err
	}
	if caller.IsField() && (row.Status == model.DocumentDraft || row.ArchivedAt != nil) {
		return openapi.Document{}, apperror.Forbidden("document %s is a draft or archived", id)
	}
	if err := access.Projects.RequireRead(tx, caller, row.ProjectID); err != nil {
		return openapi.Document{}, err
	}
	if row.Status != model.DocumentSigned {
		return toResponse(row, nil), nil
	}
	var signature signatureRow
	err = querySignatures(tx).Where("document_id = ?", id).Take(&signature).Error
	return toResponse(row, new(toSignatureResponse(signature))), err
}

// publishChange tells the crews of a document only once they can see it.
func publishChange(tx *gorm.DB, document model.Document) error {
	if document.Status == model.DocumentDraft {
		return live.PublishToOffice(tx, document.CompanyID, live.Documents)
	}
	workOrderIDs := tx.Model(&model.WorkOrder{}).Select("id").Where("project_id = ?", document.ProjectID)
	return live.PublishToCrew(tx, document.CompanyID, workOrderIDs, live.Documents)
}

func toResponse(row documentRow, signature *openapi.Signature) openapi.Document {
	return openapi.Document{
		ID: row.ID, ProjectID: row.ProjectID, ProjectName: row.ProjectName, ClientName: row.ClientName, ClientEmail: row.ClientEmail,
		Title: row.Title, Body: row.Body, Status: openapi.DocumentStatus(row.Status), Signature: signature,
		OriginalID: row.OriginalID, CopyReason: (*openapi.DocumentCopyReason)(row.CopyReason),
		RequestedAt: row.RequestedAt, ArchivedAt: row.ArchivedAt, Version: row.Version, CreatedAt: database.TruncateInstant(row.CreatedAt),
	}
}
