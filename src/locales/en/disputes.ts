import type * as fr from '../fr';

export const disputes: typeof fr.disputes = {
  title: 'Reported problem',
  toAnswer: 'To answer',
  decision: 'Katouri’s decision',
  writeToSeller: 'Write to the seller',
  replyMessage: 'The customer and Katouri will read your reply. You can only reply once.',
  statuses: {
    open: 'Under review',
    refunded: 'Refunded',
    partiallyRefunded: 'Partly refunded',
    rejected: 'No refund',
  },
  reasons: {
    notReceived: 'Order not received',
    incomplete: 'Items missing',
    poorQuality: 'Damaged or spoiled food',
    notAsDescribed: 'Not as described',
    other: 'Another problem',
  },
  form: {
    title: 'Report a problem',
    reason: 'What is the problem?',
    reasonRequired: 'Choose the problem.',
    description: 'What happened?',
    descriptionHint:
      'One report per order. The seller will read it, and Katouri can read your messages with them.',
    descriptionRequired: 'Describe the problem in a few words.',
    photoHint: 'Only you, the seller and Katouri will see it.',
    send: 'Send the report',
    sent: 'Report sent',
  },
  outcomes: {
    customer: {
      open: 'Katouri is looking into your report. You will be notified of the decision.',
      refunded: '{{amount}} refunded to your card. This can take a few days.',
      partiallyRefunded: '{{amount}} refunded to your card. This can take a few days.',
      rejected: 'Your report is closed without a refund.',
    },
    partner: {
      open: 'Katouri is looking into this report. The order enters no payout until the decision.',
      refunded: 'The customer gets {{amount}} back. This order is not paid to you.',
      partiallyRefunded: 'The customer gets {{amount}} back, deducted from your share.',
      rejected: 'The report is closed. Nothing is deducted from your share.',
    },
  },
  received: {
    title: 'Reported problems',
    menu: 'Replies and decisions',
    emptyTitle: 'No problems reported',
    emptyMessage: 'If a customer reports a problem with an order, you can reply here.',
  },
};
