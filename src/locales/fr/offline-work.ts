export const offlineWork = {
  noHistory: 'Les messages s’afficheront au retour de la connexion.',
  signOutWarning:
    'Des messages ou des mises à jour de commande ne sont pas encore envoyés. La déconnexion les efface.',
  unsent: {
    acceptance: 'Vous avez accepté ces quantités',
    refusal: 'Vous avez répondu «\u00a0pas cette fois\u00a0»',
    completion: 'Vous avez marqué la commande comme remise',
    message:
      'C’est enregistré sur ce téléphone. L’envoi se fait dès que Katouri est ouvert avec du réseau.',
  },
  rejected: {
    farmAnswer: 'Votre réponse à {{name}} n’a pas été prise en compte',
    farmCompletion: 'La remise à {{name}} n’a pas été prise en compte',
    editAnswer: 'Corriger la réponse',
  },
  conflicts: {
    farmAnswer: 'Cette demande avait déjà reçu une réponse depuis un autre téléphone.',
    farmCompletion: 'Cette commande était déjà enregistrée comme remise.',
  },
};
