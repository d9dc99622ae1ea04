export const shell = {
  tabs: {
    home: 'Accueil',
    orders: 'Commandes',
    favourites: 'Favoris',
    pro: 'Pro',
    account: 'Compte',
  },
  areas: { label: 'Type d’offres', surplus: 'Invendus', farm: 'Ferme' },
  offline: {
    label: 'Hors ligne',
    updatedAt: 'Hors ligne · mis à jour à {{time}}',
    updatedOn: 'Hors ligne · mis à jour le {{date}}',
    noDataTitle: 'Pas de connexion',
    noDataMessage: 'Cette page s’affichera dès le retour du réseau.',
  },
  notFound: 'Page introuvable',
  crash: {
    title: 'Un problème est survenu',
    message: 'Vos commandes et vos codes de retrait sont conservés.',
  },
  discardChanges: {
    title: 'Quitter sans enregistrer ?',
    message: 'Ce que vous avez saisi sera perdu.',
    confirm: 'Quitter',
    cancel: 'Continuer la saisie',
  },
  openSettings: 'Ouvrir les réglages',
};
