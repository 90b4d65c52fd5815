package seed

import (
	"context"
	"fmt"
	"maps"
	"slices"

	"github.com/jackc/pgx/v5"
)

// A row maps column names to values.
type row map[string]any

// insertRows copies rows into table. A column that only some rows name is NULL in the others.
func (g *generator) insertRows(ctx context.Context, table string, rows []row) error {
	if len(rows) == 0 {
		return nil
	}
	union := row{}
	for _, current := range rows {
		maps.Copy(union, current)
	}
	columns := slices.Sorted(maps.Keys(union))
	source := pgx.CopyFromSlice(len(rows), func(rowIndex int) ([]any, error) {
		values := make([]any, len(columns))
		for columnIndex, column := range columns {
			values[columnIndex] = rows[rowIndex][column]
		}
		return values, nil
	})
	if _, err := g.tx.CopyFrom(ctx, pgx.Identifier{table}, columns, source); err != nil {
		return fmt.Errorf("insert into %s: %w", table, err)
	}
	return nil
}
