package open311

import (
	"math"
	"net/url"
	"strconv"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"

	"saaf.app/server/api"
	"saaf.app/server/internal/apperror"
	"saaf.app/server/internal/database"
	"saaf.app/server/internal/reportfilter"
)

const (
	maxDescriptionLength = 1000
	// GeoReport limits a list to 90 days and 1,000 requests.
	maxListPeriod = 90 * 24 * time.Hour
	maxPageSize   = 1000
	maxPageNumber = 1000
)

func newArgumentError(format string, arguments ...any) error {
	return apperror.New(apperror.KindInvalid, api.ErrorCodeValidationFailed, format, arguments...)
}

// parseReportInput ignores the arguments that identify a person, and media_url, which the server
// would have to fetch from a host of the caller's choice.
func parseReportInput(form url.Values) (input api.ReportInput, err error) {
	if form.Get("service_code") == "" {
		return input, newArgumentError("service_code is required")
	}
	found, err := findService(form.Get("service_code"))
	if err != nil {
		return input, err
	}
	input.Category = api.ReportCategory(found.Code)
	if input.Lat, err = parseDegrees(form, "lat", 90); err != nil {
		return input, err
	}
	if input.Lon, err = parseDegrees(form, "long", 180); err != nil {
		return input, err
	}
	description := strings.TrimSpace(form.Get("description"))
	if !utf8.ValidString(description) || strings.ContainsRune(description, 0) ||
		utf8.RuneCountInString(description) > maxDescriptionLength {
		return input, newArgumentError("description must be UTF-8 text of at most %d characters", maxDescriptionLength)
	}
	input.Description = &description
	return input, nil
}

func parseDegrees(form url.Values, name string, limit float64) (float64, error) {
	degrees, err := strconv.ParseFloat(strings.TrimSpace(form.Get(name)), 64)
	if err != nil || math.IsNaN(degrees) || math.Abs(degrees) > limit {
		return 0, newArgumentError("%s must be a number from -%[2]v to %[2]v", name, limit)
	}
	return degrees, nil
}

// parseListConditions selects reports aliased r. service_request_id overrides every other argument.
func parseListConditions(form url.Values, now time.Time) (conditions database.Conditions, err error) {
	if values := splitList(form, "service_request_id"); len(values) > 0 {
		ids := make([]uuid.UUID, len(values))
		for index, value := range values {
			if ids[index], err = uuid.Parse(value); err != nil {
				return conditions, newArgumentError("service_request_id %q is not a UUID", value)
			}
		}
		conditions.Add("r.id = ANY (%s)", ids)
		return conditions, nil
	}

	start, end, err := parsePeriod(form, now)
	if err != nil {
		return conditions, err
	}
	conditions.Add("r.merged_into_id IS NULL AND r.created_at BETWEEN %s AND %s", start, end)
	if codes := splitList(form, "service_code"); len(codes) > 0 {
		for _, code := range codes {
			if _, err := findService(code); err != nil {
				return conditions, err
			}
		}
		conditions.Add("r.category = ANY (%s)", codes)
	}
	return conditions, addStatusCondition(&conditions, splitList(form, "status"))
}

func addStatusCondition(conditions *database.Conditions, statuses []string) error {
	var clauses []string
	for _, status := range statuses {
		switch status {
		case statusOpen:
			clauses = append(clauses, reportfilter.UnresolvedCondition)
		case statusClosed:
			clauses = append(clauses, "NOT "+reportfilter.UnresolvedCondition)
		default:
			return newArgumentError("status %q is neither open nor closed", status)
		}
	}
	if len(clauses) > 0 {
		conditions.Add(strings.Join(clauses, " OR "))
	}
	return nil
}

// parsePeriod extends a period with one end to 90 days, and defaults to the last 90 days.
func parsePeriod(form url.Values, now time.Time) (start, end time.Time, err error) {
	if start, err = parseInstant(form, "start_date"); err != nil {
		return start, end, err
	}
	if end, err = parseInstant(form, "end_date"); err != nil {
		return start, end, err
	}
	switch {
	case start.IsZero() && end.IsZero():
		return now.Add(-maxListPeriod), now, nil
	case start.IsZero():
		return end.Add(-maxListPeriod), end, nil
	case end.IsZero():
		return start, start.Add(maxListPeriod), nil
	case end.Before(start) || end.Sub(start) > maxListPeriod:
		return start, end, newArgumentError("end_date must be from 0 to 90 days after start_date")
	}
	return start, end, nil
}

// parseInstant returns the zero time if the argument is absent.
func parseInstant(form url.Values, name string) (time.Time, error) {
	if form.Get(name) == "" {
		return time.Time{}, nil
	}
	// The plus sign of an offset arrives as a space if the caller did not escape it.
	instant, err := time.Parse(time.RFC3339, strings.ReplaceAll(form.Get(name), " ", "+"))
	if err != nil {
		return instant, newArgumentError("%s must have the form 2027-01-31T09:00:00+05:30", name)
	}
	return instant, nil
}

func parsePositiveInteger(form url.Values, name string, defaultValue, maxValue int) (int, error) {
	if form.Get(name) == "" {
		return defaultValue, nil
	}
	value, err := strconv.Atoi(form.Get(name))
	if err != nil || value < 1 || value > maxValue {
		return 0, newArgumentError("%s must be an integer from 1 to %d", name, maxValue)
	}
	return value, nil
}

func splitList(form url.Values, name string) []string {
	return strings.Fields(strings.ReplaceAll(strings.Join(form[name], ","), ",", " "))
}
