package api

import (
	"time"

	"katouri/server/internal/orders"
	"katouri/server/internal/phonenumber"
)

// toFarmOrderDetails lists the offers only while the order is unpaid, which keeps lists small.
func toFarmOrderDetails(order orders.Order, now time.Time) *FarmOrderDetails {
	if order.Farm == nil {
		return nil
	}
	details := &FarmOrderDetails{
		ConversationID: order.Farm.ConversationID,
		Lines:          mapSlice(order.Farm.Lines, toFarmOrderLine),
		Offers:         []HandoverOffer{},
	}
	if order.ExpiresAt != nil {
		details.Offers = mapSlice(order.Farm.Offers, func(offer orders.HandoverOffer) HandoverOffer {
			return toHandoverOffer(offer, order.IsOfferAvailable(offer, now))
		})
	}
	return details
}

func toFarmOrderLine(line orders.FarmLine) FarmOrderLine {
	return FarmOrderLine{
		ProductID:            line.ProductID,
		Name:                 line.Name,
		Unit:                 ProductUnit(line.Unit),
		UnitPriceCents:       line.UnitPriceCents,
		Photo:                toPhoto(line.PhotoID),
		AvailableFrom:        line.AvailableFrom,
		RequestedThousandths: line.RequestedThousandths,
		AcceptedThousandths:  line.AcceptedThousandths,
		TotalCents:           line.CalculateTotalCents(),
	}
}

func toHandoverOffer(offer orders.HandoverOffer, isAvailable bool) HandoverOffer {
	return HandoverOffer{
		OptionID:    offer.OptionID,
		Mode:        HandoverMode(offer.Mode),
		FeeCents:    offer.FeeCents,
		RelayName:   offer.RelayName,
		Location:    toLocation(offer.Location),
		Window:      TimeWindow{Start: offer.Window.Start, End: offer.Window.End},
		IsAvailable: isAvailable,
	}
}

func toHandoverProposal(proposal orders.HandoverProposal) HandoverProposal {
	return HandoverProposal{
		OrderID: proposal.OrderID,
		Offers:  mapSlice(proposal.Offers, func(offer orders.HandoverOffer) HandoverOffer { return toHandoverOffer(offer, true) }),
	}
}

func toOrderHandover(order orders.Order) *OrderHandover {
	offer := order.FindChosenOffer()
	if offer == nil {
		return nil
	}
	handover := &OrderHandover{
		OptionID:   offer.OptionID,
		Mode:       HandoverMode(offer.Mode),
		RelayName:  offer.RelayName,
		RelayHours: offer.RelayHours,
		Landmark:   order.Farm.DeliveryLandmark,
	}
	if phoneNumber := order.Farm.DeliveryPhoneNumber; phoneNumber != nil {
		handover.PhoneNumber = new(phonenumber.Format(*phoneNumber))
	}
	return handover
}
