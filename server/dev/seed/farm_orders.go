package seed

import (
	"context"
	"errors"
	"fmt"
	"math"
	"slices"
	"time"

	"github.com/google/uuid"

	"katouri/server/dev/devapp"
	"katouri/server/internal/catalog"
	"katouri/server/internal/chat"
	"katouri/server/internal/clock"
	"katouri/server/internal/orders"
	"katouri/server/internal/partners"
)

const farmOrderStepInterval = 20 * time.Minute

// createFarmOrders gives each farm two orders a week, then the first farm one order in each state.
func createFarmOrders(ctx context.Context, app *devapp.App) error {
	for farmIndex, farm := range farms {
		var samples []farmOrderSample
		for index, ageInDays := range []time.Duration{28, 25, 21, 18, 14, 11, 8} {
			samples = append(samples, farmOrderSample{
				customer:            customers[1+(farmIndex+index)%(len(customers)-1)],
				age:                 ageInDays * clock.Day,
				status:              orders.StatusHandedOver,
				requestedQuantities: []int{(1 + index%3) * 1000, (index % 2) * 2000, 2000},
			})
		}
		if farmIndex == 0 {
			samples = append(samples, firstFarmOrders...)
		}
		for _, sample := range samples {
			if err := createFarmOrder(ctx, app, farm.email, sample); err != nil {
				return fmt.Errorf("seed %s order of farm %s: %w", sample.status, farm.email, err)
			}
		}
	}
	return app.Payments.SendRefunds(ctx)
}

func createFarmOrder(ctx context.Context, app *devapp.App, farmEmail string, sample farmOrderSample) error {
	ownerID, err := findUserID(ctx, app, farmEmail)
	if err != nil {
		return err
	}
	farm, err := app.Partners.FindByUser(ctx, ownerID)
	if err != nil {
		return err
	}
	app.Clock.Set(app.Clock.GetBaseTime().Add(-sample.age))
	order, err := requestFarmOrder(ctx, app, *farm, sample)
	for err == nil && order.Status != sample.status {
		app.Clock.Advance(farmOrderStepInterval)
		order, err = advanceFarmOrder(ctx, app, *farm, order, sample)
	}
	// Only the messages of the orders that wait for one of the parties stay unread.
	if err != nil || order.ExpiresAt != nil {
		return err
	}
	return errors.Join(
		app.Chat.MarkConversationRead(ctx, order.CustomerID, order.Farm.ConversationID, math.MaxInt32),
		app.Chat.MarkConversationRead(ctx, farm.UserID, order.Farm.ConversationID, math.MaxInt32),
	)
}

// advanceFarmOrder applies the next transition on the way to the sample's status.
func advanceFarmOrder(ctx context.Context, app *devapp.App, farm partners.Partner, order orders.Order, sample farmOrderSample) (orders.Order, error) {
	switch {
	case sample.isUnanswered:
		app.Clock.Set(*order.ExpiresAt)
		if err := app.Orders.ExpireUnpaidOrders(ctx); err != nil {
			return orders.Order{}, err
		}
		return app.Orders.GetOrder(ctx, order.CustomerID, order.ID)
	case sample.status == orders.StatusCancelled:
		return app.Orders.CancelOrder(ctx, order.CustomerID, order.ID)
	case order.Status == orders.StatusRequested:
		return answerFarmRequest(ctx, app, farm, order, sample)
	case order.Status != orders.StatusPaid:
		return payFarmOrder(ctx, app, order, sample.mode)
	case sample.status == orders.StatusRefunded:
		return app.Orders.CancelFarmOrder(ctx, farm.ID, order.ID, "La route de Cacao est coupée par un éboulement.")
	default:
		app.Clock.Set(order.WindowStart.Add(farmOrderStepInterval))
		return app.Orders.CompleteFarmOrder(ctx, farm.ID, order.ID, uuid.New())
	}
}

func requestFarmOrder(ctx context.Context, app *devapp.App, farm partners.Partner, sample farmOrderSample) (order orders.Order, err error) {
	request := orders.FarmRequest{ClientID: uuid.New(), FarmID: farm.ID}
	if request.CustomerID, err = findUserID(ctx, app, sample.customer.email); err != nil {
		return orders.Order{}, err
	}
	products, err := catalog.ListProducts(ctx, app.Pool, farm.ID)
	if err != nil {
		return orders.Order{}, err
	}
	for index, quantity := range sample.requestedQuantities {
		if quantity > 0 {
			request.Lines = append(request.Lines, orders.ProductQuantity{ProductID: products[index].ID, QuantityThousandths: quantity})
		}
	}
	if order, err = app.Orders.RequestFarmOrder(ctx, request); err != nil {
		return orders.Order{}, err
	}
	if err := app.Chat.MarkConversationRead(ctx, order.CustomerID, order.Farm.ConversationID, math.MaxInt32); err != nil {
		return orders.Order{}, err
	}
	return order, sendOptionalText(ctx, app, order, order.CustomerID, sample.customerText)
}

func answerFarmRequest(ctx context.Context, app *devapp.App, farm partners.Partner, order orders.Order, sample farmOrderSample) (orders.Order, error) {
	if err := sendOptionalText(ctx, app, order, farm.UserID, sample.farmerText); err != nil {
		return orders.Order{}, err
	}
	offers, err := app.Orders.ProposeHandoverOffers(ctx, farm, order.ID)
	if err != nil {
		return orders.Order{}, err
	}
	var answer orders.FarmAnswer
	for _, line := range order.Farm.Lines {
		answer.Lines = append(answer.Lines, orders.ProductQuantity{ProductID: line.ProductID, QuantityThousandths: line.RequestedThousandths})
	}
	for index, quantity := range sample.acceptedQuantities {
		answer.Lines[index].QuantityThousandths = quantity
	}
	today := clock.GetDayStart(app.Clock.GetBaseTime())
	nextDay := clock.GetDayStart(app.Clock.Now()).Add(clock.Day)
	for _, offer := range offers {
		if sample.isDueToday {
			offer.Window = catalog.TimeWindow{Start: today.Add(14 * time.Hour), End: today.Add(18 * time.Hour)}
		}
		if sample.isDueNextDay {
			offer.Window = catalog.TimeWindow{Start: nextDay.Add(8 * time.Hour), End: nextDay.Add(12 * time.Hour)}
		}
		answer.Offers = append(answer.Offers, orders.OptionWindow{OptionID: offer.OptionID, Window: offer.Window})
	}
	return app.Orders.AnswerFarmRequest(ctx, farm, order.ID, answer)
}

// payFarmOrder chooses the offer of mode, or else the first one.
func payFarmOrder(ctx context.Context, app *devapp.App, order orders.Order, mode catalog.HandoverMode) (orders.Order, error) {
	offerIndex := slices.IndexFunc(order.Farm.Offers, func(offer orders.HandoverOffer) bool { return offer.Mode == mode })
	order, err := app.Orders.ChooseHandover(ctx, order.CustomerID, order.ID, orders.HandoverChoice{
		OptionID: order.Farm.Offers[max(offerIndex, 0)].OptionID,
		Delivery: orders.Delivery{Address: "14 rue des Awaras", Landmark: "Portail vert, après l’école", PhoneNumber: "06 94 20 12 34"},
	})
	if err != nil {
		return orders.Order{}, err
	}
	return payOrder(ctx, app, order)
}

func sendOptionalText(ctx context.Context, app *devapp.App, order orders.Order, senderID uuid.UUID, body string) error {
	if body == "" {
		return nil
	}
	return app.Chat.SendMessage(ctx, chat.MessageInput{
		ConversationID: order.Farm.ConversationID, SenderID: senderID, ClientID: uuid.NewString(), Body: body,
	})
}
