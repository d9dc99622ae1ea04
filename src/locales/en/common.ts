import type * as fr from '../fr';

export const common: typeof fr.common = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  requiresConnection: 'Unavailable offline',
  retry: 'Try again',
};
