import type * as fr from '../fr';

export const sharing: typeof fr.sharing = {
  share: 'Share',
  failed: 'Sharing could not start. Try again.',
  basket: '{{title}} for {{price}} instead of {{originalValue}}, at {{shopName}}',
  partner: '{{name}} is on Katouri',
};
