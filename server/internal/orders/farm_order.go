package orders

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"katouri/server/internal/catalog"
	"katouri/server/internal/database"
	"katouri/server/internal/money"
)

// maxTitleProductCount is how many product names the title of a farm order lists.
const maxTitleProductCount = 3

// FarmDetails is the part of an order that only the farm area has.
type FarmDetails struct {
	OrderID        uuid.UUID
	ConversationID uuid.UUID
	// CustomerMunicipalityCode is the one of the customer's current profile.
	CustomerMunicipalityCode string
	DeliveryPhoneNumber      *string
	DeliveryLandmark         *string
	Lines                    []FarmLine
	Offers                   []HandoverOffer
}

// FarmLine is a copy of a product as it was when the customer requested it.
type FarmLine struct {
	ProductID            uuid.UUID
	Name                 string
	Unit                 catalog.Unit
	UnitPriceCents       int
	PhotoID              uuid.UUID
	AvailableFrom        *time.Time
	RequestedThousandths int
	// AcceptedThousandths is nil until the farmer accepts all or part of the request.
	AcceptedThousandths *int
}

// ProductQuantity is one line of a request or of an answer.
type ProductQuantity struct {
	ProductID           uuid.UUID
	QuantityThousandths int
}

// GetQuantityThousandths returns the accepted quantity, or the requested one if there is none.
func (l FarmLine) GetQuantityThousandths() int {
	if l.AcceptedThousandths != nil {
		return *l.AcceptedThousandths
	}
	return l.RequestedThousandths
}

// CalculateTotalCents returns the price of the line's quantity.
func (l FarmLine) CalculateTotalCents() int {
	return money.CalculateLineCents(l.GetQuantityThousandths(), l.UnitPriceCents)
}

type lineSummary struct {
	title         string
	photoID       uuid.UUID
	subtotalCents int
}

// summarizeLines requires at least one line with a quantity above zero.
func summarizeLines(lines []FarmLine) lineSummary {
	lines = slices.DeleteFunc(slices.Clone(lines), func(line FarmLine) bool { return line.GetQuantityThousandths() == 0 })
	summary := lineSummary{photoID: lines[0].PhotoID}
	var names []string
	for _, line := range lines {
		summary.subtotalCents += line.CalculateTotalCents()
		names = append(names, line.Name)
	}
	if omittedCount := len(names) - maxTitleProductCount; omittedCount > 0 {
		names = append(names[:maxTitleProductCount], fmt.Sprintf("+%d", omittedCount))
	}
	summary.title = strings.Join(names, ", ")
	return summary
}

// farmDetailsColumn lists the members of each ROW in the field order of FarmDetails, FarmLine and HandoverOffer.
const farmDetailsColumn = `
	CASE WHEN orders.area = 'farm' THEN ROW(
		orders.id, orders.conversation_id, (SELECT municipality_code FROM users WHERE id = orders.customer_id),
		orders.delivery_phone_number, orders.delivery_landmark,
		ARRAY(
			SELECT ROW(product_id, name, unit, unit_price_cents, photo_id, available_from,
				requested_thousandths, accepted_thousandths)
			FROM farm_order_lines WHERE order_id = orders.id ORDER BY line_index),
		ARRAY(
			SELECT ROW(option_id, mode, fee_cents, relay_name, relay_hours,
				ROW(address, municipality_code, latitude, longitude), ROW(window_start, window_end))
			FROM handover_offers WHERE order_id = orders.id ORDER BY offer_index))
	END AS farm`

// changeFarmOrder runs change on a locked order of the farm, and returns the order as saved.
func (s *Service) changeFarmOrder(ctx context.Context, farmID, orderID uuid.UUID, change func(*database.Tx, *Order) error) (Order, error) {
	err := s.runOrderTransaction(ctx, func(tx *database.Tx) error {
		order, err := lockOrder(ctx, tx, orderID)
		if err != nil {
			return err
		}
		if order.PartnerID != farmID {
			return newOrderNotFoundError(orderID)
		}
		return change(tx, &order)
	})
	if err != nil {
		return Order{}, fmt.Errorf("change farm order %s: %w", orderID, err)
	}
	return readOrder(ctx, s.Pool, orderID)
}

// changeFarmOrderOnce is changeFarmOrder, but skips change if one with clientID has already succeeded.
func (s *Service) changeFarmOrderOnce(ctx context.Context, farmID, orderID, clientID uuid.UUID, change func(*database.Tx, *Order) error) (Order, error) {
	return s.changeFarmOrder(ctx, farmID, orderID, func(tx *database.Tx, order *Order) error {
		result, err := tx.Exec(ctx, `
			INSERT INTO farm_order_operations (order_id, client_id) VALUES ($1, $2) ON CONFLICT DO NOTHING`, orderID, clientID)
		if err != nil {
			return fmt.Errorf("record clientId %s: %w", clientID, err)
		}
		if result.RowsAffected() == 0 {
			return nil
		}
		return change(tx, order)
	})
}
