export const business = {
  becomePartner: 'Devenir partenaire',
  progress: 'Étape {{number}} sur {{total}} : {{label}}',
  types: {
    shop: {
      title: 'Commerce',
      subtitle: 'Je vends mes invendus en paniers',
    },
    farm: {
      title: 'Ferme',
      subtitle: 'Je vends mes récoltes sur commande',
    },
  },
  introduction: {
    title: 'Vendez sur Katouri',
    summary: 'Vendez vos invendus ou vos récoltes',
    surplus: {
      title: 'Vos invendus trouvent preneur',
      subtitle: 'Payés dans l’application, retirés en boutique',
    },
    harvests: {
      title: 'Vos récoltes sont vendues d’avance',
      subtitle: 'À la ferme, en point relais ou en livraison',
    },
    payouts: {
      title: 'Un virement chaque semaine',
      subtitle: 'Sans abonnement ni commission sur vos prix',
    },
    requirements: 'Prévoyez votre SIRET, une photo de votre établissement et votre RIB.',
    start: 'Commencer ma candidature',
    resume: 'Reprendre ma candidature',
  },
  application: {
    steps: {
      business: {
        label: 'Activité',
        title: 'Votre activité',
      },
      location: {
        label: 'Lieu et photo',
        title: 'Où vous trouver',
      },
      bank: {
        label: 'Banque',
        title: 'Vos versements',
      },
    },
    continue: 'Continuer',
    submit: 'Envoyer ma candidature',
    draftNote: 'Votre brouillon reste sur ce téléphone, sans les coordonnées bancaires.',
  },
  fields: {
    type: 'Type d’activité',
    name: 'Nom de l’établissement',
    nameHint: 'Celui que voient les clients.',
    legalName: 'Raison sociale',
    legalNameHint: 'En entreprise individuelle, vos prénom et nom.',
    siret: 'SIRET',
    siretHint: '14 chiffres. Il figure sur votre page et sur les reçus.',
    alertEmail: 'E-mail pour les commandes',
    alertEmailHint: 'Les clients ne le voient pas.',
    address: 'Adresse',
    addressHint: 'Numéro et rue, ou route et point kilométrique.',
    pin: 'Emplacement sur la carte',
    photoHint: 'Votre vitrine, votre étal ou vos champs.',
    description: 'Présentation (facultative)',
    descriptionPlaceholder: 'Vos spécialités, votre histoire…',
    holderName: 'Titulaire du compte',
    holderNameHint: 'Tel qu’il figure sur votre RIB.',
    iban: 'IBAN',
    ibanHint: 'Un compte français ou de la zone SEPA.',
  },
  errors: {
    type: 'Choisissez commerce ou ferme.',
    siret: 'Ce SIRET n’est pas valide. Vérifiez ses 14 chiffres.',
    pin: 'Placez le repère sur la carte.',
    iban: 'Cet IBAN n’est pas valide. Vérifiez chaque caractère.',
  },
  status: {
    title: 'Compte partenaire',
    pending: {
      label: 'En attente',
      title: 'Candidature envoyée',
      message: 'Notre équipe vérifie vos informations. Nous vous prévenons dès que c’est fait.',
    },
    rejected: {
      label: 'Refusée',
      title: 'Candidature à corriger',
      message: 'Nous ne pouvons pas l’accepter en l’état. Corrigez-la, puis renvoyez-la.',
    },
    approved: {
      label: 'Actif',
      title: 'Vous êtes partenaire',
      message: 'Vos offres, vos commandes et vos versements sont dans l’onglet Pro.',
    },
    suspended: {
      label: 'Suspendu',
      title: 'Compte suspendu',
      message:
        'Vos offres sont masquées et vos versements en pause. Vous pouvez encore remettre les commandes payées.',
    },
    stages: {
      sent: 'Envoi',
      review: 'Vérification',
      decision: 'Réponse',
    },
    reason: 'Motif du refus',
    submittedOn: 'Candidature du {{date}}',
    correct: 'Corriger ma candidature',
    openPro: 'Ouvrir l’espace pro',
  },
  profile: {
    title: 'Mon établissement',
    summary: 'Nom, photo, adresse et e-mail',
    location: 'Où vous trouver',
    existingOrders:
      'Les commandes déjà passées gardent l’ancienne adresse. Prévenez ces clients par message.',
    legalIdentity: 'Identité légale',
    legalIdentityNote: 'Vérifiée par notre équipe, elle n’est plus modifiable.',
    saved: 'Établissement enregistré',
  },
  bank: {
    title: 'Coordonnées bancaires',
    summary: 'Le RIB de vos versements',
    current: 'Compte actuel',
    change: 'Changer de compte',
    encryption:
      'Votre IBAN est chiffré et ne sert qu’à vous payer. Seuls ses 4 derniers caractères restent affichés.',
    save: 'Enregistrer ce compte',
    confirmation: 'Vos prochains versements iront sur ce nouveau compte.',
    saved: 'Coordonnées bancaires enregistrées',
  },
};
