package notifications

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"katouri/server/internal/database"
	"katouri/server/internal/localization"
)

const maxBodyLength = 200

// Draft is a notification before it is stored for each of its recipients.
type Draft struct {
	RecipientIDs []uuid.UUID
	Kind         Kind
	// MessageID names the localization messages "<MessageID>.title" and "<MessageID>.body".
	MessageID string
	// BuildData returns the values of their placeholders, formatted for one language.
	BuildData func(localization.Localizer) localization.Data
	// QuotedUserID is the user whose name or words the texts hold. Deleting their account deletes the notification.
	QuotedUserID *uuid.UUID
	Target
}

// Target is the screen that a tap opens.
type Target struct {
	// Path is the linking path of a route of the app.
	Path string
	// ConversationID is set if Path opens a conversation. Reading it marks the notification as seen.
	ConversationID *uuid.UUID
}

// NewConversationTarget returns the target that opens a conversation.
func NewConversationTarget(conversationID uuid.UUID) Target {
	return Target{Path: "/messages/" + conversationID.String(), ConversationID: &conversationID}
}

// Text is a draft in one language.
type Text struct {
	Title string `json:"title"`
	Body  string `json:"body"`
}

// RenderText shortens the body to one paragraph of maxBodyLength code points.
func (d Draft) RenderText(localizer localization.Localizer) Text {
	data := d.BuildData(localizer)
	body := []rune(strings.ReplaceAll(localizer.Translate(d.MessageID+".body", data), "\n", " "))
	if len(body) > maxBodyLength {
		body = append(body[:maxBodyLength-1], '…')
	}
	return Text{Title: localizer.Translate(d.MessageID+".title", data), Body: string(body)}
}

// NotifyUsers stores drafts in the caller's transaction, in one round trip. They are pushed after
// the commit.
func (s *Service) NotifyUsers(ctx context.Context, tx *database.Tx, drafts ...Draft) error {
	if len(drafts) == 0 {
		return nil
	}
	for _, draft := range drafts {
		if draft.Kind == KindMessage {
			// The list holds only the latest message of a conversation.
			tx.QueueStatement(`DELETE FROM notifications WHERE kind = 'message' AND conversation_id = $1 AND user_id = ANY($2)`,
				draft.ConversationID, draft.RecipientIDs)
		}
		s.queueInsert(tx, draft)
	}
	if err := tx.SendQueuedStatements(ctx); err != nil {
		return fmt.Errorf("store %d notification drafts: %w", len(drafts), err)
	}
	s.RequestDispatch(tx)
	return nil
}

func (s *Service) queueInsert(tx *database.Tx, draft Draft) {
	texts := map[string]Text{}
	for _, language := range []string{localization.French, localization.English} {
		texts[language] = draft.RenderText(localization.New(language))
	}
	notificationIDs := make([]uuid.UUID, len(draft.RecipientIDs))
	for index := range notificationIDs {
		notificationIDs[index] = database.NewID()
	}
	tx.QueueStatement(`
		WITH stored AS (
			INSERT INTO notifications (id, user_id, kind, texts, path, conversation_id, created_at, quoted_user_id, is_seen)
			SELECT id, user_id, $3, $4, $5, $6, $7, $8,
				EXISTS (SELECT FROM muted_notification_kinds WHERE user_id = recipients.user_id AND kind = $3)
			FROM unnest($1::uuid[], $2::uuid[]) AS recipients (id, user_id)
			RETURNING id, is_seen)
		INSERT INTO push_outbox (notification_id, next_send_at) SELECT id, $7 FROM stored WHERE NOT is_seen`,
		notificationIDs, draft.RecipientIDs, draft.Kind, texts, draft.Path, draft.ConversationID, s.clock.Now(), draft.QuotedUserID)
}
