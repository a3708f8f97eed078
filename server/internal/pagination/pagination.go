// Package pagination reads lists a page at a time with keyset cursors.
package pagination

import (
	"encoding/base64"
	"encoding/json"
	"fmt"
	"strconv"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"github.com/oapi-codegen/nullable"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"crewsquare/internal/apperror"
)

const (
	defaultPageSize = 50
	// With more matches than this, a list that is read in order soon fills a page.
	maxSortedMatchCount = 500
)

// Order sorts a list by one column, with the id as the tiebreaker.
type Order[Row, Key any] struct {
	Column       string
	IDColumn     string
	IsDescending bool
	// GetKey returns a row's values of Column and IDColumn.
	GetKey func(Row) (Key, uuid.UUID)
}

// Page is one page of rows. NextCursor is null on the last page.
type Page[Row any] struct {
	Rows       []Row
	NextCursor nullable.Nullable[string]
}

type position[Key any] struct {
	Key Key       `json:"key"`
	ID  uuid.UUID `json:"id"`
}

// FindPage returns the rows of query that follow cursor.
func (o Order[Row, Key]) FindPage(query *gorm.DB, cursor *string, limit *int) (Page[Row], error) {
	operator, direction := ">", "ASC"
	if o.IsDescending {
		operator, direction = "<", "DESC"
	}
	if lo.FromPtr(cursor) != "" {
		after, err := decodeCursor[Key](*cursor)
		if err != nil {
			return Page[Row]{}, apperror.Invalid("cursor", "invalid", "cursor is not a nextCursor of this list")
		}
		query = query.Where(fmt.Sprintf("(%s, %s) %s (?, ?)", o.Column, o.IDColumn, operator), after.Key, after.ID)
	}

	pageSize := lo.FromPtrOr(limit, defaultPageSize)
	var rows []Row
	// The extra row shows whether another page follows.
	err := query.Order(o.Column + " " + direction).Order(o.IDColumn + " " + direction).Clauses(literalLimit(pageSize + 1)).Find(&rows).Error
	if err != nil || len(rows) <= pageSize {
		return Page[Row]{Rows: rows, NextCursor: nullable.NewNullNullable[string]()}, err
	}

	key, id := o.GetKey(rows[pageSize-1])
	encoded, err := json.Marshal(position[Key]{Key: key, ID: id})
	nextCursor := nullable.NewNullableWithValue(base64.RawURLEncoding.EncodeToString(encoded))
	return Page[Row]{Rows: rows[:pageSize], NextCursor: nextCursor}, err
}

// FindSearchPage is FindPage for a search of a large table. The planner cannot tell a rare word from
// a common one, and would read the whole table in order for its few matches, so those are found first.
func (o Order[Row, Key]) FindSearchPage(query *gorm.DB, cursor *string, limit *int) (Page[Row], error) {
	query = query.Session(&gorm.Session{})
	var ids []uuid.UUID
	if err := query.Model(new(Row)).Clauses(literalLimit(maxSortedMatchCount+1)).Pluck(o.IDColumn, &ids).Error; err != nil {
		return Page[Row]{}, err
	}
	if len(ids) <= maxSortedMatchCount {
		query = query.Where(o.IDColumn+" = ANY(?)", pq.Array(ids))
	}
	return o.FindPage(query, cursor, limit)
}

// literalLimit is a LIMIT clause with no parameter. For a parameter, a prepared statement's plan
// assumes a tenth of the rows, and walks the whole list in order to find a search's few matches.
type literalLimit int

func (literalLimit) Name() string                        { return "LIMIT" }
func (l literalLimit) MergeClause(merged *clause.Clause) { merged.Expression = l }
func (l literalLimit) Build(builder clause.Builder) {
	_, _ = builder.WriteString(strconv.Itoa(int(l)))
}

func decodeCursor[Key any](cursor string) (after position[Key], err error) {
	encoded, err := base64.RawURLEncoding.DecodeString(cursor)
	if err != nil {
		return after, err
	}
	err = json.Unmarshal(encoded, &after)
	return after, err
}

// MapRows converts a page's rows to response items. The result is never nil, so it encodes as [].
func MapRows[Row, Item any](rows []Row, convert func(Row) Item) []Item {
	return lo.Map(rows, func(row Row, _ int) Item { return convert(row) })
}
