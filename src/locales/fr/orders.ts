export const orders = {
  title: 'Mes commandes',
  detailTitle: 'Ma commande',
  active: 'En cours',
  past: 'Passées',
  sessionExpired: 'Votre session a expiré. Vos codes de retrait restent disponibles.',
  paymentPending: 'Paiement en vérification',
  partnerNote: '« {{note}} »',
  statuses: {
    held: 'À payer',
    requested: 'En attente',
    accepted: 'Acceptée',
    partial: 'Acceptée en partie',
    declined: 'Refusée',
    paid: 'Payée',
    handedOver: 'Remise',
    collected: 'Retirée',
    noShow: 'Non retirée',
    cancelled: 'Annulée',
    refunded: 'Remboursée',
  },
  statusReasons: {
    customerCancelled: 'Vous avez annulé cette commande',
    partnerCancelled: 'Le vendeur a annulé cette commande',
    paymentExpired: 'Le délai de paiement est écoulé',
    noAnswer: 'La ferme n’a pas répondu dans les 48 heures',
    offerWithdrawn: 'Cette offre a été retirée de la vente',
  },
  outcomes: {
    cancelled: 'Rien ne vous a été facturé.',
    refunded: '{{total}} remboursés sur votre carte. Cela peut prendre quelques jours.',
    noShow: 'Cette commande n’a pas été retirée pendant le créneau. Elle n’est pas remboursée.',
    completed: 'Commande remise. Bon appétit !',
  },
  quote: {
    subtotal: 'Sous-total',
    handoverFee: 'Frais de remise',
    serviceFee: 'Frais de service',
    total: 'Total',
  },
  code: {
    label: 'Code',
    title: 'Votre code de retrait',
    spoken: 'Code de retrait : {{digits}}',
    qrCode: 'QR code à présenter au retrait',
    availableOffline: 'Disponible sans connexion',
  },
  window: {
    upcoming: 'Dans {{duration}}',
    open: 'En ce moment, encore {{duration}}',
    ended: 'Le créneau est terminé',
  },
  cancellation: {
    hold: {
      action: 'Annuler la réservation',
      question: 'Annuler la réservation ?',
    },
    order: {
      action: 'Annuler la commande',
      question: 'Annuler la commande ?',
    },
    refund:
      '{{total}} seront remboursés sur votre carte et votre code de retrait ne sera plus valable.',
    noCharge: 'Rien ne vous sera facturé.',
    confirm: 'Oui, annuler',
    keep: 'Non, la garder',
  },
  empty: {
    title: 'Pas encore de commande',
    surplus: {
      message: 'Réservez un panier d’invendus : son code de retrait vous attendra ici.',
      action: 'Voir les paniers',
    },
    farm: {
      message: 'Envoyez une demande à une ferme et suivez-la ici.',
      action: 'Voir les fermes',
    },
  },
};
