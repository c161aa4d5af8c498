package realtime_test

import (
	"net/http"
	"os"
	"runtime"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apptest"
)

func getLiveHeapBytes() int64 {
	runtime.GC()
	runtime.GC() // The second cycle empties each sync.Pool.
	var stats runtime.MemStats
	runtime.ReadMemStats(&stats)
	return int64(stats.HeapAlloc)
}

func countFramesUntilClosed(t *testing.T, socket *apptest.Socket) int {
	require.NoError(t, socket.Conn.SetReadDeadline(time.Now().Add(time.Minute)))
	for frameCount := 0; ; frameCount++ {
		if _, _, err := socket.Conn.ReadMessage(); err != nil {
			require.False(t, os.IsTimeout(err), "the server kept the socket open")
			return frameCount
		}
	}
}

// The sender waits for the reading member after each message, so a delivery that the stalled socket blocks fails the test.
func TestClientThatStopsReadingIsDisconnectedWithoutBlockingOthersOrGrowingTheHeap(t *testing.T) {
	const messageCount, maxHeapGrowthBytes = 800, 4 << 20
	text := strings.Repeat("<", 4000) // 24,000 bytes in JSON, so 19 MB are published to each socket.
	band := apptest.NewServer(t, apptest.WithSetting("SOCKET_PING_INTERVAL", "1h")).CreateBand()
	messagesPath := band.Path + "/channels/" + band.PullChanges(band.Admin, "").Channels[0].ID.String() + "/messages"
	stalledSocket := band.AddMember("Stalled").OpenSocket()
	readingSocket := band.AddMember("Reading").OpenSocket()
	initialHeapBytes := getLiveHeapBytes()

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
	assert.Less(t, countFramesUntilClosed(t, stalledSocket), messageCount)
}
