package telemetry

import (
	"cmp"
	"context"
	"crypto/rand"
	"log/slog"
	"net/http"
	"strconv"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/google/uuid"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"

	"saaf.app/server/internal/jobs"
)

// RequestIDHeader is the response header that names the request in the log.
const RequestIDHeader = "X-Request-Id"

const metricPrefix = "saaf_"

// Metrics measures one server.
type Metrics struct {
	registry        *prometheus.Registry
	requestDuration *prometheus.HistogramVec
	jobDuration     *prometheus.HistogramVec
}

// NewMetrics returns metrics that include those of the Go runtime and the process.
func NewMetrics() *Metrics {
	metrics := &Metrics{
		registry: prometheus.NewRegistry(),
		requestDuration: prometheus.NewHistogramVec(prometheus.HistogramOpts{
			Name: metricPrefix + "http_request_duration_seconds", Help: "Duration of HTTP requests.",
		}, []string{"route", "status"}),
		jobDuration: prometheus.NewHistogramVec(prometheus.HistogramOpts{
			Name: metricPrefix + "job_duration_seconds", Help: "Duration of background jobs.",
		}, []string{"type", "failed"}),
	}
	metrics.registry.MustRegister(metrics.requestDuration, metrics.jobDuration,
		collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	return metrics
}

// AddGauge registers a gauge whose value is read at each scrape.
func (m *Metrics) AddGauge(name, help string, getValue func() int) {
	m.registry.MustRegister(prometheus.NewGaugeFunc(
		prometheus.GaugeOpts{Name: metricPrefix + name, Help: help},
		func() float64 { return float64(getValue()) }))
}

// Handler serves the metrics in the Prometheus exposition format.
func (m *Metrics) Handler() http.Handler {
	return promhttp.HandlerFor(m.registry, promhttp.HandlerOpts{})
}

// ObserveRequests is chi middleware that assigns a request id, and logs and measures the request.
// It records the route's pattern and never the URL, which can hold coordinates and signatures.
func (m *Metrics) ObserveRequests(next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		startedAt := time.Now()
		requestID := rand.Text()
		ctx := context.WithValue(request.Context(), requestIDKey{}, requestID)
		writer.Header().Set(RequestIDHeader, requestID)
		recorder := middleware.NewWrapResponseWriter(writer, request.ProtoMajor)

		next.ServeHTTP(recorder, request.WithContext(ctx))

		route := "unmatched"
		if pattern := chi.RouteContext(ctx).RoutePattern(); pattern != "" {
			route = request.Method + " " + pattern
		}
		status := cmp.Or(recorder.Status(), http.StatusOK)
		duration := time.Since(startedAt)
		m.requestDuration.WithLabelValues(route, strconv.Itoa(status)).Observe(duration.Seconds())
		slog.InfoContext(ctx, "request", "route", route, "status", status, "durationMs", duration.Milliseconds())
	})
}

// ObserveJob returns the definition with a handler that is measured.
func (m *Metrics) ObserveJob(definition jobs.Definition) jobs.Definition {
	handle := definition.Handle
	definition.Handle = func(ctx context.Context, id uuid.UUID) error {
		startedAt := time.Now()
		err := handle(ctx, id)
		m.jobDuration.WithLabelValues(definition.Type, strconv.FormatBool(err != nil)).Observe(time.Since(startedAt).Seconds())
		return err
	}
	return definition
}
