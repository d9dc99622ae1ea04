export const pickups = {
  title: 'Retraits',
  codeLabel: 'Ou saisissez le code',
  validated: 'Retrait validé',
  handOver: 'Remettez {{item}}',
  alreadyPaid: 'Déjà payé · {{amount}}',
  invalidScan: 'Ce QR code n’est pas un code de retrait Katouri.',
  offline:
    'Il faut une connexion pour valider un code. Vérifiez le Wi-Fi ou les données mobiles : le scanner reprendra tout seul.',
  footerLabels: {
    pending: 'Vérification…',
    success: 'Client suivant',
    error: 'Essayer un autre code',
  },
  camera: {
    instruction: 'Visez le QR code du client',
    requestable: 'Scannez le QR code de vos clients avec l’appareil photo.',
    allow: 'Activer l’appareil photo',
    blocked:
      'Katouri n’a pas accès à l’appareil photo. Autorisez-le dans les réglages, ou saisissez le code.',
  },
  rejections: {
    code_not_found:
      'Vérifiez les six chiffres avec le client, et que sa commande a bien été passée chez vous.',
    already_collected: 'Ce code a déjà été validé. Ne remettez pas la commande une seconde fois.',
    order_refunded: 'Cette commande a été annulée et remboursée. Il n’y a rien à remettre.',
    pickup_time_over:
      'Le créneau est terminé depuis plus de 30 minutes. Ce code n’est plus valable.',
  },
};
