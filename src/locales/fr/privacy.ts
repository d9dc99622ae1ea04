export const privacy = {
  section: 'Mes données',
  export: {
    title: 'Exporter mes données',
    summary: 'Un fichier à garder ou à envoyer',
    pending: 'Préparation du fichier…',
    failed: 'Export impossible',
  },
  deletion: {
    title: 'Supprimer mon compte',
    heading: 'C’est définitif',
    message: 'Un compte supprimé ne peut pas être récupéré.',
    personal: {
      title: 'Vos données sont effacées',
      subtitle: 'Profil, coordonnées, messages, favoris, photos et texte de vos avis',
    },
    business: {
      title: 'Votre établissement disparaît',
      subtitle: 'Sa page, ses offres et ses coordonnées bancaires',
    },
    accounting: {
      title: 'Les reçus restent 10 ans',
      subtitle: 'La loi l’impose. Ils nomment le vendeur, jamais le client',
    },
    confirmation: 'Votre compte sera supprimé tout de suite, sur tous vos appareils.',
    confirm: 'Supprimer définitivement',
    done: 'Votre compte est supprimé',
  },
  blocked: {
    heading: 'Pas encore possible',
    message: 'Pour que personne ne perde sa commande ni son argent, ceci doit d’abord se terminer.',
    disabledReason: 'Disponible quand tout est terminé',
    placedOrders: {
      title_one: '{{count}} commande en cours',
      title_other: '{{count}} commandes en cours',
      subtitle: 'À retirer ou à annuler',
    },
    receivedOrders: {
      title_one: '{{count}} commande de client',
      title_other: '{{count}} commandes de clients',
      subtitle: 'À remettre ou à annuler',
    },
    disputes: {
      title_one: '{{count}} problème signalé',
      title_other: '{{count}} problèmes signalés',
      subtitle: 'En attente de notre décision',
    },
    payouts: {
      title: 'Des ventes à vous verser',
      subtitle: 'En attente de votre dernier virement',
    },
  },
};
