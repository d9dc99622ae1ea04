package orders

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"katouri/server/internal/apperror"
	"katouri/server/internal/catalog"
	"katouri/server/internal/database"
	"katouri/server/internal/money"
	"katouri/server/internal/partners"
)

// farmPaymentTimeout is how long an answered order waits for its payment at most.
const farmPaymentTimeout = 48 * time.Hour

// FarmAnswer gives the accepted quantity of every line, and the handover options on offer.
type FarmAnswer struct {
	// ClientID identifies the answer, so that repeating it changes nothing.
	ClientID uuid.UUID
	Lines    []ProductQuantity
	Offers   []OptionWindow
}

// AnswerFarmRequest accepts a request, accepts part of it or declines it, as its quantities say.
func (s *Service) AnswerFarmRequest(ctx context.Context, farm partners.Partner, orderID uuid.UUID, answer FarmAnswer) (Order, error) {
	return s.changeFarmOrderOnce(ctx, farm.ID, orderID, answer.ClientID, func(tx *database.Tx, order *Order) error {
		if err := order.checkAnswerable(s.Clock.Now()); err != nil {
			return err
		}
		if err := setAcceptedQuantities(order.Farm.Lines, answer.Lines); err != nil {
			return err
		}
		change := transition{status: getAnswerStatus(order.Farm.Lines), actor: ActorPartner}
		if change.status != StatusDeclined {
			if err := s.acceptRequest(ctx, tx, farm, order, answer.Offers); err != nil {
				return err
			}
			change.expiresAt = new(calculatePaymentDeadline(order.Farm.Offers, s.Clock.Now()))
		}
		return s.applyTransition(ctx, tx, order, change)
	})
}

func (o Order) checkAnswerable(now time.Time) error {
	if o.isExpired(now) {
		return apperror.New(apperror.InvalidTransition, "order is past its deadline")
	}
	return o.requireTransition(StatusAccepted)
}

func setAcceptedQuantities(lines []FarmLine, quantities []ProductQuantity) error {
	violations := apperror.Violations{}
	if len(quantities) < len(lines) {
		violations.AddLimit("lines", apperror.TooSmall, len(lines))
	}
	for index, quantity := range quantities {
		lineIndex := slices.IndexFunc(lines, func(line FarmLine) bool { return line.ProductID == quantity.ProductID })
		if lineIndex < 0 || lines[lineIndex].AcceptedThousandths != nil {
			violations.Add(fmt.Sprintf("lines.%d.productId", index), apperror.Invalid)
			continue
		}
		line := &lines[lineIndex]
		if quantity.QuantityThousandths > line.RequestedThousandths {
			violations.AddLimit(formatQuantityField(index), apperror.TooLarge, line.RequestedThousandths)
		}
		if !isValidQuantity(line.Unit, quantity.QuantityThousandths) {
			violations.Add(formatQuantityField(index), apperror.Invalid)
		}
		line.AcceptedThousandths = &quantity.QuantityThousandths
	}
	return violations.Err()
}

func getAnswerStatus(lines []FarmLine) Status {
	var requestedSum, acceptedSum int
	for _, line := range lines {
		requestedSum += line.RequestedThousandths
		acceptedSum += *line.AcceptedThousandths
	}
	switch acceptedSum {
	case 0:
		return StatusDeclined
	case requestedSum:
		return StatusAccepted
	default:
		return StatusPartial
	}
}

// calculatePaymentDeadline returns the end of the timeout, or the earlier start of the last window.
func calculatePaymentDeadline(offers []HandoverOffer, now time.Time) time.Time {
	lastOffer := slices.MaxFunc(offers, func(a, b HandoverOffer) int { return a.Window.Start.Compare(b.Window.Start) })
	return now.Add(min(farmPaymentTimeout, lastOffer.Window.Start.Sub(now)))
}

// acceptRequest stores the accepted quantities and the offers. A lone farm pickup is preselected,
// since it is free and leaves nothing to choose.
func (s *Service) acceptRequest(ctx context.Context, tx *database.Tx, farm partners.Partner, order *Order, windows []OptionWindow) error {
	if err := farm.RequireApproved(); err != nil {
		return err
	}
	proposals, err := s.buildProposals(ctx, tx, farm, *order.Farm)
	if err != nil {
		return err
	}
	offers, err := selectOffers(proposals, windows, order.Farm.Lines, s.Clock.Now())
	if err != nil {
		return err
	}
	summary := summarizeLines(order.Farm.Lines)
	order.Title, order.PhotoID, order.Quote = summary.title, summary.photoID, money.CalculateQuote(summary.subtotalCents, 0)
	order.Farm.Offers = offers
	saveAnswer(tx, *order)
	if len(offers) == 1 && offers[0].Mode == catalog.HandoverFarm {
		saveHandover(tx, *order, offers[0], Delivery{})
	}
	return nil
}

func saveAnswer(tx *database.Tx, order Order) {
	tx.QueueStatement(`
		UPDATE orders SET title = $2, photo_id = $3, subtotal_cents = $4, service_fee_cents = $5, total_cents = $6
		WHERE id = $1`, order.ID, order.Title, order.PhotoID, order.SubtotalCents, order.ServiceFeeCents, order.TotalCents)
	for _, line := range order.Farm.Lines {
		tx.QueueStatement(`UPDATE farm_order_lines SET accepted_thousandths = $3 WHERE order_id = $1 AND product_id = $2`,
			order.ID, line.ProductID, line.AcceptedThousandths)
	}
	for index, offer := range order.Farm.Offers {
		tx.QueueStatement(`
			INSERT INTO handover_offers (order_id, offer_index, option_id, mode, fee_cents, relay_name, relay_hours,
				address, municipality_code, latitude, longitude, window_start, window_end)
			VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)`,
			order.ID, index, offer.OptionID, offer.Mode, offer.FeeCents, offer.RelayName, offer.RelayHours,
			offer.Location.Address, offer.Location.MunicipalityCode, offer.Location.Latitude, offer.Location.Longitude,
			offer.Window.Start, offer.Window.End)
	}
}
