package chat

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"katouri/server/internal/database"
)

// TranscriptRange selects the newest Limit texts that a customer and a partner exchanged in a period.
type TranscriptRange struct {
	CustomerID uuid.UUID
	PartnerID  uuid.UUID
	Start      time.Time
	End        time.Time
	Limit      int
}

// ListTranscript returns messages to an administrator, oldest first. It marks nothing as read.
func (s *Service) ListTranscript(ctx context.Context, transcript TranscriptRange) ([]Message, error) {
	messages, err := database.QueryAll[Message](ctx, s.pool, `
		SELECT * FROM (
			SELECT `+messageColumns+` FROM messages
			WHERE conversation_id = (SELECT id FROM conversations WHERE customer_id = $1 AND partner_id = $2)
				AND kind = 'text' AND sent_at BETWEEN $3 AND $4
			ORDER BY sequence DESC LIMIT $5
		) AS newest ORDER BY sequence`,
		transcript.CustomerID, transcript.PartnerID, transcript.Start, transcript.End, transcript.Limit)
	if err != nil {
		return nil, fmt.Errorf("list transcript of customer %s and partner %s: %w", transcript.CustomerID, transcript.PartnerID, err)
	}
	return messages, nil
}
