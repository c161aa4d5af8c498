package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

const (
	listenerRetryDelay = 500 * time.Millisecond
	// listenerIdleTimeout is the silence after which the listener tests its connection.
	listenerIdleTimeout = 15 * time.Second
)

func (h *Hub) connectListener(ctx context.Context) (*pgx.Conn, error) {
	ctx, cancel := context.WithTimeout(ctx, databaseTimeout)
	defer cancel()
	connConfig := h.pool.Config().ConnConfig
	connConfig.RuntimeParams["application_name"] = "gigbag event listener"
	listener, err := pgx.ConnectConfig(ctx, connConfig)
	if err != nil {
		return nil, fmt.Errorf("connect event listener: %w", err)
	}
	if _, err := listener.Exec(ctx, "LISTEN "+relayChannel); err != nil {
		return nil, errors.Join(fmt.Errorf("listen on %s: %w", relayChannel, err), listener.Close(ctx))
	}
	return listener, nil
}

// runListener delivers other nodes' events until ctx ends. While it is disconnected, the hub holds no sockets.
func (h *Hub) runListener(ctx context.Context, listener *pgx.Conn) {
	for listener != nil {
		h.setListening(true)
		err := h.receiveNotifications(ctx, listener)
		h.setListening(false)
		_ = listener.Close(ctx)
		if ctx.Err() != nil {
			return
		}
		slog.Warn("event listener disconnected", "error", err)
		// The pool's connections have most likely failed too, and each would fail one request.
		h.pool.Reset()
		listener = h.reconnectListener(ctx)
	}
}

// reconnectListener returns nil when ctx ends first.
func (h *Hub) reconnectListener(ctx context.Context) *pgx.Conn {
	for sleepUnlessCancelled(ctx, listenerRetryDelay) {
		if listener, err := h.connectListener(ctx); err == nil {
			slog.Info("event listener reconnected")
			return listener
		}
	}
	return nil
}

// receiveNotifications returns the error that ended the connection.
func (h *Hub) receiveNotifications(ctx context.Context, listener *pgx.Conn) error {
	for {
		waitCtx, cancelWait := context.WithTimeout(ctx, listenerIdleTimeout)
		notification, err := listener.WaitForNotification(waitCtx)
		cancelWait()
		switch {
		case errors.Is(err, context.DeadlineExceeded):
			if err := pingListener(ctx, listener); err != nil {
				return err
			}
		case err != nil:
			return err
		case notification.Payload == formatProbe(h.nodeID):
			h.signalProbeReceived()
		case !strings.HasPrefix(notification.Payload, formatSender(h.nodeID)):
			if err := h.deliverNotification(notification.Payload); err != nil {
				slog.Error("decode notification", "error", err)
			}
		}
	}
}

func pingListener(ctx context.Context, listener *pgx.Conn) error {
	ctx, cancel := context.WithTimeout(ctx, databaseTimeout)
	defer cancel()
	return listener.Ping(ctx)
}

func (h *Hub) deliverNotification(payload string) error {
	decoder := json.NewDecoder(strings.NewReader(payload))
	var senderID uuid.UUID
	if err := decoder.Decode(&senderID); err != nil {
		return err
	}
	for decoder.More() {
		var message relayMessage
		if err := decoder.Decode(&message); err != nil {
			return fmt.Errorf("message of node %s: %w", senderID, err)
		}
		if message.Frame != nil {
			h.deliverFrame(message.UserIDs, message.Frame)
			continue
		}
		for _, userID := range message.UserIDs {
			h.closeSession(userID, message.RevokedSessionID)
		}
	}
	return nil
}
