// Package open311 serves the reports through Open311 GeoReport v2, in XML and JSON.
// See https://wiki.open311.org/GeoReport_v2.
package open311

import (
	"cmp"
	"context"
	"net/http"
	"path"
	"strings"

	"github.com/google/uuid"

	"saaf.app/server/api"
	"saaf.app/server/internal/apperror"
	"saaf.app/server/internal/clock"
	"saaf.app/server/internal/database"
	"saaf.app/server/internal/media"
	"saaf.app/server/internal/problem"
)

const (
	// BasePath is the prefix of every Open311 path.
	BasePath = "/open311/"
	// DiscoveryPath is where a client starts.
	DiscoveryPath = BasePath + "discovery" + jsonExtension

	endpointPath = BasePath + "v2"
	// changeset is the time of the last change to this interface.
	changeset    = "2027-01-11T00:00:00Z"
	maxFormBytes = 64 << 10
)

// Service answers Open311 calls.
type Service struct {
	DB           *database.DB
	Clock        clock.Clock
	Signer       *media.Signer
	PublicURL    string
	SupportEmail string
	// Authenticate returns a forbidden error unless apiKey is active.
	Authenticate func(ctx context.Context, apiKey string) error
	// ChargeSubmission returns a rate limit error if apiKey may create no more reports now.
	ChargeSubmission func(ctx context.Context, apiKey string) error
	// SubmitReport creates a report with no author.
	SubmitReport func(ctx context.Context, input api.ReportInput) (uuid.UUID, error)
}

// operation returns the status and the document of a call whose form is parsed and whose key is valid.
type operation func(request *http.Request) (int, any, error)

// NewHandler returns the handler of every path under BasePath.
func (s *Service) NewHandler() http.Handler {
	mux := http.NewServeMux()
	for _, extension := range []string{xmlExtension, jsonExtension} {
		mux.Handle("GET "+BasePath+"discovery"+extension, s.wrapOperation(s.getDiscovery))
		mux.Handle("GET "+endpointPath+"/services"+extension, s.wrapOperation(listServices))
		mux.Handle("GET "+endpointPath+"/requests"+extension, s.wrapOperation(s.listRequests))
		mux.Handle("POST "+endpointPath+"/requests"+extension, s.wrapOperation(s.createRequest))
	}
	mux.Handle("GET "+endpointPath+"/services/{fileName}", s.wrapOperation(getServiceDefinition))
	mux.Handle("GET "+endpointPath+"/requests/{fileName}", s.wrapOperation(s.getRequest))
	mux.Handle(BasePath, s.wrapOperation(func(request *http.Request) (int, any, error) {
		return 0, nil, apperror.NotFound("resource", request.Method+" "+request.URL.Path)
	}))
	return mux
}

func (s *Service) wrapOperation(run operation) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		request.Body = http.MaxBytesReader(writer, request.Body, maxFormBytes)
		if err := request.ParseForm(); err != nil {
			writeError(writer, request, newArgumentError("the arguments are not URL-encoded, or exceed %d bytes", maxFormBytes))
			return
		}
		if err := s.Authenticate(request.Context(), getAPIKey(request)); err != nil {
			writeError(writer, request, err)
			return
		}
		status, document, err := run(request)
		if err != nil {
			writeError(writer, request, err)
			return
		}
		writeDocument(writer, request, status, document)
	}
}

func getAPIKey(request *http.Request) string {
	return cmp.Or(request.Header.Get("X-API-Key"), request.Form.Get("api_key"))
}

// writeError uses the statuses of the rest of the API, except that GeoReport has 400 for an invalid argument.
func writeError(writer http.ResponseWriter, request *http.Request, err error) {
	document := problem.Describe(request.Context(), err)
	if document.Status == http.StatusUnprocessableEntity {
		document.Status = http.StatusBadRequest
	}
	problem.SetRetryAfter(writer.Header(), document)
	writeDocument(writer, request, document.Status, newList("errors", errorEntry{Code: document.Status, Description: document.Detail}))
}

// getPathID returns the last path segment without its format extension.
func getPathID(request *http.Request) string {
	fileName := request.PathValue("fileName")
	return strings.TrimSuffix(fileName, path.Ext(fileName))
}

func (s *Service) getDiscovery(*http.Request) (int, any, error) {
	return http.StatusOK, discovery{
		Changeset:  changeset,
		Contact:    cmp.Or(s.SupportEmail, "The administrator of "+s.PublicURL),
		KeyService: "An administrator issues API keys in the Saaf dashboard.",
		Endpoints: []endpoint{{
			Specification: "http://wiki.open311.org/GeoReport_v2",
			URL:           s.PublicURL + endpointPath,
			Changeset:     changeset,
			Type:          "production",
			Formats:       []string{"text/xml", "application/json"},
		}},
	}, nil
}
