export const restock = {
  subscribe: 'Me prévenir s’il revient',
  subscribed: 'Alerte activée',
  hint: 'Nous vous prévenons s’il revient.',
  hintWithoutPermission:
    'Notifications désactivées : l’alerte ne s’affiche que dans l’application.',
  unsubscribe: 'Annuler l’alerte',
  saveFailed: 'Alerte non modifiée',
};
