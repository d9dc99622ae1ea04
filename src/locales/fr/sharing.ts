export const sharing = {
  share: 'Partager',
  failed: 'Le partage n’a pas pu s’ouvrir. Réessayez.',
  basket: '{{title}} à {{price}} au lieu de {{originalValue}}, chez {{shopName}}',
  partner: '{{name}} est sur Katouri',
};
