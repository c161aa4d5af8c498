package realtime

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"gigbag/server/internal/database"
	"gigbag/server/internal/db"
)

// ProbeListener returns nil once a notification sent through the pool has reached the hub's listener.
// isListening alone does not prove that: it stays true until the listener notices that its connection has failed.
func (h *Hub) ProbeListener(ctx context.Context) error {
	h.mutex.RLock()
	isListening, probeReceived := h.isListening, h.probeReceived
	h.mutex.RUnlock()
	if !isListening {
		return database.ErrUnavailable
	}
	parameters := db.SendNotificationsParams{Channel: relayChannel, Payloads: []string{formatProbe(h.nodeID)}}
	if err := db.New(h.pool).SendNotifications(ctx, parameters); err != nil {
		return fmt.Errorf("send listener probe: %w", err)
	}
	select {
	case <-probeReceived:
		return nil
	case <-ctx.Done():
		return fmt.Errorf("receive listener probe: %w", ctx.Err())
	}
}

func (h *Hub) signalProbeReceived() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	close(h.probeReceived)
	h.probeReceived = make(chan struct{})
}

// formatProbe returns a notification without messages, which other nodes ignore.
func formatProbe(nodeID uuid.UUID) string { return formatSender(nodeID) }
