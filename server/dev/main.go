// Command dev is the development server: plain HTTP, CORS for the browser preview, and defaults
// for every setting except DATABASE_URL and HTTP_ADDR.
package main

import (
	"log/slog"
	"maps"
	"os"

	"github.com/caarlos0/env/v11"
	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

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
	environment := map[string]string{
		"JWT_SECRET": "development-only-secret-0123456789abcdef",
	}
	maps.Copy(environment, env.ToMap(os.Environ()))
	settings, err := config.Load(environment)
	if err != nil {
		return err
	}
	corsConfig := cors.DefaultConfig()
	corsConfig.AllowAllOrigins = true
	corsConfig.AddAllowHeaders("Authorization")
	return app.Run(settings, app.Options{Middleware: []gin.HandlerFunc{cors.New(corsConfig)}})
}
