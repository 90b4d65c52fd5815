package analytics

import (
	"bytes"
	"cmp"
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/auth"
	"saaf.app/server/internal/database"
)

const topWorkerCount = 10

// RankWorkers returns the workers who completed the most tasks of the matching reports.
func (s *Service) RankWorkers(ctx context.Context, caller auth.Caller, filter Filter) ([]api.WorkerMetrics, error) {
	counts, err := s.countCompletions(ctx, caller, filter)
	if err != nil {
		return nil, err
	}
	workers, err := database.CollectRows(ctx, s.DB, pgx.RowToStructByNameLax[api.WorkerMetrics],
		`SELECT id, display_name FROM users WHERE id = ANY($1) ORDER BY array_position($1, id)`, counts.listTopWorkerIDs())
	if err != nil {
		return nil, fmt.Errorf("select worker names: %w", err)
	}
	for index := range workers {
		workers[index].Completions = counts.get(workers[index].ID).toAPI()
	}
	return workers, nil
}

func (s *Service) countCompletions(ctx context.Context, caller auth.Caller, filter Filter) (workerCounter, error) {
	counts := workerCounter{}
	err := s.readSnapshot(ctx, caller, filter, func(reader rollupReader) error {
		return reader.visitRollups(ctx, true, workerColumns, func(r rollup) { counts.addEncoded(r.workers) })
	})
	return counts, err
}

func (c workerCounter) listTopWorkerIDs() []uuid.UUID {
	type rankedWorker struct {
		id             uuid.UUID
		completedCount int
	}
	ranking := make([]rankedWorker, 0, len(c))
	for id, counts := range c {
		ranking = append(ranking, rankedWorker{id, counts.completedCount})
	}
	slices.SortFunc(ranking, func(x, y rankedWorker) int {
		return cmp.Or(y.completedCount-x.completedCount, bytes.Compare(x.id[:], y.id[:]))
	})
	var topIDs []uuid.UUID
	for _, worker := range ranking[:min(len(ranking), topWorkerCount)] {
		topIDs = append(topIDs, worker.id)
	}
	return topIDs
}

func (c completions) toAPI() api.Completions {
	return api.Completions{
		CompletedCount:   c.completedCount,
		ConfirmedCount:   c.confirmedCount,
		ReopenedCount:    c.reopenedCount,
		ConfirmationRate: computeRatio(c.confirmedCount, c.completedCount),
		ReopenRate:       computeRatio(c.reopenedCount, c.completedCount),
	}
}
