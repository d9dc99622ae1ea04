export const reminder = {
  action: 'Me le rappeler',
  scheduled: 'Rappel prévu {{day}} à {{time}}',
  inCalendar: 'Le créneau est aussi dans votre agenda.',
  calendarOnly: 'Ajouté à votre agenda',
  notSet: 'Aucun rappel créé',
  missing: {
    calendar: 'Pour y ajouter aussi le créneau, autorisez l’accès à votre agenda.',
    notification: 'Pour recevoir aussi une alerte, autorisez les notifications.',
    both: 'Autorisez les notifications ou l’accès à votre agenda.',
  },
  failed: 'La création du rappel n’a pas abouti. Réessayez.',
  pickupTitle: 'Retrait : {{partnerName}}',
  deliveryTitle: 'Livraison : {{partnerName}}',
  eventNotes: '{{items}}. Votre code de retrait est dans l’application Katouri.',
};
