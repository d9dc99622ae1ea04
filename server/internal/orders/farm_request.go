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

const (
	// answerTimeout is how long a request waits for the farmer before it is declined.
	answerTimeout = 48 * time.Hour
	// maxUnansweredRequestCount applies to one customer and one farm.
	maxUnansweredRequestCount = 5
	maxFarmSubtotalCents      = 1_000_000
)

// FarmRequest asks a farm for products. ClientID identifies the request across retries.
type FarmRequest struct {
	CustomerID uuid.UUID
	ClientID   uuid.UUID
	FarmID     uuid.UUID
	Lines      []ProductQuantity
}

type customerRequests struct {
	SameClientOrderID *uuid.UUID
	UnansweredCount   int
}

// RequestFarmOrder creates an order and posts its card in the conversation with the farm.
// Repeating a ClientID returns the order that it created.
func (s *Service) RequestFarmOrder(ctx context.Context, request FarmRequest) (Order, error) {
	if err := s.Payments.RequireAvailable(); err != nil {
		return Order{}, err
	}
	orderID := database.NewID()
	err := database.RunTransaction(ctx, s.Pool, func(tx *database.Tx) error {
		requests, err := lockCustomerRequests(ctx, tx, request)
		switch {
		case err != nil:
			return err
		case requests.SameClientOrderID != nil:
			orderID = *requests.SameClientOrderID
			return nil
		case requests.UnansweredCount >= maxUnansweredRequestCount:
			return apperror.New(codeTooManyFarmRequests, "customer already has the limit of %d unanswered requests", maxUnansweredRequestCount)
		default:
			return s.createFarmOrder(ctx, tx, orderID, request)
		}
	})
	if err != nil {
		return Order{}, fmt.Errorf("request order from farm %s: %w", request.FarmID, err)
	}
	return readOrder(ctx, s.Pool, orderID)
}

func lockCustomerRequests(ctx context.Context, tx *database.Tx, request FarmRequest) (customerRequests, error) {
	tx.AcquireAdvisoryLock(request.CustomerID)
	return database.QueryOne[customerRequests](ctx, tx, `
		SELECT (SELECT id FROM orders WHERE customer_id = $1 AND client_id = $2) AS same_client_order_id,
			count(*) AS unanswered_count
		FROM orders WHERE customer_id = $1 AND partner_id = $3 AND status = 'requested'`,
		request.CustomerID, request.ClientID, request.FarmID)
}

func (s *Service) createFarmOrder(ctx context.Context, tx *database.Tx, orderID uuid.UUID, request FarmRequest) error {
	farm, err := getAvailableFarm(ctx, tx, request.FarmID)
	if err != nil {
		return err
	}
	if farm.UserID == request.CustomerID {
		return apperror.New(codeOwnOffer, "customer owns partner %s", farm.ID)
	}
	products, err := catalog.ListProducts(ctx, tx, farm.ID)
	if err != nil {
		return err
	}
	lines, err := buildLines(products, request.Lines)
	if err != nil {
		return err
	}
	conversationID, err := s.Chat.EnsureConversation(ctx, tx, request.CustomerID, farm.ID)
	if err != nil {
		return err
	}
	details := FarmDetails{OrderID: orderID, ConversationID: conversationID, Lines: lines}
	s.insertFarmOrder(tx, request, farm, details)
	s.PublishOrderUpdate(tx, Order{ID: orderID, Area: AreaFarm, Status: StatusRequested, CustomerID: request.CustomerID, PartnerUserID: farm.UserID})
	return s.Chat.AppendOrderCard(ctx, tx, conversationID, request.CustomerID, orderID)
}

// getAvailableFarm returns a farm that is approved and has a handover option.
func getAvailableFarm(ctx context.Context, db database.Querier, farmID uuid.UUID) (partners.Profile, error) {
	options, err := catalog.ListHandoverOptions(ctx, db, farmID)
	if err != nil {
		return partners.Profile{}, err
	}
	farm, err := partners.GetProfile(ctx, db, farmID)
	if len(options) == 0 || apperror.HasCode(err, apperror.NotFound) {
		return partners.Profile{}, apperror.New(codeFarmUnavailable, "farm is not approved or has no handover option")
	}
	return farm, err
}

func buildLines(products []catalog.Product, quantities []ProductQuantity) ([]FarmLine, error) {
	violations := apperror.Violations{}
	var lines []FarmLine
	for index, quantity := range quantities {
		productIndex := slices.IndexFunc(products, func(product catalog.Product) bool { return product.ID == quantity.ProductID })
		if productIndex < 0 || !products[productIndex].IsAvailable {
			return nil, apperror.New(codeProductUnavailable, "product %s is not on sale at this farm", quantity.ProductID)
		}
		product := products[productIndex]
		if slices.ContainsFunc(lines, func(line FarmLine) bool { return line.ProductID == product.ID }) {
			violations.Add(fmt.Sprintf("lines.%d.productId", index), apperror.Invalid)
		}
		if !isValidQuantity(product.Unit, quantity.QuantityThousandths) {
			violations.Add(formatQuantityField(index), apperror.Invalid)
		}
		lines = append(lines, FarmLine{
			ProductID: product.ID, Name: product.Name, Unit: product.Unit, UnitPriceCents: product.UnitPriceCents,
			PhotoID: product.PhotoID, AvailableFrom: product.AvailableFrom, RequestedThousandths: quantity.QuantityThousandths,
		})
	}
	if subtotalCents := summarizeLines(lines).subtotalCents; subtotalCents > maxFarmSubtotalCents {
		return nil, apperror.New(codeSubtotalTooLarge, "lines cost %d cents, above the limit of %d", subtotalCents, maxFarmSubtotalCents)
	}
	return lines, violations.Err()
}

// isValidQuantity accepts any weight, and whole pieces and bunches.
func isValidQuantity(unit catalog.Unit, quantityThousandths int) bool {
	return unit == catalog.UnitKilogram || quantityThousandths%money.ThousandthsPerUnit == 0
}

func formatQuantityField(lineIndex int) string {
	return fmt.Sprintf("lines.%d.quantityThousandths", lineIndex)
}

// insertFarmOrder gives the order the farm's location until the customer chooses a handover.
func (s *Service) insertFarmOrder(tx *database.Tx, request FarmRequest, farm partners.Profile, details FarmDetails) {
	now, summary := s.Clock.Now(), summarizeLines(details.Lines)
	quote := money.CalculateQuote(summary.subtotalCents, 0)
	tx.QueueStatement(`
		WITH history AS (
			INSERT INTO order_history (order_id, status, actor, created_at) VALUES ($1, 'requested', 'customer', $2))
		INSERT INTO orders (id, area, status, status_changed_at, created_at, expires_at,
			customer_id, client_id, conversation_id, title, photo_id,
			partner_id, partner_name, address, municipality_code, latitude, longitude,
			subtotal_cents, handover_fee_cents, service_fee_cents, total_cents)
		VALUES ($1, 'farm', 'requested', $2, $2, $3,
			$4, $5, $6, $7, $8,
			$9, $10, $11, $12, $13, $14,
			$15, $16, $17, $18)`,
		details.OrderID, now, now.Add(answerTimeout),
		request.CustomerID, request.ClientID, details.ConversationID, summary.title, summary.photoID,
		farm.ID, farm.Name, farm.Address, farm.MunicipalityCode, farm.Latitude, farm.Longitude,
		quote.SubtotalCents, quote.HandoverFeeCents, quote.ServiceFeeCents, quote.TotalCents)
	for index, line := range details.Lines {
		tx.QueueStatement(`
			INSERT INTO farm_order_lines (order_id, line_index, product_id, name, unit, unit_price_cents, photo_id,
				available_from, requested_thousandths)
			VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)`,
			details.OrderID, index, line.ProductID, line.Name, line.Unit, line.UnitPriceCents, line.PhotoID,
			line.AvailableFrom, line.RequestedThousandths)
	}
}
