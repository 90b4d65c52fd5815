// Package lifecycle runs every change to a report or task. A change locks the report, consults the
// tables in package transition, and commits the new state, its StatusEvent and its notifications
// in one transaction.
package lifecycle

import (
	"context"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/clock"
	"saaf.app/server/internal/database"
	"saaf.app/server/internal/jobs"
	"saaf.app/server/internal/lifecycle/transition"
	"saaf.app/server/internal/live"
	"saaf.app/server/internal/notification"
	"saaf.app/server/internal/report"
)

// The jobs that a change enqueues. Packages dispatch and verification handle them.
const (
	JobTypeDispatchZone = "dispatch:zone"
	JobTypeVerifyTask   = "verification:task"
)

// Service changes reports and tasks.
type Service struct {
	DB            *database.DB
	Clock         clock.Clock
	Notifications *notification.Service
	Broker        *live.Broker
	Queue         jobs.Queue
}

// statusNotifications names what subscribers are told when a report enters a status.
var statusNotifications = map[api.ReportStatus]api.NotificationKind{
	api.ReportStatusSubmitted:  api.NotificationKindReportReopened,
	api.ReportStatusAssigned:   api.NotificationKindReportAssigned,
	api.ReportStatusInProgress: api.NotificationKindReportInProgress,
	api.ReportStatusResolved:   api.NotificationKindReportResolved,
	api.ReportStatusRejected:   api.NotificationKindReportRejected,
	api.ReportStatusWithdrawn:  api.NotificationKindReportWithdrawn,
}

// dispatchActions add work to a zone, or free a worker's capacity.
var dispatchActions = []api.ReportAction{
	api.ReportActionReopen, api.ReportActionRelease, api.ReportActionComplete, api.ReportActionBlock, api.ReportActionReject,
}

// applyAction performs the event's action on a locked report.
func (s *Service) applyAction(ctx context.Context, tx pgx.Tx, record *report.Record, event report.Event) error {
	previousStatus := record.Status
	nextStatus, err := transition.GetNextReportStatus(record.State(), event.Action, s.Clock.Now())
	if err != nil {
		return err
	}
	record.Status = nextStatus
	applyEffects(record, event)
	if record.AutoAssign && slices.Contains(dispatchActions, event.Action) {
		s.enqueueDispatch(ctx, record.ZoneID)
	}
	var kind api.NotificationKind
	if nextStatus != previousStatus {
		kind = statusNotifications[nextStatus]
	}
	return s.saveAndNotify(ctx, tx, record, previousStatus, event, kind)
}

// applyEffects sets the fields, other than the status, that an action changes.
func applyEffects(record *report.Record, event report.Event) {
	switch event.Action {
	case api.ReportActionAssign, api.ReportActionReassign:
		record.AssignedAt, record.IsBlocked = &event.At, false
	case api.ReportActionBlock:
		record.IsBlocked = true
	case api.ReportActionComplete:
		record.ResolvedAt = &event.At
	case api.ReportActionReject:
		record.RejectedAt, record.RejectReason, record.IsBlocked = &event.At, event.Note, false
	case api.ReportActionReopen:
		record.Progress = report.Progress{Status: record.Status, ReopenCount: record.ReopenCount + 1}
		record.ReviewReasons = nil
	case api.ReportActionConfirm:
		record.ConfirmedAt = &event.At
	case api.ReportActionClearReview:
		record.ReviewReasons = nil
	default:
	}
}

// saveAndNotify stores the record and the event, and tells the subscribers. An empty kind sends live events only.
func (s *Service) saveAndNotify(
	ctx context.Context, tx pgx.Tx, record *report.Record, previousStatus api.ReportStatus,
	event report.Event, kind api.NotificationKind,
) error {
	subscribers, err := report.Save(ctx, tx, record, previousStatus, event, s.Clock.Now())
	if err != nil {
		return err
	}
	userIDsByReport := map[uuid.UUID][]uuid.UUID{record.ID: nil}
	if event.WorkerID != nil {
		userIDsByReport[record.ID] = []uuid.UUID{*event.WorkerID}
	}
	for _, subscriber := range subscribers {
		userIDsByReport[subscriber.ReportID] = append(userIDsByReport[subscriber.ReportID], subscriber.UserID)
		if kind == "" {
			continue
		}
		params := map[string]any{"reportId": subscriber.ReportID, "reference": subscriber.Reference, "category": subscriber.Category}
		if err := s.Notifications.Create(ctx, subscriber.UserID, kind, params); err != nil {
			return err
		}
	}
	for reportID, userIDs := range userIDsByReport {
		s.PublishChange(ctx, reportID, record.ZoneID, userIDs...)
	}
	return nil
}

// PublishChange tells the zone's dashboards and the users that a report has changed.
func (s *Service) PublishChange(ctx context.Context, reportID, zoneID uuid.UUID, userIDs ...uuid.UUID) {
	s.Broker.Publish(ctx, live.Event{Type: api.LiveEventTypeReportChanged, ID: reportID, ZoneID: zoneID, UserIDs: userIDs})
}

// notifyWorker tells a worker about the record's latest task. It does nothing if workerID is nil.
func (s *Service) notifyWorker(ctx context.Context, workerID *uuid.UUID, kind api.NotificationKind, record *report.Record) error {
	if workerID == nil {
		return nil
	}
	return s.Notifications.Create(ctx, *workerID, kind, map[string]any{
		"taskId": record.TaskID, "reportId": record.ID, "reference": record.Reference, "category": record.Category,
	})
}

func (s *Service) enqueueDispatch(ctx context.Context, zoneID uuid.UUID) {
	jobs.EnqueueAfterCommit(ctx, s.Queue, jobs.Job{Type: JobTypeDispatchZone, ID: zoneID})
}

// trimNote returns nil for a missing or blank note.
func trimNote(note *string) *string {
	if note == nil || strings.TrimSpace(*note) == "" {
		return nil
	}
	return new(strings.TrimSpace(*note))
}
