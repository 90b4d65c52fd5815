package facility

import (
	"crypto/sha256"
	_ "embed"
	"encoding/base64"
	"html/template"
	"log/slog"
	"net/http"
	"strings"

	"github.com/google/uuid"

	"saaf.app/server/api"
	"saaf.app/server/internal/apperror"
	"saaf.app/server/internal/translation"
)

// PublicPagePath precedes the id in the path that the QR code of a facility opens.
const PublicPagePath = "/f/"

var (
	//go:embed page.gohtml
	pageSource string
	//go:embed page.css
	pageStyle string

	pageTemplate    = template.Must(template.New("page").Parse(pageSource))
	pageStyleDigest = sha256.Sum256([]byte(pageStyle))
	// The page is one request, for phones on a weak signal, so its style is inline.
	pageSecurityPolicy = "default-src 'none'; frame-ancestors 'none'; style-src 'sha256-" +
		base64.StdEncoding.EncodeToString(pageStyleDigest[:]) + "'"
)

type pageData struct {
	translation.Catalog
	Catalogs []translation.Catalog
	Style    template.CSS
	// Facility is nil if it does not exist, or if HasFailed.
	Facility  *api.FacilityDetail
	HasFailed bool
}

// ServePublicPage answers with the page that a facility's QR code opens on a phone without the app.
func (s *Service) ServePublicPage(writer http.ResponseWriter, request *http.Request) {
	data := pageData{Catalog: translation.SelectCatalog(request), Catalogs: translation.Catalogs, Style: template.CSS(pageStyle)}
	status := http.StatusNotFound
	if id, err := uuid.Parse(strings.TrimPrefix(request.URL.Path, PublicPagePath)); err == nil {
		summary, err := s.getSummary(request.Context(), id)
		if err == nil {
			status, data.Facility = http.StatusOK, &summary
		} else if !apperror.HasCode(err, api.ErrorCodeFacilityRemoved) {
			slog.ErrorContext(request.Context(), "load facility page", "error", err)
			status, data.HasFailed = http.StatusInternalServerError, true
		}
	}

	writer.Header().Set("Content-Type", "text/html; charset=utf-8")
	writer.Header().Set("Content-Security-Policy", pageSecurityPolicy)
	writer.Header().Set("Cache-Control", "no-cache")
	writer.WriteHeader(status)
	if err := pageTemplate.Execute(writer, data); err != nil {
		slog.WarnContext(request.Context(), "write facility page", "error", err)
	}
}
