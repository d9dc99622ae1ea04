import type * as fr from '../fr';

export const verification: typeof fr.verification = {
  title: 'Enter your code',
  code: '6-digit code',
  incompleteCode: 'Enter the 6 digits of the code.',
  sendCode: 'Send me a code',
  sentBySms: 'Code sent by SMS to {{phoneNumber}}, valid for 10 minutes.',
  confirm: 'Confirm',
  resend: 'Resend the code',
  resendIn: 'Resend the code in {{countdown}}',
  resent: 'New code sent',
  identity: {
    title: 'Is it really you?',
    password: 'Current password',
    sendCode: 'Get a code by SMS',
  },
};
