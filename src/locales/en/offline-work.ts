import type * as fr from '../fr';

export const offlineWork: typeof fr.offlineWork = {
  noHistory: 'The messages will show once you are back online.',
  signOutWarning: 'Some messages or order updates are not sent yet. Signing out erases them.',
  unsent: {
    acceptance: 'You accepted these quantities',
    refusal: 'You answered “not this time”',
    completion: 'You marked the order as done',
    message: 'This is saved on your phone. It is sent as soon as Katouri is open with a signal.',
  },
  rejected: {
    farmAnswer: 'Your answer to {{name}} was not applied',
    farmCompletion: 'Your handover to {{name}} was not applied',
    editAnswer: 'Correct the answer',
  },
  conflicts: {
    farmAnswer: 'This request had already been answered from another phone.',
    farmCompletion: 'This order was already recorded as handed over.',
  },
};
