package realtime

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"slices"
	"time"

	"github.com/google/uuid"

	"gigbag/server/internal/api"
	"gigbag/server/internal/db"
	"gigbag/server/internal/telemetry"
)

const (
	relayChannel        = "gigbag_events"
	relayBufferMessages = 16384
	// relayInterval is the minimum time between two NOTIFY statements, which take a database-wide lock.
	relayInterval = 20 * time.Millisecond
	// PostgreSQL refuses a payload of 8000 bytes. A message with maxUsersPerMessage user IDs takes about half of that.
	maxNotificationBytes = 7999
	maxUsersPerMessage   = 100
)

// relayedEventTypes carry only IDs and numbers, so they cross nodes unchanged.
var relayedEventTypes = []string{"band.changed", "gig.state", "message.read", "typing"}

// relayMessage asks other nodes to send Frame to UserIDs, or to close their sockets of RevokedSessionID.
// A notification holds the sending node's ID and then its messages, as JSON values in sequence.
type relayMessage struct {
	UserIDs          []uuid.UUID     `json:"userIds"`
	Frame            json.RawMessage `json:"frame,omitempty"`
	RevokedSessionID uuid.UUID       `json:"revokedSessionId,omitzero"`

	hasContent bool
}

// enqueueRelayMessage drops message when the buffer is full. Clients pull every minute, so that costs time and no data.
func (h *Hub) enqueueRelayMessage(message relayMessage) {
	select {
	case h.relayBuffer <- message:
	default:
		telemetry.DroppedRelayMessages.Inc()
	}
}

// runRelaySender sends the first message at once, and those that arrive during relayInterval as one batch.
func (h *Hub) runRelaySender(ctx context.Context) {
	for {
		select {
		case message := <-h.relayBuffer:
			h.sendBatch(h.drainRelayBuffer(message))
			sleepUnlessCancelled(ctx, relayInterval)
		case <-ctx.Done():
			h.sendBatch(h.drainRelayBuffer())
			return
		}
	}
}

func (h *Hub) drainRelayBuffer(messages ...relayMessage) []relayMessage {
	for range len(h.relayBuffer) {
		messages = append(messages, <-h.relayBuffer)
	}
	return messages
}

func (h *Hub) sendBatch(messages []relayMessage) {
	if len(messages) == 0 {
		return
	}
	ctx, cancel := context.WithTimeout(context.Background(), databaseTimeout)
	defer cancel()
	parameters := db.SendNotificationsParams{Channel: relayChannel, Payloads: packNotifications(h.nodeID, messages)}
	if err := db.New(h.pool).SendNotifications(ctx, parameters); err != nil {
		telemetry.DroppedRelayMessages.Add(float64(len(messages)))
		slog.Warn("relay events", "messageCount", len(messages), "error", err)
	}
}

// packNotifications returns the payloads, of at most maxNotificationBytes each, that hold messages in order.
func packNotifications(nodeID uuid.UUID, messages []relayMessage) []string {
	var payloads []string
	var payload bytes.Buffer
	for _, message := range messages {
		parts, err := encodeRelayMessage(message)
		if err != nil {
			telemetry.DroppedRelayMessages.Inc()
			slog.Error("encode relay message", "error", err)
		}
		for _, part := range parts {
			if payload.Len()+len(part) > maxNotificationBytes {
				payloads = append(payloads, payload.String())
				payload.Reset()
			}
			if payload.Len() == 0 {
				payload.WriteString(formatSender(nodeID))
			}
			payload.Write(part)
		}
	}
	if payload.Len() > 0 {
		payloads = append(payloads, payload.String())
	}
	return payloads
}

// encodeRelayMessage returns one JSON object per maxUsersPerMessage recipients.
func encodeRelayMessage(message relayMessage) (parts [][]byte, err error) {
	if message.hasContent {
		if message.Frame, err = convertToBandChanged(message.Frame); err != nil {
			return nil, err
		}
	}
	for message.UserIDs = range slices.Chunk(message.UserIDs, maxUsersPerMessage) {
		part, err := json.Marshal(message)
		if err != nil {
			return nil, err
		}
		parts = append(parts, part)
	}
	return parts, nil
}

// convertToBandChanged returns the frame that makes a client pull the record in frame.
func convertToBandChanged(frame []byte) ([]byte, error) {
	var payload api.BandChangedEvent
	event := Event{Payload: &payload}
	if err := json.Unmarshal(frame, &event); err != nil || payload.BandID == uuid.Nil {
		return nil, errors.Join(fmt.Errorf("the payload of %s lacks bandId", event.Type), err)
	}
	return json.Marshal(Event{Type: "band.changed", Payload: payload})
}

func formatSender(nodeID uuid.UUID) string { return `"` + nodeID.String() + `"` }
