// Package importer turns an administrator's data files into zones, areas, facilities,
// help centers, collection slots and staff accounts. A preview and a commit run the same checks.
package importer

import (
	"context"
	"errors"
	"fmt"
	"io"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/account"
	"saaf.app/server/internal/apperror"
	"saaf.app/server/internal/audit"
	"saaf.app/server/internal/auth"
	"saaf.app/server/internal/clock"
	"saaf.app/server/internal/database"
	"saaf.app/server/internal/datafile"
	"saaf.app/server/internal/jobs"
)

const (
	uploadLifetime = 24 * time.Hour
	batchSize      = 2000
)

// Service runs the steps of an import.
type Service struct {
	DB       *database.DB
	Clock    clock.Clock
	Accounts *account.Service
}

// importRun is an uploaded file with the settings of one preview or commit.
type importRun struct {
	service  *Service
	querier  database.Querier
	kindName api.ImportKind
	kind     kind
	table    *datafile.Table
	settings api.ImportSettings
}

// ListJobs returns the job that deletes old uploads, which may hold staff contacts.
func (s *Service) ListJobs() []jobs.Definition {
	return []jobs.Definition{jobs.DefineRecurring("import:expire", "@every 1h", func(ctx context.Context) error {
		_, err := s.DB.Exec(ctx, `DELETE FROM imports WHERE created_at < $1`, s.Clock.Now().Add(-uploadLifetime))
		return err
	})}
}

// Upload stores a readable file and suggests how its columns map to fields.
func (s *Service) Upload(ctx context.Context, params api.UploadImportParams, body io.Reader) (api.ImportFile, error) {
	content, err := io.ReadAll(body)
	if err != nil {
		return api.ImportFile{}, fmt.Errorf("read the uploaded file: %w", err)
	}
	kind := kinds[params.Kind]
	table, err := kind.readFile(params.FileName, content)
	if err != nil {
		return api.ImportFile{}, err
	}
	file := api.ImportFile{ID: database.NewID(), RowCount: len(table.Rows), Columns: describeColumns(table), Fields: kind.fields}
	file.SuggestedMapping = kind.suggestMapping(table, file.Columns)
	if table.SheetName != "" {
		file.SheetName = &table.SheetName
	}
	if table.UnreadFromLine > 0 {
		file.UnreadFromLine = &table.UnreadFromLine
	}
	_, err = s.DB.Exec(ctx, `INSERT INTO imports (id, kind, file_name, content, created_at) VALUES ($1, $2, $3, $4, $5)`,
		file.ID, params.Kind, params.FileName, content, s.Clock.Now())
	return file, err
}

// Preview returns what Commit would do with the same settings.
func (s *Service) Preview(ctx context.Context, id uuid.UUID, settings api.ImportSettings) (api.ImportPreview, error) {
	run, err := s.startRun(ctx, id, settings)
	if err != nil {
		return api.ImportPreview{}, err
	}
	records, err := run.checkRows(ctx)
	if err != nil {
		return api.ImportPreview{}, err
	}
	return buildPreview(records), nil
}

// Commit writes every valid row, or none if a write fails.
func (s *Service) Commit(ctx context.Context, id uuid.UUID, settings api.ImportSettings) (api.ImportCounts, error) {
	var counts api.ImportCounts
	s.saveProgress(ctx, id, 0)
	run, err := s.startRun(ctx, id, settings)
	if err != nil {
		return counts, err
	}
	err = s.DB.InTransaction(ctx, func(ctx context.Context, tx pgx.Tx) error {
		// Two commits at once would each find no stored rows, and both insert.
		if err := database.LockName(ctx, tx, "import"); err != nil {
			return err
		}
		records, err := run.checkRows(ctx)
		if err != nil {
			return err
		}
		counts = countOutcomes(records)
		if err := run.writeBatches(ctx, id, listValidRecords(records)); err != nil {
			return err
		}
		return audit.Record(ctx, tx, audit.Entry{
			Action: api.AuditActionDataImported, ActorID: auth.GetCaller(ctx).ID, At: s.Clock.Now(),
			Details: map[string]any{"kind": run.kindName, "createdCount": counts.CreatedCount, "updatedCount": counts.UpdatedCount},
		})
	})
	return counts, err
}

// GetProgress returns the share of rows that the latest commit has written.
func (s *Service) GetProgress(ctx context.Context, id uuid.UUID) (api.ImportProgress, error) {
	var progress api.ImportProgress
	err := s.DB.QueryRow(ctx, `SELECT progress_percent FROM imports WHERE id = $1`, id).Scan(&progress.Percent)
	if errors.Is(err, pgx.ErrNoRows) {
		return progress, apperror.NotFound("import", id)
	}
	return progress, err
}

// saveProgress writes outside the transaction of ctx, so that other requests see it. Progress is
// advisory, so a busy pool costs the commit a second at most.
func (s *Service) saveProgress(ctx context.Context, id uuid.UUID, percent int) {
	ctx, cancel := context.WithTimeout(ctx, time.Second)
	defer cancel()
	_, _ = s.DB.Pool().Exec(ctx, `UPDATE imports SET progress_percent = $2 WHERE id = $1`, id, percent)
}

func (s *Service) startRun(ctx context.Context, id uuid.UUID, settings api.ImportSettings) (*importRun, error) {
	run := &importRun{service: s, querier: s.DB, settings: settings}
	var fileName string
	var content []byte
	var hasSource bool
	err := s.DB.QueryRow(ctx, `
		SELECT kind, file_name, content, EXISTS (SELECT FROM citations WHERE id = $2) FROM imports WHERE id = $1`,
		id, settings.SourceID).Scan(&run.kindName, &fileName, &content, &hasSource)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, apperror.NotFound("import", id)
	}
	if err != nil {
		return nil, fmt.Errorf("load import %s: %w", id, err)
	}
	if settings.SourceID != nil && !hasSource {
		return nil, apperror.InvalidField("sourceId", api.FieldErrorCodeInvalid, "citation %s does not exist", settings.SourceID)
	}
	run.kind = kinds[run.kindName]
	if run.table, err = run.kind.readFile(fileName, content); err != nil {
		return nil, err
	}
	return run, run.kind.validateSettings(run.table, settings)
}

func (run *importRun) checkRows(ctx context.Context) ([]*record, error) {
	records := run.kind.parseTable(run.table, run.settings)
	return records, run.kind.resolveRecords(ctx, run, listValidRecords(records))
}

func (run *importRun) writeBatches(ctx context.Context, id uuid.UUID, records []*record) error {
	writtenCount := 0
	for batch := range slices.Chunk(records, batchSize) {
		if err := run.kind.writeRecords(ctx, run, batch); err != nil {
			return fmt.Errorf("write %s from row %d: %w", run.kindName, batch[0].rowNumber, err)
		}
		writtenCount += len(batch)
		run.service.saveProgress(ctx, id, 100*writtenCount/len(records))
	}
	return nil
}

// encodeRecords returns the input of jsonb_to_recordset: the fields, id and parent_id.
func encodeRecords(records []*record) []map[string]string {
	encoded := make([]map[string]string, len(records))
	for index, current := range records {
		id := current.storedID
		if id == uuid.Nil {
			id = database.NewID()
		}
		encoded[index] = current.copyValues()
		encoded[index]["id"] = id.String()
		if len(current.parentIDs) > 0 {
			encoded[index]["parent_id"] = current.parentIDs[0].String()
		}
	}
	return encoded
}
