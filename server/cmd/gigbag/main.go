// Command gigbag is the production server.
package main

import (
	"log/slog"
	"os"

	"github.com/caarlos0/env/v11"

	"gigbag/server/internal/app"
	"gigbag/server/internal/config"
)

func main() {
	if err := runServer(); err != nil {
		slog.Error("server stopped", "error", err)
		os.Exit(1)
	}
}

func runServer() error {
	settings, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	if err := settings.RequireTLS(); err != nil {
		return err
	}
	return app.Run(settings, app.Options{})
}
