package lifecycle

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/media"
	"saaf.app/server/internal/report"
	"saaf.app/server/internal/zone"
)

// SubmitReport creates a citizen's report. clientID is the request's Idempotency-Key, or nil.
func (s *Service) SubmitReport(ctx context.Context, authorID uuid.UUID, clientID *string, input api.ReportInput) (uuid.UUID, error) {
	submission, err := report.ParseInput(input)
	if err != nil {
		return uuid.Nil, err
	}
	submission.Source, submission.AuthorID, submission.ClientID = api.ReportSourceCitizen, &authorID, clientID
	var id uuid.UUID
	err = s.DB.InTransaction(ctx, func(ctx context.Context, tx pgx.Tx) error {
		if err := report.CheckHourlyLimit(ctx, tx, authorID, s.Clock.Now()); err != nil {
			return err
		}
		if err := s.attachMedia(ctx, tx, &submission, input); err != nil {
			return err
		}
		id, err = s.insertReport(ctx, tx, submission)
		return err
	})
	return id, err
}

// SubmitExternalReport creates a report without an author or media, for an Open311 client.
func (s *Service) SubmitExternalReport(ctx context.Context, input api.ReportInput) (uuid.UUID, error) {
	input.PhotoUrls, input.VoiceURL = nil, nil
	submission, err := report.ParseInput(input)
	if err != nil {
		return uuid.Nil, err
	}
	submission.Source = api.ReportSourceOpen311
	var id uuid.UUID
	err = s.DB.InTransaction(ctx, func(ctx context.Context, tx pgx.Tx) error {
		id, err = s.insertReport(ctx, tx, submission)
		return err
	})
	return id, err
}

// SubmitSystemReport creates a report without an author, and an open task for it. byUserID is the
// supervisor who asked for it, or nil.
func (s *Service) SubmitSystemReport(ctx context.Context, tx pgx.Tx, submission report.Submission, byUserID *uuid.UUID) (uuid.UUID, error) {
	submission.Source = api.ReportSourceSystem
	id, err := s.insertReport(ctx, tx, submission)
	if err != nil {
		return uuid.Nil, err
	}
	record, err := report.Lock(ctx, tx, id)
	if err != nil {
		return uuid.Nil, err
	}
	return id, s.assignNewTask(ctx, tx, record, nil, byUserID)
}

func (s *Service) attachMedia(ctx context.Context, tx pgx.Tx, submission *report.Submission, input api.ReportInput) error {
	authorID, now := *submission.AuthorID, s.Clock.Now()
	if input.PhotoUrls != nil {
		ids, err := media.Attach(ctx, tx, authorID, "photoUrls", api.MediaKindPhoto, *input.PhotoUrls, now)
		if err != nil {
			return err
		}
		submission.PhotoIDs = ids
	}
	if input.VoiceURL != nil {
		ids, err := media.Attach(ctx, tx, authorID, "voiceUrl", api.MediaKindVoice, []string{*input.VoiceURL}, now)
		if err != nil {
			return err
		}
		submission.VoiceID = &ids[0]
	}
	return nil
}

func (s *Service) insertReport(ctx context.Context, tx pgx.Tx, submission report.Submission) (uuid.UUID, error) {
	location, err := zone.Locate(ctx, tx, submission.Pin.Lat, submission.Pin.Lon)
	if err != nil {
		return uuid.Nil, err
	}
	id, err := report.Insert(ctx, tx, submission, location, s.Clock.Now())
	if err != nil {
		return uuid.Nil, err
	}
	s.PublishChange(ctx, id, location.ZoneID)
	if location.AutoAssign {
		s.enqueueDispatch(ctx, location.ZoneID)
	}
	return id, nil
}
