package analytics

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/pgtype/zeronull"

	"saaf.app/server/api"
	"saaf.app/server/internal/database"
)

// The encoded columns that a reader needs, in the order of scanRollups. The others are NULL.
const (
	allColumns     = "counts, resolutions, cells, workers"
	heatmapColumns = "NULL::bytea, NULL::bytea, cells, NULL::bytea"
	summaryColumns = "counts, resolutions, NULL::bytea, NULL::bytea"
	workerColumns  = "NULL::bytea, NULL::bytea, NULL::bytea, workers"
)

// hasOtherTimeZoneColumn is true if the deployment's time zone has changed since the rollups were stored.
const hasOtherTimeZoneColumn = `coalesce((SELECT time_zone FROM report_rollups LIMIT 1) <> current_setting('TimeZone'), false)`

func scanDayPartition(row pgx.CollectableRow) (partition, error) {
	var zoneID [16]byte
	var day time.Time
	err := row.Scan(&zoneID, &day)
	return partition{zoneID, getDate(day).getDay()}, err
}

type rollupSelection struct {
	periods []period
	// zoneIDs is nil for every zone.
	zoneIDs    []uuid.UUID
	categories []api.ReportCategory
}

func (s rollupSelection) buildConditions() *database.Conditions {
	starts, ends := listBounds(s.periods)
	conditions := &database.Conditions{}
	conditions.Add("(category, start_date, end_date) IN (SELECT * FROM unnest(%s::text[]) AS c, unnest(%s::date[], %s::date[]) AS p)",
		s.categories, starts, ends)
	if s.zoneIDs != nil {
		conditions.Add("zone_id = ANY(%s)", s.zoneIDs)
	}
	return conditions
}

// scanRollups visits stored rollups. Their encoded columns are valid only during the visit.
func scanRollups(ctx context.Context, tx pgx.Tx, selection rollupSelection, columns string, visit func(rollup)) error {
	conditions := selection.buildConditions()
	rows, err := tx.Query(ctx, `
		SELECT zone_id, start_date, end_date, category, valid_after, valid_until, `+columns+`
		FROM report_rollups WHERE `+conditions.SQL(), conditions.Arguments...)
	if err != nil {
		return fmt.Errorf("select rollups: %w", err)
	}
	var stored rollup
	var start, end time.Time
	_, err = pgx.ForEachRow(rows, []any{
		(*[16]byte)(&stored.zoneID), &start, &end, (*string)(&stored.category),
		(*zeronull.Timestamptz)(&stored.validity.after), (*zeronull.Timestamptz)(&stored.validity.until),
		(*pgtype.DriverBytes)(&stored.counts), (*pgtype.DriverBytes)(&stored.resolutions),
		(*pgtype.DriverBytes)(&stored.cells), (*pgtype.DriverBytes)(&stored.workers),
	}, func() error {
		stored.period = period{getDate(start), getDate(end)}
		visit(stored)
		return nil
	})
	return err
}

// replaceRollups deletes every rollup of partitions and inserts rollups.
func replaceRollups(ctx context.Context, tx pgx.Tx, partitions []partition, rollups []rollup) error {
	zoneIDs, starts, ends := listPartitionColumns(partitions)
	var timeZone string
	err := tx.QueryRow(ctx, `
		WITH deleted AS (
			DELETE FROM report_rollups
			WHERE (category, zone_id, start_date, end_date) IN (
				SELECT * FROM unnest($1::text[]) AS c, unnest($2::uuid[], $3::date[], $4::date[]) AS p)
		)
		SELECT current_setting('TimeZone')`, storedCategories, zoneIDs, starts, ends).Scan(&timeZone)
	if err != nil {
		return fmt.Errorf("delete rollups: %w", err)
	}
	_, err = tx.CopyFrom(ctx, pgx.Identifier{"report_rollups"}, []string{
		"zone_id", "start_date", "end_date", "category", "time_zone", "valid_after", "valid_until",
		"counts", "resolutions", "cells", "workers",
	}, pgx.CopyFromSlice(len(rollups), func(index int) ([]any, error) {
		r := rollups[index]
		return []any{
			[16]byte(r.zoneID), r.period.start.toTime(), r.period.end.toTime(), string(r.category), timeZone,
			zeronull.Timestamptz(r.validity.after), zeronull.Timestamptz(r.validity.until),
			r.counts, r.resolutions, r.cells, r.workers,
		}, nil
	}))
	if err != nil {
		return fmt.Errorf("insert rollups: %w", err)
	}
	return nil
}

// listPartitionColumns returns partitions as arguments for unnest.
func listPartitionColumns(partitions []partition) (zoneIDs []uuid.UUID, starts, ends []time.Time) {
	periods := make([]period, len(partitions))
	for index, p := range partitions {
		zoneIDs, periods[index] = append(zoneIDs, p.zoneID), p.period
	}
	starts, ends = listBounds(periods)
	return zoneIDs, starts, ends
}
