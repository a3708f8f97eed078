package database

import (
	"strings"
	"unicode/utf8"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const trigramLength = 3

// MatchWords is a scope that keeps the rows whose foldedColumn, the output of
// SQL's fold_text, contains every word of search as literal text.
func MatchWords(foldedColumn, search string) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		for word := range strings.FieldsSeq(search) {
			query = query.Where(containWord(foldedColumn, word))
		}
		return query
	}
}

// MatchWordsInEither is MatchWords for a query that joins two tables: each word may be in either column.
// Apply the other filters first, since they also narrow the search of each column.
func MatchWordsInEither(query *gorm.DB, search, idColumn, firstColumn, secondColumn string) *gorm.DB {
	query = query.Session(&gorm.Session{})
	ids := query.Select(idColumn).Session(&gorm.Session{})
	for word := range strings.FieldsSeq(search) {
		inFirst, inSecond := containWord(firstColumn, word), containWord(secondColumn, word)
		if hasTrigram(word) {
			// An OR across tables cannot use their trigram indexes.
			query = query.Where(idColumn+" IN ((?) UNION ALL (?))", ids.Where(inFirst), ids.Where(inSecond))
		} else {
			query = query.Where("? OR ?", inFirst, inSecond)
		}
	}
	return query
}

// containWord folds word in a subselect; otherwise a prepared statement would fold it again for every row.
func containWord(foldedColumn, word string) clause.Expr {
	if hasTrigram(word) {
		return gorm.Expr(foldedColumn+" LIKE (SELECT substring_pattern(?))", word)
	}
	// LIKE would read the whole of a trigram index.
	return gorm.Expr("strpos("+foldedColumn+", (SELECT fold_text(?))) > 0", word)
}

func hasTrigram(word string) bool { return utf8.RuneCountInString(word) >= trigramLength }
