export const search = {
  "open": "Rechercher et filtrer",
  "close": "Fermer la recherche",
  "label": "Rechercher",
  "placeholders": {
    "surplus": "Panier, commerce, commune",
    "farm": "Produit, ferme, commune"
  },
  "filters": "Filtres",
  "activeFilters_one": "Filtres, {{count}} actif",
  "activeFilters_other": "Filtres, {{count}} actifs",
  "removeFilter": "Retirer le filtre : {{label}}",
  "reset": "Tout effacer",
  "showResults_zero": "Aucune offre",
  "showResults_one": "Voir {{count}} offre",
  "showResults_other": "Voir {{count}} offres",
  "groups": {
    "categories": "Catégorie",
    "pickupDays": "Jour de retrait",
    "availability": "Disponibilité",
    "excludedAllergens": "Allergènes à éviter",
    "handoverModes": "Mode de remise",
    "weekdays": "Jour de remise"
  },
  "pickupDays": {
    "today": "Aujourd’hui",
    "tomorrow": "Demain",
    "later": "Plus tard"
  },
  "hideSoldOut": "Masquer les épuisés",
  "withoutAllergen": "Sans {{name}}",
  "allergenHint": "D’après les déclarations des commerces. En cas d’allergie, demandez aussi sur place.",
  "noMatch": {
    "title": "Aucune offre ne correspond",
    "message": "Essayez un autre mot, ou retirez un filtre.",
    "clear": "Effacer les critères",
    "everywhere": "Chercher partout en Guyane"
  }
};
