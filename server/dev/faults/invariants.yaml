# fake_charges and fake_refunds are the gateway's ledger. journal holds what the clients were told.

# Each query must return a row, or the invariants would hold for lack of data.
coverage:
  - name: charges
    query: SELECT FROM fake_charges WHERE status = 'succeeded'
  - name: refunds
    query: SELECT FROM fake_refunds
  - name: gateway timeouts before the charge
    query: SELECT FROM journal WHERE kind = 'timeoutBeforeCharge'
  - name: gateway timeouts after the charge
    query: SELECT FROM journal WHERE kind = 'timeoutAfterCharge'
  - name: acknowledged messages
    query: SELECT FROM journal WHERE kind = 'message'
  - name: payouts
    query: SELECT FROM payouts
  - name: notifications
    query: SELECT FROM notifications

# Each query returns the rows that violate its invariant.
invariants:
  - name: no basket is oversold
    query: |
      SELECT baskets.id FROM baskets JOIN orders ON basket_id = baskets.id
      WHERE orders.status NOT IN ('cancelled', 'refunded')
      GROUP BY baskets.id HAVING sum(orders.quantity) > baskets.quantity - remaining

  - name: no stock is lost
    query: |
      SELECT id FROM baskets
      WHERE status <> 'withdrawn' AND quantity - remaining > (
        SELECT coalesce(sum(quantity), 0) FROM orders
        WHERE basket_id = baskets.id AND status NOT IN ('cancelled', 'refunded'))
        AND NOT EXISTS (
          SELECT FROM orders JOIN order_history ON order_id = orders.id
          WHERE basket_id = baskets.id AND actor = 'partner' AND order_history.status <> 'collected')

  - name: no order is charged twice
    query: |
      SELECT order_id FROM fake_charges JOIN payment_attempts ON id = attempt_id
      WHERE fake_charges.status = 'succeeded' GROUP BY order_id HAVING count(*) > 1

  - name: every payment attempt has the gateway's outcome
    query: |
      SELECT id, attempt_id FROM payment_attempts FULL JOIN fake_charges ON id = attempt_id
      WHERE payment_attempts.status IS DISTINCT FROM fake_charges.status

  - name: every charge belongs to a paid order or is refunded, exactly once
    query: |
      SELECT orders.id, orders.status, kept_cents FROM orders
      LEFT JOIN (
        SELECT order_id, sum(cents) AS kept_cents FROM payment_attempts
        JOIN (
          SELECT attempt_id, amount_cents AS cents FROM fake_charges WHERE status = 'succeeded'
          UNION ALL SELECT attempt_id, -amount_cents FROM fake_refunds) AS ledger ON attempt_id = id
        GROUP BY order_id) AS balances ON order_id = orders.id
      WHERE coalesce(kept_cents, 0) <>
        CASE WHEN status IN ('paid', 'collected', 'handedOver', 'noShow') THEN total_cents ELSE 0 END

  - name: every acknowledged payment and pickup is stored
    query: |
      SELECT kind, id FROM journal LEFT JOIN orders USING (id)
      WHERE (kind = 'payment' AND paid_at IS NULL)
        OR (kind IN ('pickup', 'farmHandover') AND completed_at IS NULL)

  - name: no order enters a status twice
    query: SELECT order_id, status FROM order_history GROUP BY order_id, status HAVING count(*) > 1

  - name: every acknowledged message is stored once, under its acknowledged sequence
    query: |
      SELECT journal.id FROM journal LEFT JOIN messages ON body = journal.id::text
      WHERE journal.kind = 'message' GROUP BY journal.id, journal.sequence
      HAVING array_agg(messages.sequence) <> ARRAY[journal.sequence]

  - name: the messages of a sender are stored in the order of sending
    query: |
      SELECT * FROM (
        SELECT messages.id, messages.sequence,
          lag(messages.sequence) OVER (PARTITION BY sender_id ORDER BY ordinality) AS previous_sequence
        FROM journal JOIN messages ON body = journal.id::text) AS sent
      WHERE sequence <= previous_sequence

  - name: no conversation has a gap
    query: |
      SELECT id FROM conversations
      WHERE last_sequence <> (SELECT count(*) FROM messages WHERE conversation_id = conversations.id)

  - name: no order is paid out twice
    query: SELECT order_id FROM payout_items GROUP BY order_id HAVING count(*) > 1

  - name: every payout equals the partner's share of its completed orders
    query: |
      SELECT id FROM payouts WHERE amount_cents IS DISTINCT FROM (
        SELECT sum(total_cents - service_fee_cents) FROM payout_items JOIN orders ON orders.id = order_id
        WHERE payout_id = payouts.id AND orders.status IN ('collected', 'handedOver'))

  - name: every payout is notified once
    query: |
      SELECT id FROM partners
      WHERE (SELECT count(*) FROM payouts WHERE partner_id = partners.id) <>
        (SELECT count(*) FROM notifications WHERE user_id = partners.user_id AND kind = 'payout')

  - name: every payment is notified to its partner once
    query: |
      SELECT id FROM partners
      WHERE (SELECT count(paid_at) FROM orders WHERE partner_id = partners.id) <>
        (SELECT count(*) FROM notifications WHERE user_id = partners.user_id AND kind = 'payment')

  - name: every refund that a shop did not cause is notified to it once
    query: |
      SELECT id FROM partners
      WHERE type = 'shop' AND (
        SELECT count(*) FROM orders JOIN order_history AS history ON order_id = orders.id
        WHERE partner_id = partners.id AND paid_at IS NOT NULL AND history.status = 'refunded' AND actor <> 'partner'
      ) <> (SELECT count(*) FROM notifications WHERE user_id = partners.user_id AND kind = 'cancellation')

  # The path /pro names no order, so the two previous invariants count those notifications.
  - name: no notification about a basket or an order is doubled
    query: |
      SELECT user_id, kind, path FROM notifications WHERE path <> '/pro'
      GROUP BY user_id, kind, path HAVING count(*) > 1
