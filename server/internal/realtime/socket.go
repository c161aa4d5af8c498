package realtime

import (
	"context"
	"log/slog"
	"net/http"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"gigbag/server/internal/apierror"
	"gigbag/server/internal/db"
	"gigbag/server/internal/session"
)

const (
	// BearerSubprotocol is offered, followed by the token, by clients that cannot set the Authorization header.
	BearerSubprotocol = "bearer"

	maxFrameBytes   = 64 << 10
	readBufferBytes = 1 << 10
	// pingBatchCount spreads the pings of one interval, so that they never all compete with events at once.
	pingBatchCount = 16
)

var errUpgradeRequired = apierror.New(http.StatusBadRequest, "upgrade_required", "the request is not a WebSocket handshake")

var upgrader = websocket.Upgrader{
	Subprotocols:     []string{BearerSubprotocol},
	HandshakeTimeout: writeTimeout,
	ReadBufferSize:   readBufferBytes,
	WriteBufferPool:  &sync.Pool{},
	// The token is never a cookie, so a page from another origin has no credential to use.
	CheckOrigin: func(*http.Request) bool { return true },
}

// OpenSocket upgrades a request whose context carries a session. It returns after the handshake,
// which frees the HTTP server's buffers and stack. An error is a refusal that the caller must write.
func (h *Hub) OpenSocket(writer http.ResponseWriter, request *http.Request) error {
	if !websocket.IsWebSocketUpgrade(request) {
		return errUpgradeRequired
	}
	ctx := context.WithoutCancel(request.Context())
	connection := newConnection(session.FromContext(ctx))
	// Adding the connection before the upgrade leaves no gap between the client's first pull and its first event.
	if err := h.addConnection(connection); err != nil {
		return err
	}
	writer.WriteHeader(http.StatusSwitchingProtocols) // Gin only records the status, for the log and the metrics.
	socket, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		h.removeConnection(connection)
		return errUpgradeRequired
	}
	connection.attachSocket(socket)
	go func() {
		defer h.removeConnection(connection)
		defer socket.Close()
		h.readFrames(ctx, connection, socket)
	}()
	return nil
}

// readFrames handles one frame at a time, which keeps a sender's order.
func (h *Hub) readFrames(ctx context.Context, connection *connection, socket *websocket.Conn) {
	readTimeout := 2*h.pingInterval + writeTimeout
	extendDeadline := func(string) error { return socket.SetReadDeadline(time.Now().Add(readTimeout)) }
	socket.SetReadLimit(maxFrameBytes)
	socket.SetPongHandler(extendDeadline)
	for extendDeadline("") == nil {
		_, frame, err := socket.ReadMessage()
		if err != nil {
			return
		}
		if connection.isOpen() {
			// A handler's deep stack ends with its own goroutine. On this one, it would stay allocated to an idle socket.
			var handler sync.WaitGroup
			handler.Go(func() { h.handleFrame(ctx, connection, frame) })
			handler.Wait()
		}
	}
}

// checkConnections pings each connection and rechecks its session, once per ping interval, until ctx ends.
func (h *Hub) checkConnections(ctx context.Context) {
	for batchIndex := 0; sleepUnlessCancelled(ctx, h.pingInterval/pingBatchCount); batchIndex = (batchIndex + 1) % pingBatchCount {
		connections := h.listConnections(func(c *connection) bool { return int(c.session.ID[0])%pingBatchCount == batchIndex })
		for _, connection := range connections {
			connection.enqueueFrame(websocket.PingMessage, nil)
		}
		if err := h.closeRevokedConnections(ctx, connections); err != nil && ctx.Err() == nil {
			slog.Warn("recheck sessions", "error", err)
		}
	}
}

// closeRevokedConnections covers a revocation whose relay message was lost or overtook the handshake.
func (h *Hub) closeRevokedConnections(ctx context.Context, connections []*connection) error {
	if len(connections) == 0 {
		return nil
	}
	sessionIDs := make([]uuid.UUID, len(connections))
	userIDsBySessionID := make(map[uuid.UUID]uuid.UUID, len(connections))
	for index, connection := range connections {
		sessionIDs[index] = connection.session.ID
		userIDsBySessionID[connection.session.ID] = connection.session.UserID
	}
	ctx, cancel := context.WithTimeout(ctx, databaseTimeout)
	defer cancel()
	revokedIDs, err := db.New(h.pool).ListRevokedSessionIDs(ctx, sessionIDs)
	for _, sessionID := range revokedIDs {
		h.closeSession(userIDsBySessionID[sessionID], sessionID)
	}
	return err
}

// sleepUnlessCancelled returns false as soon as ctx ends.
func sleepUnlessCancelled(ctx context.Context, duration time.Duration) bool {
	select {
	case <-ctx.Done():
		return false
	case <-time.After(duration):
		return true
	}
}
