package schedule

import (
	"context"
	"log/slog"
	"net/http"
	"strings"
	"time"

	ics "github.com/arran4/golang-ical"
	"github.com/google/uuid"

	"saaf.app/server/api"
	"saaf.app/server/internal/apperror"
	"saaf.app/server/internal/area"
	"saaf.app/server/internal/translation"
)

// CalendarPath precedes "{areaId}.ics" in the path of an area's iCalendar feed.
const CalendarPath = "/calendars/"

const (
	calendarPastDayCount   = 7
	calendarFutureDayCount = 120
	// Slots have no end time, and calendar apps draw an event without one poorly.
	eventDuration   = time.Hour
	refreshInterval = "PT12H"
)

// ServeCalendar answers a request for an area's feed. It is public: calendar apps cannot sign in.
func (s *Service) ServeCalendar(writer http.ResponseWriter, request *http.Request) {
	areaID, err := uuid.Parse(strings.TrimSuffix(strings.TrimPrefix(request.URL.Path, CalendarPath), ".ics"))
	if err != nil {
		http.NotFound(writer, request)
		return
	}
	calendar, err := s.buildCalendar(request.Context(), areaID, translation.SelectCatalog(request))
	if apperror.HasCode(err, api.ErrorCodeNotFound) {
		http.NotFound(writer, request)
		return
	}
	if err != nil {
		slog.ErrorContext(request.Context(), "build calendar", "error", err)
		http.Error(writer, http.StatusText(http.StatusInternalServerError), http.StatusInternalServerError)
		return
	}
	writer.Header().Set("Content-Type", "text/calendar; charset=utf-8")
	writer.Header().Set("Cache-Control", "no-cache")
	if err := calendar.SerializeTo(writer, ics.WithNewLineWindows); err != nil {
		slog.WarnContext(request.Context(), "write calendar", "error", err)
	}
}

// buildCalendar lists each collection as an event in UTC. Recurrence rules with exceptions would be
// shorter, but calendar apps disagree on them. A moved collection keeps its UID.
func (s *Service) buildCalendar(ctx context.Context, areaID uuid.UUID, catalog translation.Catalog) (*ics.Calendar, error) {
	now := s.Clock.Now()
	dates := listDates(now.AddDate(0, 0, -calendarPastDayCount), calendarPastDayCount+calendarFutureDayCount)
	calendarArea, err := area.Get(ctx, s.DB, areaID)
	if err != nil {
		return nil, err
	}
	slots, changes, err := s.loadRules(ctx, calendarArea, dates)
	if err != nil {
		return nil, err
	}

	calendar := ics.NewCalendarFor("Saaf")
	calendar.SetName(catalog.Translate("calendar.name") + ": " + calendarArea.Name)
	calendar.SetXWRTimezone(now.Location().String())
	calendar.SetRefreshInterval(refreshInterval)
	calendar.SetXPublishedTTL(refreshInterval)
	for _, occurrence := range listOccurrences(slots, changes, dates) {
		date, isHeld := occurrence.getActualDate()
		if !isHeld {
			continue
		}
		startsAt := occurrence.slot.getStartInstant(date, now.Location())
		event := calendar.AddEvent(occurrence.slot.ID.String() + "-" + occurrence.regularDate.Format("20060102") + "@saaf.app")
		event.SetDtStampTime(now)
		event.SetStartAt(startsAt)
		event.SetEndAt(startsAt.Add(eventDuration))
		event.SetSummary(catalog.TranslateEnum("wasteType", occurrence.slot.WasteType))
		event.SetLocation(calendarArea.Name + ", " + calendarArea.ZoneName)
		event.SetTimeTransparency(ics.TransparencyTransparent)
		if occurrence.change != nil {
			event.SetDescription(occurrence.change.Reason)
		}
	}
	return calendar, nil
}
