package importer

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/database"
)

// nameIndex finds stored rows by name, whatever its case and punctuation.
type nameIndex map[string][]uuid.UUID

// loadNameIndex indexes the rows of sql, which selects an id and a name.
func loadNameIndex(ctx context.Context, querier database.Querier, sql string) (nameIndex, error) {
	rows, err := querier.Query(ctx, sql)
	if err != nil {
		return nil, err
	}
	index := nameIndex{}
	var id uuid.UUID
	var name string
	_, err = pgx.ForEachRow(rows, []any{&id, &name}, func() error {
		key := normalizeWords(name)
		index[key] = append(index[key], id)
		return nil
	})
	return index, err
}

func (index nameIndex) hasName(name string) bool {
	return len(index[normalizeWords(name)]) > 0
}

// addParent adds the one row with the name to the record's parentIDs, or skips the record.
func (index nameIndex) addParent(target *record, field api.ImportField, name string) {
	switch ids := index[normalizeWords(name)]; len(ids) {
	case 0:
		target.skipRecord(api.ImportIssueCodeUnknownReference, field, name)
	case 1:
		target.parentIDs = append(target.parentIDs, ids[0])
	default:
		target.skipRecord(api.ImportIssueCodeAmbiguousReference, field, name)
	}
}
