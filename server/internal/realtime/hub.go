// Package realtime serves the WebSocket: it indexes connections by user, delivers events and routes client frames.
package realtime

import (
	"encoding/json"
	"log/slog"
	"slices"
	"sync"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"gigbag/server/internal/contract"
)

// Event is one frame. Type is a property name of ServerEvents in the contract.
type Event struct {
	Type    string `json:"type"`
	Payload any    `json:"payload"`
}

// Hub holds this node's connections.
type Hub struct {
	contract *contract.Contract
	handlers map[string]frameHandler

	mutex               sync.RWMutex
	connectionsByUserID map[uuid.UUID][]*connection
}

// NewHub returns a Hub without frame handlers.
func NewHub(apiContract *contract.Contract) *Hub {
	return &Hub{
		contract:            apiContract,
		handlers:            map[string]frameHandler{},
		connectionsByUserID: map[uuid.UUID][]*connection{},
	}
}

// Publish sends event to every connection of userIDs. It never blocks, and delivery is best effort.
func (h *Hub) Publish(userIDs []uuid.UUID, event Event) {
	frame, err := json.Marshal(event)
	if err != nil {
		slog.Error("encode event", "type", event.Type, "error", err)
		return
	}
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for _, userID := range userIDs {
		for _, connection := range h.connectionsByUserID[userID] {
			connection.enqueueFrame(frame)
		}
	}
}

// DisconnectSessions closes the connections of userID that belong to sessionIDs. Call it after revoking them.
func (h *Hub) DisconnectSessions(userID uuid.UUID, sessionIDs ...uuid.UUID) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for _, connection := range h.connectionsByUserID[userID] {
		if slices.Contains(sessionIDs, connection.session.ID) {
			connection.requestClose(websocket.ClosePolicyViolation)
		}
	}
}

// DisconnectAll closes every connection, so that its client reconnects and pulls.
func (h *Hub) DisconnectAll() {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for _, connections := range h.connectionsByUserID {
		for _, connection := range connections {
			connection.requestClose(websocket.CloseGoingAway)
		}
	}
}

func (h *Hub) addConnection(added *connection) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	userID := added.session.UserID
	h.connectionsByUserID[userID] = append(h.connectionsByUserID[userID], added)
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
}
