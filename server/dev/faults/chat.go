package main

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/tidwall/gjson"

	"katouri/server/dev/serverprocess"
)

const acknowledgementTimeout = 10 * time.Second

// sendMessage resends a message until a server acknowledges it, as the app's outbox does.
func (l *load) sendMessage(ctx context.Context, sender account) {
	clientID := uuid.NewString()
	message := object{"conversationId": l.conversationID, "clientId": clientID, "body": clientID}
	l.journal.recordError(serverprocess.WaitUntil(ctx, func() error {
		sequence, err := deliverMessage(ctx, l.deployment.selectHost(), sender, message)
		if err == nil {
			l.journal.addEntry(entry{Kind: kindMessage, ID: clientID, Sequence: sequence})
		}
		return err
	}))
}

func deliverMessage(ctx context.Context, host string, sender account, message object) (sequence int64, err error) {
	socket, response, err := websocket.DefaultDialer.DialContext(ctx, "ws://"+host+"/api/v1/socket", nil)
	if err != nil {
		return 0, err
	}
	response.Body.Close()
	defer socket.Close()
	_ = socket.SetReadDeadline(time.Now().Add(acknowledgementTimeout)) // A failure surfaces in the read.
	err = socket.WriteJSON(object{"type": "authenticate", "data": object{"token": sender.token}})
	for err == nil {
		var frame []byte
		_, frame, err = socket.ReadMessage()
		switch event := gjson.ParseBytes(frame); event.Get("type").Str {
		case "ready":
			err = socket.WriteJSON(object{"type": "message.send", "data": message})
		case "message.rejected":
			err = fmt.Errorf("message is rejected: %s", frame)
		case "message.new":
			if event.Get("data.clientId").Str == message["clientId"] {
				return event.Get("data.sequence").Int(), nil
			}
		}
	}
	return 0, err
}
