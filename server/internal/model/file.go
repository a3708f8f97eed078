package model

import (
	"time"

	"github.com/google/uuid"
)

// FileKind says which feature a file belongs to.
type FileKind string

// The file kinds.
const (
	FileAttachment FileKind = "attachment"
	FilePhoto      FileKind = "photo"
)

// File is an upload. It is readable with its work order or, if it has none, with its project.
type File struct {
	ID          uuid.UUID
	CompanyID   uuid.UUID
	ProjectID   uuid.UUID
	WorkOrderID *uuid.UUID
	Kind        FileKind
	Content
	CreatedAt time.Time
}

// Content describes the bytes of an upload. StorageKey is their generated name on disk.
type Content struct {
	Name       string
	MimeType   string
	SizeBytes  int64
	StorageKey uuid.UUID
}

// UnreferencedContent is stored content that no file refers to, to be removed from RemoveAt on.
type UnreferencedContent struct {
	StorageKey uuid.UUID `gorm:"primaryKey"`
	RemoveAt   time.Time
}
