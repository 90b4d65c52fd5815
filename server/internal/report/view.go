package report

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"saaf.app/server/api"
	"saaf.app/server/internal/auth"
	"saaf.app/server/internal/lifecycle/transition"
)

// viewQuery selects viewRows. $1 is the caller, and $2 says whether to include the timeline.
const viewQuery = `
	SELECT ` + recordColumns + `,
		r.source, r.client_id, r.facility_id, r.description, r.photo_ids, r.voice_id, r.address, r.created_at,
		r.updated_at, r.due_at, r.sla_hours, r.resolution_seconds, r.affected_count, z.name AS zone_name,
		t.before_photo_id, t.after_photo_id,
		(SELECT duration_seconds FROM media WHERE id = r.voice_id) AS voice_duration_seconds,
		(SELECT true FROM report_followers WHERE report_id = r.id AND user_id = $1) IS NOT NULL AS is_following,
		-- 'admin' sorts before 'supervisor'.
		(SELECT min(level) FROM escalations WHERE subject_id = r.id) AS escalation_level,
		ARRAY(SELECT unnest(late_photo_ids) FROM tasks WHERE report_id = r.id) AS late_photo_ids,
		CASE WHEN t.id IS NOT NULL THEN json_build_object(
			'id', t.id, 'status', t.status, 'isAutomatic', t.is_automatic, 'workerId', t.worker_id,
			'workerName', (SELECT display_name FROM users WHERE id = t.worker_id),
			'blockReason', t.block_reason, 'note', t.note, 'endDistanceMeters', t.end_distance_meters)
		END AS task,
		CASE WHEN $2 THEN (
			SELECT json_agg(json_build_object(
				'id', e.id, 'action', e.action, 'from', e.from_status, 'to', e.to_status, 'at', e.at, 'note', e.note,
				'blockReason', e.block_reason, 'byUserId', e.by_user_id,
				'byName', (SELECT display_name FROM users WHERE id = e.by_user_id),
				'workerName', (SELECT display_name FROM users WHERE id = e.worker_id)
			) ORDER BY e.position)
			FROM status_events e WHERE e.report_id = r.id)
		END AS timeline
	FROM reports r
	JOIN zones z ON z.id = r.zone_id
	LEFT JOIN tasks t ON t.id = r.task_id`

// viewRow holds everything about a report, before the viewer's rights are applied.
type viewRow struct {
	Record
	Source               api.ReportSource
	ClientID             *string
	FacilityID           *uuid.UUID
	Description          string
	PhotoIDs             []uuid.UUID
	VoiceID              *uuid.UUID
	VoiceDurationSeconds *int
	Address              string
	ZoneName             string
	CreatedAt            time.Time
	UpdatedAt            time.Time
	DueAt                time.Time
	SLAHours             int
	ResolutionSeconds    *int
	AffectedCount        int
	BeforePhotoID        *uuid.UUID
	AfterPhotoID         *uuid.UUID
	LatePhotoIDs         []uuid.UUID
	IsFollowing          bool
	EscalationLevel      *api.EscalationLevel
	Task                 *api.ReportTask
	Timeline             []eventRow
}

type eventRow struct {
	api.StatusEvent
	ByUserID uuid.UUID `json:"byUserId"`
}

func (row viewRow) isVisibleTo(caller auth.Caller) bool {
	return row.IsWrittenBy(caller.ID) || row.IsFollowing || caller.CanSuperviseZone(row.ZoneID)
}

// presentReport starts from what a follower may see, and adds what the caller's relations allow.
func (s *Service) presentReport(row viewRow, caller auth.Caller) api.Report {
	view := s.presentToFollower(row)
	isSupervisor := caller.CanSuperviseZone(row.ZoneID)
	var actor transition.Actor
	if row.IsWrittenBy(caller.ID) {
		actor |= transition.Author
		view.IsAuthor = true
		view.ClientID = row.ClientID
	}
	if isSupervisor {
		actor |= transition.Supervisor
		view.Task = row.Task
		view.EscalationLevel = row.EscalationLevel
		view.ReviewReasons = omitEmpty(row.ReviewReasons)
		view.LatePhotoUrls = omitEmpty(s.Signer.SignURLs(row.LatePhotoIDs))
	}
	if view.IsAuthor || isSupervisor {
		view.Description = row.Description
		view.PhotoUrls = s.Signer.SignURLs(row.PhotoIDs)
		view.ThumbnailURL = s.Signer.SignThumbnailURL(row.PhotoIDs)
		view.VoiceURL = s.Signer.SignOptionalURL(row.VoiceID)
		view.VoiceDurationSeconds = row.VoiceDurationSeconds
	}
	view.AvailableActions = transition.ListReportActions(row.State(), actor, s.Clock.Now())
	if slices.Contains(view.AvailableActions, api.ReportActionReopen) {
		view.ReopenDeadline = new(row.ResolvedAt.Add(transition.ReopenPeriod))
	}
	view.Timeline = omitEmpty(presentTimeline(row.Timeline, caller.ID, isSupervisor))
	return view
}

func (s *Service) presentToFollower(row viewRow) api.Report {
	return api.Report{
		ID:                row.ID,
		Reference:         row.Reference,
		Source:            row.Source,
		FacilityID:        row.FacilityID,
		Category:          row.Category,
		PhotoUrls:         []string{},
		Lat:               row.Lat,
		Lon:               row.Lon,
		Address:           row.Address,
		ZoneID:            row.ZoneID,
		ZoneName:          row.ZoneName,
		Status:            row.Status,
		RejectReason:      row.RejectReason,
		CreatedAt:         row.CreatedAt,
		UpdatedAt:         row.UpdatedAt,
		AssignedAt:        row.AssignedAt,
		ResolvedAt:        row.ResolvedAt,
		ConfirmedAt:       row.ConfirmedAt,
		DueAt:             row.DueAt,
		SLAHours:          row.SLAHours,
		ResolutionSeconds: row.ResolutionSeconds,
		ReopenCount:       row.ReopenCount,
		BeforePhotoURL:    s.Signer.SignOptionalURL(row.BeforePhotoID),
		AfterPhotoURL:     s.Signer.SignOptionalURL(row.AfterPhotoID),
		AffectedCount:     row.AffectedCount,
		MergedIntoID:      row.MergedIntoID,
		IsFollowing:       row.IsFollowing,
	}
}

var (
	// authorActions never show who acted, even to a supervisor.
	authorActions = []api.ReportAction{
		api.ReportActionSubmit, api.ReportActionWithdraw, api.ReportActionReopen, api.ReportActionConfirm,
	}
	// publicNoteActions have a note that is written for the citizen.
	publicNoteActions = []api.ReportAction{api.ReportActionReject, api.ReportActionComplete}
)

func presentTimeline(rows []eventRow, callerID uuid.UUID, isSupervisor bool) []api.StatusEvent {
	var events []api.StatusEvent
	for _, row := range rows {
		event := row.StatusEvent
		if slices.Contains(authorActions, event.Action) {
			event.ByName = nil
		}
		if !isSupervisor {
			if event.Action == api.ReportActionClearReview {
				continue
			}
			event.ByName, event.WorkerName = nil, nil
			if row.ByUserID != callerID && !slices.Contains(publicNoteActions, event.Action) {
				event.Note = nil
			}
		}
		events = append(events, event)
	}
	return events
}

func omitEmpty[T any](values []T) *[]T {
	if len(values) == 0 {
		return nil
	}
	return &values
}
