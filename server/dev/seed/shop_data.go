package seed

import (
	"time"

	"katouri/server/internal/municipalities"
)

type shopSample struct {
	email       string
	ownerName   string
	name        string
	description string
	artwork     string
	location    municipalities.Location
	baskets     []basketSample
}

type basketSample struct {
	title              string
	description        string
	category           string
	allergens          []string
	artwork            string
	originalValueCents int
	priceCents         int
	quantity           int
	// startTime is the start of the one-hour slot, counted from midnight in Cayenne.
	startTime time.Duration
}

func newLocation(address, municipalityCode string, latitude, longitude float64) municipalities.Location {
	return municipalities.Location{Address: address, MunicipalityCode: municipalityCode, Latitude: latitude, Longitude: longitude}
}

var shops = []shopSample{
	{
		email: "shop@example.test", ownerName: "Léon", name: "Fournil des Palmistes", artwork: "shop-bakery",
		description: "Boulangerie artisanale au cœur de Cayenne. Pains au levain et douceurs créoles.",
		location:    newLocation("12 place des Palmistes", cayenne, 4.9395, -52.3325),
		baskets: []basketSample{{
			title: "Panier boulangerie", description: "Baguettes, pains spéciaux et viennoiseries du jour, selon les invendus.",
			category: "bakery", allergens: []string{"gluten", "milk", "eggs"}, artwork: "basket-bakery",
			originalValueCents: 1000, priceCents: 600, quantity: 6, startTime: 18 * time.Hour,
		}, {
			title: "Formule du midi", description: "Un plat du jour ou un sandwich, avec quelques accras.",
			category: "meals", allergens: []string{"gluten", "fish", "eggs"}, artwork: "basket-meals",
			originalValueCents: 1200, priceCents: 550, quantity: 4, startTime: 13*time.Hour + 30*time.Minute,
		}},
	},
	{
		email: "primeur@example.test", ownerName: "Mai", name: "Primeur de la Crique", artwork: "shop-greengrocer",
		description: "Fruits et légumes de Cacao et de Javouhey, livrés trois fois par semaine.",
		location:    newLocation("48 avenue de la Liberté", cayenne, 4.9338, -52.3312),
		baskets: []basketSample{{
			title: "Fruits du marché", description: "Environ 3 kg de fruits bien mûrs : ananas, mangues, bacoves, maracudjas.",
			category: "produce", artwork: "basket-fruit",
			originalValueCents: 1200, priceCents: 480, quantity: 6, startTime: 17 * time.Hour,
		}},
	},
	{
		email: "traiteur@example.test", ownerName: "Odile", name: "Chez Tante Odile", artwork: "shop-caterer",
		description: "Cuisine guyanaise à emporter, mijotée chaque matin.",
		location:    newLocation("5 rue Lalouette", cayenne, 4.9381, -52.3271),
		baskets: []basketSample{{
			title: "Panier traiteur", description: "Deux barquettes du jour : fricassée, colombo ou riz haricots rouges.",
			category: "meals", allergens: []string{"fish", "celery", "mustard"}, artwork: "basket-meals",
			originalValueCents: 1800, priceCents: 700, quantity: 3, startTime: 14 * time.Hour,
		}},
	},
	{
		email: "patisserie@example.test", ownerName: "Inès", name: "Douceurs de Montabo", artwork: "shop-bakery",
		description: "Pâtisserie fine aux fruits d’Amazonie.",
		location:    newLocation("830 route de Montabo", cayenne, 4.9412, -52.3048),
		baskets: []basketSample{{
			title: "Boîte de pâtisseries", description: "Quatre à six pièces : tartelettes, dizé milé, comtesses.",
			category: "bakery", allergens: []string{"gluten", "milk", "eggs", "treeNuts"}, artwork: "basket-pastry",
			originalValueCents: 1600, priceCents: 650, quantity: 1, startTime: 18*time.Hour + 30*time.Minute,
		}},
	},
	{
		email: "epicerie@example.test", ownerName: "Paul", name: "Épicerie des Salines", artwork: "shop-grocery",
		description: "L’épicerie de quartier, à deux pas du sentier des Salines.",
		location:    newLocation("21 avenue Sainte-Rita", remireMontjoly, 4.9168, -52.2701),
		baskets: []basketSample{{
			title: "Panier épicerie", description: "Laitages, jus et produits secs proches de leur date.",
			category: "grocery", allergens: []string{"gluten", "milk", "soy", "peanuts"}, artwork: "basket-grocery",
			originalValueCents: 1500, priceCents: 500, quantity: 8, startTime: 19 * time.Hour,
		}},
	},
	{
		email: "rorota@example.test", ownerName: "Sandra", name: "Le Pain du Rorota", artwork: "shop-bakery",
		description: "Pains cuits au four à sole, de l’aube au goûter.",
		location:    newLocation("3 route des Plages", remireMontjoly, 4.8931, -52.2742),
		baskets: []basketSample{{
			title: "Goûter surprise", description: "Viennoiseries et parts de gâteau de la journée.",
			category: "bakery", allergens: []string{"gluten", "milk", "eggs"}, artwork: "basket-pastry",
			originalValueCents: 900, priceCents: 390, quantity: 5, startTime: 16*time.Hour + 30*time.Minute,
		}},
	},
	{
		email: "balata@example.test", ownerName: "Rodrigue", name: "Halles de Balata", artwork: "shop-greengrocer",
		description: "Les légumes péyi des maraîchers de Matoury et de Macouria.",
		location:    newLocation("14 rue des Ébènes", matoury, 4.8842, -52.3385),
		baskets: []basketSample{{
			title: "Légumes péyi", description: "Giraumon, aubergines, concombres et calous un peu tordus, mais très bons.",
			category: "produce", artwork: "basket-vegetables",
			originalValueCents: 1400, priceCents: 600, quantity: 7, startTime: 12 * time.Hour,
		}},
	},
	{
		email: "roches@example.test", ownerName: "Kévin", name: "La Table des Roches", artwork: "shop-caterer",
		description: "Poissons du jour et grillades, face aux îles du Salut.",
		location:    newLocation("9 avenue des Roches", kourou, 5.1571, -52.6322),
		baskets: []basketSample{{
			title: "Plats du soir", description: "Deux portions du service, avec riz ou couac.",
			category: "meals", allergens: []string{"fish", "crustaceans"}, artwork: "basket-meals",
			originalValueCents: 2200, priceCents: 900, quantity: 4, startTime: 21 * time.Hour,
		}},
	},
	{
		email: "bourg@example.test", ownerName: "Lucie", name: "Boulangerie du Vieux Bourg", artwork: "shop-bakery",
		description: "La boulangerie familiale du vieux Kourou.",
		location:    newLocation("62 avenue du Général-de-Gaulle", kourou, 5.1526, -52.6461),
		baskets: []basketSample{{
			title: "Pains de la veille", description: "Un grand sac de pains, parfaits grillés ou en pain perdu.",
			category: "bakery", allergens: []string{"gluten", "sesame"}, artwork: "basket-bakery",
			originalValueCents: 800, priceCents: 300, quantity: 6, startTime: 7 * time.Hour,
		}},
	},
	{
		email: "maroni@example.test", ownerName: "Samuel", name: "Comptoir du Maroni", artwork: "shop-grocery",
		description: "Alimentation générale et produits du fleuve.",
		location:    newLocation("27 avenue Félix-Éboué", saintLaurent, 5.5012, -54.0301),
		baskets: []basketSample{{
			title: "Panier du fleuve", description: "Épicerie, fruits et légumes, selon les arrivages.",
			category: "grocery", allergens: []string{"gluten", "milk"}, artwork: "basket-grocery",
			originalValueCents: 2000, priceCents: 800, quantity: 5, startTime: 18 * time.Hour,
		}},
	},
}
