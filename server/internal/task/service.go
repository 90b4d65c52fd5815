package task

import (
	"context"
	"fmt"
	"math"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/apperror"
	"saaf.app/server/internal/auth"
	"saaf.app/server/internal/database"
	"saaf.app/server/internal/geo"
	"saaf.app/server/internal/lifecycle/transition"
	"saaf.app/server/internal/media"
	"saaf.app/server/internal/reference"
)

const maxOpenTaskCount = 200

// Service reads tasks on behalf of a worker. It never reveals who wrote a report.
type Service struct {
	DB     *database.DB
	Signer *media.Signer
}

// viewQuery selects viewRows in the zones $1.
const viewQuery = `
	SELECT ` + recordColumns + `,
		r.reference, r.category, r.description, r.photo_ids, r.voice_id, r.lat, r.lon, r.address, r.facility_id,
		r.created_at AS reported_at, r.due_at, r.reopen_count, r.affected_count,
		(SELECT duration_seconds FROM media WHERE id = r.voice_id) AS voice_duration_seconds
	FROM tasks t
	JOIN reports r ON r.id = t.report_id
	WHERE t.zone_id = ANY($1)`

type viewRow struct {
	Record
	geo.Point
	Reference            string
	Category             api.ReportCategory
	Description          string
	PhotoIDs             []uuid.UUID
	VoiceID              *uuid.UUID
	VoiceDurationSeconds *int
	Address              string
	FacilityID           *uuid.UUID
	ReportedAt           time.Time
	DueAt                time.Time
	ReopenCount          int
	AffectedCount        int
}

// Get returns a task of the caller's zones.
func (s *Service) Get(ctx context.Context, caller auth.Caller, id uuid.UUID) (api.Task, error) {
	rows, err := s.selectRows(ctx, ` AND t.id = $2`, caller.ZoneIDs, id)
	if err != nil {
		return api.Task{}, err
	}
	if len(rows) == 0 {
		return api.Task{}, apperror.NotFound("task", id)
	}
	return s.presentTask(rows[0], caller), nil
}

// List returns the caller's active tasks and then the open ones. Each group is nearest first, or
// earliest due first without a position.
func (s *Service) List(ctx context.Context, caller auth.Caller, params api.ListTasksParams) (api.TaskList, error) {
	origin, err := reference.ParseOptionalPoint(params.Lat, params.Lon)
	if err != nil {
		return api.TaskList{}, err
	}
	const order = ` ORDER BY ST_Point(r.lon, r.lat, 4326)::geography <-> ST_Point($3, $2, 4326)::geography, r.due_at, t.id`
	ownRows, err := s.selectRows(ctx,
		` AND t.worker_id = $4 AND t.ended_at IS NULL`+order, caller.ZoneIDs, params.Lat, params.Lon, caller.ID)
	if err != nil {
		return api.TaskList{}, err
	}
	openRows, err := s.selectRows(ctx,
		` AND t.status = 'open'`+order+` LIMIT $4`, caller.ZoneIDs, params.Lat, params.Lon, maxOpenTaskCount)
	if err != nil {
		return api.TaskList{}, err
	}

	list := api.TaskList{Items: []api.Task{}}
	for _, row := range append(ownRows, openRows...) {
		view := s.presentTask(row, caller)
		if origin != nil {
			view.DistanceMeters = new(int(math.Round(geo.ComputeDistanceMeters(row.Point, *origin))))
		}
		list.Items = append(list.Items, view)
	}
	return list, nil
}

func (s *Service) selectRows(ctx context.Context, querySuffix string, arguments ...any) ([]viewRow, error) {
	rows, err := database.CollectRows(ctx, s.DB, pgx.RowToStructByName[viewRow], viewQuery+querySuffix, arguments...)
	if err != nil {
		return nil, fmt.Errorf("select tasks: %w", err)
	}
	return rows, nil
}

func (s *Service) presentTask(row viewRow, caller auth.Caller) api.Task {
	view := api.Task{
		ID:               row.ID,
		ReportID:         row.ReportID,
		ZoneID:           row.ZoneID,
		WorkerID:         row.WorkerID,
		Status:           row.Status,
		BeforePhotoURL:   s.Signer.SignOptionalURL(row.BeforePhotoID),
		AfterPhotoURL:    s.Signer.SignOptionalURL(row.AfterPhotoID),
		Note:             row.Note,
		BlockReason:      row.BlockReason,
		CreatedAt:        row.CreatedAt,
		StartDeadline:    row.StartDeadline,
		StartedAt:        row.StartedAt,
		AvailableActions: []api.TaskAction{},
		Report: api.TaskReport{
			Reference:            row.Reference,
			Category:             row.Category,
			Description:          row.Description,
			PhotoUrls:            s.Signer.SignURLs(row.PhotoIDs),
			ThumbnailURL:         s.Signer.SignThumbnailURL(row.PhotoIDs),
			VoiceURL:             s.Signer.SignOptionalURL(row.VoiceID),
			VoiceDurationSeconds: row.VoiceDurationSeconds,
			Lat:                  row.Lat,
			Lon:                  row.Lon,
			Address:              row.Address,
			FacilityID:           row.FacilityID,
			CreatedAt:            row.ReportedAt,
			DueAt:                row.DueAt,
			ReopenCount:          row.ReopenCount,
			AffectedCount:        row.AffectedCount,
		},
	}
	if row.Status == api.TaskStatusDone {
		view.DoneAt = row.EndedAt
	}
	if row.Status == api.TaskStatusOpen || row.IsHeldBy(caller.ID) {
		view.AvailableActions = transition.ListTaskActions(row.Status)
	}
	return view
}
