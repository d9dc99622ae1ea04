// Command echo stands in for the chat socket, without a database. It accepts any token, stores each
// message in memory and echoes it to its sender.
package main

import (
	"encoding/json"
	"flag"
	"fmt"
	"log"
	"net"
	"net/http"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"katouri/server/internal/chat"
	"katouri/server/internal/realtime"
)

var port = flag.Int("port", 8082, "loopback port to listen on; 0 selects a free one")

func main() {
	flag.Parse()
	listener, err := net.Listen("tcp", fmt.Sprintf("127.0.0.1:%d", *port))
	if err != nil {
		log.Fatal(err)
	}
	fmt.Printf("ws://%s\n", listener.Addr())
	log.Fatal(http.Serve(listener, &echoServer{messagesByConversation: map[uuid.UUID][]chat.Message{}}))
}

type echoServer struct {
	upgrader               websocket.Upgrader
	mutex                  sync.Mutex
	messagesByConversation map[uuid.UUID][]chat.Message
}

func (s *echoServer) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	connection, err := s.upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return // Upgrade has answered with an HTTP error.
	}
	defer connection.Close()
	log.Printf("socket closed: %v", s.echoEvents(connection))
}

func (s *echoServer) echoEvents(connection *websocket.Conn) error {
	for {
		var event realtime.ClientEvent
		if err := connection.ReadJSON(&event); err != nil {
			return err
		}
		reply, err := s.buildReply(event)
		if err != nil {
			return err
		}
		if err := connection.WriteJSON(reply); err != nil {
			return err
		}
	}
}

func (s *echoServer) buildReply(event realtime.ClientEvent) (realtime.Event, error) {
	switch event.Type {
	case "authenticate":
		return realtime.Event{Type: "ready", Data: struct{}{}}, nil
	case "ping":
		return realtime.Event{Type: "pong", Data: struct{}{}}, nil
	case "message.send":
		message := chat.Message{ID: uuid.New(), Kind: chat.KindText, SentAt: time.Now()}
		if err := json.Unmarshal(event.Data, &message); err != nil {
			return realtime.Event{}, err
		}
		return realtime.Event{Type: "message.new", Data: s.storeMessage(message)}, nil
	default:
		return realtime.Event{}, fmt.Errorf("unknown event type %q", event.Type)
	}
}

// storeMessage returns the stored copy for a client ID that it has seen before.
func (s *echoServer) storeMessage(message chat.Message) chat.Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	messages := s.messagesByConversation[message.ConversationID]
	for _, stored := range messages {
		if stored.ClientID == message.ClientID {
			return stored
		}
	}
	message.Sequence = len(messages) + 1
	s.messagesByConversation[message.ConversationID] = append(messages, message)
	return message
}
