package notification_test

import (
	"context"
	"errors"
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
	"saaf.app/server/internal/app"
	"saaf.app/server/internal/config"
	"saaf.app/server/internal/notification"
)

// pushRecorder is a push gateway that records the notifications that it accepts.
type pushRecorder struct {
	apitest.Gateway[api.Notification]
}

func (r *pushRecorder) Send(ctx context.Context, _ uuid.UUID, pushed api.Notification) error {
	return r.Gateway.Send(ctx, pushed)
}

func newServerWithPush(t *testing.T) (*apitest.Server, *apitest.Client, *pushRecorder) {
	t.Helper()
	recorder := &pushRecorder{}
	server := apitest.NewServer(t, func(_ *config.Config, dependencies *app.Dependencies) {
		dependencies.PushGateways = []notification.PushGateway{recorder}
	})
	return server, server.CreateUser(api.RoleCitizen), recorder
}

func createNotification(t *testing.T, server *apitest.Server, user *apitest.Client) {
	t.Helper()
	require.NoError(t, server.Notifications.Create(t.Context(), user.ID, api.NotificationKindReportResolved, nil))
}

func readFeed(user *apitest.Client, after int64) api.NotificationFeed {
	return apitest.Decode[api.NotificationFeed](user.Get(fmt.Sprintf("/notifications/feed?limit=2&after=%d", after)))
}

func TestRepeatedJobPushesOnce(t *testing.T) {
	t.Parallel()
	server, user, recorder := newServerWithPush(t)
	createNotification(t, server, user)
	server.Clock.Advance(time.Minute)

	server.RunRecurringJob(notification.JobRecover)

	assert.Len(t, recorder.ListMessages(), 1)
}

func TestRecoveryPushesANotificationWhoseJobWasLost(t *testing.T) {
	t.Parallel()
	server, user, recorder := newServerWithPush(t)
	createNotification(t, server, user)
	server.Queue.Flush()
	server.Clock.Advance(time.Minute)

	server.RunRecurringJob(notification.JobRecover)

	assert.Len(t, recorder.ListMessages(), 1)
}

func TestFailedPushIsRetried(t *testing.T) {
	t.Parallel()
	server, user, recorder := newServerWithPush(t)
	createNotification(t, server, user)
	recorder.SetError(errors.New("gateway is down"))
	require.Error(t, server.TryJobs())
	recorder.SetError(nil)

	server.RunJobs()

	assert.Len(t, recorder.ListMessages(), 1)
}

func TestDeliveryReachesTheRecipientsWebSocket(t *testing.T) {
	t.Parallel()
	server, user, recorder := newServerWithPush(t)
	connection := user.ConnectLive()
	createNotification(t, server, user)

	server.RunJobs()

	expected := api.LiveEvent{Type: api.LiveEventTypeNotification, ID: &recorder.ListMessages()[0].ID}
	assert.Equal(t, expected, connection.ReadEvent())
}

func TestFeedPagesWithoutRepeats(t *testing.T) {
	t.Parallel()
	server, user, _ := newServerWithPush(t)
	for range 3 {
		createNotification(t, server, user)
	}

	first := readFeed(user, 0)
	second := readFeed(user, first.Position)

	assert.True(t, first.HasMore)
	assert.Len(t, first.Items, 2)
	assert.Len(t, second.Items, 1)
	assert.Equal(t, api.NotificationFeed{Items: []api.Notification{}, Position: second.Position}, readFeed(user, second.Position))
}

func TestFeedDoesNotSkipARowThatCommitsLate(t *testing.T) {
	t.Parallel()
	server, user, _ := newServerWithPush(t)
	transactionContext, transaction := server.DB.WithTransaction(t.Context())
	require.NoError(t, server.Notifications.Create(transactionContext, user.ID, api.NotificationKindReportAssigned, nil))
	createNotification(t, server, user)
	position := readFeed(user, 0).Position
	require.NoError(t, transaction.Commit(t.Context()))

	actual := readFeed(user, position).Items

	require.Len(t, actual, 1)
	assert.Equal(t, api.NotificationKindReportAssigned, actual[0].Kind)
}

func TestMarkingAsReadLowersTheUnreadCount(t *testing.T) {
	t.Parallel()
	server, user, _ := newServerWithPush(t)
	for range 3 {
		createNotification(t, server, user)
	}
	listNotifications := func() api.NotificationPage { return apitest.Decode[api.NotificationPage](user.Get("/notifications")) }

	user.Post("/notifications/read", api.NotificationSelection{Ids: &[]uuid.UUID{listNotifications().Items[0].ID}}).RequireSuccess()
	assert.Equal(t, 2, listNotifications().UnreadCount)

	user.Post("/notifications/read", api.NotificationSelection{}).RequireSuccess()
	assert.Zero(t, listNotifications().UnreadCount)
}

func TestAnotherUserCannotMarkANotificationAsRead(t *testing.T) {
	t.Parallel()
	server, user, _ := newServerWithPush(t)
	createNotification(t, server, user)
	selection := api.NotificationSelection{Ids: &[]uuid.UUID{readFeed(user, 0).Items[0].ID}}

	server.CreateUser(api.RoleAdmin).Post("/notifications/read", selection).RequireSuccess()

	assert.Len(t, readFeed(user, 0).Items, 1)
}

func TestNotificationsExpireAfter90Days(t *testing.T) {
	t.Parallel()
	server, user, _ := newServerWithPush(t)
	createNotification(t, server, user)
	server.Clock.Advance(time.Second)
	createNotification(t, server, user)
	server.Clock.Advance(90 * 24 * time.Hour)

	server.RunRecurringJob(notification.JobExpire)

	assert.Len(t, readFeed(user, 0).Items, 1)
}
