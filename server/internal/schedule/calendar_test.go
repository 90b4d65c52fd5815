package schedule_test

import (
	"bytes"
	"net/http"
	"testing"
	"time"

	"github.com/emersion/go-ical"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saaf.app/server/internal/apitest"
)

// readFeed parses the feed with go-ical, which shares no code with the library that writes it.
func readFeed(t *testing.T, city city) []ical.Event {
	t.Helper()
	response := city.NewAnonymousClient().Get(city.getSchedule().CalendarURL)
	response.RequireSuccess()
	calendar, err := ical.NewDecoder(bytes.NewReader(response.Body)).Decode()
	require.NoError(t, err)
	return calendar.Events()
}

func getText(t *testing.T, event ical.Event, propertyName string) string {
	t.Helper()
	text, err := event.Props.Text(propertyName)
	require.NoError(t, err)
	return text
}

func TestFeedHasTheSameCollectionsAsTheSchedule(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	city.addSlot(body{"validFrom": "2026-03-02", "validTo": "2026-03-15"})
	city.addSlot(body{"validFrom": "2026-03-02", "validTo": "2026-03-15", "weekday": 6, "recurrence": "nth_weekday", "weeksOfMonth": []int{2}})
	city.addChange(body{"date": "2026-03-03", "movedTo": "2026-03-04"})
	city.addChange(body{"date": "2026-03-10"})

	var actual []string
	for _, event := range readFeed(t, city) {
		startsAt, err := event.DateTimeStart(time.UTC)
		require.NoError(t, err)
		actual = append(actual, startsAt.In(city.Clock.Now().Location()).Format(time.RFC3339))
	}

	assert.ElementsMatch(t, []string{"2026-03-04T05:00:00+05:30", "2026-03-14T05:00:00+05:30"}, actual)
	assert.ElementsMatch(t, city.listStartInstants(), actual)
}

func TestMovedCollectionKeepsItsUID(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	city.addSlot(body{"validFrom": "2026-03-03", "validTo": "2026-03-03"})
	expected := getText(t, readFeed(t, city)[0], ical.PropUID)

	city.addChange(body{"date": "2026-03-03", "movedTo": "2026-03-04"})

	assert.Equal(t, expected, getText(t, readFeed(t, city)[0], ical.PropUID))
}

func TestFeedPreservesLongTextWithSpecialCharacters(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	city.area = city.CreateArea("पुराना शहर, गली नंबर 4; मंदिर के पीछे \\ बड़ा बाज़ार\nEND:VEVENT", apitest.CityCenter)
	city.addSlot(nil)

	assert.Equal(t, city.area.Name+", Central Ward", getText(t, readFeed(t, city)[0], ical.PropLocation))
}

func TestFeedUsesLanguageOfTheSubscriber(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	city.addSlot(nil)
	city.admin.Patch("/me", body{"language": "hi"}).RequireSuccess()

	assert.Equal(t, "गीला कचरा", getText(t, readFeed(t, city)[0], ical.PropSummary))
}

func TestFeedOfUnknownAreaIsNotFound(t *testing.T) {
	t.Parallel()
	response := newCity(t).NewAnonymousClient().Get("/calendars/" + uuid.NewString() + ".ics")

	assert.Equal(t, http.StatusNotFound, response.Status)
}
