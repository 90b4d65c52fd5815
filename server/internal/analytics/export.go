package analytics

import (
	"bytes"
	"context"
	"encoding/csv"
	"fmt"
	"io"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/audit"
	"saaf.app/server/internal/auth"
	"saaf.app/server/internal/database"
	"saaf.app/server/internal/reportfilter"
)

const (
	exportBatchSize = 4000
	// Without a byte order mark, Excel reads UTF-8 as a legacy encoding.
	byteOrderMark = "\uFEFF"
)

// CSVExport is an export that has been validated and audited.
type CSVExport struct {
	db     *database.DB
	caller auth.Caller
	filter reportfilter.Filter
	now    time.Time
}

// StartCSVExport validates filter and records the export in the audit log.
func (s *Service) StartCSVExport(ctx context.Context, caller auth.Caller, filter reportfilter.Filter) (*CSVExport, error) {
	if err := s.recordExport(ctx, caller, filter, "csv"); err != nil {
		return nil, err
	}
	return &CSVExport{db: s.DB, caller: caller, filter: filter, now: s.Clock.Now()}, nil
}

// RecordPDFExport validates filter and records the export in the audit log.
func (s *Service) RecordPDFExport(ctx context.Context, caller auth.Caller, filter Filter) error {
	return s.recordExport(ctx, caller, filter.toReportFilter(), "pdf")
}

func (s *Service) recordExport(ctx context.Context, caller auth.Caller, filter reportfilter.Filter, format string) error {
	now := s.Clock.Now()
	if _, err := filter.BuildConditions(caller, now); err != nil {
		return err
	}
	details := map[string]any{"format": format}
	if zoneIDs := filter.ResolveZoneIDs(caller); zoneIDs != nil {
		details["zoneIds"] = zoneIDs
	}
	if filter.From != nil {
		details["from"] = filter.From
	}
	if filter.To != nil {
		details["to"] = filter.To
	}
	return audit.Record(ctx, s.DB, audit.Entry{Action: api.AuditActionDataExported, ActorID: caller.ID, Details: details, At: now})
}

// Write streams the file to output. It reads each batch completely before writing it, so a slow
// client holds no database connection, and it reads the next batch meanwhile.
func (e *CSVExport) Write(ctx context.Context, output io.Writer) error {
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	batches := make(chan *bytes.Buffer)
	var encodeErr error
	go func() {
		defer close(batches)
		encodeErr = e.encodeBatches(ctx, batches)
	}()
	for batch := range batches {
		if _, err := batch.WriteTo(output); err != nil {
			return fmt.Errorf("write CSV: %w", err)
		}
	}
	return encodeErr
}

func (e *CSVExport) encodeBatches(ctx context.Context, batches chan<- *bytes.Buffer) error {
	buffer := bytes.NewBufferString(byteOrderMark + strings.Join(csvHeader, ",") + "\n")
	spareBuffer := &bytes.Buffer{}
	var last csvReport
	for {
		rowCount, err := e.encodeBatch(ctx, buffer, &last)
		if err != nil {
			return err
		}
		select {
		case batches <- buffer:
		case <-ctx.Done():
			return ctx.Err()
		}
		if rowCount < exportBatchSize {
			return nil
		}
		// batches is unbuffered, so the receiver has drained the previous buffer.
		buffer, spareBuffer = spareBuffer, buffer
	}
}

// encodeBatch appends to buffer the reports that follow last, and leaves the last of them in last.
func (e *CSVExport) encodeBatch(ctx context.Context, buffer *bytes.Buffer, last *csvReport) (rowCount int, err error) {
	conditions, err := e.filter.BuildConditions(e.caller, e.now)
	if err != nil {
		return 0, err
	}
	if !last.createdAt.IsZero() {
		conditions.Add("(r.created_at, r.id) > (%s, %s)", last.createdAt, last.id)
	}
	rows, err := e.db.Query(ctx, `
		SELECT `+csvColumns+` FROM reports r JOIN zones z ON z.id = r.zone_id
		WHERE `+conditions.SQL()+fmt.Sprintf(` ORDER BY r.created_at, r.id LIMIT %d`, exportBatchSize), conditions.Arguments...)
	if err != nil {
		return 0, fmt.Errorf("select reports to export: %w", err)
	}
	writer, record := csv.NewWriter(buffer), make([]string, 0, len(csvHeader))
	_, err = pgx.ForEachRow(rows, last.listScanTargets(), func() error {
		rowCount++
		return writer.Write(last.appendFields(record, e.now))
	})
	writer.Flush()
	return rowCount, err
}
