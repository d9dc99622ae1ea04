import type * as fr from '../fr';

export const sharing: typeof fr.sharing = {
  share: 'Share',
  failed: 'Sharing could not start. Try again.',
  basket: '{{title}} for {{price}} instead of {{originalValue}}, at {{shopName}}',
  partner: '{{name}} is on Katouri',
  sendCode: 'Send the code to someone',
  pickupMessage:
    'Could you collect my Katouri order?\n{{title}}, from {{partnerName}}\nPickup code: {{code}}\nWhen: {{day}}, {{times}}\nWhere: {{address}}\nIt is already paid for.',
};
