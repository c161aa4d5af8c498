package realtime

import (
	"encoding/json"
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gigbag/server/internal/contract"
)

func TestNotificationsFitThePayloadLimitAndDeliverEveryFrameInOrder(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 2))
	receiver := &Hub{connectionsByUserID: map[uuid.UUID][]*connection{}}
	userIDs := make([]uuid.UUID, 450)
	for index := range userIDs {
		userIDs[index] = uuid.New()
		receiver.connectionsByUserID[userIDs[index]] = []*connection{{}}
	}
	var messages []relayMessage
	expectedFrames := map[uuid.UUID][]string{}
	for index := range 200 {
		frame, err := json.Marshal(Event{Type: "typing", Payload: index})
		require.NoError(t, err)
		recipients := userIDs[random.IntN(len(userIDs)):]
		messages = append(messages, relayMessage{UserIDs: recipients, Frame: frame})
		for _, userID := range recipients {
			expectedFrames[userID] = append(expectedFrames[userID], string(frame))
		}
	}

	for _, payload := range packNotifications(uuid.New(), messages) {
		require.Less(t, len(payload), 8000)
		require.NoError(t, receiver.deliverNotification(payload))
	}

	for _, userID := range userIDs {
		var frames []string
		for _, frame := range receiver.connectionsByUserID[userID][0].sendBuffer {
			frames = append(frames, string(frame.data))
		}
		require.Equal(t, expectedFrames[userID], frames)
	}
}

func hasFreeText(schema *openapi3.Schema) bool {
	for _, property := range schema.Properties {
		if hasFreeText(property.Value) {
			return true
		}
	}
	return schema.Type.Is("array") || (schema.Type.Is("string") && schema.Format == "" && schema.Enum == nil)
}

func TestEveryPublishedEventHoldsOnlyIDsOrConvertsToBandChanged(t *testing.T) {
	apiContract, err := contract.Load()
	require.NoError(t, err)
	for eventType, payload := range apiContract.Document.Components.Schemas["ServerEvents"].Value.Properties {
		switch {
		case eventType == "error": // A reply to the sender, which is never published.
		case slices.Contains(relayedEventTypes, eventType):
			assert.False(t, hasFreeText(payload.Value), eventType)
		default:
			assert.Subset(t, payload.Value.Required, []string{"bandId", "version"}, eventType)
		}
	}
}
