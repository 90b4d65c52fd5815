// Package inbox shows what the fake gateways received, and controls the fakes over HTTP.
package inbox

import (
	_ "embed"
	"encoding/json"
	"html/template"
	"log/slog"
	"net/http"

	"github.com/go-chi/cors"

	"saaf.app/server/api"
	"saaf.app/server/dev/fake"
	"saaf.app/server/dev/illustration"
)

// AdminDestination is the test login that exists even without the seed.
const AdminDestination = "admin@example.test"

// LoopbackOrigins matches the pages of any local development server.
var LoopbackOrigins = []string{"http://localhost:*", "http://127.0.0.1:*"}

type testLogin struct {
	Role        api.Role `json:"role"`
	Destination string   `json:"destination"`
}

var testLogins = []testLogin{
	{api.RoleCitizen, "citizen@example.test"},
	{api.RoleWorker, "worker@example.test"},
	{api.RoleSupervisor, "supervisor@example.test"},
	{api.RoleAdmin, AdminDestination},
}

//go:embed inbox.gohtml
var pageSource string

var pageTemplate = template.Must(template.New("inbox").Parse(pageSource))

// Fakes holds what the inbox reads and controls.
type Fakes struct {
	Clock    *fake.Clock
	Messages *fake.MessageLog
	SMS      *fake.SMSGateway
	Push     *fake.PushGateway
}

type clockSetting struct {
	OffsetSeconds int64 `json:"offsetSeconds"`
}

type smsSetting struct {
	IsFailing bool `json:"isFailing"`
}

// ListTestDestinations returns the addresses of the test logins.
func ListTestDestinations() []string {
	destinations := make([]string, len(testLogins))
	for index, login := range testLogins {
		destinations[index] = login.Destination
	}
	return destinations
}

// NewHandler returns the inbox page and its JSON routes.
func NewHandler(fakes Fakes) http.Handler {
	routes := http.NewServeMux()
	routes.HandleFunc("GET /{$}", func(writer http.ResponseWriter, request *http.Request) {
		data := map[string]any{"Logins": testLogins, "Messages": fakes.Messages.ListMessages("")}
		if err := pageTemplate.Execute(writer, data); err != nil {
			slog.WarnContext(request.Context(), "render inbox", "error", err)
		}
	})
	routes.Handle("GET /illustration", illustration.NewHandler())
	routes.Handle("GET /logins", serveJSON(func(*http.Request) any { return testLogins }))
	routes.Handle("GET /messages", serveJSON(func(request *http.Request) any {
		return fakes.Messages.ListMessages(request.FormValue("to"))
	}))
	routes.Handle("GET /push", serveJSON(func(request *http.Request) any {
		return fakes.Push.ListMessages(request.FormValue("userId"))
	}))
	routes.Handle("GET /clock", serveJSON(func(*http.Request) any { return clockSetting{fakes.Clock.OffsetSeconds.Load()} }))
	routes.Handle("PUT /clock", acceptJSON(func(setting clockSetting) { fakes.Clock.OffsetSeconds.Store(setting.OffsetSeconds) }))
	routes.Handle("PUT /sms", acceptJSON(func(setting smsSetting) { fakes.SMS.IsFailing.Store(setting.IsFailing) }))
	return cors.Handler(cors.Options{
		AllowedOrigins: LoopbackOrigins,
		AllowedMethods: []string{http.MethodGet, http.MethodPut},
		AllowedHeaders: []string{"*"},
	})(routes)
}

func serveJSON(getValue func(*http.Request) any) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		writer.Header().Set("Content-Type", "application/json")
		if err := json.NewEncoder(writer).Encode(getValue(request)); err != nil {
			slog.WarnContext(request.Context(), "write inbox response", "error", err)
		}
	}
}

func acceptJSON[Setting any](apply func(Setting)) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		var setting Setting
		if err := json.NewDecoder(request.Body).Decode(&setting); err != nil {
			http.Error(writer, "decode body: "+err.Error(), http.StatusBadRequest)
			return
		}
		apply(setting)
		writer.WriteHeader(http.StatusNoContent)
	}
}
