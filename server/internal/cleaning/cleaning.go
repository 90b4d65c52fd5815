// Package cleaning turns a dirty facility into a system report with a cleaning task.
package cleaning

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/apperror"
	"saaf.app/server/internal/auth"
	"saaf.app/server/internal/database"
	"saaf.app/server/internal/geo"
	"saaf.app/server/internal/lifecycle"
	"saaf.app/server/internal/notification"
	"saaf.app/server/internal/report"
	"saaf.app/server/internal/reportfilter"
)

// Service creates cleaning reports.
type Service struct {
	DB            *database.DB
	Lifecycle     *lifecycle.Service
	Notifications *notification.Service
}

type facility struct {
	geo.Point
	ID         uuid.UUID
	Name       string
	Type       api.FacilityType
	ZoneID     uuid.UUID
	AutoAssign bool
}

// CreateReport returns the facility's unresolved system report, and creates one if there is none.
func (s *Service) CreateReport(ctx context.Context, caller auth.Caller, facilityID uuid.UUID) (reportID uuid.UUID, err error) {
	err = s.DB.InTransaction(ctx, func(ctx context.Context, tx pgx.Tx) error {
		dirty, err := lockFacility(ctx, tx, facilityID)
		if err != nil {
			return err
		}
		if !caller.CanSuperviseZone(dirty.ZoneID) {
			return apperror.NotFound("facility", facilityID)
		}
		reportID, err = s.ensureReport(ctx, tx, dirty, &caller.ID)
		return err
	})
	return reportID, err
}

// HandleDirtyFacility tells the zone's supervisors that a facility has turned dirty. In a zone with
// automatic assignment it also creates the report.
func (s *Service) HandleDirtyFacility(ctx context.Context, facilityID uuid.UUID) error {
	return s.DB.InTransaction(ctx, func(ctx context.Context, tx pgx.Tx) error {
		dirty, err := lockFacility(ctx, tx, facilityID)
		if err != nil {
			return err
		}
		if dirty.AutoAssign {
			// A facility stays in its zone when the polygon shrinks away from it, but a report cannot.
			if _, err := s.ensureReport(ctx, tx, dirty, nil); err != nil && !apperror.HasCode(err, api.ErrorCodeOutsideCoverage) {
				return err
			}
		}
		supervisorIDs, err := auth.ListStaffIDs(ctx, tx, api.RoleSupervisor, &dirty.ZoneID)
		if err != nil {
			return err
		}
		params := map[string]any{"facilityId": dirty.ID, "facilityName": dirty.Name}
		for _, supervisorID := range supervisorIDs {
			if err := s.Notifications.Create(ctx, supervisorID, api.NotificationKindFacilityDirty, params); err != nil {
				return err
			}
		}
		return nil
	})
}

func lockFacility(ctx context.Context, tx pgx.Tx, id uuid.UUID) (facility, error) {
	locked, err := database.CollectOneRow(ctx, tx, pgx.RowToStructByName[facility], `
		SELECT f.id, f.name, f.type, f.lat, f.lon, f.zone_id, z.auto_assign
		FROM facilities f JOIN zones z ON z.id = f.zone_id
		WHERE f.id = $1 AND f.archived_at IS NULL
		FOR NO KEY UPDATE OF f`, id)
	if errors.Is(err, pgx.ErrNoRows) {
		return facility{}, apperror.NotFound("facility", id)
	}
	if err != nil {
		return facility{}, fmt.Errorf("lock facility %s: %w", id, err)
	}
	return locked, nil
}

func (s *Service) ensureReport(ctx context.Context, tx pgx.Tx, dirty facility, byUserID *uuid.UUID) (uuid.UUID, error) {
	existingID, err := database.CollectOneRow(ctx, tx, pgx.RowTo[uuid.UUID],
		`SELECT r.id FROM reports r WHERE r.facility_id = $1 AND `+reportfilter.UnresolvedCondition, dirty.ID)
	if !errors.Is(err, pgx.ErrNoRows) {
		return existingID, err
	}
	submission := report.Submission{FacilityID: &dirty.ID, Category: api.ReportCategoryOther, Description: dirty.Name, Pin: dirty.Point}
	if dirty.Type == api.FacilityTypeToilet || dirty.Type == api.FacilityTypeUrinal {
		submission.Category = api.ReportCategoryDirtyToilet
	}
	return s.Lifecycle.SubmitSystemReport(ctx, tx, submission, byUserID)
}
