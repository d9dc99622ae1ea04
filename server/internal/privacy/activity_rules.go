package privacy

var activityRules = []TableRule{
	{
		Table: "conversations",
		Export: `
			SELECT conversations.id, partners.name AS partner_name, conversations.created_at FROM conversation_members
			JOIN conversations ON conversations.id = conversation_id JOIN partners ON partners.id = partner_id
			WHERE conversation_members.user_id = @userID ORDER BY conversations.created_at`,
		KeptReason: "It holds the other party's messages and order cards.",
	},
	{Table: "conversation_members", KeptReason: "It holds only read positions."},
	{
		Table: "messages",
		Export: `
			SELECT conversation_id, body, sent_at, read_at FROM messages
			WHERE sender_id = @userID AND kind = 'text' ORDER BY sent_at`,
		// The rows stay, because the sequence of a conversation has no gaps.
		Erasures: []string{`UPDATE messages SET body = '' WHERE sender_id = @userID AND body <> ''`},
	},
	{
		Table: "favourites",
		Export: `
			SELECT partners.name AS partner_name, favourites.created_at
			FROM favourites JOIN partners ON partners.id = partner_id WHERE favourites.user_id = @userID`,
		Erasures: []string{`DELETE FROM favourites WHERE user_id = @userID OR partner_id = @partnerID`},
	},
	{
		Table:    "restock_alerts",
		Export:   `SELECT basket_id, created_at FROM restock_alerts WHERE user_id = @userID`,
		Erasures: []string{`DELETE FROM restock_alerts WHERE user_id = @userID`},
	},
	{
		Table:    "notifications",
		Export:   `SELECT kind, texts, is_seen, created_at FROM notifications WHERE user_id = @userID ORDER BY created_at`,
		Erasures: []string{`DELETE FROM notifications WHERE user_id = @userID OR quoted_user_id = @userID`},
	},
	{Table: "push_outbox", KeptReason: "A row is deleted with its notification."},
	{
		Table:    "muted_notification_kinds",
		Export:   `SELECT kind FROM muted_notification_kinds WHERE user_id = @userID`,
		Erasures: []string{`DELETE FROM muted_notification_kinds WHERE user_id = @userID`},
	},
	{
		Table: "reviews",
		Export: `
			SELECT order_id, star_count, body, photo_id, reply, replied_at, removed_at, created_at FROM reviews
			WHERE customer_id = @userID OR (partner_id = @partnerID AND removed_at IS NULL) ORDER BY created_at`,
		// The stars stay in the partner's rating.
		Erasures: []string{
			`UPDATE reviews SET body = '', photo_id = NULL WHERE customer_id = @userID`,
			`UPDATE reviews SET reply = NULL, replied_at = NULL WHERE partner_id = @partnerID`,
		},
	},
	{
		Table:    "blocks",
		Export:   `SELECT conversation_id, created_at FROM blocks WHERE blocker_id = @userID`,
		Erasures: []string{`DELETE FROM blocks WHERE blocker_id = @userID OR blocked_id = @userID`},
	},
	{
		Table: "reports",
		Export: `
			SELECT target_type, reason, details, status, created_at FROM reports
			WHERE reporter_id = @userID ORDER BY created_at`,
		Erasures: []string{
			`DELETE FROM reports WHERE author_id = @userID`,
			`UPDATE reports SET details = '' WHERE reporter_id = @userID`,
		},
	},
}
