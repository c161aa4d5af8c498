package realtime

import (
	"sync"
	"time"

	"github.com/gorilla/websocket"
	"golang.org/x/time/rate"

	"gigbag/server/internal/session"
	"gigbag/server/internal/telemetry"
)

const (
	maxSendBufferBytes = 1 << 20
	writeTimeout       = 10 * time.Second
	// closeTimeout is how long a client has to answer a close frame.
	closeTimeout = 2 * time.Second

	framesPerSecond = 100
	frameBurst      = 1000
)

type outgoingFrame struct {
	messageType int
	data        []byte
}

// connection is one socket with its send buffer. An idle connection holds no writer goroutine and no buffer.
type connection struct {
	session     session.Session
	rateLimiter *rate.Limiter

	mutex sync.Mutex
	// socket is nil until the upgrade completes. Frames are buffered meanwhile.
	socket          *websocket.Conn
	sendBuffer      []outgoingFrame
	sendBufferBytes int
	hasWriter       bool
	isClosing       bool
}

func newConnection(caller session.Session) *connection {
	return &connection{session: caller, rateLimiter: rate.NewLimiter(framesPerSecond, frameBurst)}
}

func (c *connection) attachSocket(socket *websocket.Conn) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.socket = socket
	c.startWriter()
}

// enqueueFrame never blocks. It closes the connection when the send buffer is full; the client then catches up by pulling.
func (c *connection) enqueueFrame(messageType int, data []byte) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.isClosing {
		return
	}
	if c.sendBufferBytes+len(data) > maxSendBufferBytes {
		telemetry.SendBufferOverflows.Inc()
		c.sendBuffer, c.sendBufferBytes = nil, 0
		c.appendCloseFrame(websocket.CloseTryAgainLater)
		return
	}
	c.appendFrame(messageType, data)
}

// requestClose sends closeCode after the buffered frames, and stops handling the client's frames.
func (c *connection) requestClose(closeCode int) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if !c.isClosing {
		c.appendCloseFrame(closeCode)
	}
}

func (c *connection) isOpen() bool {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return !c.isClosing
}

// appendCloseFrame, appendFrame and startWriter require c.mutex.
func (c *connection) appendCloseFrame(closeCode int) {
	c.isClosing = true
	c.appendFrame(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""))
}

func (c *connection) appendFrame(messageType int, data []byte) {
	c.sendBuffer = append(c.sendBuffer, outgoingFrame{messageType: messageType, data: data})
	c.sendBufferBytes += len(data)
	c.startWriter()
}

func (c *connection) startWriter() {
	if c.socket != nil && !c.hasWriter {
		c.hasWriter = true
		go c.writeFrames()
	}
}

// writeFrames returns when the send buffer is empty. Closing the socket ends the reader, which removes the connection.
func (c *connection) writeFrames() {
	for {
		frame, ok := c.dequeueFrame()
		if !ok {
			return
		}
		_ = c.socket.SetWriteDeadline(time.Now().Add(writeTimeout))
		if err := c.socket.WriteMessage(frame.messageType, frame.data); err != nil {
			_ = c.socket.Close()
			return
		}
		if frame.messageType == websocket.CloseMessage {
			time.AfterFunc(closeTimeout, func() { _ = c.socket.Close() })
		}
	}
}

func (c *connection) dequeueFrame() (frame outgoingFrame, ok bool) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if len(c.sendBuffer) == 0 {
		c.sendBuffer, c.hasWriter = nil, false
		return frame, false
	}
	frame, c.sendBuffer = c.sendBuffer[0], c.sendBuffer[1:]
	c.sendBufferBytes -= len(frame.data)
	return frame, true
}
