package privacy

var partnerRules = []TableRule{
	{
		Table: "partners",
		Export: `
			SELECT id, type, status, name, description, legal_name, siret, alert_email, photo_id, address, municipality_code,
				latitude, longitude, rejection_reason, suspension_reason, submitted_at
			FROM partners WHERE id = @partnerID`,
		Erasures: []string{`
			UPDATE partners SET status = 'deleted', name = @deletedName, description = '', legal_name = '', siret = '',
				alert_email = '', address = '', municipality_code = @defaultMunicipalityCode, latitude = 0, longitude = 0,
				rejection_reason = NULL, suspension_reason = NULL
			WHERE id = @partnerID`},
	},
	newDeletedPartnerRule("bank_accounts", "holder_name, masked_iban, updated_at"),
	newDeletedPartnerRule("whatsapp_links", "sender_id, phone_number, linked_at"),
	newDeletedPartnerRule("whatsapp_link_codes", "expires_at"),
	newDeletedPartnerRule("handover_options", "mode, relay_point_id, delivery_fee_cents, delivery_municipality_codes, weekly_windows"),
	newDeletedPartnerRule("closures", "starts_at, ends_at"),
	newDeletedPartnerRule("recurring_baskets", `title, description, category, allergens, photo_id, original_value_cents,
		price_cents, quantity, weekdays, start_minute, duration_minutes, lead_minutes, is_paused`),
	{Table: "recurring_basket_days", KeptReason: "A row is deleted with its recurring basket."},
	{
		Table:    "basket_publications",
		Erasures: []string{`DELETE FROM basket_publications USING baskets WHERE id = basket_id AND partner_id = @partnerID`},
	},
	{
		Table: "baskets",
		Export: `
			SELECT status, title, description, category, allergens, photo_id, original_value_cents, price_cents, quantity,
				remaining, slot_start, slot_end
			FROM baskets WHERE partner_id = @partnerID ORDER BY slot_start`,
		Erasures: []string{`UPDATE baskets SET status = 'withdrawn', title = '', description = '' WHERE partner_id = @partnerID`},
	},
	{
		Table: "products",
		Export: `
			SELECT name, unit, unit_price_cents, photo_id, is_available, available_from, removed_at
			FROM products WHERE partner_id = @partnerID ORDER BY created_at`,
		Erasures: []string{`UPDATE products SET name = '', removed_at = coalesce(removed_at, @now) WHERE partner_id = @partnerID`},
	},
	{
		Table: "payouts",
		Export: `
			SELECT id, period_start, order_count, amount_cents, status, masked_iban
			FROM payouts WHERE partner_id = @partnerID ORDER BY period_start`,
		KeptReason: accountingRecord,
	},
	{
		Table: "payout_items",
		Export: `
			SELECT payout_id, order_id, kind, sale_cents, refund_cents FROM payout_items
			WHERE payout_id IN (SELECT id FROM payouts WHERE partner_id = @partnerID) ORDER BY occurred_at`,
		KeptReason: accountingRecord,
	},
	{Table: "bank_files", KeptReason: "It is the encrypted accounting record of the transfers."},
	{Table: "audit_entries", KeptReason: "It records the administrators' decisions, and names businesses but no customer."},
}

// newDeletedPartnerRule returns the rule of a table whose rows belong to a partner and are deleted with it.
func newDeletedPartnerRule(table, exportedColumns string) TableRule {
	partnerRows := ` FROM ` + table + ` WHERE partner_id = @partnerID`
	return TableRule{Table: table, Export: `SELECT ` + exportedColumns + partnerRows, Erasures: []string{`DELETE` + partnerRows}}
}
