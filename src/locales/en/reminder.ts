import type * as fr from '../fr';

export const reminder: typeof fr.reminder = {
  action: 'Remind me',
  scheduled: 'Reminder set for {{day}} at {{time}}',
  inCalendar: 'The slot is also in your calendar.',
  calendarOnly: 'Added to your calendar',
  notSet: 'No reminder set',
  missing: {
    calendar: 'To add the slot to a calendar too, give Katouri access to one.',
    notification: 'To get an alert too, allow notifications.',
    both: 'Allow notifications or access to your calendar.',
  },
  failed: 'The reminder could not be completed. Try again.',
  pickupTitle: 'Pickup: {{partnerName}}',
  deliveryTitle: 'Delivery: {{partnerName}}',
  eventNotes: '{{items}}. Your pickup code is in the Katouri app.',
};
