// Package metrics exposes one server process's measurements to Prometheus, and its Go profiles.
package metrics

import (
	"net/http"
	"net/http/pprof"
	"strconv"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

// Registry holds the metrics. No label takes a value from a request.
type Registry struct {
	gatherer        prometheus.Gatherer
	requestDuration *prometheus.HistogramVec
	jobDuration     *prometheus.SummaryVec
}

// NewRegistry returns a registry that also reports on the process, pool and the open sockets.
func NewRegistry(pool *pgxpool.Pool, countSockets func() int) *Registry {
	registry := prometheus.NewRegistry()
	registry.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	factory := promauto.With(registry)
	factory.NewGaugeFunc(prometheus.GaugeOpts{Name: "katouri_open_sockets", Help: "Authenticated WebSocket connections."},
		func() float64 { return float64(countSockets()) })
	registerPoolMetrics(factory, pool)
	return &Registry{
		gatherer: registry,
		requestDuration: factory.NewHistogramVec(
			prometheus.HistogramOpts{Name: "katouri_request_duration_seconds", Help: "Duration of HTTP requests."},
			[]string{"method", "route", "status"}),
		jobDuration: factory.NewSummaryVec(
			prometheus.SummaryOpts{Name: "katouri_job_duration_seconds", Help: "Duration of job runs."},
			[]string{"name", "result"}),
	}
}

func registerPoolMetrics(factory promauto.Factory, pool *pgxpool.Pool) {
	factory.NewGaugeFunc(prometheus.GaugeOpts{Name: "katouri_pool_acquired_connections", Help: "Database connections in use."},
		func() float64 { return float64(pool.Stat().AcquiredConns()) })
	factory.NewGaugeFunc(prometheus.GaugeOpts{Name: "katouri_pool_max_connections", Help: "Size limit of the connection pool."},
		func() float64 { return float64(pool.Stat().MaxConns()) })
	factory.NewCounterFunc(prometheus.CounterOpts{Name: "katouri_pool_wait_seconds_total", Help: "Time spent waiting for a connection."},
		func() float64 { return pool.Stat().EmptyAcquireWaitTime().Seconds() })
}

// RecordRequest takes the route's pattern, which is empty if no route matches.
func (r *Registry) RecordRequest(method, route string, status int, duration time.Duration) {
	if route == "" {
		method = "" // A client can send any method, and each label value is a new series.
	}
	r.requestDuration.WithLabelValues(method, route, strconv.Itoa(status)).Observe(duration.Seconds())
}

// RecordJob takes the error that the run returned.
func (r *Registry) RecordJob(name string, duration time.Duration, err error) {
	result := "success"
	if err != nil {
		result = "failure"
	}
	r.jobDuration.WithLabelValues(name, result).Observe(duration.Seconds())
}

// NewHandler serves /metrics and /debug/pprof/ without authentication.
func (r *Registry) NewHandler() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(r.gatherer, promhttp.HandlerOpts{}))
	mux.HandleFunc("GET /debug/pprof/", pprof.Index)
	mux.HandleFunc("GET /debug/pprof/profile", pprof.Profile)
	return mux
}
