package lifecycle

import (
	"bytes"
	"errors"
	"slices"

	"github.com/google/uuid"

	"saaf.app/server/api"
	"saaf.app/server/internal/apperror"
)

// ChangeEach calls change once per distinct id, and returns a result per element of ids. A refusal
// affects its own report only; any other error stops the run.
func ChangeEach(ids []uuid.UUID, change func(id uuid.UUID) error) (api.BulkResultList, error) {
	resultsByID := make(map[uuid.UUID]api.BulkResult, len(ids))
	for _, id := range SortForLocking(ids) {
		err := change(id)
		result := api.BulkResult{ReportID: id, IsSuccess: err == nil}
		if refusal, isRefusal := errors.AsType[*apperror.Error](err); isRefusal {
			result.Code = &refusal.Code
			if refusal.Params != nil {
				result.Params = &refusal.Params
			}
		} else if err != nil {
			return api.BulkResultList{}, err
		}
		resultsByID[id] = result
	}
	var list api.BulkResultList
	for _, id := range ids {
		list.Items = append(list.Items, resultsByID[id])
	}
	return list, nil
}

// SortForLocking returns the distinct ids in the one order in which a transaction may lock several
// reports without a deadlock.
func SortForLocking(ids []uuid.UUID) []uuid.UUID {
	return slices.Compact(slices.SortedFunc(slices.Values(ids), func(first, second uuid.UUID) int {
		return bytes.Compare(first[:], second[:])
	}))
}
