package privacy

const (
	accountingRecord = "It is an accounting record that does not identify the customer."
	// ownOrderCondition selects the orders that the user placed, and the paid ones of their business.
	ownOrderCondition = `customer_id = @userID OR (partner_id = @partnerID AND paid_at IS NOT NULL)`
	whereOwnOrder     = ` WHERE order_id = ANY(ARRAY(SELECT id FROM orders WHERE ` + ownOrderCondition + `)) ORDER BY order_id`
)

var orderRules = []TableRule{
	{
		Table: "orders",
		Export: `
			SELECT id, CASE WHEN customer_id = @userID THEN 'purchase' ELSE 'sale' END AS role, area, status, status_reason,
				status_note, partner_name, title, quantity, subtotal_cents, handover_fee_cents, service_fee_cents, total_cents,
				handover_mode, window_start, window_end, created_at, paid_at, completed_at,
				CASE WHEN customer_id = @userID AND handover_mode = 'delivery' THEN
					json_build_object('address', address, 'landmark', delivery_landmark, 'phone_number', delivery_phone_number)
				END AS delivery
			FROM orders WHERE ` + ownOrderCondition + ` ORDER BY created_at`,
		Erasures: []string{
			`UPDATE orders SET address = '', delivery_phone_number = NULL, delivery_landmark = NULL
			WHERE customer_id = @userID AND handover_mode = 'delivery'`,
			`UPDATE orders SET status_note = NULL
			WHERE (customer_id = @userID OR partner_id = @partnerID) AND status NOT IN ('held', 'paid') AND status_note IS NOT NULL`,
		},
	},
	{
		Table: "farm_order_lines",
		Export: `
			SELECT order_id, name, unit, unit_price_cents, requested_thousandths, accepted_thousandths
			FROM farm_order_lines` + whereOwnOrder,
		KeptReason: accountingRecord,
	},
	{Table: "farm_order_operations", KeptReason: "random IDs without personal data"},
	{Table: "handover_offers", KeptReason: accountingRecord},
	{Table: "impact_totals", KeptReason: "It holds only sums of the orders."},
	{Table: "order_history", KeptReason: accountingRecord},
	{
		Table: "payment_attempts",
		Export: `
			SELECT order_id, amount_cents, created_at FROM payment_attempts
			WHERE status = 'succeeded' AND order_id IN (SELECT id FROM orders WHERE customer_id = @userID) ORDER BY order_id`,
		KeptReason: accountingRecord,
	},
	{
		Table:      "refunds",
		Export:     `SELECT order_id, amount_cents, created_at, confirmed_at FROM refunds` + whereOwnOrder,
		KeptReason: accountingRecord,
	},
	{
		Table:      "receipts",
		Export:     `SELECT order_id, sequence_number, seller_legal_name, seller_siret FROM receipts` + whereOwnOrder,
		KeptReason: accountingRecord,
	},
	{
		Table: "disputes",
		Export: `
			SELECT order_id, status, reason, description, reply, decision_note, created_at, decided_at FROM disputes
			WHERE customer_id = @userID OR partner_id = @partnerID ORDER BY created_at`,
		Erasures: []string{
			`UPDATE disputes SET description = '', photo_id = NULL WHERE customer_id = @userID`,
			`UPDATE disputes SET reply = NULL, replied_at = NULL, decision_note = NULL
			WHERE customer_id = @userID OR partner_id = @partnerID`,
		},
	},
}
