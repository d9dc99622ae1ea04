export const auth = {
  welcome: 'Bienvenue sur Katouri',
  tagline: 'Invendus et récoltes de Guyane, près de chez vous.',
  displayName: 'Nom',
  email: 'Adresse e-mail',
  password: 'Mot de passe',
  newPassword: 'Nouveau mot de passe',
  signIn: 'Se connecter',
  createAccount: 'Créer un compte',
  browse: 'Voir les offres sans compte',
  expiredSessionPrompt: {
    title: 'Votre session a expiré',
    message: 'Reconnectez-vous pour retrouver vos commandes et vos messages.',
  },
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
  methods: { label: 'Mode de connexion', email: 'E-mail', phone: 'Téléphone' },
  phone: {
    title: 'Connexion par téléphone',
    number: 'Numéro de mobile',
    hint: 'Un code par SMS suffit pour vous connecter ou créer votre compte.',
    profileTitle: 'Numéro vérifié, bienvenue !',
  },
  reset: {
    link: 'Mot de passe oublié ?',
    title: 'Mot de passe oublié',
    requestTitle: 'Retrouvez votre compte',
    requestMessage: 'Nous vous envoyons par e-mail un code pour choisir un nouveau mot de passe.',
    codeTitle: 'Consultez vos e-mails',
    codeMessage:
      'Si un compte utilise {{email}}, un code valable 10 minutes vient d’y être envoyé.',
    submit: 'Enregistrer et me connecter',
  },
  errors: {
    displayName: 'Saisissez votre nom.',
    email: 'Saisissez une adresse e-mail valide.',
    municipality: 'Choisissez votre commune.',
    password: 'Saisissez votre mot de passe.',
    passwordTooLong: '{{limit}} caractères au maximum. Une lettre accentuée compte double.',
  },
};
