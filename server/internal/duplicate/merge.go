package duplicate

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/apperror"
	"saaf.app/server/internal/auth"
	"saaf.app/server/internal/lifecycle"
	"saaf.app/server/internal/report"
)

// Merge merges all of the duplicates into the primary report, or none of them.
func (s *Service) Merge(ctx context.Context, caller auth.Caller, primaryID uuid.UUID, duplicateIDs []uuid.UUID) error {
	if slices.Contains(duplicateIDs, primaryID) {
		return apperror.InvalidField("duplicateIds", api.FieldErrorCodeInvalid, "duplicateIds contains report %s itself", primaryID)
	}
	return s.DB.InTransaction(ctx, func(ctx context.Context, tx pgx.Tx) error {
		var primary *report.Record
		var duplicates []*report.Record
		for _, id := range lifecycle.SortForLocking(append([]uuid.UUID{primaryID}, duplicateIDs...)) {
			record, err := lifecycle.LockAsSupervisor(ctx, tx, caller, id)
			if err != nil {
				return err
			}
			if id == primaryID {
				primary = record
			} else {
				duplicates = append(duplicates, record)
			}
		}
		for _, duplicate := range duplicates {
			if duplicate.ZoneID != primary.ZoneID {
				return apperror.New(apperror.KindInvalid, api.ErrorCodeMergeAcrossZones,
					"reports %s and %s are in different zones", duplicate.ID, primaryID).
					WithField("duplicateIds", api.FieldErrorCodeInvalid, nil)
			}
			if err := s.Lifecycle.MergeReport(ctx, tx, caller.ID, duplicate, primary); err != nil {
				return err
			}
		}
		return nil
	})
}
