// Package realtime serves the WebSocket: it indexes connections by user, routes client frames,
// and delivers events to this node's sockets and, through PostgreSQL, to those of other nodes.
package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"net/http"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/jackc/pgx/v5/pgxpool"

	"gigbag/server/internal/apierror"
	"gigbag/server/internal/contract"
	"gigbag/server/internal/database"
	"gigbag/server/internal/telemetry"
)

const (
	// MaxSocketsPerUser applies on each node.
	MaxSocketsPerUser = 32

	databaseTimeout = 5 * time.Second
)

var errTooManySockets = apierror.New(
	http.StatusTooManyRequests, "too_many_sockets", fmt.Sprintf("the user already has %d open sockets", MaxSocketsPerUser))

// Event is one frame. Type is a property name of ServerEvents in the contract.
type Event struct {
	Type    string `json:"type"`
	Payload any    `json:"payload"`
}

// Hub holds this node's connections.
type Hub struct {
	contract     *contract.Contract
	pool         *pgxpool.Pool
	pingInterval time.Duration
	handlers     map[string]frameHandler
	nodeID       uuid.UUID
	relayBuffer  chan relayMessage

	stopListening, stopRelaying context.CancelFunc
	// receivers are the listener, the session check and the connections. They end before relaySender does.
	receivers, relaySender sync.WaitGroup

	mutex               sync.RWMutex
	connectionsByUserID map[uuid.UUID][]*connection
	// isListening is false while events from other nodes would be missed. The hub then holds no sockets.
	isListening bool
	// probeReceived is closed and replaced whenever the listener receives a probe of this node.
	probeReceived chan struct{}
}

// NewHub returns a stopped Hub without frame handlers.
func NewHub(apiContract *contract.Contract, pool *pgxpool.Pool, pingInterval time.Duration) *Hub {
	return &Hub{
		contract:            apiContract,
		pool:                pool,
		pingInterval:        pingInterval,
		handlers:            map[string]frameHandler{},
		nodeID:              uuid.New(),
		relayBuffer:         make(chan relayMessage, relayBufferMessages),
		connectionsByUserID: map[uuid.UUID][]*connection{},
		probeReceived:       make(chan struct{}),
	}
}

// Start returns once the hub receives the events of other nodes.
func (h *Hub) Start(ctx context.Context) error {
	listener, err := h.connectListener(ctx)
	if err != nil {
		return err
	}
	h.setListening(true)
	listenCtx, stopListening := context.WithCancel(context.Background())
	relayCtx, stopRelaying := context.WithCancel(context.Background())
	h.stopListening, h.stopRelaying = stopListening, stopRelaying
	h.receivers.Go(func() { h.runListener(listenCtx, listener) })
	h.receivers.Go(func() { h.checkConnections(listenCtx) })
	h.relaySender.Go(func() { h.runRelaySender(relayCtx) })
	return nil
}

// Stop closes the sockets, waits for the frames being handled, and relays the remaining events.
func (h *Hub) Stop() {
	h.stopListening()
	h.receivers.Wait()
	h.stopRelaying()
	h.relaySender.Wait()
}

// Publish sends event to every connection of userIDs. It never blocks, and delivery is best effort.
// Other nodes receive the event only if its type is in relayedEventTypes, and otherwise band.changed.
func (h *Hub) Publish(userIDs []uuid.UUID, event Event) {
	frame, err := json.Marshal(event)
	if err != nil {
		slog.Error("encode event", "type", event.Type, "error", err)
		return
	}
	h.deliverFrame(userIDs, frame)
	h.enqueueRelayMessage(relayMessage{UserIDs: slices.Clone(userIDs), Frame: frame, hasContent: !slices.Contains(relayedEventTypes, event.Type)})
}

// DisconnectSessions closes, on every node, the connections of userID that belong to sessionIDs.
// Call it after revoking them.
func (h *Hub) DisconnectSessions(userID uuid.UUID, sessionIDs ...uuid.UUID) {
	for _, sessionID := range sessionIDs {
		h.closeSession(userID, sessionID)
		h.enqueueRelayMessage(relayMessage{UserIDs: []uuid.UUID{userID}, RevokedSessionID: sessionID})
	}
}

func (h *Hub) deliverFrame(userIDs []uuid.UUID, frame []byte) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for _, userID := range userIDs {
		for _, connection := range h.connectionsByUserID[userID] {
			connection.enqueueFrame(websocket.TextMessage, frame)
		}
	}
}

func (h *Hub) closeSession(userID, sessionID uuid.UUID) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for _, connection := range h.connectionsByUserID[userID] {
		if connection.session.ID == sessionID {
			connection.requestClose(websocket.ClosePolicyViolation)
		}
	}
}

// setListening closes every connection when isListening is false, so that its client reconnects and pulls.
func (h *Hub) setListening(isListening bool) {
	h.mutex.Lock()
	h.isListening = isListening
	h.mutex.Unlock()
	if isListening {
		return
	}
	for _, connection := range h.listConnections(func(*connection) bool { return true }) {
		connection.requestClose(websocket.CloseGoingAway)
	}
}

func (h *Hub) listConnections(isIncluded func(*connection) bool) []*connection {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	var included []*connection
	for _, connections := range h.connectionsByUserID {
		for _, connection := range connections {
			if isIncluded(connection) {
				included = append(included, connection)
			}
		}
	}
	return included
}

func (h *Hub) addConnection(added *connection) error {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	userID := added.session.UserID
	if !h.isListening {
		return database.ErrUnavailable
	}
	if len(h.connectionsByUserID[userID]) >= MaxSocketsPerUser {
		return errTooManySockets
	}
	h.connectionsByUserID[userID] = append(h.connectionsByUserID[userID], added)
	h.receivers.Add(1)
	telemetry.OpenSockets.Inc()
	return nil
}

func (h *Hub) removeConnection(removed *connection) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	userID := removed.session.UserID
	remaining := slices.DeleteFunc(h.connectionsByUserID[userID], func(c *connection) bool { return c == removed })
	if len(remaining) == 0 {
		delete(h.connectionsByUserID, userID)
	} else {
		h.connectionsByUserID[userID] = remaining
	}
	h.receivers.Done()
	telemetry.OpenSockets.Dec()
}
