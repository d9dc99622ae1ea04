export const verification = {
  title: 'Saisissez votre code',
  code: 'Code à 6 chiffres',
  incompleteCode: 'Saisissez les 6 chiffres du code.',
  sendCode: 'Recevoir un code',
  sentBySms: 'Code envoyé par SMS au {{phoneNumber}}, valable 10 minutes.',
  confirm: 'Confirmer',
  resend: 'Renvoyer le code',
  resendIn: 'Renvoyer le code dans {{countdown}}',
  resent: 'Nouveau code envoyé',
  identity: {
    title: 'C’est bien vous ?',
    password: 'Mot de passe actuel',
    sendCode: 'Recevoir un code par SMS',
  },
};
