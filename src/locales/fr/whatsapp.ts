export const whatsApp = {
  title: 'Numéro WhatsApp',
  summary: 'Contact avec l’équipe Katouri',
  unlinked: {
    title: 'Associez votre WhatsApp',
    message:
      'Envoyez-nous un code depuis WhatsApp : notre équipe pourra vous y joindre. Les clients ne voient pas votre numéro.',
    action: 'Obtenir un code',
  },
  expired: {
    title: 'Ce code a expiré',
    message: 'Un code est valable 15 minutes.',
    action: 'Obtenir un nouveau code',
  },
  code: {
    title: 'Envoyez-nous ce code',
    label: 'Code à envoyer',
    expiresIn: 'Ce code expire dans',
    sendTo: 'Envoyez-le au {{recipientNumber}}',
    sendHint: 'Depuis le compte WhatsApp à associer',
    return: 'Revenez ici',
    returnHint: 'Cette page se met à jour toute seule',
    open: 'Ouvrir WhatsApp',
    openFailed: 'WhatsApp ne s’ouvre pas. Envoyez le code au numéro indiqué.',
  },
  linked: {
    title: 'WhatsApp est associé',
    message: 'Notre équipe peut vous y joindre. Les clients ne voient pas votre numéro.',
    hiddenNumber: 'Numéro masqué par WhatsApp',
  },
  unlink: {
    action: 'Retirer ce numéro',
    title: 'Retirer ce numéro ?',
    message: 'Nous effaçons ce numéro. Vous pourrez en associer un autre avec un nouveau code.',
    confirm: 'Oui, retirer',
  },
};
