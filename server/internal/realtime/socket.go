package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"sync"
	"time"

	"github.com/gorilla/websocket"

	"katouri/server/internal/apperror"
)

const (
	sendQueueCapacity = 128
	writeTimeout      = 15 * time.Second
	closeTimeout      = time.Second
	pingInterval      = 30 * time.Second
	readTimeout       = 75 * time.Second
)

// socket is one authenticated connection. Only its write loop writes data frames.
type socket struct {
	connection *websocket.Conn
	identity   Identity
	sendQueue  chan []byte
	stopped    chan struct{}
	closeOnce  sync.Once
}

func newSocket(connection *websocket.Conn, identity Identity) *socket {
	return &socket{
		connection: connection,
		identity:   identity,
		sendQueue:  make(chan []byte, sendQueueCapacity),
		stopped:    make(chan struct{}),
	}
}

// enqueueFrame never blocks: a client whose queue is full is disconnected.
func (s *socket) enqueueFrame(frame []byte) {
	select {
	case s.sendQueue <- frame:
	default:
		s.requestClose()
	}
}

func (s *socket) enqueueEvent(event Event) error {
	frame, err := json.Marshal(event)
	if err != nil {
		return fmt.Errorf("encode event %s: %w", event.Type, err)
	}
	s.enqueueFrame(frame)
	return nil
}

// requestClose returns at once. Closing the connection then ends both loops.
func (s *socket) requestClose() {
	s.closeOnce.Do(func() { go closeConnection(s.connection, websocket.CloseTryAgainLater) })
}

func closeConnection(connection *websocket.Conn, code int) {
	// The close frame is a courtesy, which a dead or slow client does not receive.
	_ = connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""), time.Now().Add(closeTimeout))
	connection.Close()
}

func (s *socket) runWriteLoop() {
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()
	var err error
	for err == nil {
		select {
		case frame := <-s.sendQueue:
			err = s.writeFrame(websocket.TextMessage, frame)
		case <-pingTicker.C:
			err = s.writeFrame(websocket.PingMessage, nil)
		case <-s.stopped:
			return
		}
	}
	s.requestClose()
}

func (s *socket) stopWriteLoop() {
	close(s.stopped)
}

func (s *socket) writeFrame(frameType int, frame []byte) error {
	if err := s.connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return s.connection.WriteMessage(frameType, frame)
}

// runReadLoop handles one event at a time, which keeps a client's messages in order. It returns nil
// when the connection ends.
func (s *socket) runReadLoop(ctx context.Context, handler SocketHandler) error {
	s.connection.SetPongHandler(func(string) error { return s.extendReadDeadline() })
	for {
		frame, isOpen := s.readFrame()
		if !isOpen {
			return nil
		}
		if err := s.handleFrame(ctx, handler, frame); err != nil {
			return err
		}
	}
}

func (s *socket) readFrame() (frame []byte, isOpen bool) {
	_ = s.extendReadDeadline() // A failure surfaces in the read.
	_, frame, err := s.connection.ReadMessage()
	return frame, err == nil
}

func (s *socket) extendReadDeadline() error {
	return s.connection.SetReadDeadline(time.Now().Add(readTimeout))
}

func (s *socket) handleFrame(ctx context.Context, handler SocketHandler, frame []byte) error {
	var event ClientEvent
	if err := json.Unmarshal(frame, &event); err != nil {
		return apperror.New(apperror.InvalidInput, "frame is not a JSON event")
	}
	ctx, cancel := context.WithTimeout(ctx, operationTimeout)
	defer cancel()
	reply, err := handler.HandleClientEvent(ctx, s.identity.UserID, event)
	if err != nil || reply == nil {
		return err
	}
	return s.enqueueEvent(*reply)
}
