package httpapi

import (
	"compress/gzip"
	"net/http"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/cors"
	"github.com/klauspost/compress/gzhttp"

	"saaf.app/server/api"
	"saaf.app/server/internal/apperror"
	"saaf.app/server/internal/auth"
	"saaf.app/server/internal/idempotency"
	"saaf.app/server/internal/problem"
	"saaf.app/server/internal/telemetry"
	"saaf.app/server/internal/validation"
)

const preflightMaxAgeSeconds = 7200

// RouterOptions holds what NewRouter connects.
type RouterOptions struct {
	Handler   *Handler
	Sessions  *auth.Sessions
	Responses *idempotency.Store
	Metrics   *telemetry.Metrics
	// Live serves the WebSocket at /live.
	Live http.Handler
	// Routes holds the handlers outside the contract by chi pattern, such as "GET /privacy" or
	// "/open311/*". They get the default body limit and timeout, and no authentication.
	Routes map[string]http.Handler
}

// NewRouter returns the server's HTTP handler.
func NewRouter(options RouterOptions) (http.Handler, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}
	config := options.Handler.Config
	router := chi.NewRouter()
	router.Use(options.Metrics.ObserveRequests, recoverPanics, setSecurityHeaders(config.PublicURL),
		auth.ResolveClientAddress(config.TrustedProxyCount), allowOrigins(config.AllowedOrigins), middleware.GetHead)
	router.NotFound(respondWith(apperror.KindNotFound, "no operation has this path"))
	router.MethodNotAllowed(respondWith(apperror.KindMethodNotAllowed, "this path has no operation with this method"))
	router.Method(http.MethodGet, "/live", options.Live)

	// At the default level, compression took 29% of the server's CPU time for a list of facilities.
	compress, err := gzhttp.NewWrapper(gzhttp.CompressionLevel(gzip.BestSpeed))
	if err != nil {
		return nil, err
	}
	compressed := router.With(func(next http.Handler) http.Handler { return compress(next) })
	for pattern, handler := range options.Routes {
		compressed.With(defaultLimits.enforce).Handle(pattern, handler)
	}

	enforcer := &contractEnforcer{operations: operations, sessions: options.Sessions, responses: options.Responses}
	writeBindingError := func(writer http.ResponseWriter, request *http.Request, err error) {
		problem.Write(writer, request, validation.DescribeBindingError(err))
	}
	server := api.NewStrictHandlerWithOptions(options.Handler, nil,
		api.StrictHTTPServerOptions{RequestErrorHandlerFunc: writeBindingError, ResponseErrorHandlerFunc: writeHandlerError})
	api.HandlerWithOptions(server, api.ChiServerOptions{
		BaseRouter:       compressed.With(enforcer.enforce),
		ErrorHandlerFunc: writeBindingError,
	})
	return router, nil
}

func respondWith(kind apperror.Kind, detail string) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		problem.Write(writer, request, apperror.New(kind, api.ErrorCodeNotFound, "%s", detail))
	}
}

func allowOrigins(origins []string) func(http.Handler) http.Handler {
	// The library reads an empty list as "every origin".
	if len(origins) == 0 {
		return func(next http.Handler) http.Handler { return next }
	}
	return cors.Handler(cors.Options{
		AllowedOrigins: origins,
		AllowedMethods: []string{
			http.MethodGet, http.MethodHead, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete,
		},
		AllowedHeaders: []string{"Authorization", "Content-Type", "Range", idempotency.Header},
		ExposedHeaders: []string{"Content-Disposition", "Date", "Retry-After", telemetry.RequestIDHeader},
		MaxAge:         preflightMaxAgeSeconds,
	})
}
