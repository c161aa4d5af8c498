package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"os/signal"
	"syscall"
	"time"

	"gigbag/server/internal/config"
)

const (
	readHeaderTimeout = 10 * time.Second
	shutdownTimeout   = 30 * time.Second
)

// Run serves until SIGINT or SIGTERM, then drains requests and jobs. It uses TLS when settings has a certificate.
func Run(settings config.Config, options Options) error {
	ctx, stop := signal.NotifyContext(context.Background(), syscall.SIGINT, syscall.SIGTERM)
	defer stop()
	app, err := New(ctx, settings, options)
	if err != nil {
		return err
	}
	if err := app.Jobs.Start(ctx); err != nil {
		return fmt.Errorf("start job queue: %w", err)
	}

	server := &http.Server{Addr: settings.HTTPAddr, Handler: app.Handler, ReadHeaderTimeout: readHeaderTimeout}
	serveErrors := make(chan error, 1)
	go func() {
		if settings.TLSCertFile != "" {
			serveErrors <- server.ListenAndServeTLS(settings.TLSCertFile, settings.TLSKeyFile)
		} else {
			serveErrors <- server.ListenAndServe()
		}
	}()
	slog.Info("serving", "address", settings.HTTPAddr)

	select {
	case err = <-serveErrors:
	case <-ctx.Done():
	}
	shutdownCtx, cancel := context.WithTimeout(context.Background(), shutdownTimeout)
	defer cancel()
	return errors.Join(err, server.Shutdown(shutdownCtx), app.Close(shutdownCtx))
}
