// Package app wires the features into one HTTP handler and runs it.
package app

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5/pgxpool"

	"gigbag/server/internal/account"
	"gigbag/server/internal/attempts"
	"gigbag/server/internal/changefeed"
	"gigbag/server/internal/config"
	"gigbag/server/internal/contract"
	"gigbag/server/internal/database"
	"gigbag/server/internal/jobs"
	"gigbag/server/internal/mail"
	"gigbag/server/internal/notification"
	"gigbag/server/internal/realtime"
	"gigbag/server/internal/session"
)

// Options holds what an entry point passes in beside the configuration.
type Options struct {
	// Middleware runs before every route.
	Middleware []gin.HandlerFunc
	// ExtraLinkTargets are offered beside the app on the page of an email link.
	ExtraLinkTargets []account.LinkTarget
	// PushSender is nil without a push provider.
	PushSender notification.PushSender
	// RequestLogger, when set, receives one record per request.
	RequestLogger *slog.Logger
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
	attempts *attempts.Limiter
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
	pool, err := database.Open(ctx, settings.DatabaseURL, settings.DatabaseMaxConnections)
	if err != nil {
		return nil, err
	}
	app := &App{config: settings, options: options, contract: apiContract, pool: pool, mail: mailSender}
	if err := app.initialize(ctx); err != nil {
		pool.Close()
		return nil, err
	}
	return app, nil
}

func (a *App) initialize(ctx context.Context) (err error) {
	a.hub = realtime.NewHub(a.contract, a.pool, a.config.SocketPingInterval)
	a.feed = changefeed.NewFeed(a.pool, a.hub)
	a.sessions = session.NewManager(a.feed.Queries, a.config.JWTSecret)
	if a.Jobs, err = jobs.NewQueue(a.pool); err != nil {
		return err
	}
	a.attempts = attempts.NewLimiter(a.feed.Queries, a.Jobs)
	handlers, err := a.newHandlers()
	if err != nil {
		return err
	}
	if a.Handler, err = a.newRouter(nodeHandlers{handlers: handlers, app: a}); err != nil {
		return err
	}
	return a.hub.Start(ctx)
}

// Close waits for running jobs, closes the sockets and closes the database pool.
func (a *App) Close(ctx context.Context) error {
	defer a.pool.Close()
	defer a.hub.Stop()
	if err := a.Jobs.Stop(ctx); err != nil {
		return fmt.Errorf("stop job queue: %w", err)
	}
	return nil
}
