package telemetry

import (
	"net/http"
	"net/http/pprof"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

// The metrics of this process. No label holds a value that a client chooses.
var (
	RequestDuration = promauto.NewHistogramVec(prometheus.HistogramOpts{
		Name: "gigbag_http_request_duration_seconds", Help: "Duration of HTTP requests.",
	}, []string{"operation", "status"})
	OpenSockets = promauto.NewGauge(prometheus.GaugeOpts{
		Name: "gigbag_open_sockets", Help: "Open WebSocket connections.",
	})
	SocketFrames = promauto.NewCounterVec(prometheus.CounterOpts{
		Name: "gigbag_socket_frames_total", Help: "Client frames, by the HTTP status of their outcome.",
	}, []string{"status"})
	SendBufferOverflows = promauto.NewCounter(prometheus.CounterOpts{
		Name: "gigbag_socket_overflows_total", Help: "Sockets closed because their send buffer was full.",
	})
	DroppedRelayMessages = promauto.NewCounter(prometheus.CounterOpts{
		Name: "gigbag_relay_dropped_total", Help: "Events that could not be relayed to other nodes.",
	})
	DatabaseQueries = promauto.NewCounter(prometheus.CounterOpts{
		Name: "gigbag_database_queries_total", Help: "SQL statements sent through the pool.",
	})
	JobFailures = promauto.NewCounterVec(prometheus.CounterOpts{
		Name: "gigbag_job_failures_total", Help: "Job attempts that returned an error.",
	}, []string{"kind"})
)

// NewMetricsHandler serves /metrics and Go's profiles under /debug/pprof/. Call it once per process.
func NewMetricsHandler(pool *pgxpool.Pool) http.Handler {
	promauto.NewGaugeFunc(prometheus.GaugeOpts{
		Name: "gigbag_database_connections_in_use", Help: "Connections acquired from the pool.",
	}, func() float64 { return float64(pool.Stat().AcquiredConns()) })
	promauto.NewCounterFunc(prometheus.CounterOpts{
		Name: "gigbag_database_wait_seconds_total", Help: "Time spent waiting for a connection from the pool.",
	}, func() float64 { return pool.Stat().EmptyAcquireWaitTime().Seconds() })

	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.Handler())
	mux.HandleFunc("GET /debug/pprof/", pprof.Index)
	mux.HandleFunc("GET /debug/pprof/profile", pprof.Profile)
	return mux
}
