package seed

import (
	"katouri/server/dev/devapp"
	"katouri/server/internal/catalog"
	"katouri/server/internal/municipalities"
)

type farmSample struct {
	email       string
	ownerName   string
	name        string
	description string
	artwork     string
	location    municipalities.Location
	products    []productSample
	// An option without weekly windows is not offered.
	farmPickupWindows []catalog.WeeklyWindow
	// relayWindows is keyed by the name of the relay point.
	relayWindows              map[string][]catalog.WeeklyWindow
	deliveryWindows           []catalog.WeeklyWindow
	deliveryFeeCents          int
	deliveryMunicipalityCodes []string
}

type productSample struct {
	name           string
	artwork        string
	unit           catalog.Unit
	priceCents     int
	isUnavailable  bool
	preOrderInDays int
}

const (
	macouria   = "97305"
	mana       = "97306"
	roura      = "97310"
	montsinery = "97313"
	iracoubo   = "97303"
)

const (
	tuesday = iota + 2
	wednesday
	thursday
	friday
	saturday
	sunday
)

const (
	marketRelay   = "Relais du Marché"
	montjolyRelay = "Épicerie de Montjoly"
	kourouRelay   = "Relais des Roches"
	maroniRelay   = "Comptoir du Maroni"
)

func newWeeklyWindows(startHour, endHour int, weekdays ...int) (windows []catalog.WeeklyWindow) {
	for _, weekday := range weekdays {
		windows = append(windows, catalog.WeeklyWindow{Weekday: weekday, StartMinute: startHour * 60, EndMinute: endHour * 60})
	}
	return windows
}

var relayPoints = []devapp.RelayPointFixture{{
	Name: marketRelay, Hours: "Du mardi au samedi, de 6 h à 14 h", FeeCents: 200, IsApproved: true,
	Location: newLocation("4 avenue du Président-Monnerville", cayenne, 4.9362, -52.3339),
}, {
	Name: montjolyRelay, Hours: "Tous les jours, de 7 h à 20 h", FeeCents: 200, IsApproved: true,
	Location: newLocation("1180 route de Montjoly", remireMontjoly, 4.9168, -52.2741),
}, {
	Name: kourouRelay, Hours: "Du lundi au samedi, de 8 h à 19 h", FeeCents: 150, IsApproved: true,
	Location: newLocation("27 avenue des Roches", kourou, 5.1597, -52.6332),
}, {
	Name: maroniRelay, Hours: "Du lundi au samedi, de 7 h à 13 h", FeeCents: 100, IsApproved: true,
	Location: newLocation("9 avenue Félix-Éboué", saintLaurent, 5.5012, -54.0308),
}, {
	Name: "Station de Balata", Hours: "Tous les jours, de 6 h à 21 h", FeeCents: 150,
	Location: newLocation("Carrefour de Balata", matoury, 4.8871, -52.3384),
}}

var farms = []farmSample{{
	email: "farm@example.test", ownerName: "Maï", name: "Les Jardins de Cacao", artwork: "farm-vegetables",
	description: "Maraîchers à Cacao depuis trois générations. Nous cueillons vos légumes la veille de la remise.",
	location:    newLocation("Route de Cacao, PK 11", roura, 4.5747, -52.4683),
	products: []productSample{
		{name: "Aubergine", artwork: "eggplant", unit: catalog.UnitKilogram, priceCents: 360},
		{name: "Ananas", artwork: "pineapple", unit: catalog.UnitPiece, priceCents: 350},
		{name: "Concombre", artwork: "cucumber", unit: catalog.UnitKilogram, priceCents: 210},
		{name: "Laitue", artwork: "lettuce", unit: catalog.UnitKilogram, priceCents: 1190},
		{name: "Ramboutan", artwork: "rambutan", unit: catalog.UnitKilogram, priceCents: 450, preOrderInDays: 18},
		{name: "Coriandre", artwork: "coriander", unit: catalog.UnitBunch, priceCents: 150, isUnavailable: true},
	},
	farmPickupWindows: newWeeklyWindows(8, 12, saturday, sunday),
	relayWindows: map[string][]catalog.WeeklyWindow{
		marketRelay:   newWeeklyWindows(7, 13, wednesday, saturday),
		montjolyRelay: newWeeklyWindows(16, 19, friday),
	},
	deliveryWindows: newWeeklyWindows(14, 18, saturday), deliveryFeeCents: 500,
	deliveryMunicipalityCodes: []string{cayenne, matoury, remireMontjoly, roura},
}, {
	email: "orchard@example.test", ownerName: "Firmin", name: "Verger de Tonate", artwork: "farm-orchard",
	description: "Six hectares d’arbres fruitiers entre savane et forêt. Les fruits mûrissent sur l’arbre.",
	location:    newLocation("Route de la Carapa, PK 3", macouria, 4.9931, -52.4602),
	products: []productSample{
		{name: "Banane", artwork: "banana", unit: catalog.UnitKilogram, priceCents: 230},
		{name: "Papaye", artwork: "papaya", unit: catalog.UnitKilogram, priceCents: 380},
		{name: "Maracudja", artwork: "passion-fruit", unit: catalog.UnitKilogram, priceCents: 470},
		{name: "Citron vert", artwork: "lime", unit: catalog.UnitKilogram, priceCents: 330},
		{name: "Mangue Julie", artwork: "mango", unit: catalog.UnitKilogram, priceCents: 420, preOrderInDays: 10},
	},
	farmPickupWindows: newWeeklyWindows(15, 18, tuesday, thursday, saturday),
}, {
	email: "poultry@example.test", ownerName: "Sylviane", name: "Ferme de Risquetout", artwork: "farm-poultry",
	description: "Des poules élevées en plein air, et un potager créole autour du poulailler.",
	location:    newLocation("Piste de Risquetout, PK 2", montsinery, 4.9105, -52.5412),
	products: []productSample{
		{name: "Œufs (la douzaine)", artwork: "eggs", unit: catalog.UnitPiece, priceCents: 450},
		{name: "Giraumon", artwork: "pumpkin", unit: catalog.UnitKilogram, priceCents: 290},
		{name: "Gombo", artwork: "okra", unit: catalog.UnitKilogram, priceCents: 620},
	},
	relayWindows:    map[string][]catalog.WeeklyWindow{marketRelay: newWeeklyWindows(7, 12, friday)},
	deliveryWindows: newWeeklyWindows(16, 19, wednesday), deliveryFeeCents: 0,
	deliveryMunicipalityCodes: []string{macouria, matoury, montsinery},
}, {
	email: "couac@example.test", ownerName: "Apolline", name: "L’Abattis de Bellevue", artwork: "product-couac",
	description: "Manioc cultivé à l’abattis, et couac torréfié sur la platine au village de Bellevue.",
	location:    newLocation("Village de Bellevue", iracoubo, 5.4872, -53.2694),
	products: []productSample{
		{name: "Couac", artwork: "couac", unit: catalog.UnitKilogram, priceCents: 1000},
		{name: "Dachine", artwork: "taro", unit: catalog.UnitKilogram, priceCents: 350},
		{name: "Patate douce", artwork: "sweet-potato", unit: catalog.UnitKilogram, priceCents: 310},
	},
	farmPickupWindows: newWeeklyWindows(9, 12, sunday),
	relayWindows:      map[string][]catalog.WeeklyWindow{kourouRelay: newWeeklyWindows(10, 18, tuesday, friday)},
}, {
	email: "javouhey@example.test", ownerName: "Tou", name: "Maraîchers de Javouhey", artwork: "basket-vegetables",
	description: "Légumes et piments cultivés sous abri, au bord de l’Acarouany.",
	location:    newLocation("Bourg de Javouhey", mana, 5.6094, -53.8206),
	products: []productSample{
		{name: "Tomate", artwork: "tomato", unit: catalog.UnitKilogram, priceCents: 590},
		{name: "Piment végétarien", artwork: "chili", unit: catalog.UnitKilogram, priceCents: 1200},
		{name: "Coriandre", artwork: "coriander", unit: catalog.UnitBunch, priceCents: 150},
	},
	farmPickupWindows: newWeeklyWindows(7, 12, sunday),
	relayWindows:      map[string][]catalog.WeeklyWindow{maroniRelay: newWeeklyWindows(7, 12, wednesday, saturday)},
	deliveryWindows:   newWeeklyWindows(14, 17, wednesday), deliveryFeeCents: 400,
	deliveryMunicipalityCodes: []string{mana, saintLaurent},
}}
