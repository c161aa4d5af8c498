// Package app wires the features into one HTTP handler and runs it.
package app

import (
	"context"
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5/pgxpool"

	"gigbag/server/internal/account"
	"gigbag/server/internal/changefeed"
	"gigbag/server/internal/config"
	"gigbag/server/internal/contract"
	"gigbag/server/internal/database"
	"gigbag/server/internal/jobs"
	"gigbag/server/internal/mail"
	"gigbag/server/internal/realtime"
	"gigbag/server/internal/session"
)

// Options holds what an entry point passes in beside the configuration.
type Options struct {
	// Middleware runs before every route.
	Middleware []gin.HandlerFunc
	// ExtraLinkTargets are offered beside the app on the page of an email link.
	ExtraLinkTargets []account.LinkTarget
}

// App is one server node.
type App struct {
	Handler http.Handler
	Jobs    *jobs.Queue

	config   config.Config
	options  Options
	contract *contract.Contract
	pool     *pgxpool.Pool
	hub      *realtime.Hub
	feed     *changefeed.Feed
	sessions *session.Manager
	mail     *mail.Sender
}

// New migrates the database and builds a node. Its job queue is not yet started.
func New(ctx context.Context, settings config.Config, options Options) (*App, error) {
	apiContract, err := contract.Load()
	if err != nil {
		return nil, err
	}
	mailSender, err := mail.NewSender(settings.SMTPURL, settings.MailFrom)
	if err != nil {
		return nil, err
	}
	pool, err := database.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return nil, err
	}
	app := &App{config: settings, options: options, contract: apiContract, pool: pool, hub: realtime.NewHub(apiContract)}
	app.feed = changefeed.NewFeed(pool, app.hub)
	app.mail = mailSender
	app.sessions = session.NewManager(app.feed.Queries, settings.JWTSecret)
	if app.Jobs, err = jobs.NewQueue(pool); err != nil {
		pool.Close()
		return nil, err
	}
	handlers, err := app.newHandlers(ctx)
	if err != nil {
		pool.Close()
		return nil, err
	}
	app.Handler = app.newRouter(handlers)
	return app, nil
}

// Close closes the sockets, waits for running jobs and closes the database pool.
func (a *App) Close(ctx context.Context) error {
	defer a.pool.Close()
	a.hub.DisconnectAll()
	if err := a.Jobs.Stop(ctx); err != nil {
		return fmt.Errorf("stop job queue: %w", err)
	}
	return nil
}
