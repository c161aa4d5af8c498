package realtime_test

import (
	"net/http"
	"runtime"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/prometheus/client_golang/prometheus/testutil"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apptest"
	"gigbag/server/internal/telemetry"
)

func getLiveHeapBytes() int64 {
	runtime.GC()
	var stats runtime.MemStats
	runtime.ReadMemStats(&stats)
	return int64(stats.HeapAlloc)
}

// The sender waits for the reading member after each message, so a delivery that the stalled socket blocks fails the test.
func TestClientThatStopsReadingIsDisconnectedWithoutBlockingOthersOrGrowingTheHeap(t *testing.T) {
	const messageCount, maxHeapGrowthBytes = 800, 4 << 20
	text := strings.Repeat("<", 4000) // 24,000 bytes in JSON, so 19 MB are published to each socket.
	band := apptest.NewServer(t).CreateBand()
	messagesPath := band.Path + "/channels/" + band.PullChanges(band.Admin, "").Channels[0].ID.String() + "/messages"
	band.AddMember("Stalled").OpenSocket()
	readingSocket := band.AddMember("Reading").OpenSocket()
	initialOverflowCount, initialHeapBytes := testutil.ToFloat64(telemetry.SendBufferOverflows), getLiveHeapBytes()

	var heapGrowthBytes int64
	for index := range messageCount {
		messageID := uuid.New()
		band.Admin.Post(messagesPath, apptest.JSON{"id": messageID, "text": text}).RequireStatus(http.StatusCreated)
		require.Equal(t, messageID, apptest.ReadEvent[api.Message](readingSocket, "message.new").ID)
		if index%20 == 0 {
			heapGrowthBytes = max(heapGrowthBytes, getLiveHeapBytes()-initialHeapBytes)
		}
	}

	t.Logf("peak heap growth: %d bytes", heapGrowthBytes)
	assert.Less(t, heapGrowthBytes, int64(maxHeapGrowthBytes))
	assert.InDelta(t, initialOverflowCount+1, testutil.ToFloat64(telemetry.SendBufferOverflows), 0)
}
