import type * as fr from '../fr';

export const pro: typeof fr.pro = {
  heading: 'Pro area · {{date}}',
  scan: 'Scan',
  menu: { sales: 'My sales', business: 'My business', settings: 'My settings' },
  toHandOver: 'To hand over',
  suspended: {
    title: 'Your partner account is suspended',
    message: 'Your offers are hidden. You can still hand over orders that are already paid.',
  },
  reply: {
    open: 'Reply',
    title: 'Reply to {{name}}',
    label: 'Your reply',
    send: 'Send the reply',
    sent: 'Reply sent',
  },
  reason: {
    label: 'Reason',
    hint: 'It is sent with the cancellation.',
    required: 'Give the reason for the cancellation.',
  },
};
