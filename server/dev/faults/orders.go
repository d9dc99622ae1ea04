package main

import (
	"context"
	"math/rand/v2"
	"time"

	"github.com/google/uuid"
	"github.com/tidwall/gjson"

	"katouri/server/dev/fakes"
)

const (
	approvedCard = "dev_4242"
	declinedCard = "dev_0002"
	timeoutCard  = "dev_0003"
)

// buyBasket takes the shop's first basket on sale, so that the customers compete for a small stock.
func (l *load) buyBasket(ctx context.Context, customer, shop account) {
	requests := l.startSequence(ctx)
	baskets := requests.sendRequest(customer, "GET /api/v1/baskets?limit=100", nil)
	basket := baskets.Get(`items.#(partner.id=="` + shop.partnerID + `")#|#(remaining>0)`)
	if !basket.Exists() {
		basket = l.publishBasket(requests, shop)
	}
	basketID := basket.Get("id").Str
	order := requests.sendRequest(customer, "POST /api/v1/surplus-orders", object{"basketId": basketID, "quantity": 1 + rand.N(2)})
	pickupCode := l.payOrder(requests, customer, order)
	switch percentile := rand.N(100); {
	case percentile < 5:
		requests.sendRequest(shop, "POST /api/v1/pro/baskets/"+basketID+"/cancel-orders", object{"reason": "Panne de four."})
	case percentile < 20 || pickupCode == "":
		requests.sendRequest(customer, "POST /api/v1/orders/"+order.Get("id").Str+"/cancel", nil)
	default:
		l.validatePickup(requests, shop, pickupCode, kindPickup)
	}
	l.journal.recordError(requests.err)
}

func (l *load) publishBasket(requests *sequence, shop account) gjson.Result {
	slotStart := l.deployment.clock.Now().Add(3 * time.Hour)
	return requests.sendRequest(shop, "POST /api/v1/pro/baskets", object{
		"title": "Panier", "description": "", "category": "bakery", "allergens": []string{}, "photoId": shop.photoID,
		"originalValueCents": 1000, "priceCents": 600, "quantity": 5,
		"slotStart": slotStart, "slotEnd": slotStart.Add(time.Hour), "status": "published",
	})
}

func (l *load) orderFromFarm(ctx context.Context, customer account) {
	requests := l.startSequence(ctx)
	lines := []object{{"productId": l.productID, "quantityThousandths": 2000}}
	orderID := requests.sendRequest(customer, "POST /api/v1/farm-orders", object{
		"clientId": uuid.New(), "farmId": l.farm.partnerID, "lines": lines,
	}).Get("id").Str
	offer := requests.sendRequest(l.farm, "GET /api/v1/pro/farm-orders/"+orderID+"/handover-proposal", nil).Get("offers.0")
	optionID := offer.Get("optionId").Str
	requests.sendRequest(l.farm, "POST /api/v1/pro/farm-orders/"+orderID+"/answer", object{
		"clientId": uuid.New(), "lines": lines, "offers": []object{{"optionId": optionID, "window": offer.Get("window").Value()}},
	})
	order := requests.sendRequest(customer, "PUT /api/v1/farm-orders/"+orderID+"/handover", object{"optionId": optionID})
	if pickupCode := l.payOrder(requests, customer, order); pickupCode != "" {
		l.validatePickup(requests, l.farm, pickupCode, kindFarmHandover)
	}
	l.journal.recordError(requests.err)
}

// payOrder sends two payments at once, like a phone that retries. It returns no code if the order
// is not paid yet.
func (l *load) payOrder(requests *sequence, customer account, order gjson.Result) (pickupCode string) {
	if requests.err != nil {
		return ""
	}
	l.workers.Go(func() { l.sendPayment(l.startSequence(requests.ctx), customer, order, selectPaymentToken()) })
	return l.sendPayment(requests, customer, order, approvedCard)
}

func selectPaymentToken() string {
	switch percentile := rand.N(100); {
	case percentile < 10:
		return timeoutCard
	case percentile < 20:
		return fakes.TimeoutAfterChargeToken
	case percentile < 40:
		return declinedCard
	default:
		return approvedCard
	}
}

func (l *load) sendPayment(requests *sequence, customer account, order gjson.Result, paymentToken string) (pickupCode string) {
	orderID := order.Get("id").Str
	result := requests.sendRequest(customer, "POST /api/v1/payments", object{
		"orderId": orderID, "paymentToken": paymentToken, "expectedTotalCents": order.Get("quote.totalCents").Int(),
	})
	isTimeout := result.Get("failureCode").Str == "gateway_timeout"
	switch {
	case result.Get("status").Str == "paid":
		l.journal.addEntry(entry{Kind: kindPayment, ID: orderID})
	case isTimeout && paymentToken == timeoutCard:
		l.journal.addEntry(entry{Kind: kindTimeoutBeforeCharge, ID: orderID})
	case isTimeout && paymentToken == fakes.TimeoutAfterChargeToken:
		l.journal.addEntry(entry{Kind: kindTimeoutAfterCharge, ID: orderID})
	}
	return result.Get("pickupCode").Str
}

func (l *load) validatePickup(requests *sequence, partner account, pickupCode string, kind entryKind) {
	order := requests.sendRequest(partner, "POST /api/v1/pro/pickups", object{"pickupCode": pickupCode})
	if requests.err == nil {
		l.journal.addEntry(entry{Kind: kind, ID: order.Get("id").Str})
	}
}
