package realtime

import (
	"context"
	"net/http"
	"sync"
	"time"

	"github.com/gorilla/websocket"

	"gigbag/server/internal/session"
)

const (
	// BearerSubprotocol is offered, followed by the token, by clients that cannot set the Authorization header.
	BearerSubprotocol = "bearer"

	maxFrameBytes    = 64 << 10
	sendBufferFrames = 256
	writeTimeout     = 10 * time.Second
	pingInterval     = 30 * time.Second
	readTimeout      = 2*pingInterval + writeTimeout
)

var upgrader = websocket.Upgrader{
	Subprotocols:    []string{BearerSubprotocol},
	WriteBufferPool: &sync.Pool{},
	// The token is never a cookie, so a page from another origin has no credential to use.
	CheckOrigin: func(*http.Request) bool { return true },
}

type connection struct {
	session    session.Session
	sendBuffer chan []byte
	closeCodes chan int
}

// ServeHTTP upgrades a request whose context carries a session, and returns when the socket closes.
func (h *Hub) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	connection := &connection{
		session:    session.FromContext(request.Context()),
		sendBuffer: make(chan []byte, sendBufferFrames),
		closeCodes: make(chan int, 1),
	}
	// Adding the connection before the upgrade leaves no gap between the client's first pull and its first event.
	h.addConnection(connection)
	defer h.removeConnection(connection)

	socket, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return // Upgrade has written the HTTP error.
	}
	go connection.writeFrames(socket)
	defer connection.requestClose(websocket.CloseNormalClosure)
	h.readFrames(request.Context(), connection, socket)
}

// readFrames handles one frame at a time, which keeps a sender's order.
func (h *Hub) readFrames(ctx context.Context, connection *connection, socket *websocket.Conn) {
	extendDeadline := func(string) error { return socket.SetReadDeadline(time.Now().Add(readTimeout)) }
	socket.SetReadLimit(maxFrameBytes)
	socket.SetPongHandler(extendDeadline)
	for extendDeadline("") == nil {
		_, frame, err := socket.ReadMessage()
		if err != nil {
			return
		}
		if reply := h.handleFrame(ctx, frame); reply != nil {
			connection.enqueueFrame(reply)
		}
	}
}

func (c *connection) writeFrames(socket *websocket.Conn) {
	defer socket.Close()
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()
	writeMessage := func(messageType int, data []byte) error {
		_ = socket.SetWriteDeadline(time.Now().Add(writeTimeout))
		return socket.WriteMessage(messageType, data)
	}
	for {
		var err error
		select {
		case frame := <-c.sendBuffer:
			err = writeMessage(websocket.TextMessage, frame)
		case <-pingTicker.C:
			err = writeMessage(websocket.PingMessage, nil)
		case closeCode := <-c.closeCodes:
			_ = writeMessage(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""))
			return
		}
		if err != nil {
			return
		}
	}
}

// enqueueFrame closes the connection when its send buffer is full. The client then catches up by pulling.
func (c *connection) enqueueFrame(frame []byte) {
	select {
	case c.sendBuffer <- frame:
	default:
		c.requestClose(websocket.CloseTryAgainLater)
	}
}

func (c *connection) requestClose(closeCode int) {
	select {
	case c.closeCodes <- closeCode:
	default:
	}
}
