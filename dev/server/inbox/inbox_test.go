package inbox_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saaf.app/server/dev/fake"
	"saaf.app/server/dev/inbox"
	"saaf.app/server/internal/sms"
)

func newFakes() inbox.Fakes {
	fakeClock := fake.NewClock(time.UTC)
	messages := &fake.MessageLog{Clock: fakeClock, Output: io.Discard}
	return inbox.Fakes{Clock: fakeClock, Messages: messages, SMS: &fake.SMSGateway{Log: messages}, Push: &fake.PushGateway{}}
}

func sendRequest(t *testing.T, fakes inbox.Fakes, method, target, body string) *httptest.ResponseRecorder {
	t.Helper()
	recorder := httptest.NewRecorder()
	inbox.NewHandler(fakes).ServeHTTP(recorder, httptest.NewRequestWithContext(t.Context(), method, target, strings.NewReader(body)))
	return recorder
}

func TestMessagesAreListedNewestFirst(t *testing.T) {
	t.Parallel()
	fakes := newFakes()
	for _, body := range []string{"first", "second"} {
		require.NoError(t, fakes.SMS.Send(t.Context(), sms.Message{To: "+919876543210", Body: body}))
	}

	actual := sendRequest(t, fakes, http.MethodGet, "/messages", "").Body.String()

	assert.Regexp(t, `^\[\{"channel":"sms","to":"\+919876543210","body":"second".*"first"`, actual)
}

func TestPageShowsAMessageAsText(t *testing.T) {
	t.Parallel()
	fakes := newFakes()
	require.NoError(t, fakes.SMS.Send(t.Context(), sms.Message{Body: "<b>"}))

	assert.Contains(t, sendRequest(t, fakes, http.MethodGet, "/", "").Body.String(), "&lt;b&gt;")
}

func TestSMSGatewayCanBeSetToFail(t *testing.T) {
	t.Parallel()
	fakes := newFakes()

	sendRequest(t, fakes, http.MethodPut, "/sms", `{"isFailing": true}`)

	assert.Error(t, fakes.SMS.Send(t.Context(), sms.Message{}))
}

func TestClockOffsetCanBeSet(t *testing.T) {
	t.Parallel()
	fakes := newFakes()

	sendRequest(t, fakes, http.MethodPut, "/clock", `{"offsetSeconds": 86400}`)

	assert.WithinDuration(t, time.Now().Add(24*time.Hour), fakes.Clock.Now(), time.Hour)
}
