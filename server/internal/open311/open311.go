// Package open311 serves the reports through Open311 GeoReport v2, in XML and JSON.
// See https://wiki.open311.org/GeoReport_v2.
package open311

import (
	"cmp"
	"context"
	"errors"
	"log/slog"
	"net/http"
	"path"
	"strings"

	"github.com/google/uuid"

	"saaf.app/server/api"
	"saaf.app/server/internal/apperror"
	"saaf.app/server/internal/clock"
	"saaf.app/server/internal/database"
	"saaf.app/server/internal/media"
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
	// SubmitReport creates a report with no author.
	SubmitReport func(ctx context.Context, input api.ReportInput) (uuid.UUID, error)
}

// operation returns the status and the document of a call whose form is parsed and whose key is valid.
type operation func(request *http.Request) (int, any, error)

// NewHandler returns the handler of every path under BasePath.
func (s *Service) NewHandler() http.Handler {
	mux := http.NewServeMux()
	for _, extension := range []string{xmlExtension, jsonExtension} {
		mux.Handle("GET "+BasePath+"discovery"+extension, s.adapt(s.getDiscovery))
		mux.Handle("GET "+endpointPath+"/services"+extension, s.adapt(listServices))
		mux.Handle("GET "+endpointPath+"/requests"+extension, s.adapt(s.listRequests))
		mux.Handle("POST "+endpointPath+"/requests"+extension, s.adapt(s.createRequest))
	}
	mux.Handle("GET "+endpointPath+"/services/{fileName}", s.adapt(getServiceDefinition))
	mux.Handle("GET "+endpointPath+"/requests/{fileName}", s.adapt(s.getRequest))
	mux.Handle(BasePath, s.adapt(func(request *http.Request) (int, any, error) {
		return 0, nil, apperror.NotFound("resource", request.Method+" "+request.URL.Path)
	}))
	return mux
}

func (s *Service) adapt(run operation) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		request.Body = http.MaxBytesReader(writer, request.Body, maxFormBytes)
		if err := request.ParseForm(); err != nil {
			writeError(writer, request, newArgumentError("the arguments are not URL-encoded, or exceed %d bytes", maxFormBytes))
			return
		}
		if err := s.Authenticate(request.Context(), cmp.Or(request.Header.Get("X-API-Key"), request.Form.Get("api_key"))); err != nil {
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

// writeError uses GeoReport's three codes: 403 for the key, 404 for an unknown id, and else 400.
func writeError(writer http.ResponseWriter, request *http.Request, err error) {
	entry := errorEntry{Code: http.StatusInternalServerError, Description: "internal server error"}
	if refusal, ok := errors.AsType[*apperror.Error](err); ok {
		statusByKind := map[apperror.Kind]int{apperror.KindForbidden: http.StatusForbidden, apperror.KindNotFound: http.StatusNotFound}
		entry = errorEntry{Code: cmp.Or(statusByKind[refusal.Kind], http.StatusBadRequest), Description: refusal.Detail}
	} else {
		slog.ErrorContext(request.Context(), "Open311 call failed", "error", err)
	}
	writeDocument(writer, request, entry.Code, newList("errors", entry))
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
