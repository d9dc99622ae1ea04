export const payment = {
  cardNumber: 'Numéro de carte',
  expiry: 'Expiration',
  expiryPlaceholder: 'MM / AA',
  securityCode: 'Cryptogramme',
  pay: 'Commander et payer {{total}}',
  noWithdrawal: 'Le droit de rétractation ne s’applique pas aux denrées périssables.',
  checking: {
    title: 'Paiement en cours de vérification',
    message: 'La banque tarde à répondre. Cette page se mettra à jour toute seule.',
  },
  errors: {
    number: 'Saisissez le numéro complet de la carte.',
    expiry: 'Saisissez le mois et l’année.',
    expired: 'Cette carte a expiré.',
    securityCode: 'Saisissez les 3 ou 4 chiffres.',
  },
  failures: {
    card_declined: 'Votre carte a été refusée et rien n’a été débité. Essayez une autre carte.',
    gateway_timeout: 'Le paiement n’a pas abouti et rien n’a été débité. Vous pouvez réessayer.',
    order_unavailable:
      'La commande a expiré ou a été annulée pendant le paiement. Le montant vous est remboursé en totalité.',
    tokenization: 'Cette carte n’a pas pu être vérifiée. Contrôlez votre saisie et réessayez.',
  },
};
