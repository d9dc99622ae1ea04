import type * as fr from '../fr';

export const chat: typeof fr.chat = {
  title: 'Messages',
  conversationTitle: 'Conversation',
  unread_one: '{{count}} unread',
  unread_other: '{{count}} unread',
  olderMessages: 'Earlier messages',
  removeMessage: 'Remove',
  statuses: { queued: 'Not sent yet', sent: 'Sent', read: 'Read', rejected: 'Not sent' },
  previews: {
    own: 'You: {{body}}',
    unsent: 'Not sent: {{body}}',
    order: 'Order · {{status}}',
  },
  composer: {
    label: 'Your message',
    send: 'Send',
    remaining_one: '{{count}} character left',
    remaining_other: '{{count}} characters left',
    excess_one: '{{count}} character too many',
    excess_other: '{{count}} characters too many',
  },
  noMessages: {
    title: 'Say hello',
    message: 'A question about a product or a pickup? {{name}} will answer you here.',
  },
  emptyInbox: {
    title: 'No messages yet',
    message: 'Your conversations and your requests to farms will appear here.',
    browseFarms: 'See the farms',
  },
};
