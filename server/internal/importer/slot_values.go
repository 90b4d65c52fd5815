package importer

import (
	"fmt"
	"math"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/xuri/excelize/v2"

	"saaf.app/server/api"
)

const daysPerWeek = 7

var (
	// parseWeekday counts from Sunday as 0; 7 is also Sunday, as in ISO 8601.
	parseWeekday = newKeywordParser(
		newKeyword("0", `^(0|7|sun(days?)?|रवि(वार)?)$`),
		newKeyword("1", `^(1|mon(days?)?|सोम(वार)?)$`),
		newKeyword("2", `^(2|tue(s|sdays?)?|मंगल(वार)?)$`),
		newKeyword("3", `^(3|wed(nesdays?)?|बुध(वार)?)$`),
		newKeyword("4", `^(4|thu(rs?|rsdays?)?|गुरु(वार)?)$`),
		newKeyword("5", `^(5|fri(days?)?|शुक्र(वार)?)$`),
		newKeyword("6", `^(6|sat(urdays?)?|शनि(वार)?)$`),
	)
	parseWasteType = newKeywordParser(
		newKeyword(api.WasteTypeMixed, `mixed|wet (and )?dry|dry (and )?wet|मिश्रित`),
		newKeyword(api.WasteTypeHazardous, `^(domestic )?hazardous|खतरनाक`),
		newKeyword(api.WasteTypeWet, `^(wet|organic)\b|गीला`),
		newKeyword(api.WasteTypeDry, `^(dry|recyclable)\b|सूखा`),
	)

	dailyPattern       = regexp.MustCompile(`(?i)^(daily|every ?day|all days|रोज़?|प्रतिदिन)$`)
	listSeparator      = regexp.MustCompile(`(?i) ?(?:[,;/&|]|\band\b) ?`)
	rangeSeparator     = regexp.MustCompile(`(?i) ?(?:[-–]|\bto\b) ?`)
	timePattern        = regexp.MustCompile(`(?i)^(\d{1,2})(?:[:.]?(\d{2}))?(?::\d{2})? ?(?:([ap])\.? ?m\.?|hrs?\.?)?$`)
	dayFirstLayouts    = []string{"2/1/2006", "2-1-2006", "2.1.2006"}
	unambiguousLayouts = []string{time.DateOnly, time.DateTime, "2006/1/2", "2 Jan 2006", "2 January 2006", "2-Jan-2006", "2-Jan-06", "Jan 2, 2006"}
)

// parseWeekdays reads "Tue", "Mon, Wed and Fri", "Mon-Sat" or "Daily" into a list such as "1,3,5".
func parseWeekdays(cell string) (string, bool) {
	if dailyPattern.MatchString(cell) {
		cell = "0-6"
	}
	var weekdays []string
	for _, item := range listSeparator.Split(normalizeNumber(cell), -1) {
		ends := rangeSeparator.Split(item, -1)
		first, isFirstValid := parseWeekday(ends[0])
		last, isLastValid := parseWeekday(ends[len(ends)-1])
		// "Mon-Wed-Fri" is a list, and is refused so that it is not read as a range.
		if !isFirstValid || !isLastValid || len(ends) > 2 {
			return "", false
		}
		weekdays = append(weekdays, first)
		for day := int(first[0] - '0'); weekdays[len(weekdays)-1] != last; {
			day = (day + 1) % daysPerWeek
			weekdays = append(weekdays, strconv.Itoa(day))
		}
	}
	slices.Sort(weekdays)
	return strings.Join(slices.Compact(weekdays), ","), true
}

// parseTime reads "7:00", "7.30 pm" or "0730 hrs", or a spreadsheet's fraction of a day, as HH:mm.
func (p rowParser) parseTime(cell string) (string, bool) {
	if fraction, err := strconv.ParseFloat(cell, 64); err == nil && p.table.HasSerialDates && fraction >= 0 && fraction < 1 {
		return time.Time{}.Add(time.Duration(math.Round(fraction*24*60)) * time.Minute).Format("15:04"), true
	}
	match := timePattern.FindStringSubmatch(normalizeNumber(cell))
	if match == nil {
		return "", false
	}
	hour, _ := strconv.Atoi(match[1])
	minute, _ := strconv.Atoi(match[2])
	meridiem := strings.ToLower(match[3])
	if hour > 23 || minute > 59 || meridiem != "" && hour > 12 {
		return "", false
	}
	if meridiem != "" {
		hour %= 12
	}
	if meridiem == "p" {
		hour += 12
	}
	return fmt.Sprintf("%02d:%02d", hour, minute), true
}

// parseDate reads a numeric date day first, and warns where month first is also possible.
func (p rowParser) parseDate(field api.ImportField) {
	p.parseValue(field, func(cell string) (string, bool) {
		text := normalizeNumber(cell)
		if serial, err := strconv.ParseFloat(text, 64); err == nil && p.table.HasSerialDates {
			date, err := excelize.ExcelDateToTime(serial, false)
			return date.Format(time.DateOnly), err == nil && date.Year() >= 2000 && date.Year() < 2200
		}
		for _, layout := range slices.Concat(unambiguousLayouts, dayFirstLayouts) {
			date, err := time.Parse(layout, text)
			if err != nil {
				continue
			}
			if slices.Contains(dayFirstLayouts, layout) && date.Day() <= 12 && date.Day() != int(date.Month()) {
				p.addWarning(api.ImportIssueCodeAmbiguousDate, field, cell)
			}
			return date.Format(time.DateOnly), date.Year() >= 2000
		}
		return "", false
	})
}
