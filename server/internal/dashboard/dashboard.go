// Package dashboard serves the built web dashboard from the binary.
package dashboard

import (
	"embed"
	"io/fs"
	"net/http"
	"net/url"
	"strings"
)

const (
	pathPrefix = "/dashboard/"
	indexFile  = "index.html"
	// Vite puts a content hash in the name of each file in this directory.
	hashedFilePrefix = "assets/"
)

//go:embed all:build
var embeddedFiles embed.FS

// GetEmbeddedFiles returns the dashboard, or nil if the binary was built without it.
func GetEmbeddedFiles() fs.FS {
	files, err := fs.Sub(embeddedFiles, "build/dist")
	if err != nil || !isFile(files, indexFile) {
		return nil
	}
	return files
}

// NewHandler serves files under /dashboard/, and the index page for the paths of the client's router.
// The pages may load images, audio and data from the origins of sourceURLs.
func NewHandler(files fs.FS, sourceURLs ...string) http.Handler {
	policy := buildContentSecurityPolicy(sourceURLs)
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		name, hasPrefix := strings.CutPrefix(request.URL.Path, pathPrefix)
		switch {
		case !hasPrefix:
			http.Redirect(writer, request, pathPrefix, http.StatusFound)
			return
		case files == nil:
			http.Error(writer, "This binary was built without the dashboard. Build it with `npm run build`.", http.StatusNotFound)
			return
		case strings.HasPrefix(name, hashedFilePrefix) && !isFile(files, name):
			http.NotFound(writer, request)
			return
		case strings.HasPrefix(name, hashedFilePrefix):
			writer.Header().Set("Cache-Control", "public, max-age=31536000, immutable")
		case !isFile(files, name):
			name = indexFile
		}
		writer.Header().Set("Content-Security-Policy", policy)
		http.ServeFileFS(writer, request, files, name)
	})
}

// buildContentSecurityPolicy allows WebAssembly and data URLs, which the PDF renderer loads.
func buildContentSecurityPolicy(sourceURLs []string) string {
	origins := []string{"'self'", "data:", "blob:"}
	for _, sourceURL := range sourceURLs {
		if parsed, err := url.Parse(sourceURL); err == nil && parsed.Host != "" {
			origins = append(origins, parsed.Scheme+"://"+parsed.Host)
		}
	}
	sources := strings.Join(origins, " ")
	return strings.Join([]string{
		"default-src 'self'",
		"script-src 'self' 'wasm-unsafe-eval'",
		// The dialog and select components insert style elements.
		"style-src 'self' 'unsafe-inline'",
		"img-src " + sources,
		"connect-src " + sources,
		"font-src 'self' data:",
		"media-src " + sources,
		"worker-src 'self' blob:",
		"base-uri 'none'",
		"frame-ancestors 'none'",
	}, "; ")
}

func isFile(files fs.FS, name string) bool {
	info, err := fs.Stat(files, name)
	return err == nil && !info.IsDir()
}
