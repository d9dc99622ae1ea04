import type * as fr from '../fr';

export const whatsApp: typeof fr.whatsApp = {
  title: 'WhatsApp link',
  summary: 'So that our team can reach you',
  unlinked: {
    title: 'Link your WhatsApp',
    message:
      'Send us a code from WhatsApp, and our team can reach you there. Customers do not see your number.',
    action: 'Get a code',
  },
  expired: {
    title: 'This code has expired',
    message: 'A code is valid for 15 minutes.',
    action: 'Get a new code',
  },
  code: {
    title: 'Send us this code',
    label: 'Link code',
    expiresIn: 'This code expires in',
    sendTo: 'Send it to {{recipientNumber}}',
    sendHint: 'From the WhatsApp account to link',
    return: 'Come back here',
    returnHint: 'This page updates by itself',
    open: 'Open WhatsApp',
    openFailed: 'WhatsApp did not open. Send the code to the number shown.',
  },
  linked: {
    title: 'WhatsApp is linked',
    message: 'Our team can reach you there. Customers do not see your number.',
    hiddenNumber: 'Number hidden by WhatsApp',
  },
  unlink: {
    action: 'Unlink this number',
    title: 'Unlink WhatsApp?',
    message: 'We erase this number. You can link another one with a new code.',
    confirm: 'Unlink',
  },
};
