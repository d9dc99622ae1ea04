export const maps = {
  showMap: 'Carte',
  showList: 'Liste',
  zoomIn: 'Zoomer',
  zoomOut: 'Dézoomer',
  myPosition: 'Ma position',
  unavailable: 'La carte n’est pas disponible. Voici les adresses.',
  cluster: '{{count}} offres',
  pin: {
    instruction: 'Touchez la carte pour placer le repère',
    missing: 'Aucun repère pour le moment.',
    placed: 'Repère placé à {{distance}} du centre ({{name}}).',
    townCenter: 'Centre de la commune',
    noMap: 'La carte n’est pas disponible. Si vous êtes sur place, utilisez votre position.',
    noPosition:
      'Position introuvable. Activez la localisation et autorisez Katouri dans les réglages du téléphone.',
  },
};
