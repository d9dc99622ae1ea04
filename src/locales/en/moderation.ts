import type * as fr from '../fr';

export const moderation: typeof fr.moderation = {
  report: {
    short: 'Report',
    titles: {
      basket: 'Report this basket',
      product: 'Report a product',
      review: 'Report this review',
      reviewReply: 'Report this reply',
      message: 'Report a message',
    },
    message: 'The Katouri team looks at every report. The author will not know who sent it.',
    showMore: 'Show more',
    reason: 'What is the problem?',
    reasonRequired: 'Choose a reason.',
    reasons: {
      offensive: 'Abusive or offensive',
      misleading: 'False or misleading',
      unsafe: 'Unsafe or forbidden',
      spam: 'Spam or scam',
      other: 'Another reason',
    },
    details: 'Details (optional)',
    send: 'Send the report',
    sent: 'Thank you, your report is sent',
  },
  conversation: {
    options: 'Conversation options',
    removedMessage: 'This message was removed',
    reportHint: 'The Katouri team will read it, with those around it',
  },
  block: {
    action: 'Block',
    hint: 'Stop exchanging messages',
    status: 'Blocked contact',
    title: 'Block {{name}}?',
    message:
      'You will no longer be able to write to each other. Your orders go on and still show here. You can unblock this contact at any time.',
    notice: 'You have blocked this contact. Only your orders still show here.',
  },
  unblock: {
    action: 'Unblock',
    label: 'Unblock {{name}}',
    done: 'You can write to {{name}} again',
  },
  blocked: {
    title: 'Blocked contacts',
    since: 'Since {{date}}',
    emptyTitle: 'No blocked contacts',
    emptyMessage: 'To block someone, open the options of your conversation.',
    openMessages: 'See my messages',
  },
  suspension: { reason: 'Reason: {{reason}}', help: 'Contact Katouri' },
};
