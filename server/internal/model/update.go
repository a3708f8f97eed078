package model

import "github.com/google/uuid"

// Update is a post in a project's feed. With no WorkOrderID it is about the whole project.
type Update struct {
	Record
	ProjectID   uuid.UUID
	WorkOrderID *uuid.UUID
	AuthorID    uuid.UUID
	Text        string
	// PhotoCount includes the photos that have not been uploaded yet.
	PhotoCount int
}

// UpdatePhoto links a stored file to its update.
type UpdatePhoto struct {
	FileID    uuid.UUID
	CompanyID uuid.UUID
	UpdateID  uuid.UUID
	SortOrder int
}
