package seed

import (
	"time"

	"katouri/server/internal/catalog"
	"katouri/server/internal/clock"
	"katouri/server/internal/orders"
)

// farmOrderSample is an order that stops at status. Its quantities are in thousandths.
type farmOrderSample struct {
	customer     account
	age          time.Duration
	status       orders.Status
	isUnanswered bool
	// requestedQuantities is indexed like the farm's products.
	requestedQuantities []int
	// acceptedQuantities is indexed like the order's lines. If nil, the answer accepts everything.
	acceptedQuantities []int
	mode               catalog.HandoverMode
	isDueToday         bool
	isDueNextDay       bool
	customerText       string
	farmerText         string
}

// firstFarmOrders are the orders of the test login's farm, oldest first for each customer.
var firstFarmOrders = []farmOrderSample{{
	customer: customers[0], age: 24 * clock.Day, status: orders.StatusHandedOver,
	requestedQuantities: []int{2000, 1000, 1500}, mode: catalog.HandoverFarm,
	customerText: "Bonjour ! Nous montons à Cacao ce week-end. On peut passer à la ferme ?",
	farmerText:   "Bonjour Maëlys, avec plaisir. C’est le carbet bleu, juste après le pont.",
}, {
	customer: customers[0], age: 15 * clock.Day, status: orders.StatusDeclined,
	requestedQuantities: []int{3: 1000}, acceptedQuantities: []int{0},
	farmerText: "Désolée, la pluie a abîmé toutes les laitues. Les prochaines seront prêtes dans dix jours.",
}, {
	customer: customers[0], age: 12 * clock.Day, status: orders.StatusDeclined, isUnanswered: true,
	requestedQuantities: []int{2: 2000},
}, {
	customer: customers[0], age: 8 * clock.Day, status: orders.StatusCancelled,
	requestedQuantities: []int{1: 3000},
	customerText:        "Pardon, je serai à Kourou cette semaine. Je commanderai à mon retour.",
}, {
	customer: customers[0], age: 5 * clock.Day, status: orders.StatusRefunded,
	requestedQuantities: []int{1000, 0, 0, 500}, mode: catalog.HandoverDelivery,
}, {
	customer: customers[0], age: 20 * time.Hour, status: orders.StatusPaid,
	requestedQuantities: []int{0, 0, 2000, 500}, mode: catalog.HandoverRelay,
	farmerText: "La route est rouverte, et les laitues sont superbes. Je vous mets tout de côté.",
}, {
	customer: customers[0], age: 6 * time.Hour, status: orders.StatusAccepted,
	requestedQuantities: []int{2: 1500},
}, {
	customer: customers[0], age: 3 * time.Hour, status: orders.StatusRequested,
	requestedQuantities: []int{1: 1000},
	customerText:        "Et un ananas bien mûr pour ma voisine, si vous en avez.",
}, {
	customer: customers[0], age: time.Hour, status: orders.StatusPartial,
	requestedQuantities: []int{3000, 2000}, acceptedQuantities: []int{2000, 2000},
	farmerText: "Bonjour ! Il ne me reste que 2 kg d’aubergines cette semaine.",
}, {
	customer: customers[1], age: 2 * clock.Day, status: orders.StatusPaid, isDueToday: true,
	requestedQuantities: []int{1500, 2000, 1000}, mode: catalog.HandoverRelay,
}, {
	customer: customers[2], age: 30 * time.Hour, status: orders.StatusPaid, isDueToday: true,
	requestedQuantities: []int{0, 4000, 3000, 1000}, mode: catalog.HandoverDelivery,
	customerText: "Bonsoir, c’est pour un baptême. Klaxonnez en arrivant, la sonnette ne marche pas.",
	farmerText:   "C’est noté, merci Aline.",
}, {
	customer: customers[4], age: 5 * clock.Day, status: orders.StatusHandedOver, isDueNextDay: true,
	requestedQuantities: []int{2000, 3000, 1000},
}, {
	customer: customers[5], age: 3 * clock.Day, status: orders.StatusHandedOver, isDueNextDay: true,
	requestedQuantities: []int{1000, 0, 2000},
}, {
	customer: customers[4], age: 2 * clock.Day, status: orders.StatusHandedOver, isDueNextDay: true,
	requestedQuantities: []int{3000, 2000, 0, 1000},
}, {
	customer: customers[3], age: 5 * time.Hour, status: orders.StatusRequested,
	requestedQuantities: []int{5000, 0, 4000},
	customerText:        "Bonjour, c’est pour mon snack. Des petites aubergines si possible, merci !",
}}
