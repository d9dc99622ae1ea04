package api

import (
	"context"
	"encoding/json"
	"errors"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime"

	"katouri/server/internal/apperror"
	"katouri/server/internal/chat"
	"katouri/server/internal/realtime"
)

// SocketPath is the address of the WebSocket. ClientEvents and ServerEvents in openapi.yaml
// describe its frames.
const SocketPath = BasePath + "/socket"

func (h *Handlers) serveSocket(c *gin.Context) {
	h.Hub.ServeSocket(c.Writer, c.Request, h)
}

func (h *Handlers) AuthenticateSocket(ctx context.Context, token string) (realtime.Identity, error) {
	session, err := h.Accounts.Authenticate(ctx, token)
	return realtime.Identity{UserID: session.UserID, SessionID: session.ID}, err
}

func (h *Handlers) HandleClientEvent(ctx context.Context, userID uuid.UUID, event realtime.ClientEvent) (*realtime.Event, error) {
	switch event.Type {
	case "ping":
		return &realtime.Event{Type: "pong", Data: struct{}{}}, nil
	case "message.send":
		return h.handleMessageSend(ctx, userID, event.Data)
	default:
		return nil, apperror.New(apperror.InvalidInput, "event type is not a key of ClientEvents")
	}
}

// handleMessageSend answers an expected failure with a rejection. A fault closes the socket
// instead, so that the client sends the message again.
func (h *Handlers) handleMessageSend(ctx context.Context, userID uuid.UUID, data json.RawMessage) (*realtime.Event, error) {
	var reference struct{ ClientID string }
	if err := json.Unmarshal(data, &reference); err != nil {
		return nil, apperror.NewFieldError("clientId", apperror.Invalid)
	}
	err := h.sendMessage(ctx, userID, data)
	if appErr, isExpected := errors.AsType[*apperror.Error](err); isExpected {
		rejection := MessageRejection{ClientID: reference.ClientID, Error: toErrorBody(err, appErr)}
		return &realtime.Event{Type: "message.rejected", Data: rejection}, nil
	}
	return nil, err
}

func (h *Handlers) sendMessage(ctx context.Context, userID uuid.UUID, data json.RawMessage) error {
	var input MessageInput
	if err := decodeEventData(data, "MessageInput", &input); err != nil {
		return err
	}
	return h.Chat.SendMessage(ctx, chat.MessageInput{
		ConversationID: input.ConversationID,
		SenderID:       userID,
		ClientID:       input.ClientID,
		Body:           input.Body,
	})
}

// decodeEventData applies a schema of the contract, as validateRequest does for an HTTP body.
func decodeEventData(data json.RawMessage, schemaName string, target any) error {
	contract, err := LoadContract()
	if err != nil {
		return err
	}
	var value any
	if err := json.Unmarshal(data, &value); err != nil {
		return apperror.NewFieldError("data", apperror.Invalid)
	}
	violations := apperror.Violations{}
	collectViolations(contract.Components.Schemas[schemaName].Value.VisitJSON(value, openapi3.MultiErrors()), "data", violations)
	validateText(value, violations)
	if err := violations.Err(); err != nil {
		return err
	}
	return runtime.BindJSONValue(value, target)
}
