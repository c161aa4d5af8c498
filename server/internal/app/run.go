package app

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"os/signal"
	"syscall"
	"time"

	"gigbag/server/internal/config"
	"gigbag/server/internal/telemetry"
)

const (
	maxHeaderBytes = 32 << 10
	// readHeaderTimeout also limits the TLS handshake, which is slow when every client reconnects at once.
	// It matches the app's request timeout, so the server never closes a connection that the app still waits for.
	readHeaderTimeout = 30 * time.Second
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 30 * time.Second
)

// Run serves until SIGINT or SIGTERM, then drains requests and jobs. It uses TLS when settings has a certificate.
func Run(settings config.Config, options Options) error {
	slog.SetDefault(telemetry.NewLogger(os.Stderr, settings.LogLevel))
	ctx, stop := signal.NotifyContext(context.Background(), syscall.SIGINT, syscall.SIGTERM)
	defer stop()
	tlsConfig, err := loadTLSConfig(settings)
	if err != nil {
		return err
	}
	options.RequestLogger = slog.Default()
	app, err := New(ctx, settings, options)
	if err != nil {
		return err
	}
	if err := app.Jobs.Start(ctx); err != nil {
		return fmt.Errorf("start job queue: %w", err)
	}

	serveErrors := make(chan error, 2)
	if settings.MetricsAddr != "" {
		metricsServer, err := startServer(settings.MetricsAddr, telemetry.NewMetricsHandler(app.pool), nil, serveErrors)
		if err != nil {
			return fmt.Errorf("listen on METRICS_ADDR: %w", err)
		}
		defer metricsServer.Close()
		slog.Info("serving metrics", "address", metricsServer.Addr)
	}
	server, err := startServer(settings.HTTPAddr, app.Handler, tlsConfig, serveErrors)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDR: %w", err)
	}
	slog.Info("serving", "address", server.Addr)

	select {
	case err = <-serveErrors:
	case <-ctx.Done():
	}
	stop() // A second signal now ends the process at once.
	slog.Info("shutting down")
	return errors.Join(err, shutDown(server, app))
}

// shutDown cuts off the requests that outlast shutdownTimeout, such as a slow upload.
func shutDown(server *http.Server, app *App) error {
	ctx, cancel := context.WithTimeout(context.Background(), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(ctx); err != nil {
		slog.Warn("requests outlasted the shutdown timeout", "error", errors.Join(err, server.Close()))
	}
	return app.Close(context.Background())
}

// loadTLSConfig returns nil when settings has no certificate.
func loadTLSConfig(settings config.Config) (*tls.Config, error) {
	if settings.TLSCertFile == "" {
		return nil, nil
	}
	certificate, err := tls.LoadX509KeyPair(settings.TLSCertFile, settings.TLSKeyFile)
	if err != nil {
		return nil, fmt.Errorf("load TLS_CERT_FILE and TLS_KEY_FILE: %w", err)
	}
	return &tls.Config{Certificates: []tls.Certificate{certificate}, MinVersion: tls.VersionTLS12}, nil
}

// startServer returns a running server, whose Addr is the bound address. Its exit is sent to serveErrors.
func startServer(address string, handler http.Handler, tlsConfig *tls.Config, serveErrors chan<- error) (*http.Server, error) {
	listener, err := net.Listen("tcp", address)
	if err != nil {
		return nil, err
	}
	server := &http.Server{
		Addr:              listener.Addr().String(),
		Handler:           handler,
		TLSConfig:         tlsConfig,
		MaxHeaderBytes:    maxHeaderBytes,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       requestTimeout,
		WriteTimeout:      2 * requestTimeout, // Leaves time to send the 503 of a request that timed out.
		IdleTimeout:       idleTimeout,
	}
	go func() {
		if tlsConfig != nil {
			serveErrors <- server.ServeTLS(listener, "", "")
		} else {
			serveErrors <- server.Serve(listener)
		}
	}()
	return server, nil
}
