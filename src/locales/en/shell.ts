import type * as fr from '../fr';

export const shell: typeof fr.shell = {
  tabs: {
    home: 'Home',
    orders: 'My orders',
    favourites: 'Favourites',
    pro: 'Pro',
    account: 'Account',
  },
  areas: { label: 'Type of offers', surplus: 'Surplus', farm: 'Farm' },
  offline: {
    label: 'Offline',
    updatedAt: 'Offline · updated at {{time}}',
    updatedOn: 'Offline · updated on {{date}}',
    noDataTitle: 'No connection',
    noDataMessage: 'This page will load as soon as the network is back.',
  },
  notFound: 'Page not found',
  crash: {
    title: 'Something went wrong',
    message: 'Your orders and pickup codes are safe.',
  },
  discardChanges: {
    title: 'Leave without saving?',
    message: 'What you entered will be lost.',
    confirm: 'Leave',
    cancel: 'Keep editing',
  },
  openSettings: 'Open Settings',
};
