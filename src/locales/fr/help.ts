export const help = {
  title: 'Aide',
  heading: 'Comment vous aider ?',
  contact: 'Écrire à l’équipe Katouri',
  noMailApp: 'Aucune application d’e-mail ne s’est ouverte. Écrivez à {{email}}.',
  topics: [
    {
      title: 'Paniers d’invendus',
      entries: [
        {
          question: 'Que contient un panier ?',
          answer:
            'Les invendus du jour d’un commerce, au moins 30 % moins chers. Le contenu varie, mais la catégorie et les allergènes possibles sont indiqués avant le paiement.',
        },
        {
          question: 'Comment retirer mon panier ?',
          answer:
            'Allez au commerce pendant le créneau et montrez votre code de retrait, dans l’onglet Commandes. Le code s’affiche même sans connexion.',
        },
        {
          question: 'Puis-je annuler ?',
          answer:
            'Oui, depuis la commande, jusqu’à 2 heures avant le début du créneau. Vous êtes remboursé en totalité, frais de service compris.',
        },
        {
          question: 'Et si je ne peux pas venir ?',
          answer:
            'Un proche peut retirer le panier avec votre code. Un panier non retiré n’est pas remboursé.',
        },
      ],
    },
    {
      title: 'Commandes à la ferme',
      entries: [
        {
          question: 'Comment commander à une ferme ?',
          answer:
            'Choisissez vos produits et envoyez la demande. La ferme répond dans la conversation sous 48 heures. Vous choisissez alors la remise, puis vous payez seulement ce qu’elle a accepté.',
        },
        {
          question: 'Où récupérer ma commande ?',
          answer:
            'Gratuitement à la ferme, dans un point relais ou en livraison, selon ce que la ferme propose. Les frais de chaque option sont affichés avant le paiement.',
        },
        {
          question: 'Pourquoi la livraison n’est-elle pas proposée ?',
          answer:
            'Chaque ferme choisit les communes où elle livre. C’est la commune de votre profil qui compte : vérifiez-la dans l’onglet Compte.',
        },
      ],
    },
    {
      title: 'Paiement',
      entries: [
        {
          question: 'Quels sont les frais de service ?',
          answer:
            '5 % du prix des produits, avec un minimum de 0,50 € par commande. Ils font vivre Katouri : tout le reste va au commerce ou à la ferme.',
        },
        {
          question: 'Mon paiement est en cours de vérification',
          answer:
            'La banque n’a pas répondu à temps. La commande se met à jour d’elle-même, et vous ne serez jamais débité deux fois.',
        },
        {
          question: 'Où est mon reçu ?',
          answer:
            'Ouvrez la commande, puis touchez « Voir le reçu ». Les remboursements y figurent aussi.',
        },
        {
          question: 'J’ai un problème avec une commande',
          answer:
            'Signalez-le depuis la commande, jusqu’à 48 heures après la remise ou la fin du créneau. Nous l’examinons avec le vendeur et pouvons vous rembourser en tout ou en partie.',
        },
      ],
    },
    {
      title: 'Compte',
      entries: [
        {
          question: 'Je ne reçois pas mon code',
          answer:
            'Vérifiez le numéro ou l’adresse, votre réseau et vos courriers indésirables. Vous pouvez redemander un code après une minute, dans la limite de 5 par jour. Seul le dernier est valable.',
        },
        {
          question: 'J’ai perdu mon téléphone',
          answer:
            'Connectez-vous sur un autre appareil, puis changez votre mot de passe ou votre numéro de mobile. Tous vos autres appareils sont alors déconnectés. Si votre compte n’a pas d’adresse e-mail, récupérez d’abord votre numéro auprès de votre opérateur.',
        },
      ],
    },
  ],
};
