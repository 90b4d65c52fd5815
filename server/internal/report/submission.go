package report

import (
	"context"
	"fmt"
	"math"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/apperror"
	"saaf.app/server/internal/database"
	"saaf.app/server/internal/geo"
	"saaf.app/server/internal/zone"
)

const (
	minDescriptionLength = 10
	maxPinDistanceMeters = 200
	maxReportsPerHour    = 100
)

// Submission is the content of a new report.
type Submission struct {
	Source      api.ReportSource
	AuthorID    *uuid.UUID
	ClientID    *string
	FacilityID  *uuid.UUID
	Category    api.ReportCategory
	Description string
	PhotoIDs    []uuid.UUID
	VoiceID     *uuid.UUID
	Pin         geo.Point
}

// ParseInput applies the rules that the contract cannot express. The caller attaches the media.
func ParseInput(input api.ReportInput) (Submission, error) {
	submission := Submission{Category: input.Category, Pin: geo.Point{Lat: input.Lat, Lon: input.Lon}}
	if input.Description != nil {
		submission.Description = strings.TrimSpace(*input.Description)
	}
	hasMedia := input.VoiceURL != nil || (input.PhotoUrls != nil && len(*input.PhotoUrls) > 0)
	if !hasMedia && utf8.RuneCountInString(submission.Description) < minDescriptionLength {
		return Submission{}, apperror.New(apperror.KindInvalid, api.ErrorCodeReportEmpty,
			"a report needs photoUrls, voiceUrl or a description of %d characters", minDescriptionLength).
			WithField("description", api.FieldErrorCodeTooShort, map[string]any{"minLength": minDescriptionLength})
	}
	if (input.FixLat == nil) != (input.FixLon == nil) {
		return Submission{}, apperror.InvalidField("fixLat", api.FieldErrorCodeInvalid, "fixLat and fixLon go together")
	}
	if input.FixLat == nil {
		return submission, nil
	}
	distanceMeters := math.Round(geo.ComputeDistanceMeters(submission.Pin, geo.Point{Lat: *input.FixLat, Lon: *input.FixLon}))
	if distanceMeters > maxPinDistanceMeters {
		return Submission{}, apperror.New(apperror.KindInvalid, api.ErrorCodePinTooFar,
			"the pin is %.0f m from the fix; the limit is %d m", distanceMeters, maxPinDistanceMeters).
			WithParam("distanceMeters", distanceMeters).WithParam("maxDistanceMeters", maxPinDistanceMeters).
			WithField("lat", api.FieldErrorCodeOutOfRange, nil)
	}
	return submission, nil
}

// CheckHourlyLimit refuses an author who has reached the limit. Concurrent submissions can exceed
// it by their number, which is cheaper than a lock on every submission.
func CheckHourlyLimit(ctx context.Context, querier database.Querier, authorID uuid.UUID, now time.Time) error {
	var reportCount int
	var oldestCreatedAt *time.Time
	err := querier.QueryRow(ctx, `SELECT count(*), min(created_at) FROM reports WHERE author_id = $1 AND created_at > $2`,
		authorID, now.Add(-time.Hour)).Scan(&reportCount, &oldestCreatedAt)
	if err != nil {
		return fmt.Errorf("count recent reports: %w", err)
	}
	if reportCount >= maxReportsPerHour {
		return apperror.RateLimited(oldestCreatedAt.Add(time.Hour).Sub(now), "the limit is %d reports an hour", maxReportsPerHour)
	}
	return nil
}

// Insert stores a submitted report with its first event, and returns its id.
func Insert(ctx context.Context, tx pgx.Tx, submission Submission, location zone.Location, now time.Time) (uuid.UUID, error) {
	id := database.NewID()
	_, err := tx.Exec(ctx, `
		WITH inserted AS (
			INSERT INTO reports (id, source, author_id, client_id, facility_id, category, description, photo_ids, voice_id,
				lat, lon, zone_id, address, sla_hours, due_at, created_at, updated_at, status)
			VALUES ($1, $2, $3, $4, $5, $6, $7, coalesce($8::uuid[], '{}'), $9, $10, $11, $12, $13, $14, $15, $16, $16, 'submitted')
		)
		INSERT INTO status_events (id, report_id, action, to_status, by_user_id, at)
		VALUES ($17, $1, 'submit', 'submitted', $3, $16)`,
		id, submission.Source, submission.AuthorID, submission.ClientID, submission.FacilityID, submission.Category,
		submission.Description, submission.PhotoIDs, submission.VoiceID, submission.Pin.Lat, submission.Pin.Lon,
		location.ZoneID, location.Address, location.SLAHours, now.Add(time.Duration(location.SLAHours)*time.Hour), now,
		database.NewID())
	if err != nil {
		return uuid.Nil, fmt.Errorf("insert report: %w", err)
	}
	return id, nil
}
