package privacy

var accountRules = []TableRule{
	{
		Table: "users",
		Export: `
			SELECT id, email, phone_number, display_name, municipality_code, language, last_area, suspension_reason,
				terms_accepted_at, created_at
			FROM users WHERE id = @userID`,
		Erasures: []string{`
			UPDATE users SET deleted_at = @now, email = NULL, phone_number = NULL, password_hash = NULL,
				display_name = @deletedName, municipality_code = @defaultMunicipalityCode, suspension_reason = NULL
			WHERE id = @userID`},
	},
	{
		Table:    "sessions",
		Export:   `SELECT expires_at FROM sessions WHERE user_id = @userID`,
		Erasures: []string{`DELETE FROM sessions WHERE user_id = @userID`},
	},
	{
		Table: "installations",
		Export: `
			SELECT installations.id, registered_at FROM installations JOIN sessions ON sessions.id = session_id
			WHERE user_id = @userID`,
		KeptReason: "A row is deleted with its session.",
	},
	{
		Table:  "photos",
		Export: `SELECT id, visibility, created_at FROM photos WHERE owner_id = @userID ORDER BY created_at`,
		// Only the files go, because orders refer to the rows.
		Erasures: []string{`INSERT INTO photo_erasures (photo_id) SELECT id FROM photos WHERE owner_id = @userID`},
	},
	{Table: "photo_erasures", KeptReason: "A row is deleted with its files."},
	{Table: "mail_outbox", Erasures: []string{`DELETE FROM mail_outbox WHERE message->>'To' = ANY(@addresses)`}},
	{Table: "verification_codes", KeptReason: "The daily limits count the rows, which a job deletes within 2 days."},
	{Table: "password_attempts", KeptReason: "A job deletes a row once its 15 minutes have passed."},
}
