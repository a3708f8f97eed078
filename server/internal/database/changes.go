package database

import (
	"maps"

	"github.com/oapi-codegen/nullable"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// Changes holds, by column, the values of a PATCH that differ from the stored row.
type Changes map[string]any

// SetChange records value for column, unless it is nil (absent from the request) or equals stored.
func SetChange[Value comparable](changes Changes, column string, stored Value, value *Value) {
	if value != nil && !isEqual(stored, *value) {
		changes[column] = *value
	}
}

// SetTextChange is SetChange for optional text, which null clears.
func SetTextChange(changes Changes, column, stored string, value nullable.Nullable[string]) {
	if value.IsSpecified() {
		SetChange(changes, column, stored, new(value.GetOrEmpty()))
	}
}

// SetNullableChange records value for a nullable column, unless it equals stored. A nil value is NULL.
func SetNullableChange[Value comparable](changes Changes, column string, stored, value *Value) {
	switch {
	case value == nil && stored != nil:
		// Given a typed nil pointer, GORM would leave the old value in the saved row's struct.
		changes[column] = nil
	case value != nil && (stored == nil || !isEqual(*stored, *value)):
		changes[column] = value
	}
}

// isEqual prefers an Equal method, since == compares the representation of times and decimals.
func isEqual[Value comparable](left, right Value) bool {
	if equaler, ok := any(left).(interface{ Equal(Value) bool }); ok {
		return equaler.Equal(right)
	}
	return left == right
}

// Has reports whether any of the columns changes.
func (c Changes) Has(columns ...string) bool {
	for _, column := range columns {
		if _, ok := c[column]; ok {
			return true
		}
	}
	return false
}

// IsStale reports whether the changes were made to another version than row's.
// A write that changes nothing is a replay, and is never stale.
func (c Changes) IsStale(row interface{ GetVersion() int }, version int) bool {
	return len(c) > 0 && row.GetVersion() != version
}

// Save writes the changes as the next version of row, a pointer to a locked model, and reloads row.
func (c Changes) Save(tx *gorm.DB, row any) error {
	if len(c) == 0 {
		return nil
	}
	columns := map[string]any{"version": gorm.Expr("version + 1")}
	maps.Copy(columns, c)
	return tx.Model(row).Clauses(clause.Returning{}).Updates(columns).Error
}
