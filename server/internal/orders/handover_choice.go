package orders

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"katouri/server/internal/apperror"
	"katouri/server/internal/catalog"
	"katouri/server/internal/database"
	"katouri/server/internal/money"
	"katouri/server/internal/phonenumber"
)

// HandoverChoice selects one of an order's offers. Delivery is read for a delivery only.
type HandoverChoice struct {
	OptionID uuid.UUID
	Delivery Delivery
}

// Delivery tells the farmer how to reach the customer.
type Delivery struct {
	Address     string
	Landmark    string
	PhoneNumber string
}

// ChooseHandover gives an unpaid order the fee, the location and the window of one of its offers.
func (s *Service) ChooseHandover(ctx context.Context, customerID, orderID uuid.UUID, choice HandoverChoice) (Order, error) {
	err := s.runOrderTransaction(ctx, func(tx *database.Tx) error {
		order, err := LockCustomerOrder(ctx, tx, customerID, orderID)
		if err != nil {
			return err
		}
		return s.applyHandoverChoice(tx, order, choice)
	})
	if err != nil {
		return Order{}, fmt.Errorf("choose handover of order %s: %w", orderID, err)
	}
	return readOrder(ctx, s.Pool, orderID)
}

func (s *Service) applyHandoverChoice(tx *database.Tx, order Order, choice HandoverChoice) (err error) {
	now := s.Clock.Now()
	if err := order.checkHandoverChangeable(now); err != nil {
		return err
	}
	offer := findOffer(order.Farm.Offers, choice.OptionID)
	if offer == nil || !order.IsOfferAvailable(*offer, now) {
		return apperror.New(codeHandoverUnavailable, "optionId %s is not an available offer", choice.OptionID)
	}
	var delivery Delivery
	if offer.Mode == catalog.HandoverDelivery {
		if delivery, err = parseDelivery(choice.Delivery); err != nil {
			return err
		}
	}
	s.PublishOrderUpdate(tx, order)
	saveHandover(tx, order, *offer, delivery)
	return nil
}

func (o Order) checkHandoverChangeable(now time.Time) error {
	if o.Area != AreaFarm {
		return apperror.New(apperror.InvalidTransition, "order of area %s has no handover options", o.Area)
	}
	return o.checkAwaitingPayment(now)
}

// checkHandoverPayable requires a farm order to have a chosen offer that is still available.
func (o Order) checkHandoverPayable(now time.Time) error {
	offer := o.FindChosenOffer()
	if offer == nil {
		return apperror.New(codeHandoverRequired, "order has no chosen handover")
	}
	if !o.IsOfferAvailable(*offer, now) {
		return apperror.New(codeHandoverUnavailable, "chosen option %s is no longer available", offer.OptionID)
	}
	return nil
}

// FindChosenOffer returns the handover that the customer chose, or nil.
func (o Order) FindChosenOffer() *HandoverOffer {
	if o.HandoverOptionID == nil {
		return nil
	}
	return findOffer(o.Farm.Offers, *o.HandoverOptionID)
}

// IsOfferAvailable is false once the window has started, and for a delivery to another
// municipality than the one of the customer's profile.
func (o Order) IsOfferAvailable(offer HandoverOffer, now time.Time) bool {
	if offer.Mode == catalog.HandoverDelivery && offer.Location.MunicipalityCode != o.Farm.CustomerMunicipalityCode {
		return false
	}
	return offer.Window.Start.After(now)
}

func parseDelivery(input Delivery) (Delivery, error) {
	violations := apperror.Violations{}
	delivery := Delivery{
		Address:  violations.ParseRequiredLine("delivery.address", input.Address),
		Landmark: violations.ParseRequiredLine("delivery.landmark", input.Landmark),
	}
	var isValid bool
	if delivery.PhoneNumber, isValid = phonenumber.Parse(input.PhoneNumber); !isValid {
		violations.Add("delivery.phoneNumber", apperror.NotMobileNumber)
	}
	return delivery, violations.Err()
}

func saveHandover(tx *database.Tx, order Order, offer HandoverOffer, delivery Delivery) {
	quote := money.CalculateQuote(order.SubtotalCents, offer.FeeCents)
	tx.QueueStatement(`
		UPDATE orders SET handover_option_id = $2, handover_mode = $3, window_start = $4, window_end = $5,
			address = $6, municipality_code = $7, latitude = $8, longitude = $9,
			delivery_phone_number = nullif($10, ''), delivery_landmark = nullif($11, ''),
			handover_fee_cents = $12, service_fee_cents = $13, total_cents = $14
		WHERE id = $1`,
		order.ID, offer.OptionID, offer.Mode, offer.Window.Start, offer.Window.End,
		cmp.Or(delivery.Address, offer.Location.Address), offer.Location.MunicipalityCode, offer.Location.Latitude, offer.Location.Longitude,
		delivery.PhoneNumber, delivery.Landmark,
		quote.HandoverFeeCents, quote.ServiceFeeCents, quote.TotalCents)
}
