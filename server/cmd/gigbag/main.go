// Command gigbag is the production server.
//
//	gigbag                   serves until SIGINT or SIGTERM
//	gigbag reset-sync-epoch  makes every app sync from the start; run it after restoring a backup
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"strings"

	"github.com/caarlos0/env/v11"

	"gigbag/server/internal/app"
	"gigbag/server/internal/config"
	"gigbag/server/internal/database"
	"gigbag/server/internal/telemetry"
)

func main() {
	slog.SetDefault(telemetry.NewLogger(os.Stderr, slog.LevelInfo))
	if err := runCommand(strings.Join(os.Args[1:], " ")); err != nil {
		slog.Error("gigbag failed", "error", err)
		os.Exit(1)
	}
}

func runCommand(command string) error {
	switch command {
	case "":
		return runServer()
	case "reset-sync-epoch":
		return resetSyncEpoch()
	}
	return fmt.Errorf("unknown command %q: use no argument to serve, or reset-sync-epoch", command)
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

func resetSyncEpoch() error {
	databaseURL := os.Getenv("DATABASE_URL")
	if databaseURL == "" {
		return errors.New("DATABASE_URL must be set")
	}
	if err := database.ResetSyncEpoch(context.Background(), databaseURL); err != nil {
		return err
	}
	slog.Info("sync epoch reset")
	return nil
}
