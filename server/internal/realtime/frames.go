package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"net/http"
	"strconv"
	"time"

	"github.com/gorilla/websocket"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apierror"
	"gigbag/server/internal/contract"
	"gigbag/server/internal/database"
	"gigbag/server/internal/telemetry"
)

const frameTimeout = 30 * time.Second

var errRateLimited = apierror.New(
	http.StatusTooManyRequests, "rate_limited", fmt.Sprintf("the socket exceeds %d frames per second", framesPerSecond))

type frameHandler func(ctx context.Context, payload []byte) (*Event, error)

// RegisterHandler routes client frames of eventType to handle, after validating the payload against the
// contract. ctx carries the session. The sender receives the returned event, if any, or an error frame.
func RegisterHandler[Payload any](hub *Hub, eventType string, handle func(context.Context, Payload) (*Event, error)) {
	schema := hub.contract.GetClientEventSchema(eventType)
	if schema == nil {
		panic(fmt.Sprintf("ClientEvents in openapi.yaml lacks %q", eventType))
	}
	hub.handlers[eventType] = func(ctx context.Context, data []byte) (*Event, error) {
		validData, err := contract.ValidateJSON(schema, data)
		if err != nil {
			return nil, err
		}
		var payload Payload
		if err := json.Unmarshal(validData, &payload); err != nil {
			return nil, contract.ConvertDecodeError(err)
		}
		return handle(ctx, payload)
	}
}

// handleFrame sends sender the reply to data, if there is one.
func (h *Hub) handleFrame(ctx context.Context, sender *connection, data []byte) {
	ctx, cancel := context.WithTimeout(ctx, frameTimeout)
	defer cancel()
	status := http.StatusOK
	reply, err := h.routeFrame(ctx, sender, data)
	if err != nil {
		refusal := apierror.Classify(ctx, database.ConvertOutage(ctx, err))
		status, reply = refusal.Status, newErrorEvent(data, refusal)
	}
	telemetry.SocketFrames.WithLabelValues(strconv.Itoa(status)).Inc()
	if reply == nil {
		return
	}
	encoded, err := json.Marshal(reply)
	if err != nil {
		slog.ErrorContext(ctx, "encode reply", "type", reply.Type, "error", err)
		return
	}
	sender.enqueueFrame(websocket.TextMessage, encoded)
}

func (h *Hub) routeFrame(ctx context.Context, sender *connection, data []byte) (reply *Event, err error) {
	defer func() {
		if recovered := recover(); recovered != nil {
			err = telemetry.ConvertPanic(ctx, recovered)
		}
	}()
	if !sender.rateLimiter.Allow() {
		return nil, errRateLimited
	}
	var frame struct {
		Type    string          `json:"type"`
		Payload json.RawMessage `json:"payload"`
	}
	if err := json.Unmarshal(data, &frame); err != nil {
		return nil, apierror.NewFieldError("frame", "must be a JSON object with type and payload")
	}
	handle, ok := h.handlers[frame.Type]
	if !ok {
		return nil, apierror.NewFieldError("type", "is not a client event")
	}
	return handle(ctx, frame.Payload)
}

func newErrorEvent(refusedFrame []byte, refusal *apierror.Error) *Event {
	var frame struct {
		Payload struct {
			ID *string `json:"id"`
		} `json:"payload"`
	}
	_ = json.Unmarshal(refusedFrame, &frame) // A frame without a readable id is refused without one.
	return &Event{Type: "error", Payload: api.ErrorEvent{
		ID:          frame.Payload.ID,
		Status:      refusal.Status,
		Code:        refusal.Code,
		Message:     refusal.Message,
		FieldErrors: refusal.FieldErrors,
	}}
}
