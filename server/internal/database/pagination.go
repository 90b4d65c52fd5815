package database

import (
	"bytes"
	"encoding/base64"
	"encoding/json"
	"time"

	"github.com/google/uuid"

	"saaf.app/server/api"
	"saaf.app/server/internal/apperror"
)

const defaultPageSize = 50

// TimeKey is the sort key of a list ordered by an instant and then by id.
type TimeKey struct {
	Time time.Time `json:"time"`
	ID   uuid.UUID `json:"id"`
}

// Page is a request for one page of a list ordered by a key of type K.
type Page[K any] struct {
	// After is the key of the last row of the previous page, or nil on the first page.
	After *K
	Size  int
}

// ParsePage decodes the cursor and limit parameters. K must round-trip through JSON.
func ParsePage[K any](cursor *string, limit *int) (Page[K], error) {
	page := Page[K]{Size: defaultPageSize}
	if limit != nil {
		page.Size = *limit
	}
	if cursor == nil || *cursor == "" {
		return page, nil
	}
	document, err := base64.RawURLEncoding.DecodeString(*cursor)
	if err != nil || bytes.Contains(document, []byte(`\u0000`)) || json.Unmarshal(document, &page.After) != nil {
		return page, apperror.InvalidField("cursor", api.FieldErrorCodeInvalid, "cursor is not a nextCursor of this list")
	}
	return page, nil
}

// QueryLimit returns the LIMIT for the query: one extra row shows that another page exists.
func (p Page[K]) QueryLimit() int {
	return p.Size + 1
}

// TrimPage drops the extra row of QueryLimit, and returns the next cursor, or nil on the last page.
func TrimPage[T, K any](page Page[K], rows []T, getKey func(T) K) ([]T, *string) {
	if len(rows) <= page.Size {
		return rows, nil
	}
	rows = rows[:page.Size]
	document, err := json.Marshal(getKey(rows[page.Size-1]))
	if err != nil {
		panic("database: the page key is not encodable as JSON: " + err.Error())
	}
	return rows, new(base64.RawURLEncoding.EncodeToString(document))
}
