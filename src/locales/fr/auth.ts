export const auth = {
  welcome: 'Bienvenue sur Katouri',
  tagline: 'Invendus et récoltes de Guyane, près de chez vous.',
  displayName: 'Nom',
  email: 'Adresse e-mail',
  password: 'Mot de passe',
  signIn: 'Se connecter',
  createAccount: 'Créer un compte',
  browse: 'Voir les offres sans compte',
  sessionExpired: 'Votre session a expiré',
  showPickupCodes: 'Voir mes codes de retrait',
  prompt: {
    title: 'Connectez-vous pour continuer',
    message: 'Un seul compte pour réserver des paniers et commander à la ferme.',
  },
  signUp: {
    title: 'Un seul compte pour les invendus et la ferme',
    displayNameHint: 'Le commerce ou la ferme le voit sur vos commandes.',
    municipalityHint: 'Pour vous montrer les offres proches de chez vous.',
    terms:
      'En créant un compte, vous acceptez les conditions d’utilisation et la politique de confidentialité de Katouri.',
    submit: 'Créer mon compte',
  },
  errors: {
    displayName: 'Saisissez votre nom.',
    email: 'Saisissez une adresse e-mail valide.',
    municipality: 'Choisissez votre commune.',
    password: 'Saisissez votre mot de passe.',
    passwordTooLong: '{{limit}} caractères au maximum. Une lettre accentuée compte double.',
  },
};
