package seed

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"saaf.app/server/internal/database/databasetest"
	"saaf.app/server/internal/media"
)

type fixedClock struct{ now time.Time }

func (c *fixedClock) Now() time.Time { return c.now }

func TestRun(t *testing.T) {
	db := databasetest.New(t)
	store, err := media.NewDiskStore(t.TempDir())
	require.NoError(t, err)
	testClock := &fixedClock{now: time.Date(2027, 3, 10, 2, 30, 0, 0, databasetest.LoadLocation(t))}
	options := Options{DB: db, Clock: testClock}
	options.Media = &media.Service{DB: db, Store: store, Signer: &media.Signer{Clock: testClock}, Clock: testClock}
	queryCount := func(t *testing.T, sql string, arguments ...any) (count int) {
		require.NoError(t, db.QueryRow(t.Context(), sql, arguments...).Scan(&count))
		return count
	}
	require.NoError(t, Run(t.Context(), options))

	t.Run("the test citizen has a report in every status", func(t *testing.T) {
		require.Equal(t, 6, queryCount(t, `
			SELECT count(DISTINCT status) FROM reports JOIN users u ON u.id = author_id WHERE u.email = $1`, citizenEmail))
	})
	t.Run("the test worker's zone covers the city center", func(t *testing.T) {
		require.Equal(t, 1, queryCount(t, `
			SELECT count(*) FROM user_zones JOIN users u ON u.id = user_id
			WHERE u.email = $1 AND zone_id = find_zone_id($2, $3)`, workerEmail, cityCenter.lat, cityCenter.lon))
	})
	t.Run("no other report shares a photo with the test citizen", func(t *testing.T) {
		require.Zero(t, queryCount(t, `
			WITH owned AS (SELECT photo_ids, author_id FROM reports JOIN users u ON u.id = author_id WHERE u.email = $1)
			SELECT count(*) FROM reports r JOIN owned o ON r.photo_ids && o.photo_ids AND r.author_id <> o.author_id`, citizenEmail))
	})
	t.Run("no photo is shared by reports of different authors", func(t *testing.T) {
		require.Zero(t, queryCount(t, `
			SELECT count(*) FROM (
				SELECT FROM reports GROUP BY photo_ids HAVING count(DISTINCT coalesce(author_id::text, '')) > 1
			) shared`))
	})
	t.Run("no event is in the future", func(t *testing.T) {
		require.Zero(t, queryCount(t, `SELECT count(*) FROM status_events WHERE at > $1`, testClock.now))
	})
	t.Run("a second run on the same day adds nothing", func(t *testing.T) {
		expected := queryCount(t, `SELECT count(*) FROM reports`)

		require.NoError(t, Run(t.Context(), options))

		require.Equal(t, expected, queryCount(t, `SELECT count(*) FROM reports`))
	})
	t.Run("a run weeks later adds reports for every missing day", func(t *testing.T) {
		previousRunAt := testClock.now
		testClock.now = previousRunAt.AddDate(0, 0, 21)

		require.NoError(t, Run(t.Context(), options))

		require.GreaterOrEqual(t,
			queryCount(t, `SELECT count(DISTINCT created_at::date) FROM reports WHERE created_at > $1`, previousRunAt), 21)
	})
}
