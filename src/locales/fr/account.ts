export const account = {
  title: 'Mon compte',
  signedOut: 'Rejoignez Katouri',
  preferences: 'Préférences',
  language: 'Langue',
  theme: 'Thème',
  followPhone: 'Comme le téléphone',
  lightTheme: 'Clair',
  darkTheme: 'Sombre',
  signOut: {
    action: 'Se déconnecter',
    title: 'Se déconnecter ?',
    message:
      'Vos codes de retrait seront effacés de ce téléphone. Vous les retrouverez en vous reconnectant.',
    confirm: 'Oui, me déconnecter',
  },
};
