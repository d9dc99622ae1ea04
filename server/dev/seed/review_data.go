package seed

type reviewSample struct {
	starCount int
	body      string
	reply     string
	artwork   string
}

// reviewSamples is keyed by a basket's category, or by "farm".
var reviewSamples = map[string][]reviewSample{
	"bakery": {
		{starCount: 5, body: "Sac bien rempli, de quoi faire le petit déjeuner de toute la famille.", artwork: "basket-bakery"},
		{starCount: 5, body: "Accueil adorable, et tout était encore bien frais.", reply: "Merci beaucoup, à très vite !"},
		{starCount: 4, body: "Très bon rapport qualité-prix. Un peu d’attente à la caisse."},
		{starCount: 5},
		{starCount: 5, body: "Deux minutes au four le lendemain et c’est comme neuf."},
		{starCount: 3, body: "Bon, mais peu de variété cette fois-ci.", reply: "Le contenu dépend de ce qui reste. On essaie de varier au maximum."},
		{starCount: 5, body: "J’y passe en sortant du travail, le retrait prend trente secondes."},
		{starCount: 5, body: "Les enfants ont tout fini avant d’arriver à la maison. Mèsi !"},
		{starCount: 4},
		{starCount: 5, body: "J’en ai congelé la moitié. À ce prix-là, ce serait dommage de jeter."},
		{starCount: 5, body: "Toujours aussi généreux. Merci à toute l’équipe."},
	},
	"meals": {
		{starCount: 5, body: "Portions copieuses et bien assaisonnées. On s’est régalés.", artwork: "basket-meals"},
		{starCount: 4, body: "Très bon, un peu trop pimenté pour moi.", reply: "C’est noté : la prochaine fois, le piment sera à part."},
		{starCount: 5, body: "Comme à la maison, et encore tiède au retrait."},
		{starCount: 5},
		{starCount: 4, body: "Parfait quand on n’a pas le temps de cuisiner. Pensez à prendre un sac."},
	},
	"produce": {
		{starCount: 5, body: "Plus de trois kilos, presque rien à trier.", reply: "Merci, et bonne cuisine !"},
		{starCount: 4, body: "Bien mûr, donc à consommer dans les deux jours."},
		{starCount: 5, body: "Pas très beaux, mais tellement bons. Bien moins cher qu’au marché."},
		{starCount: 4},
	},
	"grocery": {
		{starCount: 4, body: "Dates courtes mais tout était bon. De belles économies."},
		{starCount: 5, body: "Bonne surprise, j’ai découvert des produits que je n’aurais pas achetés."},
		{starCount: 4, body: "Beaucoup de laitages : prévoyez une glacière.", reply: "Bon conseil, merci !"},
		{starCount: 5},
	},
	"farm": {
		{starCount: 5, body: "Des produits d’une fraîcheur incroyable. On sent la différence.", reply: "Merci, ça nous encourage !"},
		{starCount: 5, body: "Réponse rapide, commande prête à l’heure, et le sourire en plus."},
		{starCount: 4, body: "Très bons produits. Le lieu de remise n’est pas facile à trouver la première fois."},
		{starCount: 5},
		{starCount: 5, body: "Quel plaisir d’acheter péyi, directement au producteur."},
		{starCount: 5, body: "Le poids y est largement, et tout s’est bien gardé toute la semaine."},
		{starCount: 5, body: "Troisième commande, jamais déçus."},
		{starCount: 4},
	},
}
