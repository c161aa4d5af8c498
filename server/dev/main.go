// Command dev is the development server: plain HTTP, CORS for the browser preview, and defaults
// for every setting except DATABASE_URL and HTTP_ADDR.
package main

import (
	"log/slog"
	"maps"
	"net"
	"os"

	"github.com/caarlos0/env/v11"
	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"gigbag/server/internal/account"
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
	_, httpPort, _ := net.SplitHostPort(os.Getenv("HTTP_ADDR"))
	environment := map[string]string{
		"JWT_SECRET": "development-only-secret-0123456789abcdef",
		"PUBLIC_URL": "http://" + net.JoinHostPort("localhost", httpPort),
		"SMTP_URL":   "smtp://localhost:1025",
		"MAIL_FROM":  "Gigbag <gigbag@example.com>",
		"LOG_LEVEL":  "warn",
		// Every development client and browser test shares the loopback address.
		"ATTEMPTS_PER_ADDRESS": "100000",
	}
	maps.Copy(environment, env.ToMap(os.Environ()))
	settings, err := config.Load(environment)
	if err != nil {
		return err
	}
	corsConfig := cors.DefaultConfig()
	corsConfig.AllowAllOrigins = true
	corsConfig.AddAllowHeaders("Authorization")
	options := app.Options{Middleware: []gin.HandlerFunc{cors.New(corsConfig)}, PushSender: consolePushSender{}}
	if previewURL := environment["PREVIEW_URL"]; previewURL != "" {
		options.ExtraLinkTargets = []account.LinkTarget{{Label: "Open the browser preview", URL: previewURL + "/sign-in"}}
	}
	return app.Run(settings, options)
}
