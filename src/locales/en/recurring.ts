import type * as fr from '../fr';

export const recurring: typeof fr.recurring = {
  title: 'Recurring baskets',
  newTitle: 'New recurring basket',
  editTitle: 'Edit the recurring basket',
  menuHint: 'Published for you on the days you choose',
  emptyTitle: 'Set it up once',
  emptyMessage:
    'Choose a basket, days and a slot: it goes on sale by itself. You can always skip a day.',
  missing: 'This recurring basket no longer exists',
  everyDay: 'Every day',
  dayRange: '{{firstDay}} to {{lastDay}}',
  nextDays: 'Next days',
  editLabel: 'Edit {{title}}',
  switchLabel: 'Publish {{title}} automatically',
  paused: 'Paused. Any basket already on sale stays on sale.',
  resumed: 'Automatic publishing resumed',
  statuses: {
    scheduled: 'Scheduled',
    skipped: 'Skipped',
    closed: 'Closed',
    paused: 'Paused',
  },
  summary: {
    none: 'No basket',
    due: '{{baskets}}, in a moment',
    sameDay: '{{baskets}}, on sale at {{time}}',
    previousDay: '{{baskets}}, {{time}} the day before',
  },
  day: {
    message: 'This changes “{{title}}” for this day only.',
    skip: 'Skip this day',
    restore: 'Restore this day',
    skipped: 'No basket will be published that day',
    saved: 'Day saved',
  },
  form: {
    publicationHint:
      'The basket goes on sale at this time, or right away if this time has passed and pickup has not begun.',
    publishesPreviousDay: 'Publish the day before',
    noWeekday: 'Choose at least one day.',
    leadTooShort: 'Publish at least {{minutes}} minutes before pickup starts.',
    saved: 'Recurring basket saved',
  },
  deletion: {
    label: 'Delete the recurring basket',
    title: 'Delete “{{title}}”?',
    message:
      'It will no longer be published. Any basket already on sale stays on sale, with its orders.',
    success: 'Recurring basket deleted',
  },
  next: {
    scheduled: 'Next basket: {{day}} at {{time}}',
    due: 'Next basket: in a moment',
    hint: 'With this shop in your favourites, you will hear when it goes on sale.',
  },
};
