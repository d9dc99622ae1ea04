export const sharing = {
  share: 'Partager',
  failed: 'Le partage n’a pas pu s’ouvrir. Réessayez.',
  basket: '{{title}} à {{price}} au lieu de {{originalValue}}, chez {{shopName}}',
  partner: '{{name}} est sur Katouri',
  sendCode: 'Envoyer le code à un proche',
  pickupMessage:
    'Peux-tu retirer ma commande Katouri\u00a0?\n{{title}}, chez {{partnerName}}\nCode de retrait\u00a0: {{code}}\nQuand\u00a0: {{day}}, {{times}}\nOù\u00a0: {{address}}\nC’est déjà payé.',
};
