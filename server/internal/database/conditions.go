package database

import (
	"context"
	"fmt"
	"strconv"
	"strings"
)

// Conditions builds a WHERE clause from only the filters that are set, so that each combination
// gets its own query plan. The zero value matches every row.
type Conditions struct {
	clauses   []string
	Arguments []any
}

// Add appends a condition. Each %s or %[n]s in clause becomes the placeholder of a value.
func (c *Conditions) Add(clause string, values ...any) {
	placeholders := make([]any, len(values))
	for index, value := range values {
		placeholders[index] = c.Bind(value)
	}
	c.clauses = append(c.clauses, "("+fmt.Sprintf(clause, placeholders...)+")")
}

// Bind appends an argument for use outside the WHERE clause, and returns its placeholder.
func (c *Conditions) Bind(value any) string {
	c.Arguments = append(c.Arguments, value)
	return "$" + strconv.Itoa(len(c.Arguments))
}

// SQL returns the conditions joined by AND.
func (c *Conditions) SQL() string {
	if len(c.clauses) == 0 {
		return "true"
	}
	return strings.Join(c.clauses, " AND ")
}

// CountRows returns the number of rows of tables, a FROM clause, that match conditions.
func CountRows(ctx context.Context, querier Querier, tables string, conditions Conditions) (rowCount int, err error) {
	err = querier.QueryRow(ctx, `SELECT count(*) FROM `+tables+` WHERE `+conditions.SQL(), conditions.Arguments...).Scan(&rowCount)
	return rowCount, err
}

var likeEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)

// BuildContainsPattern returns a LIKE pattern that matches text literally, at any position.
func BuildContainsPattern(text string) string {
	return "%" + likeEscaper.Replace(text) + "%"
}
