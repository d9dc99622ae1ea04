package orders_test

import (
	"errors"
	"time"

	"github.com/google/uuid"

	"katouri/server/dev/fakes"
	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

// staleAttemptDelay is just over the 15 seconds after which a pending attempt is resolved.
const staleAttemptDelay = 16 * time.Second

func (s surplusScenario) getBasket() api.BasketDetail {
	return s.customer.GetBasket(s.basket.ID)
}

func (s surplusScenario) getStatus(order api.Order) api.OrderStatus {
	return s.customer.GetOrder(order.ID).Status
}

func (s surplusScenario) payOrder(order api.Order, paymentToken string) api.PaymentResult {
	return testserver.Decode[api.PaymentResult](s.customer.PayOrder(order, paymentToken))
}

// createTimedOutHold returns a hold with a pending attempt that the gateway never charged.
func (s surplusScenario) createTimedOutHold() api.Order {
	return s.payOrder(s.customer.CreateHold(s.basket.ID), testserver.TimeoutCard).Order
}

// createChargedHold returns a hold with a pending attempt that the gateway charged.
func (s surplusScenario) createChargedHold() api.Order {
	s.server.PaymentGateway.AfterCharge = func() error { return errors.New("response lost") }
	defer func() { s.server.PaymentGateway.AfterCharge = nil }()
	return s.payOrder(s.customer.CreateHold(s.basket.ID), testserver.ApprovedCard).Order
}

// runDuringCharge runs operation after the gateway has decided a charge and before it responds.
func (s surplusScenario) runDuringCharge(operation func()) {
	s.server.PaymentGateway.AfterCharge = func() error {
		operation()
		return nil
	}
}

// createCollectedOrder returns the customer's view of an order that the shop has handed over.
func (s surplusScenario) createCollectedOrder() api.Order {
	order := s.customer.CreatePaidOrder(s.basket.ID)
	s.shop.ValidatePickup(*order.PickupCode).RequireSuccess()
	return s.customer.GetOrder(order.ID)
}

// sendRefunds runs the refund job and returns the gateway's ledger.
func (s surplusScenario) sendRefunds() fakes.Ledger {
	s.server.RunJob("send-refunds")
	return s.server.GetLedger()
}

func (s surplusScenario) listOrders(query string) api.OrderPage {
	return testserver.Decode[api.OrderPage](s.customer.Get("/orders?" + query))
}

func (s surplusScenario) getDashboard() api.ShopDashboard {
	return testserver.Decode[api.ShopDashboard](s.shop.Get("/pro/shop-dashboard"))
}

func collectOrderIDs(orders []api.Order) []uuid.UUID {
	var orderIDs []uuid.UUID
	for _, order := range orders {
		orderIDs = append(orderIDs, order.ID)
	}
	return orderIDs
}
