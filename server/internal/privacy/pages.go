// Package privacy serves the public privacy notice and the page that deletes an account without
// the app. Both work without JavaScript. The Hindi text is machine-translated.
package privacy

import (
	"context"
	"embed"
	"html/template"
	"log/slog"
	"net/http"

	"saaf.app/server/api"
	"saaf.app/server/internal/account"
	"saaf.app/server/internal/deletion"
	"saaf.app/server/internal/problem"
	"saaf.app/server/internal/translation"
)

const contentSecurityPolicy = "default-src 'none'; style-src 'self'; form-action 'self'; frame-ancestors 'none'"

// The views, each a template of that name.
const (
	viewNotice      = "notice"
	viewDestination = "destination"
	viewCode        = "code"
	viewDone        = "done"
)

//go:embed templates
var files embed.FS

var templateByLanguage = map[api.Language]*template.Template{
	api.LanguageEn: template.Must(template.ParseFS(files, "templates/layout.gohtml", "templates/en.gohtml")),
	api.LanguageHi: template.Must(template.ParseFS(files, "templates/layout.gohtml", "templates/hi.gohtml")),
}

// Pages serves /privacy and /delete-account.
type Pages struct {
	SignIn       *account.SignInService
	Deletions    *deletion.Service
	SupportEmail string
}

type pageData struct {
	View         string
	Language     api.Language
	Disclaimer   string
	SupportEmail string
	Destination  string
	ErrorCode    api.ErrorCode
}

// ServeStylesheet serves the stylesheet of both pages.
func (p *Pages) ServeStylesheet(writer http.ResponseWriter, request *http.Request) {
	writer.Header().Set("Cache-Control", "public, max-age=3600")
	http.ServeFileFS(writer, request, files, "templates/privacy.css")
}

// ServeNotice serves the privacy notice.
func (p *Pages) ServeNotice(writer http.ResponseWriter, request *http.Request) {
	renderPage(writer, request, p.buildPageData(request, viewNotice), nil)
}

// ServeDeletionForm serves the first step of a deletion.
func (p *Pages) ServeDeletionForm(writer http.ResponseWriter, request *http.Request) {
	renderPage(writer, request, p.buildPageData(request, viewDestination), nil)
}

// SubmitDeletionForm sends a code, or with a code deletes the account. It responds alike whether
// or not the account exists.
func (p *Pages) SubmitDeletionForm(writer http.ResponseWriter, request *http.Request) {
	data := p.buildPageData(request, viewDestination)
	data.Destination = request.PostFormValue("destination")
	var err error
	if request.PostForm.Has("code") {
		data.View = viewCode
		if err = p.deleteAccount(request.Context(), data.Destination, request.PostFormValue("code")); err == nil {
			data.View = viewDone
		}
	} else if _, err = p.SignIn.SendCode(request.Context(),
		api.OtpRequest{Destination: data.Destination, Language: &data.Language}); err == nil {
		data.View = viewCode
	}
	renderPage(writer, request, data, err)
}

func (p *Pages) deleteAccount(ctx context.Context, destination, code string) error {
	session, err := p.SignIn.VerifyCode(ctx, api.OtpVerification{Destination: destination, Code: code})
	if err != nil {
		return err
	}
	return p.Deletions.RequestDeletion(ctx, session.User.ID, session.User.ID)
}

func (p *Pages) buildPageData(request *http.Request, view string) pageData {
	catalog := translation.SelectCatalog(request)
	if templateByLanguage[catalog.Language] == nil {
		catalog = translation.Catalogs[0]
	}
	return pageData{
		View: view, Language: catalog.Language, Disclaimer: catalog.Translate("disclaimer"), SupportEmail: p.SupportEmail,
	}
}

func renderPage(writer http.ResponseWriter, request *http.Request, data pageData, cause error) {
	writer.Header().Set("Content-Type", "text/html; charset=utf-8")
	writer.Header().Set("Content-Security-Policy", contentSecurityPolicy)
	if cause != nil {
		document := problem.Describe(request.Context(), cause)
		data.ErrorCode = document.Code
		writer.WriteHeader(document.Status)
	}
	if err := templateByLanguage[data.Language].Execute(writer, data); err != nil {
		slog.WarnContext(request.Context(), "render page", "view", data.View, "error", err)
	}
}
